import { createStageContext } from '../../__tests__/stageContext';
import type { EntryFixture } from '../../__tests__/stageContext';
import { createDirectory } from '../../__tests__/temporaryFiles';
import { createSection } from '../../lexicon/sections';
import { writeUsageNotes } from '../writeUsageNotes';

const NOTE = { type: 'confusion', words: ['éminent', 'imminent'], text: '*Éminent* ; *imminent*.' };
const PARONYM_SECTION = {
  ...createSection('mot-juste', 'adjectif', []),
  paronyms: ['imminent', 'absent'],
};

function runStage(
  notes: object[],
  entries: EntryFixture[] = [{ lemma: 'éminent' }, { lemma: 'imminent' }],
) {
  const context = createStageContext({
    entries,
    textDirectory: createDirectory({ 'usage-notes/a.yaml': notes }),
  });
  context.writer.insertRow('guide_nodes', {
    id: 9,
    guide: 'lexique',
    position: 0,
    is_article: true,
    slug: 'paronymes',
    title: 'Paronymes',
  });
  writeUsageNotes(context);
  const rows = context.writer.database
    .prepare(
      'SELECT entry_key, text, italics, article_id FROM usage_notes JOIN sentences ON key = sentence_key',
    )
    .all();
  return { rows, defects: context.defects };
}

test('shows a note on each of its words, with its italics and guide', () => {
  const expected = { text: 'Éminent\u00a0; imminent.', italics: '[[0,7],[10,18]]', article_id: 9 };
  expect(runStage([{ ...NOTE, guide: 'paronymes' }]).rows).toEqual([
    { entry_key: 1, ...expected },
    { entry_key: 2, ...expected },
  ]);
});

test('reports a word without an entry', () => {
  expect(runStage([NOTE], [{ lemma: 'éminent' }]).defects).toEqual([
    'usage-notes/a.yaml: "imminent" has no entry',
  ]);
});

test('reports an unknown guide', () => {
  expect(runStage([{ ...NOTE, guide: 'absent' }]).defects).toEqual([
    expect.stringContaining('unknown guide "absent"'),
  ]);
});

test('refuses unbalanced italics', () => {
  expect(() => runStage([{ ...NOTE, text: '*Éminent.' }])).toThrow('Unbalanced');
});

describe('paronyms', () => {
  const entries = [{ lemma: 'éminent', sections: [PARONYM_SECTION] }, { lemma: 'imminent' }];

  test('make a note when they have an entry', () => {
    expect(runStage([], entries).rows).toMatchObject([
      { text: 'Ne pas confondre avec imminent.', italics: '[[22,30]]' },
    ]);
  });

  test('make none when an edited note covers them', () => {
    expect(runStage([NOTE], entries).rows).toHaveLength(2);
  });
});
