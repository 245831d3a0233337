import type { VerbProfile } from '../conjugation';
import type { ArticleLink, TextRange, UsageNoteType } from '../content';

export interface Example {
  text: string;
  highlight: TextRange | null;
  author: string | null;
}

export interface Sense {
  /** 0 for the edited senses, then one for each homonym or construction. */
  section: number;
  sectionTitle: string | null;
  depth: number;
  definition: string;
  labels: string[];
  isOffensive: boolean;
  examples: Example[];
}

export interface UsageNote {
  type: UsageNoteType;
  text: string;
  italics: TextRange[];
  article: ArticleLink | null;
}

export interface LinkedWord {
  id: number;
  text: string;
  label: string | null;
}

export interface Group<Item> {
  heading: string | null;
  items: Item[];
}

export interface Expression {
  id: number;
  text: string;
  meaning: string;
}

export interface Cooccurrence {
  phrase: string;
  coWord: string;
  strength: number;
  example: string | null;
}

export interface CategorizedWord {
  id: number;
  lemma: string;
  category: string;
}

export interface FamilyMember extends CategorizedWord {
  depth: number;
}

export interface Quotation {
  text: string;
  highlight: TextRange | null;
  author: string;
  work: string;
}

export interface Etymology {
  section: number;
  text: string;
}

export interface Spelling {
  year: number;
  period: string;
  form: string | null;
}

export interface DictionaryContents {
  definitions: { senses: Sense[]; usageNotes: UsageNote[]; articles: ArticleLink[] };
  expressions: { groups: Group<Expression>[] };
  synonyms: { groups: Group<LinkedWord>[] };
  antonyms: { groups: Group<LinkedWord>[] };
  cooccurrences: { groups: Group<Cooccurrence>[] };
  conjugation: { profile: VerbProfile | null };
  analogies: { groups: Group<LinkedWord>[] };
  family: { members: FamilyMember[] };
  quotations: { quotations: Quotation[] };
  etymology: { etymologies: Etymology[]; spellings: Spelling[] };
  anagrams: { words: (CategorizedWord & { definition: string })[] };
}

/** A dictionary's content for one entry, with the titles of the sources that it comes from. */
export type DictionaryPage<Name extends keyof DictionaryContents> = DictionaryContents[Name] & {
  sources: string[];
};
