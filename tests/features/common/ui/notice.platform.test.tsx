import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { create } from 'zustand';

import { Notice } from '@/features/common/ui/feedback/notice';

import { listAnnouncements } from '../../../support/announcements';

/** Returns a function that changes the notice's message. */
function renderNotice() {
  const useMessage = create(() => 'Turn it on.');
  function NoticeScreen() {
    return <Notice title="Location off" message={useMessage()} />;
  }
  renderRouter({ _layout: () => <Stack />, index: NoticeScreen, other: () => null });
  return (message) => act(() => useMessage.setState(message));
}

test('a notice announces its title and message once', () => {
  renderNotice();
  expect(listAnnouncements()).toEqual(['Location off. Turn it on.']);
});

test('a notice is not a live region, which TalkBack would announce again', () => {
  renderNotice();
  expect(screen.getByRole('alert')).not.toHaveProp('aria-live');
});

test('a notice announces a changed message', () => {
  const setMessage = renderNotice();
  setMessage('Open Settings.');
  expect(listAnnouncements()).toContain('Location off. Open Settings.');
});

test('a notice on a hidden screen announces no change', () => {
  const setMessage = renderNotice();
  act(() => router.push('/other'));
  setMessage('Open Settings.');
  expect(listAnnouncements()).toEqual(['Location off. Turn it on.']);
});
