import { normalizeText, tokenizeText } from '@lutrin/lexicon';
import { listSenses } from '../lexicon/sections';
import type { LexiconEntry, LexiconSense } from '../lexicon/types';

const CONTENT_PARTS_OF_SPEECH = new Set(['noun', 'verb', 'adjective']);
const SENSITIVE_LABEL_PATTERN = /injur|vulg|racis|sexu|argot|péjor|obsc|ordur/;
const SENSITIVE_DEFINITION_PATTERN =
  /sexu|sexe|prostitu|génita|pénis|vagin|\banus|coït|excrément|\brace\b|nègre|\bjui[fv]|\bnazi|suicid|\bviol\b|pédo|cocu|cannabis|débauch|érotiq/i;
const CROSS_REFERENCE_PATTERN =
  /^(?:variante|synonyme|autre (?:nom|orthographe)|diminutif|abréviation|apocope|féminin|pluriel|participe|ellipse|voir|se dit|il se dit|définition|nom (?:usuel|vulgaire|donné|vernaculaire)|terme|qualifie|s’emploie|utilisé|sert)\b|\b(?:ce|cet|cette|ces|même|susdit) (?:mot|sens|verbe|action|nom)\b|[→()[\]:]/i;
/** Insults and coarse words that the sources leave unlabelled. */
const UNLABELLED_SENSITIVE_LEMMAS = new Set(
  `bigle castrer châtrer cornard diarrhée étron gâteux gavache gonze goton guilledou keum lascivité
  lubricité maritorne neuneu pétage poivrote reuf romanichel stéatopyge youyou`.split(/\s+/),
);
const MAIN_SENSE_COUNT = 3;
const MIN_SHARED_PREFIX_LENGTH = 4;

/** A single lower-case noun, verb or adjective. */
export function isContentWord({ kind, partOfSpeech, lemma }: LexiconEntry): boolean {
  return (
    kind === 'word' && CONTENT_PARTS_OF_SPEECH.has(partOfSpeech) && /^\p{Ll}{3,}$/u.test(lemma)
  );
}

function isSensitive({ isOffensive, labels, definition }: LexiconSense): boolean {
  return (
    isOffensive ||
    labels.some((label) => SENSITIVE_LABEL_PATTERN.test(label)) ||
    SENSITIVE_DEFINITION_PATTERN.test(definition)
  );
}

/** The app may show the word unasked: neither its main senses nor the example shown can offend. */
export function canVolunteer(entry: LexiconEntry): boolean {
  // The order of unedited senses is less sure, so more of them count as main.
  const mainSenses = listSenses(entry).slice(0, entry.edited ? 1 : MAIN_SENSE_COUNT);
  const examples = mainSenses[0]?.examples ?? [];
  return (
    !entry.isOffensive &&
    !UNLABELLED_SENSITIVE_LEMMAS.has(entry.lemma) &&
    !mainSenses.some(isSensitive) &&
    !examples.some(({ text }) => SENSITIVE_DEFINITION_PATTERN.test(text))
  );
}

export function isCrossReference(definition: string): boolean {
  return CROSS_REFERENCE_PATTERN.test(definition);
}

export function listWords(text: string): string[] {
  return tokenizeText(text.toLowerCase().replace(/[’-]/g, ' ')).flatMap((token) =>
    token.isWord ? token.text : [],
  );
}

/** True when a word of `definition` looks derived from `lemma`, or the reverse. */
export function sharesStem(lemma: string, definition: string): boolean {
  const key = normalizeText(lemma);
  const stem = key.slice(0, Math.max(MIN_SHARED_PREFIX_LENGTH, Math.ceil(key.length * 0.55)));
  return listWords(normalizeText(definition)).some(
    (word) =>
      word.includes(stem) ||
      (word.length > MIN_SHARED_PREFIX_LENGTH &&
        key.includes(word.slice(0, Math.max(MIN_SHARED_PREFIX_LENGTH, word.length - 2)))),
  );
}
