import { screen } from '@testing-library/react-native';
import { extendContent } from '../../../../test/extendedContent';
import { pressControl, renderApp } from '../../../../test/renderApp';

const WORD_BUTTON = /^Voir la définition de /;

async function findCardWord() {
  return (await screen.findByLabelText(WORD_BUTTON)).props.accessibilityLabel.replace(
    WORD_BUTTON,
    '',
  );
}

async function openDiscoveries(overrides = {}) {
  await renderApp(overrides);
  await pressControl('Découvertes', 'tab');
  return findCardWord();
}

test('"Suivant" shows another word', async () => {
  const firstWord = await openDiscoveries();
  await pressControl('Suivant');
  expect(await findCardWord()).not.toBe(firstWord);
});

test('the previous card can be brought back', async () => {
  const firstWord = await openDiscoveries();
  await pressControl('Suivant');
  await pressControl('Carte précédente');
  expect(await findCardWord()).toBe(firstWord);
});

test('the balloon of a country leads to its map', async () => {
  await openDiscoveries();
  await pressControl('Pays', 'tab');
  await pressControl(WORD_BUTTON);
  expect(await screen.findByRole('link', { name: 'Voir sur la carte' })).toBeOnTheScreen();
});

test('the star adds a favourite', async () => {
  const word = await openDiscoveries();
  await pressControl('Ajouter aux favoris');
  await pressControl('Favoris', 'tab');
  expect(await screen.findByRole('button', { name: new RegExp(`^${word}, `) })).toBeOnTheScreen();
});

test('an empty pool says so', async () => {
  await openDiscoveries(extendContent("DELETE FROM discovery_pools WHERE mode = 'city'"));
  await pressControl('Villes', 'tab');
  expect(await screen.findByText('Rien à découvrir ici')).toBeOnTheScreen();
});
