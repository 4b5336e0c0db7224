import * as fc from 'fast-check';

import { createPowerInput, readPowerWatts } from '@/domain/custom-site/power-input';

const RUN_OPTIONS = { seed: 20270107, numRuns: 2000 };
const NUMERIC_TEXT = fc.string({ unit: fc.constantFrom(...'0123456789 .,-ekW'), maxLength: 8 });

function readPowerText(text) {
  return readPowerWatts({ text, unit: 'W' });
}

describe('with W selected', () => {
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
    ['5 kW ERP', 5000],
    ['5kW (e.r.p.)', 5000],
    ['Max ERP: 5 kW', 5000],
  ])('%j is %p', (text, value) => {
    expect(readPowerText(text)).toEqual({ value });
  });

  test.each([
    ['−1', '0 or more'],
    ['500 mW', 'choose W or kW'],
    ['30 dBW', 'choose W or kW'],
    ['10,00', 'Write 1000 or 10.00'],
    ['1,5000', 'Write 15000 or 1.5000'],
    ['1000,000 W', 'Write 1000000 or 1000.000'],
    ['1.500,5', 'choose W or kW'],
    ['kW', 'choose W or kW'],
    ['Infinity', 'choose W or kW'],
    ['9'.repeat(22), 'too large'],
  ])('%j is refused with "%s"', (text, expectedMessage) => {
    expect(readPowerText(text)).toEqual({ error: expect.stringContaining(expectedMessage) });
  });

  test('a power with Australian digit grouping reads back exactly', () => {
    const property = fc.property(fc.nat(), (value) => {
      expect(readPowerText(value.toLocaleString('en-AU'))).toEqual({ value });
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('kilowatts convert without rounding error', () => {
    const property = fc.property(fc.nat(), (value) => {
      expect(readPowerText(`${(value / 1000).toFixed(3)} kW`)).toEqual({ value });
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('no text gives a negative power or NaN', () => {
    const property = fc.property(NUMERIC_TEXT, (text) => {
      expect(readPowerText(text).value ?? 0).toBeGreaterThanOrEqual(0);
    });
    fc.assert(property, RUN_OPTIONS);
  });
});

test.each([
  ['1.5', 1500],
  ['500 W', 500],
  ['', null],
])('with kW selected, %j is %p', (text, value) => {
  expect(readPowerWatts({ text, unit: 'kW' })).toEqual({ value });
});

test.each([
  [null, '', 'W'],
  [999, '999', 'W'],
  [1005, '1.005', 'kW'],
  [100_000, '100', 'kW'],
])('a stored power of %p W is shown as %j %s', (powerWatts, text, unit) => {
  expect(createPowerInput(powerWatts)).toEqual({ text, unit });
});
