import fs from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import compact from 'lodash/compact';
import { listFiles } from '../files';
import { createSection } from '../lexicon/sections';
import type { Gender, LexiconSense, Reading, WordLink } from '../lexicon/types';
import { cleanExample, dropTruncatedSentence } from './cleanProse';
import { selectEtymologies } from './etymologies';
import { translateTags } from './labels';
import { cleanIpa, parseHeadword, parseLink, parseSense } from './readingParts';

interface RawLink {
  w: string;
  s?: string;
  t?: string[];
}

interface RawReading {
  p: string;
  senses: { g: string; e?: string; t?: string[] }[];
  ipa?: string;
  gen?: string;
  et?: string;
  syn?: RawLink[];
  ant?: RawLink[];
}

interface RawEntry {
  w: string;
  entries: RawReading[];
}

const GENDERS: Record<string, Gender> = {
  masculine: 'masculine',
  feminine: 'feminine',
  'masculine-feminine': 'both',
};
const ETYMOLOGY_LENGTH_LIMIT = 400;
/** The footnotes that follow an etymology start with an arrow or a repeated call. */
const FOOTNOTES_PATTERN = /\s*(?:↑|(?<=\.) \^\(\[\d+\]\) ?:).*/s;

function formatHeadwordKey(lemma: string, category: string): string {
  return `${lemma}|${category}`;
}

function restoreEtymology(rawText: string): string {
  const text = rawText.replace(FOOTNOTES_PATTERN, '');
  return text.length >= ETYMOLOGY_LENGTH_LIMIT ? dropTruncatedSentence(text) : text;
}

function parseLinks(links: RawLink[] = [], senses: (LexiconSense | null)[]): WordLink[] {
  return links.map(({ w, s, t }) =>
    parseLink('synonyma', { word: w, hint: s, labels: translateTags(t) }, senses),
  );
}

function parseEntry(entry: RawEntry, knownHeadwords: Set<string>): Reading[] {
  const readings: Reading[] = [];
  for (const raw of entry.entries) {
    const parsed = parseHeadword(entry.w, raw.p, GENDERS[raw.gen ?? ''] ?? null);
    if (!parsed) continue;
    const { category, ...headword } = parsed;
    // Only the links of a repeated reading are kept, and cleaning its prose is slow.
    const isNew = !knownHeadwords.has(formatHeadwordKey(headword.lemma, category));
    const senses = raw.senses.map(({ g, e, t }) =>
      parseSense(g, translateTags(t), 0, e && isNew ? cleanExample(e) : []),
    );
    // The source repeats the first homonym's etymology on the others.
    const isFirstHomonym = !readings.some((other) => other.partOfSpeech === headword.partOfSpeech);
    readings.push({
      ...headword,
      ipa: cleanIpa(raw.ipa),
      inflections: [],
      variants: [],
      traditionalSpelling: null,
      frequencyBand: null,
      links: null,
      section: {
        ...createSection('synonyma', category, compact(senses)),
        etymologies:
          raw.et && isNew && isFirstHomonym
            ? selectEtymologies([restoreEtymology(raw.et)], headword.partOfSpeech, 1, false)
            : [],
        synonyms: parseLinks(raw.syn, senses),
        antonyms: parseLinks(raw.ant, senses),
      },
    });
  }
  return readings;
}

export function readSynonyma(directory: string, earlierReadings: Reading[]): Reading[] {
  const knownHeadwords = new Set(
    earlierReadings.map(({ lemma, section }) => formatHeadwordKey(lemma, section.category)),
  );
  return listFiles(path.join(directory, 'data/entries'), '.json.gz').flatMap((filePath) => {
    const shard = JSON.parse(gunzipSync(fs.readFileSync(filePath)).toString()) as Record<
      string,
      RawEntry
    >;
    return Object.values(shard).flatMap((entry) => parseEntry(entry, knownHeadwords));
  });
}
