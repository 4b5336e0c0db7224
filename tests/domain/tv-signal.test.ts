import { calculateSignalScoreDb, getSignalGrade } from '../../src/domain/tv-signal';

function createUhfTransmitters(...powersWatts) {
  return powersWatts.map((powerWatts) => ({ powerWatts, frequencyValue: 600 }));
}

test('1 kW on UHF at 10 km scores −10 dB', () => {
  expect(calculateSignalScoreDb(createUhfTransmitters(1000), 10)).toBeCloseTo(-10);
});

test('VHF scores 8 dB more than UHF', () => {
  expect(calculateSignalScoreDb([{ powerWatts: 1000, frequencyValue: 200 }], 10)).toBeCloseTo(-2);
});

test.each([
  [[10, 100_000, 100], 20],
  [[10, 1000], 20],
])('the median score of %j W at 1 km is %d dB', (powersWatts, expectedDb) => {
  expect(calculateSignalScoreDb(createUhfTransmitters(...powersWatts), 1)).toBeCloseTo(expectedDb);
});

test('a transmitter of unknown power does not lower the score', () => {
  expect(calculateSignalScoreDb(createUhfTransmitters(null, 100), 1)).toBeCloseTo(20);
});

test('a distance of zero scores as 100 m', () => {
  expect(calculateSignalScoreDb(createUhfTransmitters(1), 0)).toBeCloseTo(40);
});

test.each([
  [-20, 'Strong'],
  [-20.1, 'Fair'],
  [-30, 'Fair'],
  [-30.1, 'Weak'],
  [-40, 'Weak'],
  [-40.1, 'Unlikely'],
])('%d dB is %s', (signalScoreDb, expectedGrade) => {
  expect(getSignalGrade(signalScoreDb)).toBe(expectedGrade);
});
