import upperFirst from 'lodash/upperFirst';
import { applyFrenchTypography } from '@lutrin/lexicon';
import type { EditedLink, HeadwordLinks, LexiconEntry, WordLink } from '../../lexicon/types';
import { resolveEditedLinks } from '../editedLinks';
import type { Term } from '../TermIndex';
import type { RelatedWord, Vocabulary } from '../types';
import type { AnalogyCollector } from './AnalogyCollector';
import { selectThemeByCategory, THEMES } from './themes';

const CONFIDENCE = {
  editedSibling: 1,
  editedHeadword: 0.9,
  typed: 0.85,
  related: 0.6,
  sibling: 0.5,
};
/** "Apparentés" also lists look-alikes, and two hyponyms may have little else in common. */
const MINIMUM_AGREEMENT = { related: 0.04, sibling: 0.2 };
/** A longer list of hyponyms mixes several senses and levels. */
const MAXIMUM_SIBLING_COUNT = 12;

/** A theme such as "parties" needs its headword when it is shown under another word. */
function formatSiblingTheme(theme: string, { lemma }: LexiconEntry): string {
  const namesHeadword = theme.toLowerCase().includes(lemma.slice(0, Math.max(4, lemma.length - 2)));
  return namesHeadword ? theme : `${upperFirst(lemma)}\u00a0: ${theme.toLowerCase()}`;
}

/** In a list of nouns, "pouvoir" or "déjeuner" is the noun. */
function resolveTheme(words: EditedLink[], { terms }: Vocabulary): RelatedWord[] {
  const partsOfSpeech = words.flatMap(({ word }) => {
    const candidates = terms.findClosestTerms(word);
    return candidates.length === 1 ? candidates.map(({ entry }) => entry.partOfSpeech) : [];
  });
  const isPreferred = ({ entry }: Term): boolean => partsOfSpeech.includes(entry.partOfSpeech);
  return resolveEditedLinks(words, terms, undefined, isPreferred);
}

/** A theme is shown under its headword, and under each of its words. */
export function addEditedAnalogies(collector: AnalogyCollector, vocabulary: Vocabulary): void {
  for (const entry of vocabulary.lexicon.entries) {
    for (const analogy of entry.edited?.analogies ?? []) {
      const heading = upperFirst(applyFrenchTypography(analogy.theme));
      const words = resolveTheme(analogy.words, vocabulary);
      collector.addEditedGroup(entry, { heading, words });
      const theme = formatSiblingTheme(heading, entry);
      const members = words.map(({ term }) => term);
      for (const { entry: origin } of members) {
        const term = vocabulary.terms.getTerm(entry);
        const link = { source: 'lutrin' as const, confidence: CONFIDENCE.editedHeadword };
        collector.addAnalogy(origin, {
          ...link,
          term,
          theme: selectThemeByCategory(origin, entry),
        });
        // A word with themes of its own would be buried under those of its minor senses.
        if (origin.edited) continue;
        for (const sibling of members) {
          collector.addAnalogy(origin, {
            ...link,
            term: sibling,
            theme,
            confidence: CONFIDENCE.editedSibling,
          });
        }
      }
    }
  }
}

function addHeadwordLinks(
  collector: AnalogyCollector,
  { terms, meanings }: Vocabulary,
  entry: LexiconEntry,
  links: HeadwordLinks,
): void {
  const origin = terms.getTerm(entry);
  const addPairs = (list: WordLink[], themes?: string[]): Term[] =>
    list.flatMap(({ word, source }) => {
      const [term] = terms.findTerms(word, themes && entry.partOfSpeech);
      if (!term || (!themes && meanings.measureAgreement(origin, term) < MINIMUM_AGREEMENT.related))
        return [];
      const confidence = themes ? CONFIDENCE.typed : CONFIDENCE.related;
      collector.addPair(origin, term, themes ?? [], { confidence, source });
      return term;
    });
  addPairs(links.related);
  addPairs(links.hypernyms, [THEMES.genera, THEMES.kinds]);
  const hyponyms = addPairs(links.hyponyms, [THEMES.kinds, THEMES.genera]);
  const source = links.hyponyms[0]?.source;
  if (!source || hyponyms.length > MAXIMUM_SIBLING_COUNT) return;
  for (const hyponym of hyponyms) {
    for (const term of hyponyms) {
      if (meanings.measureAgreement(hyponym, term) < MINIMUM_AGREEMENT.sibling) continue;
      collector.addAnalogy(hyponym.entry, {
        term,
        theme: THEMES.similar,
        confidence: CONFIDENCE.sibling,
        source,
      });
    }
  }
}

/** The lists belong to a spelling: they go to its most frequent entry. */
export function addWiktionaryAnalogies(collector: AnalogyCollector, vocabulary: Vocabulary): void {
  const { lexicon } = vocabulary;
  for (const entry of lexicon.entries) {
    if (entry.links && lexicon.findByLemma(entry.lemma)[0] === entry) {
      addHeadwordLinks(collector, vocabulary, entry, entry.links);
    }
  }
}
