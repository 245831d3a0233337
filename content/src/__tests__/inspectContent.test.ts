import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { checkContent } from '../check/checkContent';
import { getEntryId } from '../lexicon/stableIds';
import { openContentDatabase } from '../openDatabase';
import type { ContentDatabase } from '../openDatabase';
import { buildContent } from '../pipeline/buildContent';
import { answerRequest } from '../query/answerRequest';
import { SOURCE_MANIFEST } from '../sources/manifest';
import { createEditedEntry } from './lexiconFixtures';
import { createDirectory } from './temporaryFiles';

const outputPath = path.join(createDirectory(), 'content.db');
let database: ContentDatabase;

beforeAll(async () => {
  const entries = [
    createEditedEntry('niche', 'n.f.', { etymology: 'De nicher.' }),
    createEditedEntry('chien', 'n.m.'),
    createEditedEntry('laver', 'v.'),
  ];
  await buildContent({
    outputPath,
    textDirectory: createDirectory({ 'entries/a.yaml': entries }),
    manifest: SOURCE_MANIFEST.filter(({ name }) => name === 'lutrin'),
    stageNames: ['definitions', 'etymologies', 'search', 'discoveries'],
  });
  database = openContentDatabase(outputPath);
});

afterAll(() => database.connection.close());

describe('content:query', () => {
  const sendRequest = (request: object) => answerRequest(database, JSON.stringify(request));

  test('searches', async () => {
    expect(await sendRequest({ operation: 'search', query: 'chein' })).toMatchObject({
      results: [],
      suggestions: [{ lemma: 'chien', matchedForm: null }],
      error: null,
    });
  });

  test('looks up a token', async () => {
    expect(await sendRequest({ operation: 'lookupToken', token: 'lave-toi' })).toMatchObject({
      results: [{ lemma: 'laver', matchedForm: 'lave' }],
    });
  });

  test('returns an entry with its dictionaries', async () => {
    const id = getEntryId({
      lemma: 'niche',
      partOfSpeech: 'noun',
      gender: 'feminine',
      qualifier: null,
    });
    expect(await sendRequest({ operation: 'getEntry', id })).toMatchObject({
      entry: { id, lemma: 'niche', category: 'nom féminin' },
      counts: { definitions: 1, etymology: 1, anagrams: 1, synonyms: 0 },
      dictionaries: {
        definitions: {
          senses: [{ section: 0, examples: [{ text: 'Voici niche.', highlight: [6, 11] }] }],
        },
        anagrams: { words: [{ lemma: 'chien' }] },
      },
      encyclopediaTitle: 'Niche',
      durationMs: expect.any(Number),
    });
  });

  test('conjugates a verb as it is typed', async () => {
    const { tenses } = await sendRequest({
      operation: 'conjugateVerb',
      verb: ' Se laver',
      options: { negative: true },
    });
    expect(tenses).toHaveProperty(['indicatif/présent', 0], 'je ne me lave pas');
  });

  test('returns the counts and sources', async () => {
    expect(await sendRequest({ operation: 'getStats' })).toMatchObject({
      counts: { entries: 3, editedEntries: 3, verbs: 1, etymologies: 1 },
      sources: [{ name: 'lutrin' }],
    });
  });

  test.each([
    { operation: 'getEntry', id: 1 },
    { operation: 'conjugateVerb', verb: 'niche' },
  ])('does not find %j', async (request) => {
    expect(await sendRequest(request)).toMatchObject({ error: 'notFound' });
  });

  test.each(['{', 'null', '{"operation":"toString"}', '{"operation":"getEntry","id":"1"}'])(
    'refuses %s',
    async (line) => {
      expect(await answerRequest(database, line)).toMatchObject({ error: 'invalidRequest' });
    },
  );
});

describe('content:check', () => {
  test('reports a count under its goal without failing', async () => {
    const { lines, defects } = await checkContent(outputPath);
    expect(lines).toContainEqual(expect.stringMatching(/^entries +3 {2}goal 123,000: UNDER GOAL$/));
    expect(defects).toEqual([]);
  });

  test.each([
    ["UPDATE senses SET definition = 'Vert. #568203'", 'Markup residue in senses.definition'],
    [`UPDATE senses SET labels = '["dated"]'`, 'English labels'],
    ['DELETE FROM sentences', 'Broken references'],
    ['DELETE FROM forms', 'Entries that their lemma does not find'],
  ])('finds the defect of %s', async (sql, expected) => {
    const copyPath = path.join(createDirectory(), 'content.db');
    fs.copyFileSync(outputPath, copyPath);
    new Database(copyPath).exec(`PRAGMA foreign_keys = OFF; ${sql}`).close();
    expect((await checkContent(copyPath)).defects).toEqual([expect.stringContaining(expected)]);
  });
});
