import {
  conjugateVerb,
  formatConjugation,
  type ConjugationOptions,
  type VerbProfile,
} from '@lutrin/lexicon';

import { createVerbProfiles, type VerbEvidence } from '..';

export const NO_EVIDENCE: VerbEvidence = {
  isTransitive: false,
  isIntransitive: false,
  hasPronominalSense: false,
  hasNonPronominalSense: false,
  isImpersonalOnly: false,
  hasAspiratedH: false,
};

export function getProfile(infinitive: string, evidence: Partial<VerbEvidence> = {}): VerbProfile {
  const [result] = createVerbProfiles(infinitive, { ...NO_EVIDENCE, ...evidence });
  if (!result) throw new Error(`No model for infinitive "${infinitive}"`);
  return result.profile;
}

export function getTenses(
  infinitive: string,
  options: Partial<ConjugationOptions> = {},
): Record<string, (string | null)[]> {
  return formatConjugation(conjugateVerb(getProfile(infinitive), options));
}
