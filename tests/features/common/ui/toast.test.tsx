import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { showToast } from '@/features/common/ui/feedback/toast';

import { listAnnouncements } from '../../../support/announcements';
import { advanceTime } from '../../../support/app-lifecycle';
import { flushAppUpdates, pressControl } from '../../../support/render-app';
import { CUSTOM_SITE } from '../../../support/sample-records';
import { renderWithSavedSites } from '../../../support/saved-sites';
import { openTab } from '../../../support/tab-bar';

const CONFIRMATION = { tone: 'success', message: 'Saved' };
const FAILURE = { tone: 'error', message: 'Failed' };
const REMOVAL = {
  tone: 'success',
  message: 'Removed',
  action: { label: 'Undo', onPress: jest.fn() },
};

async function renderToasts(contents, route = '/favourites') {
  await renderWithSavedSites({ route });
  act(() => contents.forEach((content) => showToast(content)));
}

function listToastMessages() {
  return screen.queryAllByText(/^(Saved|Failed|Removed)/).map(({ props }) => props.children);
}

beforeEach(() => REMOVAL.action.onPress.mockClear());

test('a toast is announced', async () => {
  await renderToasts([CONFIRMATION]);
  expect(listAnnouncements()).toEqual(['Saved']);
});

test('the button runs the action', async () => {
  await renderToasts([REMOVAL]);
  await pressControl('Undo');
  expect(REMOVAL.action.onPress).toHaveBeenCalledTimes(1);
});

test('a press on the message does not run the action', async () => {
  await renderToasts([REMOVAL]);
  fireEvent.press(screen.getByText('Removed'));
  expect(REMOVAL.action.onPress).not.toHaveBeenCalled();
});

test.each(['Undo', 'Hide message'])('"%s" dismisses the toast', async (buttonName) => {
  await renderToasts([REMOVAL]);
  await pressControl(buttonName);
  expect(listToastMessages()).toEqual([]);
});

test.each([
  [3999, ['Removed', 'Saved']],
  [4000, ['Removed']],
  [8000, []],
])('after %d ms the remaining toasts are %j', async (elapsedMs, expectedMessages) => {
  await renderToasts([REMOVAL, CONFIRMATION]);
  await advanceTime(elapsedMs);
  expect(listToastMessages()).toEqual(expectedMessages);
});

test('with a screen reader, a toast with an action has no timeout', async () => {
  await renderToasts([REMOVAL]);
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  await advanceTime(60_000);
  expect(listToastMessages()).toEqual(['Removed']);
});

test('a toast replaces only those without an action', async () => {
  await renderToasts([REMOVAL, CONFIRMATION, FAILURE]);
  expect(listToastMessages()).toEqual(['Removed', 'Failed']);
});

test('opening a screen dismisses a confirmation', async () => {
  await renderToasts([CONFIRMATION], '/');
  await pressControl('Add a custom site');
  expect(listToastMessages()).toEqual([]);
});

test('closing a screen keeps its confirmation', async () => {
  await renderToasts([CONFIRMATION], '/site-editor');
  act(() => router.back());
  await flushAppUpdates();
  expect(listToastMessages()).toEqual(['Saved']);
});

test('changing the tab keeps an error', async () => {
  await renderToasts([FAILURE]);
  await openTab('Settings');
  expect(listToastMessages()).toEqual(['Failed']);
});

test('Undo is dismissed on navigation to Settings, where its site can be deleted', async () => {
  await renderWithSavedSites({
    route: '/favourites',
    customSites: [CUSTOM_SITE],
    favouriteSites: [CUSTOM_SITE],
  });
  await pressControl('Remove Hill test from favourites');
  expect(screen.getByText('Undo')).toBeVisible();
  await openTab('Settings');
  expect(screen.queryByText('Undo')).toBeNull();
});

describe('with the keyboard open', () => {
  function mockKeyboardState(state) {
    useKeyboardState.mockImplementation((selector) => selector(state));
  }

  beforeEach(() => mockKeyboardState({ isVisible: true, height: 300 }));
  afterEach(() => mockKeyboardState({ isVisible: false, height: 0 }));

  test('a toast is above it', async () => {
    await renderToasts([FAILURE]);
    expect(screen.getByTestId('toast-host')).toHaveStyle({ bottom: 316 });
  });
});
