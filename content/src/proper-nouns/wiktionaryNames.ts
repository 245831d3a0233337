import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import round from 'lodash/round';
import upperFirst from 'lodash/upperFirst';
import type { EntryKind } from '@lutrin/lexicon';
import { createSection } from '../lexicon/sections';
import type { LexiconSense, ProperNoun, Reading } from '../lexicon/types';
import type { ProperNounInputs } from '../pipeline/types';

const CITY_PATTERN = /\b(?:ville|commune|capitale|chef-lieu|municipalité|localité|cité)(?!\p{L})/iu;
const AREA_PATTERN =
  /^(?:\S+ ){0,2}(?:pays|État|république|royaume|principauté|région|province|département|canton|territoire|collectivité|continent|île|archipel|péninsule|mer|océan|golfe|baie|détroit|fleuve|rivière|lac|massif|chaîne|montagne|désert|volcan|sommet)(?!\p{L})/iu;
/** Cross-references, brands, personal names, and places or bodies too small for a dictionary. */
const MINOR_SENSE_PATTERN =
  /^(?:Variante|Autre |Synonyme|Voir |Forme |Graphie|Orthographe|Apocope|Élément|Nom entrant|Prénom|Nom de famille|Patronyme|Marque|Modèle|Commune|Ancienne (?:commune|dénomination|orthographe)|Ancien nom d. (?:la )?commune|Hameau|Village|Section|Lieu-dit|Ruisseau|Municipalité|Paroisse|Satellite naturel|Petit corps|Surnom|Sobriquet|Quartier|Enseigne)|sourate|référence nécessaire|non officiel|contexte antique|commune française|,\.$/;
/** Product codes, and initials too short to have one established meaning. */
const CODE_PATTERN = /\d|^.{1,2}$/;
const MINOR_LABELS = ['hapax', 'péjoratif', 'argot', 'injurieux', 'archaïque', 'désuet', 'rare'];
const MINIMUM_WORD_COUNT = 4;
const BASE_FREQUENCY = 1;
const MAXIMUM_FREQUENCY = 2.8;
/** A capitalized word is also a character's name, or starts a title. */
const CORPUS_DISCOUNT = 0.8;

function isMajorSense({ definition, labels, isOffensive }: LexiconSense): boolean {
  return (
    !isOffensive &&
    definition.split(' ').length >= MINIMUM_WORD_COUNT &&
    !MINOR_SENSE_PATTERN.test(definition) &&
    !labels.some((label) => MINOR_LABELS.includes(label))
  );
}

function describesKind(definition: string, kind: EntryKind): boolean {
  const isArea = AREA_PATTERN.test(definition);
  return kind === 'city' ? !isArea && CITY_PATTERN.test(definition) : kind !== 'person' && isArea;
}

/** Returns the place that the reading's first sense defines, among places of the same spelling. */
function findPlace({ section }: Reading, homonyms: ProperNoun[]): ProperNoun | undefined {
  const definition = section.senses[0]?.definition ?? '';
  const candidates = homonyms.filter(({ kind }) => describesKind(definition, kind));
  return (
    candidates.find(({ qualifier }) => qualifier && definition.includes(qualifier)) ??
    candidates.find(({ kind, isCommon }) => kind !== 'city' || (isCommon && homonyms.length === 1))
  );
}

function addOrigin(place: ProperNoun, { ipa, section }: Reading): void {
  place.ipa ??= ipa;
  if (section.etymologies.length === 0) return;
  const { source, category, etymologies, attestation } = section;
  place.sections.push({ ...createSection(source, category, []), etymologies, attestation });
}

/** A name that already has an entry keeps only a reading that defines neither a place nor its bearer. */
function isDistinctName({ section }: Reading, homonyms: ProperNoun[]): boolean {
  const definition = section.senses[0]?.definition ?? '';
  const isPlace = AREA_PATTERN.test(definition) || CITY_PATTERN.test(definition);
  return homonyms.every(({ kind, isCommon }) => kind === 'city' && !isCommon && !isPlace);
}

/**
 * Adds Wiktionnaire's pronunciation and etymology to the places among `names`, and returns its other
 * proper nouns: gods, stars, feasts, institutions, and places without coordinates.
 */
export function mergeWiktionaryNames(
  names: ProperNoun[],
  { readings, getCorpusFrequency }: Pick<ProperNounInputs, 'readings' | 'getCorpusFrequency'>,
): ProperNoun[] {
  const namesByTitle = groupBy(names, ({ lemma }) => upperFirst(lemma));
  const readingsByTitle = groupBy(readings, ({ lemma }) => upperFirst(lemma));
  return Object.entries(readingsByTitle).flatMap(([title, group]) => {
    const homonyms = namesByTitle[title] ?? [];
    for (const reading of group) {
      const place = findPlace(reading, homonyms);
      if (place) addOrigin(place, reading);
    }
    const ownReadings = group.filter(
      (reading) =>
        isDistinctName(reading, homonyms) && reading.section.senses.slice(0, 1).some(isMajorSense),
    );
    const [first] = ownReadings;
    if (!first || CODE_PATTERN.test(title)) return [];
    return {
      lemma: first.lemma,
      qualifier: null,
      kind: 'word',
      frequency: clamp(
        round(getCorpusFrequency(title) - CORPUS_DISCOUNT, 2),
        BASE_FREQUENCY,
        MAXIMUM_FREQUENCY,
      ),
      sections: ownReadings.map(({ section }) => ({
        ...section,
        senses: section.senses.filter(isMajorSense),
        synonyms: [],
        antonyms: [],
      })),
      forms: [],
      ipa: first.ipa,
      geoPlace: null,
      encyclopediaTitle: title.replaceAll('’', "'"),
    };
  });
}
