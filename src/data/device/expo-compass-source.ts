import { type LocationHeadingObject, watchHeadingAsync } from 'expo-location';
import { Platform } from 'react-native';

import {
  type CompassListener,
  type CompassReading,
  type CompassSource,
  UNRELIABLE_READING,
} from '@/domain/ports/compass-source';
import type { Unsubscribe } from '@/domain/ports/device';

import { startExpoLocationWatch } from './expo-location-watch';

// On iOS, level 3 is within 20° and level 2 within 35°. Android's level 2 is "medium accuracy".
const MIN_ACCURATE_LEVEL = Platform.OS === 'ios' ? 3 : 2;
const RESTART_DELAY_MS = 3000;

// `trueHeading` is not used: its "unknown" value, −1, is also a valid heading on Android in Perth.
function convertHeading({ magHeading, accuracy }: LocationHeadingObject): CompassReading {
  return {
    magneticHeadingDeg: magHeading >= 0 ? magHeading : null,
    isAccurate: accuracy >= MIN_ACCURATE_LEVEL,
  };
}

/** All listeners share one native watch, because on Android a second watch silences the first. */
export function createExpoCompassSource(): CompassSource {
  const listeners = new Set<CompassListener>();
  let latestReading: CompassReading | null = null;
  let unsubscribe: Unsubscribe | null = null;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function publishReading(reading: CompassReading): void {
    latestReading = reading;
    listeners.forEach((listener) => listener(reading));
  }

  function stopWatch(): void {
    clearTimeout(restartTimer);
    unsubscribe?.();
    unsubscribe = null;
    // Poor accuracy persists, because Android's next watch may be silent until the phone turns 2°.
    const isStillInaccurate = Platform.OS === 'android' && latestReading?.isAccurate === false;
    latestReading = isStillInaccurate ? UNRELIABLE_READING : null;
  }

  function startWatch(): void {
    clearTimeout(restartTimer);
    unsubscribe = startExpoLocationWatch<LocationHeadingObject>({
      subscribe: watchHeadingAsync,
      onEvent: (heading) => publishReading(convertHeading(heading)),
      onRejection: stopWatch,
      // iOS ends the stream on any error, including temporary magnetic interference.
      onStreamError() {
        stopWatch();
        restartTimer = setTimeout(startWatch, RESTART_DELAY_MS);
        publishReading(UNRELIABLE_READING);
      },
    });
  }

  return {
    watchCompass(listener) {
      listeners.add(listener);
      if (unsubscribe === null) startWatch();
      if (latestReading !== null) listener(latestReading);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) stopWatch();
      };
    },
  };
}
