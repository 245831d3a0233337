import type { SimpleTense } from '@lutrin/lexicon';

import { parseVerbList } from './parseVerbList';

export const IMPERSONAL_VERBS = parseVerbList(`
  apparoir brouillasser bruiner brumasser brumer chaloir crachiner falloir neigeoter neiger
  pleuvasser pleuviner pleuvioter pleuvoir pleuvoter pluviner refalloir reneiger repleuvoir venter
`);

/** Used in the third person only, singular and plural. */
export const THIRD_PERSON_VERBS = parseVerbList(`
  advenir avenir braire bruire découler échoir ensuivre incomber mésadvenir messeoir obvenir
  pleuvoir repleuvoir ressourdre résulter seoir sourdre urger
`);

const FINITE_TENSES: SimpleTense[] = [
  'present',
  'imperfect',
  'simplePast',
  'future',
  'conditional',
  'subjunctive',
  'imperfectSubjunctive',
  'imperative',
];
const NON_INFINITIVE_TENSES: SimpleTense[] = [
  ...FINITE_TENSES,
  'presentParticiple',
  'pastParticiple',
];

function listTensesExcept(...tensesInUse: SimpleTense[]): SimpleTense[] {
  return NON_INFINITIVE_TENSES.filter((tense) => !tensesInUse.includes(tense));
}

/** Tenses that a verb's model generates but that are not in use. */
export const MISSING_TENSES = new Map<string, SimpleTense[]>([
  ['déclore', listTensesExcept('pastParticiple')],
  ['forclore', listTensesExcept('pastParticiple')],
  ['reclure', listTensesExcept('pastParticiple')],
  ['forfaire', listTensesExcept('present', 'pastParticiple')],
  ['sourdre', listTensesExcept('present', 'imperfect', 'presentParticiple')],
  ['ressourdre', listTensesExcept('present', 'imperfect', 'presentParticiple')],
]);
