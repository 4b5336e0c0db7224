import { getCombinedLicenceState } from '../../src/domain/licence-state';

const LATE_ON_7_JANUARY = new Date(2027, 0, 7, 23, 59);

test.each([
  ['an expired licence', [{ status: 'expired' }], 'ended'],
  ['a licence that ended yesterday', [{ expiryDate: '2027-01-06' }], 'ended'],
  ['a licence on its last day', [{ expiryDate: '2027-01-07' }], 'current'],
  ['a licence on its first day', [{ startDate: '2027-01-07' }], 'current'],
  ['a licence that starts tomorrow', [{ startDate: '2027-01-08' }], 'not-started'],
  ['an expired and a current licence', [{ status: 'expired' }, {}], 'current'],
  [
    'an expired and a future licence',
    [{ status: 'expired' }, { startDate: '2027-02-01' }],
    'not-started',
  ],
])('%s: %j is %s', (_, licences, expectedState) => {
  const transmitters = licences.map((licence) => ({
    status: null,
    startDate: null,
    expiryDate: null,
    ...licence,
  }));
  expect(getCombinedLicenceState(transmitters, LATE_ON_7_JANUARY)).toBe(expectedState);
});
