import type { Homograph } from '@lutrin/lexicon';

/** Returns the label that tells `entry` apart from the entry `currentLemma` in a selector. */
export function formatAlternative(entry: Homograph, currentLemma: string): string {
  const label = entry.qualifier ?? entry.category;
  return entry.lemma === currentLemma ? label : `${entry.lemma}, ${label}`;
}
