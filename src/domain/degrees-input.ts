import type { Coordinates } from './geodesy';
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
/** "34,151" is either 34.151 or a latitude and a longitude. */
const AMBIGUOUS_COMMA = /^\d{1,2},1[0-7]\d$/;

function readMagnitudeDeg(text: string, axis: Axis): InputResult<number> {
  const parts = SEXAGESIMAL_ANGLE.exec(text)?.slice(1).filter(Boolean);
  if (!parts) return { error: `Write the ${axis} like ${EXAMPLES[axis]}.` };
  if (parts.slice(0, -1).some((part) => /[.,]/.test(part))) {
    return { error: `Only the last number of the ${axis} can have decimals.` };
  }
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map((part) =>
    Number(part.replace(',', '.')),
  );
  if (minutes >= 60 || seconds >= 60) {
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
  const text = normalisedText.replace(label, '').replace(HEMISPHERE_WORD, (word) => word.charAt(0));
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
