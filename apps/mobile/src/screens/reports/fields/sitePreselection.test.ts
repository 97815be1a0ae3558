import type { Site } from '@toeboard/shared';
import { describe, expect, it } from 'vitest';
import { findDefaultSite, findNearestSite } from './sitePreselection';

function buildSite(id: string, overrides: Partial<Site> = {}): Site {
  return { id, key: id, name: id, lat: 0, lng: 0, active: true, ...overrides };
}

describe('findNearestSite', () => {
  it('skips a retired site', () => {
    const sites = [buildSite('retired', { active: false }), buildSite('active', { lat: 0.01 })];

    expect(findNearestSite(sites, { lat: 0, lng: 0 })?.id).toBe('active');
  });

  it.each([
    ['4.4 km', 0.04, 'quarry'],
    ['5.6 km', 0.05, undefined],
  ])('at %s from the only site (latitude %f) returns %s', (_distance, lat, expectedId) => {
    expect(findNearestSite([buildSite('quarry')], { lat, lng: 0 })?.id).toBe(expectedId);
  });

  it('measures across the antimeridian', () => {
    const sites = [buildSite('far', { lng: 179.96 }), buildSite('near', { lng: -179.99 })];

    expect(findNearestSite(sites, { lat: 0, lng: 179.99 })?.id).toBe('near');
  });

  it('corrects for the shorter degree of longitude at high latitudes', () => {
    const sites = [buildSite('far', { lat: 70.01 }), buildSite('near', { lat: 70, lng: 0.02 })];

    expect(findNearestSite(sites, { lat: 70, lng: 0 })?.id).toBe('near');
  });
});

describe('findDefaultSite', () => {
  const retiredSite = buildSite('retired', { active: false });

  it('returns the only active site', () => {
    expect(findDefaultSite([retiredSite, buildSite('only')], undefined)?.id).toBe('only');
  });

  it('ignores a last used site that was retired', () => {
    const sites = [retiredSite, buildSite('first'), buildSite('second')];

    expect(findDefaultSite(sites, 'retired')).toBeUndefined();
  });
});
