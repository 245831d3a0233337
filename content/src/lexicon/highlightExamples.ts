import { tokenizeText } from '@lutrin/lexicon';
import type { TextRange } from '@lutrin/lexicon';
import { listSenses } from './sections';
import type { MergedEntry } from './types';

/** Finds a spelling as a whole token, or as one part of "l’erreur" or "dit-il". */
function findWordRange(text: string, spellings: Set<string>): TextRange | null {
  for (const token of tokenizeText(text)) {
    if (!token.isWord) continue;
    const parts = [{ 0: token.text, index: 0 }, ...token.text.matchAll(/[^’-]+’?/g)];
    const match = parts.find(
      (part) => spellings.has(part[0]) || spellings.has(part[0].toLowerCase()),
    );
    if (match) return [token.start + match.index, token.start + match.index + match[0].length];
  }
  return null;
}

function findPhraseRange(text: string, spellings: Set<string>): TextRange | null {
  const lowerCaseText = text.toLowerCase();
  const longestFirst = [...spellings].sort((first, second) => second.length - first.length);
  for (const spelling of longestFirst) {
    const start = lowerCaseText.indexOf(spelling.toLowerCase());
    if (start >= 0) return [start, start + spelling.length];
  }
  return null;
}

/** Marks the headword in the examples whose source does not. */
export function highlightExamples(entry: MergedEntry): void {
  const findRange = entry.kind === 'expression' ? findPhraseRange : findWordRange;
  for (const example of listSenses(entry).flatMap((sense) => sense.examples)) {
    example.highlight ??= findRange(example.text, entry.spellings);
  }
}
