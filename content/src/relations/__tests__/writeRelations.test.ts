import { RELATION_TYPES } from '@lutrin/lexicon';
import { createStageContext } from '../../__tests__/stageContext';
import type { EntryFixture } from '../../__tests__/stageContext';
import type { SourceDirectories } from '../../sources/types';
import { writeRelations } from '../writeRelations';
import { createEdited, createEditedSense, createSourceDirectory, createWord } from './fixtures';

function runStage(entries: EntryFixture[], sources?: SourceDirectories) {
  const context = createStageContext({ entries, sources });
  writeRelations(context);
  const statement = context.writer.database.prepare<[string, number], [string | null, string]>(
    `SELECT h.title, group_concat(coalesce(display, t.lemma) || coalesce(' (' || label || ')', ''), ', ' ORDER BY position)
    FROM relations r JOIN entries e ON e.key = entry_key JOIN entries t ON t.key = target_key
    LEFT JOIN headings h ON h.key = heading_key
    WHERE e.lemma = ? AND type = ? GROUP BY heading_key ORDER BY min(position)`,
  );
  return {
    defects: context.defects,
    getPage: (lemma: string, type: keyof typeof RELATION_TYPES) =>
      statement.raw().all(lemma, RELATION_TYPES[type]),
  };
}

const ERREUR = {
  lemma: 'erreur',
  edited: createEdited('erreur', [
    createEditedSense('Fait de se tromper.', ['méprise'], ['vérité']),
    createEditedSense('Acte maladroit.', ['bévue', 'impair', 'gaffe']),
  ]),
};
const ERREUR_TARGETS = ['méprise', 'vérité', 'bévue', 'impair', 'gaffe'].map((lemma) =>
  createWord(lemma, 'Sens.'),
);

describe('synonyms', () => {
  test('the edited senses are the groups, without any source', () => {
    expect(runStage([ERREUR, ...ERREUR_TARGETS]).getPage('erreur', 'synonyms')).toEqual([
      ['Fait de se tromper', 'méprise'],
      ['Acte maladroit', 'bévue, impair, gaffe'],
    ]);
  });

  test('a word linked to the words of one sense follows it, and another goes in the last group', () => {
    const { getPage } = runStage([
      ERREUR,
      ...ERREUR_TARGETS,
      createWord('bourde', 'Sens.', { synonyms: ['erreur', 'bévue', 'impair', 'gaffe'] }),
      createWord('illusion', 'Erreur des sens.', { synonyms: ['erreur', 'méprise'] }),
    ]);
    expect(getPage('erreur', 'synonyms').slice(1)).toEqual([
      ['Acte maladroit', 'bévue, impair, gaffe'],
      ['Proches de «\u00a0bévue\u00a0»', 'bourde'],
      ['Autres synonymes', 'illusion'],
    ]);
  });

  test('a link is shown under both words, and a single group has no heading', () => {
    const { getPage } = runStage([
      createWord('vélo', 'Sens.', { synonyms: ['bicyclette'] }),
      createWord('bicyclette', 'Sens.'),
    ]);
    expect(getPage('bicyclette', 'synonyms')).toEqual([[null, 'vélo']]);
  });

  test('a word of another category is left out', () => {
    const { getPage } = runStage([
      createWord('vitesse', 'Sens.', { synonyms: ['rapide'] }),
      createWord('rapide', 'Sens.', { partOfSpeech: 'adjective' }),
    ]);
    expect(getPage('vitesse', 'synonyms')).toEqual([]);
  });

  test('a definition that is a list of words gives the synonyms of its sense', () => {
    const { getPage } = runStage([
      createWord('canard', ['Oiseau palmipède.', 'Journal, gazette.']),
      createWord('journal', 'Sens.'),
      createWord('gazette', 'Sens.'),
    ]);
    expect(getPage('canard', 'synonyms')).toEqual([['Journal, gazette', 'journal, gazette']]);
  });

  test('a pronominal verb keeps its pronoun and opens the bare verb', () => {
    const { getPage } = runStage([
      createWord('errer', 'Sens.', { partOfSpeech: 'verb', synonyms: ['s’égarer'] }),
      createWord('égarer', 'Sens.', { partOfSpeech: 'verb' }),
    ]);
    expect(getPage('errer', 'synonyms')).toEqual([[null, 's’égarer']]);
  });

  test('the thesaurus gives a word only when other evidence agrees', () => {
    const directory = createSourceDirectory({
      'gc_lang/fr/dictionnaire/thesaurus/thes_fr.dat':
        'UTF-8\nblague|1\n(Nom)|tabatière|farce|canular\n',
    });
    const { getPage } = runStage(
      [
        createWord('blague', 'Farce innocente.', { synonyms: ['canular'] }),
        createWord('farce', 'Sens.', { synonyms: ['canular'] }),
        createWord('canular', 'Sens.'),
        createWord('tabatière', 'Sens.'),
      ],
      { 'grammalecte-lexicon': directory },
    );
    expect(getPage('blague', 'synonyms')).toEqual([[null, 'farce, canular']]);
  });

  test('a vulgar word is labelled and comes last', () => {
    const { getPage } = runStage([
      createWord('désordre', 'Sens.', { synonyms: ['bordel', 'fouillis'] }),
      createWord('bordel', 'Sens.', { labels: ['vulgaire'], frequency: 5 }),
      createWord('fouillis', 'Sens.', { frequency: 2, labels: ['vieilli'] }),
    ]);
    expect(getPage('désordre', 'synonyms')).toEqual([[null, 'fouillis (vieilli), bordel (vulg.)']]);
  });

  test('a slur is not offered under a neutral word, even when its source calls it familiar', () => {
    const { getPage } = runStage([
      createWord('allemand', 'Sens.', { synonyms: ['fridolin'] }),
      createWord('fridolin', 'Soldat allemand.', { labels: ['familier'] }),
    ]);
    expect(getPage('allemand', 'synonyms')).toEqual([]);
  });

  test('an edited link without an entry is reported', () => {
    expect(runStage([ERREUR, ...ERREUR_TARGETS.slice(1)]).defects).toEqual([
      'entries/sample.yaml: "erreur" links to "méprise", which has no entry',
    ]);
  });
});

describe('antonyms', () => {
  test('an edited antonym is under its sense', () => {
    expect(runStage([ERREUR, ...ERREUR_TARGETS]).getPage('erreur', 'antonyms')).toEqual([
      ['Fait de se tromper', 'vérité'],
    ]);
  });

  test('a definition by negation gives an antonym', () => {
    const { getPage } = runStage([
      createWord('utile', 'Sens.', { partOfSpeech: 'adjective' }),
      createWord('vain', 'Qui n’est pas utile.', { partOfSpeech: 'adjective' }),
    ]);
    expect(getPage('utile', 'antonyms')).toEqual([[null, 'vain']]);
  });

  test.each([
    [1, []],
    [4, [[null, 'chagrin']]],
  ])('an antonym that %i paths reach gives the page %j', (pathCount, expectedPage) => {
    const synonyms = ['gaieté', 'liesse', 'allégresse', 'entrain'];
    const { getPage } = runStage([
      createWord('joie', 'Sens.', { synonyms }),
      ...synonyms.map((lemma, index) =>
        createWord(lemma, 'Sens.', { synonyms, antonyms: index < pathCount ? ['chagrin'] : [] }),
      ),
      createWord('chagrin', 'Sens.'),
    ]);
    expect(getPage('joie', 'antonyms')).toEqual(expectedPage);
  });
});

describe('analogies', () => {
  const entries = [
    {
      lemma: 'table',
      edited: createEdited('table', [createEditedSense('Meuble.', [])], {
        parties: ['plateau', 'rallonge'],
      }),
    },
    createWord('plateau', 'Sens.'),
    createWord('rallonge', 'Sens.'),
  ];

  test('an edited theme is a group', () => {
    expect(runStage(entries).getPage('table', 'analogies')).toEqual([
      ['Parties', 'plateau, rallonge'],
    ]);
  });

  test('the words of an edited theme lead to each other', () => {
    expect(runStage(entries).getPage('rallonge', 'analogies')[0]).toEqual([
      'Table\u00a0: parties',
      'plateau',
    ]);
  });

  test('a word is a kind of the genus of its definition, unless it is offensive', () => {
    const { getPage } = runStage([
      createWord('chien', 'Sens.'),
      createWord('teckel', 'Chien à pattes courtes.'),
      createWord('corniaud', 'Chien sans race.', { labels: ['péjoratif'] }),
    ]);
    expect(getPage('chien', 'analogies')).toEqual([['Sortes', 'teckel']]);
  });

  test('a link of JeuxDeMots is kept when the definitions corroborate it', () => {
    const directory = createSourceDirectory({
      'has_part.pl':
        "has_part(1, 2, 'vélo', 'guidon', 200).\nhas_part(1, 3, 'vélo', 'nuage', 200).\n",
    });
    const { getPage } = runStage(
      [
        createWord('vélo', 'Sens.'),
        createWord('guidon', 'Ce qui dirige un vélo.'),
        createWord('nuage', 'Sens.'),
      ],
      { 'jdm-prolog': directory },
    );
    expect(getPage('vélo', 'analogies')).toEqual([['Parties', 'guidon']]);
  });
});
