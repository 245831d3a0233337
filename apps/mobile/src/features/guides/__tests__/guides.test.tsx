import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, pressWord, renderApp, swipePage } from '../../../../test/renderApp';
import { createStyledTokens } from '../article/inlineRuns';

const ARTICLE_TITLE = /^« Après que »/;

async function openGuides() {
  await renderApp();
  await pressControl('Guides', 'tab');
  await screen.findByLabelText(/^Grammaire, /);
}

function searchGuides(query: string) {
  fireEvent.changeText(screen.getByLabelText('Rechercher dans les guides'), query);
}

async function openArticle() {
  await openGuides();
  searchGuides('après que : indicatif ou subjonctif ?');
  await pressControl(ARTICLE_TITLE);
  await screen.findByText('Voir aussi');
}

test('the tree starts with the eleven guides', async () => {
  await openGuides();
  expect(screen.getAllByRole('button', { name: /, \d+ articles$/ })).toHaveLength(11);
});

test('the tree keeps its open branches after a search', async () => {
  await openGuides();
  await pressControl(/^Grammaire, /);
  searchGuides('zzzz');
  await screen.findByText('Aucun article');
  searchGuides('');
  expect(await screen.findByRole('button', { name: 'Le nom' })).toBeOnTheScreen();
});

test('examples are marked right or wrong in words', async () => {
  await openArticle();
  expect(screen.getAllByLabelText('Correct')).not.toHaveLength(0);
  expect(screen.getAllByLabelText('Incorrect')).not.toHaveLength(0);
});

test('a word of an article opens the sidebar', async () => {
  await openArticle();
  await pressWord('langue');
  expect(await screen.findByRole('heading', { name: 'langue' })).toBeOnTheScreen();
});

test('a swipe opens the article that the "Suivant" button names', async () => {
  await openArticle();
  const nextTitle = screen
    .getByLabelText(/^Suivant, /)
    .props.accessibilityLabel.replace('Suivant, ', '')
    .replace(/\s/g, ' ');
  await swipePage('left');
  expect(await screen.findByRole('heading', { name: nextTitle })).toBeOnTheScreen();
});

test('a starred article is listed in the favourites', async () => {
  await openArticle();
  await pressControl('Ajouter aux favoris');
  await pressControl('Favoris', 'tab');
  await pressControl('Articles, 1', 'radio');
  expect(await screen.findByRole('button', { name: ARTICLE_TITLE })).toBeOnTheScreen();
});

test('a keyword of the index opens its article', async () => {
  await openGuides();
  await pressControl('Index');
  await pressControl(/./, 'link');
  expect(await screen.findByText('Voir aussi')).toBeOnTheScreen();
});

test('a word whose style changes midway stays one word', () => {
  const tokens = createStyledTokens([
    { type: 'text', data: 'mang' },
    { type: 'tag', name: 'strong', children: [{ type: 'text', data: 'ées' }] },
  ]);
  expect(tokens).toMatchObject([
    { text: 'mangées', runs: [{ text: 'mang' }, { text: 'ées', isBold: true }] },
  ]);
});
