import { normalizeText } from '@lutrin/lexicon';
import { appendToGroup } from '../collections';
import type { LexiconEntry } from '../lexicon/types';
import type { StageContext } from '../pipeline/types';
import type { LittreArticle } from './article';
import { readLittre } from './readLittre';

export type ArticlesByEntry = Map<LexiconEntry, LittreArticle[]>;

function hasCategory(entry: LexiconEntry, { partOfSpeech, gender }: LittreArticle): boolean {
  const hasOtherGender =
    gender && entry.gender && entry.gender !== 'both' && entry.gender !== gender;
  return entry.partOfSpeech === partOfSpeech && !hasOtherGender;
}

/** Accents have changed since 1873 (*collége*), so they only decide between candidates. */
export function matchArticles(articles: LittreArticle[], entries: LexiconEntry[]): ArticlesByEntry {
  const entriesByNormalized = new Map<string, LexiconEntry[]>();
  for (const entry of entries)
    appendToGroup(entriesByNormalized, normalizeText(entry.lemma), entry);
  const articlesByEntry: ArticlesByEntry = new Map();
  for (const article of articles) {
    const { headword } = article;
    const candidates = (entriesByNormalized.get(normalizeText(headword)) ?? []).filter(
      (entry) =>
        hasCategory(entry, article) && entry.lemma.endsWith('é') === headword.endsWith('é'),
    );
    const entry = candidates.find(({ lemma }) => lemma === headword) ?? candidates[0];
    if (entry) appendToGroup(articlesByEntry, entry, article);
  }
  return articlesByEntry;
}

const articlesByLexicon = new WeakMap<StageContext['lexicon'], ArticlesByEntry>();

/** Reads the dictionary once for all the stages of a build. Homonyms keep Littré's order. */
export function loadLittreArticles({ lexicon, sources }: StageContext): ArticlesByEntry {
  const articlesByEntry =
    articlesByLexicon.get(lexicon) ??
    matchArticles(sources.littre ? readLittre(sources.littre) : [], lexicon.entries);
  articlesByLexicon.set(lexicon, articlesByEntry);
  return articlesByEntry;
}
