import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';
import { appendToGroup } from '../collections';
import type { LexiconEntry, LexiconSense } from '../lexicon/types';
import { selectSense } from './assignSenses';
import { resolveEditedLinks } from './editedLinks';
import { formatSenseHeading } from './headings';
import { listCandidates } from './listCandidates';
import type { Candidate, RelationGraphs } from './listCandidates';
import { isOffensiveRegister } from './registers';
import type { Term } from './TermIndex';
import type { RelatedWord, SenseRelation, WordGroup } from './types';

const REMAINDER_HEADINGS = { synonyms: 'Autres synonymes', antonyms: 'Autres antonymes' };
/** Longer definitions name a genus or a circumstance, not a synonym. */
const MAXIMUM_GLOSS_WORD_COUNT = 4;

/**
 * The words of each sense. Those of no known sense are under their term, and those assigned to an
 * edited sense are under its first synonym: only the edited words are known to fit its example.
 */
type WordsBySense = Map<LexiconSense | Term, RelatedWord[]>;

function listGroupSenses({ entry, senses }: Term): LexiconSense[] {
  const editedSenses: LexiconSense[] | undefined = entry.edited?.senses;
  return editedSenses ? senses.filter((sense) => editedSenses.includes(sense)) : senses;
}

function findSeedSense(
  candidate: Candidate,
  senses: LexiconSense[],
  relation: SenseRelation,
  { vocabulary }: RelationGraphs,
): LexiconSense | undefined {
  if (candidate.designatedSense) return senses.find((sense) => sense === candidate.designatedSense);
  if (relation === 'antonyms') return undefined;
  return senses.find((sense) => {
    const words = vocabulary.definitions.listWords(sense);
    return (
      words.length <= MAXIMUM_GLOSS_WORD_COUNT &&
      sense.definition
        .toLowerCase()
        .split(/\s?[,;.]\s?/)
        .includes(candidate.text)
    );
  });
}

/** `synonymsBySense` helps to assign the antonyms. */
function assignWords(
  entry: LexiconEntry,
  relation: SenseRelation,
  graphs: RelationGraphs,
  synonymsBySense?: WordsBySense,
): WordsBySense {
  const { terms, meanings } = graphs.vocabulary;
  const wordsBySense: WordsBySense = new Map();
  for (const sense of entry.edited?.senses ?? []) {
    const origin = terms.getTerm(entry, sense.labels.includes('pronominal'));
    const isLinked = (term: Term): boolean => graphs[relation].hasLink(origin, term);
    wordsBySense.set(
      sense,
      resolveEditedLinks(sense[relation], terms, entry.partOfSpeech, isLinked),
    );
  }
  const shownTexts = new Set([...wordsBySense.values()].flat().map(({ text }) => text));
  for (const origin of terms.listTerms(entry)) {
    if (graphs[relation].getLinks(origin).size === 0) continue;
    const senses = listGroupSenses(origin);
    const hasSenseGroups = entry.edited !== null || senses.length > 1;
    const unassigned: Candidate[] = [];
    for (const candidate of listCandidates(origin, relation, graphs)) {
      if (shownTexts.has(candidate.text)) continue;
      shownTexts.add(candidate.text);
      const sense =
        !entry.edited && hasSenseGroups && findSeedSense(candidate, senses, relation, graphs);
      if (sense) appendToGroup(wordsBySense, sense, candidate);
      else unassigned.push(candidate);
    }
    const profiles = (hasSenseGroups && unassigned.length > 0 ? senses : []).map((sense) => ({
      sense,
      vector: relation === 'synonyms' ? meanings.createSenseVector(sense) : new Map(),
      seeds: [
        ...(wordsBySense.get(sense) ?? []).map(({ term }) => ({ term, graph: graphs.synonyms })),
        ...(synonymsBySense?.get(sense) ?? []).map(({ term }) => ({
          term,
          graph: graphs.antonyms,
        })),
      ],
    }));

    for (const candidate of unassigned) {
      const sense = selectSense(candidate.term, origin, profiles, graphs.vocabulary);
      const key =
        sense && entry.edited && relation === 'synonyms'
          ? wordsBySense.get(sense)?.[0]?.term
          : sense;
      appendToGroup(wordsBySense, key ?? origin, candidate);
    }
  }
  return wordsBySense;
}

function createGroups(
  origins: Term[],
  relation: SenseRelation,
  wordsBySense: WordsBySense,
): WordGroup[] {
  const [plainTerm, pronominalTerm] = origins;
  if (!plainTerm || wordsBySense.size === 0) return [];
  const senses = plainTerm.entry.edited?.senses ?? origins.flatMap((origin) => origin.senses);
  const neighborTerms = uniq(
    senses.flatMap((sense) => wordsBySense.get(sense)?.[0]?.term ?? []),
  ).filter((term) => !origins.includes(term));
  const groups = [
    ...senses.map((sense) => ({
      heading: wordsBySense.has(sense) ? formatSenseHeading(sense.definition) : null,
      words: wordsBySense.get(sense) ?? [],
    })),
    ...neighborTerms.map((term) => ({
      heading: `Proches de «\u00a0${term.text}\u00a0»`,
      words: wordsBySense.get(term) ?? [],
    })),
    {
      heading: upperFirst(pronominalTerm?.text),
      words: (pronominalTerm && wordsBySense.get(pronominalTerm)) ?? [],
    },
  ].filter(({ words }) => words.length > 0);
  const remainder = {
    heading: groups.length > 0 ? REMAINDER_HEADINGS[relation] : null,
    words: wordsBySense.get(plainTerm) ?? [],
  };
  return [...groups, remainder].map(({ heading, words }) => ({
    heading,
    words: sortBy(words, ({ label }) => isOffensiveRegister(label)),
  }));
}

export function groupBySense(
  entry: LexiconEntry,
  graphs: RelationGraphs,
): Record<SenseRelation, WordGroup[]> {
  const origins = graphs.vocabulary.terms.listTerms(entry);
  const synonyms = assignWords(entry, 'synonyms', graphs);
  const antonyms = assignWords(entry, 'antonyms', graphs, synonyms);
  return {
    synonyms: createGroups(origins, 'synonyms', synonyms),
    antonyms: createGroups(origins, 'antonyms', antonyms),
  };
}
