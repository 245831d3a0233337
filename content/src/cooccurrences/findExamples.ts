import { createHash } from 'node:crypto';
import { applyFrenchTypography } from '@lutrin/lexicon';
import { listFiles, readLines } from '../files';
import { readTatoebaText } from '../frequency/countCorpora';
import type { StageContext } from '../pipeline/types';
import type { SourceName } from '../sources/types';

export interface Passage {
  text: string;
  source: SourceName;
}

// The pattern and the hash are those of `content/cooccurrences/extractor/corpora.py`.
const SENTENCE_BOUNDARY_PATTERN = /(?<=[.!?…])(?<!\bMM?\.) (?=[A-ZÀ-Ý—«])/;
/** Every example matches, so no other passage needs hashing. */
const EXAMPLE_PATTERN = /^[A-ZÀ-Ý][^«»…—]{23,175}[.!?]$/;
const HASH_LENGTH = 12;

export function hashPassage(text: string): string {
  const letters = text.replace(/[^\p{L}\p{N}]/gu, '');
  return createHash('sha256').update(letters).digest('hex').slice(0, HASH_LENGTH);
}

function collapseSpaces(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

function* listPassages({ lexicon, sources }: StageContext): Generator<Passage> {
  for (const { source, senses } of lexicon.entries.flatMap((entry) => entry.sections)) {
    for (const sense of senses.filter(({ isOffensive }) => !isOffensive)) {
      for (const { text } of sense.examples) yield { text, source };
    }
  }
  if (sources.tatoeba) {
    for (const line of readTatoebaText(sources.tatoeba).split('\n')) {
      yield { text: collapseSpaces(line), source: 'tatoeba' };
    }
  }
  const novels = sources['eltec-fra'] ? listFiles(sources['eltec-fra'], '.txt') : [];
  for (const paragraph of novels.flatMap(readLines)) {
    for (const sentence of collapseSpaces(paragraph).split(SENTENCE_BOUNDARY_PATTERN)) {
      yield { text: sentence.replace(/^— /, ''), source: 'eltec-fra' };
    }
  }
}

/** Returns the passage of each of `hashes` that this build's sources hold. */
export function findExamples(hashes: Set<string>, context: StageContext): Map<string, Passage> {
  const examples = new Map<string, Passage>();
  for (const { text, source } of listPassages(context)) {
    if (!EXAMPLE_PATTERN.test(text)) continue;
    const hash = hashPassage(text);
    if (hashes.has(hash) && !examples.has(hash)) {
      examples.set(hash, { text: applyFrenchTypography(text), source });
    }
  }
  return examples;
}
