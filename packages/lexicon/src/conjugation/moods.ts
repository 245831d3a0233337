import type { ClauseType } from './clause';
import type { SimpleTense } from './types';

export interface TenseDefinition {
  name: string;
  /** The tense of the verb, or of the auxiliary if `isCompound`. */
  headTense: SimpleTense;
  isCompound?: boolean;
}

export interface MoodDefinition {
  name: string;
  clauseType: ClauseType;
  tenses: TenseDefinition[];
}

export const MOODS: MoodDefinition[] = [
  {
    name: 'indicatif',
    clauseType: 'statement',
    tenses: [
      { name: 'présent', headTense: 'present' },
      { name: 'passé composé', headTense: 'present', isCompound: true },
      { name: 'imparfait', headTense: 'imperfect' },
      { name: 'plus-que-parfait', headTense: 'imperfect', isCompound: true },
      { name: 'passé simple', headTense: 'simplePast' },
      { name: 'passé antérieur', headTense: 'simplePast', isCompound: true },
      { name: 'futur simple', headTense: 'future' },
      { name: 'futur antérieur', headTense: 'future', isCompound: true },
    ],
  },
  {
    name: 'subjonctif',
    clauseType: 'subjunctive',
    tenses: [
      { name: 'présent', headTense: 'subjunctive' },
      { name: 'passé', headTense: 'subjunctive', isCompound: true },
      { name: 'imparfait', headTense: 'imperfectSubjunctive' },
      { name: 'plus-que-parfait', headTense: 'imperfectSubjunctive', isCompound: true },
    ],
  },
  {
    name: 'conditionnel',
    clauseType: 'statement',
    tenses: [
      { name: 'présent', headTense: 'conditional' },
      { name: 'passé', headTense: 'conditional', isCompound: true },
    ],
  },
  {
    name: 'impératif',
    clauseType: 'imperative',
    tenses: [
      { name: 'présent', headTense: 'imperative' },
      { name: 'passé', headTense: 'imperative', isCompound: true },
    ],
  },
  {
    name: 'infinitif',
    clauseType: 'infinitive',
    tenses: [
      { name: 'présent', headTense: 'infinitive' },
      { name: 'passé', headTense: 'infinitive', isCompound: true },
    ],
  },
  {
    name: 'participe',
    clauseType: 'participle',
    tenses: [
      { name: 'présent', headTense: 'presentParticiple' },
      { name: 'passé', headTense: 'presentParticiple', isCompound: true },
    ],
  },
];
