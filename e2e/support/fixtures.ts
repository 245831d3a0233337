import { mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startPreviewServer } from '@lutrin/dev/servers/previewServer';
import { ROOT_DIRECTORY } from '@lutrin/dev/servers/syncServer';
import { test as baseTest } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { startSyncBackend, type SyncBackend } from './syncBackend';

interface WorkerFixtures {
  /** Relative to the repository. */
  contentPath: string;
  previewUrl: string;
  syncBackend: SyncBackend;
}

export const test = baseTest.extend<{ app: AppDriver }, WorkerFixtures>({
  contentPath: ['content/build/test/content.db', { scope: 'worker', option: true }],

  previewUrl: [
    async ({ contentPath }, provide) => {
      const userDirectory = mkdtempSync(path.join(tmpdir(), 'lutrin-e2e-'));
      const server = await startPreviewServer({
        port: 0,
        contentPath: path.resolve(ROOT_DIRECTORY, contentPath),
        userDirectory,
        staticDirectory: process.env.E2E_PREVIEW_DIR,
      });
      await provide(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
      server.close();
      rmSync(userDirectory, { recursive: true, force: true });
    },
    { scope: 'worker' },
  ],

  syncBackend: [
    async ({ previewUrl }, provide) => {
      const backend = await startSyncBackend(previewUrl);
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  app: async ({ page, previewUrl }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(new AppDriver(page, previewUrl));
    if (errors[0]) throw errors[0];
  },
});

export { expect } from '@playwright/test';
