import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, sizes, spacing } from '../theme';

interface ColumnProps extends ViewProps {
  width?: 'readingColumn' | 'wideColumn';
}

/** Centers content in a column of bounded width, with the screen's side margins. */
export function Column({
  width = 'readingColumn',
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.column, { maxWidth: sizes[width] }, style]} />;
}

const useStyles = createStyles(() => ({
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.xl },
}));
