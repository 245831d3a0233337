import range from 'lodash/range';
import { readTable } from '../readData';

interface Field {
  /** Multiplies the fame score. */
  weight: number;
  /** The first words of descriptions. */
  nouns: string;
}

const FIELDS = readTable<Record<string, Field>>('occupations');
const WEIGHTS = new Map(
  Object.values(FIELDS).flatMap(({ weight, nouns }) =>
    nouns.split(' ').map((noun): [string, number] => [noun, weight]),
  ),
);
const EXCLUDED_PATTERN =
  /porno|érotique|de charme|criminel|tueu(?:r|se)|terroriste|meurtri|mafi|gangster|trafiquant|djihad|escroc|gourou/i;

/** Further on, a noun describes someone else: "épouse du roi". */
const SEARCHED_WORD_COUNT = 2;

/** Returns the weight of the occupation that opens `description`, or 0 when it is not listed. */
export function getOccupationWeight(description: string): number {
  if (EXCLUDED_PATTERN.test(description)) return 0;
  const words = description.toLowerCase().split(/[ ,'’]+/);
  const terms = range(SEARCHED_WORD_COUNT).flatMap((start) =>
    [3, 2, 1].map((length) => words.slice(start, start + length).join('_')),
  );
  return terms.map((term) => WEIGHTS.get(term)).find(Boolean) ?? 0;
}
