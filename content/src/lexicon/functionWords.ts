import { appendToGroup } from '../collections';
import type { Morphology } from '../morphology/Morphology';
import { isFunctionWord } from './categories';
import type { MergedEntry } from './types';

function getFunctionClass({ partOfSpeech }: MergedEntry): string {
  return partOfSpeech === 'article' ? 'determiner' : partOfSpeech;
}

/**
 * Drops what the sources wrongly file under the spelling of an edited function word: its own
 * inflections ("mes"), and homographs that no lexicon attests ("au", a Papuan language).
 */
export function dropWrongFunctionWords<Entry extends MergedEntry>(
  entries: Entry[],
  morphology: Morphology,
): Entry[] {
  const functionWordsByForm = new Map<string, MergedEntry[]>();
  for (const entry of entries) {
    if (!entry.edited || !isFunctionWord(entry)) continue;
    for (const form of [entry.lemma, ...entry.edited.forms])
      appendToGroup(functionWordsByForm, form, entry);
  }
  return entries.filter((entry) => {
    const functionWords = functionWordsByForm.get(entry.lemma);
    if (entry.edited || !functionWords || entry.partOfSpeech === 'adverb') return true;
    return isFunctionWord(entry)
      ? !functionWords.some((other) => getFunctionClass(other) === getFunctionClass(entry))
      : morphology.findForms(entry).length > 0;
  });
}
