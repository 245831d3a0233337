import fs from 'node:fs';
import mapValues from 'lodash/mapValues';
import { z } from 'zod';
import {
  cleanText,
  conjugateVerb,
  DICTIONARY_NAMES,
  formatConjugation,
  getDictionaryPage,
  getSummary,
  listSources,
  normalizeText,
} from '@lutrin/lexicon';
import type { VerbProfile } from '@lutrin/lexicon';
import { countContent } from '../check/counts';
import { stripReflexivePronoun } from '../lexicon/categories';
import { defineHandler } from './defineHandler';

const CONJUGATION_OPTIONS_SCHEMA = z
  .strictObject({
    auxiliary: z.enum(['avoir', 'être']),
    pronominal: z.boolean(),
    negative: z.boolean(),
    interrogative: z.boolean(),
    hasPrecedingObject: z.boolean(),
    gender: z.enum(['masculine', 'feminine']),
    number: z.enum(['singular', 'plural']),
  })
  .partial();

const VERB_PROFILE_SQL = `SELECT profile FROM forms f JOIN entries e ON e.key = f.entry_key
  JOIN verb_models v ON v.entry_key = e.key WHERE f.normalized = ?
  ORDER BY e.lemma = ? DESC, f.form = ? DESC, f.frequency DESC, e.key LIMIT 1`;

export const handleGetEntry = defineHandler({ id: z.int() }, async (database, { id }) => {
  const summary = await getSummary(database, id);
  if (!summary) return { entry: null, error: 'notFound' };
  const { entry, homographs, cards } = summary;
  const pages = await Promise.all(
    DICTIONARY_NAMES.map(async (name) => [name, await getDictionaryPage(database, id, name)]),
  );
  return {
    entry,
    homographs,
    counts: mapValues(cards, 'count'),
    excerpts: mapValues(cards, 'excerpt'),
    dictionaries: Object.fromEntries(pages),
    geoPlace: entry.geoPlace,
    encyclopediaTitle: entry.encyclopediaTitle,
  };
});

export const handleConjugateVerb = defineHandler(
  { verb: z.string(), options: CONJUGATION_OPTIONS_SCHEMA.default({}) },
  async (database, { verb, options }) => {
    const text = cleanText(verb).toLowerCase();
    const infinitive = stripReflexivePronoun(text) ?? text;
    const [row] = await database.getAll<{ profile: string }>(VERB_PROFILE_SQL, [
      normalizeText(infinitive),
      infinitive,
      infinitive,
    ]);
    if (!row) return { tenses: {}, error: 'notFound' };
    const table = conjugateVerb(JSON.parse(row.profile) as VerbProfile, {
      pronominal: infinitive !== text,
      ...options,
    });
    return { tenses: formatConjugation(table), options: table.options };
  },
);

export const handleGetStats = defineHandler({}, async (database) => ({
  counts: countContent(database.connection),
  sources: await listSources(database),
  byteCount: fs.statSync(database.connection.name).size,
}));
