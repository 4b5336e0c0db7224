import { readDegrees, type Axis } from './degrees-input';
import type { Coordinates } from './geodesy';
import { normaliseNumericText, type InputResult } from './text-input';

export type CoordinateTexts = Record<Axis, string>;

/** Brackets around a pair, and the comma left over when half of one is copied. */
const ENCLOSING_PUNCTUATION = /^(?:[([] ?|, )| ?[)\],]$/g;
const PAIR_SEPARATOR = / ?[,;/] ?| /g;
/** After a space, only these marks distinguish a second coordinate from minutes or seconds. */
const SECOND_COORDINATE_MARK = /[A-Z°+-]|^\d{3}/;
/** About one metre. */
const DECIMAL_PLACES = 5;

function normaliseCoordinateText(text: string): string {
  return normaliseNumericText(text).replace(ENCLOSING_PUNCTUATION, '');
}

function isValidDegrees(text: string, axis: Axis): boolean {
  return readDegrees(text, axis).error === undefined;
}

function isValidPair({ latitude, longitude }: CoordinateTexts): boolean {
  return isValidDegrees(latitude, 'latitude') && isValidDegrees(longitude, 'longitude');
}

function listSplits(text: string): [string, string][] {
  return [...text.matchAll(PAIR_SEPARATOR)].flatMap(({ 0: separator, index }) => {
    const secondText = text.slice(index + separator.length);
    const isBoundary = separator !== ' ' || SECOND_COORDINATE_MARK.test(secondText);
    return isBoundary ? [[text.slice(0, index), secondText] as [string, string]] : [];
  });
}

/**
 * The halves of a pair such as "-34.0, 151.0", or `null` unless `text` has exactly one reading as
 * a pair. The longitude may come first only where it cannot be a latitude.
 */
export function splitCoordinatePair(text: string): CoordinateTexts | null {
  const pairText = normaliseCoordinateText(text);
  if (isValidDegrees(pairText, 'latitude') || isValidDegrees(pairText, 'longitude')) return null;
  // A comma between two integers may be a decimal comma.
  if (/^[+-]?\d+,\d+$/.test(pairText)) return null;

  const splits = listSplits(pairText);
  const pairs = splits
    .map(([latitude, longitude]) => ({ latitude, longitude }))
    .filter(isValidPair);
  const reversedPairs = splits
    .map(([longitude, latitude]) => ({ latitude, longitude }))
    .filter(isValidPair);
  const [pair, ...otherPairs] = pairs.length > 0 ? pairs : reversedPairs;
  return pair && otherPairs.length === 0 ? pair : null;
}

/** Reads `axis` from `text`, which holds that coordinate alone or a whole pair. */
export function readCoordinate(text: string, axis: Axis): InputResult<number> {
  const axisText = splitCoordinatePair(text)?.[axis] ?? normaliseCoordinateText(text);
  if (axisText === '') return { error: `Enter a ${axis}.` };
  // The numbers in a map link are often the centre of the view, not the pin.
  if (axisText.includes('://')) return { error: `Paste the ${axis} itself, not a link to a map.` };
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
