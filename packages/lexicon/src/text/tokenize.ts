export interface Token {
  text: string;
  start: number;
  isWord: boolean;
}

const WORD_PATTERN = /\p{L}[\p{L}\p{M}]*(?:['’\-‑][\p{L}\p{M}]+)*/gu;

/** Splits `text` into words and separators. A word keeps its elisions and hyphens. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  let offset = 0;
  for (const match of text.matchAll(WORD_PATTERN)) {
    if (match.index > offset) {
      tokens.push({ text: text.slice(offset, match.index), start: offset, isWord: false });
    }
    tokens.push({ text: match[0], start: match.index, isWord: true });
    offset = match.index + match[0].length;
  }
  if (offset < text.length) tokens.push({ text: text.slice(offset), start: offset, isWord: false });
  return tokens;
}
