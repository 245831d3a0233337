import { isObsolete } from '../lexicon/labels';
import type { Lexicon } from '../lexicon/Lexicon';
import { listSenses } from '../lexicon/sections';
import type { LexiconEntry } from '../lexicon/types';
import {
  canVolunteer,
  isContentWord,
  isCrossReference,
  listWords,
  sharesStem,
} from './wordFilters';

/** Without ligatures, so that each letter has one slot. */
const ANSWER_PATTERN = /^[^œæ]{4,12}$/;
const DEFINITION_LENGTH_RANGE = { min: 32, max: 170 };
const MIN_EDITED_DEFINITION_LENGTH = 14;
const MIN_UNEDITED_FREQUENCY = 3.3;
const MAX_UNEDITED_SENSE_COUNT = 7;
const ABSTRACT_DEFINITION_PATTERN =
  /^(?:action|caractère|état|qualité|fait|ce qui|celui|celle|résultat|manière) | il (?:est|se dit|s’)|moyen âge/i;

/** An unedited definition is fair for a known noun with few senses, when it describes something concrete. */
function isFairUneditedSense(entry: LexiconEntry, definition: string): boolean {
  return (
    entry.partOfSpeech === 'noun' &&
    entry.frequency >= MIN_UNEDITED_FREQUENCY &&
    listSenses(entry).length <= MAX_UNEDITED_SENSE_COUNT &&
    definition.length >= DEFINITION_LENGTH_RANGE.min &&
    definition.length <= DEFINITION_LENGTH_RANGE.max &&
    !ABSTRACT_DEFINITION_PATTERN.test(definition)
  );
}

/** Returns the definition to guess `entry` from, or null when the question would be unfair. */
export function findQuestionDefinition(
  entry: LexiconEntry,
  lexicon: Lexicon,
  familyKeys: Map<number, number>,
): string | null {
  const [sense] = listSenses(entry);
  if (!sense || !isContentWord(entry) || !ANSWER_PATTERN.test(entry.lemma) || isObsolete(sense))
    return null;
  // A noun that is mostly read as a form of another word ("porté", "savant") is not a known word.
  if (!entry.edited && lexicon.findByForm(entry.lemma)[0] !== entry) return null;

  const { definition } = sense;
  const isFair = entry.edited
    ? definition.length >= MIN_EDITED_DEFINITION_LENGTH
    : isFairUneditedSense(entry, definition);
  if (
    !isFair ||
    !canVolunteer(entry) ||
    isCrossReference(definition) ||
    sharesStem(entry.lemma, definition)
  )
    return null;

  const familyKey = familyKeys.get(entry.key);
  const namesRelative = listWords(definition)
    .flatMap((word) => lexicon.findByForm(word))
    .some(
      ({ key }) =>
        key === entry.key || (familyKey !== undefined && familyKeys.get(key) === familyKey),
    );
  return namesRelative ? null : definition;
}
