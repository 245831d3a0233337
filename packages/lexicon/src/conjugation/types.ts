export type Auxiliary = 'avoir' | 'être';
export type AgreementGender = 'masculine' | 'feminine';
export type AgreementNumber = 'singular' | 'plural';

export type SimpleTense =
  | 'present'
  | 'imperfect'
  | 'simplePast'
  | 'future'
  | 'conditional'
  | 'subjunctive'
  | 'imperfectSubjunctive'
  | 'imperative'
  | 'infinitive'
  | 'presentParticiple'
  | 'pastParticiple';

/** Plain JSON, stored for each verb in the content database. */
export interface VerbProfile {
  infinitive: string;
  modelId: string;
  /** The first item is the default. */
  auxiliaries: Auxiliary[];
  pronominal: 'never' | 'optional' | 'always';
  /** The verb accepts a direct object. */
  isTransitive: boolean;
  hasAspiratedH?: boolean;
  isImpersonal?: boolean;
  /** "il s’agit", "il se peut". */
  isImpersonalWhenPronominal?: boolean;
  /** "s’en aller". */
  hasPronominalEn?: boolean;
  hasInvariableParticiple?: boolean;
  /** The reflexive pronoun is an indirect object: "elles se sont parlé". */
  isInvariableWhenPronominal?: boolean;
  /** Indexes (0 to 5) of the persons in use. Absent: all six, or index 2 if `isImpersonal`. */
  personIndexes?: number[];
  /** Tenses that the model generates but that this verb lacks. */
  missingTenses?: SimpleTense[];
}

/**
 * Forms are templates "stem.ending" that replace the match of the model's `pattern`. "$1" is the
 * pattern's capture group, "-" a missing form, and a space separates persons.
 */
export interface PrincipalParts {
  /** Six forms. */
  present?: string;
  /** First person singular; also gives the imperfect subjunctive. */
  simplePast?: string;
  /** First person singular; also gives the conditional. */
  future?: string;
  /** The masculine singular, or four forms: m. sg., m. pl., f. sg., f. pl. */
  pastParticiple?: string;
  /** First person singular. Default: from the stem of the present's "nous" form. */
  imperfect?: string;
  /** Six forms. Default: from the stems of the present's "ils" and "nous" forms. */
  subjunctive?: string;
  /** Three forms. Default: from the present. */
  imperative?: string;
  /** Default: from the stem of the present's "nous" form. */
  presentParticiple?: string;
  /** Default: the verb's own infinitive. */
  infinitive?: string;
}

export interface ConjugationModel extends PrincipalParts {
  /** A typical verb. Stored in `VerbProfile.modelId`. */
  id: string;
  group: 1 | 2 | 3;
  /** Matches the end of the infinitives that the model can conjugate. */
  pattern: RegExp;
  /** Other accepted conjugations, each as overrides of the principal parts. */
  variants?: PrincipalParts[];
  /** The present before "-je", for the few verbs not in -e that allow the inversion. */
  invertedFirstPerson?: string;
  /** The model's difficulty, in French. */
  note?: string;
}

export interface ConjugationOptions {
  /** Absent: the verb's default auxiliary. */
  auxiliary?: Auxiliary;
  pronominal: boolean;
  negative: boolean;
  interrogative: boolean;
  hasPrecedingObject: boolean;
  gender: AgreementGender;
  number: AgreementNumber;
}

/** The options in effect after the verb's constraints are applied. */
export type ResolvedConjugationOptions = Required<ConjugationOptions>;

export interface ConjugationControls {
  auxiliary: boolean;
  /** "locked": always on. */
  pronominal: 'hidden' | 'available' | 'locked';
  hasPrecedingObject: boolean;
  /** Gender and number; false for an impersonal construction. */
  agreement: boolean;
}

export interface InflectedForm {
  stem: string;
  ending: string;
}

/** The text is `before + stem + ending + after`. In a compound tense the form is the participle. */
export interface ConjugationVariant extends InflectedForm {
  before: string;
  after: string;
}

/** The accepted variants of one person, or null when the form does not exist. */
export type ConjugationLine = ConjugationVariant[] | null;

export interface ConjugationTense {
  /** For example "indicatif/passé composé". */
  key: string;
  /** For example "Passé composé". */
  title: string;
  isCompound: boolean;
  lines: ConjugationLine[];
}

export interface ConjugationMood {
  /** For example "indicatif". */
  key: string;
  title: string;
  tenses: ConjugationTense[];
}

/** Tenses and moods without any form are omitted. */
export interface ConjugationTable {
  options: ResolvedConjugationOptions;
  moods: ConjugationMood[];
}
