import { createBounds, doBoundsOverlap, type Bounds } from '../geometry/map-bounds';
import { calculateWorldSize } from '../geometry/map-camera';
import type { MapViewport } from '../geometry/map-viewport';

/** Basemap coordinates are world coordinates times this, rounded. One unit is under 40 m. */
export const BASEMAP_EXTENT = 2 ** 20;

/** A run of vertices and its bounds. Its last vertex is the next chunk's first. */
export interface BasemapChunk extends Bounds {
  /** Alternating x and y, relative to `minX` and `minY`. */
  offsets: number[];
}

/** One line or ring. */
export type BasemapShape = BasemapChunk[];

export type Basemap = Record<'land' | 'lakes' | 'borders' | 'highways' | 'roads', BasemapShape[]>;

/** An inline `require` evaluates its module on the first call, not at app launch. */
export function loadBasemap(): Basemap {
  return require('../../../../assets/data/basemap.json') as Basemap;
}

/** In screen points. A vertex nearer than this to the previous one is dropped. */
const SIMPLIFICATION_TOLERANCE = 2;
/** In screen points. It exceeds every stroke's width, so a clamped edge is never visible. */
const CLIP_MARGIN = 8;

interface Clip {
  /** In basemap units. */
  clipBounds: Bounds;
  /** Screen points per basemap unit. */
  scale: number;
}

function createClip({ camera, width, height }: MapViewport): Clip {
  const scale = calculateWorldSize(camera.zoom) / BASEMAP_EXTENT;
  const clipBounds = createBounds(
    { x: camera.x * BASEMAP_EXTENT, y: camera.y * BASEMAP_EXTENT },
    (width + 2 * CLIP_MARGIN) / scale,
    (height + 2 * CLIP_MARGIN) / scale,
  );
  return { clipBounds, scale };
}

/** One subpath, in screen points from the viewport's top left corner. */
function traceShape(shape: BasemapShape, { clipBounds, scale }: Clip): string {
  const clipWidth = (clipBounds.maxX - clipBounds.minX) * scale;
  const clipHeight = (clipBounds.maxY - clipBounds.minY) * scale;
  const lastChunk = shape.at(-1);
  const values: number[] = [];
  let previousX = Infinity;
  let previousY = Infinity;

  for (const chunk of shape) {
    const { offsets } = chunk;
    const originX = chunk.minX - clipBounds.minX;
    const originY = chunk.minY - clipBounds.minY;
    const lastIndex = offsets.length - 2;
    const isVisible = doBoundsOverlap(chunk, clipBounds);
    // A hidden chunk lies wholly beyond one edge. Replacing it with its two ends, clamped to that
    // edge, changes neither the fill nor the stroke inside the viewport.
    for (let index = 0; index <= lastIndex; index += isVisible ? 2 : lastIndex) {
      let x = (originX + (offsets[index] ?? 0)) * scale;
      let y = (originY + (offsets[index + 1] ?? 0)) * scale;
      if (!isVisible) {
        x = Math.max(0, Math.min(x, clipWidth));
        y = Math.max(0, Math.min(y, clipHeight));
      }
      const squaredDistance = (x - previousX) * (x - previousX) + (y - previousY) * (y - previousY);
      const isEnd = index === lastIndex && chunk === lastChunk;
      if (squaredDistance < SIMPLIFICATION_TOLERANCE * SIMPLIFICATION_TOLERANCE && !isEnd) continue;
      values.push(Math.round((x - CLIP_MARGIN) * 10) / 10, Math.round((y - CLIP_MARGIN) * 10) / 10);
      previousX = x;
      previousY = y;
    }
  }
  return `M${values.join(' ')}`;
}

/** SVG path data for `rings`. None is culled: one with no visible edge may enclose the viewport. */
export function createAreaPath(rings: readonly BasemapShape[], viewport: MapViewport): string {
  const clip = createClip(viewport);
  return rings.map((ring) => traceShape(ring, clip)).join('');
}

/** SVG path data for the visible parts of `lines`. */
export function createLinePath(lines: readonly BasemapShape[], viewport: MapViewport): string {
  const clip = createClip(viewport);
  return lines
    .filter((line) => line.some((chunk) => doBoundsOverlap(chunk, clip.clipBounds)))
    .map((line) => traceShape(line, clip))
    .join('');
}

/** SVG path data for a square grid in world coordinates, with 64 to 128 points per cell. */
export function createGridPath({ camera, width, height }: MapViewport): string {
  const worldSize = calculateWorldSize(camera.zoom);
  const spacing = 64 * 2 ** (camera.zoom % 1);
  const firstX = -((camera.x * worldSize - width / 2) % spacing);
  const firstY = -((camera.y * worldSize - height / 2) % spacing);
  let path = '';
  for (let x = firstX; x < width; x += spacing) path += `M${x.toFixed(1)} 0V${height}`;
  for (let y = firstY; y < height; y += spacing) path += `M0 ${y.toFixed(1)}H${width}`;
  return path;
}
