import type { Scene } from './scene';
import { LOCALITIES } from '../../dev/localities';

const IN_CENTRAL_SYDNEY: Partial<Scene> = {
  simulatorState: { position: LOCALITIES.Sydney, trueHeadingDeg: 318 },
  preferences: { exploreRadiusKm: 100 },
};

function createScene(name: string, expectedText: string, options: Partial<Scene>): Scene {
  return {
    ...options,
    name,
    expectedText,
    route: '/explore',
    simulatorState: { cameraPermission: 'granted', trueHeadingDeg: 0, ...options.simulatorState },
  };
}

function createButtonPress(name: string): Scene['prepare'] {
  return (page) => page.getByRole('button', { name }).click();
}

export const scenes: Scene[] = [
  createScene('explore', 'Best for TV', {
    preferences: { exploreTypes: ['DTV'], exploreRadiusKm: 25 },
  }),
  createScene('explore-crowded', 'Best for TV', IN_CENTRAL_SYDNEY),
  createScene('explore-beyond-radius', 'Mount Alexander', {
    simulatorState: { position: LOCALITIES.Echuca, trueHeadingDeg: 200 },
  }),
  createScene('explore-best-off-screen', 'TV +', {
    ...IN_CENTRAL_SYDNEY,
    simulatorState: { position: LOCALITIES.Sydney, trueHeadingDeg: 260 },
  }),
  createScene('explore-shared-label', 'sites around', {
    prepare: createButtonPress('Best for TV'),
  }),
  createScene('explore-overflow-list', 'ahead', {
    ...IN_CENTRAL_SYDNEY,
    prepare: createButtonPress('ahead'),
  }),
  createScene('explore-edge-list', 'to your left', { prepare: createButtonPress('to your left') }),
  createScene('explore-camera-prompt', 'See sites around you', {
    simulatorState: { cameraPermission: 'undetermined' },
  }),
  createScene('explore-camera-denied', 'Camera off', {
    simulatorState: { cameraPermission: 'denied' },
  }),
  createScene('explore-camera-blocked', 'Camera off', {
    simulatorState: { cameraPermission: 'blocked' },
  }),
  createScene('explore-camera-unavailable', 'Camera unavailable', {
    simulatorState: { isCameraAvailable: false },
  }),
  createScene('explore-location-off', 'Location off', {
    simulatorState: { locationPermission: 'blocked' },
  }),
  createScene('explore-waiting', 'Waiting for GPS', { simulatorState: { position: null } }),
  createScene('explore-approximate', 'Approximate location', {
    simulatorState: { positionAccuracyM: 2000 },
  }),
  createScene('explore-no-compass', 'No compass', { simulatorState: { compass: 'absent' } }),
  createScene('explore-calibrate', 'Calibrate compass', {
    simulatorState: { compass: 'uncalibrated' },
  }),
  createScene('explore-calibrate-remedy', 'figure eight', {
    simulatorState: { compass: 'uncalibrated' },
    prepare: createButtonPress('Calibrate compass'),
  }),
  createScene('explore-no-tv', 'No TV transmitter in range', {
    simulatorState: { position: LOCALITIES.Nullarbor },
    preferences: { exploreTypes: ['DTV'] },
  }),
  createScene('explore-flat', 'Point the camera at the horizon', {
    simulatorState: { pitchDeg: 0 },
  }),
  createScene('explore-nothing-in-range', 'No sites within', {
    simulatorState: { position: LOCALITIES.Nullarbor },
  }),
];
