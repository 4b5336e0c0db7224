import { createViewport, ZOOM_LEVELS } from './map-viewports';
import { LOCALITIES } from '../../dev/localities';
import { doBoundsOverlap } from '../../src/domain/map-bounds';
import { MAX_ZOOM, MIN_ZOOM } from '../../src/domain/map-camera';
import {
  buildClusterIndex,
  findExpansionZoom,
  listClusterSites,
} from '../../src/domain/map-clusters';
import { calculateMarkerBounds, listMapMarkers } from '../../src/domain/map-markers';
import { bundledSiteIndex } from '../support/site-indexes';

const { sites, siteById } = bundledSiteIndex;
const clusterIndex = buildClusterIndex(sites);
const coincidentSite = siteById.get('acma-10044210');
const isolatedSite = siteById.get('acma-150627');

const tenfoldIndex = buildClusterIndex(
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
  return buildClusterIndex([...sites, { ...site, id: 'custom-1', source: 'custom' }]);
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
])("with %s, the markers and the user's dot number at most 150", (_, index, size) => {
  const markerCounts = Object.values(LOCALITIES).flatMap((locality) =>
    ZOOM_LEVELS.map(
      (zoom) => listMapMarkers(index, createViewport(locality, zoom, size), isolatedSite).length,
    ),
  );
  expect(Math.max(...markerCounts) + 1).toBeLessThanOrEqual(150);
});

test.each([
  ['no selection', null],
  ['a selection', coincidentSite],
])('with %s, the markers at the lowest zoom count every site once', (_, selectedSite) => {
  const markers = listMapMarkers(
    clusterIndex,
    createViewport(LOCALITIES['Alice Springs'], MIN_ZOOM),
    selectedSite,
  );
  expect(markers.reduce((total, { siteCount = 1 }) => total + siteCount, 0)).toBe(sites.length);
});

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
  expect(markers).toMatchObject([{ id: coincidentSite.id, isSelected: true }, { siteCount: 1 }]);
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
