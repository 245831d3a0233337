export const GUIDE_LINK_AND_SEARCH_SCHEMA = `
CREATE TABLE related_articles (
  article_id INTEGER NOT NULL REFERENCES guide_nodes,
  position INTEGER NOT NULL,
  related_id INTEGER NOT NULL REFERENCES guide_nodes,
  PRIMARY KEY (article_id, position)
) WITHOUT ROWID;

-- The rowid is the article's position. Each column holds getGuideTerms() of its text.
CREATE VIRTUAL TABLE guide_index USING fts5 (title, keywords, body, content = '');
`;
