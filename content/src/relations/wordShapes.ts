import type { LexiconEntry } from '../lexicon/types';

const SHARED_PREFIX_LENGTH = 4;
const SHARED_SUFFIX_LENGTH = 4;
const COMMON_SUFFIX_PATTERN = /(?<=.{4})(?:isme|iste|a?tion|ique|e?ment|ité|e|er)$/;
const GENDER_ENDING_PATTERN = /(?:trice|teur|teuse|euse|eur|esse|ère|er|ive|if|woman|man|[nt]?e)$/;

export function countCommonLetters(first: string, second: string): number {
  let count = 0;
  while (count < first.length && first[count] === second[count]) count++;
  return count;
}

/** True for "monocouche" and "multicouche", or "hypertrophie" and "hypotrophie". */
export function shareAffix(first: LexiconEntry, second: LexiconEntry): boolean {
  const [firstStem = '', secondStem = ''] = [first, second].map(({ lemma }) =>
    lemma.replace(COMMON_SUFFIX_PATTERN, ''),
  );
  const length = Math.min(SHARED_SUFFIX_LENGTH, firstStem.length, secondStem.length);
  return (
    countCommonLetters(firstStem, secondStem) >= SHARED_PREFIX_LENGTH ||
    firstStem.endsWith(secondStem.slice(-length))
  );
}

/** "musicien" and "musicienne" are neither synonyms nor antonyms. */
export function isGenderPair(first: LexiconEntry, second: LexiconEntry): boolean {
  if (first.gender === second.gender) return false;
  const [feminine, masculine] = first.gender === 'feminine' ? [first, second] : [second, first];
  const stem = feminine.lemma.replace(GENDER_ENDING_PATTERN, '');
  return (
    masculine.lemma.startsWith(stem) &&
    /^(?:|e|[nt]|t?eur|er|if|man)$/.test(masculine.lemma.slice(stem.length))
  );
}

/** "mésange bleue" is a kind of "mésange". */
export function isNarrowerCompound(compound: LexiconEntry, head: LexiconEntry): boolean {
  return head.partOfSpeech === 'noun' && compound.lemma.startsWith(`${head.lemma} `);
}
