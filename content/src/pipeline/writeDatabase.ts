import Database from 'better-sqlite3';
import { CONTENT_SCHEMA } from '@lutrin/lexicon';
import { loadLexicon } from '../lexicon/loadLexicon';
import type { ResolvedSource } from '../sources/types';
import { ContentWriter } from './ContentWriter';
import { PROPER_NOUN_PROVIDERS } from './stages';
import type { BuildInputs, Stage, StageFinalizer } from './types';

const PAGE_CACHE_KIBIBYTES = 200_000;

/** Runs `stages` and writes the result to `databasePath`, which must not exist. */
export async function writeDatabase(
  databasePath: string,
  sources: ResolvedSource[],
  stages: Stage[],
  inputs: BuildInputs,
): Promise<void> {
  const lexicon = loadLexicon(inputs, PROPER_NOUN_PROVIDERS);
  // An empty name gives a temporary file, which SQLite deletes even if the process is killed.
  const database = new Database('');
  try {
    // A stage may refer to rows of a later one; content:check verifies the references.
    database.pragma('foreign_keys = OFF');
    database.pragma(`cache_size = -${PAGE_CACHE_KIBIBYTES}`);
    database.exec(CONTENT_SCHEMA);
    database.exec('BEGIN');
    const writer = new ContentWriter(database, sources);
    const finalizers: StageFinalizer[] = [];
    for (const [index, stage] of stages.entries()) {
      inputs.log(`Stage ${index + 1}/${stages.length}: ${stage.name}`);
      const finalizer = await stage.run({ ...inputs, lexicon, writer });
      if (finalizer) finalizers.push(finalizer);
    }
    for (const finalize of finalizers) await finalize();
    database.exec('COMMIT');
    inputs.log('Compacting the database');
    database.prepare('VACUUM INTO ?').run(databasePath);
  } finally {
    database.close();
  }
}
