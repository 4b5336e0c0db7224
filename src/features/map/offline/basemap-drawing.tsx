import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTerrain } from '@/features/common/reception/terrain-provider';

import { createAreaPath, createGridPath, createLinePath, loadBasemap } from './basemap';
import { createContourPath, MIN_CONTOUR_ZOOM } from './contours';
import type { MapViewport } from '../geometry/map-viewport';
import { useMapColors } from '../map-colors';

const MIN_ROAD_ZOOM = 5;
/** From this zoom a viewport may contain no feature, so a grid shows that the map is moving. */
const MIN_GRID_ZOOM = 11;

function InlandFeatures({ viewport }: { viewport: MapViewport }): ReactNode {
  const { contour, water, coast, grid, road, border } = useMapColors();
  const terrain = useTerrain();
  const { lakes, borders, highways, roads } = loadBasemap();
  const { zoom } = viewport.camera;
  const highwayWidth = (zoom - 1) * 0.3;
  return (
    <G fill="none" strokeLinejoin="round" strokeLinecap="round">
      {terrain && zoom >= MIN_CONTOUR_ZOOM && (
        <Path
          testID="contours"
          d={createContourPath(terrain, viewport)}
          stroke={contour}
          strokeWidth={0.8}
        />
      )}
      <Path d={createAreaPath(lakes, viewport)} fill={water} stroke={coast} strokeWidth={0.5} />
      {zoom >= MIN_GRID_ZOOM && <Path d={createGridPath(viewport)} stroke={grid} />}
      {zoom >= MIN_ROAD_ZOOM && (
        <Path d={createLinePath(roads, viewport)} stroke={road} strokeWidth={highwayWidth * 0.6} />
      )}
      <Path d={createLinePath(highways, viewport)} stroke={road} strokeWidth={highwayWidth} />
      <Path d={createLinePath(borders, viewport)} stroke={border} />
    </G>
  );
}

export interface BasemapDrawingProps {
  viewport: MapViewport;
  /** A backdrop is magnified, so it has only land and sea. */
  isBackdrop: boolean;
}

export function BasemapDrawing({ viewport, isBackdrop }: BasemapDrawingProps): ReactNode {
  const colors = useMapColors();
  const { width, height } = viewport;
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={colors.water} />
      <Path
        d={createAreaPath(loadBasemap().land, viewport)}
        fill={colors.land}
        stroke={isBackdrop ? 'none' : colors.coast}
        strokeLinejoin="round"
      />
      {!isBackdrop && <InlandFeatures viewport={viewport} />}
    </Svg>
  );
}
