import type { Database } from 'better-sqlite3';
import { getLemmaPatternKeys, removeSeparators, splitWords } from '@lutrin/lexicon';

export function writeLemmaIndexes(database: Database): void {
  database.function('remove_separators', removeSeparators);
  database.function('join_pattern_keys', (text: string) => getLemmaPatternKeys(text).join(' '));
  database.function('join_words', (text: string) => splitWords(text).join(' '));
  database.exec(`
    INSERT INTO compound_forms SELECT DISTINCT remove_separators(normalized) AS compact, normalized
      FROM forms WHERE compact <> normalized;
    INSERT INTO wildcard_lemmas SELECT key, normalized FROM entries;
    INSERT INTO wildcard_index (rowid, keys)
      SELECT key, join_pattern_keys(normalized) FROM entries ORDER BY key;
    INSERT INTO expression_index (rowid, words)
      SELECT key, join_words(normalized) FROM entries WHERE normalized GLOB '*?[ -]?*' ORDER BY key;
  `);
}
