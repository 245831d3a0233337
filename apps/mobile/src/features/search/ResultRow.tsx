import type { EntryRow } from '@lutrin/lexicon';
import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';
import { WordRow } from '../../components';
import { createStyles, fonts } from '../../theme';
import { findMatchRange } from './resultItems';

interface ResultRowProps {
  row: EntryRow;
  query: string;
  isSelected: boolean;
  onSelect(row: EntryRow): void;
}

export const ResultRow = memo(function ResultRow({
  row,
  query,
  isSelected,
  onSelect,
}: ResultRowProps): ReactElement {
  const styles = useStyles();
  const { lemma, matchedForm } = row;
  const matchedText = matchedForm ?? lemma;
  const [start, end] = findMatchRange(matchedText, query) ?? [0, 0];
  return (
    <WordRow
      title={matchedForm ? `${matchedForm} → ${lemma}` : lemma}
      styledTitle={
        <>
          {matchedText.slice(0, start)}
          <Text style={styles.match}>{matchedText.slice(start, end)}</Text>
          {matchedText.slice(end)}
          {matchedForm && <Text style={styles.arrow}> → </Text>}
          {matchedForm && lemma}
        </>
      }
      category={row.category}
      description={row.definition}
      isSelected={isSelected}
      onPress={() => onSelect(row)}
    />
  );
});

const useStyles = createStyles(({ colors, typography }) => ({
  match: { fontFamily: fonts.serifBold },
  arrow: {
    fontFamily: fonts.sans,
    fontSize: typography.label.fontSize,
    color: colors.textTertiary,
  },
}));
