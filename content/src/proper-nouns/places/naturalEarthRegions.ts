import lowerFirst from 'lodash/lowerFirst';
import upperFirst from 'lodash/upperFirst';
import type { GeoPlace } from '@lutrin/lexicon';
import type { ProperNoun } from '../../lexicon/types';
import { createProperNoun } from '../createProperNoun';
import { formatGenitive, removeArticle } from '../grammar';
import { readJson, readTable } from '../readData';
import { COUNTRIES } from './countries';
import { fitBoundingBox, type BoundingBox } from './geometry';

interface FeatureCollection<Properties> {
  features: { bbox: BoundingBox; properties: Properties }[];
}

interface SubdivisionProperties {
  name: string;
  name_fr: string;
  iso_a2: string;
  iso_3166_2: string;
  type_en: string | null;
  latitude: number;
  longitude: number;
}

export interface Subdivision {
  name: string;
  /** As the city table writes it. */
  sourceName: string;
  countryCode: string;
  noun: string;
  geoPlace: GeoPlace;
}

export const SUBDIVISIONS_FILE = 'geojson/ne_50m_admin_1_states_provinces.geojson';
export const SEAS_FILE = 'geojson/ne_10m_geography_marine_polys.geojson';
const COUNTRY_CODES = ['AU', 'BR', 'CA', 'CN', 'IN', 'US', 'ZA'];
const NOUNS: Record<string, string> = {
  State: 'État',
  Province: 'Province',
  Territory: 'Territoire',
  'Autonomous Region': 'Région autonome',
};
const NAME_OVERRIDES: Record<string, string> = {
  'CN-NX': 'Ningxia',
  'US-WA': 'État de Washington',
};
/** By French name: the source gives no description. */
const SEA_DEFINITIONS = readTable<Record<string, string>>('seas');
const NORTH_AMERICAN_FREQUENCY = 2.5;
const SUBDIVISION_FREQUENCY = 1.7;
const SEA_FREQUENCY = 2.4;
/** The box of a feature that crosses the antimeridian spans the globe. */
const MAXIMUM_BOX_WIDTH = 300;
const ANTIMERIDIAN_ZOOM = 3;

export function readSubdivisions(directory: string): Subdivision[] {
  const { features } = readJson<FeatureCollection<SubdivisionProperties>>(
    directory,
    SUBDIVISIONS_FILE,
  );
  return features.flatMap(({ bbox, properties }) => {
    const { iso_a2: countryCode, latitude, longitude } = properties;
    const noun = NOUNS[properties.type_en ?? ''];
    if (!noun || !COUNTRY_CODES.includes(countryCode)) return [];
    return {
      name: NAME_OVERRIDES[properties.iso_3166_2] ?? properties.name_fr,
      sourceName: properties.name,
      countryCode,
      noun,
      geoPlace:
        bbox[2] - bbox[0] > MAXIMUM_BOX_WIDTH
          ? { latitude, longitude, zoom: ANTIMERIDIAN_ZOOM }
          : fitBoundingBox(bbox),
    };
  });
}

export function convertSubdivision({ name, countryCode, noun, geoPlace }: Subdivision): ProperNoun {
  const countryName = COUNTRIES[countryCode]?.name ?? '';
  return createProperNoun({
    source: 'natural-earth',
    lemma: name,
    kind: 'region',
    qualifier: `${noun === 'État' ? noun : lowerFirst(noun)}, ${removeArticle(countryName)}`,
    definition: `${noun} ${formatGenitive(countryName)}.`,
    frequency: ['CA', 'US'].includes(countryCode)
      ? NORTH_AMERICAN_FREQUENCY
      : SUBDIVISION_FREQUENCY,
    geoPlace,
  });
}

export function listSeas(directory: string): ProperNoun[] {
  const { features } = readJson<FeatureCollection<{ name_fr: string | null }>>(
    directory,
    SEAS_FILE,
  );
  return features.flatMap(({ bbox, properties }) => {
    const name = (properties.name_fr ?? '').replace(/^Golfe /, 'golfe ');
    const definition = SEA_DEFINITIONS[name];
    if (!definition) return [];
    return createProperNoun({
      source: 'natural-earth',
      lemma: name,
      kind: 'region',
      qualifier: 'mer',
      definition: `${definition}.`,
      frequency: SEA_FREQUENCY,
      geoPlace: fitBoundingBox(bbox),
      encyclopediaTitle: upperFirst(name),
    });
  });
}
