import sortBy from 'lodash/sortBy';
import type { LexiconSense, Section, WordLink } from '../lexicon/types';
import type { LinkGraph } from './LinkGraph';
import { multiplyVectors } from './MeaningIndex';
import type { WordVector } from './MeaningIndex';
import type { Term } from './TermIndex';
import type { Vocabulary } from './types';

/** The best sense must score this many times the second. */
const MINIMUM_MARGIN = 1.8;
const MINIMUM_SCORE = 1;
/** A definition similarity of 0.4 is enough on its own. */
const SIMILARITY_WEIGHT = 2.5;
const SEED_WEIGHT = 0.5;
const MINIMUM_GLOSS_SIMILARITY = 0.2;

export interface SenseProfile {
  sense: LexiconSense;
  /** Empty when the definition says nothing of the candidates, as for antonyms. */
  vector: WordVector;
  /** Words that are known for this sense, with the graph that links a candidate to them. */
  seeds: { term: Term; graph: LinkGraph }[];
}

function selectClearBest<Item>(
  items: Item[],
  getScore: (item: Item) => number,
  minimumScore: number,
): Item | undefined {
  const [best, second] = sortBy(
    items.map((item) => ({ item, score: getScore(item) })),
    ({ score }) => -score,
  );
  return best && best.score >= Math.max(minimumScore, (second?.score ?? 0) * MINIMUM_MARGIN)
    ? best.item
    : undefined;
}

/** Returns the sense that the source designates for `link`, by number or by gloss. */
export function findDesignatedSense(
  link: WordLink,
  section: Section,
  { definitions, meanings }: Vocabulary,
): LexiconSense | undefined {
  if (link.senses.length > 0) return link.senses[0];
  if (section.senses.length === 1) return section.senses[0];
  if (!link.gloss) return undefined;
  const glossVector = new Map(definitions.parseText(link.gloss).map(({ lemma }) => [lemma, 1]));
  const label = link.gloss.toLowerCase().replace(/\s?:$/, '');
  return selectClearBest(
    section.senses,
    (sense) =>
      multiplyVectors(glossVector, meanings.createSenseVector(sense)) +
      Number(sense.labels.includes(label)),
    MINIMUM_GLOSS_SIMILARITY,
  );
}

/** Returns the one sense that `candidate` clearly belongs to, if there is one. */
export function selectSense(
  candidate: Term,
  origin: Term,
  profiles: SenseProfile[],
  { meanings }: Vocabulary,
): LexiconSense | undefined {
  const candidateVector = meanings.getTermVector(candidate);
  const scoreProfile = ({ vector, seeds }: SenseProfile): number => {
    const linkCount = seeds.filter(({ term, graph }) => graph.hasLink(candidate, term)).length;
    // Links to a few of many seeds show a neighbouring meaning, not the same one.
    const seedScore =
      linkCount * SEED_WEIGHT * Math.min(1, (2.5 * linkCount) / (seeds.length || 1));
    const { lemma } = origin.entry;
    const similarity =
      multiplyVectors(vector, candidateVector) -
      (vector.get(lemma) ?? 0) * (candidateVector.get(lemma) ?? 0);
    return seedScore + similarity * SIMILARITY_WEIGHT;
  };
  return selectClearBest(profiles, scoreProfile, MINIMUM_SCORE)?.sense;
}
