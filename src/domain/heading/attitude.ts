import { normaliseAngleDeg } from '@/domain/geo/angle';
import { RADIANS_PER_DEGREE } from '@/domain/geo/radians';

export type SensorPlatform = 'ios' | 'android';

/** The quaternion of Reanimated's rotation sensor, whose axes differ between the platforms. */
export interface RotationSample {
  qx: number;
  qy: number;
  qz: number;
  qw: number;
}

/** A unit vector. `north` is magnetic north. */
interface Direction {
  east: number;
  north: number;
  up: number;
}

/** The directions of the phone's right edge and of its rear camera. */
export interface Attitude {
  right: Direction;
  camera: Direction;
}

/** `forward` is the way the user faces, with the phone flat or upright; `camera` is its rear lens. */
export type HeadingAxis = 'forward' | 'camera';

const USABLE_POSE_ENTRY_DEG = 50;
const USABLE_POSE_EXIT_DEG = 60;

function createDirection(x: number, y: number, up: number, platform: SensorPlatform): Direction {
  'worklet';
  // The world axes are (north, west, up) on iOS and (east, north, up) on Android.
  return platform === 'ios' ? { east: -y, north: x, up } : { east: x, north: y, up };
}

/** Returns `null` for the all-zero value that the sensor holds when it has no sample. */
export function calculateAttitude(
  sample: RotationSample,
  platform: SensorPlatform,
): Attitude | null {
  'worklet';
  const { qx: x, qw: w } = sample;
  // Reanimated reports Android's (x, y, z) as (x, z, −y).
  const y = platform === 'ios' ? sample.qy : -sample.qz;
  const z = platform === 'ios' ? sample.qz : sample.qy;
  const norm = Math.hypot(x, y, z, w);
  if (norm === 0 || !Number.isFinite(norm)) return null;

  // The rotation matrix's first column, and its third column negated.
  return {
    right: createDirection(
      1 - 2 * (y * y + z * z),
      2 * (x * y + z * w),
      2 * (x * z - y * w),
      platform,
    ),
    camera: createDirection(
      -2 * (x * z + y * w),
      -2 * (y * z - x * w),
      2 * (x * x + y * y) - 1,
      platform,
    ),
  };
}

function calculateAzimuthDeg(direction: Direction): number {
  'worklet';
  return Math.atan2(direction.east, direction.north) / RADIANS_PER_DEGREE;
}

export function calculateMagneticHeadingDeg(attitude: Attitude, axis: HeadingAxis): number {
  'worklet';
  // The right edge stays horizontal from flat to upright, where the top edge has no azimuth.
  return normaliseAngleDeg(
    axis === 'camera'
      ? calculateAzimuthDeg(attitude.camera)
      : calculateAzimuthDeg(attitude.right) - 90,
  );
}

/** 0° in a normal grip, and 90° where the heading on `axis` is undefined or reversed. */
function calculatePoseErrorDeg({ right, camera }: Attitude, axis: HeadingAxis): number {
  'worklet';
  const topEdgeDown = camera.east * right.north - camera.north * right.east;
  const sine =
    axis === 'camera' ? Math.abs(camera.up) : Math.max(Math.abs(right.up), camera.up, topEdgeDown);
  return Math.asin(Math.min(sine, 1)) / RADIANS_PER_DEGREE;
}

/**
 * `forward` is unusable on its side, face down or upside down, and `camera` when the phone is flat.
 * `wasUsable` selects the threshold, so that the result does not alternate at the boundary.
 */
export function isPoseUsable(attitude: Attitude, axis: HeadingAxis, wasUsable: boolean): boolean {
  'worklet';
  const limitDeg = wasUsable ? USABLE_POSE_EXIT_DEG : USABLE_POSE_ENTRY_DEG;
  return calculatePoseErrorDeg(attitude, axis) <= limitDeg;
}
