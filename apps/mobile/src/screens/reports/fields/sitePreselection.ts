import type { Site } from '@toeboard/shared';
import type { Coordinates } from '../location/coordinates';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** The haversine of the angle between two points, which increases with their distance. */
function calculateHaversine(first: Coordinates, second: Coordinates): number {
  const firstLat = first.lat * RADIANS_PER_DEGREE;
  const secondLat = second.lat * RADIANS_PER_DEGREE;
  const lngDifference = (second.lng - first.lng) * RADIANS_PER_DEGREE;
  return (
    Math.sin((secondLat - firstLat) / 2) ** 2 +
    Math.cos(firstLat) * Math.cos(secondLat) * Math.sin(lngDifference / 2) ** 2
  );
}

export function findNearestSite(sites: Site[], location: Coordinates): Site | undefined {
  return sites
    .filter((site) => site.active)
    .sort(
      (first, second) => calculateHaversine(location, first) - calculateHaversine(location, second),
    )[0];
}

/** The site to preselect before there is a location: the last one used, or the only one. */
export function findDefaultSite(sites: Site[], lastSiteId: string | undefined): Site | undefined {
  const activeSites = sites.filter((site) => site.active);
  return activeSites.length === 1
    ? activeSites[0]
    : activeSites.find(({ id }) => id === lastSiteId);
}
