import { createContext } from 'react';
import { useRequiredContext } from '../../services';

export type LookupTarget = { token: string } | { entryId: number };

/** `onEnd` is called when the sidebar closes or moves on to another word. */
export type OpenLookup = (target: LookupTarget, onEnd?: () => void) => void;

export const LookupContext = createContext<OpenLookup | null>(null);

export function useOpenLookup(): OpenLookup {
  return useRequiredContext(LookupContext, 'LookupContext');
}
