import { act, screen, waitFor } from '@testing-library/react-native';
import { extendContent, selectKey } from '../../../../test/extendedContent';
import { gateReads } from '../../../../test/gateReads';
import { pressControl, renderApp, typeQuery } from '../../../../test/renderApp';
import * as resultItems from '../resultItems';

test('a row shows the matched form, the lemma and the category', async () => {
  await renderApp();
  typeQuery('forclos');
  expect(await screen.findByLabelText('forclos → forclore, verbe')).toBeOnTheScreen();
});

test('a typo shows suggestions under their label', async () => {
  await renderApp();
  typeQuery('erruers');
  expect(await screen.findByText('Vouliez-vous dire…')).toBeOnTheScreen();
});

test.each([
  ['zzzqqqxxx', 'Aucun résultat'],
  ['* ?', 'Ajoutez au moins une lettre'],
  ['a'.repeat(10_000), 'Texte trop long'],
])('an unanswerable query shows its message (%#)', async (query, message) => {
  await renderApp();
  typeQuery(query);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('the listed rows do not re-render while the next query is pending', async () => {
  const gate = jest.fn(() => new Promise<void>(() => {}));
  await renderApp(gateReads('table', gate));
  typeQuery('forclos');
  await screen.findByLabelText('forclos → forclore, verbe');
  const findMatchRange = jest.spyOn(resultItems, 'findMatchRange');
  typeQuery('table');
  await waitFor(() => expect(gate).toHaveBeenCalled());
  expect(findMatchRange).not.toHaveBeenCalled();
  findMatchRange.mockRestore();
});

test('a slow query never overwrites a newer one', async () => {
  let releaseSlowQuery = () => {};
  const slowQuery = new Promise<void>((resolve) => (releaseSlowQuery = resolve));
  const gate = jest.fn(() => slowQuery);
  await renderApp(gateReads('table', gate));
  typeQuery('table');
  await waitFor(() => expect(gate).toHaveBeenCalled());
  typeQuery('erreur');
  await screen.findByLabelText('erreur, nom féminin');

  await act(async () => releaseSlowQuery());

  expect(screen.queryByLabelText('table, nom féminin')).toBeNull();
});

test('a failed read can be retried', async () => {
  const gate = jest.fn(async () => {}).mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp(gateReads('table', gate));
  typeQuery('table');
  await pressControl('Réessayer');
  expect(await screen.findByLabelText('table, nom féminin')).toBeOnTheScreen();
});

test('the empty field shows the word of the day', async () => {
  await renderApp(
    extendContent(
      `DELETE FROM discovery_pools; INSERT INTO discovery_pools VALUES ('rare', 0, ${selectKey('forclore')})`,
    ),
  );
  expect(await screen.findByLabelText('Mot du jour, forclore')).toBeOnTheScreen();
});
