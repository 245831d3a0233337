import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import round from 'lodash/round';
import uniqBy from 'lodash/uniqBy';
import { cleanText } from '@lutrin/lexicon';
import type { ProperNoun } from '../lexicon/types';
import type { ProperNounInputs } from '../pipeline/types';
import { listEditedNames } from './editedNames';
import { listPeople } from './people/listPeople';
import { listPlaces } from './places/listPlaces';
import { mergeWiktionaryNames } from './wiktionaryNames';

/** The novels of the corpora overstate place names. */
const CORPUS_DISCOUNT = 0.7;
/** A place may share its name with a character: Maurice, Alençon. */
const MAXIMUM_CORPUS_BONUS = 0.7;

function getIdentityKey({ lemma, qualifier }: ProperNoun): string {
  return `${lemma}|${qualifier ?? ''}`;
}

/** The best-known bearer of a name takes its corpus frequency and Wikipédia's unqualified title. */
function rankHomonyms(
  homonyms: ProperNoun[],
  getCorpusFrequency: ProperNounInputs['getCorpusFrequency'],
): ProperNoun[] {
  return orderBy(homonyms, 'frequency', 'desc').map((name, index, ranked) => {
    const { lemma, kind, qualifier, encyclopediaTitle } = name;
    if (index === 0 && name.isCommon && kind !== 'person') {
      const corpusFrequency = getCorpusFrequency(lemma) - CORPUS_DISCOUNT;
      const frequency = clamp(
        corpusFrequency,
        name.frequency,
        name.frequency + MAXIMUM_CORPUS_BONUS,
      );
      return { ...name, frequency: round(frequency, 2) };
    }
    const isAmbiguous = ranked
      .slice(0, index)
      .some((other) => other.kind === kind || other.encyclopediaTitle === encyclopediaTitle);
    if (!isAmbiguous || !qualifier || cleanText(encyclopediaTitle ?? '') !== lemma) return name;
    const suffix = qualifier.replace(/,.*/, '').replaceAll('’', "'");
    return { ...name, encyclopediaTitle: `${encyclopediaTitle} (${suffix})` };
  });
}

export function listProperNouns(inputs: ProperNounInputs): ProperNoun[] {
  const { sources, textDirectory, getCorpusFrequency } = inputs;
  const editedNames = listEditedNames(textDirectory);
  const editedKeys = new Set(editedNames.map(getIdentityKey));
  const peopleDirectory = sources['wikidata-people'];
  // Two edited names with one identity are both kept, so that the build fails on their ids.
  const generatedNames = uniqBy(
    [...listPlaces(sources), ...(peopleDirectory ? listPeople(peopleDirectory) : [])],
    getIdentityKey,
  ).filter((name) => !editedKeys.has(getIdentityKey(name)));
  const names = Object.values(groupBy([...editedNames, ...generatedNames], 'lemma')).flatMap(
    (homonyms) => rankHomonyms(homonyms, getCorpusFrequency),
  );
  return [...names, ...mergeWiktionaryNames(names, inputs)];
}
