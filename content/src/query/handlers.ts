import type { Handler } from './defineHandler';
import { handleConjugateVerb, handleGetEntry, handleGetStats } from './entryHandlers';

/** The operations of `content:query`, by name. */
export const HANDLERS: Record<string, Handler> = {
  getEntry: handleGetEntry,
  conjugateVerb: handleConjugateVerb,
  getStats: handleGetStats,
};
