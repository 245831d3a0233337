import clamp from 'lodash/clamp';
import type { ProperNoun } from '../../lexicon/types';
import type { SourceDirectories } from '../../sources/types';
import { createProperNoun } from '../createProperNoun';
import { removeArticle } from '../grammar';
import { readJson, readTable } from '../readData';

export interface CountryNames {
  /** With its article. */
  name: string;
  capital?: string;
  forms?: string[];
  title?: string;
}

interface WorldCountry {
  cca2: string;
  independent: boolean | null;
  subregion: string;
  latlng: [number, number];
  /** In km². */
  area: number;
}

export const COUNTRIES = readTable<Record<string, CountryNames>>('countries');

const SUBREGIONS: Record<string, string> = {
  'Australia and New Zealand': 'd’Océanie',
  Caribbean: 'des Antilles',
  'Central America': 'd’Amérique centrale',
  'Central Asia': 'd’Asie centrale',
  'Central Europe': 'd’Europe centrale',
  'Eastern Africa': 'd’Afrique de l’Est',
  'Eastern Asia': 'd’Asie de l’Est',
  'Eastern Europe': 'd’Europe de l’Est',
  Melanesia: 'd’Océanie, en Mélanésie',
  Micronesia: 'd’Océanie, dans le Pacifique Ouest',
  'Middle Africa': 'd’Afrique centrale',
  'North America': 'd’Amérique du Nord',
  'Northern Africa': 'd’Afrique du Nord',
  'Northern Europe': 'd’Europe du Nord',
  Polynesia: 'd’Océanie, en Polynésie',
  'South America': 'd’Amérique du Sud',
  'South-Eastern Asia': 'd’Asie du Sud-Est',
  'Southeast Europe': 'd’Europe du Sud-Est',
  'Southern Africa': 'd’Afrique australe',
  'Southern Asia': 'd’Asie du Sud',
  'Southern Europe': 'd’Europe du Sud',
  'Western Africa': 'd’Afrique de l’Ouest',
  'Western Asia': 'd’Asie occidentale',
  'Western Europe': 'd’Europe occidentale',
};
/** Where French usage differs from the source's statistical regions. */
const SUBREGION_OVERRIDES: Record<string, string> = {
  GB: 'Western Europe',
  IE: 'Western Europe',
  IR: 'Western Asia',
  ZM: 'Southern Africa',
  ZW: 'Southern Africa',
};
const PARTLY_RECOGNIZED_CODES = ['PS', 'TW', 'XK'];
const COUNTRY_FREQUENCY = 3.3;
const TERRITORY_FREQUENCY = 2.7;

function convertCountry(country: WorldCountry, names: CountryNames): ProperNoun {
  const { cca2, latlng, area } = country;
  const isPartlyRecognized = PARTLY_RECOGNIZED_CODES.includes(cca2);
  const isState = Boolean(country.independent) || isPartlyRecognized;
  const location = SUBREGIONS[SUBREGION_OVERRIDES[cca2] ?? country.subregion];
  const status = isPartlyRecognized ? ', reconnu par une partie des États' : '';
  const capital = names.capital ? ` Capitale : ${names.capital}.` : '';
  return createProperNoun({
    source: 'world-countries',
    lemma: removeArticle(names.name),
    kind: isState ? 'country' : 'region',
    qualifier: isState ? 'pays' : 'territoire',
    definition: `${isState ? 'Pays' : 'Territoire'} ${location}${status}.${capital}`,
    frequency: isState ? COUNTRY_FREQUENCY : TERRITORY_FREQUENCY,
    forms: names.forms,
    isCommon: isState,
    // The source rounds to whole degrees, so a closer zoom could miss a small island.
    geoPlace: {
      latitude: latlng[0],
      longitude: latlng[1],
      zoom: clamp(Math.round(14.8 - Math.log2(area) / 2), 2, area < 100 ? 11 : 8),
    },
    encyclopediaTitle: names.title,
  });
}

export function listCountries(sources: SourceDirectories): ProperNoun[] {
  const directory = sources['world-countries'];
  if (!directory) return [];
  return readJson<WorldCountry[]>(directory, 'countries.json').flatMap((country) => {
    const names = COUNTRIES[country.cca2];
    return names ? [convertCountry(country, names)] : [];
  });
}
