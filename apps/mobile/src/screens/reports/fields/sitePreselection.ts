import type { Site } from '@toeboard/shared';
import type { Coordinates } from '../location/coordinates';

const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_KM = 6371;
/** Beyond this distance the user is off site, as at home, and the nearest site is only a guess. */
const MAX_SITE_DISTANCE_KM = 5;

/** The great-circle distance, by the haversine formula. */
function calculateDistanceKm(first: Coordinates, second: Coordinates): number {
  const firstLat = first.lat * RADIANS_PER_DEGREE;
  const secondLat = second.lat * RADIANS_PER_DEGREE;
  const lngDifference = (second.lng - first.lng) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((secondLat - firstLat) / 2) ** 2 +
    Math.cos(firstLat) * Math.cos(secondLat) * Math.sin(lngDifference / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

export function findNearestSite(sites: Site[], location: Coordinates): Site | undefined {
  return sites
    .filter((site) => site.active && calculateDistanceKm(location, site) <= MAX_SITE_DISTANCE_KM)
    .sort(
      (first, second) =>
        calculateDistanceKm(location, first) - calculateDistanceKm(location, second),
    )[0];
}

/** The site to preselect before there is a location: the last one used, or the only one. */
export function findDefaultSite(sites: Site[], lastSiteId: string | undefined): Site | undefined {
  const activeSites = sites.filter((site) => site.active);
  return activeSites.length === 1
    ? activeSites[0]
    : activeSites.find(({ id }) => id === lastSiteId);
}
