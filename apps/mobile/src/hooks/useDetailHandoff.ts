import { useEffect, useEffectEvent, useRef } from 'react';
import { useAppNavigation } from '../navigation';
import { useLayout } from '../theme';

/** Calls `pushDetail` when a rotation removes the detail pane of the focused screen, so that its content stays in view. */
export function useDetailHandoff(pushDetail: () => void): void {
  const navigation = useAppNavigation();
  const { isSplit } = useLayout();
  const wasSplit = useRef(isSplit);
  const handlePaneRemoval = useEffectEvent(() => navigation.isFocused() && pushDetail());
  useEffect(() => {
    if (wasSplit.current && !isSplit) handlePaneRemoval();
    wasSplit.current = isSplit;
  }, [isSplit]);
}
