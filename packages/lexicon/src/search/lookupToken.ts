import type { Entry, SqlDatabase } from '../content';
import { getEntryFields } from '../entries';
import { cleanText, normalizeText } from '../text';
import { findFormMatches, toEntryRow } from './formMatches';
import type { FormMatch } from './formMatches';
import { hasAlphanumeric, MAX_QUERY_LENGTH, trimPunctuation } from './queryText';
import type { WordQuery } from './queryText';
import { foldCase, getFormScore } from './rankForms';
import { deduplicateEntries, sortByScore } from './ranking';
import { suggestEntries } from './suggestEntries';
import type { TokenLookup } from './types';

const ELISION_PATTERN = /^(?:[cdjlmnst]|\p{L}*qu)’(?=\p{L})/iu;
const CLITIC_PATTERN =
  /(?:-t)?(?:-(?:je|tu|ils?|elles?|on|nous|vous|ce|moi|toi|lui|leur|les?|la|en|y|[lmt]’(?:en|y)))+$/i;
/** Zipf scale. A printed capital marks a name, unless the word starts its sentence. */
const PRINTED_NAME_SCORE = 1;
/** Few sentences start with a bare plural or a conjugated verb, so "Paris" is not "pari". */
const PRINTED_NAME_SCORE_AMONG_INFLECTIONS = 2;
const ENTRY_FIELDS = getEntryFields('e');

interface TokenReadings {
  whole: WordQuery;
  /** Without the elision, from the longest. Only the first that has an entry counts. */
  words: WordQuery[];
  /** For a compound without an entry. */
  parts: WordQuery[];
  elision: WordQuery;
}

function listTokenReadings(token: string): TokenReadings {
  const elision = ELISION_PATTERN.exec(token)?.[0] ?? '';
  const word = token.slice(elision.length);
  const expected = /^[jmnst]’/i.test(elision) ? 'verb' : /^l’/i.test(elision) ? 'noun' : null;
  return {
    whole: { text: token, expected: null },
    words: [
      { text: word, expected },
      { text: word.replace(CLITIC_PATTERN, ''), expected: 'verb' },
      { text: word.replace(/-/g, ' '), expected },
    ],
    parts: word.split(/[-’ ]/).map((text) => ({ text, expected: null })),
    elision: { text: elision, expected: null },
  };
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

function rankTokenMatches(allMatches: FormMatch<Entry>[], reading: WordQuery): Entry[] {
  const normalized = normalizeText(reading.text);
  const matches = allMatches.filter((match) => match.normalized === normalized);
  const spelledMatches = matches.filter(({ form }) => isPrintedSpelling(form, reading.text));
  const candidates = spelledMatches.length > 0 ? spelledMatches : matches;
  const hasCommonLemma = candidates.some(
    ({ form, entry, partOfSpeech }) => partOfSpeech !== 'properNoun' && form === entry.lemma,
  );
  const nameScore = hasCommonLemma ? PRINTED_NAME_SCORE : PRINTED_NAME_SCORE_AMONG_INFLECTIONS;
  return sortByScore(candidates, (match) => {
    const isPrintedName = match.partOfSpeech === 'properNoun' && match.form === reading.text;
    return getFormScore(match, reading) + (isPrintedName ? nameScore : 0);
  }).map(toEntryRow);
}

/** Returns the entries for a tapped word, most probable first, or else spelling suggestions. */
export async function lookupToken(database: SqlDatabase, token: string): Promise<TokenLookup> {
  const text = token.length > MAX_QUERY_LENGTH ? '' : trimPunctuation(cleanText(token));
  if (!hasAlphanumeric(text)) return { results: [], suggestions: [] };
  const { whole, words, parts, elision } = listTokenReadings(text);
  const keys = [whole, ...words, ...parts, elision].map((reading) => normalizeText(reading.text));
  const matches = await findFormMatches<Entry>(database, keys, ENTRY_FIELDS);
  const findEntries = (reading: WordQuery): Entry[] => rankTokenMatches(matches, reading);

  const wordEntries = words.map(findEntries).find((entries) => entries.length > 0) ?? [];
  // After "j’" comes a verb, even though "j’aime" is also a noun.
  const entries = /^j’/i.test(text)
    ? [...wordEntries, ...findEntries(whole)]
    : [...findEntries(whole), ...wordEntries];
  if (entries.length === 0) entries.push(...parts.flatMap(findEntries));
  if (entries.length === 0) {
    const word = text.slice(elision.text.length).replace(CLITIC_PATTERN, '');
    return {
      results: [],
      suggestions: await suggestEntries(database, { text: word, expected: null }),
    };
  }
  const results = deduplicateEntries([...entries, ...findEntries(elision).slice(0, 1)]);
  return { results, suggestions: [] };
}
