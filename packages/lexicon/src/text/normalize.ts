const APOSTROPHE_PATTERN = /['’‘ʼ`´′]/g;
const HYPHEN_PATTERN = /[‐‑‒–—]/g;
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const CLEAN_TEXT_PATTERN = /^[A-Za-zÀ-ÿŒœ’-]+(?: [A-Za-zÀ-ÿŒœ’-]+)*$/;
const NORMALIZED_WORD_PATTERN = /^[a-z]+$/;

/** Unifies what keyboards type differently, and keeps case and accents. */
export function cleanText(text: string): string {
  if (CLEAN_TEXT_PATTERN.test(text)) return text;
  return text
    .replace(INVISIBLE_PATTERN, '')
    .normalize('NFC')
    .replace(APOSTROPHE_PATTERN, '’')
    .replace(HYPHEN_PATTERN, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the comparison key of `text`: lower case, no accents, no ligatures. */
export function normalizeText(text: string): string {
  if (NORMALIZED_WORD_PATTERN.test(text)) return text;
  return cleanText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae');
}

/** Returns the normalized letters and digits of `text`, without spaces or punctuation. */
export function compactText(text: string): string {
  return normalizeText(text).replace(/[^\p{L}\p{N}]/gu, '');
}

export function getAnagramKey(lemma: string): string {
  return [...compactText(lemma)].sort().join('');
}
