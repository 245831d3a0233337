import { appendToGroup } from '../collections';
import type { LexiconEntry } from '../lexicon/types';
import { LinkCollector } from './LinkCollector';
import { EVIDENCE, LinkGraph } from './LinkGraph';
import type { Link } from './LinkGraph';
import type { NetworkLink } from './networks/types';
import type { Term } from './TermIndex';
import type { Vocabulary } from './types';
import { isGenderPair, shareAffix } from './wordShapes';

/** A path is an attested antonym of a close synonym of either word. */
const MINIMUM_INFERRED_PATH_COUNT = 4;
const MINIMUM_JEUXDEMOTS_PATH_COUNT = 2;
const MINIMUM_NOUN_PATH_COUNT = 2;
const MINIMUM_SYNONYM_SCORE = 1.5;
const ATTESTED_SCORE = 10;
const NEGATED_WORD_PATTERN =
  /^(?:Qui n’est (?:pas|point) |Non |(?:Absence|Manque|Contraire) d(?:e |’))([\p{L}-]+)(?:[.,]|\s;)/u;
const NEGATIVE_PREFIX_PATTERN = /^(?:i[nmlr]|non-|dés?|mal)(.{4,})/;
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

/** Returns, for each possible antonym of `term`, the attested link of each path that reaches it. */
function findPaths(term: Term, attested: LinkGraph, synonyms: LinkGraph): Map<Term, Link[]> {
  const paths = new Map<Term, Link[]>();
  for (const [antonym, link] of attested.getLinks(term)) {
    if (!paths.has(antonym)) paths.set(antonym, []);
    for (const target of listCloseSynonyms(antonym, synonyms)) appendToGroup(paths, target, link);
  }
  for (const synonym of listCloseSynonyms(term, synonyms)) {
    for (const [target, link] of attested.getLinks(synonym)) appendToGroup(paths, target, link);
  }
  return paths;
}

function getMinimumPathCount(first: LexiconEntry, second: LexiconEntry, evidence: number): number {
  if (evidence === 0) return MINIMUM_INFERRED_PATH_COUNT;
  if (evidence === EVIDENCE.jeuxDeMots) return MINIMUM_JEUXDEMOTS_PATH_COUNT;
  const hasOneSource = evidence === EVIDENCE.wiktionary || evidence === EVIDENCE.lexicalNetwork;
  // The sources also oppose things that merely differ, such as "table" and "buffet".

  if (!hasOneSource || shareAffix(first, second)) return 0;
  return first.partOfSpeech === 'noun' ? MINIMUM_NOUN_PATH_COUNT : 1;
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

  const graph = new LinkGraph();
  for (const term of vocabulary.terms.terms) {
    for (const [target, paths] of findPaths(term, candidates, synonyms)) {
      if (target.entry.key < term.entry.key) continue;
      const link = candidates.getLinks(term).get(target);
      const evidence = link?.evidence ?? 0;
      const source = (link ?? paths[0])?.source;
      if (!source || paths.length < getMinimumPathCount(term.entry, target.entry, evidence))
        continue;
      const isContradicted =
        synonyms.hasLink(term, target) || isGenderPair(term.entry, target.entry);
      if (isContradicted && !(evidence & EVIDENCE.edited)) continue;
      graph.setLink(term, target, {
        evidence,
        source,
        score: paths.length + (link ? ATTESTED_SCORE : 0),
      });
    }
  }
  return graph;
}
