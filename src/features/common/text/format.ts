import { normaliseAngleDeg } from '@/domain/geo/angle';
import type { Coordinates } from '@/domain/geo/geodesy';
import type { Transmitter } from '@/domain/sites/site';

const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');
const DIRECTION_NAMES = 'north north-east east south-east south south-west west north-west'.split(
  ' ',
);
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** `Intl.NumberFormat` calls into Java on Android, which is too slow for list rows. */
function groupThousands(decimalText: string): string {
  return decimalText.replace(/\d+/, (digits) => digits.replace(THOUSANDS_BOUNDARY, ','));
}

function getSectorName(sectorNames: readonly string[], bearingDeg: number): string {
  const sectorIndex = Math.round((normaliseAngleDeg(bearingDeg) / 360) * sectorNames.length);
  return sectorNames[sectorIndex % sectorNames.length] ?? '';
}

/** "50,000" */
export function formatNumber(value: number): string {
  return groupThousands(String(value));
}

/** "1 site", "2,015 sites" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "ABC, SBS and Seven" */
export function formatList(items: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** "Melbourne · 21.7 km". Absent details are left out. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** "21.7 km" */
export function formatDistance(distanceKm: number): string {
  return `${groupThousands(distanceKm.toFixed(1))} km`;
}

/** "347°", never "360°". */
export function formatDegrees(angleDeg: number): string {
  return `${normaliseAngleDeg(Math.round(angleDeg))}°`;
}

/** "NNW" */
export function formatCompassPoint(bearingDeg: number): string {
  return getSectorName(COMPASS_POINTS, bearingDeg);
}

/** "330° NNW" */
export function formatBearing(bearingDeg: number): string {
  return `${formatDegrees(bearingDeg)} ${formatCompassPoint(bearingDeg)}`;
}

/** "north-east" */
export function formatDirection(bearingDeg: number): string {
  return getSectorName(DIRECTION_NAMES, bearingDeg);
}

/** "702 kHz", "88.0 MHz", "191.625 MHz" (with a no-break space) */
export function formatFrequency({
  frequencyValue,
  frequencyUnit,
}: Pick<Transmitter, 'frequencyValue' | 'frequencyUnit'>): string {
  const needsDecimal = frequencyUnit === 'MHz' && Number.isInteger(frequencyValue);
  return `${needsDecimal ? frequencyValue.toFixed(1) : frequencyValue}\u00a0${frequencyUnit}`;
}

/** "250 W", "1.5 kW" (with a no-break space), or `null` for an unknown power. */
export function formatPower(powerWatts: number | null): string | null {
  if (powerWatts === null) return null;
  if (powerWatts < 1000) return `${powerWatts}\u00a0W`;
  return `${formatNumber(Math.round(powerWatts / 10) / 100)}\u00a0kW`;
}

/** "-37.83694, 145.34667", with an ASCII hyphen so that it pastes into other apps. */
export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}

/** "15 October 2026", from the date part of `isoDate`, with no time zone conversion. */
export function formatDate(isoDate: string): string {
  const date = new Date(isoDate.slice(0, 10));
  return `${date.getUTCDate()} ${MONTH_NAMES[date.getUTCMonth()]} ${date.getUTCFullYear()}`;
}
