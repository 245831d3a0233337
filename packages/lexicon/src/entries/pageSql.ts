import { buildJsonObject, RELATION_TYPES, selectJsonArray } from '../content';
import type { DictionaryName } from '../content';
import { ANAGRAM_ROWS, FAMILY_ROWS } from './entrySql';

const HIGHLIGHT = `json(CASE WHEN highlight_start IS NOT NULL
  THEN json_array(highlight_start, highlight_end) END)`;

/** The fields of an `Example`, for the `examples` row `x` joined with `sentences`. */
export const SENSE_EXAMPLE_FIELDS = {
  text: 'text',
  highlight: HIGHLIGHT,
  author: '(SELECT author FROM citations WHERE key = x.citation_key)',
};

const CATEGORIZED_WORD = { id: 't.id', lemma: 't.lemma', category: 't.category' };

function selectSourceTitles(...rowSets: string[]): string {
  const keys = rowSets.map((rows) => `SELECT source_key FROM ${rows}`).join(' UNION ');
  return `json((SELECT json_group_array(DISTINCT title) FROM sources WHERE key IN (${keys})))`;
}

/** Groups the rows `r` of `table` by heading. `joins` adds the tables that `fields` read. */
function buildGroupedPage(
  table: string,
  condition: string,
  joins: string,
  fields: Record<string, string>,
): Record<string, string> {
  const filter = `WHERE r.entry_key = e.key ${condition}`;
  return {
    groups: selectJsonArray(
      { heading: '(SELECT title FROM headings WHERE key = heading_key)', items: 'json(items)' },
      `(SELECT r.heading_key, min(r.position) AS position,
          json_group_array(${buildJsonObject(fields)} ORDER BY r.position) AS items
        FROM ${table} r ${joins} ${filter} GROUP BY r.heading_key)`,
      'position',
    ),
    sources: selectSourceTitles(`${table} r ${filter}`),
  };
}

function buildRelationPage(type: number): Record<string, string> {
  return buildGroupedPage(
    'relations',
    `AND r.type = ${type}`,
    'JOIN entries t ON t.key = r.target_key',
    { id: 't.id', text: 'coalesce(r.display, t.lemma)', label: 'r.label' },
  );
}

const SENSE_ROWS = 'senses s WHERE s.entry_key = e.key';
const ETYMOLOGY_ROWS = 'etymologies WHERE entry_key = e.key';
const SPELLING_ROWS = 'spellings WHERE entry_key = e.key';
const ARTICLE_LINK = { id: 'g.id', title: 'g.title' };

/** For each dictionary, the SQL expression of each page property, for the entry `e`. */
export const PAGE_FIELDS: Record<DictionaryName, Record<string, string>> = {
  definitions: {
    senses: selectJsonArray(
      {
        section: 's.section',
        sectionTitle: 's.section_title',
        depth: 's.depth',
        definition: 's.definition',
        labels: "json(coalesce(s.labels, '[]'))",
        isOffensive: "json(iif(s.is_offensive, 'true', 'false'))",
        examples: selectJsonArray(
          SENSE_EXAMPLE_FIELDS,
          'examples x JOIN sentences ON sentences.key = x.sentence_key WHERE x.sense_key = s.key',
          'x.position',
        ),
      },
      SENSE_ROWS,
      's.position',
    ),
    usageNotes: selectJsonArray(
      {
        type: 'n.type',
        text: 'text',
        italics: 'json(n.italics)',
        article: `json((SELECT ${buildJsonObject(ARTICLE_LINK)} FROM guide_nodes g WHERE g.id = n.article_id))`,
      },
      'usage_notes n JOIN sentences ON sentences.key = n.sentence_key WHERE n.entry_key = e.key',
      'n.position',
    ),
    articles: selectJsonArray(
      ARTICLE_LINK,
      'entry_articles a JOIN guide_nodes g ON g.id = a.article_id WHERE a.entry_key = e.key',
      'a.position',
    ),
    sources: selectSourceTitles(SENSE_ROWS, 'usage_notes WHERE entry_key = e.key'),
  },
  expressions: buildGroupedPage('expressions', '', 'JOIN entries t ON t.key = r.expression_key', {
    id: 't.id',
    text: 't.lemma',
    meaning: 't.short_definition',
  }),
  synonyms: buildRelationPage(RELATION_TYPES.synonyms),
  antonyms: buildRelationPage(RELATION_TYPES.antonyms),
  cooccurrences: buildGroupedPage('cooccurrences', '', 'JOIN entries t ON t.key = r.co_word_key', {
    phrase: 'r.phrase',
    coWord: 't.lemma',
    strength: 'r.strength',
    example: '(SELECT text FROM sentences WHERE key = r.sentence_key)',
  }),
  conjugation: {
    profile: 'json((SELECT profile FROM verb_models WHERE entry_key = e.key))',
    sources: "json((SELECT json_group_array(title) FROM sources WHERE name = 'lutrin'))",
  },
  analogies: buildRelationPage(RELATION_TYPES.analogies),
  family: {
    members: selectJsonArray({ ...CATEGORIZED_WORD, depth: 'm.depth' }, FAMILY_ROWS, 'm.position'),
    sources: selectSourceTitles(FAMILY_ROWS),
  },
  quotations: {
    quotations: selectJsonArray(
      { text: 's.text', highlight: HIGHLIGHT, author: 'c.author', work: 'c.work' },
      `quotations q JOIN sentences s ON s.key = q.sentence_key
        JOIN citations c ON c.key = q.citation_key WHERE q.entry_key = e.key`,
      'q.position',
    ),
    sources: selectSourceTitles('quotations WHERE entry_key = e.key'),
  },
  etymology: {
    etymologies: selectJsonArray({ section: 'section', text: 'text' }, ETYMOLOGY_ROWS, 'position'),
    spellings: selectJsonArray(
      { year: 'year', period: 'period', form: 'form' },
      SPELLING_ROWS,
      'position',
    ),
    sources: selectSourceTitles(ETYMOLOGY_ROWS, SPELLING_ROWS),
  },
  anagrams: {
    words: selectJsonArray(
      { ...CATEGORIZED_WORD, definition: 't.short_definition' },
      ANAGRAM_ROWS,
      't.key',
    ),
    sources: selectSourceTitles(
      `senses WHERE position = 0 AND entry_key IN (SELECT t.key FROM ${ANAGRAM_ROWS})`,
    ),
  },
};
