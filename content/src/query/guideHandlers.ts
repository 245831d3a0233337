import groupBy from 'lodash/groupBy';
import { z } from 'zod';
import { getGuideArticle, listGuideNodes, listIndexKeywords, searchGuides } from '@lutrin/lexicon';
import { defineHandler } from './defineHandler';

export const handleListGuideArticles = defineHandler({}, async (database) => {
  const keywordsByArticleId = groupBy(await listIndexKeywords(database), 'articleId');
  const nodes = (await listGuideNodes(database)).filter(({ slug }) => slug !== null);
  const articles = nodes.map(async ({ id, guide, slug }) => ({
    ...(await getGuideArticle(database, id)),
    guide,
    slug,
    keywords: keywordsByArticleId[id]?.map(({ keyword }) => keyword) ?? [],
  }));
  return { articles: await Promise.all(articles) };
});

export const handleSearchGuides = defineHandler(
  { query: z.string() },
  async (database, { query }) => {
    const nodes = await listGuideNodes(database);
    const articleIds = await searchGuides(database, query);
    return { articles: articleIds.map((articleId) => nodes.find(({ id }) => id === articleId)) };
  },
);
