import { calculateEarthBulgeM, getAntennaAltitudes } from '@/domain/reception/diffraction';
import type { SignalPath } from '@/domain/reception/signal-path';

/** The ends of the path, as percentages of the width. The margins leave room for their dots. */
const RECEIVER_X = 2.5;
const TRANSMITTER_X = 97.5;
/** Flat country is not stretched to look hilly. */
const MIN_ALTITUDE_RANGE_M = 150;

/** `x` is a percentage of the width, and `y` is in points from the top. */
interface ProfilePoint {
  x: number;
  y: number;
}

/** In points. */
export interface ProfileFrame {
  height: number;
  /** Above the highest point. */
  topInset: number;
  /** Below the lowest point. */
  bottomInset: number;
}

export interface Obstacle extends ProfilePoint {
  elevationM: number;
  /** From the receiver. */
  distanceKm: number;
}

export interface ProfileLayout {
  /** SVG path data. */
  groundPath: string;
  receiver: ProfilePoint;
  transmitter: ProfilePoint;
  transmitterGroundY: number;
  /** The ground that blocks the sight line most, or `null` on a clear path. */
  obstacle: Obstacle | null;
}

/** Draws the ground on the Earth's curve, receiver on the left, so the sight line is straight. */
export function calculateProfileLayout(path: SignalPath, frame: ProfileFrame): ProfileLayout {
  const { transmitterAltitudeM, receiverAltitudeM } = getAntennaAltitudes(path);
  const samples = [...path.elevationsM].reverse().map((elevationM, index) => {
    const fraction = index / (path.elevationsM.length - 1);
    const distanceKm = path.distanceKm * fraction;
    const altitudeM = elevationM + calculateEarthBulgeM(distanceKm, path.distanceKm);
    const sightLineM = receiverAltitudeM + (transmitterAltitudeM - receiverAltitudeM) * fraction;
    // Proportional to the diffraction parameter, so ground near either end counts for more.
    const blockage = (altitudeM - sightLineM) / Math.sqrt(fraction * (1 - fraction));
    const x = RECEIVER_X + (TRANSMITTER_X - RECEIVER_X) * fraction;
    return { x, elevationM, distanceKm, altitudeM, blockage };
  });

  const altitudesM = samples.map(({ altitudeM }) => altitudeM);
  const minAltitudeM = Math.min(...altitudesM);
  const maxAltitudeM = Math.max(...altitudesM, transmitterAltitudeM, receiverAltitudeM);
  const baselineY = frame.height - frame.bottomInset;
  const pointsPerMetre =
    (baselineY - frame.topInset) / Math.max(maxAltitudeM - minAltitudeM, MIN_ALTITUDE_RANGE_M);
  const convertToY = (altitudeM: number): number =>
    baselineY - (altitudeM - minAltitudeM) * pointsPerMetre;

  const outline = samples.map(
    ({ x, altitudeM }) => `L${x.toFixed(2)} ${convertToY(altitudeM).toFixed(1)}`,
  );
  const receiverGroundY = convertToY(receiverAltitudeM - path.receiverHeightM);
  const { x, altitudeM, elevationM, distanceKm } = samples
    .slice(1, -1)
    .reduce((worst, sample) => (sample.blockage > worst.blockage ? sample : worst));
  return {
    groundPath: `M0 ${frame.height}V${receiverGroundY.toFixed(1)}${outline.join('')}H100V${frame.height}Z`,
    receiver: { x: RECEIVER_X, y: convertToY(receiverAltitudeM) },
    transmitter: { x: TRANSMITTER_X, y: convertToY(transmitterAltitudeM) },
    transmitterGroundY: convertToY(transmitterAltitudeM - path.transmitterHeightM),
    obstacle:
      path.obstruction === 'none' ? null : { x, y: convertToY(altitudeM), elevationM, distanceKm },
  };
}
