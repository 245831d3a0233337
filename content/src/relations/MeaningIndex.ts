import { incrementCount } from '../collections';
import { isMarginal } from '../lexicon/rankSenses';
import { listSenses } from '../lexicon/sections';
import type { LexiconEntry, LexiconSense } from '../lexicon/types';
import type { DefinitionIndex } from './DefinitionIndex';
import type { Term } from './TermIndex';

/** The weight of each lemma. */
export type WordVector = Map<string, number>;

const MAIN_SENSE_COUNT = 3;
const MARGINAL_SENSE_WEIGHT = 0.6;
/** A word or a sense at index 10 weighs half as much as the first. */
const POSITION_DECAY = 0.1;

export function multiplyVectors(first: WordVector, second: WordVector): number {
  if (first.size > second.size) return multiplyVectors(second, first);
  let product = 0;
  for (const [lemma, weight] of first) product += weight * (second.get(lemma) ?? 0);
  return product;
}

/** TF-IDF vectors of the definitions. */
export class MeaningIndex {
  private readonly senseCounts = new Map<string, number>();
  private readonly vectorsByTerm = new Map<Term, WordVector>();
  private readonly mainVectorsByTerm = new Map<Term, WordVector>();
  private totalSenseCount = 0;

  constructor(
    entries: LexiconEntry[],
    private readonly definitions: DefinitionIndex,
  ) {
    for (const sense of entries.flatMap(listSenses)) {
      this.totalSenseCount++;
      for (const { lemma } of definitions.listWords(sense)) incrementCount(this.senseCounts, lemma);
    }
  }

  /** Returns the number of definitions that use `lemma`. */
  countSenses(lemma: string): number {
    return this.senseCounts.get(lemma) ?? 0;
  }

  /** Returns a vector of length 1, or an empty one. */
  createSenseVector(sense: LexiconSense): WordVector {
    const weights = this.definitions.listWords(sense).map(({ lemma }, index): [string, number] => {
      const rarity = Math.log(1 + this.totalSenseCount / this.countSenses(lemma));
      return [lemma, rarity / (1 + index * POSITION_DECAY)];
    });
    const length = Math.hypot(...weights.map(([, weight]) => weight));
    return new Map(weights.map(([lemma, weight]) => [lemma, weight / length]));
  }

  getTermVector(term: Term): WordVector {
    const vector = this.vectorsByTerm.get(term) ?? this.mergeSenses(term.senses);
    this.vectorsByTerm.set(term, vector);
    return vector;
  }

  /** Like `getTermVector`, without the minor senses. */
  getMainVector(term: Term): WordVector {
    if (term.senses.length <= MAIN_SENSE_COUNT) return this.getTermVector(term);
    const vector =
      this.mainVectorsByTerm.get(term) ?? this.mergeSenses(term.senses.slice(0, MAIN_SENSE_COUNT));
    this.mainVectorsByTerm.set(term, vector);
    return vector;
  }

  /** Returns how much the definitions of two terms agree, or name one another. */
  measureAgreement(first: Term, second: Term): number {
    const firstVector = this.getTermVector(first);
    const secondVector = this.getTermVector(second);
    return (
      multiplyVectors(firstVector, secondVector) +
      (firstVector.get(second.entry.lemma) ?? 0) +
      (secondVector.get(first.entry.lemma) ?? 0)
    );
  }

  /** Gives each word its highest weight over `senses`. */
  private mergeSenses(senses: LexiconSense[]): WordVector {
    const vector: WordVector = new Map();
    for (const [index, sense] of senses.entries()) {
      const factor = (isMarginal(sense) ? MARGINAL_SENSE_WEIGHT : 1) / (1 + index * POSITION_DECAY);
      for (const [lemma, weight] of this.createSenseVector(sense)) {
        vector.set(lemma, Math.max(weight * factor, vector.get(lemma) ?? 0));
      }
    }
    return vector;
  }
}
