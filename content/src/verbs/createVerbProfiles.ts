import { findConjugationModel, type Auxiliary, type VerbProfile } from '@lutrin/lexicon';

import { AVOIR_OR_ETRE_VERBS, ETRE_OR_AVOIR_VERBS, ETRE_VERBS } from './auxiliaryLists';
import { IMPERSONAL_VERBS, MISSING_TENSES, THIRD_PERSON_VERBS } from './defectiveLists';
import {
  ALWAYS_PRONOMINAL_VERBS,
  IMPERSONAL_WHEN_PRONOMINAL_VERBS,
  INVARIABLE_WHEN_PRONOMINAL_VERBS,
  NEVER_PRONOMINAL_VERBS,
  PRONOMINAL_INTRANSITIVE_VERBS,
} from './pronominalLists';
import {
  ASPIRATED_H_VERBS,
  DOUBLED_CONSONANT_VERBS,
  GRAVE_ACCENT_VERBS,
  UNSUPPORTED_VERBS,
} from './spellingLists';
import { INTRANSITIVE_VERBS, TRANSITIVE_VERBS } from './transitivityLists';

/** What the sources say about a verb. The verb lists take precedence. */
export interface VerbEvidence {
  isTransitive: boolean;
  isIntransitive: boolean;
  hasPronominalSense: boolean;
  hasNonPronominalSense: boolean;
  isImpersonalOnly: boolean;
  hasAspiratedH: boolean;
}

export interface QualifiedVerbProfile {
  profile: VerbProfile;
  /** Set when the verb has two conjugations. It enters the entry's id, so it must never change. */
  qualifier?: string;
}

const BARE_INFINITIVE_PATTERN = /^(?![ls]’)[\p{L}’-]+$/u;
const THIRD_PERSON_INDEXES = [2, 5];
const NO_OBJECT_OVERRIDES: Partial<VerbProfile> = {
  auxiliaries: ['avoir'],
  pronominal: 'never',
  isTransitive: false,
  hasInvariableParticiple: true,
};
const HOMONYMS = new Map<string, { qualifier: string; overrides: Partial<VerbProfile> }[]>([
  [
    'ressortir',
    [
      { qualifier: 'sortir de nouveau', overrides: {} },
      { qualifier: 'relever de', overrides: { ...NO_OBJECT_OVERRIDES, modelId: 'finir' } },
    ],
  ],
  [
    'saillir',
    [
      {
        qualifier: 'faire saillie',
        overrides: { ...NO_OBJECT_OVERRIDES, personIndexes: THIRD_PERSON_INDEXES },
      },
      {
        qualifier: 'jaillir, s’accoupler',
        overrides: { modelId: 'finir', isTransitive: true, hasInvariableParticiple: false },
      },
    ],
  ],
]);

function findModelId(infinitive: string): string | undefined {
  if (!BARE_INFINITIVE_PATTERN.test(infinitive) || UNSUPPORTED_VERBS.has(infinitive))
    return undefined;
  if (GRAVE_ACCENT_VERBS.has(infinitive)) return 'lever';
  if (DOUBLED_CONSONANT_VERBS.has(infinitive)) return 'appeler';
  return findConjugationModel(infinitive)?.id;
}

function listAuxiliaries(infinitive: string): Auxiliary[] {
  if (ETRE_VERBS.has(infinitive)) return ['être'];
  if (ETRE_OR_AVOIR_VERBS.has(infinitive)) return ['être', 'avoir'];
  return AVOIR_OR_ETRE_VERBS.has(infinitive) ? ['avoir', 'être'] : ['avoir'];
}

/** Replaces the evidence on the verbs whose usage the lists describe. */
function overrideEvidence(infinitive: string, evidence: VerbEvidence): VerbEvidence {
  const personal = { ...evidence, isImpersonalOnly: false, hasNonPronominalSense: true };
  const intransitive = {
    ...personal,
    isTransitive: false,
    isIntransitive: true,
    hasPronominalSense: false,
  };
  if (IMPERSONAL_VERBS.has(infinitive)) return { ...intransitive, isImpersonalOnly: true };
  if (ALWAYS_PRONOMINAL_VERBS.has(infinitive)) {
    return { ...personal, hasPronominalSense: true, hasNonPronominalSense: false };
  }
  if (TRANSITIVE_VERBS.has(infinitive)) return { ...personal, isTransitive: true };
  return INTRANSITIVE_VERBS.has(infinitive) || ETRE_VERBS.has(infinitive) ? intransitive : evidence;
}

function getPronominalUse(infinitive: string, usage: VerbEvidence): VerbProfile['pronominal'] {
  if (usage.hasPronominalSense && !usage.hasNonPronominalSense) return 'always';
  if (usage.isImpersonalOnly || NEVER_PRONOMINAL_VERBS.has(infinitive)) return 'never';
  // Any transitive verb has a reflexive, reciprocal or passive use.
  const isPossible =
    usage.hasPronominalSense ||
    usage.isTransitive ||
    PRONOMINAL_INTRANSITIVE_VERBS.has(infinitive) ||
    INVARIABLE_WHEN_PRONOMINAL_VERBS.has(infinitive);
  return isPossible ? 'optional' : 'never';
}

function createProfile(infinitive: string, modelId: string, usage: VerbEvidence): VerbProfile {
  const pronominal = getPronominalUse(infinitive, usage);
  const auxiliaries: Auxiliary[] = pronominal === 'always' ? ['être'] : listAuxiliaries(infinitive);
  // Among verbs that are always pronominal, only "s’arroger" has a direct object.
  const isTransitive = pronominal === 'always' ? infinitive === 'arroger' : usage.isTransitive;
  const isInvariableWhenPronominal = INVARIABLE_WHEN_PRONOMINAL_VERBS.has(infinitive);
  const isImpersonalWhenPronominal = IMPERSONAL_WHEN_PRONOMINAL_VERBS.has(infinitive);
  const agreesWithSubject =
    pronominal === 'never' || isInvariableWhenPronominal || isImpersonalWhenPronominal
      ? pronominal !== 'always' && auxiliaries.includes('être')
      : true;
  // "obéir" and "désobéir" have a passive although they take no direct object.
  const hasPassive = isTransitive || infinitive.endsWith('obéir');
  const isKnownIntransitive =
    usage.isIntransitive || usage.isImpersonalOnly || pronominal === 'always';
  return {
    infinitive,
    modelId,
    auxiliaries,
    pronominal,
    isTransitive,
    hasAspiratedH: usage.hasAspiratedH || ASPIRATED_H_VERBS.has(infinitive),
    isImpersonal: usage.isImpersonalOnly,
    isImpersonalWhenPronominal,
    hasPronominalEn: infinitive === 'aller',
    hasInvariableParticiple: isKnownIntransitive && !hasPassive && !agreesWithSubject,
    isInvariableWhenPronominal,
    ...(THIRD_PERSON_VERBS.has(infinitive) && { personIndexes: THIRD_PERSON_INDEXES }),
    ...(MISSING_TENSES.has(infinitive) && { missingTenses: MISSING_TENSES.get(infinitive) }),
  };
}

/**
 * One profile for each conjugation of `infinitive`, which has no reflexive pronoun and curly
 * apostrophes only. Empty when no model fits.
 */
export function createVerbProfiles(
  infinitive: string,
  evidence: VerbEvidence,
): QualifiedVerbProfile[] {
  const modelId = findModelId(infinitive);
  if (!modelId) return [];
  const profile = createProfile(infinitive, modelId, overrideEvidence(infinitive, evidence));
  const homonyms = HOMONYMS.get(infinitive);
  if (!homonyms) return [{ profile }];
  return homonyms.map(({ qualifier, overrides }) => ({
    profile: { ...profile, ...overrides },
    qualifier,
  }));
}
