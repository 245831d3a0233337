import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openUserDatabase, type UserDatabase } from '../src/database';
import type { UserDatabaseFile } from '../src/services';
import { createUserDatabaseFile } from './sqliteFile';

interface TestUserData {
  /** For `renderApp`. */
  userDatabaseFile: UserDatabaseFile;
  /** A second connection to the same file, to prepare or inspect it. */
  database: UserDatabase;
}

export async function createUserData(): Promise<TestUserData> {
  const userDatabaseFile = createUserDatabaseFile();
  return { userDatabaseFile, database: (await openUserDatabase(userDatabaseFile)).userDatabase };
}

/** Makes SQLite refuse the statements of one kind, such as `INSERT ON favorites`. */
export function failWrites(database: UserDatabase, triggerEvent: string): Promise<void> {
  return database.run(
    `CREATE TRIGGER failure BEFORE ${triggerEvent} BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
  );
}

export async function swipeRow(title: string, translationX: number): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${title}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}

/** Returns a function that notifies the `AppState` listeners added from now on. */
export function simulateAppState(): (appState: AppStateStatus) => Promise<void> {
  const listeners = new Set<(appState: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (appState) => act(async () => [...listeners].forEach((listener) => listener(appState)));
}
