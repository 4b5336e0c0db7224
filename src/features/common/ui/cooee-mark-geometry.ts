/**
 * The Cooee mark: the guidance arrow, upright so that it is also a mast, with broadcast arcs
 * centred on its tip. The origin is the mark's centre, and y increases downwards.
 */

/** The mark, including its strokes and a clear margin, fits inside a circle of this diameter. */
export const MARK_DIAMETER = 118;

/** The side of the square app icon around the mark. */
export const TILE_SIZE = 128;

/** Both paths are stroked with round caps and joins, which also rounds the arrow's corners. */
export const MARK_STROKE_WIDTH = 7;

const ARC_CENTRE_Y = -18;

/** Returns two circular arcs, mirrored about the arrow, that extend `halfAngleDeg` up and down. */
function buildArcPairPath(radius: number, halfAngleDeg: number): string {
  const halfAngleRad = (halfAngleDeg * Math.PI) / 180;
  const x = (radius * Math.cos(halfAngleRad)).toFixed(2);
  const topY = (ARC_CENTRE_Y - radius * Math.sin(halfAngleRad)).toFixed(2);
  const bottomY = (ARC_CENTRE_Y + radius * Math.sin(halfAngleRad)).toFixed(2);
  return [
    `M ${x} ${topY} A ${radius} ${radius} 0 0 1 ${x} ${bottomY}`,
    `M -${x} ${topY} A ${radius} ${radius} 0 0 0 -${x} ${bottomY}`,
  ].join(' ');
}

export const MARK_ARROW_PATH = `M 0 ${ARC_CENTRE_Y} L 21 41 L 0 28 L -21 41 Z`;
export const MARK_ARCS_PATH = `${buildArcPairPath(21, 33)} ${buildArcPairPath(35, 35)}`;
