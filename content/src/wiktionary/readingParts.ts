import { cleanText } from '@lutrin/lexicon';
import type { PartOfSpeech } from '@lutrin/lexicon';
import {
  formatCategory,
  getWordKind,
  isFunctionWord,
  PRONOMINAL_VERB_CATEGORY,
  stripReflexivePronoun,
} from '../lexicon/categories';
import type { Gender, LexiconExample, LexiconSense, Reading, WordLink } from '../lexicon/types';
import type { SourceName } from '../sources/types';
import { cleanDefinition } from './cleanProse';

/** Matched in order against Wiktionnaire's heading, in lower case. */
const HEADING_PATTERNS: [RegExp, PartOfSpeech | null][] = [
  [/^nom propre/, 'properNoun'],
  [/^(?:nom de famille|nom scientifique|prénom|variante)/, null],
  [/^(?:nom|locution nominale)/, 'noun'],
  [
    /^(?:déterminant|numéral|adjectif (?:numéral|indéfini|possessif|démonstratif|interrogatif|exclamatif|relatif))/,
    'determiner',
  ],
  [/^(?:locution )?adjecti/, 'adjective'],
  [/^(?:locution )?verb/, 'verb'],
  [/^(?:locution )?adverb/, 'adverb'],
  [/^article/, 'article'],
  [/^(?:locution )?pronom/, 'pronoun'],
  [/^(?:locution )?(?:pré|post)positi/, 'preposition'],
  [/^(?:locution )?conjoncti/, 'conjunction'],
  [/^(?:locution )?interjecti|^onomatopée/, 'interjection'],
  [/^locution/, 'phrase'],
  [/^proverbe/, 'proverb'],
  [/^(?:préfixe|suffixe)/, 'affix'],
  [/^particule/, 'other'],
];
const LEMMA_PATTERN = /^(?=.*\p{Script=Latin})[\p{Script=Latin}\d ’,.!?…&-]+$/u;
/** Labels that the source left in the definition: "(Antiquité) Dans l’ancienne Rome…". */
const LEADING_LABELS_PATTERN =
  /^(?:\((?:[\p{L} ’'-]{3,30}|Utilisé uniquement dans s[^()]*)\)\s*)+(?=\p{Lu})/u;
/** "^((h muet))" precedes the pronunciation of most words in h. */
const INITIAL_H_NOTE_PATTERN = /^\^\(\(h [^)]*\)\)\s*/;
const SENSE_NUMBERS_PATTERN = /^\(?(?:sens )?\d[\d, et]*\)?$|\(\d[\d, ]*\)$/i;

export type Headword = Pick<Reading, 'lemma' | 'partOfSpeech' | 'gender' | 'kind'> & {
  category: string;
};

/** Returns null for what is not a dictionary word: a surname, a symbol, a non-Latin spelling. */
export function parseHeadword(
  rawLemma: string,
  rawHeading: string,
  sourceGender: Gender | null,
): Headword | null {
  const heading = rawHeading.toLowerCase();
  const lemma = cleanText(rawLemma);
  const partOfSpeech = HEADING_PATTERNS.find(([pattern]) => pattern.test(heading))?.[1];
  if (!partOfSpeech || !LEMMA_PATTERN.test(lemma)) return null;

  const infinitive = partOfSpeech === 'verb' ? stripReflexivePronoun(lemma) : null;
  if (infinitive)
    return {
      lemma: infinitive,
      partOfSpeech,
      gender: null,
      kind: 'word',
      category: PRONOMINAL_VERB_CATEGORY,
    };

  const gender = partOfSpeech === 'noun' ? sourceGender : null;
  const isLocution =
    heading.startsWith('locution') || (partOfSpeech === 'verb' && lemma.startsWith('l’'));
  const kind = partOfSpeech === 'properNoun' ? 'word' : getWordKind(lemma, isLocution);
  const headword = { lemma, partOfSpeech, gender, kind };
  const category = isFunctionWord(headword) && kind === 'word' ? heading : formatCategory(headword);
  return {
    ...headword,
    category: heading.endsWith('invariable') ? `${category} invariable` : category,
  };
}

/** Returns null for a sense without a usable definition. */
export function parseSense(
  rawDefinition: string,
  labels: string[],
  depth: number,
  examples: LexiconExample[],
): LexiconSense | null {
  const prefix = LEADING_LABELS_PATTERN.exec(rawDefinition)?.[0] ?? '';
  const definition = cleanDefinition(rawDefinition.slice(prefix.length));
  if (definition === null) return null;
  const leadingLabels = prefix.match(/(?<=\()[^)]+/g) ?? [];
  const allLabels = [
    ...labels,
    ...leadingLabels.map((label) =>
      label.startsWith('Utilisé uniquement dans s') ? 'pronominal' : label,
    ),
  ];
  return { definition, labels: allLabels, depth, isOffensive: false, examples };
}

/** `senses` is in the source's order, with null for a dropped sense, so that numbers still match. */
export function parseLink(
  source: SourceName,
  link: { word: string; hint?: string; labels?: string[] },
  senses: (LexiconSense | null)[] = [],
): WordLink {
  const { word, hint = '', labels = [] } = link;
  const numbers = [hint, ...labels].flatMap(
    (text) => SENSE_NUMBERS_PATTERN.exec(text)?.[0].match(/\d+/g) ?? [],
  );
  const mainSenses = numbers.length > 0 ? senses.filter((sense) => !sense?.depth) : [];
  return {
    word: cleanText(word),
    labels,
    senses: numbers.flatMap((number) => mainSenses[Number(number) - 1] ?? []),
    gloss: hint.replace(SENSE_NUMBERS_PATTERN, '').trim() || null,
    source,
  };
}

export function cleanIpa(rawIpa: string | undefined): string | null {
  const ipa = rawIpa
    ?.replace(INITIAL_H_NOTE_PATTERN, '')
    .replace(/^[\\/[]|[\\/\]]$/g, '')
    .trim();
  return ipa && !/[\\{}<>?\d]/.test(ipa) ? ipa : null;
}
