import type { Lexicon } from '../lexicon/Lexicon';
import { SENSITIVE_LEMMAS } from '../lexicon/sensitiveWords';
import type { LexiconEntry } from '../lexicon/types';

export interface WordProfile {
  /** The entries that have this form, the most probable first. */
  entries: LexiconEntry[];
  /** Set when the form almost always belongs to that entry. */
  dominantEntry: LexiconEntry | null;
  isSensitive: boolean;
}

export interface QuotedWord {
  text: string;
  start: number;
  profile: WordProfile;
}

export type WordSplitter = (text: string) => QuotedWord[];

const WORD_PATTERN = /\p{L}+(?:-\p{L}+)*/gu;
/** On the Zipf scale: thirty times as frequent. */
const DOMINANCE_MARGIN = 1.5;

function findDominantEntry(form: string, [first, second]: LexiconEntry[]): LexiconEntry | null {
  if (!first || !second) return first ?? null;
  const margin = (first.forms.get(form) ?? 0) - (second.forms.get(form) ?? 0);
  return margin >= DOMINANCE_MARGIN ? first : null;
}

export function createWordSplitter(lexicon: Lexicon): WordSplitter {
  const profiles = new Map<string, WordProfile>();
  function getProfile(word: string): WordProfile {
    let profile = profiles.get(word);
    if (!profile) {
      const form = word.toLowerCase();
      const entries = lexicon.findByForm(form);
      const isSensitive =
        entries[0]?.isOffensive || SENSITIVE_LEMMAS.has(entries[0]?.lemma ?? form);
      profile = { entries, dominantEntry: findDominantEntry(form, entries), isSensitive };
      profiles.set(word, profile);
    }
    return profile;
  }
  return (text) =>
    Array.from(text.matchAll(WORD_PATTERN), (match) => ({
      text: match[0],
      start: match.index,
      profile: getProfile(match[0]),
    }));
}
