import type { AppDriver } from './AppDriver';

export async function startGame(app: AppDriver): Promise<void> {
  await app.getTab('Découvertes').click();
  await app.getButton('Jouer').click();
  await app.page.getByTestId('game-definition').waitFor();
}

/** Reads the answer from the content, by the definition on screen. */
export async function findAnswer(app: AppDriver): Promise<string> {
  const definition = (await app.page.getByTestId('game-definition').textContent()) ?? '';
  const letterCount = parseInt(
    (await app.page.getByText(/ · \d+ lettres$/).textContent())?.split(' · ')[1] ?? '',
  );
  const [row] = await app.queryContent<{ lemma: string }>(
    'SELECT lemma FROM game_questions JOIN entries ON key = entry_key WHERE definition = ? AND length(lemma) = ?',
    [definition, letterCount],
  );
  if (!row) throw new Error(`No question has the definition "${definition}"`);
  return row.lemma;
}

export async function submitGuess(app: AppDriver, guess: string): Promise<void> {
  await app.page.getByRole('textbox', { name: 'Votre réponse' }).fill(guess);
  await app.getButton('Valider').click();
}

export async function answerAllQuestions(app: AppDriver): Promise<void> {
  for (let number = 1; number <= 10; number++) {
    await app.page.getByText(`Question ${number} sur 10`).waitFor();
    await submitGuess(app, await findAnswer(app));
    await app.getButton(/^(Continuer|Voir le score)$/).click();
  }
}
