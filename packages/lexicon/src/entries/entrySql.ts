import { buildJsonObject } from '../content';

/** The fields of an `EntryRow`, for the `entries` row named `alias`. */
export function getEntryRowFields(alias: string): Record<string, string> {
  return {
    id: `${alias}.id`,
    lemma: `${alias}.lemma`,
    category: `${alias}.category`,
    matchedForm: 'NULL',
    definition: `${alias}.short_definition`,
  };
}

/** The fields of an `Entry`, for the `entries` row named `alias`. */
export function getEntryFields(alias: string): Record<string, string> {
  const geoPlace = buildJsonObject({ latitude: 'latitude', longitude: 'longitude', zoom: 'zoom' });
  const isOwned = `entry_key = ${alias}.key`;
  return {
    ...getEntryRowFields(alias),
    kind: `${alias}.kind`,
    qualifier: `${alias}.qualifier`,
    ipa: `${alias}.ipa`,
    etymology: `(SELECT text FROM etymologies WHERE ${isOwned} ORDER BY position LIMIT 1)`,
    geoPlace: `json((SELECT ${geoPlace} FROM geo_places WHERE ${isOwned}))`,
    encyclopediaTitle: `(SELECT title FROM encyclopedia_links WHERE ${isOwned})`,
  };
}

/** The anagrams of the entry `e`, as rows named `t`. Another accentuation is not an anagram. */
export const ANAGRAM_ROWS = `entries t WHERE t.anagram_key = e.anagram_key
  AND replace(t.normalized, '-', '') <> replace(e.normalized, '-', '')`;

/** The family of the entry `e`, as rows named `m` with their entries named `t`. */
export const FAMILY_ROWS = `family_members m JOIN entries t ON t.key = m.entry_key
  WHERE m.family_key = (SELECT family_key FROM family_members WHERE entry_key = e.key)`;
