import Supercluster from 'supercluster';

import type { Bounds } from './map-bounds';
import { MAX_ZOOM, TILE_SIZE } from './map-camera';
import { projectCoordinates, unprojectPoint, type WorldPoint } from './map-projection';
import type { Site } from './site';
import type { IndexedSite } from './site-index';

const CLUSTER_RADIUS = 52;

type ClusterTree = Supercluster<{ site: IndexedSite }, object>;

/** Custom sites cluster only with each other, so an official cluster never absorbs their pins. */
export type ClusterIndex = Record<Site['source'], ClusterTree>;

interface MarkerBase {
  id: string;
  point: WorldPoint;
  /** Screen points to the right of `point`. It is 0 unless another marker would cover this one. */
  offsetX: number;
}

export interface SiteMarker extends MarkerBase {
  kind: 'site';
  site: IndexedSite;
  isSelected: boolean;
}

export interface ClusterMarker extends MarkerBase {
  kind: 'cluster';
  source: Site['source'];
  clusterId: number;
  siteCount: number;
}

export type MapMarker = SiteMarker | ClusterMarker;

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

export function buildClusterIndex(sites: readonly IndexedSite[]): ClusterIndex {
  return {
    official: buildClusterTree(sites.filter(({ source }) => source === 'official')),
    custom: buildClusterTree(sites.filter(({ source }) => source === 'custom')),
  };
}

export function createSiteMarker(site: IndexedSite): SiteMarker {
  const point = projectCoordinates(site);
  return { kind: 'site', id: site.id, point, offsetX: 0, site, isSelected: false };
}

/** The pins and clusters of one `source` inside `worldBounds`. */
export function queryClusterIndex(
  clusterIndex: ClusterIndex,
  source: Site['source'],
  worldBounds: Bounds,
  zoom: number,
): MapMarker[] {
  const southWest = unprojectPoint({ x: worldBounds.minX, y: worldBounds.maxY });
  const northEast = unprojectPoint({ x: worldBounds.maxX, y: worldBounds.minY });
  return clusterIndex[source]
    .getClusters(
      [southWest.longitude, southWest.latitude, northEast.longitude, northEast.latitude],
      zoom,
    )
    .map(({ geometry, properties }) => {
      if ('site' in properties) return createSiteMarker(properties.site);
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

/** Removes the pin of `site`, or subtracts `site` from the count of the cluster that contains it. */
export function excludeSite(
  clusterIndex: ClusterIndex,
  markers: readonly MapMarker[],
  site: IndexedSite,
): MapMarker[] {
  return markers
    .filter(({ id }) => id !== site.id)
    .map((marker) =>
      marker.kind === 'cluster' && listClusterSites(clusterIndex, marker).includes(site)
        ? { ...marker, id: `${marker.id}-remainder`, siteCount: marker.siteCount - 1 }
        : marker,
    );
}
