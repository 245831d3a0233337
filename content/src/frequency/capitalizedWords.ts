import type { MergedEntry, ProperNoun } from '../lexicon/types';
import type { CorpusCounts } from './CorpusCounts';

const CAPITALIZED_FORM_PATTERN = /^\p{Lu}(?:\p{Ll}|$)/u;
/** On the Zipf scale. */
const NAME_MARGIN = 0.3;
const KNOWN_NAME_FREQUENCY = 2.5;

/**
 * Returns the occurrences of `form` that may belong to `entry`. A capitalized form is mostly a name
 * or an initial, so only a noun claims it, and only after a determiner: "un Français", not "Robert".
 */
export function countOwnUses(entry: MergedEntry, form: string, counts: CorpusCounts): number {
  if (entry.edited || entry.kind === 'expression' || !CAPITALIZED_FORM_PATTERN.test(form))
    return counts.getCount(form);
  return entry.partOfSpeech === 'noun' ? counts.getAfterDeterminerCount(form) : 0;
}

/** Returns a function that keeps a word under the well-known names that it is spelled like: "Suisse". */
export function createFrequencyLimiter(properNouns: ProperNoun[]): (entry: MergedEntry) => number {
  const limits = new Map<string, number>();
  for (const { lemma, forms, frequency } of properNouns) {
    if (frequency < KNOWN_NAME_FREQUENCY) continue;
    for (const form of [lemma, ...forms].filter((name) => CAPITALIZED_FORM_PATTERN.test(name)))
      limits.set(form, Math.min(limits.get(form) ?? Infinity, frequency - NAME_MARGIN));
  }
  return ({ lemma, edited }) => (edited ? undefined : limits.get(lemma)) ?? Infinity;
}
