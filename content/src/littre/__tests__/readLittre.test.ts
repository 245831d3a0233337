import { createEntry } from '../../__tests__/stageContext';
import { parseArticle } from '../article';
import { matchArticles } from '../matchEntries';
import { readLittre } from '../readLittre';
import { formatArticle, formatQuotation, writeLittreFixture } from './littreFixture';

test('reads one article for all the keys that lead to it', () => {
  const directory = writeLittreFixture([
    { keys: ['ETE', 'ÉTÉ', 'ÉTÉ.1'], markup: formatArticle('s. m.', 'Saison.') },
    { keys: ['ENFUIR', "ENFUIR (S')", "S'ENFUIR"], markup: formatArticle('v. réfl.', 'Fuir.') },
  ]);

  expect(readLittre(directory)).toMatchObject([
    { headword: 'été', partOfSpeech: 'noun', gender: 'masculine' },
    { headword: 'enfuir', partOfSpeech: 'verb', gender: null },
  ]);
});

test('resolves "ID." and "ib." from the preceding quotation', () => {
  const body = formatQuotation('Un', 'CORN.', 'Cid, I') + formatQuotation('Deux', 'ID.', 'ib. II');

  const { quotations } = parseArticle({ keys: ['MOT'], markup: formatArticle('s. m.', body) });

  expect(quotations[1]).toEqual({ text: 'Deux', author: 'CORN.', reference: 'Cid, I' });
});

test('separates the history and the etymology from the quotations', () => {
  const markup = formatArticle('s. f.', '', {
    HISTORIQUE: `    XIIe s. \n${formatQuotation('Une tauble')}    XVIe s. \n${formatQuotation('Sa table')}`,
    ÉTYMOLOGIE: '    Lat. tabula.',
  });

  expect(parseArticle({ keys: ['TABLE'], markup })).toMatchObject({
    quotations: [],
    history: [
      { century: 12, quotations: ['Une tauble'] },
      { century: 16, quotations: ['Sa table'] },
    ],
    etymology: 'Lat. tabula.',
  });
});

test('matches an article by gender, whatever its old accents', () => {
  const entries = [
    createEntry({ lemma: 'manège', gender: 'masculine' }),
    createEntry({ lemma: 'tour', gender: 'masculine' }),
    createEntry({ lemma: 'tour', gender: 'feminine' }),
  ];
  const articles = [
    parseArticle({ keys: ['MANÉGE'], markup: formatArticle('s. m.', '') }),
    parseArticle({ keys: ['TOUR'], markup: formatArticle('s. f.', '') }),
  ];

  expect([...matchArticles(articles, entries).keys()]).toEqual([entries[0], entries[2]]);
});
