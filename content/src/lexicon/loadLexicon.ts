import partition from 'lodash/partition';
import { cleanText } from '@lutrin/lexicon';
import { readEditedEntries } from '../edited/readEditedEntries';
import { countCorpora } from '../frequency/countCorpora';
import { rateEntries } from '../frequency/rateEntries';
import { addInflections } from '../morphology/addInflections';
import { assignVerbProfiles } from '../morphology/assignVerbProfiles';
import { Morphology } from '../morphology/Morphology';
import type { BuildInputs, ProperNounProvider } from '../pipeline/types';
import { readWiktionary } from '../wiktionary/readWiktionary';
import { correctGenders } from './correctGenders';
import { describeEntry } from './describeEntry';
import { foldVariants } from './foldVariants';
import { dropWrongFunctionWords } from './functionWords';
import { highlightExamples } from './highlightExamples';
import { Lexicon } from './Lexicon';
import { mergeReadings } from './mergeReadings';
import { rankSenses } from './rankSenses';
import { dropOffensiveExamples } from './sensitiveWords';
import { sharePronunciations } from './sharePronunciations';
import { assertUniqueIds, getEntryId } from './stableIds';
import type { MergedEntry, ProperNoun, RatedEntry, Reading } from './types';

const LOGGED_VERB_COUNT = 12;

function convertProperNoun({
  forms,
  category = 'nom propre',
  ...properNoun
}: ProperNoun): RatedEntry {
  const lemma = cleanText(properNoun.lemma);
  const identity = {
    lemma,
    partOfSpeech: 'properNoun' as const,
    gender: null,
    qualifier: properNoun.qualifier,
  };
  return {
    ...properNoun,
    ...identity,
    id: getEntryId(identity),
    category,
    edited: null,
    links: null,
    frequencyBand: null,
    verbProfile: null,
    forms: new Map([lemma, ...forms.map(cleanText)].map((form) => [form, properNoun.frequency])),
  };
}

function createWordEntries(
  readings: Reading[],
  morphology: Morphology,
  inputs: BuildInputs,
): MergedEntry[] {
  correctGenders(readings, morphology);
  const drafts = mergeReadings(
    readEditedEntries(inputs.textDirectory),
    readings,
    inputs.reportDefect,
  );
  sharePronunciations(drafts);
  const entries = foldVariants(dropWrongFunctionWords(drafts, morphology), morphology).flatMap(
    (entry) => assignVerbProfiles(entry, morphology),
  );
  for (const entry of entries) {
    addInflections(entry, morphology);
    rankSenses(entry);
    dropOffensiveExamples(entry);
    highlightExamples(entry);
  }
  const unconjugated = entries.filter(
    (entry) => entry.partOfSpeech === 'verb' && entry.kind === 'word' && !entry.verbProfile,
  );
  if (unconjugated.length > 0) {
    const samples = unconjugated.slice(0, LOGGED_VERB_COUNT).map(({ lemma }) => lemma);
    inputs.log(
      `${unconjugated.length} verbs have no conjugation model, such as ${samples.join(', ')}`,
    );
  }
  return entries;
}

export function loadLexicon(
  inputs: BuildInputs,
  properNounProviders: ProperNounProvider[],
): Lexicon {
  const { sources, log } = inputs;
  log('Reading the dictionaries');
  const [properNounReadings, wordReadings] = partition(readWiktionary(sources), {
    partOfSpeech: 'properNoun',
  });
  const morphology = new Morphology(sources);
  log('Merging the entries');
  const wordEntries = createWordEntries(wordReadings, morphology, inputs);
  log('Estimating frequencies');
  const counts = countCorpora(wordEntries, sources);
  const properNouns = properNounProviders.flatMap((listProperNouns) =>
    listProperNouns({
      ...inputs,
      readings: properNounReadings,
      getCorpusFrequency: (word) => Math.max(0, counts.convertToZipf(counts.getCount(word))),
    }),
  );

  const entries = [
    ...rateEntries(wordEntries, counts, morphology, properNouns),
    ...properNouns.map(convertProperNoun),
  ];
  assertUniqueIds(entries);
  entries.sort(
    (first, second) =>
      second.frequency - first.frequency ||
      first.lemma.length - second.lemma.length ||
      first.id - second.id,
  );
  return new Lexicon(entries.map((entry, index) => describeEntry(entry, index + 1)));
}
