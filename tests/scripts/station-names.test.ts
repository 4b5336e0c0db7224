import { readServiceLicences } from '../../scripts/dataset/service-licences';
import { addStationNames } from '../../scripts/dataset/station-names';

const HEADER = ['bslNumber', 'callSign', 'onAirId'];

function createRow({ bslNumber = null, ...fields }) {
  return { bslNumber, transmitter: { type: 'FM', licencePurpose: 'Commercial', ...fields } };
}

function readLicences(rows) {
  return readServiceLicences({ name: 'licences.csv', rows: [HEADER, ...rows] });
}

/** The station name of the first of `transmitters`. */
function findName(transmitters, licences = []) {
  return addStationNames(transmitters.map(createRow), licences)[0].transmitter.stationName;
}

test.each([
  ['3ABCRN', 'ABC Radio National'],
  ['3RN', 'ABC Radio National'],
  ['3ABCFM', 'ABC Classic'],
  ['3JJJ', 'triple j'],
  ['3PB', 'ABC NewsRadio'],
  ['3PNN', 'ABC NewsRadio'],
  ['3SBSFM', 'SBS Radio'],
  ['3EA', 'SBS Radio'],
  ['3ABCRR', 'ABC Local Radio'],
  ['3LO', 'ABC Local Radio'],
])('the national call sign %s is %s', (callSign, expectedName) => {
  expect(findName([{ callSign, licencePurpose: 'National' }])).toBe(expectedName);
});

test.each([
  ['Category 1', 'Commercial and community'],
  ['Category 3', 'ABC and SBS'],
])('a %s multiplex is %s', (licencePurpose, expectedName) => {
  expect(findName([{ type: 'DAB', callSign: null, licencePurpose }])).toBe(expectedName);
});

test.each([
  ['3FOX', 'Fox Hit 101.9', 'Fox Hit'],
  ['3AW', '3AW 693 Talk Radio', '3AW Talk Radio'],
  ['2RG', 'Triple M 963AM', 'Triple M'],
  ['3AK', 'SEN1116', 'SEN'],
  ['4MCY', 'Hot 91', 'Hot'],
  ['7THE', 'HOBART FM 96.1 and 92.1', 'HOBART FM'],
  ['6RPH', 'Vision Australia Radio Perth 990AM / DAB+', 'Vision Australia Radio Perth'],
  ['2WIN', 'i98FM', 'i98FM'],
  ['2GBN', '2GN', '2GN'],
  ['8ACR', 'exBRACS', undefined],
  ['4KZ', 'Radio 4KZ', undefined],
  ['3WBC', '3WBC 94.1 FM', undefined],
  ['2MAC', 'C91.3 FM', undefined],
  ['4BC', '4BH 882', undefined],
])('%s with the on-air name %j is named %j', (callSign, onAirName, expectedName) => {
  const licences = readLicences([['7', callSign, onAirName]]);
  expect(findName([{ callSign, bslNumber: 7 }, { callSign: '4BH' }], licences)).toBe(expectedName);
});

test('a TV transmitter has no station name', () => {
  const licences = readLicences([['7', 'ATN', 'SEVEN']]);
  expect(findName([{ type: 'DTV', callSign: 'ATN6', bslNumber: 7 }], licences)).toBeUndefined();
});

test('a temporary licence takes the name of its latest year', () => {
  const licences = readLicences([
    ['117138626', '', 'Black Star 91.9fm'],
    ['117138625', '', 'Former Name'],
  ]);
  expect(findName([{ temporary: true, callSign: null, bslNumber: 1171386 }], licences)).toBe(
    'Black Star',
  );
});

describe('a retransmission', () => {
  const retransmission = { callSign: '6WF', licencePurpose: 'Retransmission' };

  test('takes the name of the licence with its call sign', () => {
    expect(findName([retransmission], readLicences([['7', '6WF', 'Hit WA']]))).toBe('Hit WA');
  });

  test('has no name when two licences have its call sign', () => {
    const licences = readLicences([
      ['7', '6WF', 'Hit WA'],
      ['8', '6WF', 'Flow FM'],
    ]);
    expect(findName([retransmission], licences)).toBeUndefined();
  });

  test('of a national call sign is ABC Local Radio', () => {
    const source = { callSign: '6WF', licencePurpose: 'National' };
    expect(findName([retransmission, source])).toBe('ABC Local Radio');
  });
});

describe('readServiceLicences', () => {
  const row = ['7', '6FMS', 'Hit WA'];

  test('drops a duplicate row', () => {
    expect(readLicences([row, row])).toHaveLength(1);
  });

  test('rejects two names for one licence', () => {
    expect(() => readLicences([row, ['7', '6FMS', 'Red FM']])).toThrow(
      'row 3: bslNumber 7 conflicts',
    );
  });

  test('rejects a file without on-air names', () => {
    expect(() => readLicences([['7', '6FMS', '']])).toThrow('no value in column "onAirId"');
  });
});
