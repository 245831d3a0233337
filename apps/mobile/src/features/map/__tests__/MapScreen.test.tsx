import { screen } from '@testing-library/react-native';
import { createFakeNetworkMonitor } from '../../../../test/fakeServices';
import { openWord, pressControl, renderApp } from '../../../../test/renderApp';
import type { AppServices } from '../../../services';

async function openMap(overrides: Partial<AppServices> = {}) {
  await renderApp(overrides);
  await openWord('Paris');
  await pressControl('Carte');
}

test('the control switches to the satellite view', async () => {
  await openMap();
  await pressControl('Satellite', 'radio');
  expect(await screen.findByTestId('map-view')).toHaveTextContent('satellite');
});

test('a build without a map shows the coordinates', async () => {
  await openMap({ MapView: null });
  expect(await screen.findByText('Carte indisponible')).toBeOnTheScreen();
  expect(screen.getByText(/^48,8\d+° N, 2,3\d+° E$/)).toBeOnTheScreen();
});

test('a retry shows the map once the device is online', async () => {
  const networkMonitor = createFakeNetworkMonitor(false);
  await openMap({ networkMonitor });
  await screen.findByText('Connexion requise pour la carte');
  networkMonitor.setIsOnline(true);
  await pressControl('Réessayer');
  expect(await screen.findByTestId('map-view')).toBeOnTheScreen();
});
