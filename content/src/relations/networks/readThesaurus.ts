import path from 'node:path';
import type { PartOfSpeech } from '@lutrin/lexicon';
import { readLines } from '../../files';

const THESAURUS_PATH = 'gc_lang/fr/dictionnaire/thesaurus/thes_fr.dat';
const PARTS_OF_SPEECH: Record<string, PartOfSpeech> = {
  '(Nom)': 'noun',
  '(Verbe)': 'verb',
  '(Adjectif)': 'adjective',
  '(Adverbe)': 'adverb',
};

export interface ThesaurusList {
  headword: string;
  /** Absent when the list mixes several. */
  partOfSpeech?: PartOfSpeech;
  words: string[];
}

/** Reads the MyThes format: "headword|count", then one "(category)|word|word" line a list. */
export function readThesaurus(directory: string): ThesaurusList[] {
  const lists: ThesaurusList[] = [];
  let headword = '';
  for (const line of readLines(path.join(directory, THESAURUS_PATH))) {
    const [first = '', ...words] = line.split('|');
    if (first.startsWith('('))
      lists.push({ headword, partOfSpeech: PARTS_OF_SPEECH[first], words });
    else headword = first;
  }
  return lists;
}
