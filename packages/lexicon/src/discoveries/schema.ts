/** Positions are consecutive from 0, so a draw reads one row and scans nothing. */
export const DISCOVERY_SCHEMA = `
CREATE TABLE discovery_pools (
  mode TEXT NOT NULL,
  position INTEGER NOT NULL,
  entry_key INTEGER NOT NULL REFERENCES entries,
  PRIMARY KEY (mode, position)
) WITHOUT ROWID;

CREATE TABLE game_questions (
  position INTEGER PRIMARY KEY,
  entry_key INTEGER NOT NULL REFERENCES entries,
  definition TEXT NOT NULL
);
`;

export const DISCOVERY_MODES = ['common', 'rare', 'city', 'country', 'person'] as const;

export type DiscoveryMode = (typeof DISCOVERY_MODES)[number];
