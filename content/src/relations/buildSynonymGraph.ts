import lowerFirst from 'lodash/lowerFirst';
import type { LexiconEntry } from '../lexicon/types';
import { LinkCollector } from './LinkCollector';
import { DICTIONARY_EVIDENCE, EVIDENCE, LinkGraph } from './LinkGraph';
import type { Link } from './LinkGraph';
import { multiplyVectors } from './MeaningIndex';
import type { ThesaurusList } from './networks/readThesaurus';
import type { NetworkLink } from './networks/types';
import { scoreSynonyms } from './scoreSynonyms';
import type { Term, TermIndex } from './TermIndex';
import type { Vocabulary } from './types';
import { isGenderPair, isNarrowerCompound } from './wordShapes';

const MINIMUM_SCORE = 0.5;
/** Between two polysemous words, a dictionary's link may rest on a marginal sense of each. */
const MINIMUM_DICTIONARY_SCORE = -1.5;
export const DICTIONARY_BONUS = 2;
const MINIMUM_SIBLING_SIMILARITY = 0.25;
const MAXIMUM_GLOSS_LENGTH = 120;
const CROSS_REFERENCE_PATTERN = /^(?:synonyme|autre (?:nom|dénomination)) d(?:e l[a’] ?|e |u |’)/;

/** Returns the words of the clauses that are only a list of synonyms: "Rappliquer, arriver." */
function listGlossWords(definition: string, entry: LexiconEntry, terms: TermIndex): string[] {
  if (definition.length > MAXIMUM_GLOSS_LENGTH) return [];
  return definition.split(/\s?[;.]\s?/).flatMap((clause) => {
    const words = lowerFirst(clause).replace(CROSS_REFERENCE_PATTERN, '').split(', ');
    const isGloss = words.every(
      (word) =>
        word.length > 2 && word !== 'etc' && terms.findTerms(word, entry.partOfSpeech).length > 0,
    );
    return isGloss ? words : [];
  });
}

function isAccepted(first: Term, second: Term, { evidence, score }: Link): boolean {
  if (evidence & EVIDENCE.edited) return true;
  if (isGenderPair(first.entry, second.entry)) return false;
  if (evidence & DICTIONARY_EVIDENCE) {
    return (
      score >= MINIMUM_DICTIONARY_SCORE || Math.min(first.senses.length, second.senses.length) <= 2
    );
  }
  return (
    score >= MINIMUM_SCORE &&
    !isNarrowerCompound(first.entry, second.entry) &&
    !isNarrowerCompound(second.entry, first.entry)
  );
}

/** Links two words of one sense each that share a synonym and have similar definitions. */
function linkSiblings(candidates: LinkGraph, graph: LinkGraph, vocabulary: Vocabulary): void {
  const { terms, meanings } = vocabulary;
  for (const hub of terms.terms) {
    const siblings = [...candidates.getLinks(hub)].filter(
      ([term, { evidence }]) => term.senses.length === 1 && evidence & DICTIONARY_EVIDENCE,
    );
    for (const [index, [first, { source }]] of siblings.entries()) {
      for (const [second] of siblings.slice(index + 1)) {
        if (graph.hasLink(first, second) || isGenderPair(first.entry, second.entry)) continue;
        const [firstVector, secondVector] = [
          meanings.getTermVector(first),
          meanings.getTermVector(second),
        ];
        const isSimilar = multiplyVectors(firstVector, secondVector) >= MINIMUM_SIBLING_SIMILARITY;
        if (!isSimilar) continue;
        const score = scoreSynonyms(first, second, candidates, meanings);
        graph.setLink(first, second, { evidence: 0, source, score });
      }
    }
  }
}

export function buildSynonymGraph(
  vocabulary: Vocabulary,
  networkLinks: NetworkLink[],
  thesaurus: ThesaurusList[],
): LinkGraph {
  const collector = new LinkCollector(vocabulary, 'synonyms');
  collector.addDictionaryLinks();
  collector.addDefinitionLinks((definition, entry) =>
    listGlossWords(definition, entry, vocabulary.terms),
  );
  collector.addNetworkLinks(networkLinks.filter(({ relation }) => relation === 'synonym'));
  collector.addThesaurus(thesaurus);

  const graph = new LinkGraph();
  for (const [first, second, link] of collector.graph.listLinks()) {
    link.score = scoreSynonyms(first, second, collector.graph, vocabulary.meanings);
    if (!isAccepted(first, second, link)) continue;
    if (link.evidence & DICTIONARY_EVIDENCE) link.score += DICTIONARY_BONUS;
    graph.setLink(first, second, link);
  }
  linkSiblings(collector.graph, graph, vocabulary);
  return graph;
}
