import type { EntryKind, PartOfSpeech } from '@lutrin/lexicon';
import type { Gender } from './types';

export const PRONOMINAL_VERB_CATEGORY = 'verbe pronominal';

/** The French label of a single word, then that of an expression. */
const CATEGORY_LABELS: Record<PartOfSpeech, [word: string, expression: string]> = {
  noun: ['nom', 'locution nominale'],
  adjective: ['adjectif', 'locution adjectivale'],
  verb: ['verbe', 'locution verbale'],
  adverb: ['adverbe', 'locution adverbiale'],
  article: ['article', 'article'],
  determiner: ['déterminant', 'locution déterminative'],
  pronoun: ['pronom', 'locution pronominale'],
  preposition: ['préposition', 'locution prépositive'],
  conjunction: ['conjonction', 'locution conjonctive'],
  interjection: ['interjection', 'locution interjective'],
  properNoun: ['nom propre', 'nom propre'],
  phrase: ['locution', 'locution'],
  proverb: ['proverbe', 'proverbe'],
  affix: ['préfixe', 'préfixe'],
  other: ['particule', 'locution'],
};

const GENDER_LABELS: Record<Gender, [word: string, expression: string]> = {
  masculine: ['masculin', 'masculine'],
  feminine: ['féminin', 'féminine'],
  both: ['masculin et féminin', 'masculine et féminine'],
};

const FUNCTION_PARTS_OF_SPEECH: PartOfSpeech[] = [
  'article',
  'determiner',
  'pronoun',
  'preposition',
  'conjunction',
];

export function isFunctionWord({ partOfSpeech }: { partOfSpeech: PartOfSpeech }): boolean {
  return FUNCTION_PARTS_OF_SPEECH.includes(partOfSpeech);
}

export function formatCategory(headword: {
  lemma: string;
  partOfSpeech: PartOfSpeech;
  gender: Gender | null;
  kind: EntryKind;
}): string {
  const { lemma, partOfSpeech, gender, kind } = headword;
  if (partOfSpeech === 'affix' && lemma.startsWith('-')) return 'suffixe';
  const labelIndex = kind === 'expression' ? 1 : 0;
  const label = CATEGORY_LABELS[partOfSpeech][labelIndex];
  return gender ? `${label} ${GENDER_LABELS[gender][labelIndex]}` : label;
}

/** Returns "souvenir" for "se souvenir", or null when `text` is not a pronoun and one word. */
export function stripReflexivePronoun(text: string): string | null {
  return /^(?:se |s’)([\p{L}’-]+)$/u.exec(text)?.[1] ?? null;
}

/** `isLocution` is the source's opinion, which counts only for a lemma such as "d’accord". */
export function getWordKind(lemma: string, isLocution: boolean): EntryKind {
  return lemma.includes(' ') || (isLocution && lemma.includes('’')) ? 'expression' : 'word';
}
