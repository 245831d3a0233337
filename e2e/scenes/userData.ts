import type { AppDriver } from '../support/AppDriver';
import { starWord, submitCode, submitEmail } from '../support/userData';
import type { Scenes } from './types';

const WORDS = ['crépuscule', 'forclore', 'Paris', 'lutrin', 'perdre pied', 'lumière'];
const EMAIL = 'lecture@example.com';
const HOUR_MS = 3_600_000;

async function starWords(app: AppDriver): Promise<void> {
  for (const word of WORDS) await starWord(app, word);
}

async function openFavorites(app: AppDriver): Promise<void> {
  await starWords(app);
  await app.getTab('Favoris').click();
}

async function openHistory(app: AppDriver): Promise<void> {
  await starWords(app);
  await app.executeUserSql(
    `UPDATE history_items SET viewed_at = viewed_at - (${WORDS.length} - sequence) * ${11.1 * HOUR_MS}`,
  );
  await app.launch();
  await app.getTab('Historique').click();
}

/** Answers the sync calls inside the browser, so that the pictures need no server. */
async function openSettings(app: AppDriver): Promise<void> {
  await app.page.route('**/sync/**', (route) => {
    const request = route.request();
    const serverTime = new Date().toISOString();
    if (request.url().includes('/favorites')) {
      const page = { cursor: serverTime, reset: false, continuation: null };
      return route.fulfill({ json: { ...page, favorites: [], rejected: [], serverTime } });
    }
    if (!request.url().endsWith('/verify')) return route.fulfill({ status: 204 });
    const { email, code } = request.postDataJSON();
    return code === '123456'
      ? route.fulfill({ json: { token: email, accountId: email, email, expiresAt: serverTime } })
      : route.fulfill({ status: 400, json: { code: 'invalidCode', message: '' } });
  });
  await app.launch({ syncServerUrl: '/sync' });
  await app.getButton('Réglages').click();
}

async function openSignedInSettings(app: AppDriver): Promise<void> {
  await openSettings(app);
  await submitEmail(app, EMAIL);
  await submitCode(app, '123456');
  await app.page.getByRole('status').getByText('Synchronisé à').waitFor();
  await app.page.getByRole('alert').waitFor({ state: 'detached' });
}

export const USER_DATA_SCENES: Scenes = {
  'favorites-empty': (app) => app.getTab('Favoris').click(),
  'favorites-list': async (app) => {
    await starWords(app);
    await openSignedInSettings(app);
    await app.getTab('Favoris').click();
  },
  'favorites-swipe': async (app) => {
    await openFavorites(app);
    await app.drag(app.getButton('Supprimer perdre pied'), 'left', 4);
  },
  'favorites-undo': async (app) => {
    await openFavorites(app);
    await app.getButton('Supprimer perdre pied').click();
  },
  'history-empty': (app) => app.getTab('Historique').click(),
  'history-list': openHistory,
  'history-clear': async (app) => {
    await openHistory(app);
    await app.getButton('Effacer tout').click();
  },
  'history-recent': async (app) => {
    await starWords(app);
    await app.search('');
  },
  'settings-off': openSettings,
  'settings-no-server': (app) => app.getButton('Réglages').click(),
  'settings-no-account': async (app) => {
    await openSettings(app);
    await app.page.getByRole('switch').click();
  },
  'settings-synced': openSignedInSettings,
  'settings-offline': async (app) => {
    await openSignedInSettings(app);
    await app.updateScenario({ isOffline: true });
  },
  'settings-about': async (app) => {
    await openSignedInSettings(app);
    await app.getButton('Sources et licences').scrollIntoViewIfNeeded();
  },
  'settings-delete-account': async (app) => {
    await openSignedInSettings(app);
    await app.getButton('Supprimer le compte').click();
  },
  'settings-privacy': async (app) => {
    await openSettings(app);
    await app.getButton('Vos données').click();
  },
  'sign-in-email': async (app) => {
    await openSettings(app);
    await app.getButton('Se connecter').click();
  },
  'sign-in-keyboard': async (app) => {
    await openSettings(app);
    await app.getButton('Se connecter').click();
    await app.reserveKeyboardSpace();
  },
  'sign-in-wrong-code': async (app) => {
    await openSettings(app);
    await submitEmail(app, EMAIL);
    await submitCode(app, '482 913');
  },
  'sign-in-merge': async (app) => {
    await starWord(app, 'lumière');
    await app.executeUserSql(`UPDATE sync_state SET account_id = 'a', account_email = '${EMAIL}'`);
    await openSettings(app);
    await submitEmail(app, 'bureau@example.com');
    await submitCode(app, '123456');
  },
};
