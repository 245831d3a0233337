import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles, durations, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { isDeletingSwipe } from './rowSwipe';
import { Touchable } from './Touchable';
import { WordRow } from './WordRow';

const ACTIVATION_OFFSET = 12;
const SLIDE_TIMING = { duration: durations.fade };

interface DeletableRowProps {
  /** Identifies the row's item, since a list reuses the component for other items. */
  itemKey: string;
  title: string;
  category?: string;
  description?: string;
  /** A short text beside the delete button. */
  detail?: string;
  onPress(): void;
  /** A swiped row that is still shown when this resolves slides back. */
  onDelete(): Promise<void>;
}

/** A word row that is deleted by a swipe to the left, by its button or by a screen reader action. */
export function DeletableRow({
  itemKey,
  detail,
  onPress,
  onDelete,
  ...rowProps
}: DeletableRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const actionStyle = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));
  useLayoutEffect(() => offset.set(0), [itemKey, offset]);

  function deleteItem(): void {
    void onDelete().then(() => offset.set(withTiming(0, SLIDE_TIMING)));
  }

  const pan = Gesture.Pan()
    .withTestId(`swipe-${rowProps.title}`)
    .activeOffsetX(-ACTIVATION_OFFSET)
    .failOffsetY([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      offset.set(
        isCompleted && isDeletingSwipe(translationX, velocityX)
          ? withTiming(-sizes.readingColumn, SLIDE_TIMING, () => scheduleOnRN(deleteItem))
          : withTiming(0, SLIDE_TIMING),
      );
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.root}>
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.action, actionStyle]}>
          <AppText variant="button" color="textOnError">
            {t('delete')}
          </AppText>
          <Icon name="delete" color="textOnError" />
        </Animated.View>
        <Animated.View style={[styles.row, rowStyle]}>
          <Column>
            <WordRow
              {...rowProps}
              // A drag that ends over the row is not a press.
              onPress={() => offset.get() === 0 && onPress()}
              accessibilityActions={[{ name: 'delete', label: t('delete') }]}
              onAccessibilityAction={deleteItem}
            >
              {detail && (
                <AppText variant="count" color="textTertiary">
                  {detail}
                </AppText>
              )}
              <Touchable
                accessibilityLabel={t('deleteItem', { title: rowProps.title })}
                onPress={() => offset.get() === 0 && deleteItem()}
                style={styles.button}
              >
                <Icon name="delete" color="textTertiary" />
              </Touchable>
            </WordRow>
          </Column>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { width: '100%', maxWidth: sizes.readingColumn, alignSelf: 'center', overflow: 'hidden' },
  row: { backgroundColor: colors.background },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.error,
  },
  button: { alignItems: 'center', marginLeft: -spacing.sm, marginRight: -spacing.sm },
}));
