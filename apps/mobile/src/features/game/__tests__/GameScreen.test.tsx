import { screen } from '@testing-library/react-native';
import { createFakeNetworkMonitor } from '../../../../test/fakeServices';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { createUserDatabaseFile } from '../../../../test/sqliteFile';
import { addGameSession, openUserDatabase } from '../../../database';

async function startGame(overrides = {}) {
  const services = await renderApp(overrides);
  await pressControl('Découvertes', 'tab');
  await pressControl('Jouer');
  await screen.findByText('Question 1 sur 10');
  return services;
}

async function skipAllQuestions() {
  for (let index = 0; index < 10; index++) {
    await pressControl('Passer');
    await pressControl(/^(Continuer|Voir le score)$/);
  }
}

test('the field does not autocorrect', async () => {
  await startGame();
  expect(screen.getByLabelText('Votre réponse')).toHaveProp('autoCorrect', false);
});

test('leaving mid-game asks first', async () => {
  await startGame();
  await pressControl('Retour');
  await pressControl('Rester');
  expect(screen.getByText('Question 1 sur 10')).toBeOnTheScreen();
});

test('a confirmed exit returns to the discoveries', async () => {
  await startGame();
  await pressControl('Retour');
  await pressControl('Quitter');
  expect(await screen.findByRole('button', { name: 'Jouer' })).toBeOnTheScreen();
});

test('a finished game is stored', async () => {
  const { userDatabaseFile } = await startGame();
  await skipAllQuestions();
  const rows = await (
    await userDatabaseFile.open()
  ).getAll('SELECT questions, score FROM game_sessions');
  expect(rows).toEqual([{ questions: 10, score: 0 }]);
});

test('the results show the best stored score', async () => {
  const userDatabaseFile = createUserDatabaseFile();
  const { userDatabase: database } = await openUserDatabase(userDatabaseFile);
  await addGameSession(database, {
    id: 'a',
    startedAt: 0,
    questions: 10,
    correct: 8,
    score: 74,
    hintsUsed: 3,
  });
  await startGame({ userDatabaseFile });
  await skipAllQuestions();
  expect(await screen.findByText('Meilleur score : 74')).toBeOnTheScreen();
});

test('sharing checks the connection first', async () => {
  const { shareText } = await startGame({ networkMonitor: createFakeNetworkMonitor(false) });
  await skipAllQuestions();
  await pressControl('Partager');
  expect(screen.getByText(/^Connexion requise pour partager/)).toBeOnTheScreen();
  expect(shareText).not.toHaveBeenCalled();
});

test('"Rejouer" starts a new game', async () => {
  await startGame();
  await skipAllQuestions();
  await pressControl('Rejouer');
  expect(await screen.findByText('Question 1 sur 10')).toBeOnTheScreen();
});
