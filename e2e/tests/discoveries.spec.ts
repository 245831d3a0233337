import { expect, test } from '../support/fixtures';
import { answerAllQuestions, startGame } from '../support/playGame';

test('check 10: ten right answers with one hint score 98, which can be shared', async ({
  app,
  page,
}) => {
  await app.launch();
  await startGame(app);
  await app.getButton('Indice').click();
  await answerAllQuestions(app);
  await expect(page.getByText('98', { exact: true })).toBeVisible();

  await app.getButton('Partager').click();

  await expect(page.getByRole('dialog')).toContainText('J’ai obtenu 98 points sur 100');
});

test('a swipe brings the next card, and the opposite swipe brings the first one back', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.getTab('Découvertes').click();
  const card = page.getByTestId('discovery-card');
  const firstWord = (await card.getByRole('heading').textContent())!;

  await app.swipe(card, 'left');
  await expect(card.getByRole('heading')).not.toHaveText(firstWord);
  await app.swipe(card, 'right');

  await expect(card.getByRole('heading')).toHaveText(firstWord);
});

test('a rotation keeps the guess and the hints', async ({ app, page }) => {
  await app.launch();
  await startGame(app);
  await app.getButton('Indice').click();
  await page.getByRole('textbox').fill('essai');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByRole('textbox')).toHaveValue('essai');
  await expect(page.getByText('8 points en jeu')).toBeVisible();
});
