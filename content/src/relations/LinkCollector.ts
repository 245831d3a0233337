import maxBy from 'lodash/maxBy';
import type { PartOfSpeech } from '@lutrin/lexicon';
import { PRONOMINAL_VERB_CATEGORY } from '../lexicon/categories';
import type { LexiconEntry } from '../lexicon/types';
import type { SourceName } from '../sources/types';
import { EVIDENCE, LinkGraph } from './LinkGraph';
import type { ThesaurusList } from './networks/readThesaurus';
import type { NetworkLink } from './networks/types';
import type { Term } from './TermIndex';
import type { SenseRelation, Vocabulary } from './types';

/** On the Zipf scale: a known link outweighs any difference of frequency. */
const KNOWN_LINK_BONUS = 10;

/** Fills a graph of synonyms or antonyms. Add the sources that name a category first. */
export class LinkCollector {
  readonly graph = new LinkGraph();

  constructor(
    private readonly vocabulary: Vocabulary,
    private readonly relation: SenseRelation,
  ) {}

  addDictionaryLinks(): void {
    const { lexicon, terms } = this.vocabulary;
    for (const entry of lexicon.entries) {
      for (const sense of entry.edited?.senses ?? []) {
        const term = terms.getTerm(entry, sense.labels.includes('pronominal'));
        for (const { word } of sense[this.relation]) {
          this.addWord(term, word, EVIDENCE.edited, 'lutrin');
        }
      }
      for (const section of entry.sections) {
        const term = terms.getTerm(entry, section.category === PRONOMINAL_VERB_CATEGORY);
        for (const { word, source } of section[this.relation]) {
          this.addWord(term, word, EVIDENCE.wiktionary, source);
        }
      }
    }
  }

  /** Adds the words that `listWords` finds in each definition. */
  addDefinitionLinks(listWords: (definition: string, entry: LexiconEntry) => string[]): void {
    for (const term of this.vocabulary.terms.terms) {
      for (const { senses, source } of term.entry.sections) {
        for (const sense of senses) {
          if (!term.senses.includes(sense)) continue;
          for (const word of listWords(sense.definition, term.entry)) {
            this.addWord(term, word, EVIDENCE.definition, source);
          }
        }
      }
    }
  }

  addNetworkLinks(links: NetworkLink[]): void {
    const { terms } = this.vocabulary;
    for (const { origin, target, source } of links) {
      const pair = this.selectPair(
        terms.findTerms(origin.text, origin.partOfSpeech),
        terms.findTerms(target.text, target.partOfSpeech),
      );
      const evidence = source === 'rl-fr' ? EVIDENCE.lexicalNetwork : EVIDENCE.jeuxDeMots;
      if (pair) this.graph.addEvidence(...pair, evidence, source);
    }
  }

  addThesaurus(lists: ThesaurusList[]): void {
    for (const { headword, partOfSpeech, words } of lists) {
      const origins = this.findThesaurusTerms(headword, partOfSpeech);
      if (origins.length === 0) continue;
      for (const text of words) {
        const pair = this.selectPair(origins, this.findThesaurusTerms(text));
        if (pair) this.graph.addEvidence(...pair, EVIDENCE.thesaurus, 'grammalecte-lexicon');
      }
    }
  }

  private addWord(term: Term, word: string, evidence: number, source: SourceName): void {
    const pair = this.selectPair([term], this.vocabulary.terms.findTerms(word));
    if (pair) this.graph.addEvidence(...pair, evidence, source);
  }

  /** The thesaurus omits pronouns: "moquer" may stand for "se moquer". */
  private findThesaurusTerms(word: string, partOfSpeech?: PartOfSpeech): Term[] {
    const { terms } = this.vocabulary;
    return terms.findTerms(word, partOfSpeech).flatMap(({ entry }) => terms.listTerms(entry));
  }

  /** Among homographs of one category, prefers the pair that the graph supports, then the most frequent. */
  private selectPair(origins: Term[], targets: Term[]): [Term, Term] | undefined {
    const pairs = origins.flatMap((origin) =>
      targets
        .filter(({ entry }) => entry.partOfSpeech === origin.entry.partOfSpeech)
        .map((target): [Term, Term] => [origin, target]),
    );
    if (pairs.length < 2) return pairs[0];
    return maxBy(
      pairs,
      ([origin, target]) =>
        origin.entry.frequency +
        target.entry.frequency +
        Math.log2(1 + this.graph.countCommonNeighbors(origin, target)) +
        (this.graph.hasLink(origin, target) ? KNOWN_LINK_BONUS : 0),
    );
  }
}
