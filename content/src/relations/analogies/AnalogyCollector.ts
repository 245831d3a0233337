import sortBy from 'lodash/sortBy';
import { appendToGroup } from '../../collections';
import { isFunctionWord } from '../../lexicon/categories';
import type { LexiconEntry } from '../../lexicon/types';
import type { SourceName } from '../../sources/types';
import type { RelationGraphs } from '../listCandidates';
import { getMainRegister, isGroupName, isOffensiveRegister } from '../registers';
import type { Term } from '../TermIndex';
import type { RelatedWord, WordGroup } from '../types';
import { isGenderPair } from '../wordShapes';
import { THEMES } from './themes';

const THEME_ORDER: string[] = Object.values(THEMES);
const MAXIMUM_GROUP_SIZE = 20;
/** Zipf scale: a target is either this frequent, or not much rarer than the headword. */
const USEFUL_FREQUENCY = 2.2;
const MAXIMUM_FREQUENCY_GAP = 1.3;
const FREQUENCY_WEIGHT = 0.1;

export interface Analogy {
  term: Term;
  theme: string;
  /** From 0 to 1. A word stays under the theme for which its confidence is highest. */
  confidence: number;
  source: SourceName;
}

function getThemeRank(theme: string): number {
  const index = THEME_ORDER.indexOf(theme);
  return index >= 0 ? index : THEME_ORDER.indexOf(THEMES.similar) - 0.5;
}

function isLinkable(entry: LexiconEntry): boolean {
  return (
    !isFunctionWord(entry) && entry.partOfSpeech !== 'affix' && entry.partOfSpeech !== 'properNoun'
  );
}

export class AnalogyCollector {
  private readonly editedGroups = new Map<LexiconEntry, WordGroup[]>();
  private readonly analogies = new Map<LexiconEntry, Analogy[]>();
  private readonly registers: (string | null)[];

  /** `familyKeys` maps an entry's key to its family's. */
  constructor(
    private readonly graphs: RelationGraphs,
    private readonly familyKeys: Map<number, number>,
  ) {
    this.registers = graphs.vocabulary.lexicon.entries.map(getMainRegister);
  }

  addEditedGroup(origin: LexiconEntry, group: WordGroup): void {
    appendToGroup(this.editedGroups, origin, group);
  }

  addAnalogy(origin: LexiconEntry, analogy: Analogy): void {
    if (this.isUseful(origin, analogy.term)) appendToGroup(this.analogies, origin, analogy);
  }

  /** Shows each word once. */
  listGroups(origin: LexiconEntry): WordGroup[] {
    const editedGroups = this.editedGroups.get(origin) ?? [];
    const shownLemmas = new Set(
      editedGroups.flatMap(({ words }) => words.map(({ term }) => term.entry.lemma)),
    );
    const wordsByTheme = new Map<string, RelatedWord[]>();
    const analogies = sortBy(
      this.analogies.get(origin),
      ({ confidence, term }) => -confidence - term.entry.frequency * FREQUENCY_WEIGHT,
    );
    for (const { term, theme, source } of analogies) {
      const { lemma, key } = term.entry;
      if (shownLemmas.has(lemma)) continue;
      shownLemmas.add(lemma);
      const label = this.registers[key - 1] ?? null;
      appendToGroup(wordsByTheme, theme, { term, text: term.text, label, source });
    }
    const hasEditedKinds = editedGroups.some(({ heading }) => heading?.startsWith('Sortes de'));
    const groups = sortBy([...wordsByTheme], ([theme]) => getThemeRank(theme)).map(
      ([theme, words]) => ({
        heading: theme === THEMES.kinds && hasEditedKinds ? 'Autres sortes' : theme,
        words: words.slice(0, MAXIMUM_GROUP_SIZE),
      }),
    );
    return [...editedGroups, ...groups];
  }

  /** Rejects what another dictionary shows, and what must not be volunteered. */
  private isUseful(origin: LexiconEntry, target: Term): boolean {
    const { synonyms, antonyms, vocabulary } = this.graphs;
    const { entry } = target;
    if (entry.frequency < Math.min(USEFUL_FREQUENCY, origin.frequency - MAXIMUM_FREQUENCY_GAP)) {
      return false;
    }
    const familyKey = this.familyKeys.get(origin.key);
    const originTerm = vocabulary.terms.getTerm(origin);
    return (
      entry.lemma !== origin.lemma &&
      isLinkable(origin) &&
      isLinkable(entry) &&
      !isOffensiveRegister(this.registers[entry.key - 1] ?? null) &&
      this.registers[origin.key - 1] !== 'injur.' &&
      (familyKey === undefined || familyKey !== this.familyKeys.get(entry.key)) &&
      !synonyms.hasLink(originTerm, target) &&
      !antonyms.hasLink(originTerm, target) &&
      !isGenderPair(origin, entry) &&
      !(this.registers[entry.key - 1] && isGroupName(origin))
    );
  }
}
