import { calculateBearingDeg, calculateDistanceKm, type Coordinates } from '../../domain/geodesy';
import { assessBearingQuality } from '../../domain/location';
import { useCompassStatus, type CompassStatus } from '../heading/heading-provider';
import { usePosition } from '../location/location-provider';

type CompassMode = 'live' | 'starting-compass' | 'unusable-pose' | 'no-compass';

/** What the Arrow screen can truthfully show. Only `live` draws an arrow. */
export type Guidance =
  | { mode: 'no-position' }
  | {
      mode: CompassMode | 'too-close';
      distanceKm: number;
      bearingDeg: number;
      isApproximate: boolean;
    };

function getCompassMode({ availability, isPoseUsable }: CompassStatus): CompassMode {
  if (availability === 'waiting') return 'starting-compass';
  if (availability === 'unavailable') return 'no-compass';
  return isPoseUsable ? 'live' : 'unusable-pose';
}

export function useGuidance(destination: Coordinates): Guidance {
  const position = usePosition();
  const compassStatus = useCompassStatus();
  if (position === null) return { mode: 'no-position' };
  const distanceKm = calculateDistanceKm(position, destination);
  const bearingQuality = assessBearingQuality(position, distanceKm);
  return {
    mode: bearingQuality === 'too-close' ? 'too-close' : getCompassMode(compassStatus),
    distanceKm,
    bearingDeg: calculateBearingDeg(position, destination),
    isApproximate: bearingQuality === 'approximate',
  };
}
