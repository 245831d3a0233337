import { cleanText } from '@lutrin/lexicon';
import type { PartOfSpeech } from '@lutrin/lexicon';
import { appendToGroup } from '../collections';
import { stripReflexivePronoun } from './categories';
import type { LexiconEntry } from './types';

function filterByPartOfSpeech(
  entries: LexiconEntry[] = [],
  partOfSpeech?: PartOfSpeech,
): LexiconEntry[] {
  return partOfSpeech ? entries.filter((entry) => entry.partOfSpeech === partOfSpeech) : entries;
}

/** The merged entries. Lookups respect case and accents, and accept either apostrophe. */
export class Lexicon {
  /** In key order: `entries[key - 1]`. */
  readonly entries: LexiconEntry[];
  private readonly entriesByLemma = new Map<string, LexiconEntry[]>();
  private readonly entriesByForm = new Map<string, LexiconEntry[]>();

  constructor(entries: LexiconEntry[]) {
    this.entries = entries;
    for (const entry of entries) {
      appendToGroup(this.entriesByLemma, entry.lemma, entry);
      for (const form of entry.forms.keys()) appendToGroup(this.entriesByForm, form, entry);
    }
    for (const [form, group] of this.entriesByForm) {
      group.sort((first, second) => (second.forms.get(form) ?? 0) - (first.forms.get(form) ?? 0));
    }
  }

  /** Most frequent first. */
  findByLemma(lemma: string, partOfSpeech?: PartOfSpeech): LexiconEntry[] {
    const entries = this.entriesByLemma.get(lemma) ?? this.entriesByLemma.get(cleanText(lemma));
    return filterByPartOfSpeech(entries, partOfSpeech);
  }

  /** The most probable entry for this form first. */
  findByForm(form: string, partOfSpeech?: PartOfSpeech): LexiconEntry[] {
    const entries = this.entriesByForm.get(form) ?? this.entriesByForm.get(cleanText(form));
    return filterByPartOfSpeech(entries, partOfSpeech);
  }

  /** Returns the entry that a link opens: by lemma, as a pronominal verb, then by form. */
  findLinkTarget(word: string, partOfSpeech?: PartOfSpeech): LexiconEntry | undefined {
    const infinitive = stripReflexivePronoun(cleanText(word));
    const acceptsVerb = infinitive !== null && (partOfSpeech ?? 'verb') === 'verb';
    return (
      this.findByLemma(word, partOfSpeech)[0] ??
      (acceptsVerb ? this.findByLemma(infinitive, 'verb')[0] : undefined) ??
      this.findByForm(word, partOfSpeech)[0]
    );
  }
}
