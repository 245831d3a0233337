/** Rowids only. The ascii tokenizer never splits a term, which `detail = none` would reject. */
const FULL_TEXT_OPTIONS = "content = '', columnsize = 0, detail = none, tokenize = ascii";

/** The indexes that the build precomputes for search. */
export const SEARCH_SCHEMA = `
-- The forms that hold a space, a hyphen or an apostrophe, by their letters alone.
CREATE TABLE compound_forms (
  compact TEXT NOT NULL,
  normalized TEXT NOT NULL,
  PRIMARY KEY (compact, normalized)
) WITHOUT ROWID;

-- The pattern keys of each lemma. The rowid is the entry's key.
CREATE VIRTUAL TABLE wildcard_index USING fts5 (keys, ${FULL_TEXT_OPTIONS});

-- A narrow copy of entries.normalized, since a pattern can test thousands of candidates.
CREATE TABLE wildcard_lemmas (key INTEGER PRIMARY KEY REFERENCES entries, normalized TEXT NOT NULL);

-- The words of each multiword or hyphenated lemma. The rowid is the entry's key.
CREATE VIRTUAL TABLE expression_index USING fts5 (words, prefix = '1 2', ${FULL_TEXT_OPTIONS});

-- The normalized forms that can be suggested.
CREATE TABLE suggestion_words (
  key INTEGER PRIMARY KEY,
  letter_mask INTEGER NOT NULL,
  normalized TEXT NOT NULL,
  centizipf INTEGER NOT NULL -- the Zipf frequency times 100
);

-- The deletion keys and the phonetic key of each row of suggestion_words.
CREATE VIRTUAL TABLE suggestion_index USING fts5 (keys, ${FULL_TEXT_OPTIONS});

-- The senses that search by meaning can return, best first.
CREATE TABLE meaning_senses (key INTEGER PRIMARY KEY, sense_key INTEGER NOT NULL REFERENCES senses);

-- The terms of each row of meaning_senses.
CREATE VIRTUAL TABLE meaning_index USING fts5 (terms, ${FULL_TEXT_OPTIONS});
`;
