import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import {
  buildCustomSite,
  createBlankTransmitterInput,
  createSiteInput,
} from '@/domain/custom-site/custom-site';
import { siteFormSchema } from '@/domain/custom-site/site-form';
import { buildSiteIndex } from '@/domain/sites/site-index';

import { CUSTOM_SITE, CUSTOM_TRANSMITTERS } from '../../support/sample-records';

const VALID_INPUT = createSiteInput(CUSTOM_SITE, CUSTOM_TRANSMITTERS);
const EDIT_DATE = '2027-03-01T00:00:00.000Z';

function listErrorPaths(changes) {
  const { error } = siteFormSchema.safeParse({ ...VALID_INPUT, ...changes });
  return error?.issues.map(({ path }) => path.join('.')) ?? [];
}

function editSite(site, transmitters, changes = {}) {
  const output = siteFormSchema.parse({ ...createSiteInput(site, transmitters), ...changes });
  return buildCustomSite(output, {
    storedSite: buildSiteIndex([site], transmitters).sites[0],
    currentDate: new Date(EDIT_DATE),
    createUuid: randomUUID,
  });
}

test.each([
  ['one letter', 'A', []],
  ['80 letters', 'a'.repeat(80), []],
  ['80 emoji', '📡'.repeat(80), []],
  ['81 letters', 'a'.repeat(81), ['name']],
  ['only spaces', ' \u00a0', ['name']],
])('the name limit applies to %s', (_, name, expectedPaths) => {
  expect(listErrorPaths({ name })).toEqual(expectedPaths);
});

test('a site needs a transmitter', () => {
  expect(listErrorPaths({ transmitters: [] })).toEqual(['transmitters']);
});

describe('the transmitter limit', () => {
  const [storedTransmitter] = VALID_INPUT.transmitters;
  const newTransmitter = { ...storedTransmitter, transmitterId: null };

  test('allows 30 new transmitters', () => {
    expect(listErrorPaths({ transmitters: Array(30).fill(newTransmitter) })).toEqual([]);
  });

  test('refuses a 31st transmitter', () => {
    const transmitters = [...Array(30).fill(storedTransmitter), newTransmitter];
    expect(listErrorPaths({ transmitters })).toEqual(['transmitters']);
  });

  test('allows 100 transmitters that are already stored', () => {
    expect(listErrorPaths({ transmitters: Array(100).fill(storedTransmitter) })).toEqual([]);
  });
});

test.each([
  ['DTV', '28', '28', 529.5],
  ['DTV', '529.5', '28', 529.5],
  ['DTV', '400', null, 400],
  ['DAB', '9a', '9A', 202.928],
])('%s %j is stored as channel %j at %d MHz', (type, frequency, channel, frequencyValue) => {
  const changes = { transmitters: [{ ...createBlankTransmitterInput(type), frequency }] };
  const { transmitters } = editSite(CUSTOM_SITE, CUSTOM_TRANSMITTERS, changes);
  expect(transmitters).toMatchObject([{ channel, frequencyValue }]);
});

test('every invalid field is reported at once', () => {
  const transmitters = [
    { ...createBlankTransmitterInput('FM'), frequency: '120', power: { text: '-1', unit: 'W' } },
  ];
  expect(listErrorPaths({ latitude: '91', transmitters })).toEqual([
    'latitude',
    'transmitters.0.frequency',
    'transmitters.0.power.text',
  ]);
});

test('renaming a site changes only its name and updatedAt', () => {
  expect(editSite(CUSTOM_SITE, CUSTOM_TRANSMITTERS, { name: 'Ridge' })).toEqual({
    site: { ...CUSTOM_SITE, name: 'Ridge', updatedAt: EDIT_DATE },
    transmitters: CUSTOM_TRANSMITTERS,
  });
});

test('saving any site without changes alters no value', () => {
  const property = fc.property(
    fc.double({ min: -90, max: 90, noNaN: true }),
    fc.double({ min: -180, max: 180, noNaN: true }),
    fc.option(fc.double({ min: 0, max: 1e9, noNaN: true })),
    fc.double({ min: 87.5, max: 108, noNaN: true }),
    (latitude, longitude, powerWatts, frequencyValue) => {
      const site = { ...CUSTOM_SITE, latitude, longitude };
      const transmitters = [{ ...CUSTOM_TRANSMITTERS[0], powerWatts, frequencyValue }];
      expect(editSite(site, transmitters)).toEqual({ site, transmitters });
    },
  );
  fc.assert(property, { seed: 20270107, numRuns: 2000 });
});
