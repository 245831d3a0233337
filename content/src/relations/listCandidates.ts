import type { LexiconSense, Section, WordLink } from '../lexicon/types';
import { findDesignatedSense } from './assignSenses';
import { DICTIONARY_BONUS } from './buildSynonymGraph';
import { DICTIONARY_EVIDENCE, EVIDENCE } from './LinkGraph';
import type { Link, LinkGraph } from './LinkGraph';
import type { LinkLabeler } from './LinkLabeler';
import { getMainRegister, hasSlurSense, isGroupName, isOffensiveRegister } from './registers';
import type { Term } from './TermIndex';
import type { RelatedWord, SenseRelation, Vocabulary } from './types';

const MAXIMUM_CANDIDATE_COUNT = 60;
const FREQUENCY_WEIGHT = 0.8;
const MARKED_WORD_PENALTY = 2;
/** Zipf scale. An obscure word is offered only under another uncommon word. */
const OBSCURE_FREQUENCY = 1.8;
const FAMILIAR_FREQUENCY = 3.5;
/** Under a familiar word, a dictionary's link that nothing corroborates rests on a minor sense. */
const MINIMUM_FAMILIAR_SCORE = DICTIONARY_BONUS - 0.7;
const POLYSEMOUS_SENSE_COUNT = 3;
const STANDARD_LABELS = [null, 'litt.', 'sout.', 'fam.'];

export interface RelationGraphs extends Record<SenseRelation, LinkGraph> {
  vocabulary: Vocabulary;
  labeler: LinkLabeler;
}

export interface Candidate extends RelatedWord {
  /** The sense of the headword for which a source gives the word. */
  designatedSense: LexiconSense | undefined;
}

function indexSourceLinks(origin: Term, relation: SenseRelation): Map<string, [WordLink, Section]> {
  return new Map(
    origin.entry.sections
      .flatMap((section) =>
        section[relation].map((link): [string, [WordLink, Section]] => [
          link.word,
          [link, section],
        ]),
      )
      .reverse(),
  );
}

/** A slur is offered only under another slur, and a neutral word never leads to a slur's target. */
function isSlurLink(origin: Term, word: RelatedWord, labeler: LinkLabeler): boolean {
  const isSlur =
    word.label === 'injur.' ||
    (isGroupName(origin.entry) &&
      (word.label !== null || word.term.entry.isRare || hasSlurSense(word.term.entry))) ||
    (isGroupName(word.term.entry) && labeler.getLabel(word.term, origin) === 'injur.');
  return isSlur && getMainRegister(origin.entry) !== 'injur.';
}

function isWorthShowing(origin: Term, { term, label }: RelatedWord, link: Link): boolean {
  if (link.evidence === 0 && isOffensiveRegister(label)) return origin.entry.isOffensive;
  if (origin.entry.frequency < FAMILIAR_FREQUENCY && !origin.entry.edited) return true;
  const isPolysemous = Math.max(origin.senses.length, term.senses.length) >= POLYSEMOUS_SENSE_COUNT;
  const isWeak =
    isPolysemous &&
    (link.evidence & DICTIONARY_EVIDENCE) > 0 &&
    link.score < MINIMUM_FAMILIAR_SCORE;
  // Wiktionnaire glosses much slang with a common word, which does not list it in return.
  const isSlangGloss = link.evidence === EVIDENCE.definition && !STANDARD_LABELS.includes(label);
  return term.entry.frequency >= OBSCURE_FREQUENCY && !isWeak && !isSlangGloss;
}

/** Returns the words that `relation` links to `origin`, closest first. */
export function listCandidates(
  origin: Term,
  relation: SenseRelation,
  graphs: RelationGraphs,
): Candidate[] {
  const { vocabulary, labeler } = graphs;
  const sourceLinks = indexSourceLinks(origin, relation);
  const scoredCandidates = [...graphs[relation].getLinks(origin)].flatMap(([term, link]) => {
    const sourceLink = sourceLinks.get(term.text);
    const label = labeler.getLabel(origin, term, sourceLink?.[0]);
    const candidate = {
      term,
      text: term.text,
      label,
      source: link.source,
      designatedSense: sourceLink && findDesignatedSense(...sourceLink, vocabulary),
    };
    if (isSlurLink(origin, candidate, labeler) || !isWorthShowing(origin, candidate, link))
      return [];
    const penalty = STANDARD_LABELS.includes(label) ? Number(label !== null) : MARKED_WORD_PENALTY;
    const frequency = Math.min(term.entry.frequency, FAMILIAR_FREQUENCY);
    return { candidate, score: link.score + frequency * FREQUENCY_WEIGHT - penalty };
  });
  return scoredCandidates
    .sort((first, second) => second.score - first.score)
    .slice(0, MAXIMUM_CANDIDATE_COUNT)
    .map(({ candidate }) => candidate);
}
