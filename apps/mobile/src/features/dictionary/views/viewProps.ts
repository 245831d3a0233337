import type { DictionaryName, DictionaryPage, Entry } from '@lutrin/lexicon';

export interface ViewProps<Name extends DictionaryName> {
  page: DictionaryPage<Name>;
  entry: Entry;
  /** The inflected form through which the user reached the entry. */
  matchedForm?: string;
}
