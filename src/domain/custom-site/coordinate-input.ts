import type { Coordinates } from '@/domain/geo/geodesy';

import { readDegrees, type Axis } from './degrees-input';
import { findLinkPoint, isLink } from './map-link';
import { normaliseNumericText, type InputResult } from './text-input';

export type CoordinateTexts = Record<Axis, string>;

const PAIR_LABEL = /^(?:GPS|LOCATION|CO-?ORD(?:INATE)?S|LAT(?:ITUDE)?[/, ]+LO?NG?(?:ITUDE)?)[: ]+/;
/** Brackets around a pair, the comma left when half of one is copied, and a sentence's full stop. */
const ENCLOSING_PUNCTUATION = /^(?:[([@] ?|, )| ?[)\],.]$/g;
/** The "S" of "36.73S146.96E". */
const UNSPACED_HEMISPHERE = /([\d°'"][NS])(?=\d)/;
const PAIR_SEPARATOR = / ?[,;/] ?| /g;
const HEMISPHERE = /(^|[^A-Z])([NSEW]|NORTH|SOUTH|EAST|WEST)([^A-Z]|$)/;
/** Each occurs at most once in a coordinate, so two occurrences show two coordinates. */
const COORDINATE_MARKERS = [HEMISPHERE, /°/, /\d\.\d/];
/** "151, 21" may have a decimal comma, and "34 75" mistyped minutes. "-34, 151" is a pair. */
const MISTYPED_SINGLE_COORDINATE = /^[+-]?(\d+,\d+|(\d+,|[\d.]+°?) \d\d?(\.\d+)?)$/;
/** Trying every split takes quadratic time, which a pasted page of text would make noticeable. */
const MAX_PAIR_LENGTH = 200;
/** About one metre. */
const DECIMAL_PLACES = 5;

function normaliseCoordinateText(text: string): string {
  return normaliseNumericText(text)
    .replace(PAIR_LABEL, '')
    .replace(ENCLOSING_PUNCTUATION, '')
    .replace(UNSPACED_HEMISPHERE, '$1 ');
}

function isValidDegrees(text: string, axis: Axis): boolean {
  return readDegrees(text, axis).error === undefined;
}

function isValidPair({ latitude, longitude }: CoordinateTexts): boolean {
  return isValidDegrees(latitude, 'latitude') && isValidDegrees(longitude, 'longitude');
}

function countNumbers(text: string): number {
  return text.match(/\d[\d.,]*/g)?.length ?? 0;
}

/** Without this check, the mistyped longitude "151 12 36 S" would split into a valid pair. */
function haveSameNotation([firstText, secondText]: [string, string]): boolean {
  if (COORDINATE_MARKERS.some((marker) => marker.test(firstText) && marker.test(secondText))) {
    return true;
  }
  return (
    countNumbers(firstText) === countNumbers(secondText) &&
    HEMISPHERE.test(firstText) === HEMISPHERE.test(secondText)
  );
}

function listSplits(text: string): [string, string][] {
  if (isLink(text)) {
    const point = findLinkPoint(text);
    return point ? [point] : [];
  }
  if (text.length > MAX_PAIR_LENGTH) return [];
  return [...text.matchAll(PAIR_SEPARATOR)].map((match) => [
    text.slice(0, match.index),
    text.slice(match.index + match[0].length),
  ]);
}

/**
 * The halves of a map link or a pair such as "-34.0, 151.0", or `null` unless `text` has exactly one
 * reading as a pair. The longitude may come first only where it cannot be a latitude.
 */
export function splitCoordinatePair(text: string): CoordinateTexts | null {
  const pairText = normaliseCoordinateText(text);
  if (isValidDegrees(pairText, 'latitude') || isValidDegrees(pairText, 'longitude')) return null;
  if (MISTYPED_SINGLE_COORDINATE.test(pairText)) return null;

  const splits = listSplits(pairText).filter(haveSameNotation);
  const pairs = splits
    .map(([latitude, longitude]) => ({ latitude, longitude }))
    .filter(isValidPair);
  const reversedPairs = splits
    .map(([longitude, latitude]) => ({ latitude, longitude }))
    .filter(isValidPair);
  const [pair, ...otherPairs] = pairs.length > 0 ? pairs : reversedPairs;
  return pair && otherPairs.length === 0 ? pair : null;
}

/** Replaces a map link with its point, as "-36.73, 146.96". Any other `text` is unchanged. */
export function replaceMapLink(text: string): string {
  const pair = isLink(normaliseCoordinateText(text)) ? splitCoordinatePair(text) : null;
  return pair ? `${pair.latitude}, ${pair.longitude}` : text;
}

/** Reads `axis` from `text`, which holds that coordinate alone or a whole pair. */
export function readCoordinate(text: string, axis: Axis): InputResult<number> {
  const axisText = splitCoordinatePair(text)?.[axis] ?? normaliseCoordinateText(text);
  if (axisText === '') return { error: `Enter a ${axis}.` };
  if (isLink(axisText)) {
    return {
      error: 'That link doesn’t give one spot’s coordinates. Open it, then copy them from the pin.',
    };
  }
  return readDegrees(axisText, axis);
}

export function parseLatitude(text: string): number | null {
  return readCoordinate(text, 'latitude').value ?? null;
}

export function parseLongitude(text: string): number | null {
  return readCoordinate(text, 'longitude').value ?? null;
}

export function parseCoordinates(texts: CoordinateTexts): Coordinates | null {
  const latitude = parseLatitude(texts.latitude);
  const longitude = parseLongitude(texts.longitude);
  return latitude === null || longitude === null ? null : { latitude, longitude };
}

export function formatCoordinateTexts({ latitude, longitude }: Coordinates): CoordinateTexts {
  return {
    latitude: latitude.toFixed(DECIMAL_PLACES),
    longitude: longitude.toFixed(DECIMAL_PLACES),
  };
}

export function formatNegatedLatitude({ latitude }: Coordinates): string {
  return String(-Number(latitude.toFixed(DECIMAL_PLACES)));
}
