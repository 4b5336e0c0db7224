import * as fc from 'fast-check';

import { readFrequency } from '@/domain/custom-site/frequency-input';
import { formatFrequency } from '@/features/common/text/format';

import { loadFixtureDataset } from '../../support/fixture-dataset';

const RUN_OPTIONS = { seed: 20270107, numRuns: 2000 };
const NUMERIC_TEXT = fc.string({ unit: fc.constantFrom(...'0123456789 .,-eAB'), maxLength: 8 });

describe('readFrequency', () => {
  test.each([
    ['FM', '99.9', 99.9],
    ['FM', '99.9 MHz', 99.9],
    ['FM', '99,9mhz', 99.9],
    ['FM', 'FM 99.9', 99.9],
    ['FM', '９９．９\u00a0FM', 99.9],
    ['AM', '702 kHz', 702],
    ['AM', '0.702 MHz', 702],
    ['AM', '1,116', 1116],
    ['DTV', '191,625', 191.625],
    ['DTV', '191,625 kHz', 191.625],
  ])('%s %j is %d', (type, text, value) => {
    expect(readFrequency(text, type)).toEqual({ value });
  });

  test.each([
    ['AM', 526, 1710],
    ['FM', 87.5, 108],
    ['DAB', 174, 230],
    ['DTV', 174, 820],
  ])('%s accepts %d to %d inclusive', (type, minimum, maximum) => {
    const values = [minimum - 0.01, minimum, maximum, maximum + 0.01].map(
      (frequency) => readFrequency(String(frequency), type).value,
    );
    expect(values).toEqual([undefined, minimum, maximum, undefined]);
  });

  test.each([
    ['FM', '', 'as a number from 87.5 to 108 MHz'],
    ['FM', '1e2', 'as a number'],
    ['FM', '-99.9', 'as a number'],
    ['FM', '99.9 kHz', 'from 87.5 to 108 MHz, or change the type'],
    ['FM', '702 AM', 'says AM'],
    ['AM', '1.116', 'from 526 to 1710 kHz'],
  ])('%s %j is refused with "%s"', (type, text, expectedMessage) => {
    expect(readFrequency(text, type)).toEqual({ error: expect.stringContaining(expectedMessage) });
  });

  test('every official frequency reads back from the text that the app shows', () => {
    const misreadTransmitters = loadFixtureDataset().transmitters.filter(
      (transmitter) =>
        readFrequency(formatFrequency(transmitter), transmitter.type).value !==
        transmitter.frequencyValue,
    );
    expect(misreadTransmitters).toEqual([]);
  });

  test('an AM frequency in MHz converts without rounding error', () => {
    const property = fc.property(fc.integer({ min: 526, max: 1710 }), (value) => {
      expect(readFrequency(`${(value / 1000).toFixed(3)} MHz`, 'AM')).toEqual({ value });
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('any text gives an error or a frequency within the band', () => {
    const property = fc.property(NUMERIC_TEXT, (text) => {
      const { value, error } = readFrequency(text, 'DTV');
      return error !== undefined || (value >= 174 && value <= 820);
    });
    fc.assert(property, RUN_OPTIONS);
  });
});

describe('a channel or block', () => {
  test.each([
    ['DTV', '28', 529.5],
    ['DTV', 'RF 28', 529.5],
    ['DTV', 'rf28', 529.5],
    ['DTV', 'UHF 28', 529.5],
    ['DTV', '28 UHF', 529.5],
    ['DTV', 'Ch. 28', 529.5],
    ['DTV', '06', 177.5],
    ['DTV', 'RF channel 7', 184.5],
    ['DTV', '9A', 205.5],
    ['DAB', '9A', 202.928],
    ['DAB', '9 b', 204.64],
    ['DAB', 'Block 9C', 206.352],
    ['DAB', 'DAB+ 9A', 202.928],
  ])('%s %j is %d MHz', (type, text, value) => {
    expect(readFrequency(text, type)).toEqual({ value });
  });

  test.each([
    ['DTV', '', 'an RF channel, or a frequency'],
    ['DTV', '2', 'no RF channel 2'],
    ['DTV', '72', 'aren’t the numbers on your remote'],
    ['DTV', 'Channel 7', 'also a network'],
    ['DTV', 'Channel: 7', 'also a network'],
    ['DTV', '9B', 'is a DAB+ block'],
    ['DTV', 'Block 9A', 'is a DAB+ block'],
    ['DTV', '28 MHz', 'from 174 to 820 MHz'],
    ['DAB', '28', 'a block from 5A to 12D'],
    ['FM', '28', 'from 87.5 to 108 MHz'],
  ])('%s %j is refused with "%s"', (type, text, expectedMessage) => {
    expect(readFrequency(text, type).error).toContain(expectedMessage);
  });
});
