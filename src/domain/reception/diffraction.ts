/** The Earth's radius, enlarged to account for refraction in an average atmosphere. */
const EFFECTIVE_EARTH_RADIUS_KM = 8500;
const SPEED_OF_LIGHT_M_PER_MICROSECOND = 299.8;

export interface DiffractionPath {
  distanceKm: number;
  frequencyMhz: number;
  /** Above ground. */
  transmitterHeightM: number;
  /** Above ground. */
  receiverHeightM: number;
  /** Evenly spaced ground elevations, from the transmitter to the receiver. */
  elevationsM: readonly number[];
}

/** How far the Earth's surface rises above the chord of a path, at `offsetKm` from either end. */
export function calculateEarthBulgeM(offsetKm: number, distanceKm: number): number {
  return (500 * offsetKm * (distanceKm - offsetKm)) / EFFECTIVE_EARTH_RADIUS_KM;
}

/** The heights of both antennas above sea level. */
export function getAntennaAltitudes(path: DiffractionPath): {
  transmitterAltitudeM: number;
  receiverAltitudeM: number;
} {
  return {
    transmitterAltitudeM: (path.elevationsM[0] ?? 0) + path.transmitterHeightM,
    receiverAltitudeM: (path.elevationsM.at(-1) ?? 0) + path.receiverHeightM,
  };
}

/** J(ν) of ITU-R P.1812, equation 12. */
function calculateKnifeEdgeLossDb(diffractionParameter: number): number {
  if (diffractionParameter <= -0.78) return 0;
  const offset = diffractionParameter - 0.1;
  return 6.9 + 20 * Math.log10(Math.hypot(offset, 1) + offset);
}

/** ν of the one knife edge that replaces the terrain of `path`. Slopes are in m/km. */
function calculateDiffractionParameter(path: DiffractionPath): number {
  const { distanceKm, elevationsM, frequencyMhz } = path;
  const { transmitterAltitudeM, receiverAltitudeM } = getAntennaAltitudes(path);
  const sightLineSlope = (receiverAltitudeM - transmitterAltitudeM) / distanceKm;
  const lastIndex = elevationsM.length - 1;

  // The slopes are relative to the sight line, so they are negative on a line-of-sight path.
  let maxTransmitterSlope = -Infinity;
  let maxReceiverSlope = -Infinity;
  let minSlopeProduct = Infinity;
  for (let index = 1; index < lastIndex; index++) {
    const offsetKm = (distanceKm * index) / lastIndex;
    const groundM = (elevationsM[index] as number) + calculateEarthBulgeM(offsetKm, distanceKm);
    const heightAboveSightLineM = groundM - transmitterAltitudeM - sightLineSlope * offsetKm;
    const transmitterSlope = heightAboveSightLineM / offsetKm;
    const receiverSlope = heightAboveSightLineM / (distanceKm - offsetKm);
    maxTransmitterSlope = Math.max(maxTransmitterSlope, transmitterSlope);
    maxReceiverSlope = Math.max(maxReceiverSlope, receiverSlope);
    minSlopeProduct = Math.min(minSlopeProduct, transmitterSlope * receiverSlope);
  }

  // For an edge of height h at offset d: ν² = 0.002·D/λ · h/d · h/(D − d).
  const scale = (0.002 * distanceKm * frequencyMhz) / SPEED_OF_LIGHT_M_PER_MICROSECOND;
  return maxTransmitterSlope > 0
    ? Math.sqrt(scale * maxTransmitterSlope * maxReceiverSlope)
    : -Math.sqrt(scale * minSlopeProduct);
}

/** The Bullington loss of ITU-R P.1812, section 4.3.1. */
export function calculateDiffractionLossDb(path: DiffractionPath): number {
  if (path.distanceKm === 0) return 0;
  const edgeLossDb = calculateKnifeEdgeLossDb(calculateDiffractionParameter(path));
  return edgeLossDb + (1 - Math.exp(-edgeLossDb / 6)) * (10 + 0.02 * path.distanceKm);
}
