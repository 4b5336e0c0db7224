import type { Coordinates } from '@/domain/geo/geodesy';

/** Localities that each show a different kind of TV coverage. */
export const LOCALITIES = {
  Berwick: { latitude: -38.033, longitude: 145.35 },
  Sydney: { latitude: -33.87, longitude: 151.21 },
  Hobart: { latitude: -42.879, longitude: 147.329 },
  Maryborough: { latitude: -25.54, longitude: 152.7 },
  'Emu Park': { latitude: -23.257, longitude: 150.827 },
  Werribee: { latitude: -37.9, longitude: 144.66 },
  Winton: { latitude: -22.39, longitude: 143.04 },
  'Alice Springs': { latitude: -23.7, longitude: 133.88 },
  Gulgong: { latitude: -32.36, longitude: 149.53 },
  'Halls Gap': { latitude: -37.143, longitude: 142.528 },
  Gumeracha: { latitude: -34.824, longitude: 138.886 },
  Echuca: { latitude: -36.141, longitude: 144.752 },
  Nullarbor: { latitude: -31.45, longitude: 130.9 },
} satisfies Record<string, Coordinates>;
