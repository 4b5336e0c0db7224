import type { Page } from 'playwright-core';

import type { Scene } from './scene';
import { LOCALITIES } from '../../dev/localities';
import { setSimulatorState } from '../preview/preview-page';

/** A summer evening in Gumeracha: Mount Gould is at 354°, Mount Lofty at 223° and the sun at 258°. */
const GUMERACHA_EVENING = {
  position: LOCALITIES.Gumeracha,
  clockOffsetMs: Date.parse('2027-01-08T08:00Z') - Date.now(),
};
const LIGHTNING_RIDGE = { latitude: -29.428, longitude: 147.979 };
const LOOKOUT_HILL_ROUTE = '/arrow?siteId=acma-36240';

/** Returns a `prepare` function that presses each of `buttonNames` in turn. */
function pressButtons(...buttonNames: string[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of buttonNames) await page.getByRole('button', { name }).first().click();
  };
}

/** A scene that starts on Arrow, aimed at the best TV site. */
function createTvScene({ prepare, simulatorState, ...scene }: Scene): Scene {
  return {
    ...scene,
    simulatorState: { ...GUMERACHA_EVENING, ...simulatorState },
    prepare: async (page) => {
      await pressButtons('Best for TV')(page);
      await prepare?.(page);
    },
  };
}

/** `scene`, and the same state in expanded mode. */
function addExpandedScene(scene: Scene): Scene[] {
  const expandedScene: Scene = {
    ...scene,
    name: scene.name.replace('arrow', 'arrow-expanded'),
    prepare: async (page) => {
      await scene.prepare?.(page);
      await pressButtons('Expand')(page);
    },
  };
  return [scene, expandedScene];
}

const tvScenes: Scene[] = [
  { name: 'arrow', expectedText: 'Turn right 44°' },
  { name: 'arrow-on-target', simulatorState: { trueHeadingDeg: 354 }, expectedText: 'On target' },
  {
    name: 'arrow-facing-choice',
    simulatorState: { trueHeadingDeg: 223 },
    expectedText: 'You’re facing',
  },
  { name: 'arrow-expanded', prepare: pressButtons('Expand'), expectedText: '3.8 km' },
  {
    name: 'arrow-expanded-on-target',
    simulatorState: { trueHeadingDeg: 354 },
    prepare: pressButtons('Expand'),
    expectedText: '3.8 km',
  },
  { name: 'arrow-picker', prepare: pressButtons('change site'), expectedText: 'Choose a site' },
  {
    name: 'arrow-terrain',
    prepare: pressButtons('Show the signal path'),
    expectedText: 'Signal from',
  },
  {
    name: 'arrow-help-tv',
    prepare: pressButtons('No picture?'),
    expectedText: 'Aim at Mount Lofty',
  },
  {
    name: 'arrow-help-abc-only',
    simulatorState: { position: LOCALITIES.Winton },
    prepare: pressButtons('No picture?'),
    expectedText: 'Then try another transmitter',
  },
  {
    name: 'arrow-help-no-choice',
    simulatorState: { position: LIGHTNING_RIDGE },
    prepare: pressButtons('No picture?'),
    expectedText: 'No other TV transmitter',
  },
  { name: 'arrow-setup-channels', prepare: pressButtons('All channels'), expectedText: 'MHz' },
  {
    name: 'arrow-setup-vertical',
    simulatorState: { position: LIGHTNING_RIDGE },
    expectedText: 'ABC is horizontal',
  },
  {
    name: 'arrow-setup-two-bands',
    simulatorState: { position: LOCALITIES['Alice Springs'] },
    expectedText: 'combination antenna',
  },
  {
    name: 'arrow-setup-two-regions',
    simulatorState: { position: { latitude: -28.0, longitude: 153.42 } },
    expectedText: 'Brisbane channels',
  },
  {
    name: 'arrow-setup-two-rows',
    simulatorState: { position: { latitude: -34.1855, longitude: 142.1625 } },
    expectedText: 'No picture?',
  },
  {
    name: 'arrow-setup-try-both',
    simulatorState: { position: { latitude: -42.08, longitude: 145.555 } },
    expectedText: 'flat, then upright',
  },
];

const warningScenes: Scene[] = [
  {
    name: 'arrow-shadow',
    prepare: pressButtons('Aim by your shadow'),
    expectedText: 'of your shadow',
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
    simulatorState: { position: LOCALITIES.Berwick, positionAccuracyM: 3000, trueHeadingDeg: 359 },
    expectedText: 'Approximate location',
  },
  {
    name: 'arrow-too-close',
    simulatorState: { position: LOCALITIES.Berwick },
    prepare: (page) =>
      setSimulatorState(page, {
        position: { latitude: -37.8375, longitude: 145.3468 },
        positionAccuracyM: 60,
      }),
    expectedText: 'Too close to aim',
  },
  {
    name: 'arrow-location-off',
    prepare: (page) => setSimulatorState(page, { locationPermission: 'blocked' }),
    expectedText: 'No direction yet',
  },
];

export const scenes: Scene[] = [
  ...tvScenes.map(createTvScene),
  ...warningScenes.flatMap(addExpandedScene).map(createTvScene),
  ...addExpandedScene({
    name: 'arrow-unlikely',
    route: LOOKOUT_HILL_ROUTE,
    expectedText: 'Unlikely to work here',
  }),
  {
    name: 'arrow-chosen-origin',
    route: LOOKOUT_HILL_ROUTE,
    simulatorState: { locationPermission: 'blocked' },
    prepare: async (page) => {
      await pressButtons('Choose a town')(page);
      await page.getByRole('dialog').locator('input').fill('Ararat');
      await pressButtons('Ararat')(page);
    },
    expectedText: 'Approximate direction',
  },
  {
    name: 'arrow-planning',
    prepare: async (page) => {
      await page.getByRole('searchbox').fill('Halls Gap');
      await pressButtons('VIC 3381', 'Best for TV', 'Point to site')(page);
    },
    expectedText: 'not from Halls Gap',
  },
  {
    name: 'arrow-radio-fm',
    route: '/arrow?siteId=acma-12014&type=FM',
    expectedText: 'more stations',
  },
  {
    name: 'arrow-radio-station',
    route: `${LOOKOUT_HILL_ROUTE}&type=FM`,
    simulatorState: { position: LOCALITIES['Halls Gap'] },
    prepare: pressButtons('triple j ·'),
    expectedText: 'more stations',
  },
  {
    name: 'arrow-radio-am',
    route: '/arrow',
    preferences: { listTypes: ['AM'] },
    expectedText: 'Turn the radio',
  },
  {
    name: 'arrow-radio-dab',
    route: '/arrow',
    preferences: { listTypes: ['DAB'] },
    expectedText: 'Block 9A',
  },
  {
    name: 'arrow-help-radio',
    route: `${LOOKOUT_HILL_ROUTE}&type=FM`,
    simulatorState: { position: LOCALITIES.Werribee },
    prepare: pressButtons('Poor reception?', 'triple j ·'),
    expectedText: 'Tune to',
  },
  {
    name: 'arrow-waiting',
    route: LOOKOUT_HILL_ROUTE,
    simulatorState: { position: null },
    expectedText: 'Waiting for GPS',
  },
  {
    name: 'arrow-no-site',
    route: '/arrow',
    simulatorState: { position: null },
    expectedText: 'No site to point at',
  },
];
