import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { createUserData } from '../../../../test/userData';
import { addHistoryItem, countHistoryItems } from '../../../database';
import { DARK_COLORS } from '../../../theme/colors';

async function openSettings(overrides = {}) {
  await renderApp(overrides);
  await pressControl('Réglages');
}

test('the theme and the text size apply at once and survive a restart', async () => {
  const { userDatabaseFile } = await createUserData();
  await openSettings({ userDatabaseFile });
  await pressControl('Sombre', 'radio');
  await pressControl(/^120/, 'radio');
  await screen.findByRole('radio', { name: /^120/, checked: true });
  const expectedStyle = { color: DARK_COLORS.textPrimary, fontSize: 15.5 * 1.2 };
  expect(screen.getByText('Thème')).toHaveStyle(expectedStyle);

  screen.unmount();
  await openSettings({ userDatabaseFile });
  expect(screen.getByText('Thème')).toHaveStyle(expectedStyle);
});

test('lowering the history limit asks before it prunes', async () => {
  const { database, userDatabaseFile } = await createUserData();
  for (let entryId = 0; entryId < 103; entryId++)
    await addHistoryItem(database, {
      id: `${entryId}`,
      entryId,
      label: 'mot',
      query: '',
      viewedAt: 0,
    });
  await openSettings({ userDatabaseFile });
  await screen.findByText(/^103 mots dans/);
  await pressControl('100', 'radio');
  await screen.findByText('Les 3 mots les plus anciens seront effacés.');
  expect(await countHistoryItems(database)).toBe(103);
  await pressControl('Réduire');
  expect(await screen.findByText(/^100 mots dans/)).toBeOnTheScreen();
});

test.each([
  ['Vos données', 'Sur le serveur'],
  ['Sources et licences', /^Lutrin réunit des données ouvertes/],
])('"%s" opens its page', async (label, expectedText) => {
  await openSettings();
  await pressControl(label);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
