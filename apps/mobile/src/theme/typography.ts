import mapValues from 'lodash/mapValues';
import type { TextStyle } from 'react-native';
import { fonts } from './fonts';

export interface TypeStyle extends Pick<TextStyle, 'letterSpacing' | 'textTransform'> {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

const TYPE_STYLES = {
  headword: { fontFamily: fonts.serifBold, fontSize: 46, lineHeight: 58, letterSpacing: -0.8 },
  cardWord: { fontFamily: fonts.serifBold, fontSize: 32, lineHeight: 41, letterSpacing: -0.5 },
  tabTitle: { fontFamily: fonts.serifBold, fontSize: 30, lineHeight: 39, letterSpacing: -0.5 },
  title: { fontFamily: fonts.serifBold, fontSize: 24, lineHeight: 31, letterSpacing: -0.3 },
  prompt: { fontFamily: fonts.serifBoldItalic, fontSize: 21, lineHeight: 29 },
  heading: { fontFamily: fonts.serifBold, fontSize: 20, lineHeight: 27 },
  wordRow: { fontFamily: fonts.serif, fontSize: 20, lineHeight: 27 },
  reading: { fontFamily: fonts.serif, fontSize: 17, lineHeight: 26 },
  example: { fontFamily: fonts.serifItalic, fontSize: 16, lineHeight: 24 },
  excerpt: { fontFamily: fonts.serif, fontSize: 15, lineHeight: 21 },
  category: { fontFamily: fonts.serifItalic, fontSize: 15, lineHeight: 21 },
  headerTitle: { fontFamily: fonts.sansBold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.sans, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.sansMedium, fontSize: 15.5, lineHeight: 21 },
  body: { fontFamily: fonts.sans, fontSize: 14, lineHeight: 21 },
  control: { fontFamily: fonts.sansBold, fontSize: 13.5, lineHeight: 18 },
  cardTitle: { fontFamily: fonts.sansBold, fontSize: 12.5, lineHeight: 18, letterSpacing: -0.3 },
  footnote: { fontFamily: fonts.sans, fontSize: 12.5, lineHeight: 18 },
  tabLabel: { fontFamily: fonts.sansBold, fontSize: 10, lineHeight: 14 },
  sectionLabel: {
    fontFamily: fonts.monoBold,
    fontSize: 10.5,
    lineHeight: 16,
    letterSpacing: 2,
    textTransform: 'uppercase',
  },
  tag: {
    fontFamily: fonts.mono,
    fontSize: 10.5,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  button: {
    fontFamily: fonts.monoBold,
    fontSize: 13.5,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  count: { fontFamily: fonts.mono, fontSize: 10.5, lineHeight: 16 },
  number: { fontFamily: fonts.monoBold, fontSize: 13.5, lineHeight: 26 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_STYLES;
export type Typography = Record<TextVariant, TypeStyle>;

/** Caps on enlargement, for text that is already large or that sits in a bar of fixed width. */
export const MAX_TEXT_SCALES: Partial<Record<TextVariant, number>> = {
  headword: 1.2,
  cardWord: 1.4,
  tabTitle: 1.2,
  title: 1.5,
  heading: 1.75,
  headerTitle: 1.4,
  tabLabel: 1.05,
  button: 1.5,
};

export function createTypography(textScale: number): Typography {
  return mapValues<Typography, TypeStyle>(TYPE_STYLES, (style, variant) => {
    const scale = Math.min(textScale, MAX_TEXT_SCALES[variant as TextVariant] ?? Infinity);
    return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
  });
}
