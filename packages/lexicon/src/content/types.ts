export const DICTIONARY_NAMES = [
  'definitions',
  'expressions',
  'synonyms',
  'antonyms',
  'cooccurrences',
  'conjugation',
  'analogies',
  'family',
  'quotations',
  'etymology',
  'anagrams',
] as const;

export type DictionaryName = (typeof DICTIONARY_NAMES)[number];

export type EntryKind = 'word' | 'expression' | 'city' | 'country' | 'region' | 'person';

export type PartOfSpeech =
  | 'noun'
  | 'adjective'
  | 'verb'
  | 'adverb'
  | 'article'
  | 'determiner'
  | 'pronoun'
  | 'preposition'
  | 'conjunction'
  | 'interjection'
  | 'properNoun'
  | 'phrase'
  | 'proverb'
  | 'affix'
  | 'other';

export type UsageNoteType = 'homonym' | 'confusion' | 'anglicism' | 'falseFriend' | 'other';

/** Start and end offsets in a text; the end is exclusive. */
export type TextRange = [start: number, end: number];

export interface EntryRow {
  id: number;
  lemma: string;
  category: string;
  /** The inflection or variant that matched, when it is not the lemma. */
  matchedForm: string | null;
  definition: string;
}

export interface GeoPlace {
  latitude: number;
  longitude: number;
  zoom: number;
}

export interface Entry extends EntryRow {
  kind: EntryKind;
  qualifier: string | null;
  ipa: string | null;
  etymology: string | null;
  geoPlace: GeoPlace | null;
  encyclopediaTitle: string | null;
}

export interface Source {
  name: string;
  title: string;
  credit: string;
  license: string;
  description: string;
  url: string | null;
}

export interface ArticleLink {
  id: number;
  title: string;
}
