import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CameraButtons } from './camera-buttons';
import { CentreTvChip } from './centre-tv-chip';
import { ClusterSheet } from './cluster-sheet';
import { Crosshair } from './crosshair';
import { MapLayout } from './map-layout';
import { MapLegend } from './map-legend';
import { MapRenderer } from './map-renderer';
import { SiteCallout } from './site-callout';
import { useMapViewport } from './use-map-viewport';
import { useRequestedSite } from './use-requested-site';
import { useTileMap } from './use-tile-map';
import {
  calculateScreenOffset,
  panCamera,
  zoomOutToPoint,
  type MapCamera,
} from '../../domain/map-camera';
import {
  buildClusterIndex,
  findExpansionZoom,
  listClusterSites,
  type MapMarker,
} from '../../domain/map-clusters';
import { listMapMarkers } from '../../domain/map-markers';
import { projectCoordinates } from '../../domain/map-projection';
import type { IndexedSite } from '../../domain/site-index';
import type { MapRendererHandle } from '../dependencies/map-renderer-props';
import { usePosition } from '../location/location-provider';
import { openNewSiteEditor } from '../sites/site-routes';
import { useSite, useSiteIndex } from '../sites/sites-provider';

const SITE_ZOOM = 10;
const TOWN_ZOOM = 9;
/** In screen points. A pin this near the centre is clear of the search field and the TV chip. */
const TV_CHOICE_RADIUS = 88;
/** The strip along the bottom edge that holds the scale bar, or Google's logo. */
const FOOTER_HEIGHT = 32;
/** The height of the footer, the callout and the chip above it, at the default text size. */
const CALLOUT_CLEARANCE = 264;

export function MapScreen(): ReactNode {
  const { sites } = useSiteIndex();
  const position = usePosition();
  const { fontScale } = useWindowDimensions();
  const tileMap = useTileMap();
  const rendererRef = useRef<MapRendererHandle>(null);
  const { viewport, recordCamera, recordLayout, moveCamera } = useMapViewport(rendererRef);
  const [selectedSiteId, setSelectedSiteId] = useState<string>();
  const [coincidentSites, setCoincidentSites] = useState<IndexedSite[] | null>(null);
  const selectedSite = useSite(selectedSiteId) ?? null;
  const { camera } = viewport;
  // The height below the centre that stays visible with the callout open.
  const clearHeight = Math.max(0, viewport.height / 2 - CALLOUT_CLEARANCE * fontScale);
  const isLegendVisible = selectedSite === null || clearHeight > 0;

  const userPoint = useMemo(() => position && projectCoordinates(position), [position]);
  const selectedPoint = useMemo(
    () => selectedSite && projectCoordinates(selectedSite),
    [selectedSite],
  );
  const clusterIndex = useMemo(() => buildClusterIndex(sites), [sites]);
  const markers = useMemo(
    () => listMapMarkers(clusterIndex, viewport, selectedSite, userPoint),
    [clusterIndex, viewport, selectedSite, userPoint],
  );

  function showSite(site: IndexedSite): void {
    setSelectedSiteId(site.id);
    moveCamera({ ...projectCoordinates(site), zoom: Math.max(camera.zoom, SITE_ZOOM) });
  }

  /** Pans from `targetCamera` only as far as it takes to keep the pin above the callout. */
  function selectSite(site: IndexedSite, targetCamera: MapCamera = camera): void {
    setSelectedSiteId(site.id);
    const overlap = calculateScreenOffset(targetCamera, projectCoordinates(site)).y - clearHeight;
    if (overlap > 0) moveCamera(panCamera(targetCamera, { x: 0, y: -overlap }));
    else if (targetCamera !== camera) moveCamera(targetCamera);
  }

  /** Keeps the centre, which is the place that the choice applies to. */
  function selectTvChoice(site: IndexedSite): void {
    selectSite(site, zoomOutToPoint(camera, projectCoordinates(site), TV_CHOICE_RADIUS));
  }

  function clearSelection(): void {
    setSelectedSiteId(undefined);
  }

  function pressMarker(marker: MapMarker): void {
    if (marker.kind === 'site') return selectSite(marker.site);
    const zoom = findExpansionZoom(clusterIndex, marker, camera.zoom);
    if (zoom === null) setCoincidentSites(listClusterSites(clusterIndex, marker));
    else moveCamera({ ...marker.point, zoom });
  }

  useRequestedSite(showSite);

  const map = (
    <View onLayout={recordLayout} style={StyleSheet.absoluteFill}>
      <MapRenderer
        ref={rendererRef}
        tileMap={tileMap}
        viewport={viewport}
        markers={markers}
        userPoint={userPoint}
        selectedPoint={selectedPoint}
        onCameraChange={recordCamera}
        onMarkerPress={pressMarker}
        onBackgroundPress={clearSelection}
        onLongPress={openNewSiteEditor}
      />
      <Crosshair camera={camera} markerPoints={[userPoint, ...markers.map(({ point }) => point)]} />
    </View>
  );

  return (
    <MapLayout
      map={map}
      onSelectSite={showSite}
      onSelectTown={(town) => {
        clearSelection();
        moveCamera({ ...town.point, zoom: TOWN_ZOOM });
      }}
    >
      <CentreTvChip camera={camera} onSelectSite={selectTvChoice} />
      <View style={styles.footer}>
        <View style={styles.controls}>
          <View style={styles.legend}>
            {isLegendVisible && <MapLegend isOffline={!tileMap.isReady} />}
          </View>
          <CameraButtons camera={camera} userPoint={userPoint} onMove={moveCamera} />
        </View>
        {selectedSite && <SiteCallout site={selectedSite} onClose={clearSelection} />}
      </View>
      {coincidentSites && (
        <ClusterSheet
          sites={coincidentSites}
          onSelectSite={selectSite}
          onClose={() => setCoincidentSites(null)}
        />
      )}
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  footer: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: 8,
    paddingBottom: FOOTER_HEIGHT,
    pointerEvents: 'box-none',
  },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, pointerEvents: 'box-none' },
  legend: { flex: 1, pointerEvents: 'box-none' },
});
