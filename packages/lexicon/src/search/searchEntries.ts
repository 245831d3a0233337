import type { EntryRow, SqlDatabase } from '../content';
import { cleanText } from '../text';
import { matchExpressions } from './matchExpressions';
import { matchWildcard } from './matchWildcard';
import { matchWord, MAX_RESULT_COUNT } from './matchWord';
import {
  hasAlphanumeric,
  hasWildcard,
  MAX_QUERY_LENGTH,
  stripLeadingFunctionWords,
  trimPunctuation,
} from './queryText';
import type { WordQuery } from './queryText';
import { deduplicateEntries } from './ranking';
import { suggestEntries } from './suggestEntries';
import type { SearchError, SearchResponse } from './types';

const MIN_HIT_COUNT = 3;
/** Any two shorter words are within two edits of each other. */
const MIN_CORRECTED_LENGTH = 3;

interface Hits {
  exact: EntryRow[];
  /** Completions, expressions and the entries of the first word. */
  partial: EntryRow[];
  /** The part of the query that suggestions correct, or null when it needs no correction. */
  correctable: WordQuery | null;
}

function createEmptyResponse(error: SearchError | null): SearchResponse {
  return { results: [], suggestions: [], error };
}

async function findPhraseHits(
  database: SqlDatabase,
  text: string,
  completions: EntryRow[],
): Promise<Hits> {
  const stripped = stripLeadingFunctionWords(text);
  const [firstWord = '', ...otherWords] = stripped.text.split(' ');
  const isSingleWord = otherWords.length === 0;
  const expressions = [
    ...completions,
    ...(await matchExpressions(database, isSingleWord ? text : stripped.text)),
  ];
  if (expressions.length > 0 && !isSingleWord) {
    return { exact: [], partial: expressions, correctable: null };
  }
  const word = await matchWord(database, { ...stripped, text: firstWord });
  if (isSingleWord) {
    const partial = [...expressions, ...word.completions];
    return { exact: word.exact, partial, correctable: stripped };
  }
  const partial = word.exact.length > 0 ? word.exact : word.completions;
  return { exact: [], partial, correctable: stripped };
}

async function findHits(database: SqlDatabase, text: string): Promise<Hits> {
  const query = { text, expected: null };
  const { exact, completions } = await matchWord(database, query);
  return exact.length === 0 && /[ ’]/.test(text)
    ? findPhraseHits(database, text, completions)
    : { exact, partial: completions, correctable: query };
}

/** Answers the search field, by the rules of docs/search.md. */
export async function searchEntries(database: SqlDatabase, query: string): Promise<SearchResponse> {
  if (query.trim().length > MAX_QUERY_LENGTH) return createEmptyResponse('queryTooLong');
  const text = cleanText(query);
  if (!hasAlphanumeric(text)) return createEmptyResponse(hasWildcard(text) ? 'wildcardOnly' : null);
  if (hasWildcard(text)) {
    return { results: await matchWildcard(database, text), suggestions: [], error: null };
  }
  const { exact, partial, correctable } = await findHits(database, trimPunctuation(text));
  const results = deduplicateEntries([...exact, ...partial]).slice(0, MAX_RESULT_COUNT);
  const needsSuggestions =
    correctable !== null &&
    (results.length < MIN_HIT_COUNT ||
      (exact.length === 0 && correctable.text.length >= MIN_CORRECTED_LENGTH));
  const suggestions = needsSuggestions ? await suggestEntries(database, correctable) : [];
  return { results, suggestions, error: null };
}
