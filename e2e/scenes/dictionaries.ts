import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from './types';

async function searchAndWait(
  app: AppDriver,
  query: string,
  expectedText: string | RegExp,
): Promise<void> {
  await app.search(query);
  await app.page.getByText(expectedText).first().waitFor();
}

async function openPlaceScreen(
  app: AppDriver,
  buttonName: string,
  expectedText: string | RegExp,
): Promise<void> {
  await app.openWord('Paris');
  await app.getButton(buttonName).click();
  await app.page.getByText(expectedText).first().waitFor();
}

export const DICTIONARY_SCENES: Scenes = {
  'launch-installing': (app) => app.launch({ launch: 'installing' }),
  'launch-disk-full': (app) => app.launch({ launch: 'diskFull' }),
  'launch-failed': (app) => app.launch({ launch: 'failed' }),
  'search-home': async () => undefined,
  'search-results': (app) => searchAndWait(app, 'suis', 'suivre'),
  'search-suggestions': (app) => searchAndWait(app, 'erruers', 'Vouliez-vous dire'),
  'search-meaning': (app) => searchAndWait(app, 'peur des araignées', 'Par le sens'),
  'search-empty': (app) => searchAndWait(app, 'zzzqqqxxx', 'Aucun résultat'),
  'search-keyboard': async (app) => {
    await searchAndWait(app, 'zzzqqqxxx', 'Aucun résultat');
    await app.reserveKeyboardSpace();
  },
  'search-wildcard-only': (app) => searchAndWait(app, '*', 'Ajoutez au moins une lettre'),
  'search-loading': async (app) => {
    await app.page.route('**/databases/content', () => undefined);
    await app.search('table');
    await app.page.getByRole('progressbar').first().waitFor();
  },
  'search-error': async (app) => {
    await app.page.route('**/databases/content', (route) => route.abort());
    await searchAndWait(app, 'table', 'Lecture impossible');
  },
  summary: (app) => app.openWord('lumière'),
  'summary-homographs': (app) => app.openWord('livre'),
  'summary-place': (app) => app.openWord('Paris'),
  'summary-long-word': (app) => app.openWord('anticonstitutionnellement'),
  definitions: (app) => app.openDictionary('erreur', 'Définitions'),
  'definitions-unedited': (app) => app.openDictionary('lutrin', 'Définitions'),
  expressions: (app) => app.openDictionary('table', 'Expressions'),
  synonyms: (app) => app.openDictionary('beau', 'Synonymes'),
  antonyms: (app) => app.openDictionary('beau', 'Antonymes'),
  cooccurrences: async (app) => {
    await app.openDictionary('erreur', 'Cooccurrences');
    await app
      .getCurrentPage()
      .getByRole('button', { expanded: false, disabled: false })
      .first()
      .click();
  },
  analogies: (app) => app.openDictionary('table', 'Analogies'),
  family: (app) => app.openDictionary('lumière', 'Famille'),
  quotations: (app) => app.openDictionary('lumière', 'Citations'),
  etymology: (app) => app.openDictionary('erreur', 'Histoire'),
  anagrams: (app) => app.openDictionary('marie', 'Anagrammes'),
  conjugation: (app) => app.openDictionary('allons', 'Conjugaison'),
  'conjugation-options': async (app) => {
    await app.openDictionary('monter', 'Conjugaison');
    await app.getButton('Options de conjugaison').click();
    await app.page.getByRole('radio', { name: 'Singulier' }).click();
    await app.page.getByRole('switch', { name: 'Forme négative' }).click();
  },
  'page-turn': async (app) => {
    await app.openDictionary('table', 'Définitions');
    await app.drag(app.getCurrentPage(), 'left', 0.4);
  },
  lookup: async (app) => {
    await app.openDictionary('table', 'Définitions');
    await app.getCurrentPage().getByText('Meuble', { exact: true }).first().click();
    await app.getButton('Ouvrir').waitFor();
  },
  sources: async (app) => {
    await app.openDictionary('lutrin', 'Histoire');
    await app
      .getCurrentPage()
      .getByRole('link', { name: /^Source/ })
      .click();
    await app.page.getByText('Consulter la source').first().waitFor();
  },
  'encyclopedia-loading': async (app) => {
    await app.updateScenario({ nativeViewLoad: 'pending' });
    await openPlaceScreen(app, 'Encyclopédie', 'WebView stand-in');
  },
  'encyclopedia-offline': async (app) => {
    await app.updateScenario({ isOffline: true });
    await openPlaceScreen(app, 'Encyclopédie', 'Connexion requise');
  },
  map: (app) => openPlaceScreen(app, 'Carte', 'MapView stand-in'),
  'map-offline': async (app) => {
    await app.updateScenario({ isOffline: true });
    await openPlaceScreen(app, 'Carte', 'Connexion requise');
  },
  'map-failed': async (app) => {
    await app.updateScenario({ nativeViewLoad: 'failed' });
    await openPlaceScreen(app, 'Carte', 'Carte indisponible');
  },
};
