import path from 'node:path';
import type { PartOfSpeech } from '@lutrin/lexicon';
import { readLines } from '../files';

const DERIVATIONS_PATH = 'fra/fra.derivational.v1.tsv';
const PARTS_OF_SPEECH: Record<string, PartOfSpeech> = {
  N: 'noun',
  V: 'verb',
  J: 'adjective',
  R: 'adverb',
};

export interface MorphyNetRow {
  base: string;
  derivative: string;
  basePartOfSpeech: PartOfSpeech | undefined;
}

export function readMorphyNet(directory: string): MorphyNetRow[] {
  return readLines(path.join(directory, DERIVATIONS_PATH)).map((line) => {
    const [base = '', derivative = '', baseTag = ''] = line.split('\t');
    return { base, derivative, basePartOfSpeech: PARTS_OF_SPEECH[baseTag] };
  });
}
