import { formatOffset } from '@/features/common/sites/site-labels';

const ORIGIN = { latitude: -38, longitude: 145 };

test.each([
  { accuracyM: 8, latitude: -37.9, distance: '11.1 km', bearing: '0° N' },
  { accuracyM: 8, latitude: -38, distance: '0.0 km', bearing: 'close by' },
  { accuracyM: 3000, latitude: -37, distance: 'About 111 km', bearing: '0° N' },
  { accuracyM: 3000, latitude: -37.9, distance: 'About 11 km', bearing: 'roughly N' },
  { accuracyM: 3000, latitude: -37.98, distance: 'About 2 km', bearing: 'close by' },
])(
  'with an error of $accuracyM m the offset is $distance, $bearing',
  ({ accuracyM, latitude, distance, bearing }) => {
    const offset = formatOffset({ ...ORIGIN, accuracyM }, { ...ORIGIN, latitude });
    expect(offset).toMatchObject({ distance, bearing });
  },
);

test('a chosen origin has exact figures', () => {
  const offset = formatOffset({ ...ORIGIN, name: 'Black Rock' }, { ...ORIGIN, latitude: -37.98 });
  expect(offset).toMatchObject({ distance: '2.2 km', bearing: '0° N' });
});
