import sortBy from 'lodash/sortBy';
import { PRONOMINAL_VERB_CATEGORY } from './categories';
import { isObsolete } from './labels';
import type { LexiconSense, MergedEntry, Section } from './types';

const DEMONYM_PATTERN = /^(?:Relatif à|Habitante? d).*, (?:une )?commune /;
const LANGUAGE_PATTERN = /^Langue .*parlée/;

/** A demonym or a minor language often shares a common word's spelling by accident. */
export function isMarginal(sense: LexiconSense): boolean {
  return (
    isObsolete(sense) ||
    DEMONYM_PATTERN.test(sense.definition) ||
    LANGUAGE_PATTERN.test(sense.definition)
  );
}

/** A sub-sense moves with the sense above it. */
function groupSubSenses(senses: LexiconSense[]): LexiconSense[][] {
  const groups: LexiconSense[][] = [];
  for (const sense of senses) {
    const lastGroup = groups.at(-1);
    if (sense.depth > 0 && lastGroup) lastGroup.push(sense);
    else groups.push([Object.assign(sense, { depth: 0 })]);
  }
  return groups;
}

function getSectionRank({ senses, category }: Section): number {
  if (senses.every(isMarginal)) return 2;
  return category === PRONOMINAL_VERB_CATEGORY ? 1 : 0;
}

/** Puts current senses and sections before archaic ones, and otherwise keeps the source's order. */
export function rankSenses(entry: MergedEntry): void {
  // A frequent word has no use for a homonym such as "Relatif à Beaux, commune française".
  if (entry.edited) {
    entry.sections = entry.sections.filter(
      ({ senses }) => !senses.every(({ definition }) => DEMONYM_PATTERN.test(definition)),
    );
  }
  for (const section of entry.sections) {
    section.senses = sortBy(
      groupSubSenses(section.senses),
      ([sense]) => sense && isMarginal(sense),
    ).flat();
  }
  entry.sections = sortBy(entry.sections, getSectionRank);
}
