import { getPhoneticKey } from './phoneticKey';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const LETTER_BITS = new Map([...ALPHABET].map((letter, index) => [letter, 1 << index]));
const DELETION_PREFIX_LENGTH = 7;
/** Keys hold only letters and digits, so that FTS5 reads each as one token. */
const BOUNDARY = '0';
const NON_LETTER = '1';
const PHONETIC_MARKER = '2';

function encodeNonLetters(text: string): string {
  return text.replace(/[^a-z]/g, NON_LETTER);
}

/**
 * Returns a 52-bit set: one bit for each letter of `normalized`, and a second bit for each letter
 * that it repeats. One edit sets at most one bit and clears at most one.
 */
export function getLetterMask(normalized: string): number {
  let presentLetters = 0;
  let repeatedLetters = 0;
  for (const letter of normalized) {
    const bit = LETTER_BITS.get(letter) ?? 0;
    repeatedLetters |= presentLetters & bit;
    presentLetters |= bit;
  }
  return repeatedLetters * 2 ** ALPHABET.length + presentLetters;
}

/**
 * Returns every way to delete two characters from the padded start of `normalized`. Two words
 * within two edits of each other share at least one of these keys (the SymSpell method).
 */
export function getDeletionKeys(normalized: string): string[] {
  const prefix = encodeNonLetters(normalized.slice(0, DELETION_PREFIX_LENGTH)).padEnd(
    DELETION_PREFIX_LENGTH,
    BOUNDARY,
  );
  const keys = new Set<string>();
  for (let first = 0; first < prefix.length; first++) {
    for (let second = first + 1; second < prefix.length; second++) {
      keys.add(prefix.slice(0, first) + prefix.slice(first + 1, second) + prefix.slice(second + 1));
    }
  }
  return [...keys];
}

/** Returns the phonetic key of `spelling`, with a first character that no deletion key has. */
export function getPhoneticIndexKey(spelling: string): string {
  return PHONETIC_MARKER + getPhoneticKey(spelling);
}

function listBigrams(text: string): string[] {
  return [...text.slice(1)].map((character, index) => text.charAt(index) + character);
}

function getLengthKey(text: string): string {
  return `length${[...text].length}`;
}

/** Returns the length, the letters and the bigrams of a normalized lemma, its two ends included. */
export function getLemmaPatternKeys(normalized: string): string[] {
  const letters = encodeNonLetters(normalized);
  return [getLengthKey(normalized), ...letters, ...listBigrams(BOUNDARY + letters + BOUNDARY)];
}

/** Returns the keys that every lemma matching the normalized wildcard `pattern` has. */
export function getRequiredPatternKeys(pattern: string): string[] {
  const keys = pattern.split(/[*?]/).flatMap((literal, index, literals) => {
    if (literal === '') return [];
    const text =
      (index === 0 ? BOUNDARY : '') +
      encodeNonLetters(literal) +
      (index === literals.length - 1 ? BOUNDARY : '');
    return text.length === 1 ? [text] : listBigrams(text);
  });
  return [...new Set(pattern.includes('*') ? keys : [...keys, getLengthKey(pattern)])];
}
