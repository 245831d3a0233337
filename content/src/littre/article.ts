import type { PartOfSpeech } from '@lutrin/lexicon';
import type { StarDictRecord } from './starDict';

export interface LittreQuotation {
  text: string;
  /** As Littré abbreviates them; the author is empty for an anonymous work. */
  author: string;
  reference: string;
}

export interface LittreCentury {
  century: number;
  quotations: string[];
}

export interface LittreArticle {
  headword: string;
  partOfSpeech: PartOfSpeech;
  /** Of a noun that has a single gender. */
  gender: 'masculine' | 'feminine' | null;
  quotations: LittreQuotation[];
  history: LittreCentury[];
  etymology: string | null;
}

const SECTION_TITLE_PATTERN = /<b><big>(.*?)<\/big><\/b>/;
const QUOTATION_PATTERN =
  /<span foreground="#0000CD">([^<]*)<\/span>, <span foreground="#B22222">([^<]*)<\/span>, <span foreground="#556B2F">([^<]*)<\/span>/g;
const CENTURY_PATTERN = /^ *([XVI]+)e s\./m;
const GRAMMAR_PATTERN =
  /(?<=^|[ )>])(s\. ?[mf]\.(?: (?:et|ou) )?|adj\.|v\. ?(?:a|n|réfl|impers)\.|adv\.|part\. passé|interj\.|prép\.|conj\.)/;
const PARTS_OF_SPEECH: [prefix: string, PartOfSpeech][] = [
  ['s.', 'noun'],
  ['adj', 'adjective'],
  ['v.', 'verb'],
  ['adv', 'adverb'],
  ['part', 'adjective'],
  ['interj', 'interjection'],
  ['prép', 'preposition'],
  ['conj', 'conjunction'],
];
const GENDERS: Record<string, LittreArticle['gender']> = {
  's.m.': 'masculine',
  's.f.': 'feminine',
};
export const CENTURY_NUMERALS =
  'I II III IV V VI VII VIII IX X XI XII XIII XIV XV XVI XVII XVIII XIX XX XXI'.split(' ');

/** The index lists a headword with and without its accents, feminine, pronoun and homonym number. */
function chooseHeadword(keys: string[]): string {
  const candidates = keys
    .filter((key) => !key.startsWith("S'") && !key.startsWith('SE '))
    .map((key) => key.replace(/(\.\d+|,.*| \(.*)$/, '').toLowerCase());
  return candidates.find((key) => /[à-ÿ]/.test(key)) ?? candidates[0] ?? '';
}

function splitSections(markup: string): { body: string; sections: Map<string, string> } {
  const [body = '', ...parts] = markup.split(SECTION_TITLE_PATTERN);
  const sections = new Map<string, string>();
  for (let index = 0; index < parts.length; index += 2) {
    const [title = '', text = ''] = parts.slice(index, index + 2);
    // The supplement repeats section titles for its additions and corrections.
    if (title.startsWith('SUPPLÉMENT')) break;
    sections.set(title, text);
  }
  return { body, sections };
}

/** Replaces "ID." and "ib." with the preceding quotation's author and reference. */
function parseQuotations(markup: string): LittreQuotation[] {
  const quotations: LittreQuotation[] = [];
  for (const [, text = '', author = '', reference = ''] of markup.matchAll(QUOTATION_PATTERN)) {
    const previous = quotations.at(-1);
    const fullAuthor = author === 'ID.' && previous ? previous.author : author;
    const isSameWork = /^ib\b/.test(reference) && previous?.author === fullAuthor;
    quotations.push({
      text,
      author: fullAuthor,
      reference: isSameWork ? previous.reference : reference,
    });
  }
  return quotations;
}

function parseHistory(markup: string): LittreCentury[] {
  const parts = markup.split(CENTURY_PATTERN).slice(1);
  const history: LittreCentury[] = [];
  for (let index = 0; index < parts.length; index += 2) {
    const [numeral = '', text = ''] = parts.slice(index, index + 2);
    const century = CENTURY_NUMERALS.indexOf(numeral) + 1;
    const quotations = parseQuotations(text).map((quotation) => quotation.text);
    if (century > 0 && quotations.length > 0) history.push({ century, quotations });
  }
  return history;
}

export function parseArticle({ keys, markup }: StarDictRecord): LittreArticle {
  const { body, sections } = splitSections(markup);
  const grammar = GRAMMAR_PATTERN.exec(body.slice(0, body.indexOf('</small>')))?.[0] ?? '';
  return {
    headword: chooseHeadword(keys),
    partOfSpeech: PARTS_OF_SPEECH.find(([prefix]) => grammar.startsWith(prefix))?.[1] ?? 'other',
    gender: GENDERS[grammar.replace(' ', '')] ?? null,
    quotations: parseQuotations(body),
    history: parseHistory(sections.get('HISTORIQUE') ?? ''),
    etymology: sections.get('ÉTYMOLOGIE')?.trim() ?? null,
  };
}
