import { readFileSync, writeFileSync } from 'node:fs';

import { csvParse } from 'd3-dsv';
import type { Position } from 'geojson';
import { merge, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { z } from 'zod';

import {
  BASEMAP_EXTENT,
  type Basemap,
  type BasemapChunk,
  type BasemapShape,
} from '../src/domain/basemap';
import { projectCoordinates } from '../src/domain/map-projection';
import type { TownRow } from '../src/domain/town';

const SHAPES_PATH = 'assets/data/basemap.json';
const TOWNS_PATH = 'assets/data/basemap-towns.json';
const SEGMENTS_PER_CHUNK = 48;

type Layer = GeometryCollection<{ type?: string }>;
type SourceTopology = Topology<Record<'states' | 'roads' | 'lakes', Layer>>;

const numberCellSchema = z.string().min(1).pipe(z.coerce.number());
const townSchema = z.object({
  name: z.string().min(1),
  state: z.string(),
  latitude: numberCellSchema,
  longitude: numberCellSchema,
  population: numberCellSchema,
});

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

/** Largest first, which is the order of label placement. */
function createTownRows(csvText: string): TownRow[] {
  return csvParse(csvText)
    .map((row) => townSchema.parse(row))
    .sort((first, second) => second.population - first.population)
    .map((town) => [town.name, town.state, town.latitude, town.longitude, town.population]);
}

function writeAsset(outputPath: string, content: Basemap | TownRow[]): void {
  const json = `${JSON.stringify(content)}\n`;
  writeFileSync(outputPath, json);
  console.log(`Wrote ${outputPath}: ${Buffer.byteLength(json)} bytes`);
}

function main(): void {
  const [topologyPath, townsPath] = process.argv.slice(2);
  if (!topologyPath || !townsPath) {
    console.error('Usage: npm run basemap:build -- <australia.topojson> <towns.csv>');
    process.exitCode = 1;
    return;
  }
  const basemap = createBasemap(JSON.parse(readFileSync(topologyPath, 'utf8')));
  const townRows = createTownRows(readFileSync(townsPath, 'utf8'));
  writeAsset(SHAPES_PATH, basemap);
  writeAsset(TOWNS_PATH, townRows);
}

main();
