import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeNetworkMonitor } from '../../../../test/fakeServices';
import { FakeSyncClient } from '../../../../test/FakeSyncClient';
import { openWord, pressControl, renderApp } from '../../../../test/renderApp';
import { TEST_EMAIL, TestDevice } from '../../../../test/TestDevice';
import { createUserData, simulateAppState } from '../../../../test/userData';
import { SyncError } from '../../../api';
import { addFavorite, linkAccount } from '../../../database';

const SYNCED_LINE = /^Synchronisé à \d\d:\d\d$/;
let syncClient: FakeSyncClient;

beforeEach(() => {
  syncClient = new FakeSyncClient();
});

async function openSettings(overrides = {}) {
  const services = await renderApp({ syncClient, ...overrides });
  await pressControl('Réglages');
  return services;
}

async function submitEmail(email = TEST_EMAIL) {
  await pressControl('Se connecter');
  fireEvent.changeText(await screen.findByLabelText('Adresse e-mail'), email);
  await pressControl('Recevoir un code');
}

async function submitCode(formatCode = (code: string) => code) {
  const field = await screen.findByLabelText('Code à 6 chiffres');
  await act(async () => fireEvent.changeText(field, formatCode(syncClient.codes.get(TEST_EMAIL)!)));
}

async function openSignedInSettings(overrides = {}) {
  const services = await openSettings(overrides);
  await submitEmail();
  await submitCode();
  await screen.findByText(SYNCED_LINE);
  return services;
}

describe('status', () => {
  test('switching sync on without an account explains why it is unavailable', async () => {
    await openSettings();
    await screen.findByText('Synchronisation désactivée');
    await pressControl('Synchroniser les favoris', 'switch');
    expect(await screen.findByText('Compte cloud indisponible')).toBeOnTheScreen();
    expect(screen.getByText(/^Aucun compte n’est connecté/)).toBeOnTheScreen();
  });

  test('a build without a server address says so, and offers no sign-in', async () => {
    await openSettings({ syncClient: null });
    expect(await screen.findByText(/aucun serveur de synchronisation/)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).toBeDisabled();
    expect(screen.queryByText('Se connecter')).toBeNull();
  });

  test('the offline state ends on reconnection', async () => {
    const networkMonitor = createFakeNetworkMonitor();
    await openSignedInSettings({ networkMonitor });
    await act(async () => networkMonitor.setIsOnline(false));
    await screen.findByText('Hors ligne');
    await act(async () => networkMonitor.setIsOnline(true));
    expect(await screen.findByText(SYNCED_LINE)).toBeOnTheScreen();
  });

  test('an expired session asks for a new sign-in', async () => {
    await openSignedInSettings();
    syncClient.revokeAllSessions();
    await pressControl('Synchroniser maintenant');
    expect(await screen.findByText(/^Votre session a pris fin/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Se connecter' })).toBeOnTheScreen();
  });
});

describe('triggers', () => {
  test('a return to the foreground shows another device’s favourite', async () => {
    const setAppState = simulateAppState();
    await openSignedInSettings();
    await pressControl('Favoris', 'tab');
    const otherDevice = await new TestDevice(syncClient, Date.now).launch();
    await otherDevice.addWord(1, 'ailleurs');
    await otherDevice.signIn();
    await setAppState('active');
    expect(await screen.findByText('ailleurs')).toBeOnTheScreen();
  });

  test('leaving the app sends a change without waiting for the debounce', async () => {
    const setAppState = simulateAppState();
    await openSignedInSettings();
    await pressControl('Retour');
    await openWord('table');
    await pressControl('Ajouter aux favoris');
    await setAppState('background');
    expect(syncClient.getAccount(TEST_EMAIL).listFavorites()).toMatchObject([{ label: 'table' }]);
  });

  test('a launch syncs with the stored session', async () => {
    const services = await openSignedInSettings();
    screen.unmount();
    syncClient.calls.length = 0;
    await renderApp(services);
    await waitFor(() => expect(syncClient.calls).toEqual(['pullFavorites']));
  });
});

describe('sign-in', () => {
  test('an address and a code are accepted as people paste them', async () => {
    await openSettings();
    await submitEmail(' Lecture@example.com ');
    await submitCode((code) => ` ${code.slice(0, 3)} ${code.slice(3)}\n`);
    expect(await screen.findByText(TEST_EMAIL)).toBeOnTheScreen();
  });

  test.each([
    ['network', /^Le serveur est injoignable/],
    ['timeout', /^Le serveur met trop de temps/],
    ['invalidEmail', /^Saisissez une adresse valide/],
    ['rateLimited', 'Trop de demandes. Réessayez dans 2 minutes.'],
    ['mailUnavailable', /^L’e-mail n’a pas pu être envoyé/],
    ['internalError', /^Le serveur rencontre un problème/],
  ] as const)('a request that fails with %s keeps the address', async (code, expectedMessage) => {
    await openSettings();
    syncClient.failCalls(new SyncError(code, '', 61));
    await submitEmail();
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(TEST_EMAIL)).toBeOnTheScreen();
  });

  test.each([
    ['invalidCode', /^Ce code est incorrect/],
    ['codeExpired', /^Ce code n’est plus valable/],
    ['tooManyAttempts', 'Trop de codes incorrects. Réessayez dans une minute.'],
  ] as const)('after %s, a new code signs in', async (code, expectedMessage) => {
    await openSettings();
    await submitEmail();
    syncClient.failCalls(new SyncError(code, '', 30));
    await submitCode();
    await screen.findByText(expectedMessage);
    syncClient.interceptor = null;
    await pressControl('Renvoyer le code', 'link');
    await screen.findByText(/^Un nouveau code/);
    await submitCode();
    expect(await screen.findByText(SYNCED_LINE)).toBeOnTheScreen();
  });

  test.each([
    ['Fusionner', 1],
    ['Ne pas fusionner', 0],
  ])('"%s" sends %d favourite of the previous account', async (choice, expectedCount) => {
    const { database, userDatabaseFile } = await createUserData();
    await linkAccount(database, { accountId: 'a', email: 'bureau@example.com' }, false);
    await addFavorite(database, { kind: 'word', refId: 1, label: 'table', id: 'b' }, 0);
    await openSettings({ userDatabaseFile });
    await submitEmail();
    await submitCode();
    await pressControl(choice);
    await screen.findByText(SYNCED_LINE);
    expect(syncClient.getAccount(TEST_EMAIL).listFavorites()).toHaveLength(expectedCount);
  });
});

test.each([
  ['Se déconnecter', 'Déconnexion', 'revokeSession'],
  ['Supprimer le compte', 'Supprimer', 'deleteAccount'],
])('"%s" ends the session after confirmation', async (label, confirmLabel, expectedCall) => {
  const { tokenStore } = await openSignedInSettings();
  await pressControl(label);
  expect(syncClient.calls).not.toContain(expectedCall);
  await pressControl(confirmLabel);
  await screen.findByRole('button', { name: 'Se connecter' });
  expect([syncClient.calls.at(-1), await tokenStore.getToken()]).toEqual([expectedCall, null]);
});
