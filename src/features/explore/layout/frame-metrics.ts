import { SCREEN_PADDING, TOUCH_TARGET } from '@/features/common/ui/theme';
import { getMaxFontScale, TEXT_VARIANTS, type TextVariant } from '@/features/common/ui/typography';

import { LABEL_GAP, type LabelSpace } from './explore-layout';

export const COMPASS_STRIP_HEIGHT = 44;

const FRAME_ASPECT_RATIO = 3 / 4;
/** More rows would hide the horizon. */
const MAX_ROW_COUNT = 5;
const LABEL_VERTICAL_INSETS = 12;
const MIN_STEM_LENGTH = 8;

export interface FrameSize {
  width: number;
  height: number;
}

export interface LabelMetrics extends LabelSpace {
  firstRowTop: number;
  labelHeight: number;
  /** The y coordinate at which every stem ends. */
  stemBottom: number;
}

/** The full `screenWidth` if the height allows it, otherwise a frame inside the screen's margins. */
export function fitFrame(screenWidth: number, availableHeight: number): FrameSize {
  const maxWidth = Math.floor(availableHeight * FRAME_ASPECT_RATIO);
  const width =
    maxWidth >= screenWidth ? screenWidth : Math.min(maxWidth, screenWidth - 2 * SCREEN_PADDING);
  return { width, height: width / FRAME_ASPECT_RATIO };
}

function scaleVariant(
  variant: TextVariant,
  fontScale: number,
): { fontSize: number; lineHeight: number } {
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const scale = Math.min(fontScale, getMaxFontScale(fontSize));
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

/** Fits rows of labels below the compass strip, in the top `area` of the frame. */
export function calculateLabelMetrics(area: FrameSize, fontScale: number): LabelMetrics {
  const title = scaleVariant('labelStrong', fontScale);
  const distance = scaleVariant('caption', fontScale);
  const badge = scaleVariant('badge', fontScale);
  const labelHeight = Math.max(
    TOUCH_TARGET,
    Math.ceil(title.lineHeight + distance.lineHeight) + LABEL_VERTICAL_INSETS,
  );
  // The "Best for TV" tag stands above the first row.
  const firstRowTop = COMPASS_STRIP_HEIGHT + LABEL_GAP + badge.lineHeight;
  const rowHeight = labelHeight + LABEL_GAP;
  const rowsHeight = Math.max(0, area.height - firstRowTop - MIN_STEM_LENGTH);
  const rowCount = Math.min(MAX_ROW_COUNT, Math.floor(rowsHeight / rowHeight));
  return {
    frameWidth: area.width,
    rowCount,
    fontSizes: { title: title.fontSize, distance: distance.fontSize, badge: badge.fontSize },
    firstRowTop,
    labelHeight,
    stemBottom: firstRowTop + rowCount * rowHeight + MIN_STEM_LENGTH,
  };
}
