import { screen, waitFor } from '@testing-library/react-native';
import { openWord, pressControl, renderApp, sendLink, typeQuery } from '../../../../test/renderApp';
import { createUserData, failWrites } from '../../../../test/userData';
import { addHistoryItem, countHistoryItems, listHistoryItems } from '../../../database';

async function openHistory() {
  const { database, userDatabaseFile } = await createUserData();
  const times = { ancien: new Date().setHours(-1, 30), récent: new Date().setHours(0, 5) };
  for (const [entryId, [label, viewedAt]] of Object.entries(times).entries())
    await addHistoryItem(database, { id: label, entryId, label, query: label, viewedAt });
  await renderApp({ userDatabaseFile });
  await pressControl('Historique', 'tab');
  await screen.findByText('ancien');
  return database;
}

const listTexts = (pattern: RegExp) =>
  screen.getAllByText(pattern).map(({ props }) => props.children);

test('the same word opened twice in a row is recorded once, with its query', async () => {
  const { database, userDatabaseFile } = await createUserData();
  await renderApp({ userDatabaseFile });
  await openWord('table');
  await pressControl('Retour');
  await openWord('tables');
  await waitFor(async () =>
    expect(await listHistoryItems(database, { offset: 0, limit: 9 })).toMatchObject([
      { label: 'table', query: 'tables' },
    ]),
  );
});

test('recent words replace the tips under the empty search field', async () => {
  await renderApp();
  await screen.findByText('Essayez');
  await openWord('table');
  await pressControl('Retour');
  typeQuery('');
  await screen.findByText('Consultés récemment');
  expect(screen.getByRole('button', { name: /^table, / })).toBeOnTheScreen();
  expect(screen.queryByText('Essayez')).toBeNull();
});

test('rows are listed newest first under their day, with their time', async () => {
  await openHistory();
  expect(listTexts(/^(Aujourd’hui|Hier|récent|ancien|\d\d:\d\d)$/)).toEqual([
    'Aujourd’hui',
    'récent',
    '00:05',
    'Hier',
    'ancien',
    '23:30',
  ]);
});

test('deleting the last row of a day removes its label, and "Annuler" restores both', async () => {
  await openHistory();
  await pressControl('Supprimer ancien');
  await screen.findByText(/retiré de l’historique/);
  expect(screen.queryByText('Hier')).toBeNull();
  await pressControl('Annuler');
  expect(await screen.findByText('Hier')).toBeOnTheScreen();
});

test('"Effacer tout" clears only after confirmation', async () => {
  const database = await openHistory();
  await pressControl('Effacer tout');
  await pressControl('Annuler');
  expect(await countHistoryItems(database)).toBe(2);
  await pressControl('Effacer tout');
  await pressControl('Effacer');
  expect(await screen.findByText('Aucun mot consulté')).toBeOnTheScreen();
});

test('a failed deletion is shown, and the row stays', async () => {
  await failWrites(await openHistory(), 'DELETE ON history_items');
  await pressControl('Supprimer ancien');
  expect(await screen.findByText(/^Enregistrement impossible/)).toBeOnTheScreen();
  expect(screen.getByText('ancien')).toBeOnTheScreen();
});

test('a link that replaces an open Summary keeps the query of the previous item', async () => {
  const { database, userDatabaseFile } = await createUserData();
  const services = await renderApp({ userDatabaseFile });
  await openWord('table');
  await sendLink(services, 'lutrin://mot/erreur');
  await waitFor(async () =>
    expect(await listHistoryItems(database, { offset: 0, limit: 10 })).toMatchObject([
      { label: 'erreur', query: 'erreur' },
      { label: 'table', query: 'table' },
    ]),
  );
});
