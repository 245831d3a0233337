import { incrementCount } from '../collections';

const TOKEN_PATTERN = /[A-Za-zÀ-ÖØ-öø-ÿŒœŸ]+’?|[-.,;:!?…«—–\n]/g;
const SENTENCE_BOUNDARIES = new Set(['.', '!', '?', '…', '«', '—', '–', ':', '\n']);

interface PhraseNode {
  count: number;
  children: Map<string, PhraseNode> | null;
}

function splitTokens(text: string): string[] {
  return text.replaceAll("'", '’').match(TOKEN_PATTERN) ?? [];
}

function isSingleToken(form: string): boolean {
  return /^\p{L}+’?$/u.test(form);
}

/** Counts every word of a corpus, and the forms of several words that it was given. */
export class CorpusCounts {
  tokenCount = 0;
  private readonly wordCounts = new Map<string, number>();
  private readonly phraseRoot: PhraseNode = { count: 0, children: null };
  private readonly phraseNodes = new Map<string, PhraseNode>();

  constructor(forms: Iterable<string>) {
    for (const form of forms) {
      // Tokens ignore digits, so "2e" would be counted as "e".
      if (isSingleToken(form) || /\d/.test(form)) continue;
      const tokens = splitTokens(form);
      if (tokens.length > 1 && !/^-|-$/.test(form))
        this.phraseNodes.set(form, this.insertPhrase(tokens));
    }
  }

  /** A capital counts as lower case at the start of a sentence. */
  addText(text: string, weight = 1): void {
    const tokens = splitTokens(text);
    let isSentenceStart = true;
    for (let index = 0; index < tokens.length; index++) {
      const token = tokens[index] ?? '';
      tokens[index] = isSentenceStart ? token.toLowerCase() : token;
      isSentenceStart = token.length === 1 && SENTENCE_BOUNDARIES.has(token);
    }
    tokens.forEach((token, start) => {
      incrementCount(this.wordCounts, token, weight);
      let node = this.phraseRoot.children?.get(token);
      for (let index = start + 1; node; index++) {
        node.count += weight;
        node = node.children?.get(tokens[index] ?? '');
      }
    });
    this.tokenCount += tokens.length * weight;
  }

  getCount(form: string): number {
    return this.wordCounts.get(form) ?? this.phraseNodes.get(form)?.count ?? 0;
  }

  /** Returns log10 of the occurrences per billion tokens. */
  convertToZipf(count: number): number {
    return Math.log10((count / Math.max(this.tokenCount, 1e6)) * 1e9);
  }

  private insertPhrase(tokens: string[]): PhraseNode {
    let node = this.phraseRoot;
    for (const token of tokens) {
      node.children ??= new Map();
      const child = node.children.get(token) ?? { count: 0, children: null };
      node.children.set(token, child);
      node = child;
    }
    return node;
  }
}
