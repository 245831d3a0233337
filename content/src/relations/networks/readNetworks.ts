import type { SourceDirectories, SourceName } from '../../sources/types';
import { readKnowledgeGraph, readPrologFacts, readRelationMatrix } from './readJeuxDeMots';
import { readLexicalNetwork } from './readLexicalNetwork';
import type { NetworkLink } from './types';

const READERS: [SourceName, (directory: string) => NetworkLink[]][] = [
  ['rl-fr', readLexicalNetwork],
  ['jdm-prolog', readPrologFacts],
  ['rezojdm-sds', readRelationMatrix],
  ['rezojdm-16k', readKnowledgeGraph],
];

/** Returns the links of the available lexical networks, the most reliable source first. */
export function readNetworks(sources: SourceDirectories): NetworkLink[] {
  return READERS.flatMap(([name, readLinks]) => {
    const directory = sources[name];
    return directory ? readLinks(directory) : [];
  });
}
