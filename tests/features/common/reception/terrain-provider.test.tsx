import { screen } from 'expo-router/testing-library';

import * as stationChoices from '@/domain/reception/station-choices';
import * as tvRecommendation from '@/domain/reception/tv-recommendation';

import { LOCALITIES } from '../../../../dev/localities';
import { advanceTime } from '../../../support/app-lifecycle';
import { bundledTerrain } from '../../../support/bundled-terrain';
import { pressControl, renderApp, typeText } from '../../../support/render-app';

const RETRY_INTERVAL_MS = 30_000;
const LOAD_ERROR = new Error('Unable to download asset');
const POSITION_60_M_NORTH = {
  ...LOCALITIES.Berwick,
  latitude: LOCALITIES.Berwick.latitude + 0.00054,
};

function renderAppWithOneLoadFailure() {
  const loadTerrain = jest.fn().mockRejectedValueOnce(LOAD_ERROR).mockResolvedValue(bundledTerrain);
  return renderApp({ dependencies: { loadTerrain } });
}

test('a failure to load the terrain is logged', async () => {
  const { logError } = await renderAppWithOneLoadFailure();
  expect(logError).toHaveBeenCalledWith('Failed to load the terrain', LOAD_ERROR);
});

test('a retry after a failure adds the grade', async () => {
  await renderAppWithOneLoadFailure();
  expect(screen.queryByText(/^Strong/)).toBeNull();
  await advanceTime(RETRY_INTERVAL_MS);
  expect(screen.getByText(/^Strong/)).toBeVisible();
});

test('Nearby and Arrow share one survey, also after a 60 m move', async () => {
  const surveyTvSites = jest.spyOn(tvRecommendation, 'surveyTvSites');
  const { setSimulatorState } = await renderApp();
  await pressControl(/^Best for TV: Mount Dandenong/);
  await setSimulatorState({ position: POSITION_60_M_NORTH });
  expect(surveyTvSites).toHaveBeenCalledTimes(1);
});

test("a station's choices are scored from the same origin after a 60 m move", async () => {
  const listStationChoices = jest.spyOn(stationChoices, 'listStationChoices');
  const { setSimulatorState } = await renderApp();
  await typeText('Search sites', 'triple j');
  await setSimulatorState({ position: POSITION_60_M_NORTH });
  const [, , origin] = listStationChoices.mock.lastCall;
  expect(origin).toMatchObject(LOCALITIES.Berwick);
});
