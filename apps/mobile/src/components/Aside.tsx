import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { borderWidths, createStyles, spacing } from '../theme';
import { AppText } from './AppText';

interface AsideProps {
  title: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A titled remark behind a gold bar. */
export function Aside({ title, style, children }: AsideProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.aside, style]}>
      <AppText variant="tag" color="accentText">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  aside: {
    gap: spacing.xxs,
    paddingLeft: spacing.md,
    borderLeftWidth: borderWidths.bar,
    borderLeftColor: colors.accent,
  },
}));
