import { createReading, createRecord, loadFixtureLexicon } from '../../__tests__/lexiconFixtures';
import { CorpusCounts } from '../CorpusCounts';

function rankLemmas(form: string, corpus: string) {
  const motJuste = [
    createRecord('porte', [createReading('nom féminin', ['Ouverture.'])]),
    createRecord('porter', [createReading('verbe', ['Soutenir.'])]),
  ];
  return loadFixtureLexicon({ motJuste, corpus: corpus.repeat(50) })
    .findByForm(form)
    .map(({ lemma }) => lemma);
}

test('gives an ambiguous form to the noun when the verb has no other form in the corpus', () => {
  expect(rankLemmas('porte', 'Voici la porte et les portes. ')).toEqual(['porte', 'porter']);
});

test('gives it to the verb when no determiner precedes it', () => {
  expect(
    rankLemmas(
      'porte',
      'Il porte, tu portes, il portait, il porta, il a porté, il va porter, en portant. ',
    ),
  ).toEqual(['porter', 'porte']);
});

test('counts forms of several tokens, but not across punctuation', () => {
  const counts = new CorpusCounts(['aujourd’hui', 'perdre pied']);
  counts.addText("Aujourd'hui, il va perdre pied. Perdre, pied à pied.");
  expect([counts.getCount('aujourd’hui'), counts.getCount('perdre pied')]).toEqual([1, 1]);
});

test('does not count a name at the start of a sentence as a common word', () => {
  const counts = new CorpusCounts([]);
  counts.addText('Pierre attend Pierre. '.repeat(100));
  expect(counts.getCount('pierre')).toBeLessThan(1);
  expect(counts.getCount('Pierre')).toBeGreaterThan(199);
});
