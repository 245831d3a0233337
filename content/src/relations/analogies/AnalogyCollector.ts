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
import { selectThemeByCategory, THEMES } from './themes';

const THEME_ORDER: string[] = Object.values(THEMES);
const MAXIMUM_GROUP_SIZE = 20;
/** After edited themes, only the best computed words are worth reading. */
const MAXIMUM_SUPPLEMENT_SIZE = 8;
/** Zipf scale: a target is either this frequent, or not much rarer than the headword. */
const USEFUL_FREQUENCY = 2.2;
const MAXIMUM_FREQUENCY_GAP = 1.3;
/** Above this frequency a word is no better known, only vaguer. */
const FAMILIAR_FREQUENCY = 3.5;
const FREQUENCY_WEIGHT = 0.1;

export interface Analogy {
  term: Term;
  theme: string;
  /** From 0 to 1. A word stays under the theme for which its confidence is highest. */
  confidence: number;
  source: SourceName;
}

function getRank({ confidence, term }: Analogy): number {
  return confidence + Math.min(term.entry.frequency, FAMILIAR_FREQUENCY) * FREQUENCY_WEIGHT;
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
  private readonly groupNames: Set<LexiconEntry>;

  /** `familyKeys` maps an entry's key to its family's. */
  constructor(
    private readonly graphs: RelationGraphs,
    private readonly familyKeys: Map<number, number>,
  ) {
    const { entries } = graphs.vocabulary.lexicon;
    this.registers = entries.map(getMainRegister);
    this.groupNames = new Set(entries.filter(isGroupName));
  }

  addEditedGroup(origin: LexiconEntry, group: WordGroup): void {
    appendToGroup(this.editedGroups, origin, group);
  }

  addAnalogy(origin: LexiconEntry, analogy: Analogy): void {
    // What the sources associate with a group of people is too often a stereotype.
    if (
      analogy.source !== 'lutrin' &&
      (this.groupNames.has(origin) || this.groupNames.has(analogy.term.entry))
    )
      return;
    if (this.isUseful(origin, analogy.term)) appendToGroup(this.analogies, origin, analogy);
  }

  /** `themes` are those of `second` under `first`, then the reverse. Default: by category. */
  addPair(
    first: Term,
    second: Term,
    themes: (string | undefined)[],
    { confidence, source }: Pick<Analogy, 'confidence' | 'source'>,
  ): void {
    const theme = themes[0] ?? selectThemeByCategory(first.entry, second.entry);
    const backwardTheme = themes[1] ?? selectThemeByCategory(second.entry, first.entry);
    this.addAnalogy(first.entry, { term: second, theme, confidence, source });
    this.addAnalogy(second.entry, { term: first, theme: backwardTheme, confidence, source });
  }

  /** Shows each word once. */
  listGroups(origin: LexiconEntry): WordGroup[] {
    const editedGroups = this.editedGroups.get(origin) ?? [];
    const shownLemmas = new Set(
      editedGroups.flatMap(({ words }) => words.map(({ term }) => term.entry.lemma)),
    );
    const wordsByTheme = new Map<string, RelatedWord[]>();
    const analogies = (this.analogies.get(origin) ?? []).sort(
      (first, second) => getRank(second) - getRank(first),
    );
    for (const { term, theme, source } of analogies) {
      const { lemma, key } = term.entry;
      if (shownLemmas.has(lemma) || this.isShownElsewhere(origin, term)) continue;
      shownLemmas.add(lemma);
      const label = this.registers[key - 1] ?? null;
      appendToGroup(wordsByTheme, theme, { term, text: term.text, label, source });
    }
    const hasEditedKinds = editedGroups.some(({ heading }) => heading?.startsWith('Sortes de'));
    const groups = sortBy([...wordsByTheme], ([theme]) => getThemeRank(theme)).map(
      ([theme, words]) => ({
        heading: theme === THEMES.kinds && hasEditedKinds ? 'Autres sortes' : theme,
        words: words.slice(
          0,
          editedGroups.length > 0 ? MAXIMUM_SUPPLEMENT_SIZE : MAXIMUM_GROUP_SIZE,
        ),
      }),
    );
    return [...editedGroups, ...groups];
  }

  /** Rejects what must not be volunteered, and what a reader of `origin` would not know. */
  private isUseful(origin: LexiconEntry, { entry }: Term): boolean {
    const register = this.registers[entry.key - 1] ?? null;
    return (
      entry.frequency >= Math.min(USEFUL_FREQUENCY, origin.frequency - MAXIMUM_FREQUENCY_GAP) &&
      entry.lemma !== origin.lemma &&
      isLinkable(origin) &&
      isLinkable(entry) &&
      this.registers[origin.key - 1] !== 'injur.' &&
      !isOffensiveRegister(register)
    );
  }

  private isShownElsewhere(origin: LexiconEntry, target: Term): boolean {
    const { synonyms, antonyms, vocabulary } = this.graphs;
    const familyKey = this.familyKeys.get(origin.key);
    const originTerm = vocabulary.terms.getTerm(origin);
    return (
      (familyKey !== undefined && familyKey === this.familyKeys.get(target.entry.key)) ||
      synonyms.hasLink(originTerm, target) ||
      antonyms.hasLink(originTerm, target) ||
      isGenderPair(origin, target.entry)
    );
  }
}
