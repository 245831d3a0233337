import { incrementCount } from '../collections';
import type { Lexicon } from '../lexicon/Lexicon';
import type { LexiconEntry } from '../lexicon/types';
import type { LittreCentury } from '../littre/article';
import type { SourceName } from '../sources/types';
import { findOldSpelling, type Headword } from './oldSpellings';
import { describeCentury, parseAttestation, type Period } from './periods';

export interface Spelling extends Period {
  form: string | null;
  source: SourceName;
}

const MAX_FORMS_PER_CENTURY = 2;

function listForms(headword: Headword, quotations: string[], lexicon: Lexicon): string[] {
  const counts = new Map<string, number>();
  for (const quotation of quotations) {
    const form = findOldSpelling(quotation, headword, lexicon);
    if (form) incrementCount(counts, form);
  }
  return [...counts]
    .sort(([, first], [, second]) => second - first)
    .slice(0, MAX_FORMS_PER_CENTURY)
    .map(([form]) => form);
}

/** A century that quotes a noun only in the plural shows that plural. */
function listCenturySpellings(
  { lemma, partOfSpeech }: LexiconEntry,
  { century, quotations }: LittreCentury,
  lexicon: Lexicon,
): Spelling[] {
  let forms = listForms({ lemma, isVerb: partOfSpeech === 'verb' }, quotations, lexicon);
  if (forms.length === 0 && partOfSpeech === 'noun') {
    forms = listForms({ lemma: `${lemma}s`, isVerb: false }, quotations, lexicon);
  }
  return forms.map((form) => ({ ...describeCentury(century), form, source: 'littre' }));
}

/** Later sections are homonyms, which have their own history. */
function findFirstAttestation({ sections: [section] }: LexiconEntry): Spelling | null {
  const period = section?.attestation ? parseAttestation(section.attestation) : null;
  return section && period ? { ...period, form: null, source: section.source } : null;
}

/** Wiktionnaire's date opens the timeline, unless Littré quotes the word in or before its century. */
export function buildTimeline(
  entry: LexiconEntry,
  history: LittreCentury[],
  lexicon: Lexicon,
): Spelling[] {
  const spellings = history
    .flatMap((century) => listCenturySpellings(entry, century, lexicon))
    .sort((first, second) => first.year - second.year);
  const attestation = findFirstAttestation(entry);
  const isEarliest = attestation && attestation.year < (spellings[0]?.year ?? Infinity);
  return isEarliest ? [attestation, ...spellings] : spellings;
}
