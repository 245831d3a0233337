import { act, screen, waitFor } from '@testing-library/react-native';
import { extendContent, selectKey } from '../../../../test/extendedContent';
import { gateReads } from '../../../../test/gateReads';
import { openDictionary, pressControl, pressWord, renderApp } from '../../../../test/renderApp';

async function tapInDefinition(word: string) {
  const services = await renderApp(
    extendContent(
      `UPDATE senses SET definition = '« ${word} »,' WHERE entry_key = ${selectKey('erreur')}`,
    ),
  );
  await openDictionary('erreur', 'Définitions');
  await pressWord(word);
  await screen.findByLabelText('Fermer');
  return services;
}

test('an inflected, elided word shows its lemma and etymology', async () => {
  await tapInDefinition('d’hommes');
  expect(screen.getByRole('heading', { name: 'homme' })).toBeOnTheScreen();
  expect(screen.getByText('Étymologie')).toBeOnTheScreen();
});

test('"Ouvrir" opens the Summary', async () => {
  await tapInDefinition('allons');
  await pressControl('Ouvrir');
  expect(await screen.findByLabelText(/^Conjugaison · /)).toBeOnTheScreen();
});

test('a place links to its map', async () => {
  await tapInDefinition('Paris');
  await pressControl('Voir sur la carte', 'link');
  expect(await screen.findByTestId('map-view')).toBeOnTheScreen();
});

test('a word with no entry says so and offers suggestions', async () => {
  await tapInDefinition('lumiaire');
  expect(screen.getByText('Ce mot ne figure pas dans le dictionnaire.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'lumière, nom féminin' })).toBeOnTheScreen();
});

test('the back button closes the sheet and stays on the page', async () => {
  const { interceptBackButton } = await tapInDefinition('homme');
  await act(async () => jest.mocked(interceptBackButton).mock.lastCall![0]());
  await waitFor(() => expect(screen.queryByLabelText('Fermer')).toBeNull());
  expect(screen.getByRole('heading', { name: 'L’essentiel' })).toBeOnTheScreen();
});

test('a pending lookup does not show its word as unknown', async () => {
  const content = extendContent(
    `UPDATE senses SET definition = 'lumiaire homme' WHERE entry_key = ${selectKey('erreur')}`,
  );
  await renderApp(gateReads('homme', () => new Promise(() => {}), content));
  await openDictionary('erreur', 'Définitions');
  await pressWord('lumiaire');
  await screen.findByText('Ce mot ne figure pas dans le dictionnaire.');

  await pressWord('homme');

  expect(screen.queryByRole('heading', { name: 'homme' })).toBeNull();
});
