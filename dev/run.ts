import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { lanNetworkSync } from 'lan-network';
import { extractCode, startMailCatcher } from './servers/mailCatcher';
import { startPreviewServer } from './servers/previewServer';
import {
  createSecretKey,
  createServerEnvironment,
  prepareDatabase,
  ROOT_DIRECTORY,
} from './servers/syncServer';

const PORTS = { syncServer: 8000, metro: 8081, preview: 8082, previewDatabases: 8083, smtp: 1025 };
const DATA_DIRECTORY = path.join(__dirname, '.data');
const databaseUrl =
  process.env.DATABASE_URL ?? 'postgresql://postgres:postgres@127.0.0.1:5432/lutrin';

/** Kept between runs, so that a signed-in device stays signed in. */
function loadSecretKey(): string {
  const keyPath = path.join(DATA_DIRECTORY, 'secret-key');
  if (!existsSync(keyPath)) writeFileSync(keyPath, createSecretKey(), { mode: 0o600 });
  return readFileSync(keyPath, 'utf8');
}

function createServerCommand(): ConcurrentlyCommandInput | null {
  try {
    prepareDatabase(databaseUrl);
  } catch (error) {
    console.warn(`The sync server is off: ${(error as Error).message.trim().split('\n').at(-1)}`);
    console.warn(
      'It needs "poetry -C backend install" and PostgreSQL at DATABASE_URL. The app runs without it.',
    );
    return null;
  }
  const previewOrigins = ['localhost', '127.0.0.1'].map(
    (host) => `http://${host}:${PORTS.preview}`,
  );
  return {
    name: 'server',
    command: `poetry -C backend run python -m lutrin_server --host 0.0.0.0 --port ${PORTS.syncServer}`,
    env: createServerEnvironment({
      databaseUrl,
      smtpPort: PORTS.smtp,
      previewOrigins,
      secretKey: loadSecretKey(),
    }),
  };
}

function createMetroCommand(
  name: string,
  directory: string,
  port: number,
  env: Record<string, string>,
): ConcurrentlyCommandInput {
  return {
    name,
    command: `expo start --port ${port}`,
    cwd: path.join(ROOT_DIRECTORY, directory),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  };
}

async function runDevelopmentServers(): Promise<void> {
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const lanAddress = lanNetworkSync().address;
  const serverCommand = createServerCommand();
  await startMailCatcher(PORTS.smtp, (mail) =>
    console.log(`[mail] Code for ${mail.recipient}: ${extractCode(mail)}`),
  );
  await startPreviewServer({
    port: PORTS.previewDatabases,
    contentPath: path.join(ROOT_DIRECTORY, 'apps/mobile/assets/content/content.db'),
    userDirectory: path.join(DATA_DIRECTORY, 'devices'),
  });

  const commands = [
    createMetroCommand('phone', 'apps/mobile', PORTS.metro, {
      EXPO_PUBLIC_SYNC_SERVER_URL: `http://${lanAddress}:${PORTS.syncServer}`,
    }),
    createMetroCommand('preview', 'dev', PORTS.preview, {
      EXPO_PUBLIC_SYNC_SERVER_URL: `http://127.0.0.1:${PORTS.syncServer}`,
      EXPO_PUBLIC_PREVIEW_DATABASE_URL: `http://127.0.0.1:${PORTS.previewDatabases}`,
    }),
    ...(serverCommand ? [serverCommand] : []),
  ];

  console.log(`
  Browser preview  http://localhost:${PORTS.preview}
  Phone            exp://${lanAddress}:${PORTS.metro}
  Sync server      ${serverCommand ? `http://${lanAddress}:${PORTS.syncServer}` : 'off'}
  Sign-in          any address, such as test@example.com; its code is printed here
`);
  await concurrently(commands, { cwd: ROOT_DIRECTORY, killOthersOn: ['success', 'failure'] })
    .result;
}

runDevelopmentServers().then(
  () => process.exit(0),
  (error: unknown) => {
    // concurrently rejects with the exit events, which it has already printed.
    if (error instanceof Error) console.error(error.message);
    process.exit(1);
  },
);
