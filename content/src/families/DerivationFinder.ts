import maxBy from 'lodash/maxBy';
import type { PartOfSpeech } from '@lutrin/lexicon';
import type { Lexicon } from '../lexicon/Lexicon';
import { isMarginal } from '../lexicon/rankSenses';
import { listSenses } from '../lexicon/sections';
import type { LexiconEntry } from '../lexicon/types';
import { getDefinitionIndex } from '../relations/DefinitionIndex';
import { getMainRegister } from '../relations/registers';
import { countCommonLetters } from '../relations/wordShapes';
import type { SourceName } from '../sources/types';
import type { Derivation } from './FamilyForest';
import { findFrenchBase, listLatinEtymons } from './parseEtymology';
import type { MorphyNetRow } from './readMorphyNet';
import { getLatinStem, getStem, isBuiltOnStem, simplifySpelling } from './stems';

const MEMBER_PARTS_OF_SPEECH: PartOfSpeech[] = ['noun', 'adjective', 'verb', 'adverb'];
const SENSE_COUNT = 4;
const MINIMUM_LATIN_STEM_LENGTH = 4;
const MINIMUM_COMMON_LETTER_COUNT = 5;
const MINIMUM_COMMON_LETTER_SHARE = 0.7;

interface WordProfile {
  spelling: string;
  stem: string;
  etymology: string;
  latinSpellings: string[];
  latinStems: string[];
  definitionWords: LexiconEntry[];
  source: SourceName;
}

function canJoinFamily(entry: LexiconEntry): boolean {
  const { lemma, partOfSpeech, kind } = entry;
  if (partOfSpeech === 'properNoun') return !lemma.includes(' ');
  return (
    kind === 'word' &&
    MEMBER_PARTS_OF_SPEECH.includes(partOfSpeech) &&
    lemma.length >= 3 &&
    !/^.\p{Lu}/u.test(lemma) &&
    getMainRegister(entry) !== 'injur.'
  );
}

function isLearnedDerivative(derivative: WordProfile, base: WordProfile): boolean {
  const length = Math.min(derivative.spelling.length, base.spelling.length);
  const minimumCount = Math.max(MINIMUM_COMMON_LETTER_COUNT, length * MINIMUM_COMMON_LETTER_SHARE);
  return (
    (countCommonLetters(derivative.spelling, base.spelling) >= minimumCount &&
      length > MINIMUM_COMMON_LETTER_COUNT) ||
    base.latinStems.some((stem) =>
      [derivative.spelling, ...derivative.latinSpellings].some((spelling) =>
        isBuiltOnStem(spelling, stem),
      ),
    )
  );
}

/** Each method returns derivations from one kind of evidence. */
export class DerivationFinder {
  private readonly profiles = new Map<LexiconEntry, WordProfile>();

  constructor(private readonly lexicon: Lexicon) {
    const definitions = getDefinitionIndex(lexicon);
    for (const entry of lexicon.entries) {
      if (!canJoinFamily(entry)) continue;

      const etymology = entry.sections[0]?.etymologies[0] ?? entry.edited?.etymology ?? '';
      const etymons = [etymology, entry.edited?.etymology ?? ''].flatMap(listLatinEtymons);
      const senses = listSenses(entry).filter((sense, index) => index === 0 || !isMarginal(sense));
      this.profiles.set(entry, {
        spelling: simplifySpelling(entry.lemma),
        stem: getStem(entry.lemma),
        etymology,
        latinSpellings: etymons.map(simplifySpelling),
        latinStems: etymons
          .map(getLatinStem)
          .filter((stem) => stem.length >= MINIMUM_LATIN_STEM_LENGTH),
        definitionWords: senses
          .slice(0, SENSE_COUNT + (entry.edited?.senses.length ?? 0))
          .flatMap((sense) => definitions.listWords(sense)),
        source: entry.sections[0]?.source ?? 'lutrin',
      });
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
