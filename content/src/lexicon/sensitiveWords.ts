import fs from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import { TEXT_DIRECTORY } from '../paths';
import { listSenses } from './sections';
import type { EntryIdentity, MergedEntry } from './types';

const WORD_LIST_SCHEMA = z.string().transform((text) => text.split(' '));
const WORD_LISTS = z
  .object({ blocked: WORD_LIST_SCHEMA, groups: WORD_LIST_SCHEMA, group_nouns: WORD_LIST_SCHEMA })
  .parse(
    parse(fs.readFileSync(path.join(TEXT_DIRECTORY, 'cooccurrences/data/sensitive.yaml'), 'utf8')),
  );
const GROUP_NOUNS = new Set([...WORD_LISTS.groups, ...WORD_LISTS.group_nouns]);

/** Slurs, obscenities and the names of groups of people. */
export const SENSITIVE_LEMMAS = new Set([...WORD_LISTS.blocked, ...WORD_LISTS.groups]);

/** Slurs and obscenities that offend in any sense, although some senses carry no label. */
export const OFFENSIVE_WORD_PATTERN =
  /(?:^|[ ’-])(?:[Nn]ègres?|[Nn]égresses?|négros?|négrillon(?:ne)?s?|bougnoul\p{L}*|bicots?|youpin\p{L}*|youtres?|chinetoques?|niakoués?|bamboulas?|moricaude?s?|pédés?|tarlouzes?|tantouzes?|gouines?|putes?|putains?|salopes?|encul\p{L}+|couilles?|merdes?|chier|niquer|branler|connards?|connasses?)(?!\p{L})/u;

/** The quotations of such a noun mostly carry the stereotypes of their time. */
export function isGroupNoun({ lemma, partOfSpeech }: EntryIdentity): boolean {
  return partOfSpeech === 'noun' && GROUP_NOUNS.has(lemma.toLowerCase());
}

/** Keeps slurs out of the examples of neutral senses, and quotations out of a group's noun. */
export function dropOffensiveExamples(entry: MergedEntry): void {
  if (OFFENSIVE_WORD_PATTERN.test(entry.lemma)) return;
  for (const sense of listSenses(entry)) {
    if (sense.isOffensive) continue;
    sense.examples = sense.examples.filter(
      ({ text, reference }) =>
        !OFFENSIVE_WORD_PATTERN.test(text) && !(reference !== null && isGroupNoun(entry)),
    );
  }
}
