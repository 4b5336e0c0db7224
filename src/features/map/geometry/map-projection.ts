import type { Coordinates } from '@/domain/geo/geodesy';
import { RADIANS_PER_DEGREE } from '@/domain/geo/radians';

/** Web Mercator coordinates: (0, 0) is the world's north-west corner and (1, 1) its south-east. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** The latitude of the square world's edge. The poles project to infinity. */
const MAX_LATITUDE_DEG = 85.0511;

export function projectCoordinates({ latitude, longitude }: Coordinates): WorldPoint {
  const latitudeDeg = Math.max(-MAX_LATITUDE_DEG, Math.min(latitude, MAX_LATITUDE_DEG));
  return {
    x: 0.5 + longitude / 360,
    y: 0.5 - Math.atanh(Math.sin(latitudeDeg * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return {
    latitude: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    longitude: (x - 0.5) * 360,
  };
}
