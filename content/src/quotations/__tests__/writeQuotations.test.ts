import { createStageContext, type EntryFixture } from '../../__tests__/stageContext';
import { createSection, createSense } from '../../lexicon/sections';
import {
  formatArticle,
  formatQuotation,
  writeLittreFixture,
} from '../../littre/__tests__/littreFixture';
import { writeQuotations } from '../writeQuotations';

const COMMON_WORDS = 'la le de sur une est dans et pour nous elle salle éclaire grande vieille'
  .split(' ')
  .map((lemma): EntryFixture => ({ lemma, partOfSpeech: 'preposition' }));

function createQuotedEntry(lemma: string, texts: string[]): EntryFixture {
  const examples = texts.map((text) => ({
    text,
    highlight: null,
    reference: 'Anne Roy, Le Soir, 1901',
  }));
  return {
    lemma,
    sections: [createSection('mot-juste', 'nom', [{ ...createSense('Objet.'), examples }])],
  };
}

function listQuotations(lemma: string, entries: EntryFixture[], littre?: string) {
  const context = createStageContext({
    entries: [...entries, ...COMMON_WORDS],
    sources: { littre },
  });
  writeQuotations(context);
  return context.writer.database
    .prepare<[string], { text: string; highlighted: string }>(
      `SELECT text, author, work, substr(text, highlight_start + 1, highlight_end - highlight_start) AS highlighted
       FROM quotations JOIN entries e ON e.key = entry_key JOIN sentences s ON s.key = sentence_key
       JOIN citations c ON c.key = citation_key WHERE lemma = ? ORDER BY position`,
    )
    .all(lemma);
}

test('writes a quotation of Littré with its lines, its full citation and the word highlighted', () => {
  const body = formatQuotation(
    'La vieille lampe éclaire Et la salle est pour nous',
    'RAC.',
    'Brit. I, 1',
  );
  const littre = writeLittreFixture([{ keys: ['LAMPE'], markup: formatArticle('s. f.', body) }]);

  expect(listQuotations('lampe', [{ lemma: 'lampe' }], littre)).toEqual([
    {
      text: 'La vieille lampe éclaire\u00a0/ Et la salle est pour nous.',
      author: 'Jean Racine',
      work: 'Britannicus',
      highlighted: 'lampe',
    },
  ]);
});

test('puts a whole sentence before a fragment', () => {
  const texts = ['[…] une lampe dans la grande salle et', 'La vieille lampe éclaire la salle.'];

  const quotations = listQuotations('lampe', [createQuotedEntry('lampe', texts)]);

  expect(quotations.map(({ text }) => text)).toEqual(texts.toReversed());
});

test('keeps one of two cuts of a passage', () => {
  const texts = [
    'La vieille lampe éclaire la salle.',
    'La vieille lampe éclaire la salle pour nous.',
  ];

  expect(listQuotations('lampe', [createQuotedEntry('lampe', texts)])).toHaveLength(1);
});

test('lends a readable quotation to a word that has none', () => {
  const entries = [
    createQuotedEntry('lampe', ['La lampe est sur le lutrin de la salle.']),
    { lemma: 'lutrin' },
  ];

  expect(listQuotations('lutrin', entries)).toMatchObject([{ highlighted: 'lutrin' }]);
});

test('does not quote an offensive word under a neutral one', () => {
  const entries = [
    createQuotedEntry('lampe', ['La lampe éclaire une insulte dans la salle.']),
    { lemma: 'insulte', isOffensive: true },
  ];

  expect(listQuotations('lampe', entries)).toEqual([]);
});
