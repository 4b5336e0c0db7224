import { findSuccessorSite } from '@/domain/dataset/successor-site';
import { buildSiteIndex } from '@/domain/sites/site-index';

import { loadFixtureDataset } from '../../support/fixture-dataset';
import { changeSite, CUSTOM_TRANSMITTERS, REMOVED_SITE } from '../../support/sample-records';
import { fixtureSiteIndex } from '../../support/site-indexes';

const KM_PER_DEGREE = 111.195;

/** Each site is `distanceKm` north of `REMOVED_SITE`, and has one transmitter. */
function buildIndex(siteOptions) {
  return buildSiteIndex(
    siteOptions.map(({ id, distanceKm = 0, source = 'official' }) => ({
      ...REMOVED_SITE,
      id,
      source,
      latitude: REMOVED_SITE.latitude + distanceKm / KM_PER_DEGREE,
    })),
    siteOptions.map(({ id, type = 'DAB', frequencyValue = 202.928 }) => ({
      ...CUSTOM_TRANSMITTERS[0],
      id,
      siteId: id,
      type,
      frequencyValue,
    })),
  );
}

function findSuccessorId(...siteOptions) {
  const [removedSite] = buildIndex([{ id: 'removed' }]).sites;
  return findSuccessorSite(buildIndex(siteOptions), removedSite)?.id ?? null;
}

test('a renumbered site succeeds itself, rather than a neighbour on the same frequencies', () => {
  const { sites, transmitters } = changeSite(loadFixtureDataset(), 'acma-12013', { id: 'acma-1' });

  const successor = findSuccessorSite(
    buildSiteIndex(sites, transmitters),
    fixtureSiteIndex.siteById.get('acma-12013'),
  );

  expect(successor.id).toBe('acma-1');
});

test('the nearest candidate is the successor', () => {
  expect(findSuccessorId({ id: 'a', distanceKm: 0.5 }, { id: 'b', distanceKm: 0.2 })).toBe('b');
});

test('a nearer site without a common transmitter is skipped', () => {
  expect(findSuccessorId({ id: 'a', frequencyValue: 204.64 }, { id: 'b', distanceKm: 0.99 })).toBe(
    'b',
  );
});

test.each([
  ['beyond 1 km', { distanceKm: 1.01 }],
  ['on another frequency', { frequencyValue: 204.64 }],
  ['of another type', { type: 'DTV' }],
  ['that the user added', { source: 'custom' }],
])('a site %s is not a successor', (_description, options) => {
  expect(findSuccessorId({ id: 'a', ...options })).toBeNull();
});
