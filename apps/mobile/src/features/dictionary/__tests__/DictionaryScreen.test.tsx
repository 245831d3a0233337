import { screen } from '@testing-library/react-native';
import { extendContent, selectKey } from '../../../../test/extendedContent';
import {
  openDictionary,
  pressControl,
  pressWord,
  renderApp,
  swipePage,
} from '../../../../test/renderApp';

const KEY = selectKey('erreur');
const SHARED_ROWS = `INSERT INTO sentences VALUES (-1, 'Il commet une erreur.');
  INSERT INTO headings VALUES (-1, 'Avec un verbe'); INSERT INTO citations VALUES (-1, 'Auteur', 'Ouvrage');`;

test('the definitions open with the edited senses', async () => {
  await renderApp();
  await openDictionary('erreur', 'Définitions');
  expect(screen.getByRole('heading', { name: 'L’essentiel' })).toBeOnTheScreen();
});

test('a swipe skips the dictionaries that have no data', async () => {
  await renderApp(extendContent(`DELETE FROM expressions WHERE entry_key = ${KEY}`));
  await openDictionary('erreur', 'Définitions');
  await swipePage('left');
  expect(await screen.findByRole('tab', { name: 'Synonymes', selected: true })).toBeOnTheScreen();
});

test('a synonym opens its own entry in the sidebar', async () => {
  await renderApp();
  await openDictionary('erreur', 'Synonymes');
  await pressWord('faute');
  expect(await screen.findByRole('heading', { name: 'faute' })).toBeOnTheScreen();
});

test('an expression is listed under its main word', async () => {
  await renderApp();
  await openDictionary('pied', 'Expressions');
  expect(screen.getByRole('button', { name: 'perdre pied' })).toBeOnTheScreen();
});

test('a cooccurrence opens on its example', async () => {
  await renderApp(
    extendContent(`${SHARED_ROWS} DELETE FROM cooccurrences;
      INSERT INTO cooccurrences VALUES (${KEY}, 0, -1, ${selectKey('faire')}, 'commettre une erreur', 80, -1, 1)`),
  );
  await openDictionary('erreur', 'Cooccurrences');
  expect(screen.queryByText('Il commet une erreur.')).toBeNull();
  await pressControl('commettre une erreur, force 80 sur 100');
  expect(screen.getByText('Il commet une erreur.')).toBeOnTheScreen();
});

test('a quotation names its author and work', async () => {
  await renderApp(
    extendContent(`${SHARED_ROWS} INSERT INTO quotations VALUES (${KEY}, -1, -1, 14, 20, -1, 1)`),
  );
  await openDictionary('erreur', 'Citations');
  expect(screen.getByText('— Auteur, Ouvrage')).toBeOnTheScreen();
});

test('the family marks the current word', async () => {
  await renderApp(
    extendContent(`DELETE FROM family_members; INSERT INTO family_members VALUES
      (${selectKey('faute')}, 1, NULL, 0, 0, 1), (${KEY}, 1, ${selectKey('faute')}, 1, 1, 1)`),
  );
  await openDictionary('erreur', 'Famille');
  expect(screen.getByLabelText('erreur, nom féminin, mot consulté')).toBeOnTheScreen();
});

test('the history shows the dated spellings', async () => {
  await renderApp(
    extendContent(`INSERT INTO spellings VALUES (${KEY}, 0, 1101, 'XIIᵉ siècle', 'errur', 1)`),
  );
  await openDictionary('erreur', 'Histoire');
  expect(screen.getByText('errur')).toBeOnTheScreen();
});

test('the anagrams list the words with the same letters', async () => {
  await renderApp();
  await openDictionary('carte', 'Anagrammes');
  expect(screen.getByRole('button', { name: /^trace/ })).toBeOnTheScreen();
});

test('a long page mounts only its first rows', async () => {
  await renderApp(
    extendContent(`${SHARED_ROWS} WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 1000)
      INSERT INTO quotations SELECT ${KEY}, -i, -1, NULL, NULL, -1, 1 FROM n`),
  );
  await openDictionary('erreur', 'Citations');
  expect(screen.getAllByText('— Auteur, Ouvrage').length).toBeLessThan(100);
});

test('the source line opens the licences', async () => {
  await renderApp();
  await openDictionary('erreur', 'Définitions');
  await pressControl(/^Source/, 'link');
  expect(await screen.findByRole('heading', { name: 'Lutrin' })).toBeOnTheScreen();
});
