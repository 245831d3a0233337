import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import type { MergedEntry } from './types';

/**
 * Gives an edited entry that no source has the pronunciation on which its homographs agree.
 * Verbs are left out, since an infinitive and a loanword differ: "reporter".
 */
export function sharePronunciations(entries: MergedEntry[]): void {
  const candidates = entries.filter(({ partOfSpeech }) => partOfSpeech !== 'verb');
  const homographsByLemma = groupBy(candidates, 'lemma');
  for (const entry of candidates) {
    if (!entry.edited || entry.ipa !== null) continue;
    const [ipa = null, otherIpa] = uniq(
      homographsByLemma[entry.lemma]?.flatMap((homograph) => homograph.ipa ?? []),
    );
    if (otherIpa === undefined) entry.ipa = ipa;
  }
}
