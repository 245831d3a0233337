const COMMIT_DISTANCE = 110;
/** How far ahead a fling is projected, in seconds. */
const FLING_PROJECTION = 0.1;

/** Tells whether a drag released at `translationX` points, at `velocityX` points a second, deletes. */
export function isDeletingSwipe(translationX: number, velocityX: number): boolean {
  'worklet';
  const projectedX = translationX + velocityX * FLING_PROJECTION;
  return translationX <= -COMMIT_DISTANCE / 2 && projectedX <= -COMMIT_DISTANCE;
}
