import { getCombinedLicenceState } from '@/domain/sites/licence-state';

const DATES = {
  publishedAt: '2026-10-15T00:00:00.000Z',
  currentDate: new Date(2027, 0, 7, 23, 59),
};

test.each([
  ['an expired licence', [{ status: 'expired' }], 'ended'],
  ['an expiry before the edition', [{ expiryDate: '2026-10-14' }], 'ended'],
  ['an expiry on the date of the edition', [{ expiryDate: '2026-10-15' }], 'possibly-renewed'],
  ['an expiry yesterday', [{ expiryDate: '2027-01-06' }], 'possibly-renewed'],
  [
    'an expired licence and a later expiry',
    [{ status: 'expired' }, { expiryDate: '2027-01-06' }],
    'possibly-renewed',
  ],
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
  expect(getCombinedLicenceState(transmitters, DATES)).toBe(expectedState);
});
