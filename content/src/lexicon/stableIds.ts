import { createHash } from 'node:crypto';
import { cleanText } from '@lutrin/lexicon';
import type { EntryIdentity } from './types';

/** 52 bits, so that an id is a safe integer in JavaScript and in JSON. */
const ID_HEX_DIGIT_COUNT = 13;

function hashIdentity(identity: string): number {
  return parseInt(
    createHash('sha256').update(identity).digest('hex').slice(0, ID_HEX_DIGIT_COUNT),
    16,
  );
}

/**
 * Returns the text that an entry's id is hashed from. Users store ids, so it must never change.
 * It ignores the distinctions on which sources disagree: masculine or both genders, the gender of
 * a multiword noun, proverb or phrase.
 */
export function formatIdentity({ lemma, partOfSpeech, gender, qualifier }: EntryIdentity): string {
  const cleanLemma = cleanText(lemma);
  const isFeminine = partOfSpeech === 'noun' && gender === 'feminine' && !cleanLemma.includes(' ');
  return [
    cleanLemma,
    partOfSpeech === 'proverb' ? 'phrase' : partOfSpeech,
    isFeminine ? 'feminine' : '',
    cleanText(qualifier ?? ''),
  ].join('|');
}

export function getEntryId(identity: EntryIdentity): number {
  return hashIdentity(`entry|${formatIdentity(identity)}`);
}

export function getArticleId(slug: string): number {
  return hashIdentity(`article|${slug}`);
}

export function assertUniqueIds(entries: (EntryIdentity & { id: number })[]): void {
  const entriesById = new Map<number, EntryIdentity>();
  for (const entry of entries) {
    const other = entriesById.get(entry.id);
    if (other) {
      throw new Error(
        `Id collision: "${formatIdentity(other)}" and "${formatIdentity(entry)}" both have id ${entry.id}`,
      );
    }
    entriesById.set(entry.id, entry);
  }
}
