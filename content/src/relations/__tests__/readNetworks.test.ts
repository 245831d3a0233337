import { readNetworks } from '../networks/readNetworks';
import type { SourceName } from '../../sources/types';
import { createSourceDirectory } from './fixtures';

function readTriples(source: SourceName, files: Record<string, string>) {
  return readNetworks({ [source]: createSourceDirectory(files) }).map(
    ({ origin, relation, target }) => `${origin.text} ${relation} ${target.text}`,
  );
}

test('a Prolog fact loses its sense and its escapes, and a low weight is skipped', () => {
  const facts =
    "isa(1, 2, 'scie'-'outil', 'main-d\\'œuvre', 50).\nisa(1, 3, 'scie', 'arbre', 1).\n";
  expect(readTriples('jdm-prolog', { 'isa.pl': facts })).toEqual(["scie hypernym main-d'œuvre"]);
});

test('a row of RezoJDM-SDS takes the relation of its marked column', () => {
  const table = 'source_name,destination_name,r_agent,r_has_part\nraisin,pépin,0,1\n';
  expect(readTriples('rezojdm-sds', { 'datasets/train.csv': table })).toEqual([
    'raisin part pépin',
  ]);
});

test('the ids of RezoJDM16k are resolved', () => {
  const directory = 'resources/datasets/OpenKE';
  expect(
    readTriples('rezojdm-16k', {
      [`${directory}/entity2id.txt`]: '2\nchat>12\t0\nmatou\t1\n',
      [`${directory}/relation2id.txt`]: '1\nr_syn\t0\n',
      [`${directory}/test2id.txt`]: '1\n0 1 0\n',
      [`${directory}/valid2id.txt`]: '0\n',
    }),
  ).toEqual(['chat synonym matou']);
});

test('a node of the Réseau lexical loses its markup and its sense number', () => {
  const directory = 'data/RLF/originals';
  expect(
    readTriples('rl-fr', {
      [`${directory}/01-lsnodes.csv`]: `id\tlexname\na\t<span class='namingform'>aube</span><span class='num'>I</span>\nb\t<span class='namingform'>soir</span>\n`,
      [`${directory}/lffam_ids_names.csv`]: 'id\tname\nf\tAnti\n',
      [`${directory}/rlf_lffam.csv`]: 'id\tn1\tt\tn2\n1\ta\tf\tb\n',
    }),
  ).toEqual(['aube antonym soir']);
});
