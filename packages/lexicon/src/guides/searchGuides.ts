import type { SqlDatabase } from '../content';
import { normalizeText } from '../text';

const MAX_QUERY_LENGTH = 200;
const MAX_TERM_COUNT = 12;
const MAX_RESULT_COUNT = 20;
const MIN_PREFIX_LENGTH = 3;

const SEARCH_SQL = `SELECT g.id FROM
  (SELECT rowid, bm25(guide_index, 12, 8, 1) AS score FROM guide_index WHERE guide_index MATCH ?
    ORDER BY score LIMIT ${MAX_RESULT_COUNT}) hits
  JOIN guide_nodes g ON g.position = hits.rowid ORDER BY hits.score`;

/** Returns the normalized words of `text`, in the singular. Function words stay: most doubts are about them. */
export function getGuideTerms(text: string): string[] {
  return (normalizeText(text).match(/[a-z0-9]+/g) ?? []).map((word) =>
    word.replace(/(?<=.{4})[sx]$/, ''),
  );
}

/** Returns the ids of the articles that answer `query`, best first. */
export async function searchGuides(database: SqlDatabase, query: string): Promise<number[]> {
  const terms = getGuideTerms(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_TERM_COUNT);
  const lastTerm = terms.at(-1);
  if (lastTerm === undefined) return [];
  // A question rarely has only the article's words, so any term matches, and terms in sequence weigh more.
  const phrases = new Set([
    ...terms,
    ...terms.slice(1).map((term, index) => `${terms[index]} ${term}`),
    terms.join(' '),
  ]);
  const clauses = [...phrases].map((phrase) => `"${phrase}"`);
  if (lastTerm.length >= MIN_PREFIX_LENGTH) clauses.push(`"${lastTerm}"*`);
  const rows = await database.getAll<{ id: number }>(SEARCH_SQL, [clauses.join(' OR ')]);
  return rows.map(({ id }) => id);
}
