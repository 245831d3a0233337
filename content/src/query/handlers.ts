import type { Handler } from './defineHandler';
import { handleCreateGame, handleDrawEntries } from './discoveryHandlers';
import { handleConjugateVerb, handleGetEntry, handleGetStats } from './entryHandlers';
import { handleListGuideArticles, handleSearchGuides } from './guideHandlers';
import { handleLookupToken, handleSearch } from './searchHandlers';

/** The operations of `content:query`, by name. */
export const HANDLERS: Record<string, Handler> = {
  search: handleSearch,
  lookupToken: handleLookupToken,
  getEntry: handleGetEntry,
  conjugateVerb: handleConjugateVerb,
  listGuideArticles: handleListGuideArticles,
  searchGuides: handleSearchGuides,
  drawEntries: handleDrawEntries,
  createGame: handleCreateGame,
  getStats: handleGetStats,
};
