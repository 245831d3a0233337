import upperFirst from 'lodash/upperFirst';
import type { Gender } from '../lexicon/types';

const TOKEN_PATTERN = /[A-Za-zÀ-ÖØ-öø-ÿŒœŸ]+’?|[-.,;:!?…«—–\n]/g;
const SINGLE_TOKEN_PATTERN = /^[A-Za-zÀ-ÖØ-öø-ÿŒœŸ]+’?$/;
/** Keeps the scale meaningful when the examples are the only corpus. */
const MINIMUM_TOKEN_COUNT = 200_000;
const SENTENCE_BOUNDARIES = ['.', '!', '?', '…', '«', '—', '–', ':', '\n'];
const DETERMINERS: Record<Gender, string[]> = {
  masculine: 'le un du au cet'.split(' '),
  feminine: 'la une cette ma ta sa'.split(' '),
  both: 'l’ les des aux ces mon mes ton tes son ses notre nos votre vos leurs chaque'.split(' '),
};

/** A token, or the last token of a phrase. */
interface TokenNode {
  /** For a single token, leaves out the starts of sentences, where case is not significant. */
  count: number;
  sentenceStartCount: number;
  /** By the gender of the determiner. */
  afterDeterminerCounts: Record<Gender, number>;
  /** A determiner's role is its gender. */
  role: 'boundary' | Gender | null;
  children: Map<string, TokenNode> | null;
}

function splitTokens(text: string): string[] {
  return text.replaceAll("'", '’').match(TOKEN_PATTERN) ?? [];
}

function obtainNode(nodes: Map<string, TokenNode>, token: string): TokenNode {
  let node = nodes.get(token);
  if (!node) {
    node = {
      count: 0,
      sentenceStartCount: 0,
      afterDeterminerCounts: { masculine: 0, feminine: 0, both: 0 },
      role: null,
      children: null,
    };
    nodes.set(token, node);
  }
  return node;
}

/** Counts every word of a corpus, and the forms of several words that it was given. */
export class CorpusCounts {
  private tokenCount = 0;
  private readonly wordNodes = new Map<string, TokenNode>();
  private readonly phraseNodes = new Map<string, TokenNode>();

  constructor(forms: Iterable<string>) {
    for (const token of SENTENCE_BOUNDARIES) obtainNode(this.wordNodes, token).role = 'boundary';
    for (const [gender, tokens] of Object.entries(DETERMINERS)) {
      for (const token of tokens) obtainNode(this.wordNodes, token).role = gender as Gender;
    }
    for (const form of forms) {
      // Tokens ignore digits, and an affix is not a word of the corpus.
      if (SINGLE_TOKEN_PATTERN.test(form) || /\d|^-|-$/.test(form)) continue;
      const [firstToken, ...otherTokens] = splitTokens(form);
      if (!firstToken || otherTokens.length === 0) continue;
      const lastNode = otherTokens.reduce(
        (node, token) => obtainNode((node.children ??= new Map()), token),
        obtainNode(this.wordNodes, firstToken),
      );
      this.phraseNodes.set(form, lastNode);
    }
  }

  addText(text: string, weight = 1): void {
    const tokens = splitTokens(text);
    let previousRole: TokenNode['role'] = 'boundary';
    tokens.forEach((token, start) => {
      const isSentenceStart = previousRole === 'boundary';
      const gender = previousRole === 'boundary' ? null : previousRole;
      const wordNode = obtainNode(this.wordNodes, isSentenceStart ? token.toLowerCase() : token);
      if (isSentenceStart) wordNode.sentenceStartCount += weight;
      else wordNode.count += weight;
      if (gender) wordNode.afterDeterminerCounts[gender] += weight;

      let phraseNode = wordNode.children?.get(tokens[start + 1] ?? '');
      for (let index = start + 2; phraseNode; index++) {
        phraseNode.count += weight;
        if (gender) phraseNode.afterDeterminerCounts[gender] += weight;
        phraseNode = phraseNode.children?.get(tokens[index] ?? '');
      }
      previousRole = wordNode.role;
    });
    this.tokenCount += tokens.length * weight;
  }

  /** The starts of sentences are shared between "pierre" and "Pierre" like their other occurrences. */
  getCount(form: string): number {
    const node = this.findNode(form);
    if (!node) return 0;
    const lowerCaseNode = this.wordNodes.get(form.toLowerCase());
    if (!lowerCaseNode?.sentenceStartCount) return node.count;
    const capitalizedCount = this.wordNodes.get(upperFirst(form.toLowerCase()))?.count ?? 0;
    const smoothedCount = node === lowerCaseNode ? node.count + 1 : node.count;
    const share = Math.min(1, smoothedCount / (lowerCaseNode.count + 1 + capitalizedCount));
    return node.count + lowerCaseNode.sentenceStartCount * share;
  }

  getAfterDeterminerCount(form: string): number {
    const counts = this.findNode(form)?.afterDeterminerCounts;
    return counts ? counts.masculine + counts.feminine + counts.both : 0;
  }

  /** Returns the share of the gendered determiners before `form` that have `gender`: 1 if there is none. */
  getGenderShare(form: string, gender: Gender | null): number {
    const counts = this.findNode(form)?.afterDeterminerCounts;
    if (!counts || gender === null || gender === 'both') return 1;
    return (counts[gender] + 1) / (counts.masculine + counts.feminine + 1);
  }

  /** Returns log10 of the occurrences per billion tokens. */
  convertToZipf(count: number): number {
    return Math.log10((count / Math.max(this.tokenCount, MINIMUM_TOKEN_COUNT)) * 1e9);
  }

  private findNode(form: string): TokenNode | undefined {
    return this.wordNodes.get(form) ?? this.phraseNodes.get(form);
  }
}
