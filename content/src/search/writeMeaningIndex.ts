import type { Database } from 'better-sqlite3';
import { getMeaningTerms } from '@lutrin/lexicon';

/** A short definition that holds the query's terms says little else, so it is the closest. */
const SENSES_SQL = `SELECT s.key, s.definition FROM senses s JOIN entries e ON e.key = s.entry_key
  WHERE NOT s.is_offensive AND NOT e.is_offensive
  ORDER BY 3 * ln(length(s.definition) + 20) + ln(s.position + 1) - min(e.frequency, 4), s.key`;

export function writeMeaningIndex(database: Database): void {
  const insertSense = database.prepare('INSERT INTO meaning_senses VALUES (?, ?)');
  const insertTerms = database.prepare('INSERT INTO meaning_index (rowid, terms) VALUES (?, ?)');
  const senses = database.prepare<[], { key: number; definition: string }>(SENSES_SQL).all();
  for (const [rank, { key, definition }] of senses.entries()) {
    insertSense.run(rank, key);
    insertTerms.run(rank, getMeaningTerms(definition).join(' '));
  }
}
