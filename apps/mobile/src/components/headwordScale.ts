/** A generous mean glyph width of the bold serif, in ems. */
const GLYPH_WIDTH = 0.58;
const MIN_PHRASE_SCALE = 0.62;

/** A phrase shrinks a little and then wraps. Its longest word always fits `width`. */
export function getHeadwordScale(text: string, fontSize: number, width: number): number {
  const fittingLength = width / (fontSize * GLYPH_WIDTH);
  const longestWordLength = Math.max(...text.split(/[ -]/).map((word) => word.length));
  const phraseScale = Math.max(MIN_PHRASE_SCALE, fittingLength / text.length);
  return Math.min(1, phraseScale, fittingLength / longestWordLength);
}
