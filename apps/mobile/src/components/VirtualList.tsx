import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { useMeasuredWidth } from '../hooks';
import { createStyles, spacing } from '../theme';

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item> | null>;
}

/** The time that rows take to be measured again at a new width. */
const REFLOW_DELAY_MS = 120;

/** A virtualized list that keeps its first visible row when its width changes, as on rotation. */
export function VirtualList<Item>({ ref, ...listProps }: VirtualListProps<Item>): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Item>>(null);
  const anchor = useRef({ index: 0, isFrozen: false });
  const [width, handleLayout] = useMeasuredWidth();
  useImperativeHandle<FlashListRef<Item> | null, FlashListRef<Item> | null>(
    ref,
    () => listRef.current,
  );

  useEffect(() => {
    const currentAnchor = anchor.current;
    if (currentAnchor.index <= 0) return;
    currentAnchor.isFrozen = true;
    const timer = setTimeout(async () => {
      await listRef.current?.scrollToIndex({ index: currentAnchor.index, animated: false });
      currentAnchor.isFrozen = false;
    }, REFLOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [width]);

  function recordAnchor(): void {
    if (!anchor.current.isFrozen)
      anchor.current.index = listRef.current?.getFirstVisibleIndex() ?? 0;
  }

  return (
    <View style={styles.root} onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        tabIndex={0}
        {...listProps}
        onScroll={recordAnchor}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  root: { flex: 1 },
  content: { paddingBottom: spacing.xxl },
}));
