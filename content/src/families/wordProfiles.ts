import type { PartOfSpeech } from '@lutrin/lexicon';
import { isMarginal } from '../lexicon/rankSenses';
import { listSenses } from '../lexicon/sections';
import type { LexiconEntry } from '../lexicon/types';
import type { DefinitionIndex } from '../relations/DefinitionIndex';
import { getMainRegister } from '../relations/registers';
import { countCommonLetters } from '../relations/wordShapes';
import type { SourceName } from '../sources/types';
import { listLatinEtymons } from './parseEtymology';
import { getLatinStem, getStem, isBuiltOnStem, simplifySpelling } from './stems';

const MEMBER_PARTS_OF_SPEECH: PartOfSpeech[] = ['noun', 'adjective', 'verb', 'adverb'];
const SENSE_COUNT = 4;
const MINIMUM_LATIN_STEM_LENGTH = 4;
const MINIMUM_COMMON_LETTER_COUNT = 5;
const MINIMUM_SHARED_STEM_LENGTH = 6;
const ALTERNATING_SUFFIX_PATTERN =
  /^(?:|e|es|ie|ice?|isme|iste|istic?e|(?:at|it|t)?(?:ion|if|ive|eur|rice|oire)|(?:i?e)?r|ien(?:ne)?|al|aire|eux|euse|ite|[ae]n(?:t|te|ce)|age|ement|iser|ue|[ai]ble)$/;
const MINIMUM_COMMON_LETTER_SHARE = 0.7;

export interface WordProfile {
  spelling: string;
  stem: string;
  etymology: string;
  latinSpellings: string[];
  latinStems: string[];
  definitionWords: LexiconEntry[];
  source: SourceName;
}

export function canJoinFamily(entry: LexiconEntry): boolean {
  const { lemma, partOfSpeech, kind } = entry;
  if (partOfSpeech === 'properNoun') return !lemma.includes(' ');
  return (
    kind === 'word' &&
    MEMBER_PARTS_OF_SPEECH.includes(partOfSpeech) &&
    lemma.length >= 3 &&
    !/^.\p{Lu}/u.test(lemma) &&
    getMainRegister(entry) !== 'injur.'
  );
}

export function isLearnedDerivative(derivative: WordProfile, base: WordProfile): boolean {
  const length = Math.min(derivative.spelling.length, base.spelling.length);
  const minimumCount = Math.max(MINIMUM_COMMON_LETTER_COUNT, length * MINIMUM_COMMON_LETTER_SHARE);
  return (
    (countCommonLetters(derivative.spelling, base.spelling) >= minimumCount &&
      length > MINIMUM_COMMON_LETTER_COUNT) ||
    base.latinStems.some((stem) =>
      [derivative.spelling, ...derivative.latinSpellings].some((spelling) =>
        isBuiltOnStem(spelling, stem),
      ),
    )
  );
}

export function createWordProfile(entry: LexiconEntry, definitions: DefinitionIndex): WordProfile {
  const etymology = entry.sections[0]?.etymologies[0] ?? entry.edited?.etymology ?? '';
  const etymons = [etymology, entry.edited?.etymology ?? ''].flatMap(listLatinEtymons);
  const senses = listSenses(entry).filter((sense, index) => index === 0 || !isMarginal(sense));
  return {
    spelling: simplifySpelling(entry.lemma),
    stem: getStem(entry.lemma),
    etymology,
    latinSpellings: etymons.map(simplifySpelling),
    latinStems: etymons
      .map(getLatinStem)
      .filter((stem) => stem.length >= MINIMUM_LATIN_STEM_LENGTH),
    definitionWords: senses
      .slice(0, SENSE_COUNT + (entry.edited?.senses.length ?? 0))
      .flatMap((sense) => definitions.listWords(sense)),
    source: entry.sections[0]?.source ?? 'lutrin',
  };
}

/** True for "persuasif" and "persuasion": one long stem, two suffixes and a word of definition in common. */
export function areSuffixAlternates(first: WordProfile, second: WordProfile): boolean {
  const length = countCommonLetters(first.spelling, second.spelling);
  const hasSuffixes = [length, length - 1, length - 2].some(
    (stemLength) =>
      stemLength >= MINIMUM_SHARED_STEM_LENGTH &&
      [first, second].every(({ spelling }) =>
        ALTERNATING_SUFFIX_PATTERN.test(spelling.slice(stemLength)),
      ),
  );
  return hasSuffixes && first.definitionWords.some((word) => second.definitionWords.includes(word));
}

/** True when a word only looks like a prefixed `base`: "établir" (stabilire) and "table" (tabula). */
export function hasUnrelatedEtymon(derivative: WordProfile, base: WordProfile): boolean {
  if (derivative.spelling.indexOf(base.stem) <= 0) return false;
  if (derivative.latinSpellings.length === 0 || base.latinStems.length === 0) return false;
  return !base.latinStems.some((stem) =>
    derivative.latinSpellings.some((spelling) =>
      spelling.includes(stem.slice(0, MINIMUM_LATIN_STEM_LENGTH)),
    ),
  );
}
