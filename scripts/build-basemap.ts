import { readFileSync, writeFileSync } from 'node:fs';

import type { Position } from 'geojson';
import { merge, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { projectCoordinates } from '@/features/map/geometry/map-projection';
import {
  BASEMAP_EXTENT,
  type Basemap,
  type BasemapChunk,
  type BasemapShape,
} from '@/features/map/offline/basemap';

const OUTPUT_PATH = 'assets/data/basemap.json';
const SEGMENTS_PER_CHUNK = 48;

type Layer = GeometryCollection<{ type?: string }>;
type SourceTopology = Topology<Record<'states' | 'roads' | 'lakes', Layer>>;

function createChunk(positions: Position[]): BasemapChunk {
  const vertices = positions
    .map(([longitude = 0, latitude = 0]) => projectCoordinates({ latitude, longitude }))
    .map(({ x, y }) => ({ x: Math.round(x * BASEMAP_EXTENT), y: Math.round(y * BASEMAP_EXTENT) }));
  const minX = Math.min(...vertices.map(({ x }) => x));
  const minY = Math.min(...vertices.map(({ y }) => y));
  return {
    minX,
    minY,
    maxX: Math.max(...vertices.map(({ x }) => x)),
    maxY: Math.max(...vertices.map(({ y }) => y)),
    offsets: vertices.flatMap(({ x, y }) => [x - minX, y - minY]),
  };
}

function createShape(positions: Position[]): BasemapShape {
  const chunks: BasemapChunk[] = [];
  for (let index = 0; index < positions.length - 1; index += SEGMENTS_PER_CHUNK) {
    chunks.push(createChunk(positions.slice(index, index + SEGMENTS_PER_CHUNK + 1)));
  }
  return chunks;
}

function createOutlines(topology: SourceTopology, { geometries }: Layer): BasemapShape[] {
  const polygons = geometries.filter(
    (geometry) => geometry.type === 'Polygon' || geometry.type === 'MultiPolygon',
  );
  return merge(topology, polygons).coordinates.flat().map(createShape);
}

function isHighway({ properties }: Layer['geometries'][number]): boolean {
  return properties !== undefined && 'type' in properties && properties.type === 'Major Highway';
}

function createLines(topology: SourceTopology, geometries: Layer['geometries']): BasemapShape[] {
  return mesh(topology, { type: 'GeometryCollection', geometries }).coordinates.map(createShape);
}

function createBasemap(topology: SourceTopology): Basemap {
  const { states, roads, lakes } = topology.objects;
  return {
    land: createOutlines(topology, states),
    lakes: createOutlines(topology, lakes),
    borders: mesh(topology, states, (first, second) => first !== second).coordinates.map(
      createShape,
    ),
    highways: createLines(topology, roads.geometries.filter(isHighway)),
    roads: createLines(
      topology,
      roads.geometries.filter((road) => !isHighway(road)),
    ),
  };
}

function main(): void {
  const [topologyPath] = process.argv.slice(2);
  if (!topologyPath) {
    console.error('Usage: npm run basemap:build -- <australia.topojson>');
    process.exitCode = 1;
    return;
  }
  const basemap = createBasemap(JSON.parse(readFileSync(topologyPath, 'utf8')));
  const json = `${JSON.stringify(basemap)}\n`;
  writeFileSync(OUTPUT_PATH, json);
  console.log(`Wrote ${OUTPUT_PATH}: ${Buffer.byteLength(json)} bytes`);
}

main();
