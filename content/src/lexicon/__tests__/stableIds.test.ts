import { assertUniqueIds, getArticleId, getEntryId } from '../stableIds';

const BOOK = {
  lemma: 'livre',
  partOfSpeech: 'noun',
  gender: 'masculine',
  qualifier: null,
} as const;

test('keeps the ids that users have stored', () => {
  expect([getEntryId(BOOK), getArticleId('apres-que')]).toEqual([
    2797981758574198, 1501430037032090,
  ]);
});

test.each([
  { gender: 'feminine' },
  { partOfSpeech: 'verb' },
  { qualifier: 'ouvrage' },
  { lemma: 'Livre' },
] as const)('gives another id with %o', (difference) => {
  expect(getEntryId({ ...BOOK, ...difference })).not.toBe(getEntryId(BOOK));
});

test('ignores the kind of apostrophe', () => {
  expect(getEntryId({ ...BOOK, lemma: "presqu'île" })).toBe(
    getEntryId({ ...BOOK, lemma: 'presqu’île' }),
  );
});

test('keeps the id of a masculine noun that comes to have both genders', () => {
  expect(getEntryId({ ...BOOK, gender: 'both' })).toBe(getEntryId(BOOK));
});

test('names both entries of an id collision', () => {
  const entries = [
    { ...BOOK, id: 7 },
    { ...BOOK, lemma: 'lutrin', id: 7 },
  ];
  expect(() => assertUniqueIds(entries)).toThrow(/Id collision: "livre.*"lutrin.*id 7/);
});
