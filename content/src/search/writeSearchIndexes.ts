import type { Database } from 'better-sqlite3';
import { SEARCH_SCHEMA } from '@lutrin/lexicon';
import { writeLemmaIndexes } from './writeLemmaIndexes';
import { writeMeaningIndex } from './writeMeaningIndex';
import { writeSuggestionIndex } from './writeSuggestionIndex';

const FULL_TEXT_TABLES = [
  'wildcard_index',
  'expression_index',
  'suggestion_index',
  'meaning_index',
];

function mergeSegments(database: Database, table: string): void {
  database.exec(`INSERT INTO ${table} (${table}) VALUES ('optimize')`);
}

/** Derives the search indexes from the tables `entries`, `forms` and `senses`. */
export function writeSearchIndexes(database: Database): void {
  database.exec(SEARCH_SCHEMA);
  writeLemmaIndexes(database);
  writeSuggestionIndex(database);
  writeMeaningIndex(database);
  for (const table of FULL_TEXT_TABLES) mergeSegments(database, table);
}
