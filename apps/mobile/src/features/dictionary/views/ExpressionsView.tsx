import type { Expression } from '@lutrin/lexicon';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Touchable } from '../../../components';
import { borderWidths, createStyles, fonts, spacing } from '../../../theme';
import { TappableText, useOpenLookup } from '../../lookup';
import { createGroupRows, PageList } from './PageList';
import type { ViewProps } from './viewProps';

export function ExpressionsView({ page }: ViewProps<'expressions'>): ReactElement {
  const rows = createGroupRows(page.groups, (expression, key) => (
    <ExpressionRow key={key} expression={expression} />
  ));
  return <PageList rows={rows} sources={page.sources} />;
}

function ExpressionRow({
  expression: { id, text, meaning },
}: {
  expression: Expression;
}): ReactElement {
  const styles = useStyles();
  const openLookup = useOpenLookup();
  return (
    <View style={styles.row}>
      <Touchable accessibilityLabel={text} onPress={() => openLookup({ entryId: id })}>
        <AppText variant="reading" style={styles.text}>
          {text}
        </AppText>
      </Touchable>
      <TappableText text={meaning} variant="excerpt" color="textSecondary" style={styles.meaning} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    paddingBottom: spacing.md,
    borderBottomWidth: borderWidths.thin,
    borderBottomColor: colors.border,
  },
  text: { fontFamily: fonts.serifBold, paddingVertical: spacing.sm },
  meaning: { marginTop: -spacing.sm },
}));
