import { screen } from 'expo-router/testing-library';

import { LOCALITIES } from '../../../../dev/localities';
import { pressControl, renderApp } from '../../../support/render-app';
import {
  createStationTarget,
  getTargetName,
  LOOKOUT_HILL_ID,
  renderArrow,
  renderGumerachaArrow,
} from '../render-arrow';

describe('No picture?', () => {
  async function renderTvHelp(simulatorState) {
    await renderGumerachaArrow(simulatorState);
    await pressControl('No picture?');
  }

  test('names a channel for manual tuning', async () => {
    await renderTvHelp();
    expect(screen.getByText(/^Or tune RF 49 by hand/)).toBeVisible();
  });

  test('offers Mount Lofty with its profile, the turn and the change of band', async () => {
    await renderTvHelp();
    expect(screen.getByLabelText(/^Terrain profile to Mount Lofty. Hills block/)).toBeVisible();
    expect(screen.getByText('Turn the antenna 131° to the left')).toBeVisible();
    expect(screen.getByText('Rods stay flat, but it needs a VHF antenna')).toBeVisible();
  });

  test('shows that a choice carries only ABC', async () => {
    await renderApp({ simulatorState: { position: LOCALITIES.Winton } });
    await pressControl(/Best for TV/);
    await pressControl('No picture?');
    expect(screen.getByRole('img', { name: 'Carries ABC' })).toBeVisible();
  });

  test('returns to Arrow with a choice that no longer follows Best for TV', async () => {
    const { setSimulatorState } = await renderApp({
      simulatorState: { position: LOCALITIES.Gumeracha },
    });
    await pressControl(/Best for TV/);
    await pressControl('No picture?');
    await pressControl('Aim at Mount Lofty');
    await setSimulatorState({ position: LOCALITIES.Hobart });
    expect(getTargetName()).toBe('Mount Lofty');
  });

  test('names VAST where there is no other choice', async () => {
    await renderTvHelp({ position: LOCALITIES.Nullarbor });
    expect(screen.getByText(/^No other TV transmitter/)).toBeVisible();
    expect(screen.getByText(/VAST satellite TV/)).toBeVisible();
  });

  test('does not name VAST outside Australia', async () => {
    await renderTvHelp({ position: { latitude: 51.5, longitude: -0.1 } });
    expect(screen.getByText('If the picture breaks up')).toBeVisible();
    expect(screen.queryByText(/VAST/)).toBeNull();
  });

  test('has the checks without a position', async () => {
    await renderTvHelp({ position: null });
    expect(screen.getByText('Switch on the booster')).toBeVisible();
  });
});

describe('Poor reception?', () => {
  async function renderRadioHelp(siteTarget) {
    await renderArrow(siteTarget, { position: LOCALITIES.Werribee });
    await pressControl('Poor reception?');
  }

  test("aims at the station's other transmitter", async () => {
    await renderRadioHelp(createStationTarget(LOOKOUT_HILL_ID, 'triple j'));
    await pressControl('Aim at Mount Dandenong');
    expect(screen).toHavePathname('/arrow');
    expect(screen).toHaveSearchParams(createStationTarget('acma-12014', 'triple j'));
  });

  test('asks for the station when none is selected', async () => {
    await renderRadioHelp({ siteId: LOOKOUT_HILL_ID, type: 'FM' });
    await pressControl('triple j · 107.1 MHz');
    expect(screen.getByText(/^Tune to 107.5 MHz/)).toBeVisible();
  });

  test('has checks for the type', async () => {
    await renderRadioHelp({ siteId: 'acma-40504', type: 'AM' });
    expect(screen.getByText('Turn the whole radio slowly')).toBeVisible();
  });
});
