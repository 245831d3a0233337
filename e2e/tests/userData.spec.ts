import { randomUUID } from 'node:crypto';
import { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { returnToForeground, signIn, starWord, submitCode, submitEmail } from '../support/userData';

const EMPTY_MESSAGE = 'Aucun favori — touchez l’étoile pour en ajouter';
const createEmail = () => `${randomUUID()}@example.com`;

test('check 8: a starred expression is listed, and a swipe deletes it', async ({ app, page }) => {
  await app.launch();
  await app.getTab('Favoris').click();
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();

  await app.getTab('Dictionnaires').click();
  await starWord(app, 'perdre pied');
  await app.getTab('Favoris').click();
  await expect(app.getButton(/^Supprimer /)).toHaveCount(1);

  await app.swipe(app.getButton(/^perdre pied,/), 'left');
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();

  await app.getButton('Annuler').click();
  await expect(app.getButton(/^perdre pied,/)).toBeInViewport({ ratio: 1 });
});

test('check 11: a favourite added on one device appears on the other', async ({
  app,
  browser,
  previewUrl,
  syncBackend,
}) => {
  const email = createEmail();
  const otherContext = await browser.newContext();
  const otherApp = new AppDriver(await otherContext.newPage(), previewUrl);
  for (const device of [app, otherApp]) {
    await device.launch({ syncServerUrl: syncBackend.url });
    await signIn(device, syncBackend, email);
    await device.getButton('Retour').click();
  }
  await otherApp.getTab('Favoris').click();

  const push = app.page.waitForResponse('**/favorites/batch');
  await starWord(app, 'table');
  expect((await push).status()).toBe(200);
  await expect(otherApp.page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await returnToForeground(otherApp);
  await expect(otherApp.getButton(/^table,/)).toBeVisible();

  const deletionPush = otherApp.page.waitForResponse('**/favorites/batch');
  await otherApp.getButton('Supprimer table').click();
  await deletionPush;
  await app.launch({ syncServerUrl: syncBackend.url });
  await app.getTab('Favoris').click();
  await expect(app.page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await otherContext.close();
});

test('check 12: a lookup at the history limit prunes the oldest entry', async ({ app, page }) => {
  await app.launch();
  await app.executeUserSql(`
    WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 100)
    INSERT INTO history_items (id, entry_id, label, query, viewed_at)
    SELECT n, n, 'mot ' || n, '', ${Date.now()} - 1000 + n FROM numbers`);
  await app.launch();
  await app.getButton('Réglages').click();
  await page.getByRole('radio', { name: '100', exact: true }).click();
  await expect(page.getByRole('radio', { name: '100', exact: true })).toBeChecked();
  await app.getButton('Retour').click();

  await app.openWord('table');
  await app.getTab('Historique').click();
  await app.getButton(/^table,/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(app.getButton('mot 2')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(app.getButton('mot 1')).toHaveCount(0);

  await app.launch();
  await app.getButton('Réglages').click();
  await expect(page.getByText('100 mots dans l’historique')).toBeVisible();
});

test('a favourite from a fast clock is restamped and accepted by the server', async ({
  app,
  page,
  syncBackend,
}) => {
  await page.clock.setSystemTime(Date.now() + 3_600_000);
  await app.launch({ syncServerUrl: syncBackend.url });
  await starWord(app, 'table');
  const rejections: unknown[] = [];
  page.on('response', async (response) => {
    if (response.url().endsWith('/favorites/batch'))
      rejections.push((await response.json()).rejected);
  });
  await signIn(app, syncBackend, createEmail());
  await expect.poll(() => rejections).toEqual([[{ index: 0, code: 'clockAhead' }], []]);
});

test('the server’s refusals of an address and of a code are shown in French', async ({
  app,
  page,
  syncBackend,
}) => {
  await app.launch({ syncServerUrl: syncBackend.url });
  await app.getButton('Réglages').click();
  await submitEmail(app, 'nom@exemple');
  await expect(page.getByRole('alert')).toContainText('Saisissez une adresse valide');

  const email = createEmail();
  await app.getButton('Retour').click();
  await submitEmail(app, email);
  await submitCode(app, (await syncBackend.readCode(email)) === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('Ce code est incorrect');
});

test('deleting the account keeps the favourites on the device', async ({
  app,
  page,
  syncBackend,
}) => {
  await app.launch({ syncServerUrl: syncBackend.url });
  await starWord(app, 'table');
  await signIn(app, syncBackend, createEmail());
  await app.getButton('Supprimer le compte').click();
  await app.getButton('Supprimer').click();
  await expect(page.getByText('Compte supprimé')).toBeVisible();
  await app.getTab('Favoris').click();
  await expect(app.getButton(/^table,/)).toBeVisible();
});

test('a list of several pages scrolls to its oldest favourite', async ({ app, page }) => {
  await app.launch();
  await app.executeUserSql(`
    WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 250)
    INSERT INTO favorites (kind, ref_id, id, label, created_at, updated_at, deleted)
    SELECT 'word', n, n, 'mot ' || n, n, n, 0 FROM numbers`);
  await app.launch();
  await app.getTab('Favoris').click();
  await app.swipe(app.getButton('mot 249'), 'left');
  await expect(page.getByRole('radio', { name: 'Mots, 249' })).toBeVisible();
  await expect(app.getButton('mot 248')).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(app.getButton('mot 1')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
