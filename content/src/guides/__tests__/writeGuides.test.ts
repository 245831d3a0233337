import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  getDictionaryPage,
  getGuideArticle,
  listGuideNodes,
  listIndexKeywords,
  searchGuides,
} from '@lutrin/lexicon';
import { stringify } from 'yaml';
import { createStageContext } from '../../__tests__/stageContext';
import { getArticleId } from '../../lexicon/stableIds';
import { writeGuides } from '../writeGuides';

const OUTLINE = [
  {
    guide: 'style',
    title: 'Style',
    description: 'Écrire',
    sections: [{ directory: 'mots', title: 'Mots' }],
  },
];
const DEMI = {
  title: 'Demi',
  slug: 'demi',
  keywords: ['demi-heure'],
  words: ['demi'],
  related: [],
};
const LEUR = {
  title: 'Leur',
  slug: 'leur',
  keywords: ['Écrire leur'],
  words: [],
  related: ['demi'],
};

let textDirectory: string;
beforeEach(() => (textDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'lutrin-guides-'))));
afterEach(() => fs.rmSync(textDirectory, { recursive: true }));

function buildGuides(articles: object[], body = 'Les pronoms varient.') {
  const sectionDirectory = path.join(textDirectory, 'guides/style/mots');
  fs.mkdirSync(sectionDirectory, { recursive: true });
  fs.writeFileSync(path.join(textDirectory, 'guides/outline.yaml'), stringify(OUTLINE));
  articles.forEach((article, index) =>
    fs.writeFileSync(
      path.join(sectionDirectory, `0${index}-a.md`),
      `---\n${stringify(article)}---\n${body}`,
    ),
  );
  const context = createStageContext({ entries: [{ lemma: 'demi' }], textDirectory });
  writeGuides(context);
  const getAll = async (sql: string, parameters: unknown[] = []) =>
    context.writer.database.prepare(sql).all(parameters) as never;
  return { database: { getAll }, context };
}

test('nodes are listed in tree order', async () => {
  const nodes = await listGuideNodes(buildGuides([LEUR, DEMI]).database);
  expect(nodes.map(({ title }) => title)).toEqual(['Style', 'Mots', 'Leur', 'Demi']);
});

test('an article lists its related articles', async () => {
  const article = await getGuideArticle(buildGuides([LEUR, DEMI]).database, getArticleId('leur'));
  expect(article?.related).toEqual([{ id: getArticleId('demi'), title: 'Demi' }]);
});

test('the index files a keyword under its unaccented letter', async () => {
  const keywords = await listIndexKeywords(buildGuides([LEUR, DEMI]).database);
  expect(keywords.map(({ letter }) => letter)).toEqual(['D', 'E']);
});

test('an entry links to the articles that concern it', async () => {
  const { database, context } = buildGuides([LEUR, DEMI]);
  const page = await getDictionaryPage(database, context.lexicon.entries[0]!.id, 'definitions');
  expect(page?.articles.map(({ title }) => title)).toEqual(['Demi']);
});

test.each(['une demi heure ?', 'DEMI-HEURES', 'dem'])(
  'searching %j finds the article',
  async (query) => {
    expect((await searchGuides(buildGuides([LEUR, DEMI]).database, query))[0]).toBe(
      getArticleId('demi'),
    );
  },
);

test('the search reads the bodies', async () => {
  expect(await searchGuides(buildGuides([DEMI]).database, 'pronom')).toEqual([
    getArticleId('demi'),
  ]);
});

test.each(['"', '*', 'NEAR(', '😀', 'x'.repeat(10_000)])(
  'query syntax stays text (%#)',
  async (query) => {
    expect(await searchGuides(buildGuides([DEMI]).database, query)).toEqual([]);
  },
);

test('a broken link fails the build', () => {
  expect(() => buildGuides([DEMI], '[a](guide:absent)')).toThrow('broken link to "absent"');
});

test('a duplicate slug fails the build', () => {
  expect(() => buildGuides([DEMI, DEMI])).toThrow('duplicate slug "demi"');
});

test('an article without a keyword fails the build', () => {
  expect(() => buildGuides([{ ...DEMI, keywords: [] }])).toThrow('keywords');
});
