import type { Coordinates } from '@/domain/geo/geodesy';

import type { InputResult } from './text-input';

export type Axis = keyof Coordinates;

const AXES = {
  latitude: { limitDeg: 90, positive: 'N', negative: 'S', label: /^LAT(ITUDE)?[.:= ]*/ },
  longitude: { limitDeg: 180, positive: 'E', negative: 'W', label: /^LO?NG?(ITUDE)?[.:= ]*/ },
};
const EXAMPLES: Record<Axis, string> = {
  latitude: `-33.87 or 33°52'12"S`,
  longitude: `151.21 or 151°12'36"E`,
};

const HEMISPHERE_WORD = /NORTH|SOUTH|EAST|WEST/g;
const SIGNED_ANGLE = /^([NSEW]?) ?([+-]?) ?(.*?) ?([NSEW]?)$/;
const NUMBER = String.raw`(\d+(?:\.\d*|,\d+)?)`;
/** Degrees, then optional minutes, then optional seconds, divided by symbols, colons or spaces. */
const SEXAGESIMAL_ANGLE = new RegExp(
  `^${NUMBER}(?: ?°|(?: ?[°:] ?| )${NUMBER}(?: ?'|(?: ?[':] ?| )${NUMBER} ?"?)?)?$`,
);
/** Phone keyboards hide "°", so people type "37*50'" or "37o50'". */
const DEGREE_SIGN_SUBSTITUTE = /^(\D*\d+)[*O](?= ?[\d.]+ ?')/;
/** The last "S" is a plural in "50 MINS", and south in "50MINS". */
const DEGREES_WORD = / DEGS\b|DEG(?:REES?|S(?!$)|\.)?/;
const MINUTES_WORD = / MINS\b|MIN(?:UTES?|S(?!$)|\.)?/;
const SECONDS_WORD = / SECS\b|SEC(?:ONDS?|S(?!$)|\.)?/;
/** An "S" that is spaced like the "D" and "M", as in "37D 50M 13S", is the unit and not south. */
const LETTERED_ANGLE = /(\d)( ?)D ?([\d.]+)\2M(?: ?([\d.]+)\2S)?/;
const HYPHENATED_ANGLE = /(\d)-(\d\d?)-(?=\d)/;
/** "34,151" is either 34.151 or a latitude and a longitude. */
const AMBIGUOUS_COMMA = /^\d{1,2},1[0-7]\d$/;

/** Rewrites "37 DEG 50 MIN SOUTH" as "37 ° 50 ' S". */
function abbreviateAngle(text: string): string {
  return text
    .replace(HEMISPHERE_WORD, (word) => word.charAt(0))
    .replace(DEGREE_SIGN_SUBSTITUTE, '$1°')
    .replace(DEGREES_WORD, '°')
    .replace(MINUTES_WORD, "'")
    .replace(SECONDS_WORD, '"')
    .replace(LETTERED_ANGLE, '$1 $3 $4')
    .replace(HYPHENATED_ANGLE, '$1 $2 ')
    .replace(/ +/g, ' ');
}

function readMagnitudeDeg(text: string, axis: Axis): InputResult<number> {
  const parts = SEXAGESIMAL_ANGLE.exec(text)?.slice(1).filter(Boolean);
  if (!parts) return { error: `Write the ${axis} like ${EXAMPLES[axis]}.` };
  if (parts.slice(0, -1).some((part) => /[.,]/.test(part))) {
    return { error: `Only the last number of the ${axis} can have decimals.` };
  }
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map((part) =>
    Number(part.replace(',', '.')),
  );
  // The regulator rounds 59.5 seconds up without carrying, as in "35 6 60S".
  if (minutes >= 60 || seconds > 60) {
    return { error: `Minutes and seconds of ${axis} must be under 60.` };
  }
  const { limitDeg } = AXES[axis];
  const value = degrees + minutes / 60 + seconds / 3600;
  return value > limitDeg
    ? { error: `Enter a ${axis} from -${limitDeg} to ${limitDeg}.` }
    : { value };
}

/** Reads one signed coordinate from `normalisedText`, the output of `normaliseNumericText`. */
export function readDegrees(normalisedText: string, axis: Axis): InputResult<number> {
  const { positive, negative, label } = AXES[axis];
  const text = abbreviateAngle(normalisedText.replace(label, ''));
  const [, prefix = '', sign = '', magnitudeText = '', suffix = ''] = SIGNED_ANGLE.exec(text) ?? [];
  const hemisphere = prefix + suffix;

  if (hemisphere === '' && AMBIGUOUS_COMMA.test(magnitudeText)) {
    const readings = `${text.replace(',', '.')} or ${text.replace(',', ', ')}`;
    return { error: `That ${axis} could be one number or two. Write ${readings}.` };
  }
  if (SEXAGESIMAL_ANGLE.test(magnitudeText) && !['', positive, negative].includes(hemisphere)) {
    return { error: `A ${axis} takes ${positive} or ${negative}, not ${hemisphere}.` };
  }
  const magnitude = readMagnitudeDeg(magnitudeText, axis);
  if (magnitude.error !== undefined) return magnitude;
  if ((sign === '-' && hemisphere === positive) || (sign === '+' && hemisphere === negative)) {
    const signName = sign === '-' ? 'minus' : 'plus';
    return { error: `The ${axis}’s ${signName} sign and ${hemisphere} disagree. Remove one.` };
  }
  const isNegative = magnitude.value > 0 && (sign === '-' || hemisphere === negative);
  return { value: isNegative ? -magnitude.value : magnitude.value };
}
