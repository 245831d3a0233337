import { conjugateVerb, formatConjugationVariant, type VerbProfile } from '../conjugation';

const EXCERPT_TENSE_KEYS = [
  'indicatif/présent',
  'indicatif/passé composé',
  'indicatif/futur simple',
  'subjonctif/présent',
];

/** Returns the number of tenses, and the first form of the tenses that characterize a verb. */
export function getConjugationExcerpt(profile: VerbProfile): { count: number; excerpt: string } {
  const tenses = conjugateVerb(profile).moods.flatMap((mood) => mood.tenses);
  const forms = EXCERPT_TENSE_KEYS.flatMap((key) => {
    const variant = tenses.find((tense) => tense.key === key)?.lines.find(Boolean)?.[0];
    return variant ? [formatConjugationVariant(variant)] : [];
  });
  return { count: tenses.length, excerpt: forms.join(', ') || profile.infinitive };
}
