import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { borderWidths, createStyles, spacing } from '../theme';
import { AppText } from './AppText';

interface SectionLabelProps {
  title: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({ title, style }: SectionLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <AppText
        variant="sectionLabel"
        color="accentText"
        role="heading"
        aria-level={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  title: { flexShrink: 1 },
  rule: { flexGrow: 1, height: borderWidths.thin, backgroundColor: colors.border },
}));
