import { expect, test } from '../support/fixtures';

test('check 9: a swipe opens the next article in tree order', async ({ app, page }) => {
  await app.launch();
  await app.getTab('Guides').click();
  await page.getByRole('searchbox', { name: 'Rechercher dans les guides' }).waitFor();
  await app.getButton(/^Grammaire, /).hover();
  await page.mouse.wheel(0, 2000);
  await app.getButton(/^Ponctuation, /).click();
  await app.getButton('La virgule').click();
  const links = page.getByRole('link');
  await expect(links.nth(1)).toBeVisible();
  const [firstTitle, secondTitle] = await links.evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.ariaLabel!),
  );
  await page.getByRole('link', { name: firstTitle, exact: true }).click();
  const title = app.getCurrentPage().getByRole('heading', { level: 1 });
  await expect(title).toHaveText(firstTitle!);

  await app.swipe(app.getCurrentPage(), 'left');

  await expect(title).toHaveText(secondTitle!);
});

test('the scrubber jumps to the end of the index', async ({ app, page }) => {
  await app.launch();
  await app.getTab('Guides').click();
  await app.getButton('Index').click();
  const scrubber = page.getByRole('slider');
  await scrubber.getByText('V', { exact: true }).click({ force: true });
  await expect(page.getByRole('link', { name: /^v/i }).first()).toBeVisible();
});

test('an article keeps its position across a rotation', async ({ app, page }) => {
  await app.launch({}, 'guide/apres-que');
  const heading = app.getCurrentPage().getByRole('heading', { name: 'Quel temps employer' });
  await heading.evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await app.getCurrentPage().hover();
  await page.mouse.wheel(0, -100);
  await page.waitForTimeout(300);

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(heading).toBeInViewport();
});

test('a tablet turned upright keeps showing the article', async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.launch();
  await app.getTab('Guides').click();
  await page.getByRole('searchbox', { name: 'Rechercher dans les guides' }).fill('covid');
  await app.getButton(/^Le covid/).click();

  await page.setViewportSize({ width: 820, height: 1180 });

  await expect(app.getButton('Retour')).toBeVisible();
  await expect(app.getCurrentPage().getByRole('heading', { level: 1 })).toHaveText(/^Le covid/);
});
