import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import type { Lexicon } from '../lexicon/Lexicon';
import type { LexiconEntry } from '../lexicon/types';
import { TEXT_DIRECTORY } from '../paths';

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

const SENSITIVE_WORDS_PATH = join(TEXT_DIRECTORY, 'cooccurrences/data/sensitive.yaml');
const WORD_PATTERN = /\p{L}+(?:-\p{L}+)*/gu;
/** On the Zipf scale: thirty times as frequent. */
const DOMINANCE_MARGIN = 1.5;

function readSensitiveLemmas(): Set<string> {
  const { blocked, groups } = z
    .object({ blocked: z.string(), groups: z.string() })
    .parse(parse(readFileSync(SENSITIVE_WORDS_PATH, 'utf8')));
  return new Set(`${blocked} ${groups}`.split(' '));
}

function findDominantEntry(form: string, [first, second]: LexiconEntry[]): LexiconEntry | null {
  if (!first || !second) return first ?? null;
  const margin = (first.forms.get(form) ?? 0) - (second.forms.get(form) ?? 0);
  return margin >= DOMINANCE_MARGIN ? first : null;
}

export function createWordSplitter(lexicon: Lexicon): WordSplitter {
  const sensitiveLemmas = readSensitiveLemmas();
  const profiles = new Map<string, WordProfile>();
  function getProfile(word: string): WordProfile {
    let profile = profiles.get(word);
    if (!profile) {
      const form = word.toLowerCase();
      const entries = lexicon.findByForm(form);
      const isSensitive = entries[0]?.isOffensive || sensitiveLemmas.has(entries[0]?.lemma ?? form);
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
