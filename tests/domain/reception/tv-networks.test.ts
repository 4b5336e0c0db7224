import {
  getCallSignPrefix,
  listMissingNetworks,
  listNetworks,
} from '@/domain/reception/tv-networks';

test.each([
  ['ABC12', 'ABC'],
  ['ABC9A', 'ABC'],
  ['SBS 7', 'SBS'],
  ['RDS/LRS31', 'RDS/LRS'],
  ['7', '7'],
])('the prefix of "%s" is "%s"', (callSign, expectedPrefix) => {
  expect(getCallSignPrefix(callSign)).toBe(expectedPrefix);
});

test('networks are listed once, in display order', () => {
  const transmitters = ['10', 'SBS', 'ABC', 'SBS'].map((tvNetwork) => ({ tvNetwork }));
  expect(listNetworks(transmitters)).toEqual(['ABC', 'SBS', 'Ten']);
});

test('one channel can carry two networks', () => {
  expect(listNetworks([{ tvNetwork: 'Seven and 10' }])).toEqual(['Seven', 'Ten']);
});

test('no commercial network is missing where a commercial service is unidentified', () => {
  const transmitters = [{ tvNetwork: 'ABC' }, { tvNetwork: null, licencePurpose: 'Commercial' }];
  expect(listMissingNetworks(transmitters)).toEqual(['SBS']);
});
