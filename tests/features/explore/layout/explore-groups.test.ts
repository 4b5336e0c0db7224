import { calculateAngleDifferenceDeg } from '@/domain/geo/angle';
import { calculateBearingDeg } from '@/domain/geo/geodesy';
import { recommendTvSites } from '@/domain/reception/tv-recommendation';
import { buildSiteIndex } from '@/domain/sites/site-index';
import { groupExploreSites } from '@/features/explore/layout/explore-groups';

import { LOCALITIES } from '../../../../dev/localities';
import { bundledTerrain } from '../../../support/bundled-terrain';
import { loadFixtureDataset } from '../../../support/fixture-dataset';
import { CUSTOM_SITE, CUSTOM_TRANSMITTERS } from '../../../support/sample-records';
import { fixtureSiteIndex } from '../../../support/site-indexes';

function groupSites(siteIndex, { origin = LOCALITIES.Berwick, types = [] } = {}) {
  const tvRecommendations = recommendTvSites(siteIndex, origin, bundledTerrain);
  return groupExploreSites(siteIndex, { origin, types, radiusKm: 100, tvRecommendations }).groups;
}

/** The grouped ids of FM masts, each given as an offset from Berwick. */
function groupMastIds(masts) {
  const sites = masts.map(({ id, northDeg, eastDeg = 0, source = 'official' }) => ({
    ...CUSTOM_SITE,
    id,
    source,
    latitude: LOCALITIES.Berwick.latitude + northDeg,
    longitude: LOCALITIES.Berwick.longitude + eastDeg,
  }));
  const transmitters = masts.map(({ id, powerWatts = 1 }) => ({
    ...CUSTOM_TRANSMITTERS[0],
    siteId: id,
    powerWatts,
  }));
  return groupSites(buildSiteIndex(sites, transmitters)).map((group) =>
    group.masts.map(({ id }) => id),
  );
}

describe('grouping', () => {
  test('the most powerful of co-located masts leads their label', () => {
    expect(
      groupMastIds([
        { id: 'minor', northDeg: 0.2 },
        { id: 'major', northDeg: 0.21, powerWatts: 1000 },
      ]),
    ).toEqual([['major', 'minor']]);
  });

  test('masts on either side of north share a label', () => {
    expect(
      groupMastIds([
        { id: 'west', northDeg: 0.2, eastDeg: -0.002 },
        { id: 'east', northDeg: 0.21, eastDeg: 0.002 },
      ]),
    ).toEqual([['west', 'east']]);
  });

  test('masts on one bearing but 11 km apart have separate labels', () => {
    expect(
      groupMastIds([
        { id: 'near', northDeg: 0.1 },
        { id: 'far', northDeg: 0.2 },
      ]),
    ).toEqual([['near'], ['far']]);
  });

  test('a custom site on an official mast keeps its own label', () => {
    expect(
      groupMastIds([
        { id: 'official', northDeg: 0.2, powerWatts: 1000 },
        { id: 'custom', northDeg: 0.2, source: 'custom' },
      ]),
    ).toEqual([['custom'], ['official']]);
  });

  test("no mast in central Sydney is more than 3° from its label's stem", () => {
    const origin = LOCALITIES.Sydney;
    const errorsDeg = groupSites(fixtureSiteIndex, { origin }).flatMap(({ masts, bearingDeg }) =>
      masts.map((mast) =>
        Math.abs(calculateAngleDifferenceDeg(bearingDeg, calculateBearingDeg(origin, mast))),
      ),
    );
    expect(Math.max(...errorsDeg)).toBeLessThanOrEqual(3);
  });
});

describe('priority', () => {
  test('the best TV site comes first, then a custom site', () => {
    const { sites, transmitters } = loadFixtureDataset();
    const siteIndex = buildSiteIndex(
      [...sites, CUSTOM_SITE],
      [...transmitters, ...CUSTOM_TRANSMITTERS],
    );
    const groups = groupSites(siteIndex, { origin: LOCALITIES.Sydney });
    expect(groups.slice(0, 2)).toMatchObject([
      { site: { name: 'Gore Hill' }, isBestForTv: true },
      { site: { name: 'Hill test' }, isBestForTv: false },
    ]);
  });

  test('a powerful site comes before a nearer minor one', () => {
    expect(
      groupMastIds([
        { id: 'minor', northDeg: 0.1 },
        { id: 'major', northDeg: 0.5, powerWatts: 1000 },
      ]),
    ).toEqual([['major'], ['minor']]);
  });

  test('no site is best for TV while only radio is selected', () => {
    const groups = groupSites(fixtureSiteIndex, { types: ['FM'] });
    expect(new Set(groups.map(({ isBestForTv }) => isBestForTv))).toEqual(new Set([false]));
  });
});
