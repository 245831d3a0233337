import fs from 'node:fs';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { listFiles } from '../files';
import { listSenses } from '../lexicon/sections';
import type { MergedEntry } from '../lexicon/types';
import type { SourceDirectories } from '../sources/types';
import { CorpusCounts } from './CorpusCounts';

const TATOEBA_FILE_NAME = 'fra-eng/fra.txt';
/** The novels are the largest corpus but the oldest, so the modern ones count more. */
const MODERN_CORPUS_WEIGHT = 2;

export function readTatoebaText(directory: string): string {
  const files = unzipSync(fs.readFileSync(path.join(directory, 'fra-eng.zip')), {
    filter: ({ name }) => name === TATOEBA_FILE_NAME,
  });
  return strFromU8(files[TATOEBA_FILE_NAME] ?? new Uint8Array()).replace(/^.*\t/gm, '');
}

/** Counts the forms of `entries` in the novels, the everyday sentences and the dictionary's examples. */
export function countCorpora(entries: MergedEntry[], sources: SourceDirectories): CorpusCounts {
  const counts = new CorpusCounts(entries.flatMap((entry) => [...entry.spellings]));
  if (sources['eltec-fra']) {
    for (const filePath of listFiles(path.join(sources['eltec-fra'], 'plain1'), '.txt')) {
      counts.addText(fs.readFileSync(filePath, 'utf8'));
    }
  }
  if (sources.tatoeba) counts.addText(readTatoebaText(sources.tatoeba), MODERN_CORPUS_WEIGHT);
  for (const entry of entries) {
    for (const { text, highlight } of listSenses(entry).flatMap((sense) => sense.examples)) {
      // An example was chosen for its headword, so that occurrence says nothing of its frequency.
      if (highlight)
        counts.addText(
          `${text.slice(0, highlight[0])},${text.slice(highlight[1])}`,
          MODERN_CORPUS_WEIGHT,
        );
    }
  }
  return counts;
}
