import type { Lexicon } from '../lexicon/Lexicon';
import type { SourceName } from '../sources/types';
import type { DefinitionIndex } from './DefinitionIndex';
import type { MeaningIndex } from './MeaningIndex';
import type { Term, TermIndex } from './TermIndex';

export type SenseRelation = 'synonyms' | 'antonyms';

export interface Vocabulary {
  lexicon: Lexicon;
  terms: TermIndex;
  definitions: DefinitionIndex;
  meanings: MeaningIndex;
}

export interface RelatedWord {
  term: Term;
  /** As displayed. */
  text: string;
  /** Abbreviated register. */
  label: string | null;
  source: SourceName;
}

export interface WordGroup {
  heading: string | null;
  words: RelatedWord[];
}
