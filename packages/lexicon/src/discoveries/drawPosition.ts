/** Returns a number from 0 included to 1 excluded, as `Math.random` does. */
export type Random = () => number;

/** Draws uniformly from 0 to `poolSize - 1`, leaving out the distinct `excludedPositions`. */
export function drawPosition(
  poolSize: number,
  excludedPositions: number[],
  random: Random,
): number {
  const rank = Math.floor(random() * (poolSize - excludedPositions.length));
  return [...excludedPositions]
    .sort((a, b) => a - b)
    .reduce((position, excluded) => (excluded <= position ? position + 1 : position), rank);
}
