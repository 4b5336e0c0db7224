import { AccessibilityInfo } from 'react-native';

beforeEach(() => AccessibilityInfo.announceForAccessibilityWithOptions.mockClear());

/** The texts queued for the screen reader during the current test, oldest first. */
export function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}
