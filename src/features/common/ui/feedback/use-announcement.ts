import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsScreenActive } from '@/features/common/dependencies/use-is-screen-active';

/**
 * Announces `text` to VoiceOver and TalkBack when it appears or changes on the active screen. Do
 * not also set `aria-live`: iOS ignores it, and Android would announce `text` twice.
 */
export function useAnnouncement(text: string | null): void {
  const isScreenActive = useIsScreenActive();
  useEffect(() => {
    if (text && isScreenActive) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text, isScreenActive]);
}
