import { tokenizeText } from '@lutrin/lexicon';
import unescape from 'lodash/unescape';
import type { HtmlNode } from 'react-native-htmlview';

export interface Run {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  isLiteral?: boolean;
  articleId?: number;
}

/** A word or a separator. It has several runs when its style changes midway, as in "mang**ées**". */
export interface StyledToken {
  text: string;
  isWord: boolean;
  runs: Run[];
}

function flattenNodes(nodes: HtmlNode[], marks: Omit<Run, 'text'>): Run[] {
  return nodes.flatMap(({ type, name, data, attribs, children = [] }) => {
    if (type === 'text') return { ...marks, text: unescape(data) };
    if (name === 'br') return { ...marks, text: '\n' };
    return flattenNodes(children, {
      isBold: marks.isBold || name === 'strong',
      isItalic: marks.isItalic || name === 'em',
      isLiteral: marks.isLiteral || name === 'code',
      articleId: name === 'a' ? Number(attribs?.href) : marks.articleId,
    });
  });
}

export function createStyledTokens(nodes: HtmlNode[]): StyledToken[] {
  let offset = 0;
  const runs = flattenNodes(nodes, {}).map((run) => ({
    run,
    start: offset,
    end: (offset += run.text.length),
  }));
  return tokenizeText(runs.map(({ run }) => run.text).join('')).map(({ text, start, isWord }) => {
    const end = start + text.length;
    const overlappingRuns = runs.filter((range) => range.start < end && range.end > start);
    return {
      text,
      isWord,
      runs: overlappingRuns.map((range) => ({
        ...range.run,
        text: range.run.text.slice(Math.max(0, start - range.start), end - range.start),
      })),
    };
  });
}
