import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

export interface SyncServerOptions {
  databaseUrl: string;
  smtpPort: number;
  previewOrigins: string[];
  secretKey: string;
}

export function createSecretKey(): string {
  return randomBytes(32).toString('hex');
}

/** The server's settings for local use: its mail goes to the mail catcher. */
export function createServerEnvironment({
  databaseUrl,
  smtpPort,
  previewOrigins,
  secretKey,
}: SyncServerOptions): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    SECRET_KEY: secretKey,
    MAIL_FROM: 'lutrin@example.com',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpPort),
    SMTP_SECURITY: 'none',
    CORS_ORIGINS: previewOrigins.join(','),
    LOG_LEVEL: 'WARNING',
  };
}

export function runBackendCommand(
  commandArguments: string[],
  environment: Record<string, string> = {},
): void {
  execFileSync('poetry', ['-C', 'backend', 'run', ...commandArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: 'pipe',
  });
}

/** Creates the database at `databaseUrl` if it is missing, then migrates it. */
export function prepareDatabase(databaseUrl: string): void {
  runBackendCommand(['python', '-m', 'tools.database', 'create', databaseUrl]);
  runBackendCommand(['alembic', 'upgrade', 'head'], { DATABASE_URL: databaseUrl });
}
