import type { Coordinates } from './geodesy';

/** A box around the mainland and Tasmania. External territories such as Norfolk Island are outside. */
export function isInAustralia({ latitude, longitude }: Coordinates): boolean {
  return latitude >= -45 && latitude <= -9 && longitude >= 112 && longitude <= 155;
}

/** Whether negating the latitude would move `coordinates` into Australia. */
export function isMinusSignMissing({ latitude, longitude }: Coordinates): boolean {
  return isInAustralia({ latitude: -latitude, longitude });
}
