import type { PropsWithChildren, ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { loadBasemap } from './basemap-assets';
import { useMapColors } from './map-colors';
import { createAreaPath, createGridPath, createLinePath } from '../../domain/basemap';
import type { MapViewport } from '../../domain/map-viewport';

const MIN_ROAD_ZOOM = 5;
/** From here a viewport may contain no feature, so a grid shows that the map is moving. */
const MIN_GRID_ZOOM = 11;

export interface DrawingProps {
  viewport: MapViewport;
}

/** Opaque land and sea, under `children`. Alone it is a magnified backdrop, with no outline. */
export function CoastDrawing({ viewport, children }: PropsWithChildren<DrawingProps>): ReactNode {
  const colors = useMapColors();
  const { width, height } = viewport;
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={colors.water} />
      <G fill="none" strokeLinejoin="round" strokeLinecap="round">
        <Path
          d={createAreaPath(loadBasemap().land, viewport)}
          fill={colors.land}
          stroke={children ? colors.coast : 'none'}
        />
        {children}
      </G>
    </Svg>
  );
}

export function BasemapDrawing({ viewport }: DrawingProps): ReactNode {
  const colors = useMapColors();
  const { lakes, borders, highways, roads } = loadBasemap();
  const { zoom } = viewport.camera;
  const highwayWidth = (zoom - 1) * 0.3;
  return (
    <CoastDrawing viewport={viewport}>
      <Path
        d={createAreaPath(lakes, viewport)}
        fill={colors.water}
        stroke={colors.coast}
        strokeWidth={0.5}
      />
      {zoom >= MIN_GRID_ZOOM && <Path d={createGridPath(viewport)} stroke={colors.grid} />}
      {zoom >= MIN_ROAD_ZOOM && (
        <Path
          d={createLinePath(roads, viewport)}
          stroke={colors.road}
          strokeWidth={highwayWidth * 0.6}
        />
      )}
      <Path
        d={createLinePath(highways, viewport)}
        stroke={colors.road}
        strokeWidth={highwayWidth}
      />
      <Path d={createLinePath(borders, viewport)} stroke={colors.border} />
    </CoastDrawing>
  );
}
