import { gzipSync } from 'node:zlib';
import type { Lexicon } from '../lexicon/Lexicon';
import { loadLexicon } from '../lexicon/loadLexicon';
import type { ProperNounProvider } from '../pipeline/types';
import { createDirectory } from './temporaryFiles';

export function createEditedEntry(lemma: string, category: string, fields: object = {}): object {
  return {
    lemma,
    category,
    senses: [{ definition: 'Sens rédigé.', example: `Voici ${lemma}.` }],
    ...fields,
  };
}

/** Returns a `mot-juste` reading. A sense is its definition, or a raw sense. */
export function createReading(
  nat: string,
  senses: (string | object)[],
  fields: object = {},
): object {
  const g = { 'nom masculin': 'm', 'nom féminin': 'f' }[nat];
  return {
    nat,
    g,
    s: senses.map((sense) => (typeof sense === 'string' ? { d: sense } : sense)),
    ...fields,
  };
}

export function createRecord(m: string, l: object[], fields: object = {}): object {
  return { m, b: 1, l, ...fields };
}

export function loadFixtureLexicon(fixture: {
  edited?: object[];
  motJuste?: object[];
  synonyma?: object[];
  corpus?: string;
  /** Lines of Grammalecte's `FRANCAIS.dic`. */
  lemmaRecords?: string[];
  providers?: ProperNounProvider[];
  reportDefect?: (message: string) => void;
}): Lexicon {
  const directory = createDirectory({
    'entries/a.yaml': fixture.edited ?? [],
    'data/dico/t-000.json': { e: fixture.motJuste ?? [] },
    'data/entries/000.json.gz': gzipSync(JSON.stringify({ ...fixture.synonyma })),
    'lexicons/French.lex': '',
    'gc_lang/fr/dictionnaire/orthographe/FRANCAIS.dic': fixture.lemmaRecords?.join('\n') ?? '',
    'plain1/novel.txt': fixture.corpus ?? '',
  });
  const sources = {
    'mot-juste': directory,
    synonyma: directory,
    'eltec-fra': directory,
    'grammalecte-lexicon': directory,
  };
  const inputs = {
    sources,
    textDirectory: directory,
    log: jest.fn(),
    reportDefect: fixture.reportDefect ?? jest.fn(),
  };
  return loadLexicon(inputs, fixture.providers ?? []);
}
