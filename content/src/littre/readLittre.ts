import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { type LittreArticle, parseArticle } from './article';
import { readStarDictRecords } from './starDict';

export function readLittre(directory: string): LittreArticle[] {
  const index = readFileSync(join(directory, 'XMLittre.idx'));
  const data = gunzipSync(readFileSync(join(directory, 'XMLittre.dict.dz')));
  return readStarDictRecords(index, data).map(parseArticle);
}
