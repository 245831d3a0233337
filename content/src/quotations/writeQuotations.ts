import type { TextRange } from '@lutrin/lexicon';
import { appendToGroup } from '../collections';
import { isFunctionWord } from '../lexicon/categories';
import { isGroupNoun } from '../lexicon/sensitiveWords';
import type { LexiconEntry } from '../lexicon/types';
import type { StageContext } from '../pipeline/types';
import {
  collectLittreQuotations,
  collectWiktionaryQuotations,
  type SourceQuotation,
} from './collectQuotations';
import { computeReadingPenalty } from './readability';
import { createWordSplitter, type QuotedWord } from './words';

interface Candidate {
  quotation: SourceQuotation;
  highlight: TextRange;
  penalty: number;
}

const MAX_QUOTATION_COUNT = 100;
/** An entry with fewer quotations borrows readable ones that its sources put under other words. */
const SUFFICIENT_QUOTATION_COUNT = 15;
/** Littré's classics outnumber modern prose under common words, so those borrow a few too. */
const MIN_BORROWED_COUNT = 5;
const MAX_BORROWED_PENALTY = 75;
const CLASSICAL_LANGUAGE_PENALTY = 20;
const CONTEXT_WORD_COUNT = 3;

function getRange({ start, text }: QuotedWord): TextRange {
  return [start, start + text.length];
}

/** A slur or a group's name is quoted only under itself, and never from Littré's authors. */
function isAcceptable({ entry, source }: SourceQuotation, words: QuotedWord[]): boolean {
  return words.every(
    ({ profile }) =>
      !profile.isSensitive || (source !== 'littre' && profile.entries.includes(entry)),
  );
}

function listLowerCaseWords(text: string): string[] {
  return text.toLowerCase().match(/\p{L}+/gu) ?? [];
}

/** Sources cut one passage in several ways, so duplicates are told by the words around the headword. */
function getDuplicateKey({ quotation: { text }, highlight: [start] }: Candidate): string {
  const before = listLowerCaseWords(text.slice(0, start));
  const after = listLowerCaseWords(text.slice(start));
  return [...before.slice(-CONTEXT_WORD_COUNT), ...after.slice(0, CONTEXT_WORD_COUNT)].join(' ');
}

function selectCandidates(own: Candidate[], borrowed: Candidate[]): Candidate[] {
  const selected = new Map<string, Candidate>();
  const texts = new Set<string>();
  function addCandidates(candidates: Candidate[], limit: number): void {
    for (const candidate of candidates.sort((first, second) => first.penalty - second.penalty)) {
      if (selected.size >= limit) break;
      const key = getDuplicateKey(candidate);
      const { text } = candidate.quotation;
      if (selected.has(key) || texts.has(text)) continue;
      selected.set(key, candidate);
      texts.add(text);
    }
  }
  addCandidates(own, MAX_QUOTATION_COUNT);
  addCandidates(borrowed, Math.max(SUFFICIENT_QUOTATION_COUNT, selected.size + MIN_BORROWED_COUNT));
  return [...selected.values()].sort((first, second) => first.penalty - second.penalty);
}

function listBorrowingEntries(words: QuotedWord[]): [LexiconEntry, QuotedWord][] {
  if (words.some(({ profile }) => profile.isSensitive)) return [];
  return words.flatMap((word): [LexiconEntry, QuotedWord][] => {
    const entry = word.profile.dominantEntry;
    const isPlainWord = word.text.length > 2 && word.text === word.text.toLowerCase();
    return entry && isPlainWord && !isFunctionWord(entry) ? [[entry, word]] : [];
  });
}

export function writeQuotations(context: StageContext): void {
  const { lexicon, writer } = context;
  const splitWords = createWordSplitter(lexicon);
  const own = new Map<LexiconEntry, Candidate[]>();
  const borrowed = new Map<LexiconEntry, Candidate[]>();
  for (const quotation of [
    ...collectWiktionaryQuotations(context),
    ...collectLittreQuotations(context, splitWords),
  ]) {
    const words = splitWords(quotation.text);
    const readingPenalty = computeReadingPenalty(quotation.text, words);
    if (readingPenalty === null || !isAcceptable(quotation, words)) continue;
    const penalty =
      readingPenalty + (quotation.source === 'littre' ? CLASSICAL_LANGUAGE_PENALTY : 0);
    const headword = words.find(({ profile }) => profile.entries.includes(quotation.entry));
    const highlight = quotation.highlight ?? (headword && getRange(headword));
    if (highlight) appendToGroup(own, quotation.entry, { quotation, highlight, penalty });
    if (penalty > MAX_BORROWED_PENALTY || quotation.entry.isOffensive) continue;
    for (const [entry, word] of listBorrowingEntries(words)) {
      appendToGroup(borrowed, entry, { quotation, highlight: getRange(word), penalty });
    }
  }
  for (const entry of lexicon.entries) {
    if (isGroupNoun(entry)) continue;
    const candidates = selectCandidates(own.get(entry) ?? [], borrowed.get(entry) ?? []);
    candidates.forEach(({ quotation: { text, citation, source }, highlight }, position) =>
      writer.insertRow('quotations', {
        entry_key: entry.key,
        position,
        sentence_key: writer.internSentence(text),
        highlight_start: highlight[0],
        highlight_end: highlight[1],
        citation_key: writer.internCitation(citation.author, citation.work),
        source_key: writer.getSourceKey(source),
      }),
    );
  }
}
