import { getBand, getFrequencyUnit } from './frequency-bands';
import type { TransmitterType } from './site';
import { normaliseNumericText, type InputResult } from './text-input';

const GROUPED_NUMBER = /^[1-9]\d{0,2}([, ])\d{3}(\1\d{3})*(\.\d+)?$/;
const DECIMAL_NUMBER = /^(\d+\.?|\d*[.,]\d+)$/;
const FREQUENCY = /^(AM|FM)? ?(.*?) ?(KHZ|MHZ)? ?(AM|FM)?$/;
const POWER = /^(.*?) ?(?:(K|KILO)?W(?:ATTS?)?)?$/;
/** "10,00" and "1,5000" may be mistyped thousands. "1,5" and "0,25" can only be decimals. */
const AMBIGUOUS_COMMA = /^[1-9]\d*,\d{2,}$/;

/** The possible values of `text`, the Australian reading first: "1,500" is 1500, then 1.500. */
function listReadings(text: string): string[] {
  const readings: string[] = [];
  if (GROUPED_NUMBER.test(text)) readings.push(text.replace(/[, ]/g, ''));
  if (DECIMAL_NUMBER.test(text)) readings.push(text.replace(',', '.'));
  return readings;
}

/** Scales by 10^`exponent` exactly. Multiplying would make 1.005 kW into 1004.9999999999999 W. */
function scaleDecimal(decimalText: string, exponent: number): number {
  return Number(`${decimalText}e${exponent}`);
}

function getUnitExponent(frequencyUnit: string): number {
  return frequencyUnit.startsWith('M') ? 6 : 3;
}

/** Reads a frequency within the band of `type`, in the unit that `getFrequencyUnit` gives. */
export function readFrequency(text: string, type: TransmitterType): InputResult<number> {
  const unit = getFrequencyUnit(type);
  const { minimum, maximum } = getBand(type, unit);
  const range = `from ${minimum} to ${maximum} ${unit}`;
  const [, prefix, numberText = '', typedUnit = unit, suffix] =
    FREQUENCY.exec(normaliseNumericText(text)) ?? [];

  const readings = listReadings(numberText);
  if (readings.length === 0) return { error: `Enter the frequency as a number ${range}.` };
  const otherType = [prefix, suffix].find((typedType) => typedType && typedType !== type);
  if (otherType) return { error: `That frequency says ${otherType}. Change the type to match.` };

  // The readings differ by a factor of 1000, so at most one is in the band.
  const value = readings
    .map((reading) => scaleDecimal(reading, getUnitExponent(typedUnit) - getUnitExponent(unit)))
    .find((frequency) => frequency >= minimum && frequency <= maximum);
  return value === undefined
    ? { error: `Enter a frequency ${range}, or change the type.` }
    : { value };
}

/** Reads a power in watts. Blank `text` gives `null`. */
export function readPowerWatts(text: string): InputResult<number | null> {
  const powerText = normaliseNumericText(text);
  if (powerText === '') return { value: null };
  if (powerText.startsWith('-')) return { error: 'Power must be 0 or more.' };

  const [, numberText = '', kiloPrefix] = POWER.exec(powerText) ?? [];
  if (AMBIGUOUS_COMMA.test(numberText) && !GROUPED_NUMBER.test(numberText)) {
    const readings = `${numberText.replace(',', '')} or ${numberText.replace(',', '.')}`;
    return { error: `That comma could mean thousands or decimals. Write ${readings}.` };
  }
  const [reading] = listReadings(numberText);
  if (reading === undefined) return { error: 'Write the power in W or kW, like 500 or 1.5 kW.' };
  const value = scaleDecimal(reading, kiloPrefix ? 3 : 0);
  return value > Number.MAX_SAFE_INTEGER ? { error: 'That power is too large.' } : { value };
}
