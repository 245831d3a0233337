import { DICTIONARY_EVIDENCE, EVIDENCE } from './LinkGraph';
import type { LinkGraph } from './LinkGraph';
import { multiplyVectors } from './MeaningIndex';
import type { MeaningIndex } from './MeaningIndex';
import type { Term } from './TermIndex';

/** A logistic regression, fitted on 650 model-labelled links of the thesaurus and the networks. */
const WEIGHTS = {
  neighborCosine: 1.53,
  dictionaryPaths: 1.21,
  halfDictionaryPaths: 0.22,
  definitionSimilarity: 1.0,
  mention: 1.6,
  smallerDegree: -0.5,
  largerDegree: 0.48,
  thesaurus: 1.47,
  jeuxDeMots: 1.86,
  lexicalNetwork: 1.1,
  senseCount: -0.34,
  intercept: -3.03,
};

/** Returns the log-odds that two terms are synonyms. `graph` holds every candidate link. */
export function scoreSynonyms(
  first: Term,
  second: Term,
  graph: LinkGraph,
  meanings: MeaningIndex,
): number {
  const firstLinks = graph.getLinks(first);
  const secondLinks = graph.getLinks(second);
  if (firstLinks.size > secondLinks.size) return scoreSynonyms(second, first, graph, meanings);
  let pathCount = 0;
  let dictionaryPathCount = 0;
  let halfDictionaryPathCount = 0;
  for (const [neighbor, firstLink] of firstLinks) {
    const secondLink = secondLinks.get(neighbor);
    if (!secondLink) continue;
    const isFirstAttested = (firstLink.evidence & DICTIONARY_EVIDENCE) > 0;
    const isSecondAttested = (secondLink.evidence & DICTIONARY_EVIDENCE) > 0;
    pathCount++;
    if (isFirstAttested && isSecondAttested) dictionaryPathCount++;
    if (isFirstAttested !== isSecondAttested) halfDictionaryPathCount++;
  }
  const firstVector = meanings.getTermVector(first);
  const secondVector = meanings.getTermVector(second);
  const mentionWeight =
    (firstVector.get(second.entry.lemma) ?? 0) + (secondVector.get(first.entry.lemma) ?? 0);
  const evidence = firstLinks.get(second)?.evidence ?? 0;
  return (
    WEIGHTS.intercept +
    WEIGHTS.neighborCosine * Math.sqrt(pathCount / Math.sqrt(firstLinks.size * secondLinks.size)) +
    WEIGHTS.dictionaryPaths * Math.log1p(dictionaryPathCount) +
    WEIGHTS.halfDictionaryPaths * Math.log1p(halfDictionaryPathCount) +
    WEIGHTS.definitionSimilarity * Math.sqrt(multiplyVectors(firstVector, secondVector)) +
    WEIGHTS.mention * Math.sqrt(mentionWeight) +
    WEIGHTS.smallerDegree * Math.log(firstLinks.size) +
    WEIGHTS.largerDegree * Math.log(secondLinks.size) +
    WEIGHTS.thesaurus * Math.sign(evidence & EVIDENCE.thesaurus) +
    WEIGHTS.jeuxDeMots * Math.sign(evidence & EVIDENCE.jeuxDeMots) +
    WEIGHTS.lexicalNetwork * Math.sign(evidence & EVIDENCE.lexicalNetwork) +
    WEIGHTS.senseCount * Math.log1p(first.senses.length * second.senses.length)
  );
}
