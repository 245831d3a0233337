import { composeClause, type Clause, type ClauseType } from './clause';
import { getConjugationModel } from './models';
import type { TenseDefinition } from './moods';
import { isImpersonalConstruction } from './options';
import {
  AGREEMENTS,
  PERSON_INDEXES,
  formatForm,
  getPersonIndexes,
  type Agreement,
  type Paradigm,
} from './paradigm';
import type {
  ConjugationLine,
  InflectedForm,
  ResolvedConjugationOptions,
  VerbProfile,
} from './types';

export interface ConjugationContext {
  profile: VerbProfile;
  options: ResolvedConjugationOptions;
  paradigm: Paradigm;
  auxiliaryParadigm: Paradigm;
}

const SUBJECTS = {
  masculine: ['je', 'tu', 'il', 'nous', 'vous', 'ils'],
  feminine: ['je', 'tu', 'elle', 'nous', 'vous', 'elles'],
};
const IMPERATIVE_PERSON_INDEXES = [1, 3, 4];
const THIRD_SINGULAR_INDEX = 2;
const NO_AGREEMENT: Agreement = { gender: 'masculine', number: 'singular' };

/** `personIndex` is undefined in the infinitive and the participle. */
function getSubjectAgreement(context: ConjugationContext, personIndex?: number): Agreement {
  const { profile, options } = context;
  if (personIndex === 5) return { gender: options.gender, number: 'plural' };
  if (isImpersonalConstruction(profile, options.pronominal)) return NO_AGREEMENT;
  const isSingular = personIndex !== undefined && personIndex <= THIRD_SINGULAR_INDEX;
  return { gender: options.gender, number: isSingular ? 'singular' : options.number };
}

function getParticipleAgreement(context: ConjugationContext, subject: Agreement): Agreement {
  const { profile, options } = context;
  if (options.hasPrecedingObject) return options;
  if (options.pronominal && profile.isInvariableWhenPronominal) return NO_AGREEMENT;
  return options.auxiliary === 'être' ? subject : NO_AGREEMENT;
}

function listParticiples(context: ConjugationContext, subject: Agreement): InflectedForm[] {
  const agreement = getParticipleAgreement(context, subject);
  const index = AGREEMENTS.findIndex(
    ({ gender, number }) => gender === agreement.gender && number === agreement.number,
  );
  return context.paradigm.pastParticiple[context.profile.hasInvariableParticiple ? 0 : index] ?? [];
}

function listClauses(
  context: ConjugationContext,
  type: ClauseType,
  tense: TenseDefinition,
  personIndex?: number,
): Clause[] {
  const subjectAgreement = getSubjectAgreement(context, personIndex);
  const subject = personIndex === undefined ? '' : SUBJECTS[subjectAgreement.gender][personIndex];
  const base = { type, personIndex: personIndex ?? THIRD_SINGULAR_INDEX, subject: subject ?? '' };
  const headParadigm = tense.isCompound ? context.auxiliaryParadigm : context.paradigm;
  const heads = headParadigm[tense.headTense][personIndex ?? 0] ?? [];
  if (!tense.isCompound) return heads.map((head) => ({ ...base, head }));
  const participles = listParticiples(context, subjectAgreement);
  return heads.flatMap((head) => participles.map((participle) => ({ ...base, head, participle })));
}

/** "puis-je" and "pensé-je", but "est-ce que je cours": most presents reject the inversion. */
function invertFirstPerson(context: ConjugationContext, clauses: Clause[]): Clause[] {
  const { invertedFirstPerson } = getConjugationModel(context.profile.modelId);
  const invertible = clauses.filter(({ head }) => formatForm(head) === invertedFirstPerson);
  if (invertible.length > 0) return invertible;
  const [clause] = clauses;
  // The stem is unstressed before -é, as it is before -ez: "acheté-je", "employé-je".
  const stem = context.paradigm.present[4]?.[0]?.stem;
  if (clause?.head.ending === 'e' && stem) return [{ ...clause, head: { stem, ending: 'é' } }];
  return clauses.map((declarative) => ({ ...declarative, type: 'estCeQue' }));
}

function composeLine({ profile, options }: ConjugationContext, clauses: Clause[]): ConjugationLine {
  if (clauses.length === 0) return null;
  return clauses.map((clause) => composeClause(clause, profile, options));
}

function createPersonalLine(
  context: ConjugationContext,
  type: ClauseType,
  tense: TenseDefinition,
  personIndex: number,
): ConjugationLine {
  const { profile, options } = context;
  const isImpersonal = options.pronominal && profile.isImpersonalWhenPronominal;
  const personIndexes = isImpersonal ? [THIRD_SINGULAR_INDEX] : getPersonIndexes(profile);
  if (!personIndexes.includes(personIndex)) return null;
  const clauses = listClauses(context, type, tense, personIndex);
  const isSimplePresent = tense.headTense === 'present' && !tense.isCompound;
  const needsInversionRule = type === 'inversion' && personIndex === 0 && isSimplePresent;
  return composeLine(context, needsInversionRule ? invertFirstPerson(context, clauses) : clauses);
}

/** The participle without auxiliary, with the agreement that it has in the compound tenses. */
function createBareParticipleLine(context: ConjugationContext): ConjugationLine {
  const participles = listParticiples(context, getSubjectAgreement(context));
  if (participles.length === 0) return null;
  return participles.map((participle) => ({ before: '', ...participle, after: '' }));
}

function hasPastImperative({ options, paradigm }: ConjugationContext): boolean {
  return !options.pronominal && paradigm.imperative.some((variants) => variants.length > 0);
}

/** The lines of one tense. Empty or all null when the tense does not exist under the options. */
export function createTenseLines(
  context: ConjugationContext,
  type: ClauseType,
  tense: TenseDefinition,
): ConjugationLine[] {
  if (type === 'infinitive' || type === 'participle') {
    const line = composeLine(context, listClauses(context, type, tense));
    const isPastParticiple = type === 'participle' && tense.isCompound;
    return isPastParticiple ? [createBareParticipleLine(context), line] : [line];
  }
  const { interrogative } = context.options;
  if (interrogative && type !== 'statement') return [];
  if (type === 'imperative' && tense.isCompound && !hasPastImperative(context)) return [];
  return (type === 'imperative' ? IMPERATIVE_PERSON_INDEXES : PERSON_INDEXES).map((personIndex) =>
    createPersonalLine(context, interrogative ? 'inversion' : type, tense, personIndex),
  );
}
