import { isStandbySite, isStandbyTransmitter } from '@/domain/reception/standby';

import { fixtureSiteIndex } from '../../support/site-indexes';

test.each([
  ['a mast named Standby', 'acma-140388', true],
  ['the main mast beside it', 'acma-40504', false],
  ['the shorter of two AM masts', 'acma-141034', true],
  ['a 300 W copy of a 10 kW FM service', 'acma-10006828', true],
  ['a mast named Standby whose services are nowhere else', 'acma-10004483', false],
  ['the shorter of two TV towers', 'acma-48711', false],
])('isStandbySite for %s (%s) is %s', (_, siteId, expected) => {
  expect(isStandbySite(fixtureSiteIndex, fixtureSiteIndex.siteById.get(siteId))).toBe(expected);
});

test('no DAB+ repeater is a standby, although it shares a licence and frequency', () => {
  const standbyTransmitters = fixtureSiteIndex.sites
    .flatMap(({ transmitters }) => transmitters)
    .filter(
      (transmitter) =>
        transmitter.type === 'DAB' && isStandbyTransmitter(fixtureSiteIndex, transmitter),
    );
  expect(standbyTransmitters).toEqual([]);
});
