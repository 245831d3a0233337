import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import type { PartOfSpeech } from '@lutrin/lexicon';
import { parse } from 'csv-parse/sync';
import type { Relation } from './headings';

export type TableGender = 'm' | 'f' | '';

/** A line of the table that `content/cooccurrences` generates. */
export interface TableRow {
  relation: Relation;
  head: string;
  headCategory: PartOfSpeech;
  headGender: TableGender;
  dependent: string;
  dependentCategory: PartOfSpeech;
  dependentGender: TableGender;
  phrase: string;
  logLikelihood: string;
  exampleHash: string;
}

export function readTable(filePath: string): TableRow[] {
  return parse<TableRow>(gunzipSync(readFileSync(filePath)), { delimiter: '\t', columns: true });
}
