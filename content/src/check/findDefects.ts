import type { Database } from 'better-sqlite3';
import { RESIDUE_PATTERN } from '../residue';
import { isEnglishTag } from '../wiktionary/labels';

const SAMPLE_COUNT = 3;
const SAMPLE_LENGTH = 200;

const TEXT_COLUMNS = [
  ['entries', 'lemma'],
  ['entries', 'short_definition'],
  ['senses', 'definition'],
  ['sentences', 'text'],
  ['etymologies', 'text'],
  ['headings', 'title'],
  ['citations', 'author'],
  ['citations', 'work'],
  ['cooccurrences', 'phrase'],
];

/** Each query returns one value for each row that breaks a rule. */
const RULES: Record<string, string> = {
  'Broken references': `SELECT "table" || ' -> ' || parent FROM pragma_foreign_key_check`,
  'Entries without a sense':
    'SELECT lemma FROM entries e WHERE NOT EXISTS (SELECT 1 FROM senses WHERE entry_key = e.key)',
  'Entries without a short definition': "SELECT lemma FROM entries WHERE short_definition = ''",
  'Entries that their lemma does not find': `SELECT lemma FROM entries e
    WHERE NOT EXISTS (SELECT 1 FROM forms WHERE normalized = e.normalized AND entry_key = e.key)`,
  'Ids outside the safe integers': `SELECT lemma FROM entries WHERE id NOT BETWEEN 0 AND ${Number.MAX_SAFE_INTEGER}`,
  'Places without coordinates': `SELECT lemma FROM entries e WHERE kind IN ('city', 'country')
    AND NOT EXISTS (SELECT 1 FROM geo_places WHERE entry_key = e.key)`,
  'English labels': `SELECT label FROM (SELECT DISTINCT l.value AS label FROM senses, json_each(labels) l)
    WHERE is_english_tag(label)`,
  ...Object.fromEntries(
    TEXT_COLUMNS.map(([table, column]) => [
      `Markup residue in ${table}.${column}`,
      `SELECT ${column} FROM ${table} WHERE has_residue(${column})`,
    ]),
  ),
};

/** Returns one message for each rule that the database breaks. */
export function findDefects(connection: Database): string[] {
  connection.function('has_residue', (text) => Number(RESIDUE_PATTERN.test(String(text))));
  connection.function('is_english_tag', (label) => Number(isEnglishTag(String(label))));
  return Object.entries(RULES).flatMap(([rule, sql]) => {
    const values = connection.prepare<[], string>(sql).pluck().all();
    const samples = values
      .slice(0, SAMPLE_COUNT)
      .map((value) => JSON.stringify(value.slice(0, SAMPLE_LENGTH)));
    return values.length > 0 ? [`${rule}: ${values.length}, such as ${samples.join(', ')}`] : [];
  });
}
