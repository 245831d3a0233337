import Database from 'better-sqlite3';
import { CONTENT_SCHEMA } from '@lutrin/lexicon';
import { writeEntries } from '../entries/writeEntries';
import { formatCategory } from '../lexicon/categories';
import { Lexicon } from '../lexicon/Lexicon';
import { getEntryId } from '../lexicon/stableIds';
import type { LexiconEntry } from '../lexicon/types';
import { ContentWriter } from '../pipeline/ContentWriter';
import type { StageContext } from '../pipeline/types';
import { SOURCE_MANIFEST } from '../sources/manifest';
import type { SourceDirectories } from '../sources/types';

export type EntryFixture = Partial<LexiconEntry> & { lemma: string };

export function createEntry(fixture: EntryFixture, key = 1): LexiconEntry {
  const headword = {
    partOfSpeech: 'noun' as const,
    gender: null,
    qualifier: null,
    kind: fixture.lemma.includes(' ') ? ('expression' as const) : ('word' as const),
    frequency: 4,
    ...fixture,
  };
  return {
    key,
    id: getEntryId(headword),
    category: formatCategory(headword),
    ipa: null,
    edited: null,
    sections: [],
    links: null,
    forms: new Map([[headword.lemma, headword.frequency]]),
    frequencyBand: null,
    verbProfile: null,
    geoPlace: null,
    encyclopediaTitle: null,
    shortDefinition: 'Définition.',
    isOffensive: false,
    isRare: false,
    isCommon: false,
    ...headword,
  };
}

/** Returns a context on an in-memory database that holds `entries`, keyed in their order. */
export function createStageContext(options: {
  entries: EntryFixture[];
  sources?: SourceDirectories;
  textDirectory?: string;
}): StageContext & { defects: string[] } {
  const database = new Database(':memory:');
  database.exec(CONTENT_SCHEMA);
  const sources = SOURCE_MANIFEST.map((definition) => ({
    definition,
    directory: '',
    revision: '',
  }));
  const defects: string[] = [];
  const context = {
    sources: options.sources ?? {},
    textDirectory: options.textDirectory ?? __dirname,
    lexicon: new Lexicon(options.entries.map((fixture, index) => createEntry(fixture, index + 1))),
    writer: new ContentWriter(database, sources),
    log: jest.fn(),
    reportDefect: (message: string) => defects.push(message),
    defects,
  };
  writeEntries(context);
  return context;
}
