import { conjugateVerb, formatConjugationVariant } from '../conjugation';
import type { VerbProfile } from '../conjugation';

const EXCERPT_LINE_COUNT = 4;

/** Returns the number of tenses, and the first lines of the first one. */
export function getConjugationExcerpt(profile: VerbProfile): { count: number; excerpt: string } {
  const tenses = conjugateVerb(profile).moods.flatMap((mood) => mood.tenses);
  const variants = (tenses[0]?.lines ?? []).flatMap((line) => line?.[0] ?? []);
  return {
    count: tenses.length,
    excerpt: variants.slice(0, EXCERPT_LINE_COUNT).map(formatConjugationVariant).join(', '),
  };
}
