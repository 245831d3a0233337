import { useWindowDimensions } from 'react-native';
import { useTheme } from './ThemeProvider';

const SPLIT_MIN_WIDTH = 1000;
const LARGE_TEXT_MIN_SCALE = 1.5;
const SHORT_MAX_HEIGHT = 500;

export interface Layout {
  /** A tablet in landscape: there is room for a side panel. */
  isSplit: boolean;
  /** A phone in landscape: vertical space is scarce. */
  isShort: boolean;
  /** The system's font scale times the app's text size setting. */
  fontScale: number;
  /** Text is so large that decorations give way and columns stack. */
  hasLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const { textScale } = useTheme();
  const isShort = height < SHORT_MAX_HEIGHT;
  return {
    isSplit: width >= SPLIT_MIN_WIDTH && width > height && !isShort,
    isShort,
    fontScale: fontScale * textScale,
    hasLargeText: fontScale * textScale >= LARGE_TEXT_MIN_SCALE,
  };
}

export function getColumnCount(width: number, minColumnWidth: number, maxCount: number): number {
  return Math.max(1, Math.min(maxCount, Math.floor(width / minColumnWidth)));
}
