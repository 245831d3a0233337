import { useDeferredValue, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useMeasuredWidth } from '../hooks';
import { createStyles, durations, spacing } from '../theme';
import { getDragPosition, getTargetIndex } from './pageTurn';
import { TurningPage } from './TurningPage';

const ACTIVATION_OFFSET = 16;
const TURN_TIMING = { duration: durations.cardExit, easing: Easing.out(Easing.quad) };

interface PageTurnerProps {
  index: number;
  pageCount: number;
  onIndexChange(index: number): void;
  renderPage(index: number): ReactNode;
}

/** Pages that turn under the finger. Only the current page and its two neighbours are mounted. */
export function PageTurner({
  index,
  pageCount,
  onIndexChange,
  renderPage,
}: PageTurnerProps): ReactElement {
  const styles = useStyles();
  const [width, handleLayout] = useMeasuredWidth();
  const position = useSharedValue(index);
  const previousIndex = useRef(index);
  // The neighbours mount in a later, interruptible render, so that the current page comes first.
  const settledIndex = useDeferredValue(index, -2);

  useEffect(() => {
    const isAdjacent = Math.abs(index - previousIndex.current) <= 1;
    position.set(isAdjacent ? withTiming(index, TURN_TIMING) : index);
    previousIndex.current = index;
  }, [index, position]);

  const pan = Gesture.Pan()
    .withTestId('page-turn')
    .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .failOffsetY([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    // The left edge belongs to the system's back gesture.
    .hitSlop({ left: -spacing.xxl })
    .onUpdate(({ translationX }) => {
      position.set(getDragPosition(index, pageCount, translationX / width));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const targetIndex = isCompleted
        ? getTargetIndex(index, pageCount, translationX / width, velocityX / width)
        : index;
      position.set(withTiming(targetIndex, TURN_TIMING));
      if (targetIndex !== index) scheduleOnRN(onIndexChange, targetIndex);
    });

  // A page lies above the pages that follow it, so they are rendered in reverse.
  const mountedIndexes = [index + 1, index, index - 1].filter(
    (pageIndex) =>
      pageIndex === index ||
      (pageIndex >= 0 && pageIndex < pageCount && Math.abs(pageIndex - settledIndex) <= 1),
  );

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={styles.root} onLayout={handleLayout} collapsable={false}>
        {mountedIndexes.map((pageIndex) => (
          <TurningPage
            key={pageIndex}
            index={pageIndex}
            position={position}
            width={width}
            isCurrent={pageIndex === index}
          >
            {renderPage(pageIndex)}
          </TurningPage>
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.readingBackground },
}));
