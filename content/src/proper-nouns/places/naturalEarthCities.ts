import fs from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import upperFirst from 'lodash/upperFirst';
import { formatOrigin, removeArticle } from '../grammar';
import { readTable } from '../readData';
import { COUNTRIES } from './countries';
import { isKnownCity, type CityFields } from './createCity';
import type { Subdivision } from './naturalEarthRegions';

type CityRow = Record<
  | 'NAME'
  | 'NAME_FR'
  | 'FEATURECLA'
  | 'ADM0NAME'
  | 'ADM1NAME'
  | 'ISO_A2'
  | 'LATITUDE'
  | 'LONGITUDE'
  | 'POP_MAX',
  string
>;

export const CITIES_FILE =
  'tools/515_extreme_distance_candidates/ne_10m_populated_places_modified_metadata.csv';
const MINIMUM_POPULATION = 8000;
/** Their towns come from the npm packages. */
const EXCLUDED_CODES = ['FR', 'BE', 'CH'];
const FEDERAL_CODES = ['US', 'CA'];
/** The source follows de facto control; these are the internationally recognized countries. */
const CODE_OVERRIDES: Record<string, string> = {
  Crimea: 'UA',
  Kosovo: 'XK',
  'Northern Cyprus': 'CY',
  Somaliland: 'SO',
};
/** Some French names are those of the surrounding district, or end with a disambiguation. */
const NAME_NOISE_PATTERN =
  /^(?:xian|district|comté|préfecture|kabupaten|ville) (?:de |d['’])| \(.*\)$/gi;
/** By the source's English name, where its French name is missing or outdated. */
const CITY_NAMES = readTable<Record<string, string>>('city-names');

function convertRow(row: CityRow, subdivisions: Subdivision[]): CityFields[] {
  const countryCode = CODE_OVERRIDES[row.ADM1NAME] ?? CODE_OVERRIDES[row.ADM0NAME] ?? row.ISO_A2;
  const country = COUNTRIES[countryCode];
  const name = CITY_NAMES[row.NAME] ?? upperFirst(row.NAME_FR.replace(NAME_NOISE_PATTERN, ''));
  if (!country || !name || EXCLUDED_CODES.includes(countryCode)) return [];
  const population = Math.max(1, Number(row.POP_MAX));
  const isCommon = isKnownCity(name, countryCode);
  const isSeat = row.FEATURECLA.includes('capital');
  const subdivision = subdivisions.find(
    (candidate) => candidate.countryCode === countryCode && candidate.sourceName === row.ADM1NAME,
  )?.name;
  const countryName = removeArticle(country.name);
  const location = FEDERAL_CODES.includes(countryCode) ? subdivision : countryName;
  if (!location || name === countryName) return [];
  if (population < MINIMUM_POPULATION && !isSeat && !isCommon) return [];
  const precision = location === countryName ? '' : ` (${location})`;
  return [
    {
      source: 'natural-earth',
      name,
      countryCode,
      location,
      definition: `Ville ${formatOrigin(country.name)}${precision}.`,
      population,
      latitude: Number(row.LATITUDE),
      longitude: Number(row.LONGITUDE),
      isCommon,
    },
  ];
}

/** Returns the cities, the most populous first. */
export function listWorldCities(directory: string, subdivisions: Subdivision[]): CityFields[] {
  const rows = parse<CityRow>(fs.readFileSync(path.join(directory, CITIES_FILE)), {
    columns: true,
  });
  const cities = rows
    .flatMap((row) => convertRow(row, subdivisions))
    .sort((first, second) => second.population - first.population);
  // Portland in Maine does not share the fame of Portland in Oregon.
  const seenNames = new Set<string>();
  return cities.map((city) => {
    const key = `${city.countryCode}|${city.name}`;
    const isCommon = city.isCommon && !seenNames.has(key);
    seenNames.add(key);
    return { ...city, isCommon, isAmbiguous: city.countryCode === 'US' && !isCommon };
  });
}
