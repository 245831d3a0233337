import type { EntryKind, GeoPlace, PartOfSpeech, TextRange, VerbProfile } from '@lutrin/lexicon';
import type { SourceName } from '../sources/types';

export type Gender = 'masculine' | 'feminine' | 'both';

export interface LexiconExample {
  text: string;
  highlight: TextRange | null;
  /** The source's bibliographic reference, unparsed and possibly truncated. */
  reference: string | null;
}

export interface LexiconSense {
  definition: string;
  /** Whole French words: "familier", "médecine", "Québec". */
  labels: string[];
  depth: number;
  isOffensive: boolean;
  examples: LexiconExample[];
}

export interface WordLink {
  /** As the source writes it: it may be pronominal, inflected or without an entry. */
  word: string;
  labels: string[];
  /** The senses that the source designates by number. */
  senses: LexiconSense[];
  /** The source's free-text gloss of the sense, such as "briser, rompre". */
  gloss: string | null;
  source: SourceName;
}

/** One homonym or construction of an entry, as a source gives it. */
export interface Section {
  source: SourceName;
  /** The French category of this section, such as "verbe pronominal". */
  category: string;
  senses: LexiconSense[];
  etymologies: string[];
  /** Unparsed: "1549", "XIIᵉ siècle", "Vers 1160". */
  attestation: string | null;
  synonyms: WordLink[];
  antonyms: WordLink[];
  paronyms: string[];
  notes: string[];
}

export type HeadwordLinkType =
  'expressions' | 'proverbs' | 'derived' | 'related' | 'hypernyms' | 'hyponyms';

/** The sources list these for a spelling, so all its categories share one object. */
export type HeadwordLinks = Record<HeadwordLinkType, WordLink[]>;

export interface EntryIdentity {
  lemma: string;
  partOfSpeech: PartOfSpeech;
  /** Nouns only. */
  gender: Gender | null;
  qualifier: string | null;
}

/** A section with what a source says of its headword, before the merge. */
export interface Reading extends Omit<EntryIdentity, 'qualifier'> {
  kind: EntryKind;
  ipa: string | null;
  section: Section;
  inflections: string[];
  /** Other spellings of the lemma. */
  variants: string[];
  /** Set when the lemma is a 1990 spelling. */
  traditionalSpelling: string | null;
  /** From 0 (common) to 3 (rare). */
  frequencyBand: number | null;
  links: HeadwordLinks | null;
}

export interface EditedLink {
  word: string;
  /** Abbreviated register, such as "fam.". */
  label: string | null;
}

export interface EditedSense extends LexiconSense {
  synonyms: EditedLink[];
  antonyms: EditedLink[];
}

export interface EditedEntry extends Omit<EntryIdentity, 'qualifier'> {
  /** Relative to `content/`, for error messages. */
  fileName: string;
  kind: EntryKind;
  category: string;
  etymology: string | null;
  forms: string[];
  senses: EditedSense[];
  analogies: { theme: string; words: EditedLink[] }[];
}

/** An entry after the merge, before frequencies and keys. */
export interface MergedEntry extends EntryIdentity {
  id: number;
  kind: EntryKind;
  /** The French label: "nom féminin", "locution verbale". */
  category: string;
  ipa: string | null;
  edited: EditedEntry | null;
  /** In display order, current before archaic. The edited senses are not among them. */
  sections: Section[];
  links: HeadwordLinks | null;
  /** The lemma, its inflections and its variants. */
  spellings: Set<string>;
  frequencyBand: number | null;
  verbProfile: VerbProfile | null;
  geoPlace: GeoPlace | null;
  encyclopediaTitle: string | null;
}

export interface RatedEntry extends Omit<MergedEntry, 'spellings'> {
  /** Zipf scale: 7 for "de", 5 for "table", 3 for "lutrin", under 2 for rare terms. */
  frequency: number;
  /** The Zipf frequency of each spelling as a form of this entry. */
  forms: Map<string, number>;
  /** Proper nouns only: for a word, it derives from the frequency. */
  isCommon?: boolean;
}

export interface LexiconEntry extends RatedEntry {
  /** The frequency rank, from 1. */
  key: number;
  shortDefinition: string;
  isOffensive: boolean;
  isRare: boolean;
  isCommon: boolean;
}

export interface ProperNoun {
  lemma: string;
  /** Permanent: it enters the id. */
  qualifier: string | null;
  kind: EntryKind;
  /** Default: "nom propre". */
  category?: string;
  /** Zipf scale. */
  frequency: number;
  /** A French-speaking reader may have heard of the name. */
  isCommon?: boolean;
  sections: Section[];
  /** Other spellings that lead to the entry, such as "Hugo". */
  forms: string[];
  ipa: string | null;
  geoPlace: GeoPlace | null;
  encyclopediaTitle: string | null;
}
