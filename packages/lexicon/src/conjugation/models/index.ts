import type { ConjugationModel } from '../types';
import { FIRST_GROUP_MODELS } from './firstGroup';
import { IR_MODELS } from './irVerbs';
import { IRREGULAR_MODELS } from './irregularVerbs';
import { OIR_MODELS } from './oirVerbs';
import { RE_CONSONANT_MODELS } from './reConsonantVerbs';
import { RE_VOWEL_MODELS } from './reVowelVerbs';

// Ordered from specific to general, since the first matching pattern wins.
const MODELS: ConjugationModel[] = [
  ...IRREGULAR_MODELS,
  ...FIRST_GROUP_MODELS,
  ...OIR_MODELS,
  ...IR_MODELS,
  ...RE_CONSONANT_MODELS,
  ...RE_VOWEL_MODELS,
];

const MODELS_BY_ID = new Map(MODELS.map((model) => [model.id, model]));

export function getConjugationModel(modelId: string): ConjugationModel {
  const model = MODELS_BY_ID.get(modelId);
  if (!model) throw new Error(`Unknown modelId "${modelId}"`);
  return model;
}

/** The model that the spelling of `infinitive` implies, before any per-verb exception. */
export function findConjugationModel(infinitive: string): ConjugationModel | undefined {
  return MODELS.find(({ pattern }) => pattern.test(infinitive));
}
