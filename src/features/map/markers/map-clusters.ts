import Supercluster from 'supercluster';

import type { Site, TypeFilter } from '@/domain/sites/site';
import type { IndexedSite, SiteIndex } from '@/domain/sites/site-index';
import { listSites } from '@/domain/sites/site-list';
import { createSiteTarget } from '@/domain/sites/site-target';

import type { ClusterMarker, PressableMarker, SiteMarker } from './map-markers';
import type { Bounds } from '../geometry/map-bounds';
import { MAX_ZOOM, TILE_SIZE } from '../geometry/map-camera';
import { projectCoordinates, unprojectPoint } from '../geometry/map-projection';

const CLUSTER_RADIUS = 52;

type ClusterTree = Supercluster<{ site: IndexedSite }, object>;

/** Custom sites cluster only with each other, so an official cluster never absorbs their pins. */
export interface ClusterIndex extends Record<Site['source'], ClusterTree> {
  typeFilters: readonly TypeFilter[];
}

function buildClusterTree(sites: readonly IndexedSite[]): ClusterTree {
  const tree: ClusterTree = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
    nodeSize: 16,
  });
  return tree.load(
    sites.map((site) => ({
      type: 'Feature',
      properties: { site },
      geometry: { type: 'Point', coordinates: [site.longitude, site.latitude] },
    })),
  );
}

export function buildClusterIndex(
  siteIndex: SiteIndex,
  typeFilters: readonly TypeFilter[],
): ClusterIndex {
  const { sites } = listSites(siteIndex, { types: typeFilters });
  return {
    official: buildClusterTree(sites.filter(({ source }) => source === 'official')),
    custom: buildClusterTree(sites.filter(({ source }) => source === 'custom')),
    typeFilters,
  };
}

export function createSiteMarker(
  site: IndexedSite,
  type: SiteMarker['type'],
  highlight: SiteMarker['highlight'],
): SiteMarker {
  const point = projectCoordinates(site);
  return { kind: 'site', id: site.id, point, offsetX: 0, site, type, highlight };
}

/** The pins and clusters of one `source` inside `worldBounds`. */
export function queryClusterIndex(
  clusterIndex: ClusterIndex,
  source: Site['source'],
  worldBounds: Bounds,
  zoom: number,
): PressableMarker[] {
  const southWest = unprojectPoint({ x: worldBounds.minX, y: worldBounds.maxY });
  const northEast = unprojectPoint({ x: worldBounds.maxX, y: worldBounds.minY });
  return clusterIndex[source]
    .getClusters(
      [southWest.longitude, southWest.latitude, northEast.longitude, northEast.latitude],
      zoom,
    )
    .map(({ geometry, properties }) => {
      if ('site' in properties) {
        const { type } = createSiteTarget(properties.site, clusterIndex.typeFilters);
        return createSiteMarker(properties.site, type, null);
      }
      const [longitude = 0, latitude = 0] = geometry.coordinates;
      return {
        kind: 'cluster',
        // A rebuilt index reuses `cluster_id` values for different clusters.
        id: `${source}-${properties.point_count}-${latitude}-${longitude}`,
        point: projectCoordinates({ latitude, longitude }),
        offsetX: 0,
        source,
        clusterId: properties.cluster_id,
        siteCount: properties.point_count,
      };
    });
}

/** The next zoom after `currentZoom` that splits `cluster`, or `null` if none does. */
export function findExpansionZoom(
  clusterIndex: ClusterIndex,
  { source, clusterId }: ClusterMarker,
  currentZoom: number,
): number | null {
  const zoom = Math.max(
    clusterIndex[source].getClusterExpansionZoom(clusterId),
    Math.floor(currentZoom) + 1,
  );
  return zoom <= MAX_ZOOM ? zoom : null;
}

export function listClusterSites(
  clusterIndex: ClusterIndex,
  { source, clusterId }: ClusterMarker,
): IndexedSite[] {
  return clusterIndex[source]
    .getLeaves(clusterId, Infinity)
    .map(({ properties }) => properties.site);
}

/** Removes the pins of `siteIds`, and subtracts them from the counts of their clusters. */
export function excludeSites(
  clusterIndex: ClusterIndex,
  markers: readonly PressableMarker[],
  siteIds: readonly string[],
): PressableMarker[] {
  return markers.flatMap((marker): PressableMarker[] => {
    if (marker.kind === 'site') return siteIds.includes(marker.id) ? [] : [marker];
    const siteCount = listClusterSites(clusterIndex, marker).filter(
      ({ id }) => !siteIds.includes(id),
    ).length;
    if (siteCount === marker.siteCount) return [marker];
    return siteCount === 0 ? [] : [{ ...marker, id: `${marker.id}-${siteCount}`, siteCount }];
  });
}
