import { findChannelFrequency, getBand, getFrequencyUnit } from '@/domain/sites/frequency-bands';
import type { TransmitterType } from '@/domain/sites/site';

import { listReadings, scaleDecimal } from './decimal-text';
import { normaliseNumericText, type InputResult } from './text-input';

const FREQUENCY = /^(AM|FM)? ?(.*?) ?(KHZ|MHZ)? ?(AM|FM)?$/;
/** No TV or DAB+ frequency has fewer than three digits. */
const CHANNEL =
  /^(RF|UHF|VHF|DAB\+?|BLOCK)? ?(?:CHANNEL|CH\.?|BLOCK)?[ :]*0?([1-9]\d?) ?([A-Z]?)(?: [UV]HF)?$/;
/** Australians call these networks "Channel 7" and so on, whichever RF channel carries them. */
const NETWORK_NAME = /^CH(?:ANNEL|\.)?[ :]*(7|9|10)$/;

const EXPECTED_INPUTS: Record<TransmitterType, string> = {
  DTV: 'an RF channel, or a frequency',
  DAB: 'a block, or a frequency',
  FM: 'the frequency as a number',
  AM: 'the frequency as a number',
};

function getUnitExponent(frequencyUnit: string): number {
  return frequencyUnit.startsWith('M') ? 6 : 3;
}

/** Returns `null` unless `text` has the form of a channel. */
function readTvChannel(text: string): InputResult<number> | null {
  const [, label = '', digits, letter] = CHANNEL.exec(text) ?? [];
  if (digits === undefined) return null;
  const name = digits + letter;
  if (NETWORK_NAME.test(text)) {
    return { error: `Channel ${name} is also a network. For the RF channel, enter just ${name}.` };
  }
  const value = /DAB|BLOCK/.test(label) ? null : findChannelFrequency('DTV', name);
  if (value !== null) return { value };
  return findChannelFrequency('DAB', name) === null
    ? {
        error: `There’s no RF channel ${name}. They are 6 to 12, 9A and 28 to 69, and aren’t the numbers on your remote.`,
      }
    : { error: `${name} is a DAB+ block. Change the type to match.` };
}

/** Returns `null` unless `text` has the form of a block. */
function readDabBlock(text: string): InputResult<number> | null {
  const [, , digits, letter] = CHANNEL.exec(text) ?? [];
  if (digits === undefined) return null;
  const value = findChannelFrequency('DAB', digits + letter);
  return value === null
    ? { error: 'Enter a block from 5A to 12D, or change the type.' }
    : { value };
}

const CHANNEL_READERS = { DTV: readTvChannel, DAB: readDabBlock, FM: null, AM: null };

/**
 * Reads a frequency within the band of `type`, in the unit that `getFrequencyUnit` gives. An RF
 * channel or DAB+ block gives its centre frequency.
 */
export function readFrequency(text: string, type: TransmitterType): InputResult<number> {
  const frequencyText = normaliseNumericText(text);
  const channelResult = CHANNEL_READERS[type]?.(frequencyText);
  if (channelResult) return channelResult;

  const unit = getFrequencyUnit(type);
  const { minimum, maximum } = getBand(type, unit);
  const range = `from ${minimum} to ${maximum} ${unit}`;
  const [, prefix, numberText = '', typedUnit = unit, suffix] = FREQUENCY.exec(frequencyText) ?? [];

  const readings = listReadings(numberText);
  if (readings.length === 0) return { error: `Enter ${EXPECTED_INPUTS[type]} ${range}.` };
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
