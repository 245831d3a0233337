import type { TextRange } from '@lutrin/lexicon';
import type { LexiconEntry } from '../lexicon/types';
import { type Citation, createCitationExpander } from '../littre/citations';
import { loadLittreArticles } from '../littre/matchEntries';
import type { StageContext } from '../pipeline/types';
import type { SourceName } from '../sources/types';
import { formatLittreQuotation } from './formatLittreQuotation';
import { parseReference } from './references';
import type { WordSplitter } from './words';

/** A quotation under the entry where its source puts it. */
export interface SourceQuotation {
  entry: LexiconEntry;
  text: string;
  highlight: TextRange | null;
  citation: Citation;
  source: SourceName;
}

export function* collectWiktionaryQuotations({
  lexicon,
}: StageContext): Generator<SourceQuotation> {
  for (const entry of lexicon.entries) {
    for (const { source, senses } of entry.sections) {
      const shownSenses = senses.filter((sense) => entry.isOffensive || !sense.isOffensive);
      for (const { text, highlight, reference } of shownSenses.flatMap((sense) => sense.examples)) {
        const citation = reference && parseReference(reference);
        if (citation) yield { entry, text, highlight, citation, source };
      }
    }
  }
}

export function* collectLittreQuotations(
  context: StageContext,
  splitWords: WordSplitter,
): Generator<SourceQuotation> {
  const expandCitation = createCitationExpander();
  for (const [entry, articles] of loadLittreArticles(context)) {
    for (const quotation of articles.flatMap((article) => article.quotations)) {
      const citation = expandCitation(quotation.author, quotation.reference);
      if (!citation) continue;
      const text = formatLittreQuotation(quotation.text, splitWords);
      yield { entry, text, highlight: null, citation, source: 'littre' };
    }
  }
}
