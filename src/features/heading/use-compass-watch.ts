import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useDependencies } from '../dependencies/dependencies-context';
import { useLocationState } from '../location/location-provider';

/** Android starts at its lowest accuracy level, so poor accuracy counts only when it lasts. */
const CALIBRATION_DELAY_MS = 2000;

/** Watches the compass for its accuracy, and returns its latest magnetic heading. */
export function useCompassWatch(
  onCalibrationChange: (needsCalibration: boolean) => void,
): SharedValue<number | null> {
  const { compassSource } = useDependencies();
  const magneticHeadingDeg = useSharedValue<number | null>(null);
  const location = useLocationState();
  // The watch needs location permission when it starts, so a change of access restarts it.
  const locationOffReason = location.status === 'off' ? location.reason : null;

  useEffect(() => {
    let calibrationTimer: ReturnType<typeof setTimeout> | undefined;

    function clearCalibrationWarning(): void {
      if (calibrationTimer === undefined) return;
      clearTimeout(calibrationTimer);
      calibrationTimer = undefined;
      onCalibrationChange(false);
    }

    const unsubscribe = compassSource.watchCompass((reading) => {
      magneticHeadingDeg.set(reading?.magneticHeadingDeg ?? null);
      if (reading === null) return;
      if (reading.isAccurate) clearCalibrationWarning();
      else calibrationTimer ??= setTimeout(() => onCalibrationChange(true), CALIBRATION_DELAY_MS);
    });

    return () => {
      unsubscribe();
      clearCalibrationWarning();
      magneticHeadingDeg.set(null);
    };
  }, [compassSource, locationOffReason, magneticHeadingDeg, onCalibrationChange]);

  return magneticHeadingDeg;
}
