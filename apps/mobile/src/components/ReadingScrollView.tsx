import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

const SCROLL_THROTTLE_MS = 32;

/** A scroll view that keeps the same part of its text in view when its width changes, as on rotation. */
export function ReadingScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const scrollState = useRef({ contentWidth: 0, fraction: 0 });

  function recordFraction({
    nativeEvent: { contentOffset, contentSize },
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // The reflow itself scrolls before the new size is reported.
    if (Math.abs(contentSize.width - scrollState.current.contentWidth) < 1) {
      scrollState.current.fraction = contentOffset.y / contentSize.height;
    }
  }

  function restoreFraction(width: number, height: number): void {
    if (width === 0 || width === scrollState.current.contentWidth) return;
    scrollState.current.contentWidth = width;
    scrollRef.current?.scrollTo({ y: scrollState.current.fraction * height, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScroll={recordFraction}
      onContentSizeChange={restoreFraction}
    >
      {children}
    </ScrollView>
  );
}
