import { join } from 'node:path';
import type { PartOfSpeech } from '@lutrin/lexicon';
import { appendToGroup } from '../collections';
import type { Lexicon } from '../lexicon/Lexicon';
import type { LexiconEntry } from '../lexicon/types';
import type { StageContext } from '../pipeline/types';
import { findExamples } from './findExamples';
import { RELATION_HEADINGS } from './headings';
import { readTable, type TableGender, type TableRow } from './readTable';

interface Cooccurrence {
  heading: string;
  coWord: LexiconEntry;
  phrase: string;
  logLikelihood: number;
  exampleHash: string;
}

const TABLE_PATH = 'cooccurrences/cooccurrences.tsv.gz';
const MAX_ROWS_PER_HEADING = 400;
const RELATION_ORDER = Object.keys(RELATION_HEADINGS);

function findEntry(
  lexicon: Lexicon,
  lemma: string,
  partOfSpeech: PartOfSpeech,
  gender: TableGender,
): LexiconEntry | undefined {
  const otherGender = { m: 'feminine', f: 'masculine', '': undefined }[gender];
  return lexicon.findByLemma(lemma, partOfSpeech).find((entry) => entry.gender !== otherGender);
}

/** Lists each pair under both its words, in the order of the relations. */
function groupByEntry(rows: TableRow[], lexicon: Lexicon): Map<LexiconEntry, Cooccurrence[]> {
  const groups = new Map<LexiconEntry, Cooccurrence[]>();
  for (const relation of RELATION_ORDER) {
    for (const row of rows.filter((candidate) => candidate.relation === relation)) {
      const head = findEntry(lexicon, row.head, row.headCategory, row.headGender);
      const dependent = findEntry(
        lexicon,
        row.dependent,
        row.dependentCategory,
        row.dependentGender,
      );
      if (!head || !dependent || head.isOffensive || dependent.isOffensive) continue;
      const { phrase, exampleHash } = row;
      const pair = { phrase, exampleHash, logLikelihood: Number(row.logLikelihood) };
      const [headHeading, dependentHeading] = RELATION_HEADINGS[row.relation];
      appendToGroup(groups, head, { ...pair, heading: headHeading, coWord: dependent });
      appendToGroup(groups, dependent, { ...pair, heading: dependentHeading, coWord: head });
    }
  }
  return groups;
}

/** Groups by heading, strongest first. A phrase that two relations share keeps the stronger. */
function orderForDisplay(cooccurrences: Cooccurrence[]): Cooccurrence[] {
  const groups = new Map(
    cooccurrences.map(({ heading }): [string, Cooccurrence[]] => [heading, []]),
  );
  const phrases = new Set<string>();
  for (const item of cooccurrences.toSorted(
    (first, second) => second.logLikelihood - first.logLikelihood,
  )) {
    if (!phrases.has(item.phrase)) appendToGroup(groups, item.heading, item);
    phrases.add(item.phrase);
  }
  return [...groups.values()].flatMap((group) => group.slice(0, MAX_ROWS_PER_HEADING));
}

export function writeCooccurrences(context: StageContext): void {
  const { lexicon, writer, textDirectory } = context;
  const rows = readTable(join(textDirectory, TABLE_PATH));
  const examples = findExamples(new Set(rows.map((row) => row.exampleHash)), context);
  const groups = groupByEntry(rows, lexicon);
  for (const entry of lexicon.entries) {
    const cooccurrences = orderForDisplay(groups.get(entry) ?? []);
    const maxLogLikelihood = Math.max(...cooccurrences.map((item) => item.logLikelihood));
    cooccurrences.forEach(({ heading, coWord, phrase, logLikelihood, exampleHash }, position) => {
      const example = examples.get(exampleHash);
      writer.insertRow('cooccurrences', {
        entry_key: entry.key,
        position,
        heading_key: writer.internHeading(heading),
        co_word_key: coWord.key,
        phrase,
        // The scores of one entry span several orders of magnitude.
        strength: Math.round((100 * Math.log1p(logLikelihood)) / Math.log1p(maxLogLikelihood)),
        sentence_key: example ? writer.internSentence(example.text) : null,
        source_key: writer.getSourceKey(example?.source ?? 'lutrin'),
      });
    });
  }
}
