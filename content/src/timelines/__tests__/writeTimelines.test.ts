import { createStageContext, type EntryFixture } from '../../__tests__/stageContext';
import { createSection } from '../../lexicon/sections';
import {
  formatArticle,
  formatQuotation,
  writeLittreFixture,
} from '../../littre/__tests__/littreFixture';
import { parseAttestation } from '../periods';
import { writeTimelines } from '../writeTimelines';

function createDatedEntry(lemma: string, attestation: string): EntryFixture {
  return { lemma, sections: [{ ...createSection('mot-juste', 'nom', []), attestation }] };
}

function runStage(entry: EntryFixture, sections: Record<string, string>) {
  const markup = formatArticle(entry.partOfSpeech === 'verb' ? 'v. a.' : 's. f.', '', sections);
  const littre = writeLittreFixture([{ keys: [entry.lemma.toUpperCase()], markup }]);
  const context = createStageContext({ entries: [entry, { lemma: 'tante' }], sources: { littre } });
  writeTimelines(context);
  return context.writer.database;
}

function listSpellings(entry: EntryFixture, quotationsByCentury: Record<string, string>) {
  const history = Object.entries(quotationsByCentury).map(
    ([numeral, text]) => `    ${numeral}e s. \n${formatQuotation(text)}`,
  );
  return runStage(entry, { HISTORIQUE: history.join('') })
    .prepare('SELECT period, form FROM spellings ORDER BY position')
    .raw()
    .all();
}

test('lists the spelling that each century attests', () => {
  expect(
    listSpellings({ lemma: 'forêt' }, { XII: 'En la forest entra', XVI: 'Une forêt close' }),
  ).toEqual([
    ['XIIᵉ siècle', 'forest'],
    ['XVIᵉ siècle', 'forêt'],
  ]);
});

test('ignores the modern word in a gloss', () => {
  expect(listSpellings({ lemma: 'forêt' }, { XII: 'En la selve [forêt] entra' })).toEqual([]);
});

test('does not take a similar modern word for a spelling', () => {
  expect(listSpellings({ lemma: 'tarte' }, { XV: 'Sa tante vint' })).toEqual([]);
});

test('takes only the infinitive of a verb', () => {
  const quotations = { XII: 'Il escoute le vent', XIII: 'Pour escouter le vent' };

  expect(listSpellings({ lemma: 'écouter', partOfSpeech: 'verb' }, quotations)).toEqual([
    ['XIIIᵉ siècle', 'escouter'],
  ]);
});

test('opens with an earlier date, without a spelling', () => {
  expect(listSpellings(createDatedEntry('forêt', 'c. 1120'), { XIII: 'La forest' })).toEqual([
    ['vers 1120', null],
    ['XIIIᵉ siècle', 'forest'],
  ]);
});

test('drops a date that an earlier quotation contradicts', () => {
  expect(listSpellings(createDatedEntry('forêt', '1549'), { XIII: 'La forest' })).toHaveLength(1);
});

test.each(['Siècle à préciser', 'XIIᵉ siècle ?', '1549 ou 1550'])('%s is not a date', (text) => {
  expect(parseAttestation(text)).toBeNull();
});

test.each([
  ['Lat. clava, massue (voy. CLOU).', ['Latin clava, massue.']],
  ['Tante.', ['Dérivé du mot tante.']],
  ['Voy. CLOU.', []],
  ['Du grec, fin, et clou.', []],
])('completes a missing etymology from %j', (etymology, expected) => {
  const database = runStage({ lemma: 'clave' }, { ÉTYMOLOGIE: etymology });

  expect(database.prepare('SELECT text FROM etymologies').pluck().all()).toEqual(expected);
});
