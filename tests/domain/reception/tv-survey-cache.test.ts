import { KM_PER_DEGREE_OF_LATITUDE } from '@/domain/geo/geodesy';
import { createTvSurveyCache } from '@/domain/reception/tv-survey-cache';

import { LOCALITIES } from '../../../dev/localities';
import { fixtureSiteIndex } from '../../support/site-indexes';

let cache;

beforeEach(() => {
  cache = createTvSurveyCache(fixtureSiteIndex, null);
});

function getSurveyAtOffset(northOffsetM) {
  const latitude = LOCALITIES.Berwick.latitude + northOffsetM / 1000 / KM_PER_DEGREE_OF_LATITUDE;
  return cache.getSurvey({ ...LOCALITIES.Berwick, latitude });
}

test('a move of 99 m keeps the survey', () => {
  const survey = getSurveyAtOffset(0);
  expect(getSurveyAtOffset(99)).toBe(survey);
});

test('short moves that total over 100 m give a new survey', () => {
  const survey = getSurveyAtOffset(0);
  getSurveyAtOffset(60);
  expect(getSurveyAtOffset(101)).not.toBe(survey);
});

test('GPS noise at the 100 m boundary does not restore the previous survey', () => {
  getSurveyAtOffset(0);
  const survey = getSurveyAtOffset(101);
  expect(getSurveyAtOffset(95)).toBe(survey);
});

test("chosen origins do not evict the survey of the phone's position", () => {
  const survey = getSurveyAtOffset(0);
  cache.getSurvey({ ...LOCALITIES.Hobart, name: 'Hobart' });
  cache.getSurvey({ ...LOCALITIES.Sydney, name: 'Sydney' });
  expect(getSurveyAtOffset(20)).toBe(survey);
});
