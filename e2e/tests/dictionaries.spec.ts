import { expect, test } from '../support/fixtures';

test('check 1: a wildcard search works offline on a fresh install', async ({ app }) => {
  await app.launch({ isOffline: true });
  await app.search('lum*');
  await expect(app.getButton('lumière, nom féminin')).toBeVisible();
});

test('check 2: a typo suggests the word', async ({ app, page }) => {
  await app.launch();
  await app.search('erruers');
  await expect(page.getByRole('heading', { name: 'Vouliez-vous dire…' })).toBeVisible();
  await expect(app.getButton(/\berreur, nom féminin$/)).toBeVisible();
});

test('check 3: an inflected form shows its lemma', async ({ app }) => {
  await app.launch();
  await app.search('forclos');
  await expect(app.getButton('forclos → forclore, verbe')).toBeVisible();
});

test('check 4: a swipe turns to the next dictionary that has data', async ({ app, page }) => {
  await app.launch();
  await app.openDictionary('table', 'Synonymes');
  await expect(app.getTab('Synonymes')).toHaveAttribute('aria-selected', 'true');
  const tabs = page.getByRole('tablist', { name: 'Dictionnaires' }).getByRole('tab');
  const names = await tabs.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  const nextName = names[names.indexOf('Synonymes') + 1];
  expect(names).not.toContain('Conjugaison');

  await app.swipe(app.getCurrentPage(), 'left');

  await expect(app.getTab(nextName!)).toHaveAttribute('aria-selected', 'true');
});

test('check 5: the participle agrees in the feminine plural', async ({ app, page }) => {
  await app.launch();
  await app.openDictionary('aller', 'Conjugaison');
  await app.getButton('Options de conjugaison').click();
  await page.getByRole('radio', { name: 'Féminin' }).click();
  await page.getByRole('radio', { name: 'Pluriel' }).click();
  await expect(page.getByTestId('indicatif/passé composé')).toContainText('nous sommes allées');
});

test('check 6: a tapped word shows its definition and etymology', async ({ app, page }) => {
  await app.launch();
  await app.openDictionary('perdre pied', 'Définitions');
  await app.getCurrentPage().getByText('pied', { exact: true }).first().click();
  const sidebar = page.getByRole('dialog', { name: 'Définition' });
  await expect(sidebar.getByRole('heading', { name: 'pied' })).toBeVisible();
  await expect(sidebar).toContainText('jambe');
  await expect(sidebar).toContainText('Du latin');
});

test('check 7: the encyclopedia loads once the device is back online', async ({ app, page }) => {
  await app.launch({ isOffline: true });
  await app.openWord('Paris');
  await app.getButton('Encyclopédie').click();
  await expect(page.getByText('Connexion requise pour l’encyclopédie')).toBeVisible();

  await app.updateScenario({ isOffline: false });
  await app.getButton('Réessayer').click();

  await expect(page.getByTestId('web-view')).toContainText('Paris');
});

test('the map switches to the satellite view', async ({ app, page }) => {
  await app.launch();
  await app.openWord('Paris');
  await app.getButton('Carte').click();
  await page.getByRole('radio', { name: 'Satellite' }).click();
  await expect(page.getByTestId('map-view')).toContainText('satellite');
});

test('the map shows the coordinates when offline', async ({ app, page }) => {
  await app.launch({ isOffline: true });
  await app.openWord('Paris');
  await app.getButton('Carte').click();
  await expect(page.getByText('Connexion requise pour la carte')).toBeVisible();
  await expect(page.getByText(/48,8\d+°\sN, 2,3\d+°\sE/)).toBeVisible();
});

test('a tablet in landscape shows the lookup beside the content', async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.launch();
  await app.openDictionary('perdre pied', 'Définitions');
  await app.getCurrentPage().getByText('pied', { exact: true }).first().click();
  await expect(page.getByRole('complementary', { name: 'Définition' })).toContainText('jambe');
});

test('rotation keeps the scroll position', async ({ app, page }) => {
  await app.launch();
  await app.search('*e*');
  const rows = app.getButton(/, (nom|verbe|adjectif|adverbe|pronom)/);
  await rows.first().hover();
  await page.mouse.wheel(0, 3000);
  const findTopRow = () =>
    page.evaluate(() => document.elementFromPoint(150, 170)?.closest('button')?.ariaLabel);
  const firstName = await rows.first().getAttribute('aria-label');
  await expect.poll(findTopRow).not.toBe(firstName);
  await page.waitForTimeout(300);
  const topName = await findTopRow();

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(app.getButton(topName!).first()).toBeInViewport();
});

test('a link opens its word above the search screen', async ({ app, page }) => {
  await app.launch({}, 'mot/table');
  await expect(page.getByRole('heading', { name: 'table', exact: true })).toBeVisible();
  await app.getButton('Retour').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('a tablet turned upright keeps showing the Summary', async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.launch();
  await app.openWord('table');

  await page.setViewportSize({ width: 820, height: 1180 });

  await expect(app.getButton('Retour')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'table', exact: true })).toBeVisible();
});

test('rotation keeps the position in a dictionary page', async ({ app, page }) => {
  await app.launch();
  await app.openDictionary('aller', 'Conjugaison');
  const tense = page.getByTestId('indicatif/passé simple');
  await app.getCurrentPage().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await page.waitForTimeout(200);
    expect((await tense.boundingBox({ timeout: 500 }))!.y).toBeLessThan(100);
  }).toPass({ intervals: [0] });

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(tense).toBeInViewport();
});
