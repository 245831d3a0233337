import type {
  Auxiliary,
  ConjugationControls,
  ConjugationOptions,
  ResolvedConjugationOptions,
  VerbProfile,
} from './types';

export const DEFAULT_CONJUGATION_OPTIONS: Readonly<ConjugationOptions> = {
  pronominal: false,
  negative: false,
  interrogative: false,
  hasPrecedingObject: false,
  gender: 'masculine',
  number: 'plural',
};

const PRONOMINAL_CONTROLS = { never: 'hidden', optional: 'available', always: 'locked' } as const;

export function isImpersonalConstruction(profile: VerbProfile, isPronominal: boolean): boolean {
  return Boolean(profile.isImpersonal || (isPronominal && profile.isImpersonalWhenPronominal));
}

function acceptsObject(profile: VerbProfile, isPronominal: boolean): boolean {
  return profile.isTransitive && !isImpersonalConstruction(profile, isPronominal);
}

function selectAuxiliary(profile: VerbProfile, requested: Auxiliary | undefined): Auxiliary {
  if (requested && profile.auxiliaries.includes(requested)) return requested;
  return profile.auxiliaries[0] ?? 'avoir';
}

/** Fills in the defaults and overrides each option that `profile` does not allow. */
export function resolveConjugationOptions(
  profile: VerbProfile,
  options: Partial<ConjugationOptions> = {},
): ResolvedConjugationOptions {
  const defaults = DEFAULT_CONJUGATION_OPTIONS;
  const pronominal =
    profile.pronominal === 'optional'
      ? (options.pronominal ?? defaults.pronominal)
      : profile.pronominal === 'always';
  const hasPrecedingObject =
    acceptsObject(profile, pronominal) &&
    (options.hasPrecedingObject ?? defaults.hasPrecedingObject);
  // A direct object requires "avoir": "je suis monté", but "je les ai montés".
  const activeAuxiliary = hasPrecedingObject
    ? 'avoir'
    : selectAuxiliary(profile, options.auxiliary);
  return {
    auxiliary: pronominal ? 'être' : activeAuxiliary,
    pronominal,
    hasPrecedingObject,
    negative: options.negative ?? defaults.negative,
    interrogative: options.interrogative ?? defaults.interrogative,
    gender: options.gender ?? defaults.gender,
    number: options.number ?? defaults.number,
  };
}

/** The controls that have an effect under `options`. Negative and interrogative always do. */
export function getAvailableControls(
  profile: VerbProfile,
  options: Partial<ConjugationOptions> = {},
): ConjugationControls {
  const { pronominal, hasPrecedingObject } = resolveConjugationOptions(profile, options);
  return {
    auxiliary: profile.auxiliaries.length > 1 && !pronominal && !hasPrecedingObject,
    pronominal: PRONOMINAL_CONTROLS[profile.pronominal],
    hasPrecedingObject: acceptsObject(profile, pronominal),
    agreement: !isImpersonalConstruction(profile, pronominal) || Boolean(profile.personIndexes),
  };
}
