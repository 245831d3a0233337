import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import { compactText } from '@lutrin/lexicon';
import type { ProperNoun } from '../../lexicon/types';
import { createProperNoun } from '../createProperNoun';
import { formatGenitive } from '../grammar';
import { readJson, readTable } from '../readData';
import { isKnownCity, type CityFields } from './createCity';
import { fitBoundingBox, getBoundingBox } from './geometry';
import type { Locality } from './geoNames';

interface Division {
  code: string;
  nom: string;
  /** Insee's article code. */
  typeLiaison: number;
  zone: string;
  chefLieu: string;
  region?: string;
}

interface Commune {
  code: string;
  nom: string;
  type: string;
  departement: string;
  population?: number;
}

export interface FrenchDivisions {
  regions: Division[];
  departments: Division[];
  districts: Division[];
  communes: Commune[];
}

const SOURCE = '@etalab/decoupage-administratif';
const ARTICLES = ['', '', 'le ', 'la ', 'les ', 'l’'];
/** GeoNames lists them as countries. */
const OVERSEAS_DEPARTMENTS: Record<string, string> = {
  GP: '971',
  MQ: '972',
  GF: '973',
  RE: '974',
  YT: '976',
};
const PARIS_CODE = '75';
const TOWN_POPULATION = 8000;
const VILLAGE_POPULATION = 3000;
const DOMINANT_POPULATION = 100_000;
const REGION_FREQUENCY = 3;
const DEPARTMENT_FREQUENCY = 2.4;
const NOTABLE_COMMUNES = readTable<Record<string, string[]>>('notable-communes');
/** On Wikipédia, these names alone are the titles of other articles. */
const AMBIGUOUS_NAMES = ['Orange', 'Sens', 'Cognac', 'Lens', 'Condom', 'Die', 'Eu', 'Corte'];

export function readFrenchDivisions(directory: string): FrenchDivisions {
  const readDivisions = (name: string): Division[] =>
    readJson<Division[]>(directory, `data/${name}.json`).filter(({ zone }) => zone !== 'com');
  return {
    regions: readDivisions('regions'),
    departments: readDivisions('departements'),
    districts: readDivisions('arrondissements'),
    communes: readJson<Commune[]>(directory, 'data/communes.json').filter(
      ({ type }) => type === 'commune-actuelle',
    ),
  };
}

function selectFrenchLocalities(localities: Locality[]): Locality[] {
  return localities.filter(({ country }) => country === 'FR' || country in OVERSEAS_DEPARTMENTS);
}

function describeCommune(commune: Commune, department: Division, france: FrenchDivisions): string {
  const region = france.regions.find(({ code }) => code === department.region);
  const genitive = formatGenitive(`${ARTICLES[department.typeLiaison] ?? ''}${department.nom}`);
  const noun = (commune.population ?? 0) < VILLAGE_POPULATION ? 'Commune' : 'Ville';
  if (department.zone !== 'metro') {
    const role = commune.code === department.chefLieu ? 'chef-lieu' : 'dans le département';
    return `${noun} de France, ${role} ${genitive} (outre-mer).`;
  }
  if (commune.code === region?.chefLieu && commune.code === department.chefLieu) {
    return `${noun} de France, chef-lieu de la région ${region.nom} et du département ${genitive}.`;
  }
  const isDistrictSeat = france.districts.some(({ chefLieu }) => chefLieu === commune.code);
  const otherRole = isDistrictSeat ? 'sous-préfecture du' : 'dans le';
  const role = commune.code === department.chefLieu ? 'chef-lieu du' : otherRole;
  return `${noun} de France, ${role} département ${genitive} (${region?.nom}).`;
}

export function listFrenchTowns(france: FrenchDivisions, localities: Locality[]): CityFields[] {
  const frenchLocalities = selectFrenchLocalities(localities);
  const localitiesByCode = groupBy(frenchLocalities, 'muniSub');
  const localitiesByName = groupBy(frenchLocalities, ({ name }) => compactText(name));
  const departments = keyBy(france.departments, 'code');
  const seatCodes = new Set(france.districts.map(({ chefLieu }) => chefLieu));
  const nameCounts = countBy(france.communes, 'nom');

  return france.communes.flatMap((commune) => {
    const { code, nom: name, population = 0 } = commune;
    const department = departments[commune.departement];
    const isSelected =
      population >= TOWN_POPULATION ||
      seatCodes.has(code) ||
      NOTABLE_COMMUNES[commune.departement]?.includes(name);
    if (!department || department.code === PARIS_CODE || !isSelected) return [];
    const locality =
      localitiesByName[compactText(name)]?.find(({ muniSub }) => muniSub === code) ??
      localitiesByCode[code]?.[0] ??
      localitiesByName[compactText(name)]?.find(
        ({ country, muniSub, adminCode }) =>
          OVERSEAS_DEPARTMENTS[country] === department.code ||
          (!muniSub && adminCode === department.region),
      );
    if (!locality) return [];
    const hasHomonym = (nameCounts[name] ?? 0) > 1 && population < DOMINANT_POPULATION;
    return {
      ...locality,
      source: SOURCE,
      name,
      countryCode: 'FR',
      location: department.nom,
      definition: describeCommune(commune, department, france),
      population,
      isCommon:
        code === department.chefLieu ||
        (isKnownCity(name, 'FR') && (!hasHomonym || population >= TOWN_POPULATION)),
      isAmbiguous: hasHomonym || AMBIGUOUS_NAMES.includes(name),
    };
  });
}

export function listFrenchRegions(france: FrenchDivisions, localities: Locality[]): ProperNoun[] {
  const communes = keyBy(france.communes, 'code');
  const regions = keyBy(france.regions, 'code');
  const localitiesByDepartment = groupBy(
    selectFrenchLocalities(localities),
    ({ country, muniSub }) => OVERSEAS_DEPARTMENTS[country] ?? communes[muniSub ?? '']?.departement,
  );
  const createDivision = (division: Division, description: string): ProperNoun => {
    const isRegion = division.region === undefined;
    const members = france.departments.filter(({ code, region }) =>
      isRegion ? region === division.code : code === division.code,
    );
    const points = members.flatMap(({ code }) => localitiesByDepartment[code] ?? []);
    const needsSuffix = !isRegion && division.zone === 'metro' && !/[-']/.test(division.nom);
    return createProperNoun({
      source: SOURCE,
      lemma: division.nom,
      kind: 'region',
      qualifier: isRegion ? 'région' : 'département',
      definition: `${description}. Chef-lieu : ${communes[division.chefLieu]?.nom}.`,
      frequency: isRegion ? REGION_FREQUENCY : DEPARTMENT_FREQUENCY,
      geoPlace: fitBoundingBox(getBoundingBox(points)),
      encyclopediaTitle: needsSuffix ? `${division.nom} (département)` : division.nom,
    });
  };

  return [
    ...france.regions
      .filter(({ zone }) => zone === 'metro')
      .map((region) => createDivision(region, 'Région administrative de France')),
    ...france.departments
      .filter(({ code }) => code !== PARIS_CODE)
      .map((department) =>
        createDivision(
          department,
          department.zone === 'metro'
            ? `Département français (${department.code}) de la région ${regions[department.region ?? '']?.nom}`
            : `Département et région d’outre-mer de la France (${department.code})`,
        ),
      ),
  ];
}
