import { DISCOVERY_MODES, DISCOVERY_SCHEMA, normalizeText } from '@lutrin/lexicon';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { StageContext } from '../pipeline/types';
import { belongsToPool } from './pools';
import { findQuestionDefinition } from './questions';

function writePools({ lexicon, writer }: StageContext): void {
  for (const mode of DISCOVERY_MODES) {
    // A rare word's spelling must not be that of a more frequent word.
    const entries = lexicon.entries.filter(
      (entry) =>
        belongsToPool(mode, entry) &&
        (entry.kind !== 'word' || lexicon.findByForm(entry.lemma)[0] === entry),
    );
    // Ids are hashes, so their order is a repeatable shuffle for the word of the day.
    sortBy(entries, 'id').forEach(({ key }, position) =>
      writer.insertRow('discovery_pools', { mode, position, entry_key: key }),
    );
  }
}

function writeQuestions({ lexicon, writer }: StageContext): void {
  const familyKeys = new Map(
    writer.database
      .prepare<[], [number, number]>('SELECT entry_key, family_key FROM family_members')
      .raw()
      .all(),
  );
  const questions = lexicon.entries.flatMap((entry) => {
    const definition = findQuestionDefinition(entry, lexicon, familyKeys);
    return definition ? { entry, definition } : [];
  });
  uniqBy(questions, ({ entry }) => normalizeText(entry.lemma)).forEach(
    ({ entry, definition }, position) =>
      writer.insertRow('game_questions', { position, entry_key: entry.key, definition }),
  );
}

export function writeDiscoveries(context: StageContext): void {
  context.writer.database.exec(DISCOVERY_SCHEMA);
  writePools(context);
  writeQuestions(context);
}
