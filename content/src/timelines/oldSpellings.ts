import { normalizeText } from '@lutrin/lexicon';
import { distance as computeEditDistance } from 'fastest-levenshtein';
import type { Lexicon } from '../lexicon/Lexicon';

export interface Headword {
  lemma: string;
  isVerb: boolean;
}

/** Spellings that were interchangeable before 1600, applied in order. */
const FOLDING_RULES: [RegExp, string][] = [
  [/[yj]/g, 'i'],
  [/ph/g, 'f'],
  [/qu|[kq]/g, 'c'],
  [/h|-/g, ''],
  [/[zx]/g, 's'],
  [/(.)\1/g, '$1'],
  [/^ad(?=[vim])/, 'a'],
  [/s(?=[bcdfglmnpt])|[bcp](?=t)/g, ''],
  [/(?<=[aeo])u?l(?=[bcdfgmnpstv]|$)/g, 'u'],
  [/[ae][nm](?=[bcdfgpstv])/g, 'an'],
  [/[aeo]i/g, 'e'],
  [/ier$/, 'er'],
  [/[eo]u|ue(?=.)|[uvw]/g, 'o'],
  [/(.)\1/g, '$1'],
];
const GLOSS_PATTERN = /\[[^\]]*\]/g;
const WORD_PATTERN = /\p{L}+(?:-\p{L}+)*/gu;
const LETTERS_PER_EDIT = 4;
const MAX_EDIT_COUNT = 2;

const foldedSpellings = new Map<string, string>();

function foldSpelling(word: string): string {
  let folded = foldedSpellings.get(word);
  if (folded === undefined) {
    folded = FOLDING_RULES.reduce(
      (text, [pattern, to]) => text.replace(pattern, to),
      normalizeText(word),
    );
    foldedSpellings.set(word, folded);
  }
  return folded;
}

/** Rules out conjugated, feminine and plural forms, which are not spellings of the lemma. */
function hasLemmaEnding(word: string, { lemma, isVerb }: Headword): boolean {
  if (isVerb) return (lemma.endsWith('er') ? /r$/ : /re?$/).test(word);
  return [/[eé][sz]?$/, /ées?$/, /[szx]$/, /ment$/].every(
    (ending) => ending.test(word) === ending.test(lemma),
  );
}

/**
 * Returns the word of `quotation` that spells `headword`, or null when none is close enough.
 * A modern word is another word, unless the folding rules alone explain the difference.
 */
export function findOldSpelling(
  quotation: string,
  headword: Headword,
  lexicon: Lexicon,
): string | null {
  const { lemma } = headword;
  const words = quotation.replace(GLOSS_PATTERN, ' ').toLowerCase().match(WORD_PATTERN) ?? [];
  if (words.some((word) => word === lemma || word === `${lemma}s`)) return lemma;
  const foldedLemma = foldSpelling(lemma);
  const maxDistance = Math.min(
    MAX_EDIT_COUNT,
    Math.floor((foldedLemma.length - 1) / LETTERS_PER_EDIT),
  );
  let best: { word: string; distance: number } | null = null;
  for (const word of words) {
    const folded = foldSpelling(word);
    if (folded[0] !== foldedLemma[0] || !hasLemmaEnding(word, headword)) continue;
    const distance = computeEditDistance(folded, foldedLemma);
    const isAcceptable = distance <= (lexicon.findByForm(word).length > 0 ? 0 : maxDistance);
    if (isAcceptable && (!best || distance < best.distance)) best = { word, distance };
  }
  return best?.word ?? null;
}
