import { getAnagramKey, normalizeText } from '@lutrin/lexicon';
import type { LexiconEntry } from '../lexicon/types';
import type { StageContext } from '../pipeline/types';

const ANAGRAM_LEMMA_PATTERN = /^\p{Ll}[\p{Ll}-]*\p{Ll}$/u;

function findAnagramKey({ kind, partOfSpeech, lemma }: LexiconEntry): string | null {
  const isOrdinaryWord = kind === 'word' && partOfSpeech !== 'properNoun';
  return isOrdinaryWord && ANAGRAM_LEMMA_PATTERN.test(lemma) ? getAnagramKey(lemma) : null;
}

export function writeEntries({ lexicon, writer }: StageContext): void {
  for (const entry of lexicon.entries) {
    const { key, geoPlace, encyclopediaTitle, verbProfile } = entry;
    writer.insertRow('entries', {
      key,
      id: entry.id,
      lemma: entry.lemma,
      normalized: normalizeText(entry.lemma),
      qualifier: entry.qualifier,
      category: entry.category,
      part_of_speech: entry.partOfSpeech,
      kind: entry.kind,
      ipa: entry.ipa,
      frequency: entry.frequency,
      is_proper_noun: entry.partOfSpeech === 'properNoun',
      is_rare: entry.isRare,
      is_common: entry.isCommon,
      is_offensive: entry.isOffensive,
      short_definition: entry.shortDefinition,
      anagram_key: findAnagramKey(entry),
    });
    for (const [form, frequency] of entry.forms) {
      writer.insertRow('forms', {
        normalized: normalizeText(form),
        entry_key: key,
        form,
        frequency,
      });
    }
    if (geoPlace) writer.insertRow('geo_places', { entry_key: key, ...geoPlace });
    if (encyclopediaTitle)
      writer.insertRow('encyclopedia_links', { entry_key: key, title: encyclopediaTitle });
    if (verbProfile)
      writer.insertRow('verb_models', { entry_key: key, profile: JSON.stringify(verbProfile) });
  }
}
