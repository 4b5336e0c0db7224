import { fireEvent, screen } from 'expo-router/testing-library';

import { LIGHT_THEME } from '@/features/common/ui/theme';
import { AUSTRALIA_REGION } from '@/features/map/geometry/map-viewport';

import {
  emitMapEvent,
  HOBART_REGION,
  MapView,
  Polyline,
  queryNativeMap,
  renderReadyMap,
} from './render-google-map';
import { LOCALITIES } from '../../../../dev/localities';
import { pressControl, flushAppUpdates } from '../../../support/render-app';
import { NEARBY_PIN } from '../map-queries';
import { chooseLocality } from '../render-map';

async function renderMapWithSelection() {
  await renderReadyMap();
  fireEvent.press(screen.getByLabelText(NEARBY_PIN));
  await emitMapEvent('press', { action: 'marker-press' });
}

test("draws the user's dot itself, without showsUserLocation", async () => {
  await renderReadyMap();
  expect(queryNativeMap().props.showsUserLocation).toBeUndefined();
  expect(screen.getByLabelText('Your location').props.coordinate.longitude).toBeCloseTo(
    LOCALITIES.Berwick.longitude,
  );
});

test("a pin is childless and has its primary type's colour", async () => {
  await renderReadyMap();
  const pin = screen.getByLabelText(NEARBY_PIN);
  expect(pin).toHaveProp('pinColor', LIGHT_THEME.colors.fm);
  expect(pin).toBeEmptyElement();
});

test('a cluster stops tracking its view once drawn', async () => {
  await renderReadyMap();
  await flushAppUpdates();
  expect(screen.getByLabelText('Group of 30 sites')).toHaveProp('tracksViewChanges', false);
});

test('pressing a pin opens its callout and draws a line to it', async () => {
  await renderMapWithSelection();
  expect(screen.getByTestId('site-callout')).toHaveTextContent(/^Frankston/);
  expect(screen.UNSAFE_getByType(Polyline).props.coordinates[1]).toEqual(
    screen.getByLabelText(NEARBY_PIN).props.coordinate,
  );
});

test('pressing the background closes the callout', async () => {
  await renderMapWithSelection();
  await emitMapEvent('press');
  expect(screen.queryByTestId('site-callout')).toBeNull();
});

test('pressing a label, which Android cannot disable, closes the callout', async () => {
  await renderMapWithSelection();
  fireEvent.press(screen.getByText('Drysdale'));
  expect(screen.queryByTestId('site-callout')).toBeNull();
});

test('the zoom buttons move the native camera', async () => {
  const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera');
  await renderReadyMap();
  await pressControl('Zoom out');
  expect(animateCamera).toHaveBeenLastCalledWith(expect.objectContaining({ zoom: 7 }));
});

test('pressing a pin cancels the camera animation that iOS starts', async () => {
  const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockClear();
  await renderMapWithSelection();
  expect(animateCamera.mock.lastCall[0].center.longitude).toBeCloseTo(LOCALITIES.Berwick.longitude);
});

test('the first fix centres a map that has reported only its initial region', async () => {
  const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockClear();
  const { setSimulatorState } = await renderReadyMap({ simulatorState: { position: null } });
  const roundedRegion = { ...AUSTRALIA_REGION, longitude: AUSTRALIA_REGION.longitude + 0.02 };
  await emitMapEvent('regionChangeComplete', { region: roundedRegion });
  await setSimulatorState({ position: LOCALITIES.Hobart });
  expect(animateCamera.mock.lastCall[0].center.latitude).toBeCloseTo(LOCALITIES.Hobart.latitude);
});

test('a long press opens the editor at that point', async () => {
  await renderReadyMap();
  await emitMapEvent('longPress', { coordinate: { latitude: -34, longitude: 151 } });
  expect(screen).toHavePathnameWithParams('/site-editor?latitude=-34&longitude=151');
});

test('a pan to Antarctica returns to the south of Tasmania', async () => {
  const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockClear();
  await renderReadyMap();
  await emitMapEvent('regionChangeComplete', { region: { ...HOBART_REGION, latitude: -70 } });
  expect(animateCamera.mock.lastCall[0].center.latitude).toBeCloseTo(-44, 0);
});

test("a pan across the antimeridian returns, although Android's longitudeDelta is negative", async () => {
  const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockClear();
  await renderReadyMap();
  const region = { latitude: -29, longitude: 179, latitudeDelta: 7, longitudeDelta: -356 };
  await emitMapEvent('regionChangeComplete', { region });
  expect(animateCamera.mock.lastCall[0]).toMatchObject({
    center: { longitude: expect.closeTo(169, 0) },
    zoom: 7.1,
  });
});

test('"Check TV here" uses the native camera, which may be ahead of the last region', async () => {
  await renderReadyMap();
  await emitMapEvent('regionChangeComplete', { region: HOBART_REGION });
  await emitMapEvent('regionChange', { region: { ...HOBART_REGION, ...LOCALITIES.Winton } });
  await pressControl('Check TV here');
  expect(screen.getByLabelText(/^TV at Pin near Winton/)).toBeVisible();
});

test('a chosen origin is pinned and named', async () => {
  await renderReadyMap();
  await chooseLocality('Halls Gap');
  const { coordinate } = screen.getByLabelText('Chosen place: Halls Gap').props;
  expect(coordinate.latitude).toBeCloseTo(-37.14, 1);
  expect(queryNativeMap()).toContainElement(screen.getByText('Halls Gap'));
});

test.each([
  ['light', false],
  ['dark', true],
])('in %s appearance, having style rules is %s', async (appearance, expected) => {
  await renderReadyMap({ preferences: { appearance } });
  expect(JSON.parse(queryNativeMap().props.customMapStyleString).length > 0).toBe(expected);
});
