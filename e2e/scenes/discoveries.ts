import type { AppDriver } from '../support/AppDriver';
import { answerAllQuestions, findAnswer, startGame, submitGuess } from '../support/playGame';
import type { Scenes } from './types';

async function openMode(app: AppDriver, mode: string): Promise<void> {
  await app.getTab('Découvertes').click();
  await app.getTab(mode).click();
}

export const DISCOVERY_SCENES: Scenes = {
  discoveries: (app) => openMode(app, 'Mots courants'),
  'discoveries-rare': (app) => openMode(app, 'Mots rares'),
  'discoveries-person': (app) => openMode(app, 'Personnalités'),
  'discoveries-balloon': async (app) => {
    await openMode(app, 'Villes');
    await app.getButton(/^Voir la définition de/).click();
  },
  game: async (app) => {
    await startGame(app);
    await app.getButton('Indice').click();
  },
  'game-wrong': async (app) => {
    await startGame(app);
    await submitGuess(app, 'lutrin');
  },
  'game-correct': async (app) => {
    await startGame(app);
    await submitGuess(app, await findAnswer(app));
  },
  'game-keyboard': async (app) => {
    await startGame(app);
    await app.reserveKeyboardSpace();
  },
  'game-leave': async (app) => {
    await startGame(app);
    await app.getButton('Retour').click();
  },
  'game-results': async (app) => {
    await startGame(app);
    await app.getButton('Indice').click();
    await answerAllQuestions(app);
  },
};
