import { cleanText, normalizeText } from '@lutrin/lexicon';
import type { PartOfSpeech } from '@lutrin/lexicon';
import { PRONOMINAL_VERB_CATEGORY, stripReflexivePronoun } from '../lexicon/categories';
import type { Lexicon } from '../lexicon/Lexicon';
import { listSenses } from '../lexicon/sections';
import type { LexiconEntry, LexiconSense } from '../lexicon/types';

/** An entry, or the pronominal use of a verb: "tromper" and "se tromper" have different synonyms. */
export interface Term {
  entry: LexiconEntry;
  text: string;
  /** In display order. The edited senses come first. */
  senses: LexiconSense[];
}

function formatPronominalVerb({ lemma, verbProfile }: LexiconEntry): string {
  if (verbProfile?.hasPronominalEn) return `s’en ${lemma}`;
  const isElided = /^[aeiouyh]/.test(normalizeText(lemma)) && !verbProfile?.hasAspiratedH;
  return `${isElided ? 's’' : 'se '}${lemma}`;
}

function createTerms(entry: LexiconEntry): Term[] {
  const senses = listSenses(entry);
  if (entry.partOfSpeech !== 'verb' || entry.kind !== 'word') {
    return [{ entry, text: entry.lemma, senses }];
  }
  const text = formatPronominalVerb(entry);
  if (entry.verbProfile?.pronominal === 'always') return [{ entry, text, senses }];
  const pronominalSenses = new Set([
    ...senses.filter(({ labels }) => labels.includes('pronominal')),
    ...entry.sections.flatMap((section) =>
      section.category === PRONOMINAL_VERB_CATEGORY ? section.senses : [],
    ),
  ]);
  const plainSenses = senses.filter((sense) => !pronominalSenses.has(sense));
  if (plainSenses.length === 0) return [{ entry, text, senses }];
  return [
    { entry, text: entry.lemma, senses: plainSenses },
    { entry, text, senses: [...pronominalSenses] },
  ];
}

export class TermIndex {
  readonly terms: Term[];
  /** Indexed by key, from 0. */
  private readonly termsByEntry: Term[][];

  constructor(private readonly lexicon: Lexicon) {
    this.termsByEntry = lexicon.entries.map(createTerms);
    this.terms = this.termsByEntry.flat();
  }

  /** Returns the plain term, then the pronominal term of a verb that has both. */
  listTerms(entry: LexiconEntry): Term[] {
    return this.termsByEntry[entry.key - 1] ?? [];
  }

  getTerm(entry: LexiconEntry, isPronominal = false): Term {
    const term = this.listTerms(entry).at(isPronominal ? -1 : 0);
    if (!term) throw new Error(`Entry "${entry.lemma}" is not in the lexicon`);
    return term;
  }

  /** Returns the terms whose lemma or pronominal infinitive is `word`, most frequent first. */
  findTerms(word: string, partOfSpeech?: PartOfSpeech): Term[] {
    const infinitive = /^s[e'’]/.test(word) ? stripReflexivePronoun(cleanText(word)) : null;
    const verbs = infinitive ? this.lexicon.findByLemma(infinitive, 'verb') : [];
    if (verbs.length > 0 && (partOfSpeech ?? 'verb') === 'verb') {
      return verbs.map((entry) => this.getTerm(entry, true));
    }
    return this.lexicon.findByLemma(word, partOfSpeech).map((entry) => this.getTerm(entry));
  }

  /** Like `findTerms`, but also accepts an inflected form and prefers `partOfSpeech` to others. */
  findClosestTerms(word: string, partOfSpeech?: PartOfSpeech): Term[] {
    for (const candidate of [partOfSpeech, undefined]) {
      const terms = this.findTerms(word, candidate);
      if (terms.length > 0) return terms;
      const entry = this.lexicon.findLinkTarget(word, candidate);
      if (entry) return [this.getTerm(entry)];
    }
    return [];
  }
}
