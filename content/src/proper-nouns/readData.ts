import fs from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';

export function readJson<Data>(directory: string, fileName: string): Data {
  return JSON.parse(fs.readFileSync(path.join(directory, fileName), 'utf8')) as Data;
}

/** Reads `tables/NAME.yaml`. */
export function readTable<Table>(name: string): Table {
  return parse(fs.readFileSync(path.join(__dirname, 'tables', `${name}.yaml`), 'utf8')) as Table;
}
