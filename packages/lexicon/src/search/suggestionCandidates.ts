import { queryJson } from '../content';
import type { SqlDatabase } from '../content';
import { normalizeText } from '../text';
import { getDeletionKeys, getLetterMask, getPhoneticIndexKey } from './indexKeys';

export interface SuggestionCandidate {
  normalized: string;
  /** Zipf scale. */
  frequency: number;
  isHomophone: 0 | 1;
}

const MAX_NEIGHBOR_COUNT = 40;
const MAX_HOMOPHONE_COUNT = 10;
/** Preselects by frequency, less this much for each edit that the masks and lengths prove. */
const CENTIZIPF_PER_EDIT = 250;

function clearLowestBit(mask: string): string {
  return `(${mask} & (${mask} - 1))`;
}

function hasAtMostTwoBits(mask: string): string {
  return `${clearLowestBit(clearLowestBit(mask))} = 0`;
}

function countUpToTwoBits(mask: string): string {
  return `(${mask} <> 0) + (${clearLowestBit(mask)} <> 0)`;
}

const INDEXED_WORDS = `suggestion_index i JOIN suggestion_words w ON w.key = i.rowid
  WHERE suggestion_index MATCH ?`;

const NEIGHBORS_SQL = `SELECT normalized, centizipf, 0 AS is_homophone FROM (
    SELECT normalized, centizipf, letter_mask & ~? AS added, ? & ~letter_mask AS removed,
      abs(length(normalized) - ?) AS length_difference
    FROM ${INDEXED_WORDS})
  WHERE ${hasAtMostTwoBits('added')} AND ${hasAtMostTwoBits('removed')} AND length_difference <= 2
  ORDER BY ${CENTIZIPF_PER_EDIT}
    * max(1, ${countUpToTwoBits('added')}, ${countUpToTwoBits('removed')}, length_difference)
    - centizipf
  LIMIT ${MAX_NEIGHBOR_COUNT}`;

const HOMOPHONES_SQL = `SELECT normalized, centizipf, 1 FROM ${INDEXED_WORDS}
  ORDER BY centizipf DESC LIMIT ${MAX_HOMOPHONE_COUNT}`;

const CANDIDATES_SQL = `SELECT json_group_array(json_object('normalized', normalized,
    'frequency', centizipf / 100.0, 'isHomophone', is_homophone)) AS json
  FROM (SELECT * FROM (${NEIGHBORS_SQL}) UNION ALL SELECT * FROM (${HOMOPHONES_SQL}))`;

/** Returns the likeliest forms that may be within two edits of `text`, and those that sound like it. */
export async function findSuggestionCandidates(
  database: SqlDatabase,
  text: string,
): Promise<SuggestionCandidate[]> {
  const typed = normalizeText(text);
  const mask = getLetterMask(typed);
  const candidates = await queryJson<SuggestionCandidate[]>(database, CANDIDATES_SQL, [
    mask,
    mask,
    typed.length,
    getDeletionKeys(typed).join(' OR '),
    `"${getPhoneticIndexKey(text)}"`,
  ]);
  return candidates ?? [];
}
