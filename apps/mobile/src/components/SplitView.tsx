import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { borderWidths, createStyles, sizes } from '../theme';

interface SplitViewProps {
  /** Null on a narrow screen. The list stays mounted either way, and so keeps its position. */
  detail: ReactNode;
  children: ReactNode;
}

export function SplitView({ detail, children }: SplitViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.root}>
      <View style={detail ? styles.sidePane : styles.mainPane}>{children}</View>
      {detail && <View style={styles.mainPane}>{detail}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, flexDirection: 'row' },
  mainPane: { flex: 1 },
  sidePane: {
    width: sizes.sidePanel,
    borderRightWidth: borderWidths.thin,
    borderRightColor: colors.border,
  },
}));
