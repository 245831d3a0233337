import sortBy from 'lodash/sortBy';
import { appendToGroup } from '../collections';
import type { LexiconEntry } from '../lexicon/types';
import type { StageContext } from '../pipeline/types';
import { getMainRegister } from '../relations/registers';
import { findMainWords } from './findMainWords';
import { HEADINGS, selectHeading } from './headings';

const HEADING_ORDER: string[] = Object.values(HEADINGS);

interface ListedExpression {
  expression: LexiconEntry;
  heading: string;
}

/** Lists each expression under its main words, the most frequent first within a heading. */
export function writeExpressions({ lexicon, writer }: StageContext): void {
  const proverbs = new Set(
    lexicon.entries.flatMap(({ links }) => links?.proverbs.map(({ word }) => word) ?? []),
  );
  const expressionsByWord = new Map<LexiconEntry, ListedExpression[]>();
  for (const expression of lexicon.entries) {
    if (expression.kind !== 'expression') continue;
    const heading = selectHeading(expression, proverbs);
    const isSlur = getMainRegister(expression) === 'injur.';
    for (const word of findMainWords(expression, lexicon)) {
      if (!isSlur || word.isOffensive)
        appendToGroup(expressionsByWord, word, { expression, heading });
    }
  }
  for (const [word, items] of expressionsByWord) {
    const sortedItems = sortBy(items, ({ heading }) => HEADING_ORDER.indexOf(heading));
    for (const [position, { expression, heading }] of sortedItems.entries()) {
      writer.insertRow('expressions', {
        entry_key: word.key,
        position,
        heading_key: writer.internHeading(heading),
        expression_key: expression.key,
        source_key: writer.getSourceKey(expression.sections[0]?.source ?? 'lutrin'),
      });
    }
  }
}
