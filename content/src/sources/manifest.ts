import fs from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import type { SourceDefinition } from './types';

export const SOURCE_MANIFEST = parse(
  fs.readFileSync(path.join(__dirname, 'manifest.yaml'), 'utf8'),
) as SourceDefinition[];
