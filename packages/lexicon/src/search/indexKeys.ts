import { getPhoneticKey } from './phoneticKey';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const LETTER_BITS = new Map([...ALPHABET].map((letter, index) => [letter, 1 << index]));
const DELETION_PREFIX_LENGTH = 7;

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
  const prefix = normalized
    .slice(0, DELETION_PREFIX_LENGTH)
    .replace(/[^a-z]/g, '1')
    .padEnd(DELETION_PREFIX_LENGTH, '0');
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
  return `9${getPhoneticKey(spelling)}`;
}
