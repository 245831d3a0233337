/** Returns the Damerau–Levenshtein distance between `typed` and `word`. */
export function getEditCost(typed: string, word: string): number {
  const width = word.length + 1;
  const costs: number[] = [];
  const getCost = (row: number, column: number): number => costs[row * width + column] ?? 0;
  for (let row = 0; row <= typed.length; row++) {
    for (let column = 0; column <= word.length; column++) {
      if (row === 0 || column === 0) {
        costs.push(row + column);
        continue;
      }
      const isSwapped = typed[row - 1] === word[column - 2] && typed[row - 2] === word[column - 1];
      costs.push(
        Math.min(
          getCost(row - 1, column) + 1,
          getCost(row, column - 1) + 1,
          getCost(row - 1, column - 1) + Number(typed[row - 1] !== word[column - 1]),
          isSwapped ? getCost(row - 2, column - 2) + 1 : Infinity,
        ),
      );
    }
  }
  return getCost(typed.length, word.length);
}
