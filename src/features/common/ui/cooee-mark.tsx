import type { ReactElement } from 'react';
import { G, Path, Rect, Svg } from 'react-native-svg';

import {
  MARK_ARCS_PATH,
  MARK_ARROW_PATH,
  MARK_STROKE_WIDTH,
  TILE_SIZE,
} from './cooee-mark-geometry';
import { BRAND_THEME } from './theme';

const TILE_CORNER_RADIUS = 29;

/** The app icon on its rounded tile. It is decorative, so screen readers skip it. */
export function CooeeMark({ size }: { size: number }): ReactElement {
  const { accent, surface, text } = BRAND_THEME.colors;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${TILE_SIZE} ${TILE_SIZE}`} aria-hidden>
      <Rect width={TILE_SIZE} height={TILE_SIZE} rx={TILE_CORNER_RADIUS} fill={surface} />
      <G
        transform={`translate(${TILE_SIZE / 2} ${TILE_SIZE / 2})`}
        strokeWidth={MARK_STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={MARK_ARCS_PATH} fill="none" stroke={text} />
        <Path d={MARK_ARROW_PATH} fill={accent} stroke={accent} />
      </G>
    </Svg>
  );
}
