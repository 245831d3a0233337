import type { SourceName } from '../sources/types';
import type { LexiconSense, MergedEntry, Section } from './types';

export function createSense(definition: string): LexiconSense {
  return { definition, labels: [], depth: 0, isOffensive: false, examples: [] };
}

export function createSection(
  source: SourceName,
  category: string,
  senses: LexiconSense[],
): Section {
  return {
    source,
    category,
    senses,
    etymologies: [],
    attestation: null,
    synonyms: [],
    antonyms: [],
    paronyms: [],
    notes: [],
  };
}

/** Returns the senses in display order: the edited ones, then those of the sources. */
export function listSenses(entry: Pick<MergedEntry, 'edited' | 'sections'>): LexiconSense[] {
  const senses: LexiconSense[] = [...(entry.edited?.senses ?? [])];
  for (const section of entry.sections) senses.push(...section.senses);
  return senses;
}
