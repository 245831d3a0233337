import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { EntryFixture } from '../../__tests__/stageContext';
import { createSection, createSense } from '../../lexicon/sections';
import type { EditedEntry, EditedSense, WordLink } from '../../lexicon/types';

export function createLink(word: string): WordLink {
  return { word, labels: [], senses: [], gloss: null, source: 'mot-juste' };
}

/** Returns an entry with one Wiktionnaire section. */
export function createWord(
  lemma: string,
  definitions: string | string[],
  options: Partial<EntryFixture> & {
    labels?: string[];
    synonyms?: string[];
    antonyms?: string[];
    etymology?: string;
  } = {},
): EntryFixture {
  const { labels = [], synonyms = [], antonyms = [], etymology, ...fixture } = options;
  const senses = [definitions].flat().map((definition) => ({ ...createSense(definition), labels }));
  const section = {
    ...createSection('mot-juste', 'nom', senses),
    synonyms: synonyms.map(createLink),
    antonyms: antonyms.map(createLink),
    etymologies: etymology ? [etymology] : [],
  };
  return { lemma, sections: [section], ...fixture };
}

export function createEditedSense(
  definition: string,
  synonyms: string[],
  antonyms: string[] = [],
): EditedSense {
  return {
    ...createSense(definition),
    synonyms: synonyms.map((word) => ({ word, label: null })),
    antonyms: antonyms.map((word) => ({ word, label: null })),
  };
}

export function createEdited(
  lemma: string,
  senses: EditedSense[],
  themes: Record<string, string[]> = {},
): EditedEntry {
  return {
    lemma,
    partOfSpeech: 'noun',
    gender: null,
    fileName: 'entries/sample.yaml',
    kind: 'word',
    category: 'nom',
    etymology: null,
    forms: [],
    senses,
    analogies: Object.entries(themes).map(([theme, words]) => ({
      theme,
      words: words.map((word) => ({ word, label: null })),
    })),
  };
}

const directories: string[] = [];

afterAll(() => {
  for (const directory of directories) fs.rmSync(directory, { recursive: true });
});

/** Writes `files`, by relative path, to a temporary directory. */
export function createSourceDirectory(files: Record<string, string>): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'lutrin-source-'));
  directories.push(directory);
  for (const [name, text] of Object.entries(files)) {
    fs.mkdirSync(path.dirname(path.join(directory, name)), { recursive: true });
    fs.writeFileSync(path.join(directory, name), text);
  }
  return directory;
}
