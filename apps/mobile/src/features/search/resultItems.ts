import { normalizeText, type EntryRow, type SearchResponse, type TextRange } from '@lutrin/lexicon';

export type SectionName = 'results' | 'suggestions' | 'meanings';
export type ResultItem =
  { type: 'label'; section: SectionName } | { type: 'entry'; section: SectionName; row: EntryRow };

/** Past this many results, suggestions would be off screen below them. */
const VISIBLE_RESULT_COUNT = 5;

function createSection(section: SectionName, rows: EntryRow[], hasLabel = true): ResultItem[] {
  const items = rows.map((row): ResultItem => ({ type: 'entry', section, row }));
  return hasLabel && rows.length > 0 ? [{ type: 'label', section }, ...items] : items;
}

export function createResultItems(
  { results, suggestions }: SearchResponse,
  meanings: EntryRow[],
): ResultItem[] {
  const listedIds = new Set([...results, ...suggestions].map((row) => row.id));
  const resumeIndex = suggestions.length > 0 ? VISIBLE_RESULT_COUNT : results.length;
  return [
    ...createSection('results', results.slice(0, resumeIndex), false),
    ...createSection('suggestions', suggestions),
    ...createSection('results', results.slice(resumeIndex)),
    ...createSection(
      'meanings',
      meanings.filter((row) => !listedIds.has(row.id)),
    ),
  ];
}

/** Returns the part of `text` that the longest literal run of `query` matches, whatever the accents. */
export function findMatchRange(text: string, query: string): TextRange | null {
  const literal = normalizeText(query)
    .split(/[*?]/)
    .reduce((a, b) => (b.length > a.length ? b : a));
  // A ligature normalizes to two letters, so each letter remembers its offset in `text`.
  const letters = text
    .split('')
    .flatMap((character, offset) =>
      (normalizeText(character) || character).split('').map((letter) => ({ letter, offset })),
    );
  const start = letters
    .map(({ letter }) => letter)
    .join('')
    .indexOf(literal);
  const first = letters[start];
  const last = letters[start + literal.length - 1];
  return first && last ? [first.offset, last.offset + 1] : null;
}
