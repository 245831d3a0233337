import { createWordLink, parseLink } from '../links';

test.each([
  ['lutrin://mot/table', { kind: 'word', word: 'table' }],
  ['lutrin://mot/perdre%20pied/?from=mail', { kind: 'word', word: 'perdre pied' }],
  ['lutrin://guide/apres-que', { kind: 'article', slug: 'apres-que' }],
  ['lutrin://mot/%E0%A4%A', { kind: 'unknown' }],
  ['lutrin://mot/', { kind: 'unknown' }],
  ['lutrin://autre/table', { kind: 'unknown' }],
  ['lutrin://', null],
  ['https://example.org/mot/table', null],
])('parseLink(%s)', (url, expected) => {
  expect(parseLink(url)).toEqual(expected);
});

test('a word link survives reserved characters', () => {
  expect(parseLink(createWordLink('et/ou ?', 7))).toEqual({
    kind: 'word',
    word: 'et/ou ?',
    entryId: 7,
  });
});
