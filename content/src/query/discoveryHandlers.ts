import { z } from 'zod';
import { createDiscoverySampler, createGame, DISCOVERY_MODES } from '@lutrin/lexicon';
import { defineHandler } from './defineHandler';

const MAX_ENTRY_COUNT = 10_000;

export const handleDrawEntries = defineHandler(
  { mode: z.enum(DISCOVERY_MODES), entryCount: z.int().min(1).max(MAX_ENTRY_COUNT).default(1) },
  async (database, { mode, entryCount }) => {
    const drawDiscovery = createDiscoverySampler(database, mode);
    const results = [];
    for (let index = 0; index < entryCount; index++) results.push(await drawDiscovery());
    return { results: results.filter(Boolean) };
  },
);

export const handleCreateGame = defineHandler({}, async (database) => ({
  questions: await createGame(database),
}));
