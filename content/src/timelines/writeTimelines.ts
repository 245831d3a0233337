import { loadLittreArticles } from '../littre/matchEntries';
import type { StageContext } from '../pipeline/types';
import { buildTimeline } from './buildTimeline';
import { formatLittreEtymology } from './littreEtymology';

function writeSpellings(context: StageContext): void {
  const { lexicon, writer } = context;
  const articlesByEntry = loadLittreArticles(context);
  for (const entry of lexicon.entries) {
    const history = articlesByEntry.get(entry)?.[0]?.history ?? [];
    buildTimeline(entry, history, lexicon).forEach(({ source, ...spelling }, position) =>
      writer.insertRow('spellings', {
        entry_key: entry.key,
        position,
        ...spelling,
        source_key: writer.getSourceKey(source),
      }),
    );
  }
}

function writeMissingEtymologies(context: StageContext): void {
  const { lexicon, writer } = context;
  const explainedKeys = new Set(
    writer.database.prepare('SELECT entry_key FROM etymologies').pluck().all(),
  );
  for (const [entry, [article, homonym]] of loadLittreArticles(context)) {
    if (explainedKeys.has(entry.key) || !article?.etymology || homonym) continue;
    const text = formatLittreEtymology(article.etymology, lexicon);
    if (!text) continue;
    writer.insertRow('etymologies', {
      entry_key: entry.key,
      position: 0,
      section: 1,
      text,
      source_key: writer.getSourceKey('littre'),
    });
  }
}

/** Runs after the stage that writes Wiktionnaire's etymologies. */
export function writeTimelines(context: StageContext): void {
  writeSpellings(context);
  writeMissingEtymologies(context);
}
