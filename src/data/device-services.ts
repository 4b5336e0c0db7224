import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { Appearance } from 'react-native';

import type { Clock, Haptics, KeepAwake, SystemAppearance, SystemSettings } from '../domain/device';

/** A private tag, so that releasing this lock leaves any other in place. */
const WAKE_LOCK_TAG = 'cooee-expanded-arrow';

export const systemClock: Clock = { getCurrentDate: () => new Date() };

export const expoHaptics: Haptics = {
  playOnTargetPulse() {
    impactAsync(ImpactFeedbackStyle.Heavy).catch(console.warn);
  },
};

// On Android, both calls reject while the app has no current activity.
export const expoKeepAwake: KeepAwake = {
  acquireWakeLock() {
    activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(console.warn);
    return () => {
      deactivateKeepAwake(WAKE_LOCK_TAG).catch(console.warn);
    };
  },
};

export const deviceAppearance: SystemAppearance = {
  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },
};

export const deviceSettings: SystemSettings = { openAppSettings: openSettings };
