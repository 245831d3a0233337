import { createStageContext } from '../../__tests__/stageContext';
import type { EntryFixture } from '../../__tests__/stageContext';
import { createWord } from '../../relations/__tests__/fixtures';
import { writeExpressions } from '../writeExpressions';

const WORDS: EntryFixture[] = [
  { lemma: 'de', partOfSpeech: 'preposition' },
  { lemma: 'la', partOfSpeech: 'article' },
  { lemma: 'porter', partOfSpeech: 'verb', forms: new Map([['porte', 5]]) },
  { lemma: 'prendre', partOfSpeech: 'verb' },
  {
    lemma: 'porte',
    forms: new Map([
      ['porte', 4],
      ['portes', 4],
    ]),
  },
];

function listRows(expressions: EntryFixture[]) {
  const context = createStageContext({ entries: [...WORDS, ...expressions] });
  writeExpressions(context);
  return context.writer.database
    .prepare<[], string[]>(
      `SELECT e.lemma, title, x.lemma FROM expressions JOIN entries e ON e.key = entry_key
      JOIN entries x ON x.key = expression_key JOIN headings h ON h.key = heading_key
      ORDER BY entry_key, position`,
    )
    .raw()
    .all();
}

test('an expression is listed under its main words, read in context', () => {
  expect(listRows([createWord('prendre la porte', 'Sortir.', { partOfSpeech: 'verb' })])).toEqual([
    ['prendre', 'Expressions', 'prendre la porte'],
    ['porte', 'Expressions', 'prendre la porte'],
  ]);
});

test('idioms and proverbs come before technical compounds, and vulgar expressions last', () => {
  const rows = listRows([
    createWord('porte de grange', 'Sens.', { labels: ['vulgaire'], isOffensive: true }),
    createWord('porte logique', 'Sens.', { labels: ['électronique'], frequency: 1 }),
    createWord('il faut qu’une porte soit ouverte', 'Sens.', { partOfSpeech: 'proverb' }),
    createWord('entre deux portes', 'Sens.', { partOfSpeech: 'adverb' }),
  ]);
  expect(rows.map(([, heading]) => heading)).toEqual([
    'Expressions',
    'Proverbes et formules',
    'Termes spécialisés',
    'Expressions vulgaires',
  ]);
});

test('an insult is not listed under a neutral word', () => {
  expect(listRows([createWord('porte de prison', 'Sens.', { labels: ['injurieux'] })])).toEqual([]);
});
