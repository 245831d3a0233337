import clamp from 'lodash/clamp';
import round from 'lodash/round';
import type { GeoPlace } from '@lutrin/lexicon';

export type Point = Omit<GeoPlace, 'zoom'>;
/** West, south, east and north, in degrees. */
export type BoundingBox = [number, number, number, number];

/** The width of a phone's map at zoom 0. */
const DEGREES_AT_ZOOM_ZERO = 540;
const KILOMETERS_PER_DEGREE = 111;

function getLongitudeScale(latitude: number): number {
  return Math.cos((latitude * Math.PI) / 180);
}

/** In kilometers. Accurate for close points only. */
export function getDistance(first: Point, second: Point): number {
  const longitudeDelta = (first.longitude - second.longitude) * getLongitudeScale(first.latitude);
  return Math.hypot(first.latitude - second.latitude, longitudeDelta) * KILOMETERS_PER_DEGREE;
}

export function getBoundingBox(points: Point[]): BoundingBox {
  const latitudes = points.map(({ latitude }) => latitude);
  const longitudes = points.map(({ longitude }) => longitude);
  return [
    Math.min(...longitudes),
    Math.min(...latitudes),
    Math.max(...longitudes),
    Math.max(...latitudes),
  ];
}

/** Returns the closest view that shows the whole box. */
export function fitBoundingBox([west, south, east, north]: BoundingBox): GeoPlace {
  const latitude = (south + north) / 2;
  const span = Math.max(east - west, (north - south) / getLongitudeScale(latitude));
  return {
    latitude: round(latitude, 3),
    longitude: round((west + east) / 2, 3),
    zoom: clamp(Math.floor(Math.log2(DEGREES_AT_ZOOM_ZERO / span)), 2, 11),
  };
}
