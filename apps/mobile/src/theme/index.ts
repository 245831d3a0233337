export type { ColorName } from './colors';
export * from './fonts';
export * from './scales';
export * from './ThemeProvider';
export { MAX_TEXT_SCALES, type TextVariant } from './typography';
export * from './useLayout';
