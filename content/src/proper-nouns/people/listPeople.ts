import fs from 'node:fs';
import path from 'node:path';
import clamp from 'lodash/clamp';
import upperFirst from 'lodash/upperFirst';
import { cleanText } from '@lutrin/lexicon';
import type { ProperNoun } from '../../lexicon/types';
import { createProperNoun } from '../createProperNoun';
import { readTable } from '../readData';
import { cleanDescription, formatDefinition } from './descriptions';
import { listShortNames } from './names';
import { getOccupationWeight } from './occupations';

/** `fame` is the number of Wikimedia pages; `type` is "h" for a real person; `tags` is space-separated. */
type PersonRow = [name: string, description: string, fame: number, type: string, tags: string];

const MINIMUM_SCORE = 36;
const COMMON_SCORE = 108;
const FRANCOPHONE_WEIGHT = 2;
const LIVING_WEIGHT = 0.8;
const FRANCOPHONE_PATTERN =
  /français|franco-|de France|belge|suisse|genevois|québécois|sénégalais|ivoirien|haïtien|algérien|marocain|tunisien/i;
const NAME_PATTERN = /^\p{Script=Latin}[\p{Script=Latin} .’-]+$/u;
/** Known, but not to be offered as a discovery. */
const NOTORIOUS_PATTERN = /dictateur|nazi|fascis|\bSS\b|Reich|collaborat|extrême droite|génocid/i;
const RULER_PATTERN = /^(?:Roi|Reine|Empereur|Impératrice|Prince|Duc|Grand-duc|Saint|Tsar)/;
const ANCIENT_TAGS = ['antiquite', 'moyenage'];
const LIFESPANS = readTable<Record<string, string>>('lifespans');
const PERSON_NAMES = readTable<Record<string, string>>('person-names');
const { excluded, notVolunteered } =
  readTable<Record<'excluded' | 'notVolunteered', string[]>>('excluded-people');

/** The file is a script that assigns one JSON object: it is parsed, never run. */
function readRows(directory: string): PersonRow[] {
  const script = fs.readFileSync(path.join(directory, 'wikidata.js'), 'utf8');
  const json = script.slice(script.indexOf('{'), script.lastIndexOf('}') + 1);
  return (JSON.parse(json) as { entries: PersonRow[] }).entries;
}

function convertRow([rawName, rawDescription, fame, type, rawTags]: PersonRow): ProperNoun[] {
  const name = PERSON_NAMES[rawName] ?? upperFirst(cleanText(rawName));
  const tags = rawTags.split(' ');
  const description = cleanDescription(rawDescription, tags.includes('femme'));
  if (type !== 'h' || !description || !NAME_PATTERN.test(name) || excluded.includes(name))
    return [];
  const score =
    fame *
    getOccupationWeight(description) *
    (FRANCOPHONE_PATTERN.test(description) ? FRANCOPHONE_WEIGHT : 1) *
    (tags.includes('vivant') ? LIVING_WEIGHT : 1);
  if (score < MINIMUM_SCORE) return [];
  const isAncient =
    ANCIENT_TAGS.some((tag) => tags.includes(tag)) || RULER_PATTERN.test(description);
  return [
    createProperNoun({
      source: 'wikidata-people',
      lemma: name,
      kind: 'person',
      definition: formatDefinition(description, LIFESPANS[name]),
      frequency: clamp(Math.log2(score / MINIMUM_SCORE) * 0.8 + 0.9, 0.9, 3.1),
      forms: listShortNames(name, description, isAncient),
      isCommon:
        score >= COMMON_SCORE &&
        !NOTORIOUS_PATTERN.test(rawDescription) &&
        !notVolunteered.includes(name),
    }),
  ];
}

/** In the source's order, so that a name goes to its most famous bearer. */
export function listPeople(directory: string): ProperNoun[] {
  return readRows(directory).flatMap(convertRow);
}
