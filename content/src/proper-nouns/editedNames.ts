import path from 'node:path';
import { z } from 'zod';
import { cleanText } from '@lutrin/lexicon';
import { readYamlLists } from '../edited/readYamlLists';
import type { ProperNoun } from '../lexicon/types';
import { createProperNoun } from './createProperNoun';
import { listShortNames } from './people/names';

const COMMON_FREQUENCY = 3.2;
const OTHER_FREQUENCY = 2.2;

const textSchema = z.string().trim().min(1);
const nameSchema = z.strictObject({
  lemma: textSchema,
  definition: textSchema,
  qualifier: textSchema.optional(),
  forms: z.array(textSchema).optional(),
  encyclopediaTitle: textSchema.optional(),
  frequency: z.number().min(0).max(7).optional(),
  isCommon: z.boolean().default(true),
});
const editedNameSchema = z.discriminatedUnion('kind', [
  nameSchema.extend({ kind: z.literal('person') }),
  nameSchema.extend({
    kind: z.enum(['city', 'country', 'region']),
    latitude: z.number().min(-90).max(90),
    longitude: z.number().min(-180).max(180),
    zoom: z.number().min(1).max(18),
  }),
]);

export function listEditedNames(textDirectory: string): ProperNoun[] {
  const directory = path.join(textDirectory, 'proper-nouns');
  return readYamlLists(directory, editedNameSchema, 'lemma').map((name) =>
    createProperNoun({
      ...name,
      source: 'lutrin',
      forms: [
        ...(name.kind === 'person'
          ? listShortNames(cleanText(name.lemma), name.definition, false)
          : []),
        ...(name.forms ?? []),
      ],
      frequency: name.frequency ?? (name.isCommon ? COMMON_FREQUENCY : OTHER_FREQUENCY),
      geoPlace:
        name.kind === 'person'
          ? null
          : { latitude: name.latitude, longitude: name.longitude, zoom: name.zoom },
    }),
  );
}
