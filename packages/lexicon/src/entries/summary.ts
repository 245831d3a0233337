import { getConjugationExcerpt } from './conjugationExcerpt';
import type { VerbProfile } from '../conjugation';
import { buildJsonObject, queryJson, RELATION_TYPES, selectJsonArray } from '../content';
import type { DictionaryName, Entry, SqlDatabase } from '../content';
import { ANAGRAM_ROWS, FAMILY_ROWS, getEntryFields } from './entrySql';

export interface SummaryCard {
  count: number;
  excerpt: string | null;
}

export interface Homograph {
  id: number;
  lemma: string;
  category: string;
  qualifier: string | null;
}

export interface Summary {
  entry: Entry;
  /** The entries with the same spelling, this one included, most frequent first. */
  homographs: Homograph[];
  cards: Record<DictionaryName, SummaryCard>;
}

interface StoredSummary extends Omit<Summary, 'cards'> {
  cards: Omit<Summary['cards'], 'conjugation'>;
  verbProfile: VerbProfile | null;
}

const EXCERPT_ITEM_COUNT = 6;

function countRows(rows: string): string {
  return `(SELECT count(*) FROM ${rows})`;
}

/** Joins the first items of `rows`. An offensive target `t` is excluded. */
function joinFirstItems(item: string, rows: string, orderBy: string): string {
  return `(SELECT group_concat(item, ', ') FROM (SELECT DISTINCT ${item} AS item FROM ${rows}
    AND NOT t.is_offensive ORDER BY ${orderBy} LIMIT ${EXCERPT_ITEM_COUNT}))`;
}

function buildCard(count: string, excerpt: string): string {
  return buildJsonObject({ count, excerpt });
}

function buildRelationCard(type: number): string {
  const condition = `WHERE r.entry_key = e.key AND r.type = ${type}`;
  return buildCard(
    countRows(`relations r ${condition}`),
    joinFirstItems(
      'coalesce(r.display, t.lemma)',
      `relations r JOIN entries t ON t.key = r.target_key ${condition}
        AND coalesce(r.label, '') NOT IN ('vulg.', 'péj.', 'injur.')`,
      'r.position',
    ),
  );
}

const CARDS = buildJsonObject({
  definitions: buildCard(countRows('senses WHERE entry_key = e.key'), 'e.short_definition'),
  expressions: buildCard(
    countRows('expressions WHERE entry_key = e.key'),
    joinFirstItems(
      't.lemma',
      'expressions x JOIN entries t ON t.key = x.expression_key WHERE x.entry_key = e.key',
      'x.position',
    ),
  ),
  synonyms: buildRelationCard(RELATION_TYPES.synonyms),
  antonyms: buildRelationCard(RELATION_TYPES.antonyms),
  cooccurrences: buildCard(
    countRows('cooccurrences WHERE entry_key = e.key'),
    joinFirstItems(
      'c.phrase',
      'cooccurrences c JOIN entries t ON t.key = c.co_word_key WHERE c.entry_key = e.key',
      'c.position',
    ),
  ),
  analogies: buildRelationCard(RELATION_TYPES.analogies),
  family: buildCard(
    countRows(FAMILY_ROWS),
    joinFirstItems('t.lemma', `${FAMILY_ROWS} AND t.lemma <> e.lemma`, 't.key'),
  ),
  quotations: buildCard(
    countRows('quotations WHERE entry_key = e.key'),
    `(SELECT s.text FROM quotations q JOIN sentences s ON s.key = q.sentence_key
      WHERE q.entry_key = e.key ORDER BY q.position LIMIT 1)`,
  ),
  etymology: buildCard(
    `${countRows('etymologies WHERE entry_key = e.key')} + ${countRows('spellings WHERE entry_key = e.key')}`,
    `coalesce((SELECT text FROM etymologies WHERE entry_key = e.key ORDER BY position LIMIT 1),
      (SELECT group_concat(form, ', ') FROM spellings WHERE entry_key = e.key))`,
  ),
  anagrams: buildCard(countRows(ANAGRAM_ROWS), joinFirstItems('t.lemma', ANAGRAM_ROWS, 't.key')),
});

const SUMMARY_SQL = `SELECT ${buildJsonObject({
  entry: buildJsonObject(getEntryFields('e')),
  homographs: selectJsonArray(
    { id: 'h.id', lemma: 'h.lemma', category: 'h.category', qualifier: 'h.qualifier' },
    'entries h WHERE h.normalized = e.normalized',
    'h.key',
  ),
  cards: CARDS,
  verbProfile: 'json((SELECT profile FROM verb_models WHERE entry_key = e.key))',
})} AS json FROM entries e WHERE e.id = ?`;

/** Returns the count and excerpt of the eleven dictionaries in one round trip. */
export async function getSummary(database: SqlDatabase, entryId: number): Promise<Summary | null> {
  const stored = await queryJson<StoredSummary>(database, SUMMARY_SQL, [entryId]);
  if (!stored) return null;
  const { entry, cards, verbProfile } = stored;
  // SQLite's lower() converts only ASCII letters.
  const homographs = stored.homographs.filter(
    ({ lemma }) => lemma.toLowerCase() === entry.lemma.toLowerCase(),
  );
  const conjugation = verbProfile
    ? getConjugationExcerpt(verbProfile)
    : { count: 0, excerpt: null };
  return { entry, homographs, cards: { ...cards, conjugation } };
}
