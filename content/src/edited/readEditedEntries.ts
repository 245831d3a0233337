import path from 'node:path';
import { z } from 'zod';
import { applyFrenchTypography, cleanText } from '@lutrin/lexicon';
import type { PartOfSpeech } from '@lutrin/lexicon';
import { formatCategory, getWordKind } from '../lexicon/categories';
import { hasOffensiveLabel, REGISTER_ABBREVIATIONS } from '../lexicon/labels';
import type { EditedEntry, EditedLink, EditedSense, Gender } from '../lexicon/types';
import { readYamlLists } from './readYamlLists';

const CATEGORIES = {
  'n.m.': ['noun', 'masculine'],
  'n.f.': ['noun', 'feminine'],
  'n.': ['noun', 'both'],
  'adj.': ['adjective'],
  'v.': ['verb'],
  'adv.': ['adverb'],
  'art.': ['article'],
  'dét.': ['determiner'],
  'pron.': ['pronoun'],
  'prép.': ['preposition'],
  'conj.': ['conjunction'],
  'interj.': ['interjection'],
  'loc. nom.': ['noun'],
  'loc. verb.': ['verb'],
  'loc. adj.': ['adjective'],
  'loc. adv.': ['adverb'],
  'loc. prép.': ['preposition'],
  'loc. conj.': ['conjunction'],
  'loc.': ['phrase'],
  'prov.': ['proverb'],
} satisfies Record<string, [PartOfSpeech, Gender?]>;

function parseLink(text: string): EditedLink {
  const [, word = text, label = null] = /^(.+) \((.+)\)$/.exec(text) ?? [];
  return { word, label };
}

export const WORD_SCHEMA = z.string().trim().min(1).transform(cleanText);
export const PROSE_SCHEMA = z.string().trim().min(1).transform(applyFrenchTypography);

const LINKS_SCHEMA = z.array(
  WORD_SCHEMA.transform(parseLink).refine(
    ({ label }) => label === null || REGISTER_ABBREVIATIONS.includes(label),
    `Unknown register, expected one of: ${REGISTER_ABBREVIATIONS.join(', ')}`,
  ),
);

const SENSE_SCHEMA = z
  .strictObject({
    definition: PROSE_SCHEMA,
    example: PROSE_SCHEMA,
    labels: z.array(WORD_SCHEMA).default([]),
    synonyms: LINKS_SCHEMA.default([]),
    antonyms: LINKS_SCHEMA.default([]),
  })
  .transform(({ example, ...sense }): EditedSense => ({
    ...sense,
    depth: 0,
    isOffensive: hasOffensiveLabel(sense.labels),
    examples: [{ text: example, highlight: null, reference: null }],
  }));

const ENTRY_SCHEMA = z.strictObject({
  lemma: WORD_SCHEMA,
  category: z.enum(Object.keys(CATEGORIES) as (keyof typeof CATEGORIES)[]),
  etymology: PROSE_SCHEMA.optional(),
  forms: z.array(WORD_SCHEMA).default([]),
  senses: z.array(SENSE_SCHEMA).min(1),
  analogies: z.record(z.string(), LINKS_SCHEMA).default({}),
});

export function readEditedEntries(textDirectory: string): EditedEntry[] {
  return readYamlLists(path.join(textDirectory, 'entries'), ENTRY_SCHEMA, 'lemma').map((item) => {
    const { lemma, fileName, forms, senses } = item;
    const [partOfSpeech, gender = null]: [PartOfSpeech, (Gender | null)?] =
      CATEGORIES[item.category];
    const headword = {
      lemma,
      partOfSpeech,
      gender,
      kind: getWordKind(lemma, item.category.startsWith('loc.')),
    };
    // "ami" stands for both genders, but unlike "élève" it is not itself feminine.
    const hasDistinctFeminine = gender === 'both' && !lemma.endsWith('e');
    return {
      ...headword,
      fileName,
      forms,
      senses,
      category: formatCategory(hasDistinctFeminine ? { ...headword, gender: null } : headword),
      etymology: item.etymology ?? null,
      analogies: Object.entries(item.analogies).map(([theme, words]) => ({
        theme: applyFrenchTypography(theme),
        words,
      })),
    };
  });
}
