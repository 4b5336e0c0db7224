import { buildSiteIndex } from '@/domain/sites/site-index';
import { doBoundsOverlap } from '@/features/map/geometry/map-bounds';
import { MAX_ZOOM, MIN_ZOOM } from '@/features/map/geometry/map-camera';
import { projectCoordinates } from '@/features/map/geometry/map-projection';
import {
  buildClusterIndex,
  findExpansionZoom,
  listClusterSites,
} from '@/features/map/markers/map-clusters';
import { calculateMarkerBounds } from '@/features/map/markers/map-markers';
import { createMapOverlay } from '@/features/map/markers/map-overlay';

import { LOCALITIES } from '../../../../dev/localities';
import { fixtureSiteIndex } from '../../../support/site-indexes';
import { createViewport, ZOOM_LEVELS } from '../geometry/map-viewports';

const { sites, siteById } = fixtureSiteIndex;
const clusterIndex = buildClusterIndex(fixtureSiteIndex, []);
const mountDandenong = siteById.get('acma-12013');
const coincidentSite = siteById.get('acma-10044210');
const isolatedSite = siteById.get('acma-150627');

function clusterSites(siteList) {
  return buildClusterIndex(buildSiteIndex(siteList, []), []);
}

function listMapMarkers(index, viewport, selectedSite, bestTvSite) {
  return createMapOverlay(index, viewport, { selectedSite, bestTvSite }).markers;
}

const tenfoldIndex = clusterSites(
  sites.flatMap((site) =>
    Array.from({ length: 10 }, (_, index) => ({
      ...site,
      id: `${site.id}-${index}`,
      latitude: site.latitude + 0.1 * index * Math.sin(index),
      longitude: site.longitude + 0.1 * index * Math.cos(index),
    })),
  ),
);

function buildIndexWithCustomCopy(site) {
  return clusterSites([...sites, { ...site, id: 'custom-1', source: 'custom' }]);
}

function doMarkersOverlap([first, second], { camera }) {
  return doBoundsOverlap(
    calculateMarkerBounds(first, camera),
    calculateMarkerBounds(second, camera),
  );
}

test.each([
  ['the dataset', clusterIndex, undefined],
  ['ten times the dataset', tenfoldIndex, undefined],
  ['ten times the dataset on a tablet', tenfoldIndex, { width: 1024, height: 1366 }],
])(
  "with %s, the markers, the user's dot and the origin's pin number at most 150",
  (_, index, size) => {
    const markerCounts = Object.values(LOCALITIES).flatMap((locality) =>
      ZOOM_LEVELS.map(
        (zoom) =>
          listMapMarkers(index, createViewport(locality, zoom, size), isolatedSite, mountDandenong)
            .length,
      ),
    );
    expect(Math.max(...markerCounts) + 2).toBeLessThanOrEqual(150);
  },
);

test.each([
  ['no highlight', undefined, undefined],
  ['a selection and a best TV site', coincidentSite, mountDandenong],
  ['the best TV site selected', mountDandenong, mountDandenong],
])(
  'with %s, the markers at the lowest zoom count every site once',
  (_, selectedSite, bestTvSite) => {
    const markers = listMapMarkers(
      clusterIndex,
      createViewport(LOCALITIES['Alice Springs'], MIN_ZOOM),
      selectedSite,
      bestTvSite,
    );
    expect(markers.reduce((total, { siteCount = 1 }) => total + siteCount, 0)).toBe(sites.length);
  },
);

test('at the highest zoom, every site has a pin or is listed by a cluster', () => {
  function listSelectableSites(marker) {
    if (marker.kind === 'site') return [marker.site];
    return findExpansionZoom(clusterIndex, marker, MAX_ZOOM) === null
      ? listClusterSites(clusterIndex, marker)
      : [];
  }
  const unreachableSites = sites.filter(
    (site) =>
      !listMapMarkers(clusterIndex, createViewport(site, MAX_ZOOM))
        .flatMap(listSelectableSites)
        .includes(site),
  );
  expect(unreachableSites).toEqual([]);
});

test('a cluster is gone at its expansion zoom', () => {
  const cluster = listMapMarkers(clusterIndex, createViewport(LOCALITIES.Sydney, 6)).find(
    ({ siteCount }) => siteCount > 20,
  );
  const camera = { ...cluster.point, zoom: findExpansionZoom(clusterIndex, cluster, 6) };
  expect(listMapMarkers(clusterIndex, { camera, width: 390, height: 760 })).not.toContainEqual(
    cluster,
  );
});

test('a selected site has a pin beside its cluster', () => {
  const viewport = createViewport(coincidentSite, 12);
  const markers = listMapMarkers(clusterIndex, viewport, coincidentSite);
  expect(markers).toMatchObject([
    { id: coincidentSite.id, highlight: 'selected' },
    { siteCount: 1 },
  ]);
  expect(doMarkersOverlap(markers, viewport)).toBe(false);
});

test("a cluster's id changes with its count, so that Google's map redraws it", () => {
  const viewport = createViewport(coincidentSite, 12);
  const [cluster] = listMapMarkers(clusterIndex, viewport);
  const [, remainder] = listMapMarkers(clusterIndex, viewport, coincidentSite);
  expect(remainder.id).not.toBe(cluster.id);
});

test('an official cluster does not absorb a custom site', () => {
  const markers = listMapMarkers(
    buildIndexWithCustomCopy(coincidentSite),
    createViewport(coincidentSite, MIN_ZOOM),
  );
  expect(markers.map(({ id }) => id)).toContain('custom-1');
});

test('a custom pin does not cover a coincident official pin at the highest zoom', () => {
  const viewport = createViewport(isolatedSite, MAX_ZOOM);
  const markers = listMapMarkers(buildIndexWithCustomCopy(isolatedSite), viewport);
  expect(doMarkersOverlap(markers, viewport)).toBe(false);
});

test("a cluster moves clear of the user's dot", () => {
  const viewport = createViewport(coincidentSite, 12);
  const { markers } = createMapOverlay(clusterIndex, viewport, { position: coincidentSite });
  expect(doMarkersOverlap(markers, viewport)).toBe(false);
});

test("a pin keeps its position under the user's dot", () => {
  const viewport = createViewport(isolatedSite, MAX_ZOOM);
  const { markers } = createMapOverlay(clusterIndex, viewport, { position: isolatedSite });
  expect(markers).toMatchObject([{ kind: 'user' }, { kind: 'site', offsetX: 0 }]);
});

test.each(ZOOM_LEVELS)('the best TV site has its own pin at zoom %i', (zoom) => {
  const markers = listMapMarkers(
    clusterIndex,
    createViewport(mountDandenong, zoom),
    undefined,
    mountDandenong,
  );
  expect(markers.filter(({ id }) => id === mountDandenong.id)).toMatchObject([
    { highlight: 'best-tv' },
  ]);
});

test('a cluster whose sites are all highlighted is removed', () => {
  const viewport = createViewport(coincidentSite, 12);
  const markers = listMapMarkers(
    clusterIndex,
    viewport,
    coincidentSite,
    siteById.get('acma-153596'),
  );
  expect(markers.map(({ kind }) => kind)).toEqual(['site', 'site']);
});

test('a pin has the first of its types that the filters select', () => {
  const viewport = createViewport(isolatedSite, 12);
  const transmitters = ['DTV', 'FM'].map((type) => ({ ...isolatedSite.transmitters[0], type }));
  const fmIndex = buildClusterIndex(buildSiteIndex([isolatedSite], transmitters), ['FM']);
  expect(listMapMarkers(fmIndex, viewport)).toMatchObject([{ type: 'FM' }]);
});

test.each([
  ['the best TV site', undefined, mountDandenong],
  ['the selected site', isolatedSite, isolatedSite],
])('the line joins a chosen origin to %s', (_, selectedSite, expectedSite) => {
  const origin = { name: 'Werribee', ...LOCALITIES.Werribee };
  const options = {
    origin,
    position: LOCALITIES.Berwick,
    bestTvSite: mountDandenong,
    selectedSite,
  };
  expect(createMapOverlay(clusterIndex, createViewport(origin, 8), options).line).toEqual({
    start: projectCoordinates(origin),
    end: projectCoordinates(expectedSite),
  });
});
