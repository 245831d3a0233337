import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import type { StarDictRecord } from '../starDict';

const directories: string[] = [];

afterAll(() => directories.forEach((directory) => rmSync(directory, { recursive: true })));

export function formatQuotation(text: string, author = '', reference = 'I'): string {
  return `<span foreground="#0000CD">${text}</span>, <span foreground="#B22222">${author}</span>, <span foreground="#556B2F">${reference}</span>.\n`;
}

export function formatArticle(
  grammar: string,
  body: string,
  sections: Record<string, string> = {},
): string {
  const titledSections = Object.entries(sections).map(
    ([title, text]) => `\n<b><big>${title}</big></b>\n\n${text}`,
  );
  return `<i><small>(son) ${grammar}</small></i>\n${body}${titledSections.join('')}`;
}

/** Writes `records` as a StarDict dictionary, and returns its directory. */
export function writeLittreFixture(records: StarDictRecord[]): string {
  const directory = mkdtempSync(join(tmpdir(), 'lutrin-littre-'));
  directories.push(directory);
  let offset = 0;
  const index = records.flatMap(({ keys, markup }) => {
    const location = Buffer.alloc(8);
    location.writeUInt32BE(offset);
    location.writeUInt32BE(Buffer.byteLength(markup), 4);
    offset += Buffer.byteLength(markup);
    return keys.flatMap((key) => [Buffer.from(`${key}\0`), location]);
  });
  writeFileSync(join(directory, 'XMLittre.idx'), Buffer.concat(index));
  writeFileSync(
    join(directory, 'XMLittre.dict.dz'),
    gzipSync(records.map(({ markup }) => markup).join('')),
  );
  return directory;
}
