import { getPhoneticKey } from './phoneticKey';

export const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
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

function getMinLengthKey(length: number): string {
  return `minlength${length}`;
}

/** Stands for at least `count` occurrences of `character`. */
function getCountKey(character: string, count: number): string {
  return `u${character.codePointAt(0)}x${count}`;
}

/** Stands for the letter `first` anywhere before the letter `second`. */
function getOrderKey(first: string, second: string): string {
  return `${first}before${second}`;
}

/** Only the commonest letters have order keys: any other letter leaves few candidates by itself. */
function listCommonLetters(text: string): string[] {
  return text.match(/[aeinorst]/g) ?? [];
}

function countOccurrences(characters: string[], character: string): number {
  return characters.filter((other) => other === character).length;
}

/** Multiword lemmas have their own keys, so that only a pattern with a space matches them. */
function partitionKeys(keys: string[], text: string): string[] {
  return [...new Set(keys)].map((key) => (text.includes(' ') ? `multiword${key}` : key));
}

/** Returns the keys of a normalized lemma. Its bigrams include its two ends. */
export function getLemmaPatternKeys(normalized: string): string[] {
  const keys = [
    getLengthKey(normalized),
    ...listCommonLetters(normalized).flatMap((first, index, letters) =>
      letters.slice(index + 1).map((second) => getOrderKey(first, second)),
    ),
    ...listBigrams(BOUNDARY + encodeNonLetters(normalized) + BOUNDARY),
    ...[...normalized].flatMap((character, index, characters) => [
      getMinLengthKey(index + 1),
      getCountKey(character, countOccurrences(characters.slice(0, index + 1), character)),
    ]),
  ];
  return partitionKeys(keys, normalized);
}

/**
 * Returns keys that every lemma matching the normalized wildcard `pattern` has. A key that most
 * lemmas share is slow to intersect, so those that the other keys imply are left out.
 */
export function getRequiredPatternKeys(pattern: string): string[] {
  const literals = pattern.split(/[*?]/);
  const characters = [...literals.join('')];
  const keys = `${BOUNDARY}${literals.map(encodeNonLetters).join('*')}${BOUNDARY}`
    .split('*')
    .flatMap(listBigrams);
  for (const character of characters) {
    const count = countOccurrences(characters, character);
    if (count > 1 || literals.includes(character)) keys.push(getCountKey(character, count));
  }
  const isolatedLetters = literals
    .filter((literal) => literal.length === 1)
    .flatMap(listCommonLetters);
  isolatedLetters.forEach((letter, index) => {
    const previousLetter = isolatedLetters[index - 1];
    if (previousLetter) keys.push(getOrderKey(previousLetter, letter));
  });
  if (!pattern.includes('*')) keys.push(getLengthKey(pattern));
  else if (pattern.includes('?'))
    keys.push(getMinLengthKey([...pattern.replace(/\*/g, '')].length));
  return partitionKeys(keys, pattern);
}
