import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { Appearance } from 'react-native';

import type {
  Clock,
  Haptics,
  KeepAwake,
  SystemAppearance,
  SystemSettings,
} from '@/domain/ports/device';

import { logError } from './error-log';

/** A private tag, so that releasing this lock leaves any other in place. */
const WAKE_LOCK_TAG = 'cooee-arrow';

export const systemClock: Clock = { getCurrentDate: () => new Date() };

export const expoHaptics: Haptics = {
  playOnTargetPulse() {
    impactAsync(ImpactFeedbackStyle.Heavy).catch((error) => logError('impactAsync failed', error));
  },
};

// On Android, both calls reject while the app has no current activity.
export const expoKeepAwake: KeepAwake = {
  acquireWakeLock() {
    activateKeepAwakeAsync(WAKE_LOCK_TAG).catch((error) =>
      logError('Acquiring the wake lock failed', error),
    );
    return () => {
      deactivateKeepAwake(WAKE_LOCK_TAG).catch((error) =>
        logError('Releasing the wake lock failed', error),
      );
    };
  },
};

export const deviceAppearance: SystemAppearance = {
  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },
};

export const deviceSettings: SystemSettings = { openAppSettings: openSettings };
