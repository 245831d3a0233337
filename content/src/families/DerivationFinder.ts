import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import type { PartOfSpeech } from '@lutrin/lexicon';
import type { Lexicon } from '../lexicon/Lexicon';
import type { LexiconEntry } from '../lexicon/types';
import { getDefinitionIndex } from '../relations/DefinitionIndex';
import type { Derivation } from './FamilyForest';
import { findFrenchBase } from './parseEtymology';
import type { MorphyNetRow } from './readMorphyNet';
import { isBuiltOnStem, simplifySpelling } from './stems';
import {
  areSuffixAlternates,
  canJoinFamily,
  createWordProfile,
  hasUnrelatedEtymon,
  isLearnedDerivative,
} from './wordProfiles';
import type { WordProfile } from './wordProfiles';

/** How many alphabetical neighbours are compared with a word. */
const NEIGHBOR_COUNT = 6;

/** Each method returns derivations from one kind of evidence. */
export class DerivationFinder {
  private readonly profiles = new Map<LexiconEntry, WordProfile>();

  constructor(private readonly lexicon: Lexicon) {
    const definitions = getDefinitionIndex(lexicon);
    for (const entry of lexicon.entries) {
      if (canJoinFamily(entry)) this.profiles.set(entry, createWordProfile(entry, definitions));
    }
  }

  /** "Dérivé de tropique, avec le suffixe -al." */
  listStatedDerivations(): Derivation[] {
    return [...this.profiles].flatMap(([derivative, { etymology, source }]) => {
      const base = this.findBase(findFrenchBase(etymology) ?? '', derivative);
      return base && this.sharesLetters(base, derivative) ? { base, derivative, source } : [];
    });
  }

  /** The adjective and the noun "espion", if their etymology or their definitions agree. */
  listConversions(): Derivation[] {
    return [...this.profiles].flatMap(([derivative, { etymology, definitionWords, source }]) => {
      const base = this.lexicon.findByLemma(derivative.lemma).find((homograph) => {
        const profile = homograph.key < derivative.key && this.profiles.get(homograph);
        if (!profile) return false;
        if (etymology !== '' && etymology === profile.etymology) return true;
        return definitionWords.some(
          (word) => word.lemma === derivative.lemma || profile.definitionWords.includes(word),
        );
      });
      return base ? { base, derivative, source } : [];
    });
  }

  listMorphyNetDerivations(rows: MorphyNetRow[]): Derivation[] {
    return rows.flatMap((row) => {
      const [derivative] = this.findMembers(row.derivative);
      const base = derivative && this.findBase(row.base, derivative, row.basePartOfSpeech);
      return base && this.sharesLetters(base, derivative)
        ? { base, derivative, source: 'morphynet' as const }
        : [];
    });
  }

  /** Wiktionnaire's "Dérivés", when the spelling shows the derivation. */
  listListedDerivations(): Derivation[] {
    return [...this.profiles].flatMap(([base, { stem }]) =>
      (base.links?.derived ?? []).flatMap(({ word, source }) => {
        const [derivative] = this.findMembers(word);
        if (!derivative || word.includes('-') || this.findBase(base.lemma, derivative) !== base)
          return [];
        const isDerived =
          word.length >= base.lemma.length && isBuiltOnStem(simplifySpelling(word), stem);
        return isDerived ? { base, derivative, source } : [];
      }),
    );
  }

  /** A word that is defined with a word of its French stem: "lenteur", "Caractère de ce qui est lent". */
  listDefinedDerivations(): Derivation[] {
    return this.listMentions(
      ({ spelling }, base) =>
        spelling.length >= base.spelling.length && isBuiltOnStem(spelling, base.stem),
    );
  }

  /** The same through the Latin etymons: "illuminer" (illuminare) is defined with "lumière" (luminaria). */
  listLearnedDerivations(): Derivation[] {
    // A base is shorter or more frequent: "vieux" does not derive from "vétuste".
    return this.listMentions(isLearnedDerivative).filter(
      ({ base, derivative }) =>
        base.key < derivative.key || base.lemma.length < derivative.lemma.length,
    );
  }

  /** Wiktionnaire's "Apparentés" of one stem. The more frequent word is the base. */
  listRelatedDerivations(): Derivation[] {
    return [...this.profiles].flatMap(([entry, profile]) =>
      (entry.links?.related ?? []).flatMap(({ word, source }) => {
        const [other] = this.findMembers(word);
        const otherProfile = other && this.profiles.get(other);
        if (!otherProfile || word.includes('-') || this.findMembers(entry.lemma)[0] !== entry)
          return [];
        if (other.key < entry.key) {
          return isLearnedDerivative(profile, otherProfile)
            ? { base: other, derivative: entry, source }
            : [];
        }
        return isLearnedDerivative(otherProfile, profile)
          ? { base: entry, derivative: other, source }
          : [];
      }),
    );
  }

  /** Words whose common base is not a word. The more frequent one stands for it. */
  listAlternations(): Derivation[] {
    const words = sortBy([...this.profiles], ([, { spelling }]) => spelling);
    return words.flatMap(([first, profile], index) =>
      words
        .slice(index + 1, index + 1 + NEIGHBOR_COUNT)
        .filter(([, other]) => areSuffixAlternates(profile, other))
        .map(([second]) => {
          const [base, derivative] = first.key < second.key ? [first, second] : [second, first];
          return { base, derivative, source: profile.source };
        }),
    );
  }

  contradictsEtymologies({ base, derivative }: Derivation): boolean {
    const baseProfile = this.profiles.get(base);
    const profile = this.profiles.get(derivative);
    return Boolean(profile && baseProfile && hasUnrelatedEtymon(profile, baseProfile));
  }

  private listMentions(
    isDerived: (derivative: WordProfile, base: WordProfile) => boolean,
  ): Derivation[] {
    return [...this.profiles].flatMap(([derivative, profile]) =>
      profile.definitionWords.flatMap((base) => {
        const baseProfile = this.profiles.get(base);
        return baseProfile && base.lemma !== derivative.lemma && isDerived(profile, baseProfile)
          ? { base, derivative, source: profile.source }
          : [];
      }),
    );
  }

  private findMembers(word: string): LexiconEntry[] {
    return this.lexicon.findByLemma(word).filter((entry) => this.profiles.has(entry));
  }

  /** Among homographs, prefers the one that defines `derivative`, then the one of `partOfSpeech`. */
  private findBase(
    word: string,
    derivative: LexiconEntry,
    partOfSpeech?: PartOfSpeech,
  ): LexiconEntry | undefined {
    const definitionWords = this.profiles.get(derivative)?.definitionWords ?? [];
    const expected = derivative.partOfSpeech === 'adverb' ? 'adjective' : partOfSpeech;
    const homographs = this.findMembers(word);
    const candidates =
      homographs.length > 0
        ? homographs
        : this.lexicon.findByForm(word, 'adjective').filter((entry) => this.profiles.has(entry));
    return maxBy(
      candidates.filter((entry) => entry.lemma !== derivative.lemma),
      (entry) =>
        entry.frequency +
        Number(definitionWords.includes(entry)) +
        Number(entry.partOfSpeech === expected),
    );
  }

  private sharesLetters(base: LexiconEntry, derivative: LexiconEntry): boolean {
    const stem = this.profiles.get(base)?.stem ?? '';
    return this.profiles.get(derivative)?.spelling.includes(stem.slice(0, 3)) ?? false;
  }
}
