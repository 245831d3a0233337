import { createParadigm, formatForm } from '@lutrin/lexicon';
import type { SimpleTense, VerbProfile } from '@lutrin/lexicon';
import { incrementCount } from '../collections';
import type { MergedEntry } from '../lexicon/types';

/** The approximate percentage of a verb's occurrences in each person or agreement of written French. */
const VERB_CELL_WEIGHTS: Record<SimpleTense, number[]> = {
  infinitive: [24],
  present: [2, 0.4, 13, 0.6, 1, 3.5],
  imperfect: [0.6, 0.1, 8, 0.1, 0.1, 2],
  simplePast: [0.4, 0.01, 6, 0.05, 0.01, 0.7],
  future: [0.3, 0.1, 0.7, 0.1, 0.1, 0.2],
  conditional: [0.2, 0.05, 0.7, 0.02, 0.05, 0.15],
  subjunctive: [0.1, 0.03, 0.5, 0.02, 0.05, 0.1],
  imperfectSubjunctive: [0.01, 0.002, 0.15, 0.002, 0.002, 0.02],
  imperative: [0.3, 0.15, 0.5],
  presentParticiple: [4],
  pastParticiple: [16, 3, 4, 1.5],
};
const VARIANT_WEIGHT = 0.02;

function weighVerbForms(profile: VerbProfile): Map<string, number> {
  const weights = new Map<string, number>();
  for (const [tense, cells] of Object.entries(createParadigm(profile))) {
    cells.forEach((variants, index) => {
      const weight = VERB_CELL_WEIGHTS[tense as SimpleTense][index] ?? VARIANT_WEIGHT;
      for (const variant of variants)
        incrementCount(weights, formatForm(variant), weight / variants.length);
    });
  }
  return weights;
}

function weighNominalForm({ lemma, partOfSpeech }: MergedEntry, form: string): number {
  if (form === lemma) return 60;
  if (form === `${lemma}s` || form === `${lemma}x` || (lemma.endsWith('l') && form.endsWith('ux')))
    return 22;
  if (partOfSpeech === 'noun' || partOfSpeech === 'verb') return 2;
  if (partOfSpeech !== 'adjective') return 30;
  if (form.endsWith('e')) return 45;
  return form.endsWith('es') ? 16 : 2;
}

/** Returns the expected share of each spelling among an entry's occurrences. The shares sum to 1. */
export function estimateFormShares(entry: MergedEntry): [form: string, share: number][] {
  const verbWeights = entry.verbProfile && weighVerbForms(entry.verbProfile);
  const weights = [...entry.spellings].map((form): [string, number] => [
    form,
    verbWeights ? (verbWeights.get(form) ?? VARIANT_WEIGHT) : weighNominalForm(entry, form),
  ]);
  const total = weights.reduce((sum, [, weight]) => sum + weight, 0);
  return weights.map(([form, weight]) => [form, weight / total]);
}
