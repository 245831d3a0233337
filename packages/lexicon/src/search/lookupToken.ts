import type { Entry, SqlDatabase } from '../content';
import { getEntryFields } from '../entries';
import { cleanText, normalizeText } from '../text';
import { findFormMatches, toEntryRow } from './formMatches';
import type { FormMatch } from './formMatches';
import { hasAlphanumeric, MAX_QUERY_LENGTH, trimPunctuation } from './queryText';
import type { StrippedQuery } from './queryText';
import { foldCase, getFormScore } from './rankForms';
import { deduplicateEntries, sortByScore } from './ranking';
import { suggestEntries } from './suggestEntries';
import type { TokenLookup } from './types';

const ELISION_PATTERN = /^(?:[cdjlmnst]|\p{L}*qu)’(?=\p{L})/iu;
const VERB_ELISION_PATTERN = /^[jmnst]’/i;
const CLITIC_PATTERN =
  /(?:-t)?(?:-(?:je|tu|ils?|elles?|on|nous|vous|ce|moi|toi|lui|leur|les?|la|en|y|[lmt]’(?:en|y)))+$/i;
const ENTRY_FIELDS = getEntryFields('e');

/** Returns the words that `token` may stand for, from the whole token to its parts. */
function listTokenReadings(token: string): StrippedQuery[] {
  const word = token.replace(ELISION_PATTERN, '');
  const prefersVerb = VERB_ELISION_PATTERN.test(token);
  const withoutClitics = word.replace(CLITIC_PATTERN, '');
  return [
    { text: token, prefersVerb: false },
    { text: word, prefersVerb },
    { text: withoutClitics, prefersVerb: withoutClitics !== word },
    { text: word.replace(/-/g, ' '), prefersVerb },
    ...word.split(/[-’ ]/).map((text) => ({ text, prefersVerb })),
  ];
}

/** Printed text has its accents, except on a capital: "Etat", "A". */
function isPrintedSpelling(form: string, text: string): boolean {
  const printedLetters = [...foldCase(text)];
  const hasCapital = text !== text.toLowerCase();
  const lastCapitalIndex = text === text.toUpperCase() ? text.length : hasCapital ? 0 : -1;
  return [...foldCase(form)].every(
    (letter, index) =>
      letter === printedLetters[index] ||
      (index <= lastCapitalIndex && normalizeText(letter) === printedLetters[index]),
  );
}

function rankTokenMatches(matches: FormMatch<Entry>[], reading: StrippedQuery): Entry[] {
  const spelledMatches = matches.filter(({ form }) => isPrintedSpelling(form, reading.text));
  const ranked = sortByScore(spelledMatches.length > 0 ? spelledMatches : matches, (match) =>
    getFormScore(match, reading),
  );
  return deduplicateEntries(ranked.map(toEntryRow));
}

/** Returns the entries for a tapped word, most probable first, or else spelling suggestions. */
export async function lookupToken(database: SqlDatabase, token: string): Promise<TokenLookup> {
  const text = token.length > MAX_QUERY_LENGTH ? '' : trimPunctuation(cleanText(token));
  if (!hasAlphanumeric(text)) return { results: [], suggestions: [] };
  const readings = listTokenReadings(text);
  const keys = readings.map((reading) => normalizeText(reading.text));
  const matches = await findFormMatches<Entry>(database, keys, ENTRY_FIELDS);
  for (const [index, reading] of readings.entries()) {
    const readingMatches = matches.filter(({ normalized }) => normalized === keys[index]);
    if (readingMatches.length > 0) {
      return { results: rankTokenMatches(readingMatches, reading), suggestions: [] };
    }
  }
  const word = text.replace(ELISION_PATTERN, '').replace(CLITIC_PATTERN, '');
  return {
    results: [],
    suggestions: await suggestEntries(database, { text: word, prefersVerb: false }),
  };
}
