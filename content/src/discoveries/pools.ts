import type { DiscoveryMode } from '@lutrin/lexicon';
import { listSenses } from '../lexicon/sections';
import type { LexiconEntry } from '../lexicon/types';
import { canVolunteer, isContentWord, isCrossReference, sharesStem } from './wordFilters';

const MIN_COMMON_FREQUENCY = 3.8;
const RARE_FREQUENCY_RANGE = { min: 1.6, max: 2.9 };
/** A shorter definition is a mere synonym. */
const MIN_RARE_DEFINITION_LENGTH = 25;
const LITERARY_LABEL_PATTERN =
  /^(?:littéraire|soutenu|vieilli|désuet|rare|figuré|poétique|rhétorique|didactique|histoire|antiquité|architecture|marine|musique)$/;
const DULL_DEFINITION_PATTERN =
  /^(?:habitant|relatif|qui (?:concerne|a rapport|appartient|se rapporte)|action d|langue|membre|espèce|genre|partisan|originaire)|\p{Ll} .*\p{Lu}|\d/u;
const MODERN_ORIGIN_PATTERN =
  /^(?:dérivé|composé|mot (?:dérivé|composé)|participe|déverbal|dénominal)|anglais|suffixe|préfixe/i;

function isCommonWord(entry: LexiconEntry): boolean {
  return (
    isContentWord(entry) &&
    (entry.edited !== null || (entry.frequency >= MIN_COMMON_FREQUENCY && hasOwnDefinition(entry)))
  );
}

function hasOwnDefinition({ lemma, shortDefinition }: LexiconEntry): boolean {
  return !isCrossReference(shortDefinition) && !sharesStem(lemma, shortDefinition);
}

/** A rare word worth finding has its own meaning and history, and an author has used it. */
function isRareFind(entry: LexiconEntry): boolean {
  const [sense] = listSenses(entry);
  const [etymology] = entry.sections[0]?.etymologies ?? [];
  if (!sense || !etymology || !isContentWord(entry)) return false;
  return (
    entry.frequency >= RARE_FREQUENCY_RANGE.min &&
    entry.frequency <= RARE_FREQUENCY_RANGE.max &&
    sense.definition.length >= MIN_RARE_DEFINITION_LENGTH &&
    sense.labels.every((label) => LITERARY_LABEL_PATTERN.test(label)) &&
    sense.examples.some(({ reference }) => reference !== null) &&
    !MODERN_ORIGIN_PATTERN.test(etymology) &&
    !DULL_DEFINITION_PATTERN.test(
      sense.definition.charAt(0).toLowerCase() + sense.definition.slice(1),
    ) &&
    hasOwnDefinition(entry)
  );
}

const POOL_FILTERS: Record<DiscoveryMode, (entry: LexiconEntry) => boolean> = {
  common: isCommonWord,
  rare: isRareFind,
  city: ({ kind, isCommon }) => kind === 'city' && isCommon,
  country: ({ kind, isCommon }) => kind === 'country' && isCommon,
  person: ({ kind, isCommon }) => kind === 'person' && isCommon,
};

export function belongsToPool(mode: DiscoveryMode, entry: LexiconEntry): boolean {
  return POOL_FILTERS[mode](entry) && (entry.kind !== 'word' || canVolunteer(entry));
}
