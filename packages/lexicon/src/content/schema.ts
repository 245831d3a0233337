/**
 * `entries.id` is stable across content versions. `entries.key` is the entry's frequency rank in
 * one build (1 is the most frequent): it keeps references small and must never be stored by a user.
 * `position` orders rows as they are displayed, from 0. Text offsets are in UTF-16 code units.
 */
export const CONTENT_SCHEMA = `
CREATE TABLE sources (
  key INTEGER PRIMARY KEY,
  name TEXT NOT NULL UNIQUE,
  title TEXT NOT NULL,
  credit TEXT NOT NULL,
  license TEXT NOT NULL,
  description TEXT NOT NULL,
  url TEXT
);

CREATE TABLE entries (
  key INTEGER PRIMARY KEY,
  id INTEGER NOT NULL UNIQUE,
  lemma TEXT NOT NULL,
  normalized TEXT NOT NULL,
  qualifier TEXT,
  category TEXT NOT NULL,
  part_of_speech TEXT NOT NULL,
  kind TEXT NOT NULL,
  ipa TEXT,
  frequency REAL NOT NULL, -- Zipf scale: log10 of occurrences per billion words
  is_proper_noun INTEGER NOT NULL,
  is_rare INTEGER NOT NULL,
  is_common INTEGER NOT NULL,
  is_offensive INTEGER NOT NULL,
  short_definition TEXT NOT NULL,
  anagram_key TEXT -- null for expressions and proper nouns
);
CREATE INDEX entries_by_normalized ON entries (normalized);
CREATE INDEX entries_by_anagram_key ON entries (anagram_key) WHERE anagram_key IS NOT NULL;

-- Every spelling that leads to an entry: its lemma, inflections and variants.
CREATE TABLE forms (
  normalized TEXT NOT NULL,
  entry_key INTEGER NOT NULL REFERENCES entries,
  form TEXT NOT NULL,
  frequency REAL NOT NULL, -- Zipf scale, of this form as a form of this entry
  PRIMARY KEY (normalized, entry_key, form)
) WITHOUT ROWID;

-- Texts that many rows share.
CREATE TABLE headings (key INTEGER PRIMARY KEY, title TEXT NOT NULL);
CREATE TABLE sentences (key INTEGER PRIMARY KEY, text TEXT NOT NULL);
CREATE TABLE citations (key INTEGER PRIMARY KEY, author TEXT NOT NULL, work TEXT NOT NULL);

CREATE TABLE senses (
  key INTEGER PRIMARY KEY,
  entry_key INTEGER NOT NULL REFERENCES entries,
  position INTEGER NOT NULL,
  section INTEGER NOT NULL, -- 0 for the edited senses, then one for each homonym or construction
  section_title TEXT, -- such as "verbe pronominal", when it differs from the entry's category
  depth INTEGER NOT NULL, -- 0 for a sense, 1 for a sub-sense
  definition TEXT NOT NULL,
  labels TEXT, -- JSON array: domain, register, region
  is_offensive INTEGER NOT NULL,
  source_key INTEGER NOT NULL REFERENCES sources
);
CREATE UNIQUE INDEX senses_by_entry ON senses (entry_key, position);

CREATE TABLE examples (
  sense_key INTEGER NOT NULL REFERENCES senses,
  position INTEGER NOT NULL,
  sentence_key INTEGER NOT NULL REFERENCES sentences,
  highlight_start INTEGER,
  highlight_end INTEGER,
  citation_key INTEGER REFERENCES citations,
  PRIMARY KEY (sense_key, position)
) WITHOUT ROWID;

CREATE TABLE usage_notes (
  entry_key INTEGER NOT NULL REFERENCES entries,
  position INTEGER NOT NULL,
  type TEXT NOT NULL,
  sentence_key INTEGER NOT NULL REFERENCES sentences,
  italics TEXT NOT NULL, -- JSON array of [start, end]
  article_id INTEGER REFERENCES guide_nodes,
  source_key INTEGER NOT NULL REFERENCES sources,
  PRIMARY KEY (entry_key, position)
) WITHOUT ROWID;

-- Rows of one heading are consecutive.
CREATE TABLE relations (
  entry_key INTEGER NOT NULL REFERENCES entries,
  type INTEGER NOT NULL, -- RELATION_TYPES
  position INTEGER NOT NULL,
  heading_key INTEGER REFERENCES headings, -- the sense's definition, or the theme
  target_key INTEGER NOT NULL REFERENCES entries,
  display TEXT, -- such as "se tromper", when it differs from the target's lemma
  label TEXT, -- abbreviated register
  source_key INTEGER NOT NULL REFERENCES sources,
  PRIMARY KEY (entry_key, type, position)
) WITHOUT ROWID;

CREATE TABLE expressions (
  entry_key INTEGER NOT NULL REFERENCES entries,
  position INTEGER NOT NULL,
  heading_key INTEGER NOT NULL REFERENCES headings,
  expression_key INTEGER NOT NULL REFERENCES entries,
  source_key INTEGER NOT NULL REFERENCES sources,
  PRIMARY KEY (entry_key, position)
) WITHOUT ROWID;

CREATE TABLE cooccurrences (
  entry_key INTEGER NOT NULL REFERENCES entries,
  position INTEGER NOT NULL,
  heading_key INTEGER NOT NULL REFERENCES headings, -- the syntactic relation
  co_word_key INTEGER NOT NULL REFERENCES entries,
  phrase TEXT NOT NULL,
  strength INTEGER NOT NULL, -- 1 to 100, relative to the entry's strongest cooccurrence
  sentence_key INTEGER REFERENCES sentences,
  source_key INTEGER NOT NULL REFERENCES sources,
  PRIMARY KEY (entry_key, position)
) WITHOUT ROWID;

CREATE TABLE family_members (
  entry_key INTEGER PRIMARY KEY REFERENCES entries,
  family_key INTEGER NOT NULL,
  parent_key INTEGER REFERENCES entries,
  position INTEGER NOT NULL, -- depth-first order in the family
  depth INTEGER NOT NULL,
  source_key INTEGER NOT NULL REFERENCES sources
);
CREATE UNIQUE INDEX family_members_by_family ON family_members (family_key, position);

CREATE TABLE quotations (
  entry_key INTEGER NOT NULL REFERENCES entries,
  position INTEGER NOT NULL,
  sentence_key INTEGER NOT NULL REFERENCES sentences,
  highlight_start INTEGER,
  highlight_end INTEGER,
  citation_key INTEGER NOT NULL REFERENCES citations,
  source_key INTEGER NOT NULL REFERENCES sources,
  PRIMARY KEY (entry_key, position)
) WITHOUT ROWID;

CREATE TABLE etymologies (
  entry_key INTEGER NOT NULL REFERENCES entries,
  position INTEGER NOT NULL,
  section INTEGER NOT NULL, -- as in senses
  text TEXT NOT NULL,
  source_key INTEGER NOT NULL REFERENCES sources,
  PRIMARY KEY (entry_key, position)
) WITHOUT ROWID;

CREATE TABLE spellings (
  entry_key INTEGER NOT NULL REFERENCES entries,
  position INTEGER NOT NULL,
  year INTEGER NOT NULL, -- for a century, its first year
  period TEXT NOT NULL, -- as displayed: "XIIᵉ siècle" or "1549"
  form TEXT, -- null when the source dates the word without giving its spelling
  source_key INTEGER NOT NULL REFERENCES sources,
  PRIMARY KEY (entry_key, position)
) WITHOUT ROWID;

CREATE TABLE verb_models (
  entry_key INTEGER PRIMARY KEY REFERENCES entries,
  profile TEXT NOT NULL -- JSON VerbProfile
);

CREATE TABLE geo_places (
  entry_key INTEGER PRIMARY KEY REFERENCES entries,
  latitude REAL NOT NULL,
  longitude REAL NOT NULL,
  zoom INTEGER NOT NULL
);

CREATE TABLE encyclopedia_links (
  entry_key INTEGER PRIMARY KEY REFERENCES entries,
  title TEXT NOT NULL
);

CREATE TABLE guide_nodes (
  id INTEGER PRIMARY KEY,
  parent_id INTEGER REFERENCES guide_nodes,
  guide TEXT NOT NULL,
  position INTEGER NOT NULL UNIQUE, -- depth-first order over all guides
  is_article INTEGER NOT NULL,
  slug TEXT UNIQUE, -- articles only
  title TEXT NOT NULL,
  description TEXT, -- guides only
  body TEXT -- articles only: HTML
);

CREATE TABLE index_keywords (
  normalized TEXT NOT NULL,
  keyword TEXT NOT NULL,
  article_id INTEGER NOT NULL REFERENCES guide_nodes,
  PRIMARY KEY (normalized, article_id)
) WITHOUT ROWID;

CREATE TABLE entry_articles (
  entry_key INTEGER NOT NULL REFERENCES entries,
  position INTEGER NOT NULL,
  article_id INTEGER NOT NULL REFERENCES guide_nodes,
  PRIMARY KEY (entry_key, position)
) WITHOUT ROWID;
`;

/** The `section` of the senses and the etymology that were written for Lutrin. */
export const EDITED_SECTION = 0;

export const RELATION_TYPES = { synonyms: 1, antonyms: 2, analogies: 3 } as const;
