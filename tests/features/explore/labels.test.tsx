import { screen, within } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import { HeadingProvider } from '@/features/common/heading/heading-provider';
import { LabelLayer } from '@/features/explore/label-layer';

import { renderExplore } from './render-explore';
import { LOCALITIES } from '../../../dev/localities';
import { advanceTime } from '../../support/app-lifecycle';
import { pressControl, flushAppUpdates } from '../../support/render-app';
import { renderWithSensors } from '../../support/render-with-sensors';
import { CUSTOM_SITE } from '../../support/sample-records';
import { renderWithSavedSites } from '../../support/saved-sites';
import { getRowLabels } from '../../support/screen-queries';
import { fixtureSiteIndex } from '../../support/site-indexes';

describe('position', () => {
  const FRAME = { width: 400, height: 533 };

  async function renderLabel(bearingDeg, trueHeadingDeg, onRender = jest.fn()) {
    const [site] = fixtureSiteIndex.sites;
    const groups = [{ site, masts: [site], bearingDeg, distanceKm: 10, isBestForTv: false }];
    const app = await renderWithSensors(
      () => (
        <HeadingProvider axis="camera">
          <Profiler id="labels" onRender={onRender}>
            <LabelLayer {...FRAME} groups={groups} />
          </Profiler>
        </HeadingProvider>
      ),
      { trueHeadingDeg },
    );
    await flushAppUpdates();
    return app;
  }

  function getLabelCentrePercent() {
    const { width, transform } = getAnimatedStyle(screen.getByTestId('site-label'));
    return (100 * (transform[0].translateX + width / 2)) / FRAME.width;
  }

  test.each([
    [105, 90],
    [5, 350],
  ])(
    'a site at %i° is at three quarters of the width when facing %i°',
    async (bearingDeg, headingDeg) => {
      await renderLabel(bearingDeg, headingDeg);
      expect(getLabelCentrePercent()).toBeCloseTo(75, 0);
    },
  );

  test('100 heading samples move a label with no React render', async () => {
    const onRender = jest.fn();
    const { setSimulatorState } = await renderLabel(105, 90, onRender);
    onRender.mockClear();
    for (let sampleIndex = 1; sampleIndex <= 100; sampleIndex++) {
      await setSimulatorState({ trueHeadingDeg: 90 + 0.3 * sampleIndex });
      await advanceTime(17);
    }
    await flushAppUpdates();
    expect(getLabelCentrePercent()).toBeCloseTo(25, 0);
    expect(onRender).not.toHaveBeenCalled();
  });
});

describe('tapping', () => {
  test('a label opens Site Detail', async () => {
    await renderExplore();
    await pressControl('Selby, 13.5 km, TV');
    expect(screen.getByRole('heading', { name: 'Selby' })).toBeVisible();
  });

  test('a shared label lists its masts', async () => {
    await renderExplore();
    await pressControl(/^Mount Dandenong and 2 other sites, 21.7 km, .*Best for TV$/);
    expect(getRowLabels()).toHaveLength(3);
  });

  test.each([
    ['left', 90],
    ['right', 270],
  ])('the %s chevron lists the sites beyond that edge', async (side, trueHeadingDeg) => {
    await renderExplore({ simulatorState: { trueHeadingDeg } });
    await pressControl(new RegExp(`^7 sites to your ${side}`));
    expect(getRowLabels()).toHaveLength(7);
  });

  test('the overflow count lists the sites with no label', async () => {
    await renderExplore({
      simulatorState: { position: LOCALITIES.Sydney, trueHeadingDeg: 290 },
      preferences: { exploreTypes: [], exploreRadiusKm: 100 },
    });
    const { accessibilityLabel } = screen.getByRole('button', { name: /ahead$/ }).props;
    await pressControl(accessibilityLabel);
    expect(getRowLabels()).toHaveLength(parseInt(accessibilityLabel, 10));
  });

  test('a list stays open when the phone is lowered to read it', async () => {
    const { setSimulatorState } = await renderExplore();
    await pressControl(/^Mount Dandenong and/);
    await setSimulatorState({ pitchDeg: 0, trueHeadingDeg: 180 });
    expect(getRowLabels()).toHaveLength(3);
  });
});

describe('filters', () => {
  test('a chip adds its type with no turn of the phone', async () => {
    await renderExplore();
    expect(screen.queryByText('Kallista')).toBeNull();
    await pressControl('FM', 'checkbox');
    expect(screen.getByText('Kallista')).toBeVisible();
  });

  test('the types and radius persist across a restart', async () => {
    const { restartApp } = await renderExplore();
    await pressControl('AM', 'checkbox');
    await pressControl('100 km', 'radio');
    await restartApp('/explore');
    expect(screen.getByRole('checkbox', { name: 'AM' })).toBeChecked();
    expect(screen.getByRole('radio', { name: '100 km' })).toBeChecked();
  });
});

describe('the best TV site', () => {
  const AT_ECHUCA = { position: LOCALITIES.Echuca, trueHeadingDeg: 203 };

  test('is labelled beyond the radius', async () => {
    await renderExplore({ simulatorState: AT_ECHUCA });
    expect(
      screen.getByRole('button', { name: /^Mount Alexander, 102\.\d km, .*Best for TV$/ }),
    ).toBeVisible();
  });

  test.each([
    ['left', 280],
    ['right', 120],
  ])('is marked at the %s edge when facing %i°', async (side, trueHeadingDeg) => {
    await renderExplore({ simulatorState: { ...AT_ECHUCA, trueHeadingDeg } });
    expect(
      screen.getByRole('button', { name: `1 site to your ${side}, including the best TV site` }),
    ).toBeVisible();
  });

  test('is the only marked row of a list', async () => {
    await renderExplore({ simulatorState: { trueHeadingDeg: 90 } });
    await pressControl(/^7 sites to your left/);
    const markedRows = screen
      .getAllByTestId('site-row')
      .filter((row) => within(row).queryByText('Best for TV'));
    expect(markedRows).toHaveLength(1);
    expect(markedRows[0]).toHaveTextContent(/^Mount Dandenong.*21\.7 km/);
  });
});

describe('a list with only FM selected', () => {
  beforeEach(async () => {
    await renderExplore({ preferences: { exploreTypes: ['FM'] } });
    await pressControl(/^Mount Dandenong and/);
  });

  test('names no TV network', () => {
    expect(getRowLabels().join()).not.toMatch(/Seven|Nine|Ten\b|networks/);
  });

  test('does not mark the best TV site', () => {
    expect(getRowLabels().join()).not.toContain('Best for TV');
  });
});

describe("a site at the user's own position", () => {
  const selby = fixtureSiteIndex.sites.find(({ name }) => name === 'Selby');
  const position = { latitude: selby.latitude, longitude: selby.longitude };

  test('has no label', async () => {
    await renderExplore({ simulatorState: { position } });
    expect(screen.getByText('1 close by')).toBeVisible();
    expect(screen.queryByText('Selby')).toBeNull();
  });

  test('is listed as too close', async () => {
    await renderExplore({ simulatorState: { position } });
    await pressControl('1 site too close to label');
    expect(getRowLabels()).toEqual([expect.stringMatching(/^Selby/)]);
  });
});

test.each(['FM', 'DAB'])('a site opened with only %s selected keeps that type', async (type) => {
  await renderExplore({
    simulatorState: { trueHeadingDeg: 90 },
    preferences: { exploreTypes: [type] },
  });
  await pressControl(/to your left$/);
  await pressControl(getRowLabels().find((label) => label.startsWith('Mount Dandenong')));
  expect(screen).toHaveSearchParams({ id: expect.any(String), type });
});

test('the labels follow a new position', async () => {
  const { setSimulatorState } = await renderExplore();
  await setSimulatorState({ position: LOCALITIES.Sydney });
  expect(screen.getByRole('button', { name: /^Gore Hill.*Best for TV$/ })).toBeVisible();
});

test('a custom site has a label of its own', async () => {
  await renderWithSavedSites({
    route: '/explore',
    customSites: [CUSTOM_SITE],
    simulatorState: {
      cameraPermission: 'granted',
      position: LOCALITIES.Sydney,
      trueHeadingDeg: 233,
    },
    preferences: { exploreRadiusKm: 25 },
  });
  expect(screen.getByRole('button', { name: 'Hill test, 24.2 km, FM, Custom' })).toBeVisible();
});
