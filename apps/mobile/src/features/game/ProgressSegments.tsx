import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, spacing, useTheme, type ColorName } from '../../theme';
import type { GameState } from './gameState';

function getSegmentColor({ outcomes, index }: GameState, segmentIndex: number): ColorName {
  const outcome = outcomes[segmentIndex];
  if (outcome) return outcome.points > 0 ? 'success' : 'error';
  return segmentIndex === index ? 'accent' : 'border';
}

export function ProgressSegments({ state }: { state: GameState }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.row}>
      {state.questions.map(({ id }, index) => (
        <View
          key={id}
          style={[styles.segment, { backgroundColor: colors[getSegmentColor(state, index)] }]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: spacing.xs + spacing.xxs, borderRadius: radii.pill },
}));
