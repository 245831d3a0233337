import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { borderWidths, createStyles, spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { SectionLabel } from './SectionLabel';

interface RowGroupProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

/** A titled card whose children are separated by hairlines. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <SectionLabel title={title} />
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={index} style={index > 0 && styles.dividedRow}>
            {row}
          </View>
        ))}
      </Card>
      {footnote && (
        <AppText variant="footnote" color="textSecondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingVertical: 0 },
  dividedRow: { borderTopWidth: borderWidths.thin, borderTopColor: colors.border },
  footnote: { marginTop: spacing.sm, paddingHorizontal: spacing.lg },
}));
