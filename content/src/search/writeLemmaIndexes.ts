import type { Database } from 'better-sqlite3';
import { compactText, getLetterMask, splitWords } from '@lutrin/lexicon';

export function writeLemmaIndexes(database: Database): void {
  database.function('compact_text', compactText);
  database.function('get_letter_mask', getLetterMask);
  database.function('join_words', (text: string) => splitWords(text).join(' '));
  database.exec(`
    INSERT INTO compound_forms
      SELECT DISTINCT compact_text(normalized), normalized FROM forms
      WHERE normalized GLOB '*[ ’.!-]*';
    INSERT INTO wildcard_lemmas SELECT key, get_letter_mask(normalized), normalized FROM entries;
    INSERT INTO expression_index (rowid, words)
      SELECT key, join_words(normalized) FROM entries WHERE normalized GLOB '*?[ -]?*' ORDER BY key;
  `);
}
