import * as fc from 'fast-check';

import { loadBundledDataset } from '../../src/data/bundled-dataset';
import { formatFrequency } from '../../src/domain/format';
import { readFrequency, readPowerWatts } from '../../src/domain/quantity-input';

const RUN_OPTIONS = { seed: 20270107, numRuns: 2000 };
const NUMERIC_TEXT = fc.string({ unit: fc.constantFrom(...'0123456789 .,-ekW'), maxLength: 8 });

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
    const misreadTransmitters = loadBundledDataset().transmitters.filter(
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

describe('readPowerWatts', () => {
  test.each([
    [' ', null],
    ['0', 0],
    ['.5', 0.5],
    ['0,500', 0.5],
    ['500 watts', 500],
    ['1,500', 1500],
    ['1 500 W', 1500],
    ['1.500', 1.5],
    ['1.5 kW', 1500],
    ['1,5kw', 1500],
    ['2 kilowatts', 2000],
  ])('%j is %p', (text, value) => {
    expect(readPowerWatts(text)).toEqual({ value });
  });

  test.each([
    ['−1', '0 or more'],
    ['500 mW', 'in W or kW'],
    ['30 dBW', 'in W or kW'],
    ['10,00', 'Write 1000 or 10.00'],
    ['1,5000', 'Write 15000 or 1.5000'],
    ['1000,000 W', 'Write 1000000 or 1000.000'],
    ['1.500,5', 'in W or kW'],
    ['kW', 'in W or kW'],
    ['Infinity', 'in W or kW'],
    ['9'.repeat(22), 'too large'],
  ])('%j is refused with "%s"', (text, expectedMessage) => {
    expect(readPowerWatts(text)).toEqual({ error: expect.stringContaining(expectedMessage) });
  });

  test('a power with Australian digit grouping reads back exactly', () => {
    const property = fc.property(fc.nat(), (value) => {
      expect(readPowerWatts(value.toLocaleString('en-AU'))).toEqual({ value });
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('kilowatts convert without rounding error', () => {
    const property = fc.property(fc.nat(), (value) => {
      expect(readPowerWatts(`${(value / 1000).toFixed(3)} kW`)).toEqual({ value });
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('no text gives a negative power or NaN', () => {
    const property = fc.property(NUMERIC_TEXT, (text) => {
      expect(readPowerWatts(text).value ?? 0).toBeGreaterThanOrEqual(0);
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
