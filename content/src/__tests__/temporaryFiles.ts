import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const directories: string[] = [];

afterAll(() => {
  for (const directory of directories) fs.rmSync(directory, { recursive: true, force: true });
});

/** Returns a directory that holds `files`, and is deleted after the test file. An object is written as JSON, which is also YAML. */
export function createDirectory(files: Record<string, string | Buffer | object> = {}): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'lutrin-content-'));
  directories.push(directory);
  for (const [name, content] of Object.entries(files)) {
    const filePath = path.join(directory, name);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(
      filePath,
      typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content),
    );
  }
  return directory;
}
