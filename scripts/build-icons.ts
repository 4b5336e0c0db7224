import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import {
  MARK_ARCS_PATH,
  MARK_ARROW_PATH,
  MARK_DIAMETER,
  MARK_STROKE_WIDTH,
  TILE_SIZE,
} from '@/features/common/ui/cooee-mark-geometry';
import { BRAND_THEME } from '@/features/common/ui/theme';

interface IconVariant {
  fileName: string;
  /** The image's side in the mark's units: a larger value leaves more margin. */
  viewBoxSize: number;
  arrowColor: string;
  arcColor: string;
  /** Transparent when omitted. */
  backgroundColor?: string;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');
const IMAGE_SIZE_PX = 1024;

/** Android's launcher masks preserve only the central 66 dp circle of a 108 dp layer. */
const ADAPTIVE_LAYER_SIZE = (MARK_DIAMETER * 108) / 66;

const BRAND_COLORS = { arrowColor: BRAND_THEME.colors.accent, arcColor: BRAND_THEME.colors.text };

const ICON_VARIANTS: IconVariant[] = [
  {
    fileName: 'icon.png',
    viewBoxSize: TILE_SIZE,
    ...BRAND_COLORS,
    backgroundColor: BRAND_THEME.colors.surface,
  },
  { fileName: 'ios-dark.png', viewBoxSize: TILE_SIZE, ...BRAND_COLORS },
  {
    fileName: 'ios-tinted.png',
    viewBoxSize: TILE_SIZE,
    arrowColor: 'white',
    arcColor: 'silver',
    backgroundColor: 'black',
  },
  { fileName: 'android-foreground.png', viewBoxSize: ADAPTIVE_LAYER_SIZE, ...BRAND_COLORS },
  {
    fileName: 'android-monochrome.png',
    viewBoxSize: ADAPTIVE_LAYER_SIZE,
    arrowColor: 'white',
    arcColor: 'white',
  },
  { fileName: 'splash.png', viewBoxSize: TILE_SIZE, ...BRAND_COLORS },
];

function buildIconSvg({ viewBoxSize, arrowColor, arcColor }: IconVariant): string {
  const viewBox = [-viewBoxSize / 2, -viewBoxSize / 2, viewBoxSize, viewBoxSize].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}" viewBox="${viewBox}">
    <g stroke-width="${MARK_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${MARK_ARCS_PATH}" fill="none" stroke="${arcColor}" />
      <path d="${MARK_ARROW_PATH}" fill="${arrowColor}" stroke="${arrowColor}" />
    </g>
  </svg>`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const variant of ICON_VARIANTS) {
  const renderer = new Resvg(buildIconSvg(variant), {
    background: variant.backgroundColor,
    font: { loadSystemFonts: false },
  });
  writeFileSync(path.join(OUTPUT_DIRECTORY, variant.fileName), renderer.render().asPng());
  console.log(`Wrote assets/icons/${variant.fileName}`);
}
