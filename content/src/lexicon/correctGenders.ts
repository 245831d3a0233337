import uniq from 'lodash/uniq';
import type { Morphology } from '../morphology/Morphology';
import { formatCategory } from './categories';
import type { Gender, Reading } from './types';

const PERSON_DEFINITION_PATTERN = /^(?:Personne|Celui|Celle|Habitant|Adepte)/;

function formatKey({ lemma, section }: Reading, gender: Gender | null): string {
  return `${section.source}|${lemma}|${gender}`;
}

/**
 * The sources give both genders to a noun that has a rare or faulty use in the other one
 * ("astérisque", "autoroute"). Grammalecte decides, except for a person or a distinct homonym.
 */
export function correctGenders(readings: Reading[], morphology: Morphology): void {
  const nouns = readings.filter(({ partOfSpeech }) => partOfSpeech === 'noun');
  const knownKeys = new Set(nouns.map((reading) => formatKey(reading, reading.gender)));
  for (const reading of nouns) {
    if (reading.gender !== 'both' || !/^\p{Ll}/u.test(reading.lemma)) continue;
    if (PERSON_DEFINITION_PATTERN.test(reading.section.senses[0]?.definition ?? '')) continue;
    const [gender, otherGender] = uniq(
      morphology.findRecords(reading).map((record) => record.gender),
    );
    if (!gender || otherGender || knownKeys.has(formatKey(reading, gender))) continue;
    const category = formatCategory(reading);
    reading.gender = gender;
    reading.section.category = reading.section.category.replace(category, formatCategory(reading));
  }
}
