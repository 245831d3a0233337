import { screen } from '@testing-library/react-native';
import { extendContent, selectKey } from '../../../../test/extendedContent';
import { openWord, pressControl, renderApp } from '../../../../test/renderApp';

test('the Summary has eleven cards', async () => {
  await renderApp();
  await openWord('table');
  expect(screen.getAllByRole('button', { name: / · \d|, rien pour ce mot$/ })).toHaveLength(11);
});

test('a card without data is disabled', async () => {
  await renderApp();
  await openWord('table');
  expect(screen.getByLabelText('Conjugaison, rien pour ce mot')).toBeDisabled();
});

test('the selector switches to a homograph', async () => {
  await renderApp();
  await openWord('livre');
  await pressControl('nom féminin', 'tab');
  expect(await screen.findByRole('tab', { name: 'nom féminin', selected: true })).toBeOnTheScreen();
});

test('a word without a place has no map button', async () => {
  await renderApp();
  await openWord('table');
  expect(screen.queryByLabelText('Carte')).toBeNull();
});

test('a verb has no encyclopedia button', async () => {
  await renderApp();
  await openWord('forclore');
  expect(screen.queryByLabelText('Encyclopédie')).toBeNull();
});

test('the word is spoken', async () => {
  const { speakText } = await renderApp();
  await openWord('table');
  await pressControl('Écouter la prononciation');
  expect(speakText).toHaveBeenCalledWith('table');
});

test('a missing voice is reported', async () => {
  await renderApp({ speakText: () => Promise.reject(new Error('No voice')) });
  await openWord('table');
  await pressControl('Écouter la prononciation');
  expect(await screen.findByText(/Aucune voix française/)).toBeOnTheScreen();
});

test('the entry is shared with its link', async () => {
  const { shareText } = await renderApp();
  await openWord('lumière');
  await pressControl('Partager cette entrée');
  expect(shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^lumière, nom féminin\n.+lutrin:\/\/mot\/lumi%C3%A8re\?id=\d+$/s),
  );
});

test('a lemma that differs by an accented capital is a homograph', async () => {
  await renderApp(
    extendContent(
      `UPDATE entries SET lemma = 'École', normalized = 'ecole', qualifier = 'institution'
       WHERE key = ${selectKey('table')}`,
    ),
  );
  await openWord('école');
  expect(screen.getByRole('tab', { name: 'École, institution' })).toBeOnTheScreen();
});
