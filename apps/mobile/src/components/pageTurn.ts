const COMMIT_FRACTION = 0.3;
/** How far ahead a fling is projected, in seconds. */
const FLING_PROJECTION = 0.15;
const OVERSCROLL_FRACTION = 0.08;

/** Returns the fractional page position during a drag. It resists past the first and last pages. */
export function getDragPosition(index: number, pageCount: number, draggedFraction: number): number {
  'worklet';
  const position = index - Math.max(-1, Math.min(1, draggedFraction));
  const isOutOfRange = position < 0 || position > pageCount - 1;
  return isOutOfRange ? index + (position - index) * OVERSCROLL_FRACTION : position;
}

/** Returns the page on which a released drag settles. Both fractions are in page widths. */
export function getTargetIndex(
  index: number,
  pageCount: number,
  draggedFraction: number,
  fractionPerSecond: number,
): number {
  'worklet';
  const projectedFraction = draggedFraction + fractionPerSecond * FLING_PROJECTION;
  const isCommitted =
    Math.abs(projectedFraction) >= COMMIT_FRACTION && projectedFraction * draggedFraction > 0;
  if (!isCommitted) return index;
  return Math.max(0, Math.min(pageCount - 1, index - Math.sign(draggedFraction)));
}
