import { ELEVATION_STEP_M, type Terrain } from '@/domain/reception/terrain';

import { calculateWorldSize } from '../geometry/map-camera';
import { unprojectPoint } from '../geometry/map-projection';
import type { MapViewport } from '../geometry/map-viewport';

/** Below this zoom, a cell is wider than most hills. */
export const MIN_CONTOUR_ZOOM = 10;
/** In screen points at a whole zoom level. */
const CELL_SIZE = 14;
const CONTOUR_INTERVAL_M = 100;

/** A position in screen points from the viewport's top left corner. */
interface Sample {
  x: number;
  y: number;
  /** The elevation in contour intervals. */
  level: number;
}

/** The grid is fixed in world coordinates, so that a pan does not change a contour's shape. */
function sampleTerrain(terrain: Terrain, { camera, width, height }: MapViewport): Sample[][] {
  const worldSize = calculateWorldSize(camera.zoom);
  const spacing = CELL_SIZE * 2 ** (camera.zoom - Math.round(camera.zoom));
  const left = camera.x * worldSize - width / 2;
  const top = camera.y * worldSize - height / 2;

  function listOffsets(start: number, length: number): number[] {
    return Array.from(
      { length: Math.ceil(length / spacing) + 2 },
      (_, index) => index * spacing - (start % spacing),
    );
  }

  const columns = listOffsets(left, width).map((x) => ({
    x,
    longitude: unprojectPoint({ x: (left + x) / worldSize, y: camera.y }).longitude,
  }));
  return listOffsets(top, height).map((y) => {
    const { latitude } = unprojectPoint({ x: camera.x, y: (top + y) / worldSize });
    return columns.map(({ x, longitude }) => {
      // Half a step keeps a plain at exactly a contour's elevation from being outlined.
      const elevationM = (terrain.getElevationM(latitude, longitude) ?? 0) + ELEVATION_STEP_M / 2;
      return { x, y, level: elevationM / CONTOUR_INTERVAL_M };
    });
  });
}

/** Marching squares: joins the points where each contour crosses the edges between `corners`. */
function traceCell(corners: readonly Sample[]): string {
  const levels = corners.map(({ level }) => level);
  const maxLevel = Math.max(...levels);
  let path = '';
  for (let level = Math.ceil(Math.min(...levels)); level <= maxLevel; level++) {
    let command = 'M';
    corners.forEach((start, index) => {
      const end = corners.at(index - 1) as Sample;
      if (start.level < level === end.level < level) return;
      const fraction = (level - start.level) / (end.level - start.level);
      const x = Math.round(start.x + (end.x - start.x) * fraction);
      const y = Math.round(start.y + (end.y - start.y) * fraction);
      path += `${command}${x} ${y}`;
      command = command === 'M' ? 'L' : 'M';
    });
  }
  return path;
}

/** SVG path data for the contour lines in `viewport`. */
export function createContourPath(terrain: Terrain, viewport: MapViewport): string {
  const rows = sampleTerrain(terrain, viewport);
  let path = '';
  rows.slice(1).forEach((lowerRow, rowIndex) => {
    const upperRow = rows[rowIndex] as Sample[];
    for (let column = 1; column < lowerRow.length; column++) {
      path += traceCell([
        upperRow[column - 1],
        upperRow[column],
        lowerRow[column],
        lowerRow[column - 1],
      ] as Sample[]);
    }
  });
  return path;
}
