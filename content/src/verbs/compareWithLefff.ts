import { createParadigm, formatForm, type SimpleTense, type VerbProfile } from '@lutrin/lexicon';
import type { VerbInfoIndex, VerbsInfo } from 'french-verbs-lefff';
import conjugations from 'french-verbs-lefff/dist/conjugations.json';
import groupBy from 'lodash/groupBy';

export interface LefffDifference {
  infinitive: string;
  tense: SimpleTense;
  /** The person, or the agreement in the past participle. */
  cellIndex: number;
  expected: string;
  /** Empty when Lutrin considers that the form does not exist. */
  actual: string[];
}

export interface LefffComparison {
  verbCount: number;
  formCount: number;
  /** Left out of `formCount`: Lefff inflects every participle, even those of "dormir" and "être". */
  invariableParticipleFormCount: number;
  /** From 0 to 1. */
  agreementRate: number;
  differences: LefffDifference[];
}

const LEFFF_VERBS = new Map(Object.entries(conjugations as VerbsInfo));
const TENSES_BY_LEFFF_KEY: [VerbInfoIndex, SimpleTense][] = [
  ['P', 'present'],
  ['I', 'imperfect'],
  ['J', 'simplePast'],
  ['F', 'future'],
  ['C', 'conditional'],
  ['S', 'subjunctive'],
  ['T', 'imperfectSubjunctive'],
  ['Y', 'imperative'],
  ['W', 'infinitive'],
  ['G', 'presentParticiple'],
  ['K', 'pastParticiple'],
];

/** Every form that Lefff gives for `infinitive`, beside the variants that `profiles` generate. */
function alignForms(infinitive: string, profiles: VerbProfile[]): LefffDifference[] {
  const paradigms = profiles.map(createParadigm);
  return TENSES_BY_LEFFF_KEY.flatMap(([key, tense]) =>
    (LEFFF_VERBS.get(infinitive)?.[key] ?? []).flatMap((expected, cellIndex) => {
      if (!expected || expected === 'NA') return [];
      const actual = paradigms.flatMap((paradigm) => paradigm[tense][cellIndex] ?? []);
      return [{ infinitive, tense, cellIndex, expected, actual: actual.map(formatForm) }];
    }),
  );
}

/** A form of Lefff agrees when it is one of the variants generated for the same cell. */
export function compareWithLefff(profiles: VerbProfile[]): LefffComparison {
  const sharedVerbs = Object.entries(groupBy(profiles, 'infinitive')).filter(([infinitive]) =>
    LEFFF_VERBS.has(infinitive),
  );
  const allForms = sharedVerbs.flatMap(([infinitive, homonyms]) =>
    alignForms(infinitive, homonyms),
  );
  const invariableVerbs = new Set(
    profiles
      .filter((profile) => profile.hasInvariableParticiple)
      .map(({ infinitive }) => infinitive),
  );
  const forms = allForms.filter(
    ({ infinitive, tense, cellIndex }) =>
      tense !== 'pastParticiple' || cellIndex === 0 || !invariableVerbs.has(infinitive),
  );
  const differences = forms.filter(({ expected, actual }) => !actual.includes(expected));
  return {
    verbCount: sharedVerbs.length,
    formCount: forms.length,
    invariableParticipleFormCount: allForms.length - forms.length,
    agreementRate: forms.length === 0 ? 0 : 1 - differences.length / forms.length,
    differences,
  };
}
