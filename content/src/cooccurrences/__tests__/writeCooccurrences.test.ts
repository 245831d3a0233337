import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { createStageContext } from '../../__tests__/stageContext';
import { hashPassage } from '../findExamples';
import { writeCooccurrences } from '../writeCooccurrences';

const TABLE = [
  'relation|head|headCategory|headGender|dependent|dependentCategory|dependentGender|phrase|count|logLikelihood|exampleHash',
  `verb-object|faire|verb||tour|noun|m|faire un tour|9|99|${hashPassage('M. Roy fait un tour au jardin.')}`,
  'noun-adjective|tour|noun|m|complet|adjective||tour complet|3|9|',
  'noun-adjective|tour|noun|m|petit|adjective||petit tour|9|99|000000000000',
  'noun-adjective|tour|noun|f|petit|adjective||petite tour|3|9|',
  'noun-adjective|tour|noun|m|injurieux|adjective||tour injurieux|3|9|',
  'noun-adjective|tour|noun|m|absent|adjective||tour absent|3|9|',
];
const [MASCULINE_KEY, FEMININE_KEY, VERB_KEY] = [1, 2, 3];
let directory: string;

beforeAll(() => {
  directory = mkdtempSync(join(tmpdir(), 'lutrin-cooccurrences-'));
  mkdirSync(join(directory, 'cooccurrences'));
  const table = gzipSync(TABLE.join('\n').replaceAll('|', '\t'));
  writeFileSync(join(directory, 'cooccurrences/cooccurrences.tsv.gz'), table);
  writeFileSync(
    join(directory, 'novel.txt'),
    '— Où est-il ? M. Roy fait un tour au jardin. Il revient.\n',
  );
});

afterAll(() => rmSync(directory, { recursive: true }));

function listRows(entryKey: number, columns: string) {
  const context = createStageContext({
    entries: [
      { lemma: 'tour', gender: 'masculine' },
      { lemma: 'tour', gender: 'feminine' },
      { lemma: 'faire', partOfSpeech: 'verb' },
      { lemma: 'petit', partOfSpeech: 'adjective' },
      { lemma: 'complet', partOfSpeech: 'adjective' },
      { lemma: 'injurieux', partOfSpeech: 'adjective', isOffensive: true },
    ],
    sources: { 'eltec-fra': directory },
    textDirectory: directory,
  });
  writeCooccurrences(context);
  return context.writer.database
    .prepare(
      `SELECT ${columns} FROM cooccurrences JOIN headings h ON h.key = heading_key
       LEFT JOIN sentences s ON s.key = sentence_key WHERE entry_key = ? ORDER BY position`,
    )
    .raw()
    .all(entryKey);
}

test('groups by relation, strongest first, without offensive or unknown words', () => {
  expect(listRows(MASCULINE_KEY, 'title, phrase, strength')).toEqual([
    ['Avec un adjectif', 'petit tour', 100],
    ['Avec un adjectif', 'tour complet', 50],
    ['Complément direct d’un verbe', 'faire un tour', 100],
  ]);
});

test('tells homographs apart by gender', () => {
  expect(listRows(FEMININE_KEY, 'phrase')).toEqual([['petite tour']]);
});

test('lists a pair under its other word, with the example that its hash designates', () => {
  expect(listRows(VERB_KEY, 'title, text')).toEqual([
    ['Avec un complément direct', 'M. Roy fait un tour au jardin.'],
  ]);
});

test('hashes a passage as the extractor does', () => {
  expect(hashPassage('L’été\u00a0est là.')).toBe('275b8ad783e4');
});
