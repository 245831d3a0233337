import type { Quotation } from '@lutrin/lexicon';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components';
import { borderWidths, createStyles, spacing } from '../../../theme';
import { TappableText, TappableWords } from '../../lookup';
import { PageList } from './PageList';
import type { ViewProps } from './viewProps';

export function QuotationsView({ page }: ViewProps<'quotations'>): ReactElement {
  const rows = page.quotations.map((quotation, index) => (
    <QuotationRow key={index} quotation={quotation} isFirst={index === 0} />
  ));
  return <PageList rows={rows} sources={page.sources} />;
}

function QuotationRow({
  quotation: { text, highlight, author, work },
  isFirst,
}: {
  quotation: Quotation;
  isFirst: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, !isFirst && styles.separatedRow]}>
      <TappableText text={text} highlight={highlight} />
      <AppText variant="excerpt" color="textSecondary">
        {'—\u00a0'}
        <TappableWords text={author} />
        {', '}
        <TappableText text={work} variant="category" color="textSecondary" />
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: spacing.xs, paddingVertical: spacing.lg },
  separatedRow: { borderTopWidth: borderWidths.thin, borderTopColor: colors.border },
}));
