import path from 'node:path';
import { z } from 'zod';
import type { TextRange, UsageNoteType } from '@lutrin/lexicon';
import { PROSE_SCHEMA, WORD_SCHEMA } from '../edited/readEditedEntries';
import { readYamlLists } from '../edited/readYamlLists';

const NOTE_TYPES: UsageNoteType[] = ['homonym', 'confusion', 'anglicism', 'falseFriend', 'other'];

const NOTE_SCHEMA = z.strictObject({
  type: z.enum(NOTE_TYPES),
  words: z.array(WORD_SCHEMA).min(1),
  text: PROSE_SCHEMA.refine((text) => text.split('*').length % 2 === 1, 'Unbalanced "*"'),
  guide: z.string().optional(),
});

export type EditedNote = z.output<typeof NOTE_SCHEMA> & { fileName: string };

export function readUsageNotes(textDirectory: string): EditedNote[] {
  return readYamlLists(path.join(textDirectory, 'usage-notes'), NOTE_SCHEMA, 'words');
}

/** Removes the `*` marks of `markup`, and returns the ranges that they enclosed. */
export function parseItalics(markup: string): { text: string; italics: TextRange[] } {
  let text = '';
  const italics: TextRange[] = [];
  markup.split('*').forEach((part, index) => {
    if (index % 2 === 1) italics.push([text.length, text.length + part.length]);
    text += part;
  });
  return { text, italics };
}
