import { normalizeText } from '@lutrin/lexicon';

const MINIMUM_STEM_LENGTH = 3;
const ENDING_PATTERN = /(?:eaux?|eux|er|ir|re|oir|[aeiouy]+[sx]?|[sx])$/;
const LATIN_ENDING_PATTERN =
  /(?:a?tio(?:nem)?|itas|itatem|(?:a|i)?t(?:or|us|um)|osus|a[lr]is|ari(?:us|a|um)|i[cvd]us|[ai]bilis|mentum|[aei]r[ei]|[ae]ns|i?us|i?um|i?a|is|em|es|o|e)$/;
const PREFIX_PATTERN =
  /^(?:|a[bcdfglnprst]?|anti|auto|bi|co[lmnr]?|contre|de|des|di[fs]?|e[fmnx]?|entre|extra|hyper|i[lmnr]|inter|mal|me|mes|non|ob|par|per|pour|pre|pro|r|re|res|ra|sou|sous|sub|su[fpr]|super|trans|ultra)$/;

/** Returns the letters of `word` without accents, hyphens or doubled consonants. */
export function simplifySpelling(word: string): string {
  return normalizeText(word).replaceAll('-', '').replaceAll('qu', 'c').replaceAll('y', 'i');
}

function removeEnding(spelling: string, pattern: RegExp): string {
  const stem = spelling.replace(pattern, '').replace(/(.)\1$/, '$1');
  return stem.length >= MINIMUM_STEM_LENGTH ? stem : spelling;
}

export function getStem(word: string): string {
  return removeEnding(simplifySpelling(word), ENDING_PATTERN);
}

/** Returns "lumin" for "lūminaria", "luminosus" and "lūmen". */
export function getLatinStem(etymon: string): string {
  return removeEnding(simplifySpelling(etymon).replace(/men$/, 'min'), LATIN_ENDING_PATTERN);
}

/** True when `spelling` is `stem` with a known prefix or none, and any suffix. */
export function isBuiltOnStem(spelling: string, stem: string): boolean {
  const index = spelling.indexOf(stem);
  return index >= 0 && PREFIX_PATTERN.test(spelling.slice(0, index));
}
