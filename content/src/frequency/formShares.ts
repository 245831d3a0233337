import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { createParadigm, formatForm } from '@lutrin/lexicon';
import type { SimpleTense, VerbProfile } from '@lutrin/lexicon';
import { incrementCount } from '../collections';
import { isFunctionWord } from '../lexicon/categories';
import type { MergedEntry } from '../lexicon/types';
import type { CorpusCounts } from './CorpusCounts';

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
const VERB_VARIANT_WEIGHT = 0.02;
const NOMINAL_ROLE_WEIGHTS = { lemma: 60, plural: 22, feminine: 45, femininePlural: 16 };
const NOMINAL_VARIANT_WEIGHT = 1;
const FUNCTION_FORM_WEIGHT = 30;

function weighVerbForms(profile: VerbProfile): Map<string, number> {
  const weights = new Map<string, number>();
  for (const [tense, cells] of Object.entries(createParadigm(profile))) {
    cells.forEach((variants, index) => {
      const weight = VERB_CELL_WEIGHTS[tense as SimpleTense][index] ?? VERB_VARIANT_WEIGHT;
      for (const variant of variants)
        incrementCount(weights, formatForm(variant), weight / variants.length);
    });
  }
  return weights;
}

function findNominalRole(
  entry: MergedEntry,
  form: string,
): keyof typeof NOMINAL_ROLE_WEIGHTS | null {
  const { lemma, partOfSpeech } = entry;
  if (form === lemma) return 'lemma';
  if (partOfSpeech !== 'noun' && partOfSpeech !== 'adjective') return null;
  if (form === `${lemma}s` || form === `${lemma}x` || (lemma.endsWith('l') && form.endsWith('ux')))
    return 'plural';
  if (partOfSpeech === 'noun' || lemma.endsWith('e')) return null;
  if (form.endsWith('e')) return 'feminine';
  return form.endsWith('es') ? 'femininePlural' : null;
}

/** A role's weight goes to its most frequent form: "petite", and not the variant "p’tite". */
function weighNominalForms(entry: MergedEntry, counts: CorpusCounts): Map<string, number> {
  const functionForms =
    isFunctionWord(entry) && entry.kind === 'word' ? (entry.edited?.forms ?? []) : [];
  const weights = new Map(functionForms.map((form) => [form, FUNCTION_FORM_WEIGHT]));
  const assignedRoles = new Set<string>();
  for (const form of sortBy([...entry.spellings], (spelling) => -counts.getCount(spelling))) {
    const role = findNominalRole(entry, form);
    if (!role || assignedRoles.has(role)) continue;
    assignedRoles.add(role);
    weights.set(form, NOMINAL_ROLE_WEIGHTS[role]);
  }
  return weights;
}

/** Returns the expected share of each spelling among an entry's occurrences. The shares sum to 1. */
export function estimateFormShares(
  entry: MergedEntry,
  counts: CorpusCounts,
): [form: string, share: number][] {
  const weights = entry.verbProfile
    ? weighVerbForms(entry.verbProfile)
    : weighNominalForms(entry, counts);
  const otherWeight = entry.verbProfile ? VERB_VARIANT_WEIGHT : NOMINAL_VARIANT_WEIGHT;
  const forms = [...entry.spellings];
  const total = sumBy(forms, (form) => weights.get(form) ?? otherWeight);
  return forms.map((form) => [form, (weights.get(form) ?? otherWeight) / total]);
}
