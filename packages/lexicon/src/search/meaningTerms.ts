import { normalizeText } from '../text';
import { splitWords } from './queryText';

const STOP_WORDS = new Set(
  splitWords(`a au aux avec ce ces cet cette chez dans de des dit dont du elle elles en est et il ils
    je la le les leur leurs lui ne nous on ou par pour qu que quelqu quelque qui quoi sa se ses son sont
    sur tu un une vous celui celle ceux celles`),
);

/** Applied in order. A stem keeps at least three letters. */
const STEMMING_RULES: [pattern: RegExp, replacement: string][] = [
  [/^yeux$/, 'oeil'],
  [/(..[^e])aux$/, '$1al'],
  [/(...)[sx]$/, '$1'],
  [/(...)(?:issant|issent|ation|ateur|euse|eur|ant|ent|er|ir|ee|e|it|ie|i)$/, '$1'],
  [/(..)(.)\2$/, '$1$2'],
];

function stemWord(word: string): string {
  return STEMMING_RULES.reduce((stem, rule) => stem.replace(...rule), word);
}

/** Returns the distinct stems of the content words of `text`. */
export function getMeaningTerms(text: string): string[] {
  const words = splitWords(normalizeText(text));
  return [
    ...new Set(words.filter((word) => word.length > 1 && !STOP_WORDS.has(word)).map(stemWord)),
  ];
}
