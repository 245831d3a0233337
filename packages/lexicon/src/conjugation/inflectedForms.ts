import { getConjugationModel } from './models';
import { DEFAULT_CONJUGATION_OPTIONS } from './options';
import { AGREEMENTS, createParadigm, formatForm } from './paradigm';
import type { ConjugationOptions, VerbProfile } from './types';

/** Applies the 1990 rule for î and û. */
export function removeCircumflex(word: string): string {
  return word.replace(/î/g, 'i').replace(/û/g, 'u');
}

/**
 * The 1990 spelling of a regular verb whose stem has î or û ("bruler"), if it differs.
 * "jeûner" keeps its accent, which separates it from "jeune".
 */
export function getReformedInfinitive(profile: VerbProfile): string | undefined {
  const { infinitive, modelId } = profile;
  if (getConjugationModel(modelId).group === 3 || infinitive === 'jeûner') return undefined;
  const reformed = removeCircumflex(infinitive);
  return reformed === infinitive ? undefined : reformed;
}

/** All distinct simple forms: the infinitive, participle agreements and 1990 spellings included. */
export function listInflectedForms(profile: VerbProfile): string[] {
  const reformedInfinitive = getReformedInfinitive(profile);
  const profiles = reformedInfinitive
    ? [profile, { ...profile, infinitive: reformedInfinitive }]
    : [profile];
  const forms = profiles.flatMap((spelling) => Object.values(createParadigm(spelling)).flat(2));
  return [...new Set([profile.infinitive, ...forms.map(formatForm)])];
}

/** The default options, changed to show `form` if it is a past participle with an agreement. */
export function getOptionsShowingForm(profile: VerbProfile, form?: string): ConjugationOptions {
  const agreementIndex = createParadigm(profile).pastParticiple.findIndex((variants) =>
    variants.some((variant) => formatForm(variant) === form),
  );
  if (agreementIndex <= 0) return { ...DEFAULT_CONJUGATION_OPTIONS };
  const options = { ...DEFAULT_CONJUGATION_OPTIONS, ...AGREEMENTS[agreementIndex] };
  if (profile.auxiliaries.includes('être')) return { ...options, auxiliary: 'être' };
  return profile.isTransitive
    ? { ...options, hasPrecedingObject: true }
    : { ...options, pronominal: profile.pronominal !== 'never' };
}
