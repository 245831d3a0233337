import fs from 'node:fs';
import path from 'node:path';

/** Returns the sorted paths of the files under `directory` whose name ends with `suffix`. */
export function listFiles(directory: string, suffix = ''): string[] {
  if (!fs.existsSync(directory)) return [];
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(suffix))
    .sort()
    .map((name) => path.join(directory, name))
    .filter((filePath) => fs.statSync(filePath).isFile());
}

export function readLines(filePath: string): string[] {
  return fs.readFileSync(filePath, 'utf8').split(/\r?\n/);
}
