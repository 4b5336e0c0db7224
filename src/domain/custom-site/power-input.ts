import {
  formatExactDecimal,
  formatThousands,
  hasAmbiguousComma,
  listReadings,
  scaleDecimal,
} from './decimal-text';
import { normaliseNumericText, type InputResult } from './text-input';

export const POWER_UNITS = ['W', 'kW'] as const;

export interface PowerInput {
  text: string;
  unit: (typeof POWER_UNITS)[number];
}

const ERP_LABEL = / ?\(?(?:MAX(?:IMUM)?\.? )?E\.?R\.?P\.?\)?:? ?/;
const NUMBER_WITH_UNIT = /^(.*\d\.?) ?(K|KILO)?W(?:ATTS?)?$/;

export function createPowerInput(powerWatts: number | null): PowerInput {
  if (powerWatts === null) return { text: '', unit: 'W' };
  return powerWatts < 1000
    ? { text: formatExactDecimal(powerWatts), unit: 'W' }
    : { text: formatThousands(powerWatts), unit: 'kW' };
}

/** Separates the unit from a `text` such as "5 kW ERP". Returns `null` if `text` has no unit. */
export function splitPowerUnit(text: string): PowerInput | null {
  const [, numberText, kiloPrefix] =
    NUMBER_WITH_UNIT.exec(normaliseNumericText(text).replace(ERP_LABEL, '')) ?? [];
  return numberText ? { text: numberText, unit: kiloPrefix ? 'kW' : 'W' } : null;
}

/** A unit in `input.text` takes precedence over `input.unit`. Blank text gives `null`. */
export function readPowerWatts(input: PowerInput): InputResult<number | null> {
  const { text, unit } = splitPowerUnit(input.text) ?? input;
  const numberText = normaliseNumericText(text);
  if (numberText === '') return { value: null };
  if (numberText.startsWith('-')) return { error: 'Power must be 0 or more.' };
  if (hasAmbiguousComma(numberText)) {
    const readings = `${numberText.replace(',', '')} or ${numberText.replace(',', '.')}`;
    return { error: `That comma could mean thousands or decimals. Write ${readings}.` };
  }
  const [reading] = listReadings(numberText);
  if (reading === undefined) return { error: 'Enter the power as a number, then choose W or kW.' };
  const value = scaleDecimal(reading, unit === 'kW' ? 3 : 0);
  return value > Number.MAX_SAFE_INTEGER ? { error: 'That power is too large.' } : { value };
}
