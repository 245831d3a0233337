import { getConjugationModel } from './models';
import { expandPrincipalParts } from './principalParts';
import type { ConjugationOptions, InflectedForm, SimpleTense, VerbProfile } from './types';

/** For each tense, the accepted variants of each cell. A missing form is an empty array. */
export type Paradigm = Record<SimpleTense, InflectedForm[][]>;

export type Agreement = Pick<ConjugationOptions, 'gender' | 'number'>;

export const PERSON_INDEXES = [0, 1, 2, 3, 4, 5];

/** In the order of the past participle's cells. */
export const AGREEMENTS: Agreement[] = [
  { gender: 'masculine', number: 'singular' },
  { gender: 'masculine', number: 'plural' },
  { gender: 'feminine', number: 'singular' },
  { gender: 'feminine', number: 'plural' },
];

export function formatForm(form: InflectedForm): string {
  return form.stem + form.ending;
}

export function getPersonIndexes(profile: VerbProfile): number[] {
  return profile.personIndexes ?? (profile.isImpersonal ? [2] : PERSON_INDEXES);
}

function listCellIndexes(profile: VerbProfile, tense: SimpleTense): number[] {
  if (profile.missingTenses?.includes(tense)) return [];
  if (tense === 'infinitive' || tense === 'presentParticiple') return [0];
  if (tense === 'pastParticiple') return profile.hasInvariableParticiple ? [0] : [0, 1, 2, 3];
  return getPersonIndexes(profile);
}

/** Keeps a final c or g soft before a and o: "plaçons", "mangeais". The gg of "jogger" is hard. */
function softenStem(form: InflectedForm): InflectedForm {
  if (!/^[aâo]/.test(form.ending)) return form;
  return { ...form, stem: form.stem.replace(/c$/, 'ç').replace(/(?<!g)g$/, 'ge') };
}

/** Every simple form that `profile` has. Throws if its model does not fit its infinitive. */
export function createParadigm(profile: VerbProfile): Paradigm {
  const model = getConjugationModel(profile.modelId);
  const match = model.pattern.exec(profile.infinitive);
  if (!match) {
    throw new Error(`modelId "${model.id}" does not match infinitive "${profile.infinitive}"`);
  }
  const primaryForms = expandPrincipalParts(model, match);
  const variantForms = (model.variants ?? []).map((variant) =>
    expandPrincipalParts({ ...model, ...variant }, match),
  );
  const paradigm = {} as Paradigm;
  for (const tense of Object.keys(primaryForms) as SimpleTense[]) {
    const cells: InflectedForm[][] = PERSON_INDEXES.map(() => []);
    for (const cellIndex of listCellIndexes(profile, tense)) {
      const formsByText = new Map<string, InflectedForm>();
      for (const forms of [primaryForms, ...variantForms]) {
        const rawForm = forms[tense][cellIndex];
        const form = rawForm && model.group === 1 ? softenStem(rawForm) : rawForm;
        if (form) formsByText.set(formatForm(form), form);
      }
      cells[cellIndex] = [...formsByText.values()];
    }
    paradigm[tense] = cells;
  }
  return paradigm;
}
