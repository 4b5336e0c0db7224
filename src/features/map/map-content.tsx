import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { Coordinates } from '@/domain/geo/geodesy';
import type { ChosenOrigin } from '@/domain/geo/origin';
import { TYPE_FILTERS, type TypeFilter } from '@/domain/sites/site';
import type { IndexedSite, SiteIndex } from '@/domain/sites/site-index';
import { createSiteTarget, type SiteTarget } from '@/domain/sites/site-target';
import {
  useLocationActions,
  useOrigin,
  usePosition,
} from '@/features/common/location/location-provider';
import { useTvRecommendations } from '@/features/common/reception/use-tv-recommendations';
import { openNewSiteEditor } from '@/features/common/routes/routes';
import { useSearchText } from '@/features/common/search/use-search-text';
import { SiteListSheet } from '@/features/common/sites/site-list-sheet';
import { TypeChips } from '@/features/common/sites/type-chips';
import { useSite } from '@/features/common/sites-store/sites-provider';
import { formatCount } from '@/features/common/text/format';
import { ChipRow } from '@/features/common/ui/controls/chip';

import { ButtonBar } from './controls/button-bar';
import { Crosshair } from './controls/crosshair';
import { SiteCallout } from './controls/site-callout';
import { TvChip } from './controls/tv-chip';
import { fitCameraToPoints } from './geometry/map-camera';
import { frameOriginAndSite, revealSite } from './geometry/map-framing';
import { projectCoordinates } from './geometry/map-projection';
import { CONTINENT_REGIONS, listOffshoreRegions } from './geometry/pan-regions';
import { MapLayout } from './map-layout';
import { MapRenderer } from './map-renderer';
import type { MapRendererHandle } from './map-renderer-props';
import { findExpansionZoom, listClusterSites } from './markers/map-clusters';
import { findMarkerAtPoint, type PressableMarker } from './markers/map-markers';
import { createMapOverlay } from './markers/map-overlay';
import { MapSearchField } from './search/map-search-field';
import { SearchResults } from './search/search-results';
import { useBackButton } from './use-back-button';
import { useClusterIndex } from './use-cluster-index';
import { useMapCamera } from './use-map-camera';
import { useMapSize } from './use-map-size';
import { useRequestedSite } from './use-requested-site';

const SITE_ZOOM = 10;

interface MapContentProps {
  siteIndex: SiteIndex;
  typeFilters: readonly TypeFilter[];
  onChangeTypeFilters: (typeFilters: TypeFilter[]) => void;
}

export function MapContent({
  siteIndex,
  typeFilters,
  onChangeTypeFilters,
}: MapContentProps): ReactNode {
  const origin = useOrigin();
  const position = usePosition();
  const { chooseOrigin } = useLocationActions();
  const recommendations = useTvRecommendations(origin);
  const { searchText, query, setSearchText } = useSearchText();
  const [selection, setSelection] = useState<SiteTarget | null>(null);
  const [coincidentSites, setCoincidentSites] = useState<IndexedSite[] | null>(null);
  const selectedSite = useSite(selection?.siteId);
  const clusterIndex = useClusterIndex(siteIndex, typeFilters);
  const rendererRef = useRef<MapRendererHandle>(null);
  const { size, pinAreas, recordLayout } = useMapSize();
  const siteRegions = listOffshoreRegions(siteIndex.sites);
  const panRegions = [
    ...CONTINENT_REGIONS,
    ...siteRegions,
    ...listOffshoreRegions([origin, position]),
  ];

  function clearSelection(): void {
    setSelection(null);
  }

  const {
    camera,
    isPanned,
    recordCamera,
    moveCamera,
    changeZoom,
    chooseCrosshairOrigin,
    requestFraming,
  } = useMapCamera(rendererRef, {
    size,
    pinArea: pinAreas.withoutCallout,
    panRegions,
    onFrame: clearSelection,
  });
  const viewport = { camera, ...size };
  const overlay =
    clusterIndex &&
    createMapOverlay(clusterIndex, viewport, {
      position,
      origin,
      bestTvSite: recommendations?.[0]?.site,
      selectedSite,
      selectedType: selection?.type,
    });

  function closeSearch(): void {
    Keyboard.dismiss();
    setSearchText('');
  }

  function selectOrigin(chosenOrigin: ChosenOrigin): void {
    closeSearch();
    chooseOrigin(chosenOrigin);
    requestFraming('origin');
  }

  function showSite(site: IndexedSite, target: SiteTarget): void {
    closeSearch();
    setSelection(target);
    const zoom = Math.max(camera.zoom, SITE_ZOOM);
    moveCamera(fitCameraToPoints([projectCoordinates(site)], pinAreas.withCallout, zoom));
  }

  function selectVisibleSite(site: IndexedSite, target: SiteTarget): void {
    setSelection(target);
    // A move to the same camera still cancels the one that Google's map starts on iOS.
    moveCamera(revealSite(camera, site, origin, pinAreas));
  }

  function selectTvChoice(site: IndexedSite): void {
    setSelection({ siteId: site.id, type: 'DTV' });
    const framedCamera = frameOriginAndSite(origin ?? site, site, pinAreas.withoutCallout);
    moveCamera(revealSite(framedCamera, site, origin, pinAreas));
  }

  function pressMarker(marker: PressableMarker): void {
    if (marker.kind === 'site') {
      const { id, site, type } = marker;
      selectVisibleSite(site, selection?.siteId === id ? selection : { siteId: id, type });
    } else if (clusterIndex) {
      const zoom = findExpansionZoom(clusterIndex, marker, camera.zoom);
      if (zoom === null) setCoincidentSites(listClusterSites(clusterIndex, marker));
      else moveCamera({ ...marker.point, zoom });
    }
  }

  function handleLongPress(coordinates: Coordinates): void {
    const marker =
      overlay && findMarkerAtPoint(overlay.markers, projectCoordinates(coordinates), camera);
    if (marker) pressMarker(marker);
    else openNewSiteEditor(coordinates);
  }

  const isSearching = query !== '';
  useRequestedSite(typeFilters, showSite);
  useBackButton(
    isSearching || selectedSite !== undefined,
    isSearching ? closeSearch : clearSelection,
  );

  const searchProps = { origin, typeFilters, onSelectSite: showSite, onSelectOrigin: selectOrigin };
  const areControlsVisible = !(selectedSite && pinAreas.isCompact);
  const isCrosshairVisible = isPanned && !selectedSite;
  return (
    <MapLayout
      onLayout={recordLayout}
      searchField={
        <MapSearchField value={searchText} onChangeText={setSearchText} {...searchProps} />
      }
      typeChips={
        (areControlsVisible || isSearching) && (
          <ChipRow>
            <TypeChips
              types={TYPE_FILTERS}
              selectedTypes={typeFilters}
              onChange={onChangeTypeFilters}
            />
          </ChipRow>
        )
      }
      searchResults={
        isSearching && (
          <SearchResults key={`${query} ${typeFilters}`} query={query} {...searchProps} />
        )
      }
      header={
        origin &&
        recommendations && (
          <TvChip origin={origin} recommendations={recommendations} onSelectSite={selectTvChoice} />
        )
      }
      footer={
        <>
          {areControlsVisible && (
            <ButtonBar
              zoom={camera.zoom}
              isCrosshairVisible={isCrosshairVisible}
              onZoom={(zoomChange) => changeZoom(zoomChange, selectedSite)}
              onCheckTv={chooseCrosshairOrigin}
              onRecentre={() => requestFraming('position')}
            />
          )}
          {selectedSite && selection && (
            <SiteCallout
              site={selectedSite}
              target={selection}
              maxHeight={pinAreas.maxCalloutHeight}
              origin={origin}
              onClose={clearSelection}
            />
          )}
        </>
      }
    >
      <MapRenderer
        ref={rendererRef}
        viewport={viewport}
        overlay={overlay}
        panRegions={panRegions}
        onCameraChange={recordCamera}
        onMarkerPress={pressMarker}
        onBackgroundPress={clearSelection}
        onLongPress={handleLongPress}
      />
      {isCrosshairVisible && <Crosshair />}
      {coincidentSites && (
        <SiteListSheet
          title={`${formatCount(coincidentSites.length, 'site')} at this spot`}
          sites={coincidentSites}
          typeFilters={typeFilters}
          origin={null}
          onSelect={(site) => selectVisibleSite(site, createSiteTarget(site, typeFilters))}
          onClose={() => setCoincidentSites(null)}
        />
      )}
    </MapLayout>
  );
}
