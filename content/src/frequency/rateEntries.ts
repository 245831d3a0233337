import { incrementCount } from '../collections';
import { isFunctionWord } from '../lexicon/categories';
import { isMarginal } from '../lexicon/rankSenses';
import { listSenses } from '../lexicon/sections';
import type { MergedEntry, RatedEntry } from '../lexicon/types';
import type { Morphology } from '../morphology/Morphology';
import type { CorpusCounts } from './CorpusCounts';
import { estimateFormShares } from './formShares';

/** The typical Zipf frequency of each of Grammalecte's classes, from the ranks that it spans. */
const CLASS_FREQUENCIES = [0.8, 0.9, 1, 1.3, 1.8, 2.5, 3.4, 4.4, 5.3, 6.2];
const CLASS_WEIGHT = 0.3;
const UNSEEN_COUNT = 0.2;
const BOUND_QUANTILE = 0.2;
/** A verbal expression is matched in the infinitive only. */
const INFINITIVE_SHARE = 0.3;
/** The words of "de la" or "il y a" often follow each other without forming the expression. */
const MAXIMUM_EXPRESSION_FREQUENCY = 5;
const GRAMMATICAL_LEMMAS = new Set(['être', 'avoir', 'pas', 'plus', 'bien', 'ne']);

/**
 * Each form bounds an entry's count by its own count over its expected share. A low quantile of the
 * bounds ignores the forms that belong mostly to other words: "minutes" does not inflate "minuter".
 */
function estimateCount(shares: [string, number][], counts: CorpusCounts): number {
  const bounds = shares
    .map(([form, share]) => ({
      share,
      count: (counts.getCount(form) + UNSEEN_COUNT * share) / share,
    }))
    .sort((first, second) => first.count - second.count);
  let cumulativeShare = 0;
  return (
    bounds.find(({ share }) => (cumulativeShare += share) >= BOUND_QUANTILE)?.count ?? UNSEEN_COUNT
  );
}

/** Tells apart the entries that counts cannot, since they have the same forms. */
function estimatePlausibility(entry: MergedEntry, morphology: Morphology): number {
  const isGrammatical =
    isFunctionWord(entry) || (GRAMMATICAL_LEMMAS.has(entry.lemma) && entry.partOfSpeech !== 'noun');
  if (entry.edited && isGrammatical) return 60;
  const currentSenses = listSenses(entry).filter((sense) => !isMarginal(sense));
  const richness = Math.min(1, (currentSenses.length + 0.2) / 6);
  if (entry.edited) return 2 + richness;
  const isAttested =
    morphology.findRecords(entry).length > 0 || morphology.findForms(entry).length > 0;
  return isAttested ? richness : richness / 8;
}

function estimatePriorFrequency(entry: MergedEntry, morphology: Morphology): number | undefined {
  const classes = morphology.findRecords(entry).map((record) => record.frequencyClass);
  if (classes.length > 0) return CLASS_FREQUENCIES[Math.max(...classes)];
  return undefined;
}

/** Separates the words that no corpus has: the better documented, the better known. */
function estimateUnseenCount(entry: MergedEntry): number {
  const exampleCount = listSenses(entry).reduce((sum, sense) => sum + sense.examples.length, 0);
  return (
    UNSEEN_COUNT *
    (entry.edited ? 10 : 1) *
    (entry.frequencyBand === null ? 1 : 2) *
    (1 + Math.min(exampleCount, 4) / 4)
  );
}

function roundFrequency(frequency: number): number {
  return Math.max(0, Math.round(frequency * 100) / 100);
}

/** Shares each form's count between its entries, then derives the Zipf frequencies. */
export function rateEntries(
  entries: MergedEntry[],
  counts: CorpusCounts,
  morphology: Morphology,
): RatedEntry[] {
  const totalClaims = new Map<string, number>();
  const candidates = entries.map((entry) => {
    const shares = estimateFormShares(entry);
    const claim = estimateCount(shares, counts) * estimatePlausibility(entry, morphology);
    for (const [form, share] of shares) {
      if (counts.getCount(form) > 0) incrementCount(totalClaims, form, claim * share);
    }
    return { entry, shares, claim };
  });

  return candidates.map(({ entry, shares, claim }) => {
    const unseenCount = estimateUnseenCount(entry);
    const formCounts = shares.map(([form, share]): [string, number] => [
      form,
      (counts.getCount(form) * claim * share) / (totalClaims.get(form) ?? 1) + unseenCount * share,
    ]);
    const count = formCounts.reduce((sum, [, formCount]) => sum + formCount, 0);
    const isVerbalExpression = entry.kind === 'expression' && entry.partOfSpeech === 'verb';
    const corpusFrequency = counts.convertToZipf(
      isVerbalExpression && count > 2 * unseenCount ? count / INFINITIVE_SHARE : count,
    );
    const priorFrequency = estimatePriorFrequency(entry, morphology) ?? corpusFrequency;
    const frequency = Math.min(
      corpusFrequency + CLASS_WEIGHT * (priorFrequency - corpusFrequency),
      entry.kind === 'expression' ? MAXIMUM_EXPRESSION_FREQUENCY : Infinity,
    );
    const { spellings: _spellings, ...rest } = entry;
    return {
      ...rest,
      frequency: roundFrequency(frequency),
      forms: new Map(
        formCounts.map(([form, formCount]) => [
          form,
          roundFrequency(frequency + Math.log10(formCount / count)),
        ]),
      ),
    };
  });
}
