import type { LexiconEntry, LexiconSense } from '../lexicon/types';
import type { ContentWriter } from '../pipeline/ContentWriter';
import type { StageContext } from '../pipeline/types';
import { parseReference } from '../quotations/references';

function writeExamples(writer: ContentWriter, senseKey: number, sense: LexiconSense): void {
  sense.examples.forEach(({ text, highlight, reference }, position) => {
    const citation = reference ? parseReference(reference) : null;
    writer.insertRow('examples', {
      sense_key: senseKey,
      position,
      sentence_key: writer.internSentence(text),
      highlight_start: highlight?.[0] ?? null,
      highlight_end: highlight?.[1] ?? null,
      citation_key: citation && writer.internCitation(citation.author, citation.work),
    });
  });
}

function writeSenses(writer: ContentWriter, entry: LexiconEntry): void {
  const editedSection = {
    source: 'lutrin' as const,
    category: entry.category,
    senses: entry.edited?.senses ?? [],
  };
  let position = 0;
  [editedSection, ...entry.sections].forEach(({ source, category, senses }, section) => {
    const isSameCategory =
      entry.partOfSpeech === 'properNoun' || entry.category.startsWith(category);
    for (const sense of senses) {
      const senseKey = writer.insertRow('senses', {
        entry_key: entry.key,
        position: position++,
        section,
        section_title: isSameCategory ? null : category,
        depth: sense.depth,
        definition: sense.definition,
        labels: sense.labels.length > 0 ? JSON.stringify(sense.labels) : null,
        is_offensive: sense.isOffensive,
        source_key: writer.getSourceKey(source),
      });
      writeExamples(writer, senseKey, sense);
    }
  });
}

export function writeDefinitions({ lexicon, writer }: StageContext): void {
  for (const entry of lexicon.entries) writeSenses(writer, entry);
}
