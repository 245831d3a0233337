import fs from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import type { PartOfSpeech } from '@lutrin/lexicon';
import type { NetworkLink, NetworkRelation, NetworkWord } from './types';

const DATA_DIRECTORY = 'data/RLF/originals';
const PARTS_OF_SPEECH: Record<string, PartOfSpeech> = {
  N: 'noun',
  V: 'verb',
  Adj: 'adjective',
  Adv: 'adverb',
};

/** By family of lexical functions. */
const RELATIONS: Record<string, NetworkRelation> = {
  Syn: 'synonym',
  Anti: 'antonym',
  Gener: 'hypernym',
  Sloc: 'location',
  Sinstr: 'instrument',
  Smed: 'instrument',
  Sres: 'effect',
  Real1: 'action',
  Real2: 'action',
  Fact0: 'action',
  Son: 'action',
  Prepar: 'action',
  S1: 'association',
  S2: 'association',
  Sing: 'association',
  Mult: 'association',
  Contr: 'association',
};

function readTable(directory: string, fileName: string): Record<string, string>[] {
  return parse(fs.readFileSync(path.join(directory, DATA_DIRECTORY, fileName)), {
    columns: true,
    delimiter: '\t',
  });
}

function parseNodeName(html: string): NetworkWord {
  return {
    text: /'namingform'>([^<]*)/.exec(html)?.[1] ?? '',
    partOfSpeech: PARTS_OF_SPEECH[/'sub'>(\w+)/.exec(html)?.[1] ?? ''],
  };
}

/** Reads the Réseau lexical du français. */
export function readLexicalNetwork(directory: string): NetworkLink[] {
  const words = new Map(
    readTable(directory, '01-lsnodes.csv').map(({ id, lexname = '' }) => [
      id,
      parseNodeName(lexname),
    ]),
  );
  const relations = new Map(
    readTable(directory, 'lffam_ids_names.csv').map(({ id, name = '' }) => [id, RELATIONS[name]]),
  );
  return readTable(directory, 'rlf_lffam.csv').flatMap(({ n1, t, n2 }) => {
    const [origin, relation, target] = [words.get(n1), relations.get(t), words.get(n2)];
    return origin && relation && target
      ? { origin, relation, target, isReliable: true, source: 'rl-fr' as const }
      : [];
  });
}
