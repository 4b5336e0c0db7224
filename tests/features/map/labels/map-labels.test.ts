import { loadLocalities } from '@/features/common/localities/bundled-localities';
import { createBounds, doBoundsOverlap, expandBounds } from '@/features/map/geometry/map-bounds';
import { calculateScreenOffset } from '@/features/map/geometry/map-camera';
import { AUSTRALIA_REGION, fitCameraToRegion } from '@/features/map/geometry/map-viewport';
import { placeMapLabels } from '@/features/map/labels/map-labels';
import { buildClusterIndex } from '@/features/map/markers/map-clusters';
import { calculateMarkerBounds } from '@/features/map/markers/map-markers';
import { createMapOverlay } from '@/features/map/markers/map-overlay';

import { LOCALITIES } from '../../../../dev/localities';
import { fixtureSiteIndex } from '../../../support/site-indexes';
import { createViewport, ZOOM_LEVELS } from '../geometry/map-viewports';

const CAPITALS = ['Sydney', 'Melbourne', 'Brisbane', 'Perth', 'Adelaide', 'Hobart', 'Darwin'];
const clusterIndex = buildClusterIndex(fixtureSiteIndex, []);
const mountDandenong = fixtureSiteIndex.siteById.get('acma-12013');

function layOutMap(viewport, options = {}) {
  const overlay = createMapOverlay(clusterIndex, viewport, options);
  return { ...overlay, ...viewport, labels: placeMapLabels(loadLocalities(), overlay, viewport) };
}

function layOutEveryZoom(localityName) {
  return ZOOM_LEVELS.map((zoom) => layOutMap(createViewport(LOCALITIES[localityName], zoom)));
}

/** The labels that are not cut off by the left or right edge. */
function listLabelTexts(viewport, options) {
  return layOutMap(viewport, options)
    .labels.filter(({ bounds }) => Math.max(-bounds.minX, bounds.maxX) <= viewport.width / 2)
    .map(({ text }) => text);
}

describe.each(Object.keys(LOCALITIES))('around %s', (localityName) => {
  test('no label covers a marker or another label', () => {
    const collisions = layOutEveryZoom(localityName).flatMap(({ labels, markers, camera }) => {
      const allBounds = [
        ...labels.map(({ bounds }) => bounds),
        ...markers.map((marker) => calculateMarkerBounds(marker, camera)),
      ];
      return labels.filter(({ bounds }) =>
        allBounds.some((other) => other !== bounds && doBoundsOverlap(other, bounds)),
      );
    });
    expect(collisions).toEqual([]);
  });

  test("a town's label adjoins its dot", () => {
    const detachedLabels = layOutEveryZoom(localityName).flatMap(({ labels, camera }) =>
      labels.filter(({ kind, hasDot, bounds, point }) => {
        const dotBounds = createBounds(calculateScreenOffset(camera, point), 4, 4);
        return kind === 'town' && hasDot && !doBoundsOverlap(expandBounds(bounds, 3), dotBounds);
      }),
    );
    expect(detachedLabels).toEqual([]);
  });
});

describe.each([320, 360, 375, 390, 412, 430])('the country view at %i points wide', (width) => {
  const viewport = { camera: fitCameraToRegion(AUSTRALIA_REGION, width), width, height: 750 };

  test('names every state and Northern Territory capital', () => {
    expect(listLabelTexts(viewport)).toEqual(expect.arrayContaining(CAPITALS));
  });

  test("names Melbourne under the user's dot and best TV site", () => {
    const position = LOCALITIES.Berwick;
    const options = { position, origin: position, bestTvSite: mountDandenong };
    expect(listLabelTexts(viewport, options)).toContain('Melbourne');
  });
});

test('a town that is indistinguishable from a larger one is not named', () => {
  expect(listLabelTexts(createViewport(LOCALITIES.Sydney, 3.5))).not.toContain('Wollongong');
});

test('at a regional zoom, a city is named and its suburbs are not', () => {
  const texts = listLabelTexts(createViewport(LOCALITIES.Berwick, 8));
  const names = ['Melbourne', 'Point Cook', 'Craigieburn', 'St Albans', 'Frankston East'];
  expect(names.filter((name) => texts.includes(name))).toEqual(['Melbourne']);
});

test('at a local zoom, suburbs are named', () => {
  expect(listLabelTexts(createViewport(LOCALITIES.Berwick, 11))).toContain('Berwick');
});

test('a pin is named at a regional zoom', () => {
  expect(layOutMap(createViewport(LOCALITIES.Berwick, 8)).labels).toContainEqual(
    expect.objectContaining({ kind: 'site', text: 'Frankston' }),
  );
});

test.each(ZOOM_LEVELS)('a chosen origin is named once at zoom %i', (zoom) => {
  const origin = loadLocalities().find(({ name }) => name === 'Echuca');
  const { labels } = layOutMap(createViewport(origin, zoom), { origin });
  const placeLabels = labels.filter(({ kind, text }) => kind !== 'site' && text === 'Echuca');
  expect(placeLabels).toMatchObject([{ kind: 'origin' }]);
});

test("a site's label does not cover a line that is far longer than the screen", () => {
  const options = { origin: LOCALITIES.Berwick, selectedSite: mountDandenong };
  const [siteLabel] = layOutMap(createViewport(mountDandenong, 15), options).labels;
  // Berwick is due south of Mount Dandenong.
  const lineBounds = { minX: -2, maxX: 2, minY: 0, maxY: 100 };
  expect(doBoundsOverlap(siteLabel.bounds, lineBounds)).toBe(false);
});

test("near the right edge, a selected site's label moves to a clear side that is on screen", () => {
  const selectedSite = fixtureSiteIndex.siteById.get('acma-150627');
  const centre = { ...selectedSite, longitude: selectedSite.longitude - 1 };
  expect(listLabelTexts(createViewport(centre, 8), { selectedSite })).toContain('Lord Howe Island');
});
