import { applyFrenchTypography } from '@lutrin/lexicon';

/** Restores the ligature and the ellipsis that the digital edition spells out. */
export function modernizeText(text: string): string {
  return applyFrenchTypography(
    text
      .replace(/oe(?=u|il|dip)/g, 'œ')
      .replace(/O[eE](?=u|il|dip)/g, 'Œ')
      .replace(/\.{3,}/g, '…')
      .replace(/\s+/g, ' ')
      .trim(),
  );
}
