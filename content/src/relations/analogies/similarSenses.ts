import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';
import { appendToGroup } from '../../collections';
import type { Vocabulary } from '../types';
import type { AnalogyCollector } from './AnalogyCollector';
import type { MainSense } from './mainSenses';
import { selectThemeByCategory, THEMES } from './themes';

/** A word that more definitions use says too little of them, and makes the search quadratic. */
const MAXIMUM_POSTING_COUNT = 900;
const MINIMUM_SHARED_WORD_COUNT = 2;
const MINIMUM_SIMILARITY = 0.42;
const MINIMUM_DOMAIN_SIMILARITY = 0.17;
const MAXIMUM_NEIGHBOR_COUNT = 12;
const CONFIDENCE = 0.3;

interface Posting {
  index: number;
  weight: number;
}

function selectTheme(origin: MainSense, { term, domain }: MainSense): string {
  if (domain && domain === origin.domain) return upperFirst(domain.lemma);
  return term.entry.partOfSpeech === origin.term.entry.partOfSpeech
    ? THEMES.similar
    : selectThemeByCategory(origin.term.entry, term.entry);
}

/** Links each sense to its nearest neighbours, by the cosine of their definitions. */
export function addSimilarSenses(
  collector: AnalogyCollector,
  { meanings }: Vocabulary,
  mainSenses: MainSense[],
): void {
  const postingsByLemma = new Map<string, Posting[]>();
  for (const [index, { sense, isFirst }] of mainSenses.entries()) {
    if (!isFirst) continue;
    for (const [lemma, weight] of meanings.createSenseVector(sense)) {
      appendToGroup(postingsByLemma, lemma, { index, weight });
    }
  }
  const similarities = new Float32Array(mainSenses.length);
  const sharedWordCounts = new Uint8Array(mainSenses.length);
  for (const origin of mainSenses) {
    const touchedIndexes: number[] = [];
    for (const [lemma, originWeight] of meanings.createSenseVector(origin.sense)) {
      const postings = postingsByLemma.get(lemma) ?? [];
      if (postings.length > MAXIMUM_POSTING_COUNT) continue;
      for (const { index, weight } of postings) {
        if (sharedWordCounts[index] === 0) touchedIndexes.push(index);
        sharedWordCounts[index] = (sharedWordCounts[index] ?? 0) + 1;
        similarities[index] = (similarities[index] ?? 0) + originWeight * weight;
      }
    }
    const neighbors: { target: MainSense; similarity: number }[] = [];
    for (const index of touchedIndexes) {
      const similarity = similarities[index] ?? 0;
      const hasSharedWords = (sharedWordCounts[index] ?? 0) >= MINIMUM_SHARED_WORD_COUNT;
      similarities[index] = sharedWordCounts[index] = 0;
      const target = similarity >= MINIMUM_DOMAIN_SIMILARITY && mainSenses[index];
      if (!target) continue;
      const isSameDomain = origin.domain !== undefined && origin.domain === target.domain;
      if (isSameDomain || (hasSharedWords && similarity >= MINIMUM_SIMILARITY)) {
        neighbors.push({ target, similarity });
      }
    }
    const nearest = sortBy(
      neighbors,
      ({ similarity, target }) => -similarity - target.term.entry.frequency / 10,
    );
    for (const { target, similarity } of nearest.slice(0, MAXIMUM_NEIGHBOR_COUNT)) {
      collector.addAnalogy(origin.term.entry, {
        term: target.term,
        theme: selectTheme(origin, target),
        confidence: CONFIDENCE + similarity / 4,
        source: target.source,
      });
    }
  }
}
