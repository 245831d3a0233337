import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { extractCode, startMailCatcher, type Mail } from '@lutrin/dev/servers/mailCatcher';
import {
  createSecretKey,
  createServerEnvironment,
  prepareDatabase,
  ROOT_DIRECTORY,
  runBackendCommand,
} from '@lutrin/dev/servers/syncServer';
import { expect } from '@playwright/test';

export interface SyncBackend {
  url: string;
  /** Waits for the next mail to `recipient` and returns its code. */
  readCode(recipient: string): Promise<string>;
  stop(): Promise<void>;
}

const RATE_LIMITS = { HOURLY_CODE_REQUESTS_PER_IP: '10000', HOURLY_VERIFICATIONS_PER_IP: '10000' };

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the real server on its own PostgreSQL database, with a mail catcher. */
export async function startSyncBackend(previewOrigin: string): Promise<SyncBackend> {
  const databaseUrl = new URL(
    process.env.TEST_DATABASE_URL ?? 'postgresql://postgres:postgres@127.0.0.1:5432/postgres',
  );
  databaseUrl.pathname = `lutrin_e2e_${randomUUID().slice(0, 8)}`;
  prepareDatabase(databaseUrl.href);

  const mails = new Map<string, Mail>();
  const catcher = await startMailCatcher(0, (mail) => mails.set(mail.recipient, mail));
  const smtpPort = (catcher.server.address() as AddressInfo).port;
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const environment = createServerEnvironment({
    databaseUrl: databaseUrl.href,
    smtpPort,
    previewOrigins: [previewOrigin],
    secretKey: createSecretKey(),
  });
  const server = spawn(
    'poetry',
    ['-C', 'backend', 'run', 'python', '-m', 'lutrin_server', '--port', String(port)],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...environment, ...RATE_LIMITS },
      stdio: 'inherit',
    },
  );
  const serverExit = once(server, 'exit');
  await expect(async () => expect((await fetch(`${url}/health`)).ok).toBe(true)).toPass({
    timeout: 60_000,
  });

  return {
    url,
    async readCode(recipient) {
      await expect.poll(() => mails.has(recipient)).toBe(true);
      const mail = mails.get(recipient);
      mails.delete(recipient);
      const code = mail && extractCode(mail);
      if (!code) throw new Error(`The mail to ${recipient} has no six-digit code`);
      return code;
    },
    async stop() {
      server.kill();
      await serverExit;
      catcher.close();
      runBackendCommand(['python', '-m', 'tools.database', 'drop', databaseUrl.href]);
    },
  };
}
