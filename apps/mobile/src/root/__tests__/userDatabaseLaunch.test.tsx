import { writeFileSync } from 'node:fs';
import { render, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakeServices';
import { pressControl } from '../../../test/renderApp';
import { createTemporaryPath, createUserDatabaseFile } from '../../../test/sqliteFile';
import { createUserData } from '../../../test/userData';
import { App } from '../App';

test('a corrupt user database is reported, and the app starts', async () => {
  const filePath = createTemporaryPath('user.db');
  writeFileSync(filePath, 'not a database '.repeat(100));
  render(
    <App services={createFakeServices({ userDatabaseFile: createUserDatabaseFile(filePath) })} />,
  );
  await screen.findByText('Données endommagées');
  await pressControl('Continuer');
  expect(await screen.findByLabelText('Rechercher un mot')).toBeOnTheScreen();
});

test('a user database from a newer release asks for an update', async () => {
  const { database, userDatabaseFile } = await createUserData();
  await database.run('PRAGMA user_version = 99');
  render(<App services={createFakeServices({ userDatabaseFile })} />);
  expect(await screen.findByText('Mise à jour requise')).toBeOnTheScreen();
});
