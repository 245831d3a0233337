import sumBy from 'lodash/sumBy';
import { incrementCount } from '../collections';
import { isFunctionWord } from '../lexicon/categories';
import { abbreviateRegister } from '../lexicon/labels';
import { isMarginal } from '../lexicon/rankSenses';
import { listSenses } from '../lexicon/sections';
import type { MergedEntry, ProperNoun, RatedEntry } from '../lexicon/types';
import type { Morphology } from '../morphology/Morphology';
import { countOwnUses, createFrequencyLimiter } from './capitalizedWords';
import type { CorpusCounts } from './CorpusCounts';
import { estimateFormShares } from './formShares';

interface FormEvidence {
  form: string;
  /** Expected, among the entry's occurrences. */
  share: number;
  /** In the corpora, for all the entries that have this form. */
  count: number;
}

/** The typical Zipf frequency of each of Grammalecte's classes, from the ranks that it spans. */
const CLASS_FREQUENCIES = [0.8, 0.9, 1, 1.3, 1.8, 2.5, 3.4, 4.4, 5.3, 6.2];
const CLASS_WEIGHT = 0.3;

const UNSEEN_COUNT = 0.2;
const RESERVED_SHARE_FACTOR = 0.12;
const LOWEST_BOUNDS_SHARE = 0.4;
/** At least this share of a noun's occurrences directly follows a determiner. */
const DETERMINED_NOUN_SHARE = 0.5;
/** A verbal expression is matched in the infinitive only. */
const INFINITIVE_SHARE = 0.3;
const LITERAL_PHRASE_FREQUENCY = 3;
const PREPOSED_ADJECTIVES = new Set(
  'petit grand jeune vieux bon beau nouveau autre premier second dernier gros pauvre haut long'.split(
    ' ',
  ),
);
const GRAMMATICAL_LEMMAS = new Set(['être', 'avoir', 'pas', 'plus', 'bien', 'ne']);

/**
 * Each form bounds an entry's count by its own count over its expected share. The mean of the lowest
 * bounds ignores the forms that belong mostly to other words: "minutes" does not inflate "minuter".
 */
function estimateCount(entry: MergedEntry, forms: FormEvidence[], counts: CorpusCounts): number {
  const bounds = forms.map(({ form, share, count }) => {
    const limit =
      entry.partOfSpeech === 'noun'
        ? (counts.getAfterDeterminerCount(form) + 1) / DETERMINED_NOUN_SHARE
        : Infinity;
    return { share, count: Math.min(count, limit) / share };
  });
  bounds.sort((first, second) => first.count - second.count);
  let remainingShare = LOWEST_BOUNDS_SHARE;
  let total = 0;
  for (const { share, count } of bounds) {
    const weight = Math.min(share, remainingShare);
    total += weight * count;
    remainingShare -= weight;
  }
  return total / LOWEST_BOUNDS_SHARE + UNSEEN_COUNT;
}

/** Tells apart the entries that counts cannot, since they have the same forms. */
function estimatePlausibility(entry: MergedEntry, morphology: Morphology): number {
  const { lemma, partOfSpeech, edited } = entry;
  if (edited && partOfSpeech === 'article') return 400;
  if (edited && isFunctionWord(entry)) return 80;
  if (GRAMMATICAL_LEMMAS.has(lemma) && (partOfSpeech === 'verb' || partOfSpeech === 'adverb'))
    return 80;
  const currentSenseCount = sumBy(listSenses(entry), (sense) => Number(!isMarginal(sense)));
  const richness = Math.min(1, (currentSenseCount + 0.2) / 6);
  // A determiner before "petit" or "jeune" is no evidence of a noun, so the adjective is favoured.
  if (edited)
    return (partOfSpeech === 'adjective' && PREPOSED_ADJECTIVES.has(lemma) ? 30 : 3) + 2 * richness;
  return morphology.isAttested(entry) ? richness : richness / 8;
}

/** Separates the words that no corpus has: the better documented, the better known. */
function estimateUnseenCount(entry: MergedEntry): number {
  if (entry.edited) return UNSEEN_COUNT * 20;
  const exampleCount = sumBy(listSenses(entry), (sense) => sense.examples.length);
  return (
    UNSEEN_COUNT * (entry.frequencyBand === null ? 1 : 2) * (1 + Math.min(exampleCount, 4) / 4)
  );
}

/** The words of "mon père" or "la mettre" mostly follow each other without forming the expression. */
function discountLiteralUses(entry: MergedEntry, frequency: number): number {
  const excess = frequency - LITERAL_PHRASE_FREQUENCY;
  if (excess <= 0 || entry.edited) return frequency;
  const hasMarkedRegister = abbreviateRegister(listSenses(entry)[0]?.labels ?? []) !== null;
  return LITERAL_PHRASE_FREQUENCY + excess * (hasMarkedRegister ? 0.15 : 0.5);
}

/** Such a word owes its count to other uses: "hui" to "aujourd’hui", "week" to "week-end". */
function isDoubtfulWord(entry: MergedEntry, morphology: Morphology): boolean {
  if (entry.edited || isFunctionWord(entry)) return false;
  // An elided phrase owes its count to its literal uses: the adverb "jusqu’à" to the preposition.
  const isObscure =
    (entry.frequencyBand === null || entry.lemma.includes('’')) && !morphology.isAttested(entry);
  return isObscure || entry.lemma.length === 1 || listSenses(entry).every(isMarginal);
}

function estimateFrequency(
  entry: MergedEntry,
  corpusFrequency: number,
  morphology: Morphology,
): number {
  if (entry.kind === 'expression') return discountLiteralUses(entry, corpusFrequency);
  const classFrequency =
    CLASS_FREQUENCIES[morphology.findFrequencyClass(entry) ?? -1] ?? corpusFrequency;
  const frequency = corpusFrequency + CLASS_WEIGHT * (classFrequency - corpusFrequency);
  return isDoubtfulWord(entry, morphology) ? discountLiteralUses(entry, frequency) : frequency;
}

function roundFrequency(frequency: number): number {
  return Math.max(0, Math.round(frequency * 100) / 100);
}

/** Shares each form's count between its entries, then derives the Zipf frequencies. */
export function rateEntries(
  entries: MergedEntry[],
  counts: CorpusCounts,
  morphology: Morphology,
  properNouns: ProperNoun[],
): RatedEntry[] {
  const getFrequencyLimit = createFrequencyLimiter(properNouns);
  const totalClaims = new Map<string, number>();
  const candidates = entries.map((entry) => {
    const forms = estimateFormShares(entry, counts).map(([form, share]) => ({
      form,
      share,
      count: countOwnUses(entry, form, counts),
    }));
    const plausibility =
      estimatePlausibility(entry, morphology) * counts.getGenderShare(entry.lemma, entry.gender);
    const claim = estimateCount(entry, forms, counts) * plausibility;
    for (const { form, share, count } of forms) {
      if (count > 0) incrementCount(totalClaims, form, claim * share);
    }
    return { entry, forms, claim, plausibility };
  });

  return candidates.map(({ entry, forms, claim, plausibility }) => {
    // A function word outweighs its homograph, but not after a determiner: "le son", "l’or".
    const reservedShare =
      entry.partOfSpeech === 'noun' && !PREPOSED_ADJECTIVES.has(entry.lemma)
        ? plausibility * RESERVED_SHARE_FACTOR
        : 0;
    const unseenCount = estimateUnseenCount(entry);
    const matchedShare =
      entry.kind === 'expression' && entry.partOfSpeech === 'verb' ? INFINITIVE_SHARE : 1;
    const ownForms = forms.map(({ form, share, count }) => {
      const sharedCount = count > 0 ? (count * claim * share) / (totalClaims.get(form) ?? 1) : 0;
      const reservedCount =
        form === entry.lemma ? counts.getAfterDeterminerCount(form) * reservedShare : 0;
      const ownCount = Math.max(sharedCount, reservedCount);
      return { form, count: ownCount / matchedShare + unseenCount * share };
    });
    const entryCount = sumBy(ownForms, 'count');
    const frequency = Math.min(
      estimateFrequency(entry, counts.convertToZipf(entryCount), morphology),
      getFrequencyLimit(entry),
    );
    return {
      ...entry,
      frequency: roundFrequency(frequency),
      forms: new Map(
        ownForms.map(({ form, count }) => [
          form,
          roundFrequency(frequency + Math.log10(count / entryCount)),
        ]),
      ),
    };
  });
}
