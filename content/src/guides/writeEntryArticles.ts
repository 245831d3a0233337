import sortBy from 'lodash/sortBy';
import { appendToGroup } from '../collections';
import { getArticleId } from '../lexicon/stableIds';
import type { StageContext } from '../pipeline/types';
import type { Article } from './readGuides';

const MAX_ARTICLE_COUNT = 8;

/** Links each entry to the articles that name it, those that name it in their title first. */
export function writeEntryArticles(
  { lexicon, writer, reportDefect }: StageContext,
  articles: Article[],
): void {
  const linksByEntryKey = new Map<number, { slug: string; rank: number }[]>();
  for (const { slug, title, words, fileName } of articles) {
    const titleWords = title.toLowerCase().split(/[^\p{L}-]+/u);
    const linkedKeys = new Set<number>();
    for (const word of words) {
      const homographs = lexicon.findByLemma(word);
      const entries =
        homographs.length > 0 ? homographs : [lexicon.findLinkTarget(word) ?? []].flat();
      if (entries.length === 0) reportDefect(`guides/${fileName}: word "${word}" has no entry`);
      for (const { key } of entries.filter((entry) => !linkedKeys.has(entry.key))) {
        linkedKeys.add(key);
        appendToGroup(linksByEntryKey, key, {
          slug,
          rank: titleWords.includes(word) ? 0 : words.length,
        });
      }
    }
  }
  for (const [entryKey, links] of linksByEntryKey) {
    sortBy(links, 'rank')
      .slice(0, MAX_ARTICLE_COUNT)
      .forEach(({ slug }, position) =>
        writer.insertRow('entry_articles', {
          entry_key: entryKey,
          position,
          article_id: getArticleId(slug),
        }),
      );
  }
}
