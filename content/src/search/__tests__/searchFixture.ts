import type { EntryRow, PartOfSpeech, SqlDatabase, SqlValue } from '@lutrin/lexicon';
import { createStageContext } from '../../__tests__/stageContext';
import type { EntryFixture } from '../../__tests__/stageContext';
import { writeDefinitions } from '../../entries/writeDefinitions';
import { createSection, createSense } from '../../lexicon/sections';
import { writeSearchIndexes } from '../writeSearchIndexes';

/** `forms` gives the Zipf frequency of each inflection or variant. */
export function defineEntry(
  lemma: string,
  partOfSpeech: PartOfSpeech,
  frequency: number,
  forms: Record<string, number> = {},
): EntryFixture {
  return {
    lemma,
    partOfSpeech,
    frequency,
    forms: new Map(Object.entries({ [lemma]: frequency, ...forms })),
  };
}

export function defineNoun(lemma: string, frequency: number, definitions: string[]): EntryFixture {
  const sections = [createSection('lutrin', 'nom', definitions.map(createSense))];
  return { lemma, frequency, sections };
}

export interface SearchDatabase extends SqlDatabase {
  roundTripCount: number;
}

export function createSearchDatabase(entries: EntryFixture[]): SearchDatabase {
  const context = createStageContext({
    entries: entries.toSorted((first, second) => (second.frequency ?? 0) - (first.frequency ?? 0)),
  });
  writeDefinitions(context);
  writeSearchIndexes(context.writer.database);
  return {
    roundTripCount: 0,
    async getAll<Row>(sql: string, parameters: SqlValue[] = []) {
      this.roundTripCount++;
      return context.writer.database.prepare<unknown[], Row>(sql).all(parameters);
    },
  };
}

/** Formats rows as the search screen does. */
export function formatRows(rows: EntryRow[]): string[] {
  return rows.map(({ lemma, matchedForm }) => (matchedForm ? `${matchedForm} → ${lemma}` : lemma));
}

export const FRENCH_ENTRIES = [
  defineEntry('à', 'preposition', 7.3),
  defineEntry('avoir', 'verb', 7, { a: 6.8 }),
  defineEntry('être', 'verb', 7.2, { suis: 5.9, est: 6.9 }),
  defineEntry('est', 'noun', 4.5),
  defineEntry('suivre', 'verb', 5.3, { suis: 3.5 }),
  defineEntry('il', 'pronoun', 7),
  defineEntry('ne', 'adverb', 6.9, { 'n’': 6.5 }),
  defineEntry('jusqu’à', 'preposition', 5.6),
  defineEntry('aujourd’hui', 'adverb', 5.4),
  defineEntry('d’accord', 'adverb', 4.8),
  defineEntry('accord', 'noun', 5),
  defineEntry('homme', 'noun', 6),
  defineEntry('aimer', 'verb', 5.7, { aime: 5.2 }),
  defineEntry('j’aime', 'noun', 1),
  defineEntry('aide', 'noun', 4.8),
  defineEntry('aider', 'verb', 5.3, { aide: 4.9 }),
  defineEntry('table', 'noun', 5.2, { tables: 4.5 }),
  defineEntry('tableau', 'noun', 4.9),
  defineEntry('tablette', 'noun', 3.8),
  defineEntry('tabler', 'verb', 2.9, { table: 2, tablé: 2.4 }),
  defineEntry('table ronde', 'noun', 3),
  defineEntry('mettre la table', 'verb', 3.1),
  defineEntry('câble', 'noun', 4),
  defineEntry('cœur', 'noun', 5.7),
  defineEntry('moelleux', 'adjective', 3.5),
  defineEntry('école', 'noun', 5.3),
  defineEntry('écoler', 'verb', 1, { écolé: 0.5 }),
  defineEntry('amour', 'noun', 5.5),
  defineEntry('Amour', 'properNoun', 3),
  defineEntry('Paris', 'properNoun', 3.2),
  defineEntry('pari', 'noun', 4, { paris: 3.4 }),
  defineEntry('état', 'noun', 5.5),
  defineEntry('pêche', 'noun', 4.5),
  defineEntry('péché', 'noun', 4.3),
  defineEntry('porte', 'noun', 5.6),
  defineEntry('porter', 'verb', 5.8, { porte: 5.7 }),
  defineEntry('porte-monnaie', 'noun', 3.5),
  defineEntry('tænia', 'noun', 2),
  defineEntry('oignon', 'noun', 4, { ognon: 2.2 }),
  defineEntry('nénuphar', 'noun', 3, { nénufar: 1.5 }),
  defineEntry('connaître', 'verb', 5.7, { connaitre: 3.8 }),
  defineEntry('venir', 'verb', 6.1, { venait: 5.3 }),
  defineEntry('vener', 'verb', 1, { venait: 0.4 }),
  defineEntry('minute', 'noun', 5.3, { minutes: 5.1 }),
  defineEntry('minuter', 'verb', 2.5, { minutes: 0.6 }),
  defineEntry('souvenir', 'noun', 5.2),
  defineEntry('souvenir', 'verb', 4.9),
  defineEntry('se rappeler au bon souvenir', 'verb', 1),
  defineEntry('évanouir', 'verb', 4.2),
  defineEntry('perdre', 'verb', 5.6, { perdu: 5.2, perds: 4 }),
  defineEntry('pied', 'noun', 5.5),
  defineEntry('perdre pied', 'verb', 2.8),
  defineEntry('pied à perdre haleine', 'adverb', 2.9),
  defineEntry('pomme', 'noun', 4.5),
  defineEntry('pomme de terre', 'noun', 4),
  defineEntry('forclore', 'verb', 1.5, { forclos: 1.2 }),
  defineEntry('erreur', 'noun', 5, { erreurs: 4.5 }),
  defineEntry('terreur', 'noun', 4.6),
  defineEntry('lumière', 'noun', 5.3),
  defineEntry('lumineux', 'adjective', 4.4),
  defineEntry('lumière noire', 'noun', 2),
  defineEntry('allumer', 'verb', 4.7),
  defineEntry('penser', 'verb', 5.9, { pense: 5.4 }),
  defineEntry('donner', 'verb', 6, { donne: 3 }),
  defineEntry('donne', 'noun', 3.5),
  defineEntry('rendre', 'verb', 5.8, { rendez: 4.9 }),
  defineEntry('rendez-vous', 'noun', 4.8),
  defineEntry('grand', 'adjective', 6.1),
  defineEntry('mère', 'noun', 5.7),
  defineEntry('grand-mère', 'noun', 4.6),
  defineEntry('cheval', 'noun', 5.2, { chevaux: 4.8 }),
  defineEntry('cheveu', 'noun', 5.1, { cheveux: 5 }),
  defineEntry('œil', 'noun', 5.9, { yeux: 5.8 }),
  defineEntry('croire', 'verb', 5.9, { croient: 4.3 }),
  defineEntry('hôpital', 'noun', 4.8),
  defineEntry('capital', 'noun', 4.6),
  defineEntry('philosophie', 'noun', 4.6),
  defineEntry('orthographe', 'noun', 4, { ortographe: 0.5 }),
  { ...defineEntry('connard', 'noun', 3.5), isOffensive: true },
];
