import uniqBy from 'lodash/uniqBy';
import type { StageContext } from '../pipeline/types';

export function writeEtymologies({ lexicon, writer }: StageContext): void {
  for (const entry of lexicon.entries) {
    const editedSection = {
      source: 'lutrin' as const,
      etymologies: entry.edited?.etymology ? [entry.edited.etymology] : [],
    };
    const paragraphs = [editedSection, ...entry.sections].flatMap(
      ({ source, etymologies }, section) =>
        etymologies.map((text) => ({ section, text, source_key: writer.getSourceKey(source) })),
    );
    uniqBy(paragraphs, 'text').forEach((paragraph, position) => {
      writer.insertRow('etymologies', { entry_key: entry.key, position, ...paragraph });
    });
  }
}
