import type { EntryRow, SqlDatabase } from '../content';
import { cleanText } from '../text';
import { deduplicateEntries } from './formMatches';
import { matchExpressions } from './matchExpressions';
import { matchWildcard } from './matchWildcard';
import { matchWord, MAX_RESULT_COUNT } from './matchWord';
import {
  hasAlphanumeric,
  hasWildcard,
  MAX_QUERY_LENGTH,
  stripLeadingFunctionWords,
} from './queryText';
import { suggestEntries } from './suggestEntries';
import type { SearchError, SearchResponse } from './types';

const MIN_HIT_COUNT = 3;

interface Hits {
  rows: EntryRow[];
  hasExactMatch: boolean;
  /** The part of the query that suggestions should correct. */
  text: string;
}

function createEmptyResponse(error: SearchError | null): SearchResponse {
  return { results: [], suggestions: [], error };
}

async function findHits(database: SqlDatabase, text: string): Promise<Hits> {
  const { exact, completions } = await matchWord(database, { text, prefersVerb: false });
  if (exact.length > 0 || !/[ ’]/.test(text)) {
    return { rows: [...exact, ...completions], hasExactMatch: exact.length > 0, text };
  }
  const stripped = stripLeadingFunctionWords(text);
  const expressions = stripped.text.includes(' ') ? await matchExpressions(database, text) : [];
  if (expressions.length > 0) return { rows: expressions, hasExactMatch: true, text };
  const firstWord = stripped.text.replace(/ .*/, '');
  const word = await matchWord(database, { ...stripped, text: firstWord });
  return {
    rows: [...word.exact, ...completions, ...word.completions],
    hasExactMatch: word.exact.length > 0,
    text: firstWord,
  };
}

/** Answers the search field: see docs/search.md for the rules. */
export async function searchEntries(database: SqlDatabase, query: string): Promise<SearchResponse> {
  if (query.trim().length > MAX_QUERY_LENGTH) return createEmptyResponse('queryTooLong');
  const text = cleanText(query);
  if (!hasAlphanumeric(text)) return createEmptyResponse(hasWildcard(text) ? 'wildcardOnly' : null);
  if (hasWildcard(text)) {
    return { results: await matchWildcard(database, text), suggestions: [], error: null };
  }
  const hits = await findHits(database, text);
  const results = deduplicateEntries(hits.rows).slice(0, MAX_RESULT_COUNT);
  const needsSuggestions = !hits.hasExactMatch || results.length < MIN_HIT_COUNT;
  const suggestions = needsSuggestions ? await suggestEntries(database, hits.text) : [];
  return { results, suggestions, error: null };
}
