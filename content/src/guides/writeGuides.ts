import path from 'node:path';
import { getGuideTerms, GUIDE_LINK_AND_SEARCH_SCHEMA, normalizeText } from '@lutrin/lexicon';
import uniqBy from 'lodash/uniqBy';
import { getArticleId } from '../lexicon/stableIds';
import type { StageContext } from '../pipeline/types';
import { readGuides, type Article } from './readGuides';
import { renderArticle, type RenderedArticle } from './renderArticle';
import { writeEntryArticles } from './writeEntryArticles';

type ResolveSlug = (slug: string) => number;

const LINK_PREFIX = 'guide:';

function collectSlugs(articles: Article[]): Set<string> {
  const slugs = new Set<string>();
  for (const { slug, fileName } of articles) {
    if (slugs.has(slug)) throw new Error(`${fileName}: duplicate slug "${slug}"`);
    slugs.add(slug);
  }
  return slugs;
}

/** Files "l’accent" and "-ment" under their first letter. */
function getSortKey(keyword: string): string {
  return (
    normalizeText(keyword)
      .replace(/[^a-z0-9]+/g, ' ')
      .trim() || keyword
  );
}

function writeArticleIndexes(
  { writer }: StageContext,
  article: Article,
  position: number,
  plainText: string,
): void {
  const articleId = getArticleId(article.slug);
  for (const keyword of uniqBy(article.keywords, getSortKey)) {
    writer.insertRow('index_keywords', {
      normalized: getSortKey(keyword),
      keyword,
      article_id: articleId,
    });
  }
  const [title = '', keywords = '', body = ''] = [
    article.title,
    article.keywords.join(' '),
    plainText,
  ].map((text) => getGuideTerms(text).join(' '));
  writer.insertRow('guide_index', { rowid: position, title, keywords, body });
}

function compileArticle(
  article: Article,
  resolveSlug: ResolveSlug,
): RenderedArticle & { relatedIds: number[] } {
  try {
    const rendered = renderArticle(article.markdown, (href) =>
      String(resolveSlug(href.replace(LINK_PREFIX, ''))),
    );
    return { ...rendered, relatedIds: article.related.map(resolveSlug) };
  } catch (error) {
    throw new Error(`${article.fileName}: ${(error as Error).message}`, { cause: error });
  }
}

export function writeGuides(context: StageContext): void {
  const { writer, textDirectory } = context;
  const guides = readGuides(path.join(textDirectory, 'guides'));
  const articles = guides.flatMap(({ sections }) =>
    sections.flatMap((section) => section.articles),
  );
  const slugs = collectSlugs(articles);
  writer.database.exec(GUIDE_LINK_AND_SEARCH_SCHEMA);

  function resolveSlug(slug: string): number {
    if (!slugs.has(slug)) throw new Error(`broken link to "${slug}"`);
    return getArticleId(slug);
  }

  let position = 0;
  const relatedRows = [];
  for (const { guide, title, description, sections } of guides) {
    const guideId = getArticleId(`${guide}/`);
    writer.insertRow('guide_nodes', {
      id: guideId,
      guide,
      position: position++,
      is_article: false,
      title,
      description,
    });
    for (const section of sections.filter((candidate) => candidate.articles.length > 0)) {
      const sectionId = getArticleId(`${guide}/${section.directory}`);
      writer.insertRow('guide_nodes', {
        id: sectionId,
        parent_id: guideId,
        guide,
        position: position++,
        is_article: false,
        title: section.title,
      });
      for (const article of section.articles) {
        const id = getArticleId(article.slug);
        const { html, plainText, relatedIds } = compileArticle(article, resolveSlug);
        writer.insertRow('guide_nodes', {
          id,
          parent_id: sectionId,
          guide,
          position,
          is_article: true,
          slug: article.slug,
          title: article.title,
          body: html,
        });
        writeArticleIndexes(context, article, position++, plainText);
        relatedRows.push(
          ...relatedIds.map((relatedId, index) => ({
            article_id: id,
            position: index,
            related_id: relatedId,
          })),
        );
      }
    }
  }
  for (const row of relatedRows) writer.insertRow('related_articles', row);
  writeEntryArticles(context, articles);
}
