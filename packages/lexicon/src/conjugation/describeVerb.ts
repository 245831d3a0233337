import { getReformedInfinitive } from './inflectedForms';
import { getConjugationModel } from './models';
import { createParadigm, getPersonIndexes } from './paradigm';
import type { VerbProfile } from './types';

const GROUP_NAMES = { 1: 'premier', 2: 'deuxième', 3: 'troisième' };

function describeAuxiliary({ pronominal, auxiliaries }: VerbProfile): string {
  if (pronominal === 'always') return 'toujours pronominal, conjugué avec l’auxiliaire être';
  if (auxiliaries.length > 1) return `conjugué avec ${auxiliaries.join(' ou ')} selon l’emploi`;
  return `conjugué avec l’auxiliaire ${auxiliaries.join('')}`;
}

function describeSoftConsonant({ infinitive }: VerbProfile): string | undefined {
  if (infinitive.endsWith('cer')) return 'Le c prend une cédille devant a et o.';
  return /[^g]ger$/.test(infinitive) ? 'Le g est suivi d’un e devant a et o.' : undefined;
}

function describeMissingForms(profile: VerbProfile): string | undefined {
  const personCount = getPersonIndexes(profile).length;
  if (profile.isImpersonal) {
    return personCount === 1
      ? 'Impersonnel, il ne s’emploie qu’avec le sujet il.'
      : 'Impersonnel, il s’emploie aussi à la troisième personne du pluriel au sens figuré.';
  }
  if (profile.personIndexes) return 'Il ne s’emploie qu’à la troisième personne.';
  const hasMissingTense = Object.values(createParadigm(profile)).some(
    (cells) => cells.flat().length === 0,
  );
  return hasMissingTense
    ? 'Il est défectif\u00A0: seules les formes en usage sont données.'
    : undefined;
}

function describeParticiple(profile: VerbProfile): string | undefined {
  if (createParadigm(profile).pastParticiple.flat().length === 0) return undefined;
  if (profile.hasInvariableParticiple) return 'Son participe passé est invariable.';
  return profile.isInvariableWhenPronominal
    ? 'À la forme pronominale, le participe passé ne s’accorde pas avec le sujet.'
    : undefined;
}

/** A short French note: group, auxiliary and difficulties. */
export function describeVerb(profile: VerbProfile): string {
  const model = getConjugationModel(profile.modelId);
  const reformedInfinitive = getReformedInfinitive(profile);
  const sentences = [
    `Verbe du ${GROUP_NAMES[model.group]} groupe, ${describeAuxiliary(profile)}.`,
    describeMissingForms(profile),
    model.note,
    describeSoftConsonant(profile),
    profile.hasAspiratedH && 'Le h est aspiré\u00A0: ni élision ni liaison.',
    describeParticiple(profile),
    reformedInfinitive && `L’orthographe de 1990 admet aussi ${reformedInfinitive}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}
