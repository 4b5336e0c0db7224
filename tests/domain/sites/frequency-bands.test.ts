import { findChannel, findChannelFrequency } from '@/domain/sites/frequency-bands';

import { loadFixtureDataset } from '../../support/fixture-dataset';

test("findChannel returns the regulator's channel for every transmitter", () => {
  const { transmitters } = loadFixtureDataset();
  expect(transmitters.map(({ type, frequencyValue }) => findChannel(type, frequencyValue))).toEqual(
    transmitters.map(({ channel }) => channel),
  );
});

test.each([
  ['between the VHF and UHF bands', 400],
  ['on the boundary of two channels', 533],
])('findChannel returns null for a TV frequency %s', (_description, frequencyMhz) => {
  expect(findChannel('DTV', frequencyMhz)).toBeNull();
});

test.each([
  ['DTV', '6', 177.5],
  ['DTV', '9A', 205.5],
  ['DTV', '12', 226.5],
  ['DTV', '28', 529.5],
  ['DTV', '51', 690.5],
  ['DTV', '13', null],
  ['DAB', '9A', 202.928],
  ['DAB', '8D', 201.072],
  ['DAB', '9E', null],
  ['FM', '28', null],
])('the frequency of %s channel %s is %s', (type, channelName, expectedMhz) => {
  expect(findChannelFrequency(type, channelName)).toBe(expectedMhz);
});
