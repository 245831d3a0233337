import { abbreviateRegister } from '../lexicon/labels';
import { listSenses } from '../lexicon/sections';
import type { LexiconEntry, LexiconSense } from '../lexicon/types';

const OFFENSIVE_REGISTERS = ['péj.', 'vulg.', 'injur.'];

/** Slurs whose senses the sources leave unlabelled, or label as merely familiar or dated. */
const SLUR_PATTERN =
  /(?:^|[ ’-])(?:nègres?|négresses?|négros?|négrillon\p{L}*|négroïdes?|bougnoul\p{L}*|bicots?|youpin\p{L}*|youtres?|chinetoques?|niakoués?|bamboulas?|moricaude?s?|pédés?|tarlouzes?|tantouzes?|gouin\p{L}+|travelos?|mongolien(?:ne)?s?|romanichel\p{L}*|boches?|ritale?s?|polaks?)(?:$|[ ,-])/u;

/** A definition that names people by origin, religion, sexuality or disability. */
const GROUP_DEFINITION_PATTERN =
  /^(?:(?:Personne|Homme|Femme|Individu|Jeune|Enfant|Soldat)s? (?:d’origine |de (?:race|couleur|peau|type|confession|religion) |à la peau |originaire )?)?(?:arabe|maghrébin|nord-africain|africain|noire?(?![\p{L}]| [dq])|juif|juive|israélite|musulman|asiatique|chinois|allemand|italien|portugais|gitan|tsigane|tzigane|métis|homosexuel|lesbienne|transgenre|transsexuel|travesti|efféminé|handicapé|trisomique|immigré)/iu;

export function isOffensiveRegister(register: string | null): boolean {
  return register !== null && OFFENSIVE_REGISTERS.includes(register);
}

/** Returns the abbreviated register of `entry` in `sense`. A slur is always "injur.". */
export function getRegister(entry: LexiconEntry, sense: LexiconSense | undefined): string | null {
  if (SLUR_PATTERN.test(entry.lemma)) return 'injur.';
  const register = sense && sense.labels.length > 0 ? abbreviateRegister(sense.labels) : null;
  const isColloquial = isOffensiveRegister(register) || /^(?:arg|pop|fam)\.$/.test(register ?? '');
  if (isColloquial && GROUP_DEFINITION_PATTERN.test(sense?.definition ?? '')) return 'injur.';
  return entry.isOffensive && !isOffensiveRegister(register) ? 'vulg.' : register;
}

export function getMainRegister(entry: LexiconEntry): string | null {
  return getRegister(entry, entry.edited?.senses[0] ?? entry.sections[0]?.senses[0]);
}

/** True for a neutral name of a group of people, such as "juif" or "homosexuel". */
export function isGroupName(entry: LexiconEntry): boolean {
  return entry.partOfSpeech !== 'verb' && GROUP_DEFINITION_PATTERN.test(entry.lemma);
}

export function hasSlurSense(entry: LexiconEntry): boolean {
  return listSenses(entry).some((sense) => getRegister(entry, sense) === 'injur.');
}
