import type { InflectedForm, PrincipalParts, SimpleTense } from './types';

type OptionalForm = InflectedForm | undefined;

/** Six forms in a personal tense, imperative included; four in the past participle; else one. */
export type FormsByTense = Record<SimpleTense, OptionalForm[]>;

const IMPERFECT_ENDINGS = ['ais', 'ais', 'ait', 'ions', 'iez', 'aient'];
const FUTURE_ENDINGS = ['ai', 'as', 'a', 'ons', 'ez', 'ont'];
const SUBJUNCTIVE_ENDINGS = ['e', 'es', 'e', 'ions', 'iez', 'ent'];
const FIRST_GROUP_PAST_ENDINGS = ['ai', 'as', 'a', 'âmes', 'âtes', 'èrent'];
const CIRCUMFLEX_VOWELS: Record<string, string> = { a: 'â', i: 'î', u: 'û', in: 'în' };

function applyEndings(stem: string | undefined, endings: string[]): OptionalForm[] {
  return endings.map((ending) => (stem === undefined ? undefined : { stem, ending }));
}

function deriveFromFuture(future: OptionalForm, endings: string[]): OptionalForm[] {
  const infix = future?.ending.replace(/ai$/, '') ?? '';
  return applyEndings(
    future?.stem,
    endings.map((ending) => infix + ending),
  );
}

function deriveFromSimplePast(
  form: OptionalForm,
): Pick<FormsByTense, 'simplePast' | 'imperfectSubjunctive'> {
  const vowel = form?.ending.slice(0, -1) ?? '';
  const circumflex = CIRCUMFLEX_VOWELS[vowel] ?? vowel;
  const pastEndings = [
    `${vowel}s`,
    `${vowel}s`,
    `${vowel}t`,
    `${circumflex}mes`,
    `${circumflex}tes`,
    `${vowel}rent`,
  ];
  const subjunctiveEndings = SUBJUNCTIVE_ENDINGS.map((ending, personIndex) =>
    personIndex === 2 ? `${circumflex}t` : `${vowel}ss${ending}`,
  );
  return {
    simplePast: applyEndings(form?.stem, vowel === 'a' ? FIRST_GROUP_PAST_ENDINGS : pastEndings),
    imperfectSubjunctive: applyEndings(form?.stem, subjunctiveEndings),
  };
}

function deriveSubjunctive(present: OptionalForm[]): OptionalForm[] {
  return SUBJUNCTIVE_ENDINGS.map((ending) => {
    const source = ending.startsWith('i') ? present[3] : present[5];
    return source && { stem: source.stem, ending };
  });
}

function deriveImperative([
  ,
  singular,
  ,
  firstPlural,
  secondPlural,
]: OptionalForm[]): OptionalForm[] {
  const withoutS = singular?.ending === 'es' ? { ...singular, ending: 'e' } : singular;
  return [withoutS, firstPlural, secondPlural];
}

function deriveAgreements(forms: OptionalForm[]): OptionalForm[] {
  if (forms.length > 1) return forms;
  const ending = forms[0]?.ending ?? '';
  const plural = ending.endsWith('s') ? ending : `${ending}s`;
  return applyEndings(forms[0]?.stem, [ending, plural, `${ending}e`, `${ending}es`]);
}

function splitInfinitive(infinitive: string): InflectedForm {
  const endingIndex = infinitive.search(/(?:er|oir|[iï]r|re|e)$/);
  return { stem: infinitive.slice(0, endingIndex), ending: infinitive.slice(endingIndex) };
}

/** Derives every simple form from `parts`. `match` is the model's pattern run on the infinitive. */
export function expandPrincipalParts(parts: PrincipalParts, match: RegExpExecArray): FormsByTense {
  const prefix = match.input.slice(0, match.index);
  const parseForms = (templates = '-'): OptionalForm[] =>
    templates.split(' ').map((template) => {
      if (template === '-') return undefined;
      const [stem = '', ending = ''] = template.replace(/\$1/g, match[1] ?? '').split('.');
      return { stem: prefix + stem, ending };
    });

  const present = parseForms(parts.present);
  const pluralStem = present[3]?.stem;
  const imperfectStem = parts.imperfect ? parseForms(parts.imperfect)[0]?.stem : pluralStem;
  const [future] = parseForms(parts.future);
  const [singular, firstPlural, secondPlural] = parts.imperative
    ? parseForms(parts.imperative)
    : deriveImperative(present);
  return {
    present,
    imperfect: applyEndings(imperfectStem, IMPERFECT_ENDINGS),
    ...deriveFromSimplePast(parseForms(parts.simplePast)[0]),
    future: deriveFromFuture(future, FUTURE_ENDINGS),
    conditional: deriveFromFuture(future, IMPERFECT_ENDINGS),
    subjunctive: parts.subjunctive ? parseForms(parts.subjunctive) : deriveSubjunctive(present),
    imperative: [undefined, singular, undefined, firstPlural, secondPlural, undefined],
    infinitive: parts.infinitive ? parseForms(parts.infinitive) : [splitInfinitive(match.input)],
    presentParticiple: parts.presentParticiple
      ? parseForms(parts.presentParticiple)
      : applyEndings(pluralStem, ['ant']),
    pastParticiple: deriveAgreements(parseForms(parts.pastParticiple)),
  };
}
