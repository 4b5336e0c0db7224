import { act, render, screen } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from '../../../src/features/ui/sheet';
import { SheetQueueProvider } from '../../../src/features/ui/sheet-queue';
import { NEWER_DATASET, REMOVED_SITE } from '../../data/sample-records';
import { advanceTime } from '../../support/app-lifecycle';
import { pressControl, settleApp } from '../../support/render-app';
import { renderWithSavedSites } from '../../support/saved-sites';

/** Starts a data update, opens the privacy sheet, and then lets the download finish. */
async function finishUpdateUnderSheet(favouriteSites) {
  let finishDownload;
  const download = new Promise((resolve) => (finishDownload = resolve));
  await renderWithSavedSites({
    route: '/settings',
    favouriteSites,
    dependencies: { datasetClient: { downloadDataset: () => download } },
  });
  await pressControl('Update data');
  await pressControl(/^Privacy/);
  await act(async () => finishDownload(NEWER_DATASET));
  await settleApp();
}

describe('a second sheet', () => {
  beforeEach(() => finishUpdateUnderSheet([REMOVED_SITE]));

  test('is not presented while the first is open', () => {
    expect(screen.queryByText('Your favourites changed')).toBeNull();
  });

  test('is presented after the first closes', async () => {
    await pressControl('Close');
    expect(screen.getByText('Your favourites changed')).toBeVisible();
  });
});

describe('a toast under a sheet', () => {
  beforeEach(async () => {
    await finishUpdateUnderSheet([]);
    await advanceTime(10_000);
    await pressControl('Close');
  });

  test('remains until the sheet closes', () => {
    expect(screen.getByTestId('toast')).toBeOnTheScreen();
  });

  test('times out after the sheet closes', async () => {
    await advanceTime(4000);
    expect(screen.queryByTestId('toast')).toBeNull();
  });
});

test('a sheet dismisses the keyboard when it opens', async () => {
  await renderWithSavedSites({});
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await pressControl(/^Radius/);
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a sheet subtracts the bottom inset from the keyboard height', () => {
  render(
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <Sheet title="Choose a site" onClose={() => {}} />
    </SafeAreaInsetsContext>,
    { wrapper: SheetQueueProvider },
  );
  expect(screen.UNSAFE_queryByProps({ keyboardVerticalOffset: -34 })).not.toBeNull();
});
