/** The cost of each error, as the orders of magnitude by which it makes a correction less likely. */
export const ERROR_COSTS = {
  omission: 1.8,
  omittedDouble: 1.2,
  insertion: 3.6,
  insertedDouble: 2,
  insertedNeighborKey: 3,
  insertedSilentEnding: 2.2,
  substitution: 3.8,
  neighborKey: 3.2,
  similarSound: 2.5,
  transposition: 2.2,
  repeatedSyllable: 3.2,
  wrongInitial: 0.8,
  /** Each further letter of one run of omitted or inserted letters. */
  omissionRun: 1.2,
  insertionRun: 1.8,
} as const;

const AZERTY_ROWS = ['azertyuiop', 'qsdfghjklm', 'wxcvbn'];
const SIMILAR_SOUNDS = [
  'ae',
  'iy',
  'ie',
  'ou',
  'csz',
  'ckq',
  'sx',
  'st',
  'gj',
  'mn',
  'dt',
  'fv',
  'vw',
];
const SILENT_ENDINGS = 'estx';

/** Returns each ordered pair of letters that share a group, as a string of two letters. */
function listPairs(groups: string[]): Set<string> {
  return new Set(
    groups.flatMap((group) =>
      [...group].flatMap((first) => [...group].map((second) => first + second)),
    ),
  );
}

const NEIGHBOR_KEY_PAIRS = listPairs(
  AZERTY_ROWS.flatMap((keys, row) =>
    [...keys].flatMap((key, column) => [
      key + keys.charAt(column + 1),
      key + (AZERTY_ROWS[row + 1]?.charAt(column) ?? ''),
    ]),
  ),
);
const SIMILAR_SOUND_PAIRS = listPairs(SIMILAR_SOUNDS);

function getSubstitutionCost(typedLetter: string, letter: string): number {
  if (typedLetter === letter) return 0;
  const pair = typedLetter + letter;
  if (SIMILAR_SOUND_PAIRS.has(pair)) return ERROR_COSTS.similarSound;
  return NEIGHBOR_KEY_PAIRS.has(pair) ? ERROR_COSTS.neighborKey : ERROR_COSTS.substitution;
}

function isDoubled(text: string, index: number): boolean {
  return text[index] === text[index - 1] || text[index] === text[index + 1];
}

function isSilentEnding(text: string, index: number): boolean {
  return index === text.length - 1 && SILENT_ENDINGS.includes(text.charAt(index));
}

function getOmissionCost(word: string, index: number): number {
  return isDoubled(word, index) ? ERROR_COSTS.omittedDouble : ERROR_COSTS.omission;
}

function getInsertionCost(typed: string, index: number): number {
  const letter = typed.charAt(index);
  if (isDoubled(typed, index)) return ERROR_COSTS.insertedDouble;
  if (isSilentEnding(typed, index)) return ERROR_COSTS.insertedSilentEnding;
  const touchesNeighbor =
    NEIGHBOR_KEY_PAIRS.has(letter + typed.charAt(index - 1)) ||
    NEIGHBOR_KEY_PAIRS.has(letter + typed.charAt(index + 1));
  return touchesNeighbor ? ERROR_COSTS.insertedNeighborKey : ERROR_COSTS.insertion;
}

/** Returns the lengths of the common prefix and of the common suffix, which do not overlap. */
function measureCommonEnds(typed: string, word: string): [prefix: number, suffix: number] {
  const limit = Math.min(typed.length, word.length);
  let prefix = 0;
  while (prefix < limit && typed[prefix] === word[prefix]) prefix++;
  let suffix = 0;
  while (
    prefix + suffix < limit &&
    typed[typed.length - 1 - suffix] === word[word.length - 1 - suffix]
  ) {
    suffix++;
  }
  return [prefix, suffix];
}

/** Returns the cost of the edit as one run of adjacent letters, if the differing parts allow it. */
function getRunCost(typedLength: number, wordLength: number): number {
  if (typedLength === 0 && wordLength > 1)
    return ERROR_COSTS.omission + (wordLength - 1) * ERROR_COSTS.omissionRun;
  if (wordLength === 0 && typedLength > 1)
    return ERROR_COSTS.insertion + (typedLength - 1) * ERROR_COSTS.insertionRun;
  return Infinity;
}

/**
 * Returns the Damerau–Levenshtein distance from `word` to `typed`, both normalized, with each edit
 * weighted by `ERROR_COSTS`. Only the part in which they differ is aligned.
 */
export function getEditCost(typed: string, word: string): number {
  const [start, suffixLength] = measureCommonEnds(typed, word);
  const omissionCosts: number[] = [];
  let row = [0];
  for (let index = start; index < word.length - suffixLength; index++) {
    omissionCosts.push(getOmissionCost(word, index));
    row.push(row[index - start]! + omissionCosts[index - start]!);
  }
  let previousRow = row;
  for (let typedIndex = start; typedIndex < typed.length - suffixLength; typedIndex++) {
    const typedLetter = typed.charAt(typedIndex);
    const insertionCost = getInsertionCost(typed, typedIndex);
    const nextRow = [row[0]! + insertionCost];
    for (let column = 0; column < omissionCosts.length; column++) {
      const letter = word.charAt(start + column);
      const isTransposed =
        column > 0 &&
        typedIndex > start &&
        typedLetter === word[start + column - 1] &&
        letter === typed[typedIndex - 1];
      nextRow.push(
        Math.min(
          row[column]! + getSubstitutionCost(typedLetter, letter),
          row[column + 1]! + insertionCost,
          nextRow[column]! + omissionCosts[column]!,
          isTransposed ? previousRow[column - 1]! + ERROR_COSTS.transposition : Infinity,
        ),
      );
    }
    previousRow = row;
    row = nextRow;
  }
  const runCost = getRunCost(typed.length - start - suffixLength, omissionCosts.length);
  const initialCost = typed[0] === word[0] ? 0 : ERROR_COSTS.wrongInitial;
  return Math.min(row[omissionCosts.length]!, runCost) + initialCost;
}
