import clamp from 'lodash/clamp';
import round from 'lodash/round';
import { cleanText } from '@lutrin/lexicon';
import type { ProperNoun } from '../../lexicon/types';
import type { SourceName } from '../../sources/types';
import { createProperNoun } from '../createProperNoun';
import { readTable } from '../readData';
import type { Point } from './geometry';

export interface CityFields extends Point {
  source: SourceName;
  name: string;
  countryCode: string;
  /** The department in France, the province in Canada, the state in the United States, otherwise the country. */
  location: string;
  definition: string;
  population: number;
  forms?: string[];
  isCommon?: boolean;
  /** Wikipédia's title needs the location. */
  isAmbiguous?: boolean;
}

const KNOWN_CITIES = readTable<Record<string, string[]>>('known-cities');
const FRANCOPHONE_CODES = ['FR', 'BE', 'CH', 'CA'];
const COMMON_BONUS = 0.8;
const FRANCOPHONE_BONUS = 0.4;

export function isKnownCity(name: string, countryCode: string): boolean {
  return KNOWN_CITIES[countryCode]?.some((known) => cleanText(known) === cleanText(name)) ?? false;
}

function getCityZoom(population: number): number {
  if (population >= 3_000_000) return 10;
  if (population >= 400_000) return 11;
  return population >= 30_000 ? 12 : 13;
}

/** Every city has a qualifier, so that a homonym added later does not change its id. */
export function createCity(city: CityFields): ProperNoun {
  const { name, location, population, countryCode, isCommon = false } = city;
  const qualifier = location === name ? 'ville' : location;
  return createProperNoun({
    ...city,
    lemma: name,
    kind: 'city',
    qualifier,
    frequency:
      clamp(Math.log10(population) * 0.4 - 0.7, 0.6, 2.2) +
      (isCommon ? COMMON_BONUS : 0) +
      (FRANCOPHONE_CODES.includes(countryCode) ? FRANCOPHONE_BONUS : 0),
    geoPlace: {
      latitude: round(city.latitude, 4),
      longitude: round(city.longitude, 4),
      zoom: getCityZoom(population),
    },
    encyclopediaTitle: city.isAmbiguous || location === name ? `${name} (${qualifier})` : name,
  });
}
