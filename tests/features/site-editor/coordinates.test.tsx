import { fireEvent, screen } from 'expo-router/testing-library';

import {
  fillFields,
  fillValidSite,
  getCoordinateTexts,
  readCustomSites,
  renderEditor,
} from './editor-harness';
import { LOCALITIES } from '../../../dev/localities';
import { listAnnouncements } from '../../support/announcements';
import { advanceTime } from '../../support/app-lifecycle';
import { pressControl, flushAppUpdates, typeText } from '../../support/render-app';

async function typeKeyByKey(label, text) {
  for (const character of text) {
    const field = screen.getByLabelText(label);
    fireEvent.changeText(field, field.props.value + character);
  }
  await flushAppUpdates();
}

describe('route parameters', () => {
  test('prefill the point, rounded to about a metre', async () => {
    await renderEditor({ query: '?latitude=-34.123456789&longitude=151' });
    expect(getCoordinateTexts()).toEqual(['-34.12346', '151.00000']);
  });

  test('are ignored when invalid', async () => {
    await renderEditor({ query: '?latitude=abc&longitude=151' });
    expect(getCoordinateTexts()).toEqual(['', '']);
  });
});

describe('a pair', () => {
  test.each(['Latitude', 'Longitude'])('pasted into %s fills both fields', async (label) => {
    await renderEditor();
    await typeText(label, '-34.5, 151.25');
    expect(getCoordinateTexts()).toEqual(['-34.5', '151.25']);
  });

  test('in a pasted map link fills both fields', async () => {
    await renderEditor();
    await typeText('Latitude', 'https://www.google.com/maps/@-36.73,146.96,15z');
    expect(getCoordinateTexts()).toEqual(['-36.73', '146.96']);
  });

  test('typed key by key is split only when the field loses focus', async () => {
    await renderEditor();
    await typeKeyByKey('Latitude', '-34.5, 151.25');
    expect(getCoordinateTexts()).toEqual(['-34.5, 151.25', '']);
    fireEvent(screen.getByLabelText('Latitude'), 'blur');
    await flushAppUpdates();
    expect(getCoordinateTexts()).toEqual(['-34.5', '151.25']);
  });

  test('in the focused field replaces the other coordinate on Save', async () => {
    const { database } = await renderEditor();
    await fillValidSite({ Latitude: '' });
    await typeKeyByKey('Latitude', '-34.5, 150.25');
    await pressControl('Save');
    expect(await readCustomSites(database)).toMatchObject([{ latitude: -34.5, longitude: 150.25 }]);
  });
});

describe('outside Australia', () => {
  const NORFOLK_ISLAND = { Latitude: '-29.03', Longitude: '167.95' };

  test('Norfolk Island has a warning, which is announced', async () => {
    await renderEditor();
    await fillValidSite(NORFOLK_ISLAND);
    expect(listAnnouncements()).toEqual([expect.stringContaining('You can still save it')]);
  });

  test('Norfolk Island can be saved', async () => {
    const { database } = await renderEditor();
    await fillValidSite(NORFOLK_ISLAND);
    await pressControl('Save');
    expect(await readCustomSites(database)).toMatchObject([{ longitude: 167.95 }]);
  });

  test('a positive latitude offers its negation', async () => {
    await renderEditor();
    await fillValidSite({ Latitude: '34.25' });
    await pressControl('Change to -34.25');
    expect(getCoordinateTexts()).toEqual(['-34.25', '151.0']);
  });

  test('no negation is offered when it would also be outside', async () => {
    await renderEditor();
    await fillValidSite({ Latitude: '51.5' });
    expect(screen.queryByRole('button', { name: /^Change to/ })).toBeNull();
  });
});

describe('Save with a latitude that lacks its minus sign', () => {
  let database;

  beforeEach(async () => {
    ({ database } = await renderEditor());
    await fillValidSite({ Latitude: '38.0', Longitude: '145.3' });
    await pressControl('Save');
  });

  test('stores nothing if the question is closed', async () => {
    await pressControl('Close');
    expect(await readCustomSites(database)).toEqual([]);
  });

  test.each([
    ['Yes, save as -38', -38],
    ['No, save as typed', 38],
  ])('after "%s" stores %d', async (answer, latitude) => {
    await pressControl(answer);
    expect(await readCustomSites(database)).toMatchObject([{ latitude }]);
  });
});

describe('Use my location', () => {
  async function requestLocation(simulatorState) {
    const app = await renderEditor({ simulatorState });
    await pressControl('Use my location');
    return app;
  }

  test.each(['granted', 'undetermined'])(
    'fills both fields when permission starts as %s',
    async (locationPermission) => {
      await requestLocation({ locationPermission });
      expect(getCoordinateTexts()).toEqual(['-33.87000', '151.21000']);
      expect(screen.queryByRole('alert')).toBeNull();
    },
  );

  test('an approximate fix shows its accuracy', async () => {
    await requestLocation({ positionAccuracyM: 2000 });
    expect(screen.getByText(/only approximate: it could be 2\.0 km out/)).toBeVisible();
  });

  test('typing over an approximate fix removes its warning', async () => {
    await requestLocation({ positionAccuracyM: 2000 });
    await typeText('Latitude', '-34');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('with location blocked, the warning opens the system settings', async () => {
    const { simulator } = await requestLocation({ locationPermission: 'blocked' });
    expect(screen.getByText(/^Location is off/)).toBeVisible();
    await pressControl('Turn on location');
    expect(simulator.getState().settingsOpenCount).toBe(1);
  });

  test('with no fix, it times out with a message', async () => {
    await requestLocation({ position: null });
    await advanceTime(15_000);
    expect(screen.getByText(/^GPS hasn’t found you/)).toBeVisible();
  });

  test('a site can be saved during the wait', async () => {
    const { database } = await requestLocation({ position: null });
    await fillValidSite();
    await pressControl('Save');
    expect(await readCustomSites(database)).toHaveLength(1);
  });

  test('a late fix does not overwrite typed coordinates', async () => {
    const { setSimulatorState } = await requestLocation({ position: null });
    await fillFields({ Latitude: '-34' });
    await setSimulatorState({ position: LOCALITIES.Hobart });
    expect(getCoordinateTexts()).toEqual(['-34', '']);
  });
});
