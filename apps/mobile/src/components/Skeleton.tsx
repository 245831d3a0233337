import times from 'lodash/times';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { createStyles, durations, radii, spacing } from '../theme';
import { Column } from './Column';
import { Entrance } from './Entrance';

const LINE_WIDTHS: DimensionValue[] = ['92%', '78%', '86%', '64%'];

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = spacing.md,
}: SkeletonBlockProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }]} />;
}

/** Appears only after a delay, so that a fast load shows no flash. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Entrance
      delayMs={durations.skeletonDelay}
      accessible
      role="progressbar"
      accessibilityLabel={t('loading')}
      style={styles.root}
    >
      <Column style={styles.column}>{children}</Column>
    </Entrance>
  );
}

/** The shape of word rows or, with more lines, of paragraphs. */
export function RowsSkeleton({
  rowCount = 6,
  lineCount = 1,
}: {
  rowCount?: number;
  lineCount?: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      {times(rowCount, (rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <SkeletonBlock width="36%" height={spacing.xl} />
          {times(lineCount, (lineIndex) => (
            <SkeletonBlock
              key={lineIndex}
              width={LINE_WIDTHS[(rowIndex + lineIndex) % LINE_WIDTHS.length]}
            />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flexShrink: 1, overflow: 'hidden' },
  column: { gap: spacing.xxl, paddingVertical: spacing.xl },
  row: { gap: spacing.md },
  block: { borderRadius: radii.field, backgroundColor: colors.border },
}));
