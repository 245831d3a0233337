import { useWindowDimensions } from 'react-native';
import { useTheme } from './ThemeProvider';

const SPLIT_MIN_WIDTH = 1000;
const SHORT_MAX_HEIGHT = 500;

export interface Layout {
  /** A tablet in landscape: there is room for a side panel. */
  isSplit: boolean;
  /** A phone in landscape: vertical space is scarce. */
  isShort: boolean;
  /** The system's font scale times the app's text size setting. */
  fontScale: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const { textScale } = useTheme();
  const isShort = height < SHORT_MAX_HEIGHT;
  return {
    isSplit: width >= SPLIT_MIN_WIDTH && width > height && !isShort,
    isShort,
    fontScale: fontScale * textScale,
  };
}

export function getColumnCount(width: number, minColumnWidth: number, maxCount: number): number {
  return Math.max(1, Math.min(maxCount, Math.floor(width / minColumnWidth)));
}
