import { formatCategory } from '../lexicon/categories';
import { hasOffensiveLabel } from '../lexicon/labels';
import type { Reading } from '../lexicon/types';
import type { SourceDirectories } from '../sources/types';
import { createLabelCleaner } from './labels';
import { readMotJuste } from './readMotJuste';
import { readSynonyma } from './readSynonyma';

/** Some senses say in their definition what a label should. */
const OFFENSIVE_DEFINITION_PATTERN =
  /^(?:Insulte|Injure) (?:à|adressée|envers|désignant|visant|pour|raciste|homophobe|sexiste)|^(?:Terme|Appellation|Surnom|Nom|Désignation|Sobriquet)[^.]{0,25} (?:injurieu|raciste|insultant|antisémite|homophobe|d’injure)/;

function hasSenses({ section }: Reading): boolean {
  return section.senses.length > 0;
}

/** Returns the readings of the three Wiktionnaire extracts, the most detailed source first. */
export function readWiktionary(sources: SourceDirectories): Reading[] {
  const detailedReadings = [
    ...(sources['mot-juste'] ? readMotJuste('mot-juste', sources['mot-juste']) : []),
    ...(sources['langue-verte'] ? readMotJuste('langue-verte', sources['langue-verte']) : []),
  ].filter(hasSenses);
  const otherReadings = sources.synonyma ? readSynonyma(sources.synonyma, detailedReadings) : [];
  const readings = detailedReadings.concat(otherReadings.filter(hasSenses));

  const cleanLabels = createLabelCleaner(new Set(readings.map(({ lemma }) => lemma)));
  for (const reading of readings) {
    const { section, links } = reading;
    for (const sense of section.senses) {
      sense.labels = cleanLabels(sense.labels);
      if (!hasOffensiveLabel(sense.labels) && OFFENSIVE_DEFINITION_PATTERN.test(sense.definition)) {
        sense.labels = [...sense.labels, 'injurieux'];
      }
      sense.isOffensive = hasOffensiveLabel(sense.labels);
    }
    if (reading.partOfSpeech === 'phrase' && section.senses[0]?.labels.includes('proverbial')) {
      reading.partOfSpeech = 'proverb';
      section.category = formatCategory(reading);
    }
    for (const list of [section.synonyms, section.antonyms, ...Object.values(links ?? {})]) {
      for (const link of list) link.labels = cleanLabels(link.labels);
    }
  }
  return readings;
}
