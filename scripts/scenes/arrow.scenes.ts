import type { Page } from 'playwright-core';

import type { Scene } from './scene';
import { LOCALITIES } from '../../dev/localities';
import { setSimulatorState } from '../preview/preview-page';

function openBestTvSite(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Best for TV' }).click();
}

/** A scene that starts on Arrow, aimed at the best TV site. */
function createArrowScene({ prepare, ...scene }: Scene): Scene {
  return {
    ...scene,
    prepare: async (page) => {
      await openBestTvSite(page);
      await prepare?.(page);
    },
  };
}

function createRadioScene(type: 'AM' | 'FM' | 'DAB'): Scene {
  return {
    name: `arrow-${type.toLowerCase()}`,
    simulatorState: { position: LOCALITIES.Hobart },
    preferences: { listTypes: [type] },
    prepare: (page) => page.getByRole('button', { name: 'Nearest site' }).click(),
    expectedText: 'Magnetic',
  };
}

const tvScenes: Scene[] = [
  { name: 'arrow', expectedText: 'Turn right' },
  { name: 'arrow-on-target', simulatorState: { trueHeadingDeg: 359 }, expectedText: 'On target' },
  {
    name: 'arrow-vertical',
    simulatorState: { position: LOCALITIES.Maryborough },
    expectedText: 'standing upright',
  },
  {
    name: 'arrow-two-bands',
    simulatorState: { position: LOCALITIES['Alice Springs'] },
    expectedText: 'combination antenna',
  },
  {
    name: 'arrow-try-both',
    simulatorState: { position: { latitude: -42.08, longitude: 145.555 } },
    expectedText: 'Try both',
  },
  {
    name: 'arrow-channels',
    prepare: async (page) => {
      await page.getByRole('button', { name: 'All 6 channels' }).click();
      await page.getByText('Rescan your TV').scrollIntoViewIfNeeded();
    },
    expectedText: 'Show less',
  },
  {
    name: 'arrow-expanded',
    prepare: (page) => page.getByRole('button', { name: 'Expand' }).click(),
    expectedText: '21.7 km',
  },
  {
    name: 'arrow-picker',
    prepare: (page) => page.getByRole('button', { name: 'change site' }).click(),
    expectedText: 'Choose a site',
  },
  {
    name: 'arrow-calibrate',
    simulatorState: { compass: 'uncalibrated' },
    expectedText: 'Calibrate compass',
  },
  {
    name: 'arrow-no-compass',
    simulatorState: { compass: 'absent' },
    expectedText: 'No compass reading',
  },
  {
    name: 'arrow-face-down',
    simulatorState: { pitchDeg: 180 },
    expectedText: 'Hold the phone level',
  },
  {
    name: 'arrow-approximate',
    simulatorState: { positionAccuracyM: 2000 },
    expectedText: 'Approximate location',
  },
  {
    name: 'arrow-too-close',
    prepare: (page) =>
      setSimulatorState(page, {
        position: { latitude: -37.8375, longitude: 145.3468 },
        positionAccuracyM: 60,
      }),
    expectedText: 'Too close to aim',
  },
];

export const scenes: Scene[] = [
  ...tvScenes.map(createArrowScene),
  createRadioScene('AM'),
  createRadioScene('FM'),
  createRadioScene('DAB'),
  {
    name: 'arrow-location-off',
    route: '/arrow?siteId=acma-3397',
    simulatorState: { locationPermission: 'blocked' },
    expectedText: 'No direction yet',
  },
  {
    name: 'arrow-waiting',
    route: '/arrow?siteId=acma-3397',
    simulatorState: { position: null },
    expectedText: 'No direction yet',
  },
  {
    name: 'arrow-no-site',
    route: '/arrow',
    simulatorState: { position: null },
    expectedText: 'No site to point at',
  },
];
