import fs from 'node:fs';
import path from 'node:path';
import compact from 'lodash/compact';
import { cleanText, compactText } from '@lutrin/lexicon';
import type { TextRange } from '@lutrin/lexicon';
import { listFiles } from '../files';
import type { Gender, HeadwordLinks, LexiconSense, Reading, WordLink } from '../lexicon/types';
import type { SourceName } from '../sources/types';
import { cleanExample, cleanNote } from './cleanProse';
import { selectEtymologies } from './etymologies';
import { cleanIpa, parseHeadword, parseLink, parseSense } from './readingParts';
import type { Headword } from './readingParts';

type RawLink = [word: string, hint?: string, labels?: string[]];
type RawForm = [form: string, label?: string];

interface RawSense {
  d: string;
  r?: string[];
  p?: number;
  x?: [text: string, highlight?: TextRange | null, reference?: string][];
}

interface RawReading {
  nat: string;
  g?: string;
  api?: string;
  e?: number;
  at?: string;
  f?: RawForm[];
  syn?: RawLink[];
  ant?: RawLink[];
  par?: RawLink[];
  no?: string[];
  s: RawSense[];
  /** Set on a reading from a 19th-century slang list. */
  o?: unknown;
}

interface RawEntry extends Partial<
  Record<'loc' | 'prov' | 'der' | 'rel' | 'hyper' | 'hypo', RawLink[]>
> {
  m: string;
  b: number;
  et?: string[][];
  l: RawReading[];
}

const GENDERS: Record<string, Gender> = { m: 'masculine', f: 'feminine', mf: 'both' };
const INFLECTION_LABEL_PATTERN = /^(?:(?:masculin |féminin )?pluriel|féminin|singulier)$/;
const FORM_PATTERN = /^[\p{L}\d ’-]+$/u;

/** Equal for spellings that differ only by accents, separators or equivalent letters. */
function getSpellingKey(word: string): string {
  return compactText(word)
    .replace(/ph/g, 'f')
    .replace(/qu|k/g, 'c')
    .replace(/y/g, 'i')
    .replace(/h/g, '')
    .replace(/(.)\1/g, '$1');
}

/** The source's forms also hold counterparts ("femme" for "homme") and synonyms, which are left out. */
function parseForms(
  { lemma, partOfSpeech }: Headword,
  rawForms: RawForm[] = [],
): Pick<Reading, 'inflections' | 'variants' | 'traditionalSpelling'> {
  const forms = rawForms
    .map(([form, label = '']) => ({ form: cleanText(form), label }))
    .filter(({ form }) => FORM_PATTERN.test(form));
  const stem = lemma.slice(0, Math.max(2, lemma.length - 4));
  return {
    inflections: forms
      .filter(({ label }) => partOfSpeech !== 'verb' && INFLECTION_LABEL_PATTERN.test(label))
      .filter(
        ({ form, label }) =>
          label !== 'féminin' || partOfSpeech !== 'noun' || form.startsWith(stem),
      )
      .map(({ form }) => form),
    variants: forms
      .filter(
        ({ form, label }) =>
          label.startsWith('orthographe') ||
          (!label && getSpellingKey(form) === getSpellingKey(lemma)),
      )
      .map(({ form }) => form),
    traditionalSpelling:
      forms.find(({ label }) => label === 'orthographe traditionnelle')?.form ?? null,
  };
}

function parseLinks(
  source: SourceName,
  links: RawLink[] = [],
  senses?: (LexiconSense | null)[],
): WordLink[] {
  return links.map(([word, hint, labels]) => parseLink(source, { word, hint, labels }, senses));
}

function parseEntry(source: SourceName, entry: RawEntry): Reading[] {
  const links: HeadwordLinks = {
    expressions: parseLinks(source, entry.loc),
    proverbs: parseLinks(source, entry.prov),
    derived: parseLinks(source, entry.der),
    related: parseLinks(source, entry.rel),
    hypernyms: parseLinks(source, entry.hyper),
    hyponyms: parseLinks(source, entry.hypo),
  };
  const etymologyGroups = entry.et ?? [];
  const readings: Reading[] = [];
  for (const raw of entry.l) {
    const parsed = raw.o ? null : parseHeadword(entry.m, raw.nat, GENDERS[raw.g ?? ''] ?? null);
    if (!parsed) continue;
    const { category, ...headword } = parsed;
    const ordinal =
      readings.filter((other) => other.partOfSpeech === headword.partOfSpeech).length + 1;
    const senses = raw.s.map(({ d, r = [], p = 0, x = [] }) =>
      parseSense(
        d,
        r,
        Math.min(p, 1),
        x.flatMap((example) => cleanExample(...example)),
      ),
    );
    readings.push({
      ...headword,
      ...parseForms(parsed, raw.f),
      ipa: cleanIpa(raw.api),
      frequencyBand: entry.b,
      links,
      section: {
        source,
        category,
        senses: compact(senses),
        etymologies: selectEtymologies(
          etymologyGroups[raw.e ?? -1] ?? [],
          headword.partOfSpeech,
          ordinal,
          etymologyGroups.length > 1,
        ),
        attestation: raw.at && /\d|[IVX]+ᵉ/.test(raw.at) ? raw.at : null,
        synonyms: parseLinks(source, raw.syn, senses),
        antonyms: parseLinks(source, raw.ant, senses),
        paronyms: (raw.par ?? []).map(([word]) => cleanText(word)),
        notes: compact(raw.no?.map(cleanNote)),
      },
    });
  }
  return readings;
}

/** Reads `mot-juste` or `langue-verte`, which share a format. */
export function readMotJuste(source: SourceName, directory: string): Reading[] {
  return listFiles(path.join(directory, 'data/dico'), '.json').flatMap((filePath) => {
    const shard = JSON.parse(fs.readFileSync(filePath, 'utf8')) as { e: RawEntry[] };
    return shard.e.flatMap((entry) => parseEntry(source, entry));
  });
}
