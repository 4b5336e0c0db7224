import { recommendTvSites } from '@/domain/reception/tv-recommendation';
import { describeTvArea, listTvAdvice } from '@/features/common/reception/tv-advice';

import { LOCALITIES } from '../../../../dev/localities';
import { bundledTerrain } from '../../../support/bundled-terrain';
import { fixtureSiteIndex } from '../../../support/site-indexes';

function listChoices(origin) {
  return recommendTvSites(fixtureSiteIndex, origin, bundledTerrain);
}

function listOriginAdvice(origin) {
  return listTvAdvice(listChoices(origin), origin);
}

test('a Strong choice with every network needs no advice', () => {
  expect(listOriginAdvice(LOCALITIES.Berwick)).toEqual([]);
});

test.each([
  ['Somerset Dam, with only a Weak choice', { latitude: -27.122, longitude: 152.551 }],
  ['Nullarbor, with no choice', LOCALITIES.Nullarbor],
  ['Lord Howe Island, with no choice', { latitude: -31.55, longitude: 159.08 }],
])('VAST is advised at %s', (_, origin) => {
  expect(listOriginAdvice(origin)).toEqual([
    'An antenna may not work here. VAST satellite TV carries the free-to-air channels.',
  ]);
});

test('VAST is not advised in London', () => {
  expect(listOriginAdvice({ latitude: 51.5, longitude: -0.1 })).toEqual([]);
});

describe('Mataranka', () => {
  const origin = { latitude: -14.923, longitude: 133.066 };

  test('its choice is Strong', () => {
    expect(listChoices(origin)[0].signalGrade).toBe('Strong');
  });

  test('it has ABC only, and VAST for the rest', () => {
    expect(listOriginAdvice(origin)).toEqual(['ABC only. VAST satellite TV carries the rest.']);
  });
});

test("Streaky Bay's 0.2 W relay is not named as a source of the missing networks", () => {
  expect(listOriginAdvice({ latitude: -32.796, longitude: 134.2 })).toEqual([
    'ABC only. VAST satellite TV carries the rest.',
  ]);
});

test("a Fair choice is named as the source of Winton's ABC", () => {
  expect(listOriginAdvice(LOCALITIES.Winton)).toEqual([
    'No ABC here. Choice 2, 16.6 km north, has ABC.',
  ]);
});

test('a Weak choice is not named as a source', () => {
  const [firstChoice, secondChoice] = listChoices(LOCALITIES.Winton);
  const choices = [firstChoice, { ...secondChoice, signalGrade: 'Weak' }];
  expect(listTvAdvice(choices, LOCALITIES.Winton)).toEqual(['No ABC here.']);
});

test('each choice names the area that its TV serves', () => {
  expect(listChoices(LOCALITIES.Gumeracha).map(describeTvArea)).toEqual([
    'serves Gumeracha',
    'serves Adelaide',
  ]);
});
