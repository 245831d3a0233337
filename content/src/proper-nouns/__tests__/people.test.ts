import { createDirectory } from '../../__tests__/temporaryFiles';
import { cleanDescription } from '../people/descriptions';
import { listPeople } from '../people/listPeople';
import { listShortNames } from '../people/names';

function listFixturePeople(...entries: [string, string, number, string?][]) {
  const rows = entries.map(([name, description, fame, type = 'h']) => [
    name,
    description,
    fame,
    type,
    'homme',
  ]);
  const script = `/* Header */\nconst WIKI = ${JSON.stringify({ entries: rows })};\n`;
  return listPeople(createDirectory({ 'wikidata.js': script }));
}

describe('cleanDescription', () => {
  test.each([
    ['botaniste suédois (1707–1778)', 'Botaniste suédois (1707-1778)'],
    ['gymnaste japonais (2001-)', 'Gymnaste japonais (né en 2001)'],
    ['actrice australo-américaine.', 'Actrice australo-américaine'],
    ['264e pape, 1978 à 2005', '264ᵉ pape, de 1978 à 2005'],
    [
      'chanteuse et actrice américaine, militante du mouvement américain des droits civiques (191',
      'Chanteuse et actrice américaine, militante du mouvement américain des droits civiques',
    ],
    [
      "dictateur et homme d'État allemand, chef du Parti nazi, Führer et chancelier du Troisième ",
      "Dictateur et homme d'État allemand, chef du Parti nazi",
    ],
  ])('cleans "%s"', (rawText, expected) => {
    expect(cleanDescription(rawText, false)).toBe(expected);
  });

  test.each([
    'President of Kosovo',
    'juge, Raj britannique',
    'chimiste de Royaume de Danemark',
    'biochimiste',
  ])('rejects "%s"', (rawText) => {
    expect(cleanDescription(rawText, false)).toBeNull();
  });
});

test.each([
  ['Victor Hugo', ['Hugo']],
  ['Jean de La Fontaine', ['La Fontaine']],
  ['Jean Le Rond d’Alembert', ['Alembert']],
  ['Louis IX de France', ['Louis IX']],
  ['Alexandre le Grand', []],
  ['Marie de France', []],
  ['Voltaire', []],
])('the short names of %s are %j', (name, expected) => {
  expect(listShortNames(name, 'Écrivain français', false)).toEqual(expected);
});

test('a Chinese surname is the first word', () => {
  expect(listShortNames('Mao Zedong', 'Homme d’État chinois', false)).toEqual(['Mao']);
});

describe('listPeople', () => {
  test('keeps a poet and drops a footballer of equal fame', () => {
    const people = listFixturePeople(
      ['John Keats', 'poète anglais', 60],
      ['Glen Johnson', 'footballeur anglais', 60],
    );
    expect(people.map(({ lemma }) => lemma)).toEqual(['John Keats']);
  });

  test('drops fictional characters, criminals and vandalized descriptions', () => {
    expect(
      listFixturePeople(
        ['Cacofonix', 'poète gaulois', 200, 'f'],
        ['Lacenaire', 'poète et criminel français', 200],
        ['Georges Braque', 'je suis un 67man', 200],
      ),
    ).toEqual([]);
  });

  test('appends the lifespan to an undated description', () => {
    const [person] = listFixturePeople(['René Char', 'poète français', 48]);
    expect(person?.sections[0]?.senses[0]?.definition).toBe('Poète français (1907-1988).');
  });

  test('a famous dictator has an entry that is not common', () => {
    const people = listFixturePeople(
      ['Karl Marx', 'philosophe allemand', 250],
      ['António Salazar', 'dictateur portugais', 250],
    );
    expect(people.map(({ isCommon }) => isCommon)).toEqual([true, false]);
  });
});
