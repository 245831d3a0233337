import upperFirst from 'lodash/upperFirst';
import type { AnalogyCollector } from './AnalogyCollector';
import type { MainSense } from './mainSenses';
import { selectThemeByCategory, THEMES } from './themes';

/** A word that more definitions use says too little of them, and makes the search quadratic. */
const MAXIMUM_POSTING_COUNT = 400;
const MINIMUM_SHARED_WORD_COUNT = 2;
const MINIMUM_SIMILARITY = 0.55;
const MINIMUM_DOMAIN_SIMILARITY = 0.34;
const MINIMUM_ONE_WORD_DOMAIN_SIMILARITY = 0.55;
const MAXIMUM_NEIGHBOR_COUNT = 14;
const FREQUENCY_WEIGHT = 0.1;
const CONFIDENCE = 0.3;

interface Neighbor {
  target: MainSense;
  similarity: number;
}

/** An inverted index. Parallel arrays of numbers keep its inner loop in the processor's cache. */
class SenseSearch {
  private readonly postings = new Map<string, { indexes: number[]; weights: number[] }>();
  private readonly similarities: Float32Array;
  private readonly sharedWordCounts: Uint8Array;

  constructor(private readonly senses: MainSense[]) {
    this.similarities = new Float32Array(senses.length);
    this.sharedWordCounts = new Uint8Array(senses.length);
    for (const [index, { vector }] of senses.entries()) {
      for (const [lemma, weight] of vector) {
        const posting = this.postings.get(lemma) ?? { indexes: [], weights: [] };
        posting.indexes.push(index);
        posting.weights.push(weight);
        this.postings.set(lemma, posting);
      }
    }
  }

  findNeighbors(origin: MainSense): Neighbor[] {
    const { similarities, sharedWordCounts } = this;
    const neighbors: Neighbor[] = [];
    for (const index of this.accumulateSimilarities(origin)) {
      const similarity = similarities[index] ?? 0;
      const hasSharedWords = (sharedWordCounts[index] ?? 0) >= MINIMUM_SHARED_WORD_COUNT;
      similarities[index] = 0;
      sharedWordCounts[index] = 0;
      const isSimilar = hasSharedWords && similarity >= MINIMUM_SIMILARITY;
      const domainMinimum = hasSharedWords
        ? MINIMUM_DOMAIN_SIMILARITY
        : MINIMUM_ONE_WORD_DOMAIN_SIMILARITY;
      const isCandidate = isSimilar || (origin.domain && similarity >= domainMinimum);
      const target = isCandidate && this.senses[index];
      if (target && (isSimilar || target.domain === origin.domain))
        neighbors.push({ target, similarity });
    }
    return neighbors;
  }

  /** Returns the indexes of the senses that share a word with `origin`. */
  private accumulateSimilarities(origin: MainSense): number[] {
    const { similarities, sharedWordCounts } = this;
    const touchedIndexes: number[] = [];
    for (const [lemma, originWeight] of origin.vector) {
      const posting = this.postings.get(lemma);
      if (!posting || posting.indexes.length > MAXIMUM_POSTING_COUNT) continue;
      const { indexes, weights } = posting;
      for (let position = 0; position < indexes.length; position++) {
        const index = indexes[position] ?? 0;
        if (sharedWordCounts[index] === 0) touchedIndexes.push(index);
        sharedWordCounts[index] = (sharedWordCounts[index] ?? 0) + 1;
        similarities[index] = (similarities[index] ?? 0) + originWeight * (weights[position] ?? 0);
      }
    }
    return touchedIndexes;
  }
}

function selectTheme(origin: MainSense, { term, domain }: MainSense): string {
  if (domain && domain === origin.domain) return upperFirst(domain.lemma);
  return term.entry.partOfSpeech === origin.term.entry.partOfSpeech
    ? THEMES.similar
    : selectThemeByCategory(origin.term.entry, term.entry);
}

function getRank({ similarity, target }: Neighbor): number {
  return similarity + target.term.entry.frequency * FREQUENCY_WEIGHT;
}

/** Links each sense to its nearest neighbours, by the cosine of their definitions. */
export function addSimilarSenses(collector: AnalogyCollector, mainSenses: MainSense[]): void {
  const search = new SenseSearch(mainSenses);
  for (const origin of mainSenses) {
    // The most used words are defined in terms too general to find their neighbours.
    if (origin.term.entry.edited) continue;
    const neighbors = search
      .findNeighbors(origin)
      .sort((first, second) => getRank(second) - getRank(first));
    for (const { target, similarity } of neighbors.slice(0, MAXIMUM_NEIGHBOR_COUNT)) {
      collector.addAnalogy(origin.term.entry, {
        term: target.term,
        theme: selectTheme(origin, target),
        confidence: CONFIDENCE + similarity / 6,
        source: target.source,
      });
    }
  }
}
