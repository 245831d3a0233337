import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEFAULT_DATABASE_PATH } from '../paths';

/** Runs a command's entry point, and turns an error into a message and exit code 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    // Subclasses of Error are programming errors, for which the stack matters.
    console.error(error.constructor === Error ? `Error: ${error.message}` : error);
    process.exitCode = 1;
  });
}

/** npm runs a script from the package's root, so a relative `argument` needs the caller's directory. */
export function resolvePathArgument(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

/** Returns the path given by `--database`, the command's only option. */
export function parseDatabaseArgument(): string {
  const { values } = parseArgs({
    options: { database: { type: 'string', default: DEFAULT_DATABASE_PATH } },
  });
  return resolvePathArgument(values.database);
}
