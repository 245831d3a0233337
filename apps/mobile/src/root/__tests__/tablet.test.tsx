import { screen, waitFor } from '@testing-library/react-native';
import {
  openDictionary,
  openWord,
  pressControl,
  pressWord,
  renderApp,
  sendLink,
  setTabletOrientation,
} from '../../../test/renderApp';
import { createUserData } from '../../../test/userData';
import { listHistoryItems } from '../../database';

async function renderTablet(orientation: 'portrait' | 'landscape') {
  const { database, userDatabaseFile } = await createUserData();
  await setTabletOrientation(orientation);
  const services = await renderApp({ userDatabaseFile });
  const listLabels = async () =>
    (await listHistoryItems(database, { offset: 0, limit: 10 })).map(({ label }) => label);
  return { services, listLabels };
}

async function selectFeminineHomograph() {
  await openWord('livre');
  await pressControl('nom féminin', 'tab');
  await screen.findByRole('tab', { name: 'nom féminin', selected: true });
}

test('a result opened in the pane is recorded in the history', async () => {
  const { listLabels } = await renderTablet('landscape');
  await openWord('table');
  await waitFor(async () => expect(await listLabels()).toEqual(['table']));
});

test('a rotation adds no history item', async () => {
  const { services, listLabels } = await renderTablet('portrait');
  await openWord('table');
  await sendLink(services, 'lutrin://mot/erreur');
  await screen.findByRole('heading', { name: 'erreur' });

  await setTabletOrientation('landscape');
  await pressControl('Retour');
  await screen.findByRole('heading', { name: 'table' });

  expect(await listLabels()).toEqual(['erreur', 'table']);
});

test('a result row replaces the homograph selected in the pane', async () => {
  await renderTablet('landscape');
  await selectFeminineHomograph();
  await pressControl('livre, nom masculin');
  expect(await screen.findByRole('tab', { name: 'nom masculin' })).toBeSelected();
});

test('the pane keeps its homograph across rotations', async () => {
  await renderTablet('landscape');
  await selectFeminineHomograph();
  await setTabletOrientation('portrait');
  await setTabletOrientation('landscape');
  expect(await screen.findByRole('tab', { name: 'nom féminin' })).toBeSelected();
});

test('an open lookup moves from the sheet to the panel on rotation', async () => {
  await renderTablet('portrait');
  await openDictionary('perdre pied', 'Définitions');
  await pressWord('pied');
  await screen.findByRole('heading', { name: 'pied' });

  await setTabletOrientation('landscape');

  expect(await screen.findByRole('heading', { name: 'pied' })).toBeOnTheScreen();
});
