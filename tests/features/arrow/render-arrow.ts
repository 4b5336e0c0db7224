import { act, screen } from 'expo-router/testing-library';

import { openArrow, openBestTvArrow } from '@/features/common/routes/routes';

import { LOCALITIES } from '../../../dev/localities';
import { advanceTime } from '../../support/app-lifecycle';
import { flushAppUpdates, pressControl, renderApp, typeText } from '../../support/render-app';
import { fixtureSiteIndex } from '../../support/site-indexes';

const MOUNT_GOULD_ID = 'acma-501000';
/** At 359° from Berwick, the simulator's default position. */
export const MOUNT_DANDENONG_ID = 'acma-12013';
export const LOOKOUT_HILL_ID = 'acma-36240';

async function renderAppAndNavigate(navigate, options) {
  const app = await renderApp(options);
  act(navigate);
  await flushAppUpdates();
  return app;
}

export function renderArrow(siteTarget, simulatorState = {}, dependencies = {}) {
  return renderAppAndNavigate(() => openArrow(siteTarget), { simulatorState, dependencies });
}

/** Opens Mount Dandenong as Best for TV, from Berwick. */
export function renderBerwickArrow(simulatorState = {}) {
  return renderAppAndNavigate(() => openBestTvArrow(MOUNT_DANDENONG_ID), { simulatorState });
}

/** Mount Gould (Strong) is at 354° and Mount Lofty (Fair) at 223°. */
export function renderGumerachaArrow(simulatorState = {}) {
  return renderArrow(
    { siteId: MOUNT_GOULD_ID },
    { position: LOCALITIES.Gumeracha, ...simulatorState },
  );
}

export function createStationTarget(siteId, stationName) {
  const { transmitters } = fixtureSiteIndex.siteById.get(siteId);
  const { id, type } = transmitters.find((transmitter) => transmitter.stationName === stationName);
  return { siteId, type, transmitterId: id };
}

/** Makes the town `name` the origin, on a screen that has no position. */
export async function chooseTown(name) {
  await pressControl('Choose a town instead');
  await typeText('Search towns', name);
  await pressControl(new RegExp(`^${name},`));
}

/** Passes the 2 s compass timeout, calibration delay and permission poll. */
export async function advancePastSensorTimeouts() {
  await advanceTime(2500);
  await flushAppUpdates();
}

export function getTargetName() {
  const button = screen.getByRole('button', { name: /, change site$/ });
  return button.props.accessibilityLabel.replace(', change site', '');
}
