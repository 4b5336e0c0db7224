import { getSignalGrade } from '@/domain/reception/tv-signal';

test.each([
  [-5, 'Strong'],
  [-5.1, 'Fair'],
  [-20, 'Fair'],
  [-20.1, 'Weak'],
  [-45, 'Weak'],
  [-45.1, 'Unlikely'],
])('%d dB is %s', (signalScoreDb, expectedGrade) => {
  expect(getSignalGrade(signalScoreDb)).toBe(expectedGrade);
});
