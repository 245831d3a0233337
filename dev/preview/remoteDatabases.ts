import type { SqlDatabase, SqlValue } from '@lutrin/lexicon';
import type { UserDatabaseFile } from '@lutrin/mobile/src/services';
import type { DatabaseRequest } from '../servers/databaseEndpoint';

const DEVICE_ID_KEY = 'lutrin-device-id';
const serverUrl = process.env.EXPO_PUBLIC_PREVIEW_DATABASE_URL ?? location.origin;

async function postRequest<Result>(path: string, request: DatabaseRequest): Promise<Result> {
  const response = await fetch(`${serverUrl}/databases/${path}`, {
    method: 'POST',
    body: JSON.stringify(request),
  });
  if (!response.ok) throw new Error(await response.text());
  return (await response.json()) as Result;
}

function createReader(path: string): SqlDatabase {
  return {
    getAll: <Row>(sql: string, parameters?: SqlValue[]) =>
      postRequest<Row[]>(path, { method: 'getAll', sql, parameters }),
  };
}

export const contentDatabase = createReader('content');

/** Each browser profile is one device, with its own user database. */
export function createUserDatabaseFile(): UserDatabaseFile {
  const deviceId = localStorage.getItem(DEVICE_ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(DEVICE_ID_KEY, deviceId);
  const path = `user/${deviceId}`;
  return {
    async open() {
      // A reload must not inherit a transaction that the previous page left open.
      await postRequest(path, { method: 'close' });
      return {
        ...createReader(path),
        run: (sql, parameters) => postRequest(path, { method: 'run', sql, parameters }),
        executeScript: (sql) => postRequest(path, { method: 'executeScript', sql }),
        close: () => postRequest(path, { method: 'close' }),
      };
    },
    quarantine: () => postRequest(path, { method: 'quarantine' }),
  };
}
