import { buildJsonObject, queryJson, selectJsonArray } from '../content';
import type { ArticleLink, SqlDatabase } from '../content';

export interface GuideNode extends ArticleLink {
  parentId: number | null;
  guide: string;
  /** Articles only. */
  slug: string | null;
  /** Guides only. */
  description: string | null;
}

export interface GuideArticle extends ArticleLink {
  /** HTML. A link's `href` is the id of an article. */
  body: string;
  related: ArticleLink[];
}

export interface IndexKeyword {
  keyword: string;
  /** The capital under which it is filed, or "#". */
  letter: string;
  articleId: number;
}

const NODES_SQL = `SELECT ${selectJsonArray(
  {
    id: 'id',
    parentId: 'parent_id',
    guide: 'guide',
    slug: 'slug',
    title: 'title',
    description: 'description',
  },
  'guide_nodes',
  'position',
)} AS json`;

const ARTICLE_SQL = `SELECT ${buildJsonObject({
  id: 'a.id',
  title: 'a.title',
  body: 'a.body',
  related: selectJsonArray(
    { id: 'g.id', title: 'g.title' },
    'related_articles r JOIN guide_nodes g ON g.id = r.related_id WHERE r.article_id = a.id',
    'r.position',
  ),
})} AS json FROM guide_nodes a WHERE a.id = ? AND a.is_article`;

const KEYWORDS_SQL = `SELECT ${selectJsonArray(
  {
    keyword: 'keyword',
    letter: "iif(normalized GLOB '[a-z]*', upper(substr(normalized, 1, 1)), '#')",
    articleId: 'article_id',
  },
  'index_keywords',
  "normalized GLOB '[a-z]*', normalized",
)} AS json`;

/** Returns the guides, sections and articles in tree order, without the bodies. */
export async function listGuideNodes(database: SqlDatabase): Promise<GuideNode[]> {
  return (await queryJson<GuideNode[]>(database, NODES_SQL, [])) ?? [];
}

export function getGuideArticle(
  database: SqlDatabase,
  articleId: number,
): Promise<GuideArticle | null> {
  return queryJson(database, ARTICLE_SQL, [articleId]);
}

export async function findArticle(
  database: SqlDatabase,
  slug: string,
): Promise<ArticleLink | null> {
  const [article] = await database.getAll<ArticleLink>(
    'SELECT id, title FROM guide_nodes WHERE slug = ?',
    [slug],
  );
  return article ?? null;
}

export async function listIndexKeywords(database: SqlDatabase): Promise<IndexKeyword[]> {
  return (await queryJson<IndexKeyword[]>(database, KEYWORDS_SQL, [])) ?? [];
}
