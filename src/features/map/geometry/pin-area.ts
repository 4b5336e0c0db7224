import type { Bounds } from './map-bounds';
import type { MapSize } from './map-viewport';

// In screen points, at the default text size.
/** The strip along the bottom edge that holds the scale bar, or Google's logo. */
export const FOOTER_HEIGHT = 32;
/** The callout scrolls rather than leave less of the map than this. */
export const MIN_VISIBLE_MAP_HEIGHT = 104;
/** The search field and the TV chip. */
const HEADER_HEIGHT = 116;
/** What 200% text adds to the header. */
const HEADER_GROWTH = 24;
const CHIP_ROW_HEIGHT = 44;
const BUTTON_ROW_HEIGHT = 56;
/** With the zoom buttons. A compact layout has no room to frame pins above them. */
const BUTTON_COLUMN_HEIGHT = 156;
const CALLOUT_HEIGHT = 176;
/** A callout with wrapped text may use this much of the margin below its pin. */
const MAX_CALLOUT_GROWTH = 24;
/** Below this, the type chips and camera buttons are hidden while the callout is open. */
const MIN_HEIGHT_WITH_CONTROLS = 256;
/** Around a pin's tip, for its body, its label and the camera buttons beside it. */
const PIN_MARGIN = { top: 64, bottom: 32, horizontal: 88 };

export interface PinAreas {
  /** Where no control covers a pin, in screen points from the map's centre. */
  withoutCallout: Bounds;
  withCallout: Bounds;
  maxCalloutHeight: number;
  /** Whether the callout replaces the type chips and camera buttons. */
  isCompact: boolean;
}

/** Estimates the layout, because the camera moves before the callout is measured. */
export function calculatePinAreas(
  { width, height }: MapSize,
  topInset: number,
  fontScale: number,
): PinAreas {
  function createArea(top: number, bottom: number): Bounds {
    return {
      minX: PIN_MARGIN.horizontal - width / 2,
      maxX: width / 2 - PIN_MARGIN.horizontal,
      minY: top + PIN_MARGIN.top - height / 2,
      maxY: Math.max(bottom, top + MIN_VISIBLE_MAP_HEIGHT) - PIN_MARGIN.bottom - height / 2,
    };
  }

  const scale = Math.max(1, fontScale);
  const headerBottom = topInset + HEADER_HEIGHT + HEADER_GROWTH * (scale - 1) + CHIP_ROW_HEIGHT;
  const calloutHeight = CALLOUT_HEIGHT * scale;
  const calloutTop = height - FOOTER_HEIGHT - calloutHeight;
  const isCompact = calloutTop - headerBottom < MIN_HEIGHT_WITH_CONTROLS;
  const buttonsHeight = isCompact ? BUTTON_ROW_HEIGHT : BUTTON_COLUMN_HEIGHT;
  return {
    withoutCallout: createArea(headerBottom, height - FOOTER_HEIGHT - buttonsHeight),
    withCallout: createArea(headerBottom - (isCompact ? CHIP_ROW_HEIGHT : 0), calloutTop),
    maxCalloutHeight: calloutHeight + MAX_CALLOUT_GROWTH,
    isCompact,
  };
}
