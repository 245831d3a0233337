import { modernizeText } from '../littre/modernizeText';
import type { WordSplitter } from './words';

const MIN_LINE_LENGTH = 18;
const SENTENCE_END_PATTERN = /[.!?…:»\]-]\s?$|[’[(«]\s?$/;

/**
 * Littré omits the final period, and runs verse together with only the capitals to show the lines.
 * A capitalized noun or adjective may be a name (*Dieu*, *Romain*), so it starts no line.
 */
export function formatLittreQuotation(source: string, splitWords: WordSplitter): string {
  const text = modernizeText(source).replace(/[,;:\s]+$/, '');
  const lines: string[] = [];
  let lineStart = 0;
  for (const { text: word, start, profile } of splitWords(text)) {
    if (start - lineStart < MIN_LINE_LENGTH || !/^\p{Lu}\p{Ll}*$/u.test(word)) continue;
    const partOfSpeech = profile.entries[0]?.partOfSpeech;
    const isElided = text[start + word.length] === '’';
    const mayBeName = !partOfSpeech || partOfSpeech === 'noun' || partOfSpeech === 'adjective';
    const precedesName = /^ \p{Lu}/u.test(text.slice(start + word.length)) && /^L[ae]$/.test(word);
    const line = text.slice(lineStart, start);
    if ((mayBeName && !isElided) || precedesName || SENTENCE_END_PATTERN.test(line)) continue;
    lines.push(line.trimEnd());
    lineStart = start;
  }
  const verse = [...lines, text.slice(lineStart)].join('\u00a0/ ');
  return /[.!?…»]$/.test(verse) ? verse : `${verse}.`;
}
