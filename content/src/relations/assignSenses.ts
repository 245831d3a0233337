import type { LexiconSense, Section, WordLink } from '../lexicon/types';
import type { LinkGraph } from './LinkGraph';
import { multiplyVectors } from './MeaningIndex';
import type { WordVector } from './MeaningIndex';
import type { Term } from './TermIndex';
import type { Vocabulary } from './types';

/** The best sense must score this many times the second. */
const MINIMUM_MARGIN = 1.8;
const MINIMUM_SCORE = 1;
const MINIMUM_EDITED_SCORE = 1.5;
const MINIMUM_EDITED_SEED_COUNT = 3;
/** A word with many senses has links to the seeds through several of them. */
const POLYSEMOUS_SENSE_COUNT = 12;
const POLYSEMOUS_FACTOR = 0.6;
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
  const [best, second] = items
    .map((item) => ({ item, score: getScore(item) }))
    .sort((first, other) => other.score - first.score);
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

function countSeedLinks(candidate: Term, { seeds }: SenseProfile): number {
  return seeds.filter(({ term, graph }) => graph.hasLink(candidate, term)).length;
}

/** Returns the one sense that `candidate` clearly belongs to, if there is one. */
export function selectSense(
  candidate: Term,
  origin: Term,
  profiles: SenseProfile[],
  { meanings }: Vocabulary,
): LexiconSense | undefined {
  const candidateVector = meanings.getTermVector(candidate);
  const { lemma, edited } = origin.entry;
  const factor = candidate.senses.length >= POLYSEMOUS_SENSE_COUNT ? POLYSEMOUS_FACTOR : 1;
  const best = selectClearBest(
    profiles,
    (profile) => {
      const { vector, seeds } = profile;
      const linkCount = countSeedLinks(candidate, profile);
      // Links to a few of many seeds show a neighbouring meaning, not the same one.
      const seedShare = Math.min(1, (2 * linkCount) / (seeds.length || 1));
      const similarity =
        multiplyVectors(vector, candidateVector) -
        (vector.get(lemma) ?? 0) * (candidateVector.get(lemma) ?? 0);
      return (linkCount * seedShare * SEED_WEIGHT + similarity * SIMILARITY_WEIGHT) * factor;
    },
    edited ? MINIMUM_EDITED_SCORE : MINIMUM_SCORE,
  );
  return best && (!edited || countSeedLinks(candidate, best) >= MINIMUM_EDITED_SEED_COUNT)
    ? best.sense
    : undefined;
}
