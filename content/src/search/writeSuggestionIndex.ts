import type { Database } from 'better-sqlite3';
import { getDeletionKeys, getLetterMask, getPhoneticIndexKey } from '@lutrin/lexicon';

/** Zipf scale. A rarer entry is suggested through its lemma and its usual forms only. */
const MIN_INFLECTED_ENTRY_FREQUENCY = 3;
const MIN_USUAL_FORM_FREQUENCY = 0.25;

interface Word {
  normalized: string;
  form: string;
  frequency: number;
}

// With max(), SQLite takes the other columns from the most frequent row of each group.
const WORDS_SQL = `SELECT f.normalized, f.form, max(f.frequency) AS frequency
  FROM forms f JOIN entries e ON e.key = f.entry_key
  WHERE f.form = e.lemma OR (instr(f.form, ' ') = 0
    AND (e.frequency >= ${MIN_INFLECTED_ENTRY_FREQUENCY} OR f.frequency >= ${MIN_USUAL_FORM_FREQUENCY}))
  GROUP BY f.normalized ORDER BY f.normalized`;

export function writeSuggestionIndex(database: Database): void {
  const insertWord = database.prepare('INSERT INTO suggestion_words VALUES (?, ?, ?, ?)');
  const insertKeys = database.prepare('INSERT INTO suggestion_index (rowid, keys) VALUES (?, ?)');
  const words = database.prepare<[], Word>(WORDS_SQL).all();
  for (const [key, { normalized, form, frequency }] of words.entries()) {
    insertWord.run(key, getLetterMask(normalized), normalized, Math.round(frequency * 100));
    insertKeys.run(key, [...getDeletionKeys(normalized), getPhoneticIndexKey(form)].join(' '));
  }
}
