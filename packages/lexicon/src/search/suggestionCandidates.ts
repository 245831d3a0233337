import { buildJsonObject, queryJson } from '../content';
import type { SqlDatabase } from '../content';
import { normalizeText } from '../text';
import { ALPHABET, getDeletionKeys, getLetterMask, getPhoneticIndexKey } from './indexKeys';

export interface SuggestionCandidate {
  normalized: string;
  /** Zipf scale. */
  frequency: number;
  isHomophone: 0 | 1;
}

const MAX_NEIGHBOR_COUNT = 80;
const MAX_HOMOPHONE_COUNT = 10;
/** Preselects by frequency, less this much for each edit that the masks and lengths prove. */
const CENTIZIPF_PER_EDIT = 150;
/** From this length, a word stays recognizable after three edits. */
const LONG_WORD_LENGTH = 8;
/** Bounds the lookups of single edits, of which there are 54 for each character. */
const MAX_EDITED_LENGTH = 20;

function clearLowestBits(mask: string, bitCount: number): string {
  return bitCount === 0 ? mask : clearLowestBits(`(${mask} & (${mask} - 1))`, bitCount - 1);
}

function countUpToTwoBits(mask: string): string {
  return `(${mask} <> 0) + (${clearLowestBits(mask, 1)} <> 0)`;
}

const INDEXED_WORDS = `suggestion_index i JOIN suggestion_words w ON w.key = i.rowid
  WHERE suggestion_index MATCH ?`;

function buildCandidatesSql(maxEditCount: number): string {
  const neighbors = `SELECT normalized, centizipf, 0 AS is_homophone FROM (
      SELECT normalized, centizipf, letter_mask & ~? AS added, ? & ~letter_mask AS removed,
        abs(length(normalized) - ?) AS length_difference
      FROM ${INDEXED_WORDS})
    WHERE ${clearLowestBits('added', maxEditCount)} = 0
      AND ${clearLowestBits('removed', maxEditCount)} = 0 AND length_difference <= ${maxEditCount}
    ORDER BY ${CENTIZIPF_PER_EDIT}
      * max(1, ${countUpToTwoBits('added')}, ${countUpToTwoBits('removed')}, length_difference)
      - centizipf
    LIMIT ${MAX_NEIGHBOR_COUNT}`;
  const homophones = `SELECT normalized, centizipf, 1 FROM ${INDEXED_WORDS}
    ORDER BY centizipf DESC LIMIT ${MAX_HOMOPHONE_COUNT}`;
  // The limits above favor frequent forms, so the closest forms are also looked up directly.
  const singleEdits = `SELECT normalized, max(frequency) * 100, 0 FROM forms
    WHERE normalized IN (SELECT value FROM json_each(?)) GROUP BY normalized`;
  const candidate = buildJsonObject({
    normalized: 'normalized',
    frequency: 'centizipf / 100.0',
    isHomophone: 'is_homophone',
  });
  return `SELECT json_group_array(${candidate}) AS json
    FROM (SELECT * FROM (${neighbors}) UNION ALL SELECT * FROM (${homophones})
      UNION ALL ${singleEdits})`;
}

const SHORT_WORD_SQL = buildCandidatesSql(2);
const LONG_WORD_SQL = buildCandidatesSql(3);

/** Returns every text that is one insertion, deletion, substitution or transposition from `text`. */
function listSingleEdits(text: string): string[] {
  const edits: string[] = [];
  for (let index = 0; index <= text.length; index++) {
    const [head, tail, rest] = [text.slice(0, index), text.slice(index), text.slice(index + 1)];
    edits.push(head + rest, head + rest.charAt(0) + tail.charAt(0) + rest.slice(1));
    for (const letter of ALPHABET) edits.push(head + letter + tail, head + letter + rest);
  }
  return edits;
}

/** Returns the forms one edit from `text`, the likeliest farther ones, and its homophones. */
export async function findSuggestionCandidates(
  database: SqlDatabase,
  text: string,
): Promise<SuggestionCandidate[]> {
  const typed = normalizeText(text);
  const mask = getLetterMask(typed);
  const sql = typed.length < LONG_WORD_LENGTH ? SHORT_WORD_SQL : LONG_WORD_SQL;
  const candidates = await queryJson<SuggestionCandidate[]>(database, sql, [
    mask,
    mask,
    typed.length,
    getDeletionKeys(typed).join(' OR '),
    getPhoneticIndexKey(text),
    JSON.stringify(typed.length <= MAX_EDITED_LENGTH ? listSingleEdits(typed) : []),
  ]);
  return candidates ?? [];
}
