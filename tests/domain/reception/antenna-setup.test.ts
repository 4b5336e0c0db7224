import { createAntennaSetup } from '@/domain/reception/antenna-setup';

function createTvTransmitter(tvNetwork, frequencyValue, polarisation, powerWatts = 100) {
  return {
    id: `${frequencyValue}${polarisation}`,
    type: 'DTV',
    tvNetwork,
    callSign: null,
    licencePurpose: null,
    frequencyValue,
    polarisation,
    powerWatts,
  };
}

function createFmSetup(...polarisations) {
  return createAntennaSetup(
    polarisations.map((polarisation, index) => ({
      ...createTvTransmitter(null, 90 + index, polarisation),
      type: 'FM',
    })),
  );
}

function listFrequencies(channels) {
  return channels.map((channel) => channel.strongestTransmitter.frequencyValue);
}

test('a channel that two masts carry is listed once', () => {
  const setup = createAntennaSetup([
    createTvTransmitter('ABC', 226.5, 'H'),
    createTvTransmitter('SBS', 184.5, 'H'),
    createTvTransmitter('ABC', 226.5, 'H'),
  ]);
  expect(listFrequencies(setup.channels)).toEqual([226.5, 184.5]);
});

test('channels are in network order, whatever their frequencies', () => {
  const networks = ['10', 'Nine', 'Seven', 'SBS', 'ABC'];
  const setup = createAntennaSetup(
    networks.map((network, index) => createTvTransmitter(network, 600 + index, 'H')),
  );
  expect(listFrequencies(setup.mainChannels)).toEqual([604, 603, 602, 601, 600]);
});

test.each([
  [['ABC', 'SBS', 'Seven', 'Nine'], true],
  [['ABC', 'SBS', 'Seven', 'Nine', '10'], false],
])('beside %j, a retransmission of unknown network is a main channel: %s', (networks, expected) => {
  const setup = createAntennaSetup([
    ...networks.map((network, index) => createTvTransmitter(network, 600 + index, 'H')),
    { ...createTvTransmitter(null, 557.5, 'H'), licencePurpose: 'Retransmission' },
  ]);
  expect(listFrequencies(setup.mainChannels).includes(557.5)).toBe(expected);
});

test('a weaker copy of a network on the other band needs no combination antenna', () => {
  const setup = createAntennaSetup([
    createTvTransmitter('ABC', 177.5, 'H', 0.01),
    createTvTransmitter('ABC', 536.5, 'V', 340),
  ]);
  expect(setup).toMatchObject({ bands: ['UHF'], mounting: 'V', mismatchedChannels: [] });
});

test.each([
  [30, [662.5]],
  [0.01, []],
])(
  'a %d W copy of a 50 W network in the other polarisation gives alternatives %j',
  (powerWatts, expectedFrequencies) => {
    const setup = createAntennaSetup([
      createTvTransmitter('ABC', 620.5, 'V', 50),
      createTvTransmitter('ABC', 662.5, 'H', powerWatts),
    ]);
    expect(listFrequencies(setup.alternativeChannels)).toEqual(expectedFrequencies);
  },
);

test('a network is taken from the target mast ahead of a more powerful neighbour', () => {
  const transmitters = [
    { ...createTvTransmitter('ABC', 177.5, 'H', 0.01), siteId: 'target' },
    { ...createTvTransmitter('ABC', 536.5, 'V', 340), siteId: 'neighbour' },
  ];
  expect(createAntennaSetup(transmitters, 'target')).toMatchObject({
    bands: ['VHF'],
    mounting: 'H',
  });
});

test('a community channel on the other band is a mismatch', () => {
  const setup = createAntennaSetup([
    createTvTransmitter('ABC', 226.5, 'H'),
    createTvTransmitter(null, 557.625, 'H'),
  ]);
  expect(setup.bands).toEqual(['VHF']);
  expect(listFrequencies(setup.mismatchedChannels)).toEqual([557.625]);
});

test('a network with the minority polarisation is a mismatch', () => {
  const setup = createAntennaSetup([
    createTvTransmitter('ABC', 600, 'H'),
    createTvTransmitter('SBS', 607, 'V'),
    createTvTransmitter('Nine', 614, 'V'),
  ]);
  expect(setup.mounting).toBe('V');
  expect(listFrequencies(setup.mismatchedChannels)).toEqual([600]);
});

test('every channel in both polarisations gives "both"', () => {
  const setup = createAntennaSetup([
    createTvTransmitter('ABC', 600, 'H'),
    createTvTransmitter('ABC', 600, 'V'),
  ]);
  expect(setup.mounting).toBe('both');
});

test('one channel in both polarisations follows the other channels', () => {
  const setup = createAntennaSetup([
    createTvTransmitter('ABC', 600, 'H'),
    createTvTransmitter('ABC', 600, 'V', 3000),
    createTvTransmitter('SBS', 607, 'H'),
  ]);
  expect(setup).toMatchObject({ mounting: 'H', mismatchedChannels: [] });
});

test.each([
  [['M', 'M'], 'M'],
  [['M', 'M', 'V'], 'V'],
  [['H'], 'H'],
  [[null], 'unknown'],
  [['M', null], 'M'],
  [['V', null], 'V'],
])('FM polarisations %j give mounting %s', (polarisations, expectedMounting) => {
  expect(createFmSetup(...polarisations).mounting).toBe(expectedMounting);
});
