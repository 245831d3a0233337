import type { Database } from 'better-sqlite3';
import mapValues from 'lodash/mapValues';
import { RELATION_TYPES } from '@lutrin/lexicon';
import type { UsageNoteType } from '@lutrin/lexicon';

interface CountDefinition {
  goal: number | null;
  sql: string;
}

function countRows(rows: string, goal: number | null): CountDefinition {
  return { goal, sql: `SELECT count(*) FROM ${rows}` };
}

function countDistinct(column: string, rows: string, goal: number | null): CountDefinition {
  return { goal, sql: `SELECT count(DISTINCT ${column}) FROM ${rows}` };
}

function countEditedNotes(type: UsageNoteType, goal: number): CountDefinition {
  const rows = `usage_notes n JOIN sources s ON s.key = n.source_key WHERE s.name = 'lutrin' AND n.type = '${type}'`;
  return countDistinct('sentence_key', rows, goal);
}

export const COUNT_DEFINITIONS = {
  entries: countRows('entries', 123_000),
  properNouns: countRows('entries WHERE is_proper_noun', 13_000),
  expressions: countRows("entries WHERE kind = 'expression'", 46_000),
  synonyms: countRows(`relations WHERE type = ${RELATION_TYPES.synonyms}`, 1_000_000),
  antonyms: countRows(`relations WHERE type = ${RELATION_TYPES.antonyms}`, 100_000),
  cooccurrences: countRows('cooccurrences', 850_000),
  verbs: countRows('verb_models', 9_000),
  analogies: countRows(`relations WHERE type = ${RELATION_TYPES.analogies}`, 900_000),
  families: countDistinct('family_key', 'family_members', 15_000),
  familyMembers: countRows('family_members', 77_000),
  quotations: countRows('quotations', 250_000),
  etymologies: countDistinct('entry_key', 'etymologies', 94_000),
  spellingTimelines: countDistinct('entry_key', 'spellings WHERE form IS NOT NULL', 15_000),
  geoPlaces: countRows('geo_places', 6_000),
  persons: countRows("entries WHERE kind = 'person'", 7_000),
  usageNotes: countDistinct('sentence_key', 'usage_notes', null),
  homonymNotes: countEditedNotes('homonym', 300),
  confusionNotes: countEditedNotes('confusion', 300),
  anglicismNotes: countEditedNotes('anglicism', 300),
  falseFriendNotes: countEditedNotes('falseFriend', 150),
  guides: countDistinct('guide', 'guide_nodes WHERE is_article', 11),
  guideArticles: countRows('guide_nodes WHERE is_article', 750),
  editedEntries: countDistinct('entry_key', 'senses WHERE section = 0', 2_000),
  indexKeywords: countDistinct('normalized', 'index_keywords', 2_500),
  gameQuestions: countRows('game_questions', 3_000),
  senses: countRows('senses', null),
  forms: countRows('forms', null),
} satisfies Record<string, CountDefinition>;

export type CountName = keyof typeof COUNT_DEFINITIONS;

export function countContent(connection: Database): Record<CountName, number> {
  return mapValues(COUNT_DEFINITIONS, ({ sql }) => connection.prepare(sql).pluck().get() as number);
}

export function countArticlesByGuide(
  connection: Database,
): { guide: string; articleCount: number }[] {
  return connection
    .prepare<[], { guide: string; articleCount: number }>(
      'SELECT guide, sum(is_article) AS articleCount FROM guide_nodes GROUP BY guide ORDER BY min(position)',
    )
    .all();
}
