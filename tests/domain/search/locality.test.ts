import { findNearestLocality, listLocalities } from '@/domain/search/locality';

import localityTable from '../../../assets/data/localities.json';

test('the bundled table has 15,924 localities', () => {
  expect(listLocalities(localityTable)).toHaveLength(15_924);
});

test('the largest locality is listed first', () => {
  expect(listLocalities(localityTable)[0]).toMatchObject({ name: 'Sydney', postcode: '2000' });
});

describe('findNearestLocality', () => {
  test.each([
    ['Gumeracha', 'its main street', -34.824, 138.886],
    ['Halls Gap', 'its camping ground', -37.137, 142.519],
    ['Ballarat', 'Ballarat Central', -37.562, 143.85],
    ['Canberra', 'the suburb named City', -35.28, 149.13],
    ['Carlton', 'a point 1.5 km from central Melbourne', -37.8, 144.967],
    ['Uluru', 'the point that is also named Ayers Rock', -25.345, 131.036],
    ['Winton', 'a point 20 km out of town', -22.39, 142.85],
  ])('is %s at %s', (expected, _, latitude, longitude) => {
    expect(findNearestLocality(localityTable, { latitude, longitude }).name).toBe(expected);
  });

  test.each([
    ['the Simpson Desert', -25.5, 137],
    ['Auckland', -36.85, 174.76],
  ])('is null in %s', (_, latitude, longitude) => {
    expect(findNearestLocality(localityTable, { latitude, longitude })).toBeNull();
  });
});
