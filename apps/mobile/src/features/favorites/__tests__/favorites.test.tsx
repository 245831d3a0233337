import { fireEvent, screen } from '@testing-library/react-native';
import { openWord, pressControl, renderApp } from '../../../../test/renderApp';
import { createUserData, failWrites, swipeRow } from '../../../../test/userData';
import { addFavorite, countFavorites, type FavoriteTarget } from '../../../database';

const EMPTY_MESSAGE = 'Aucun favori — touchez l’étoile pour en ajouter';
const MISSING_WORD = { kind: 'word', refId: 1, label: 'disparu' } as const;
const ARTICLE = { kind: 'article', refId: 1, label: 'La virgule' } as const;

async function openFavorites(...favorites: FavoriteTarget[]) {
  const { database, userDatabaseFile } = await createUserData();
  for (const [index, favorite] of favorites.entries())
    await addFavorite(database, { ...favorite, id: String(index) }, index);
  const services = await renderApp({ userDatabaseFile });
  await pressControl('Favoris', 'tab');
  await screen.findByText(favorites[0]?.label ?? EMPTY_MESSAGE);
  return { database, services };
}

test('a starred word joins a list that was already open, and opens its Summary', async () => {
  await openFavorites();
  await pressControl('Dictionnaires', 'tab');
  await openWord('table');
  await pressControl('Ajouter aux favoris');
  await pressControl('Favoris', 'tab');
  await pressControl(/^table, /);
  expect(await screen.findByRole('button', { name: 'Retirer des favoris' })).toBeOnTheScreen();
});

test('a second press on the star removes the favourite', async () => {
  const { database, userDatabaseFile } = await createUserData();
  await renderApp({ userDatabaseFile });
  await openWord('table');
  await pressControl('Ajouter aux favoris');
  await pressControl('Retirer des favoris');
  await screen.findByRole('button', { name: 'Ajouter aux favoris' });
  expect((await countFavorites(database)).word).toBe(0);
});

test('a failed save is shown, and the star stays empty', async () => {
  const { database, userDatabaseFile } = await createUserData();
  await failWrites(database, 'INSERT ON favorites');
  await renderApp({ userDatabaseFile });
  await openWord('table');
  await pressControl('Ajouter aux favoris');
  expect(await screen.findByText(/^Enregistrement impossible/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ajouter aux favoris' })).toBeOnTheScreen();
});

test.each([
  ['a swipe', () => swipeRow('disparu', -200)],
  ['the button', () => pressControl('Supprimer disparu')],
  [
    'the screen reader action',
    async () => fireEvent(screen.getByRole('button', { name: 'disparu' }), 'accessibilityAction'),
  ],
])('%s deletes a row, and "Annuler" restores it', async (_name, deleteRow) => {
  await openFavorites(MISSING_WORD);
  await deleteRow();
  await screen.findByText(EMPTY_MESSAGE);
  await pressControl('Annuler');
  expect(await screen.findByRole('button', { name: 'disparu' })).toBeOnTheScreen();
});

test('a word that the content lacks keeps its label and opens a search', async () => {
  await openFavorites(MISSING_WORD);
  await pressControl('disparu');
  expect(await screen.findByDisplayValue('disparu')).toBeOnTheScreen();
});

test('articles have their own counted segment', async () => {
  await openFavorites(MISSING_WORD, ARTICLE);
  await pressControl('Articles, 1', 'radio');
  expect(await screen.findByText('La virgule')).toBeOnTheScreen();
  expect(screen.queryByText('disparu')).toBeNull();
});

test('the export shares every label as text', async () => {
  const { services } = await openFavorites(MISSING_WORD, ARTICLE, {
    kind: 'word',
    refId: 2,
    label: 'récent',
  });
  await pressControl('Exporter les favoris');
  expect(services.shareText).toHaveBeenCalledWith(
    'Mes favoris Lutrin\n\nMots\n- récent\n- disparu\n\nArticles\n- La virgule',
  );
});
