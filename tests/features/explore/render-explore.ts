import { renderApp } from '../../support/render-app';

/** By default the camera is granted and faces north from Berwick, with TV selected at 25 km. */
export function renderExplore({ simulatorState = {}, preferences = {}, dependencies = {} } = {}) {
  return renderApp({
    route: '/explore',
    simulatorState: { cameraPermission: 'granted', trueHeadingDeg: 0, ...simulatorState },
    preferences: { exploreTypes: ['DTV'], exploreRadiusKm: 25, ...preferences },
    dependencies,
  });
}
