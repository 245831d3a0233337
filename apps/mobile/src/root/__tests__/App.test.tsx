import { render, screen } from '@testing-library/react-native';
import { App } from '..';
import { createFakeServices } from '../../../test/fakeServices';
import { openWord, pressControl, renderApp, sendLink } from '../../../test/renderApp';
import { InsufficientSpaceError } from '../../services';

async function openLink(url: string) {
  await sendLink(await renderApp(), url);
}

test('the first launch shows the installation screen', async () => {
  const services = createFakeServices({
    openContentDatabase: (onInstallStart) => new Promise(() => onInstallStart()),
  });
  render(<App services={services} />);
  expect(await screen.findByText('Installation des dictionnaires')).toBeOnTheScreen();
  expect(services.hideSplashScreen).toHaveBeenCalled();
});

test('a full disk says how much space to free, and a retry starts the app', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services, 'openContentDatabase')
    .mockRejectedValueOnce(new InsufficientSpaceError(120_400_000));
  render(<App services={services} />);
  await screen.findByText(/^Libérez 121 Mo/);
  await pressControl('Réessayer');
  expect(await screen.findByLabelText('Rechercher un mot')).toBeOnTheScreen();
});

test('a screen that throws shows the error state and keeps the tabs', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({
    MapView: () => {
      throw new Error('Native module is missing');
    },
  });
  await openWord('Paris');
  await pressControl('Carte');
  expect(await screen.findByText('Un imprévu est survenu')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Guides' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('a word link opens the Summary', async () => {
  await openLink('lutrin://mot/table');
  expect(await screen.findByRole('heading', { name: 'table' })).toBeOnTheScreen();
});

test('going back from a linked article shows the guides', async () => {
  await openLink('lutrin://guide/apres-que');
  await screen.findByText('Voir aussi');
  await pressControl('Retour');
  expect(await screen.findByLabelText('Rechercher dans les guides')).toBeOnTheScreen();
});

test('a link to an unknown word searches for it', async () => {
  await openLink('lutrin://mot/lumiaire');
  expect(await screen.findByDisplayValue('lumiaire')).toBeOnTheScreen();
});

test('a link to an unknown article shows a message', async () => {
  await openLink('lutrin://guide/absent');
  expect(await screen.findByText('Ce lien ne mène à aucune page de Lutrin.')).toBeOnTheScreen();
});

test('a shared link opens the homograph that was shared', async () => {
  const services = await renderApp();
  await openWord('livre');
  await pressControl('nom féminin', 'tab');
  await screen.findByRole('tab', { name: 'nom féminin', selected: true });
  await pressControl('Partager cette entrée');
  await pressControl('Retour');

  await sendLink(
    services,
    /lutrin:.+$/.exec(jest.mocked(services.shareText).mock.lastCall![0])![0],
  );

  expect(await screen.findByRole('tab', { name: 'nom féminin' })).toBeSelected();
});

test('a link whose id is absent from the content opens its word', async () => {
  await openLink('lutrin://mot/table?id=1');
  expect(await screen.findByRole('heading', { name: 'table' })).toBeOnTheScreen();
});
