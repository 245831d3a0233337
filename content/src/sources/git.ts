import { execFile } from 'node:child_process';
import type { ExecFileException } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import type { GitOrigin } from './types';

/** The fetch transfers no file content, so an unreachable origin is given up early. */
const FETCH_TIMEOUT_MS = 20_000;
const CHECKOUT_TIMEOUT_MS = 300_000;
const STALL_TIMEOUT_SECONDS = 30;

/** Writes the files of `origin.paths` at `origin.commit` into the empty `directory`. */
export async function fetchGitOrigin(
  origin: GitOrigin,
  directory: string,
  fetchTimeoutMs = FETCH_TIMEOUT_MS,
): Promise<void> {
  const gitDirectory = path.join(directory, '.git');
  const env = {
    ...process.env,
    GIT_TERMINAL_PROMPT: '0',
    // The timeout kills git only: its HTTP helper must abandon a stalled connection by itself.
    GIT_HTTP_LOW_SPEED_LIMIT: '1',
    GIT_HTTP_LOW_SPEED_TIME: String(STALL_TIMEOUT_SECONDS),
    // A git hook exports these variables for the repository that runs it.
    GIT_DIR: gitDirectory,
    GIT_WORK_TREE: directory,
    GIT_INDEX_FILE: path.join(gitDirectory, 'index'),
  };
  async function runGit(gitArguments: string[], timeout = CHECKOUT_TIMEOUT_MS): Promise<void> {
    try {
      await promisify(execFile)('git', gitArguments, { cwd: directory, env, timeout });
    } catch (cause) {
      const { killed, stderr, message } = cause as ExecFileException & { stderr?: string };
      const reason = killed ? `timed out after ${timeout / 1000} s` : stderr?.trim() || message;
      throw new Error(`git ${gitArguments[0]} of ${origin.repository} failed: ${reason}`, {
        cause,
      });
    }
  }

  await runGit(['init', '--quiet']);
  await runGit(['config', 'core.autocrlf', 'false']);
  await runGit(['remote', 'add', 'origin', origin.repository]);
  await runGit(['sparse-checkout', 'set', '--no-cone', ...origin.paths.map((name) => `/${name}`)]);
  await runGit(
    ['fetch', '--quiet', '--depth=1', '--filter=blob:none', 'origin', origin.commit],
    fetchTimeoutMs,
  );
  await runGit(['checkout', '--quiet', origin.commit]);
  fs.rmSync(gitDirectory, { recursive: true });
}
