import { writeCooccurrences } from '../cooccurrences/writeCooccurrences';
import { writeDiscoveries } from '../discoveries/writeDiscoveries';
import { writeDefinitions } from '../entries/writeDefinitions';
import { writeEntries } from '../entries/writeEntries';
import { writeEtymologies } from '../entries/writeEtymologies';
import { writeExpressions } from '../expressions/writeExpressions';
import { writeFamilies } from '../families/writeFamilies';
import { writeUsageNotes } from '../usage-notes/writeUsageNotes';
import { writeGuides } from '../guides/writeGuides';
import { listProperNouns } from '../proper-nouns/listProperNouns';
import { writeQuotations } from '../quotations/writeQuotations';
import { writeRelations } from '../relations/writeRelations';
import { startSearchIndexing } from '../search/startSearchIndexing';
import { writeTimelines } from '../timelines/writeTimelines';
import type { ProperNounProvider, Stage } from './types';

/** Each provider adds entries before the keys are assigned. */
export const PROPER_NOUN_PROVIDERS: ProperNounProvider[] = [listProperNouns];

/** In execution order. A stage may read the tables that earlier stages wrote. */
export const STAGES: Stage[] = [
  { name: 'entries', run: writeEntries },
  { name: 'definitions', run: writeDefinitions },
  { name: 'search', run: startSearchIndexing },
  { name: 'etymologies', run: writeEtymologies },
  { name: 'expressions', run: writeExpressions },
  { name: 'families', run: writeFamilies },
  { name: 'relations', run: writeRelations },
  { name: 'timelines', run: writeTimelines },
  { name: 'quotations', run: writeQuotations },
  { name: 'cooccurrences', run: writeCooccurrences },
  { name: 'guides', run: writeGuides },
  { name: 'usage-notes', run: writeUsageNotes },
  { name: 'discoveries', run: writeDiscoveries },
];

/** Returns the stages named in `names`, and `entries`, which every table refers to. */
export function selectStages(names?: string[]): Stage[] {
  if (!names) return STAGES;
  const knownNames = STAGES.map((stage) => stage.name);
  const unknownName = names.find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`Unknown stage "${unknownName}", expected one of: ${knownNames.join(', ')}`);
  }
  return STAGES.filter(({ name }) => name === 'entries' || names.includes(name));
}
