import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { useLocationState } from '@/features/common/location/location-provider';

/** `pending`: the watch has just started, or its readings have only just become inaccurate. */
export type CompassAccuracy = 'pending' | 'acceptable' | 'poor';

/** Android starts at its lowest accuracy level, so poor accuracy counts only when it lasts. */
const CALIBRATION_DELAY_MS = 2000;

/** Watches the compass for its accuracy, and returns its latest magnetic heading. */
export function useCompassWatch(
  onAccuracyChange: (accuracy: CompassAccuracy) => void,
): SharedValue<number | null> {
  const { compassSource } = useDependencies();
  const magneticHeadingDeg = useSharedValue<number | null>(null);
  const location = useLocationState();
  // The watch needs location permission when it starts, so a change of access restarts it.
  const locationOffReason = location.status === 'off' ? location.reason : null;

  useEffect(() => {
    let wasAccurate: boolean | null = null;
    // A watch that never reports is no evidence against the rotation sensor.
    let timer = setTimeout(() => onAccuracyChange('acceptable'), CALIBRATION_DELAY_MS);

    const unsubscribe = compassSource.watchCompass((reading) => {
      magneticHeadingDeg.set(reading.magneticHeadingDeg);
      if (reading.isAccurate === wasAccurate) return;
      wasAccurate = reading.isAccurate;
      clearTimeout(timer);
      onAccuracyChange(reading.isAccurate ? 'acceptable' : 'pending');
      if (!reading.isAccurate) {
        timer = setTimeout(() => onAccuracyChange('poor'), CALIBRATION_DELAY_MS);
      }
    });

    return () => {
      unsubscribe();
      clearTimeout(timer);
      onAccuracyChange('pending');
      magneticHeadingDeg.set(null);
    };
  }, [compassSource, locationOffReason, magneticHeadingDeg, onAccuracyChange]);

  return magneticHeadingDeg;
}
