import { calculateDistanceKm } from '@/domain/geo/geodesy';
import { recommendTvSites } from '@/domain/reception/tv-recommendation';
import { groupExploreSites } from '@/features/explore/layout/explore-groups';
import { layOutLabels } from '@/features/explore/layout/explore-layout';
import { isSameView, selectView } from '@/features/explore/layout/explore-view';
import { projectBearing } from '@/features/explore/layout/field-of-view';

import { LOCALITIES } from '../../../../dev/localities';
import { bundledTerrain } from '../../../support/bundled-terrain';
import { fixtureSiteIndex } from '../../../support/site-indexes';

const HEADINGS_DEG = Array.from({ length: 360 }, (_, headingDeg) => headingDeg);
const CITIES = { Sydney: LOCALITIES.Sydney, Melbourne: { latitude: -37.814, longitude: 144.963 } };

function createSpace(frameWidth, rowCount, fontScale = 1) {
  const fontSizes = { title: 15 * fontScale, distance: 13 * fontScale, badge: 11 * fontScale };
  return { frameWidth, rowCount, fontSizes };
}

function hasOverlap(layout, headingDeg, frameWidth) {
  const boxes = selectView(layout, headingDeg).labels.map(({ slot }) => {
    const left = projectBearing(slot.bearingDeg, headingDeg, frameWidth) - slot.width / 2;
    return { rowIndex: slot.rowIndex, left, right: left + slot.width };
  });
  return boxes.some((first, index) =>
    boxes
      .slice(index + 1)
      .some(
        (second) =>
          first.rowIndex === second.rowIndex &&
          first.left < second.right &&
          second.left < first.right,
      ),
  );
}

function getSortedIds(sites) {
  return sites.map(({ id }) => id).sort();
}

describe.each(Object.entries(CITIES))('central %s, all types at 100 km', (_, origin) => {
  const { groups } = groupExploreSites(fixtureSiteIndex, {
    origin,
    types: [],
    radiusKm: 100,
    tvRecommendations: recommendTvSites(fixtureSiteIndex, origin, bundledTerrain),
  });

  describe.each([
    [288, 4, 1],
    [390, 5, 1],
    [430, 5, 0.85],
    [390, 4, 2],
    [250, 1, 3],
  ])('%i points wide, with %i rows and a font scale of %d', (frameWidth, rowCount, fontScale) => {
    const layout = layOutLabels(groups, createSpace(frameWidth, rowCount, fontScale));

    test('no labels overlap at any heading', () => {
      expect(
        HEADINGS_DEG.filter((headingDeg) => hasOverlap(layout, headingDeg, frameWidth)),
      ).toEqual([]);
    });

    test('every site is labelled or counted exactly once at any heading', () => {
      const expectedIds = getSortedIds(
        fixtureSiteIndex.sites.filter((site) => calculateDistanceKm(origin, site) <= 100),
      );
      for (const headingDeg of HEADINGS_DEG) {
        const { labels, overflowSites, leftSites, rightSites } = selectView(layout, headingDeg);
        const labelledSites = labels.flatMap(({ group, isInView }) =>
          isInView ? group.masts : [],
        );
        expect(
          getSortedIds([...labelledSites, ...overflowSites, ...leftSites, ...rightSites]),
        ).toEqual(expectedIds);
      }
    });

    test('the best TV site is in the top row', () => {
      expect(layout.find(({ group }) => group.isBestForTv).slot.rowIndex).toBe(0);
    });

    test('at most 30 labels are mounted at any heading', () => {
      const labelCounts = HEADINGS_DEG.map(
        (headingDeg) => selectView(layout, headingDeg).labels.length,
      );
      expect(Math.max(...labelCounts)).toBeLessThanOrEqual(30);
    });
  });
});

function layOutBearings(bearingsDeg, rowCount) {
  const groups = bearingsDeg.map((bearingDeg) => {
    const site = { ...fixtureSiteIndex.sites[0], id: bearingDeg };
    return { site, masts: [site], bearingDeg, distanceKm: 10, isBestForTv: false };
  });
  return layOutLabels(groups, createSpace(390, rowCount));
}

test('labels on either side of north take different rows', () => {
  expect(layOutBearings([359, 1], 2).map(({ slot }) => slot.rowIndex)).toEqual([0, 1]);
});

test('the last group is counted when the rows are full', () => {
  expect(selectView(layOutBearings([10, 12, 11], 2), 0).overflowSites).toMatchObject([{ id: 11 }]);
});

test('each edge lists its sites from the smallest turn', () => {
  expect(selectView(layOutBearings([170, 40, 200, 320], 1), 0)).toMatchObject({
    leftSites: [{ id: 320 }, { id: 200 }],
    rightSites: [{ id: 40 }, { id: 170 }],
  });
});

test.each([
  ['stays in the frame', 0, 29, true],
  ['leaves the frame', 29, 31, false],
  ['is unmounted', 59, 61, false],
  ['passes behind the user', 179, 181, false],
])('isSameView when a label %s', (_, firstHeadingDeg, secondHeadingDeg, expected) => {
  expect(isSameView(layOutBearings([0], 1), firstHeadingDeg, secondHeadingDeg)).toBe(expected);
});
