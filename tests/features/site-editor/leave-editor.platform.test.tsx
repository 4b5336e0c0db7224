import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { fillValidSite, readCustomSites, renderEditor } from './editor-harness';
import { pressControl, flushAppUpdates, typeText } from '../../support/render-app';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

beforeEach(() => addBackListener.mockClear());

function pressAndroidBack() {
  const listeners = addBackListener.mock.calls.map(([, listener]) => listener);
  act(() => void listeners.findLast((listener) => listener()));
}

/** iOS cancels the swipe of a screen that has `preventNativeDismiss`, then sends this event. */
function swipeIosBack() {
  const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
  fireEvent(nativeScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
}

test('the system back gesture asks before it discards changes', async () => {
  await renderEditor();
  await typeText('Name', 'Hill');
  Platform.select({ ios: swipeIosBack, android: pressAndroidBack })();
  await flushAppUpdates();
  expect(screen).toHavePathname('/site-editor');
  await pressControl('Discard changes');
  expect(screen).toHavePathname('/');
});

test('Cancel closes an unmodified form without confirmation', async () => {
  await renderEditor({ query: '?latitude=-34&longitude=151' });
  await pressControl('Cancel');
  expect(screen).toHavePathname('/');
});

test('"Keep editing" keeps the typed text', async () => {
  await renderEditor();
  await typeText('Name', 'Hill');
  await pressControl('Cancel');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hill');
});

test('"Discard changes" saves nothing', async () => {
  const { database } = await renderEditor();
  await fillValidSite();
  await pressControl('Cancel');
  await pressControl('Discard changes');
  expect(await readCustomSites(database)).toEqual([]);
});

test('Save closes the editor without confirmation', async () => {
  await renderEditor();
  await fillValidSite();
  await pressControl('Save');
  expect(screen).toHavePathname('/');
});
