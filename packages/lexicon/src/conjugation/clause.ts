import { formatForm } from './paradigm';
import type {
  ConjugationVariant,
  InflectedForm,
  ResolvedConjugationOptions,
  VerbProfile,
} from './types';

export type ClauseType =
  | 'statement'
  | 'subjunctive'
  | 'inversion'
  | 'estCeQue'
  | 'imperative'
  | 'infinitive'
  | 'participle';

export interface Clause {
  type: ClauseType;
  /** 0 to 5. The impersonal moods use 2, for the reflexive pronoun "se". */
  personIndex: number;
  subject: string;
  /** The auxiliary in a compound tense, otherwise the verb itself. */
  head: InflectedForm;
  /** Present in a compound tense only. */
  participle?: InflectedForm;
}

const REFLEXIVE_PRONOUNS = ['me', 'te', 'se', 'nous', 'vous', 'se'];
const ELIDABLE_WORDS = new Set(['je', 'me', 'te', 'se', 'ne', 'le', 'la', 'que']);
const VOWEL_OR_H = /^[aàâæeéèêiîïoôœuûh]/i;
const QUESTION_MARK = '\u00A0?';

/** Joins `words`, each followed by a space or elided. `precedesVowel` concerns the last one. */
function joinWithElision(words: string[], precedesVowel: boolean): string {
  return words
    .map((word, index) => {
      const nextWord = words[index + 1];
      const isBeforeVowel = nextWord === undefined ? precedesVowel : VOWEL_OR_H.test(nextWord);
      return isBeforeVowel && ELIDABLE_WORDS.has(word) ? `${word.slice(0, -1)}’` : `${word} `;
    })
    .join('');
}

function listObjectPronouns(options: ResolvedConjugationOptions): string[] {
  if (!options.hasPrecedingObject) return [];
  if (options.number === 'plural') return ['les'];
  return [options.gender === 'feminine' ? 'la' : 'le'];
}

function listProclitics(
  personIndex: number,
  profile: VerbProfile,
  options: ResolvedConjugationOptions,
): string[] {
  const objects = listObjectPronouns(options);
  if (!options.pronominal) return objects;
  const reflexive = REFLEXIVE_PRONOUNS[personIndex] ?? 'se';
  return [reflexive, ...objects, ...(profile.hasPronominalEn ? ['en'] : [])];
}

/** The pronouns after an affirmative imperative: "-les-toi", "-t’en". */
function formatEnclitics(
  personIndex: number,
  profile: VerbProfile,
  options: ResolvedConjugationOptions,
): string {
  const pronouns = listObjectPronouns(options);
  if (options.pronominal) {
    const reflexive = personIndex === 1 ? 'toi' : (REFLEXIVE_PRONOUNS[personIndex] ?? '');
    const withEn = personIndex === 1 ? 't’en' : `${reflexive}-en`;
    pronouns.push(profile.hasPronominalEn ? withEn : reflexive);
  }
  return pronouns.map((pronoun) => `-${pronoun}`).join('');
}

function listLeadingWords({ type, subject }: Clause, isNegative: boolean): string[] {
  const negation = isNegative ? ['ne'] : [];
  switch (type) {
    case 'statement':
      return [subject, ...negation];
    case 'subjunctive':
      return ['que', subject, ...negation];
    case 'estCeQue':
      return ['est-ce', 'que', subject, ...negation];
    case 'infinitive':
      return isNegative ? ['ne', 'pas'] : [];
    default:
      return negation;
  }
}

function formatInvertedSubject({ personIndex, subject, head }: Clause): string {
  const needsEuphonicT = personIndex === 2 && !/[td]$/.test(formatForm(head));
  return `${needsEuphonicT ? '-t' : ''}-${subject}`;
}

/** Arranges the pronouns, the negation and the question mark around the verb. */
export function composeClause(
  clause: Clause,
  profile: VerbProfile,
  options: ResolvedConjugationOptions,
): ConjugationVariant {
  const { type, personIndex, head, participle } = clause;
  const headText = formatForm(head);
  const hasEnclitics = type === 'imperative' && !options.negative;
  const words = hasEnclitics
    ? []
    : [
        ...listLeadingWords(clause, options.negative),
        ...listProclitics(personIndex, profile, options),
      ];
  const isAspirated = !participle && Boolean(profile.hasAspiratedH);
  const before = joinWithElision(words, !isAspirated && VOWEL_OR_H.test(headText));

  let suffix = hasEnclitics ? formatEnclitics(personIndex, profile, options) : '';
  if (type === 'inversion') suffix = formatInvertedSubject(clause);
  if (options.negative && type !== 'infinitive') suffix += ' pas';
  const punctuation = type === 'inversion' || type === 'estCeQue' ? QUESTION_MARK : '';

  return participle
    ? { before: `${before}${headText}${suffix} `, ...participle, after: punctuation }
    : { before, ...head, after: suffix + punctuation };
}
