import { z } from 'zod';
import { lookupToken, searchByMeaning, searchEntries } from '@lutrin/lexicon';
import { defineHandler } from './defineHandler';

export const handleSearch = defineHandler({ query: z.string() }, async (database, { query }) => ({
  ...(await searchEntries(database, query)),
  meaningResults: await searchByMeaning(database, query),
}));

export const handleLookupToken = defineHandler({ token: z.string() }, (database, { token }) =>
  lookupToken(database, token),
);
