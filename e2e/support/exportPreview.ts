import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '@lutrin/dev/servers/syncServer';

/** Exports the browser preview once for the run. Workers find it through `E2E_PREVIEW_DIR`. */
export default function exportPreview(): (() => void) | undefined {
  if (process.env.E2E_PREVIEW_DIR) return;
  const distDirectory = path.join(ROOT_DIRECTORY, 'dev/dist');
  mkdirSync(distDirectory, { recursive: true });
  const outputDirectory = mkdtempSync(path.join(distDirectory, 'preview-'));
  const removeOutput = (): void => rmSync(outputDirectory, { recursive: true, force: true });
  try {
    execFileSync(
      'npx',
      [
        'expo',
        'export',
        '--platform',
        'web',
        '--max-workers',
        '2',
        '--output-dir',
        outputDirectory,
      ],
      {
        cwd: path.join(ROOT_DIRECTORY, 'dev'),
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
    );
  } catch (error) {
    removeOutput();
    throw error;
  }
  process.env.E2E_PREVIEW_DIR = outputDirectory;
  return removeOutput;
}
