import { abbreviateRegister, isObsolete } from '../lexicon/labels';
import { listSenses } from '../lexicon/sections';
import type { LexiconEntry } from '../lexicon/types';

/** In display order. */
export const HEADINGS = {
  idioms: 'Expressions',
  proverbs: 'Proverbes et formules',
  compounds: 'Noms composés',
  regional: 'Expressions régionales',
  dated: 'Expressions vieillies ou rares',
  technical: 'Termes spécialisés',
  offensive: 'Expressions vulgaires',
} as const;

/** Zipf scale. */
const COMMON_FREQUENCY = 2.3;
const UNLABELLED_COMMON_FREQUENCY = 1.5;
const ARTICLE_PATTERN = /^(?:l[ea] |les |l’|une? )/;
const FIGURATIVE_LABEL_PATTERN =
  /^(?:figuré|familier|populaire|argot|ironique|idiomatique|par (?:plaisanterie|euphémisme|hyperbole))$/;
const REGIONAL_REGISTERS = ['Québec', 'Belgique', 'Suisse', 'région.'];

/** `proverbs` holds the lemmas that the sources list as proverbs. */
export function selectHeading(expression: LexiconEntry, proverbs: Set<string>): string {
  const { partOfSpeech, lemma, frequency, edited } = expression;
  const senses = listSenses(expression);
  if (expression.isOffensive) return HEADINGS.offensive;
  if (senses.every(isObsolete)) return HEADINGS.dated;
  const isRegional = senses.every(
    ({ labels }) =>
      labels.some((label) => REGIONAL_REGISTERS.includes(abbreviateRegister([label]) ?? '')) &&
      !labels.includes('France'),
  );
  if (isRegional) return HEADINGS.regional;
  const isSentence = partOfSpeech === 'proverb' || partOfSpeech === 'phrase';
  if (isSentence || (proverbs.has(lemma) && partOfSpeech === 'interjection'))
    return HEADINGS.proverbs;
  const labels = senses.flatMap((sense) => sense.labels);
  const isFigurative = labels.some((label) => FIGURATIVE_LABEL_PATTERN.test(label));
  if (partOfSpeech !== 'noun' || isFigurative || ARTICLE_PATTERN.test(lemma))
    return HEADINGS.idioms;
  const minimumFrequency = labels.length > 0 ? COMMON_FREQUENCY : UNLABELLED_COMMON_FREQUENCY;
  return edited || frequency >= minimumFrequency ? HEADINGS.compounds : HEADINGS.technical;
}
