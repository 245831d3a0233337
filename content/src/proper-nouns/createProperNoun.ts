import { applyFrenchTypography, cleanText, type EntryKind, type GeoPlace } from '@lutrin/lexicon';
import { createSection, createSense } from '../lexicon/sections';
import type { ProperNoun } from '../lexicon/types';
import type { SourceName } from '../sources/types';

export interface ProperNounFields {
  source: SourceName;
  lemma: string;
  kind: EntryKind;
  definition: string;
  frequency: number;
  qualifier?: string | null;
  forms?: string[];
  isCommon?: boolean;
  geoPlace?: GeoPlace | null;
  /** Default: the lemma. */
  encyclopediaTitle?: string;
}

export function createProperNoun(fields: ProperNounFields): ProperNoun {
  const { source, lemma, kind, definition, qualifier, encyclopediaTitle = lemma } = fields;
  return {
    lemma: cleanText(lemma),
    qualifier: qualifier ? cleanText(qualifier) : null,
    kind,
    frequency: Math.round(fields.frequency * 100) / 100,
    isCommon: fields.isCommon ?? false,
    sections: [
      createSection(source, 'nom propre', [createSense(applyFrenchTypography(definition))]),
    ],
    forms: fields.forms ?? [],
    ipa: null,
    geoPlace: fields.geoPlace ?? null,
    // Wikipédia's titles have straight apostrophes.
    encyclopediaTitle: encyclopediaTitle.replaceAll('’', "'"),
  };
}
