import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { compactText, normalizeText } from '@lutrin/lexicon';
import { parse } from 'yaml';
import { z } from 'zod';
import { TEXT_DIRECTORY } from '../paths';

export interface Citation {
  author: string;
  work: string;
}

const authorSchema = z.strictObject({
  names: z.array(z.string()),
  titles: z.array(z.string()).default([]),
  aliases: z.record(z.string(), z.string()).default({}),
});
type Author = z.infer<typeof authorSchema>;

const AUTHORS_PATH = join(TEXT_DIRECTORY, 'littre/authors.yaml');
const COMMON_ALIASES = { 'Lett.': 'Correspondance', 'Oeuv.': 'Œuvres', 'Mém.': 'Mémoires' };
const LEADING_ORDINAL_PATTERN = /^\d+(?:er|re|e) /;
const LOCATOR_PATTERN =
  /(?:^|,| )(?:(?:[IVXLC]+|[vx])(?![\p{L}'])|\d|(?:t|p|ch|chap|liv|Liv|part|sc|édit|éd|art|préf|Préf)\.|dans [A-Z]{2}|acte [IV]).*|,.*/u;
const ARTICLES = new Set(['le', 'la', 'les', 'l']);

/** Returns the normalized words of `text`; an abbreviated one keeps its period. */
function splitWords(text: string): string[] {
  const words = normalizeText(text).match(/[a-z]+\.?/g) ?? [];
  return words.filter((word) => !ARTICLES.has(word));
}

function abbreviatesWord(abbreviation: string, word: string): boolean {
  return abbreviation.endsWith('.')
    ? word.startsWith(abbreviation.slice(0, -1))
    : abbreviation === word.replace('.', '');
}

function abbreviatesTitle(words: string[], title: string): boolean {
  let matchedCount = 0;
  for (const titleWord of splitWords(title)) {
    const word = words[matchedCount];
    if (word && abbreviatesWord(word, titleWord)) matchedCount += 1;
  }
  return matchedCount === words.length;
}

function findAlias(words: string[], aliases: Record<string, string>): string | undefined {
  return Object.entries(aliases).find(([alias]) => {
    const aliasWords = splitWords(alias);
    return (
      aliasWords.length > 0 &&
      aliasWords.every((aliasWord, index) => abbreviatesWord(aliasWord, words[index] ?? ''))
    );
  })?.[1];
}

function findWork({ titles, aliases }: Author, abbreviation: string): string | undefined {
  const words = splitWords(abbreviation);
  if (words.length === 0) return aliases['#'] ?? aliases['*'];
  // "Lett." alone is a letter, even for the author of the Lettres persanes.
  const commonWork = findAlias(words, COMMON_ALIASES);
  return (
    findAlias(words, aliases) ??
    (words.length === 1 ? commonWork : undefined) ??
    titles.find((title) => abbreviatesTitle(words, title)) ??
    commonWork ??
    aliases['*']
  );
}

export type CitationExpander = (author: string, reference: string) => Citation | null;

/** The expander returns null unless both the author and the work are known. */
export function createCitationExpander(): CitationExpander {
  const authors = z
    .record(z.string(), authorSchema)
    .parse(parse(readFileSync(AUTHORS_PATH, 'utf8')));
  const authorsByName = new Map(
    Object.entries(authors).flatMap(([fullName, author]) =>
      author.names.map((name) => [compactText(name), { fullName, author }] as const),
    ),
  );
  const citations = new Map<string, Citation | null>();
  return (name, reference) => {
    const abbreviation = reference
      .replace(LEADING_ORDINAL_PATTERN, '')
      .replace(LOCATOR_PATTERN, '');
    const cacheKey = `${name}|${abbreviation}`;
    if (!citations.has(cacheKey)) {
      const match = authorsByName.get(compactText(name));
      const work = match && reference ? findWork(match.author, abbreviation) : undefined;
      citations.set(cacheKey, match && work ? { author: match.fullName, work } : null);
    }
    return citations.get(cacheKey) ?? null;
  };
}
