import { createStageContext } from '../../__tests__/stageContext';
import type { EntryFixture } from '../../__tests__/stageContext';
import { createSourceDirectory, createWord } from '../../relations/__tests__/fixtures';
import type { SourceDirectories } from '../../sources/types';
import { MAXIMUM_FAMILY_SIZE } from '../FamilyForest';
import { writeFamilies } from '../writeFamilies';

/** Returns one line for each member, indented by its depth. */
function buildTrees(entries: EntryFixture[], sources?: SourceDirectories) {
  const context = createStageContext({ entries, sources });
  writeFamilies(context);
  return context.writer.database
    .prepare<[], { lemma: string; depth: number }>(
      'SELECT lemma, depth FROM family_members JOIN entries ON key = entry_key ORDER BY family_key, position',
    )
    .all()
    .map(({ lemma, depth }) => ' '.repeat(depth) + lemma);
}

test('stated derivations form a tree in depth-first order', () => {
  expect(
    buildTrees([
      createWord('jardin', 'Sens.'),
      createWord('jardiner', 'Sens.', { etymology: 'Dénominal de jardin.' }),
      createWord('jardinet', 'Sens.', { etymology: 'De jardin avec le suffixe -et.' }),
      createWord('jardinage', 'Sens.', { etymology: 'Dérivé de jardiner, avec le suffixe -age.' }),
    ]),
  ).toEqual(['jardin', ' jardiner', '  jardinage', ' jardinet']);
});

test('learned derivations join through their Latin etymons', () => {
  expect(
    buildTrees([
      createWord('lumière', 'Sens.', { etymology: 'Du latin lūminaria.' }),
      createWord('lumineux', 'Qui émet de la lumière.', { etymology: 'Du latin luminosus.' }),
      createWord('illuminer', 'Remplir de lumière.', { etymology: 'Du latin illuminare.' }),
      createWord('éclairer', 'Remplir de lumière.', { etymology: 'Du latin exclarare.' }),
    ]),
  ).toEqual(['lumière', ' lumineux', ' illuminer']);
});

test('two suffixes on one stem join when the definitions share a word', () => {
  expect(
    buildTrees([
      createWord('persuasion', 'Action de convaincre.'),
      createWord('persuasif', 'Qui sait convaincre.'),
      createWord('convaincre', 'Sens.'),
    ]),
  ).toEqual(['persuasion', ' persuasif']);
});

test('a word that only starts like a word of its definition stays apart', () => {
  expect(buildTrees([createWord('mer', 'Sens.'), createWord('merlan', 'Poisson de mer.')])).toEqual(
    [],
  );
});

test('MorphyNet gives a word one parent and no cycle', () => {
  const rows = ['plume\tplumer\tN', 'plumer\tplume\tV', 'plumet\tplumer\tN'];
  const morphynet = createSourceDirectory({ 'fra/fra.derivational.v1.tsv': rows.join('\n') });
  const entries = ['plume', 'plumer', 'plumet'].map((lemma) => createWord(lemma, 'Sens.'));
  expect(buildTrees(entries, { morphynet })).toEqual(['plume', ' plumer']);
});

test('two categories of one word are not a family', () => {
  const etymology = 'De l’allemand Kitsch.';
  expect(
    buildTrees([
      createWord('kitsch', 'Sens.', { etymology }),
      createWord('kitsch', 'Sens.', { etymology, partOfSpeech: 'adjective' }),
    ]),
  ).toEqual([]);
});

test('a family stops growing at its maximum size', () => {
  const derivatives = Array.from({ length: MAXIMUM_FAMILY_SIZE + 5 }, (_, index) =>
    createWord(`forme${index}`, 'Sens.', { etymology: 'De forme.' }),
  );
  expect(buildTrees([createWord('forme', 'Sens.'), ...derivatives])).toHaveLength(
    MAXIMUM_FAMILY_SIZE,
  );
});

test('a word that only looks prefixed stays apart when the Latin etymons differ', () => {
  expect(
    buildTrees([
      createWord('table', 'Sens.', { etymology: 'Du latin tabula.' }),
      createWord('établir', 'Fixer comme une table.', { etymology: 'Du latin stabilire.' }),
    ]),
  ).toEqual([]);
});
