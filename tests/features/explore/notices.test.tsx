import { fireEvent, screen } from 'expo-router/testing-library';

import { renderExplore } from './render-explore';
import { LOCALITIES } from '../../../dev/localities';
import { advanceTime } from '../../support/app-lifecycle';
import { flushAppUpdates, pressControl } from '../../support/render-app';
import { getRowLabels } from '../../support/screen-queries';

const NOTICE_DELAY_MS = 2500;

test('revoking location replaces the labels with "Location off"', async () => {
  const { setSimulatorState } = await renderExplore();
  await setSimulatorState({ locationPermission: 'blocked' });
  await advanceTime(NOTICE_DELAY_MS);
  expect(screen.getByText('Location off')).toBeVisible();
  expect(screen.queryByText('Selby')).toBeNull();
});

test('a phone with no compass lists the sites instead', async () => {
  await renderExplore({ simulatorState: { compass: 'absent' } });
  await advanceTime(NOTICE_DELAY_MS);
  await pressControl('List 7 sites');
  expect(getRowLabels()).toHaveLength(7);
});

test.each([
  ['Calibrate compass', { compass: 'uncalibrated' }],
  ['Approximate location', { positionAccuracyM: 2000 }],
])('"%s" appears with the labels', async (title, simulatorState) => {
  await renderExplore({ simulatorState });
  await advanceTime(NOTICE_DELAY_MS);
  expect(screen.getByText(title)).toBeVisible();
  expect(screen.getByText('Selby')).toBeVisible();
});

test('a warning opens its remedy', async () => {
  await renderExplore({ simulatorState: { compass: 'uncalibrated' } });
  await advanceTime(NOTICE_DELAY_MS);
  await pressControl('Calibrate compass');
  expect(screen.getByText(/figure eight/)).toBeVisible();
});

test('with location denied, a chosen town is named and its labels are approximate', async () => {
  await renderExplore({ simulatorState: { locationPermission: 'blocked' } });
  await pressControl('Choose a town instead');
  fireEvent.changeText(screen.getByRole('searchbox'), 'Echuca');
  await flushAppUpdates();
  await pressControl(/^Echuca,/);
  expect(screen.getByText('Measured from Echuca')).toBeVisible();
  expect(screen.getByText('Approximate direction')).toBeVisible();
});

test('laying the phone flat replaces the labels with an instruction', async () => {
  const { setSimulatorState } = await renderExplore();
  await setSimulatorState({ pitchDeg: 0 });
  expect(screen.getByText('Hold the phone upright')).toBeVisible();
  expect(screen.queryByText('Selby')).toBeNull();
});

test('raising a flat phone shows the labels', async () => {
  const { setSimulatorState } = await renderExplore({ simulatorState: { pitchDeg: 0 } });
  await setSimulatorState({ pitchDeg: 90 });
  expect(screen.getByText('Selby')).toBeVisible();
});

describe('with nothing in range', () => {
  test('the smallest radius that has a site is offered', async () => {
    await renderExplore({
      simulatorState: { position: { latitude: -38.2, longitude: 145.5 } },
      preferences: { exploreTypes: ['DAB'] },
    });
    await pressControl('Look within 50 km');
    expect(screen.getByText('Mount Dandenong')).toBeVisible();
  });

  test('an Unlikely TV site is not suggested', async () => {
    await renderExplore({ simulatorState: { position: LOCALITIES.Nullarbor } });
    expect(screen.getByText('No TV transmitter in range')).toBeVisible();
    expect(screen.queryByText('Point to site')).toBeNull();
  });

  test('Arrow is offered for a radio site beyond every radius', async () => {
    await renderExplore({
      simulatorState: { position: LOCALITIES.Nullarbor },
      preferences: { exploreTypes: [] },
    });
    await pressControl('Point to site');
    expect(screen).toHavePathname('/arrow');
  });
});
