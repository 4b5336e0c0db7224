import { calculateDistanceKm, type Coordinates } from '@/domain/geo/geodesy';
import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import { assessBearingQuality, MAX_PRECISE_ACCURACY_M, type Position } from '@/domain/geo/position';
import type { SystemSettings } from '@/domain/ports/device';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { formatDistance } from '@/features/common/text/format';
import type { Action } from '@/features/common/ui/controls/button';

import { useCompassStatus, type CompassStatus } from './heading-provider';

export interface AimingProblem {
  kind:
    | 'approximate-position'
    | 'near-transmitter'
    | 'chosen-origin'
    | 'no-compass'
    | 'unusable-pose'
    | 'uncalibrated'
    | 'flat-pose-required';
  title: string;
  message: string;
  action?: Action;
}

const NEAR_TRANSMITTER: AimingProblem = {
  kind: 'near-transmitter',
  title: 'You’re close to the transmitter',
  message: 'GPS can’t give an exact direction this close. Look for it and aim by eye.',
};

const NO_COMPASS: AimingProblem = {
  kind: 'no-compass',
  title: 'No compass reading',
  message: 'Use the magnetic bearing with a hand compass.',
};

const UNUSABLE_POSE: AimingProblem = {
  kind: 'unusable-pose',
  title: 'No direction at this angle',
  message: 'Hold the phone flat or upright, with the screen facing you.',
};

const UNCALIBRATED: AimingProblem = {
  kind: 'uncalibrated',
  title: 'Calibrate compass',
  message: 'Wave the phone in a figure eight, away from metal.',
};

const FLAT_POSE_REQUIRED: AimingProblem = {
  kind: 'flat-pose-required',
  title: 'Hold the phone flat',
  message: 'This phone’s compass is only right with the screen facing up.',
};

function findAccuracyProblem(
  position: Position,
  destination: Coordinates,
  systemSettings: SystemSettings,
): AimingProblem | null {
  const distanceKm = calculateDistanceKm(position, destination);
  if (assessBearingQuality(position, distanceKm) === 'good') return null;
  const { accuracyM } = position;
  if (accuracyM === null || accuracyM <= MAX_PRECISE_ACCURACY_M) return NEAR_TRANSMITTER;
  return {
    kind: 'approximate-position',
    title: 'Approximate location',
    message: `Your position could be out by ${formatDistance(accuracyM / 1000)}. Step into the open, and allow precise location for Cooee.`,
    action: { label: 'Open settings', onPress: () => systemSettings.openAppSettings() },
  };
}

function findCompassProblem(status: CompassStatus): AimingProblem | null {
  if (status.availability === 'unavailable') return NO_COMPASS;
  if (!status.isPoseUsable) return UNUSABLE_POSE;
  if (status.needsCalibration) return UNCALIBRATED;
  return status.requiresFlatPose ? FLAT_POSE_REQUIRED : null;
}

/**
 * The most important reason why a direction from `origin` to `destination` may be wrong, or `null`.
 * Without an `origin` there is no direction, so no problem. Requires a `HeadingProvider`.
 */
export function useAimingProblem(
  origin: Origin | null,
  destination: Coordinates,
  { isCompassUsed = true } = {},
): AimingProblem | null {
  const { systemSettings } = useDependencies();
  const compassStatus = useCompassStatus();
  if (origin === null) return null;
  const compassProblem = isCompassUsed ? findCompassProblem(compassStatus) : null;
  if (!isChosenOrigin(origin)) {
    return findAccuracyProblem(origin, destination, systemSettings) ?? compassProblem;
  }
  return (
    compassProblem ?? {
      kind: 'chosen-origin',
      title: 'Approximate direction',
      message: `It’s measured from ${origin.name}, not from where you’re standing.`,
    }
  );
}
