import { appendToGroup } from '../collections';
import type { LexiconEntry } from '../lexicon/types';
import { LinkCollector } from './LinkCollector';
import { EVIDENCE, LinkGraph } from './LinkGraph';
import type { NetworkLink } from './networks/types';
import type { Term } from './TermIndex';
import type { Vocabulary } from './types';
import { isGenderPair } from './wordShapes';

/** A path is an attested antonym of a close synonym of either word. */
const MINIMUM_INFERRED_PATH_COUNT = 3;
const MINIMUM_JEUXDEMOTS_PATH_COUNT = 1;
const MINIMUM_SYNONYM_SCORE = 1.5;
const ATTESTED_SCORE = 10;
const NEGATED_WORD_PATTERN =
  /^(?:Qui n’est (?:pas|point) |Non |(?:Absence|Manque|Contraire) d(?:e |’))([\p{L}-]+)(?:[.,]|\s;)/u;
const NEGATIVE_PREFIX_PATTERN = /^(?:i[nmlr]|non-|dés?|mal|a)(.{4,})/;
const NEGATIVE_DEFINITION_PATTERN = /^(?:Qui n[e’]|Qu[e’].{0,6} ne |Non |Sans |Absence |Manque )/;

/** Returns "utile" for "Qui n’est pas utile.", and "lavable" for "inlavable", "Qui ne peut…". */
function listNegatedWords(definition: string, { lemma }: LexiconEntry): string[] {
  const word =
    NEGATED_WORD_PATTERN.exec(definition)?.[1] ??
    (NEGATIVE_DEFINITION_PATTERN.test(definition) && NEGATIVE_PREFIX_PATTERN.exec(lemma)?.[1]);
  return word ? [word] : [];
}

function listCloseSynonyms(term: Term, synonyms: LinkGraph): Term[] {
  return [...synonyms.getLinks(term)].flatMap(([synonym, { score }]) =>
    score >= MINIMUM_SYNONYM_SCORE ? [synonym] : [],
  );
}

/** Returns, for each possible antonym of `term`, the middle word of each path that reaches it. */
function findPaths(term: Term, attested: LinkGraph, synonyms: LinkGraph): Map<Term, Term[]> {
  const paths = new Map<Term, Term[]>();
  for (const antonym of attested.getLinks(term).keys()) {
    for (const target of listCloseSynonyms(antonym, synonyms))
      appendToGroup(paths, target, antonym);
  }
  for (const synonym of listCloseSynonyms(term, synonyms)) {
    for (const target of attested.getLinks(synonym).keys()) appendToGroup(paths, target, synonym);
  }
  return paths;
}

export function buildAntonymGraph(
  vocabulary: Vocabulary,
  networkLinks: NetworkLink[],
  synonyms: LinkGraph,
): LinkGraph {
  const collector = new LinkCollector(vocabulary, 'antonyms');
  collector.addDictionaryLinks();
  collector.addDefinitionLinks(listNegatedWords);
  collector.addNetworkLinks(networkLinks.filter(({ relation }) => relation === 'antonym'));
  const candidates = collector.graph;
  const isContradicted = (first: Term, second: Term): boolean =>
    synonyms.hasLink(first, second) || isGenderPair(first.entry, second.entry);

  const graph = new LinkGraph();
  for (const [first, second, link] of candidates.listLinks()) {
    const isAttested = link.evidence !== EVIDENCE.jeuxDeMots && !isContradicted(first, second);
    if (isAttested || link.evidence & EVIDENCE.edited) {
      graph.setLink(first, second, { ...link, score: ATTESTED_SCORE });
    }
  }
  for (const term of vocabulary.terms.terms) {
    for (const [target, middleTerms] of findPaths(term, candidates, synonyms)) {
      if (target.entry.key < term.entry.key || isContradicted(term, target)) continue;
      const pathCount = middleTerms.length;
      const attestedLink = graph.getLinks(term).get(target);
      const link = candidates.getLinks(term).get(target);
      if (attestedLink) attestedLink.score += pathCount;
      else if (pathCount >= (link ? MINIMUM_JEUXDEMOTS_PATH_COUNT : MINIMUM_INFERRED_PATH_COUNT)) {
        const [middle = term] = middleTerms;
        const origin =
          link ?? candidates.getLinks(middle).get(term) ?? candidates.getLinks(middle).get(target);
        if (origin)
          graph.setLink(term, target, {
            evidence: link?.evidence ?? 0,
            source: origin.source,
            score: pathCount,
          });
      }
    }
  }
  return graph;
}
