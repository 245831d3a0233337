import { abbreviateRegister } from '../lexicon/labels';
import { listSenses } from '../lexicon/sections';
import type { LexiconEntry, LexiconSense } from '../lexicon/types';

const OFFENSIVE_REGISTERS = ['péj.', 'vulg.', 'injur.'];

/** Slurs whose senses the sources leave unlabelled, or label as merely familiar or dated. */
const SLUR_PATTERN =
  /(?:^|[ ’-])(?:nègres?|négresses?|négros?|négrillon\p{L}*|négroïdes?|bougnoul\p{L}*|bicots?|youpin\p{L}*|juiveries?|(?:dés)?enjuiv\p{L}+|(?:dé)?juiviser|youtres?|chinetoques?|niakoués?|bamboulas?|moricaude?s?|pédés?|pédégouines?|moukères?|fatmas?|tarlouzes?|tantouzes?|gouin\p{L}+|travelos?|mongolien(?:ne)?s?|romanichel\p{L}*|boches?|ritale?s?|polaks?)(?:$|[ ,-])/u;

/** Groups of people by origin, religion, sexuality or disability. */
const GROUP = `(?:${`arabe maghrébin nord-africain africain noir juif juive israélite musulman asiatique
  chinois allemand italien portugais gitan tsigane tzigane rom métis homosexuel gay lesbienne
  bisexuel transgenre transsexuel travesti efféminé handicapé trisomique immigré`
  .split(/\s+/)
  .join('|')})(?:[lns]?e)?s?`;
const GROUP_NAME_PATTERN = new RegExp(`^(?:${GROUP}|femme|fille|homosexualité)$`, 'iu');
const GROUP_DEFINITION_PATTERN = new RegExp(
  `^(?:(?:personne|homme|femme|individu|jeune|enfant|soldat)s? (?:d’origine |de (?:race|couleur|peau|type|confession|religion) |à la peau )?)?${GROUP}(?!\\p{L})`,
  'iu',
);

export function isOffensiveRegister(register: string | null): boolean {
  return register !== null && OFFENSIVE_REGISTERS.includes(register);
}

export function isColloquialRegister(register: string | null): boolean {
  return register === 'fam.' || register === 'pop.' || register === 'arg.';
}

/** Returns the abbreviated register of `entry` in `sense`. A slur is always "injur.". */
export function getRegister(entry: LexiconEntry, sense: LexiconSense | undefined): string | null {
  if (SLUR_PATTERN.test(entry.lemma)) return 'injur.';
  const register = sense && sense.labels.length > 0 ? abbreviateRegister(sense.labels) : null;
  const isColloquial = isOffensiveRegister(register) || isColloquialRegister(register);
  if (isColloquial && GROUP_DEFINITION_PATTERN.test(sense?.definition ?? '')) return 'injur.';
  return entry.isOffensive && !isOffensiveRegister(register) ? 'vulg.' : register;
}

export function getMainRegister(entry: LexiconEntry): string | null {
  return getRegister(entry, entry.edited?.senses[0] ?? entry.sections[0]?.senses[0]);
}

/** True for a neutral name of a group of people, such as "juif" or "homosexuel". */
export function isGroupName(entry: LexiconEntry): boolean {
  return GROUP_NAME_PATTERN.test(entry.lemma);
}

export function hasSlurSense(entry: LexiconEntry): boolean {
  return listSenses(entry).some((sense) => getRegister(entry, sense) === 'injur.');
}
