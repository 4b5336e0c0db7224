import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { findInaccessibleControls } from './preview/control-audit';
import {
  launchChromium,
  openPreviewPage,
  SMALL_PHONE,
  STANDARD_PHONE,
  type PageOptions,
} from './preview/preview-page';
import { startPreviewServer } from './preview/preview-server';
import { loadScenes } from './scenes/load-scenes';
import { prepareScene, type Scene } from './scenes/scene';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_DURATION_MS = 500;

const VARIANTS: Record<string, PageOptions> = {
  '390': { phone: STANDARD_PHONE },
  '320': { phone: SMALL_PHONE },
  'large-text': { phone: STANDARD_PHONE, fontScale: 2 },
};

async function captureScene(
  browser: Browser,
  serverUrl: string,
  scene: Scene,
  variantName: string,
): Promise<void> {
  const page = await openPreviewPage(browser, serverUrl, { ...scene, ...VARIANTS[variantName] });
  try {
    await prepareScene(page, scene);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${scene.name}.${variantName}.${colorScheme}.png`,
      });
    }
    const controls = await findInaccessibleControls(page);
    if (controls.length > 0) {
      throw new Error(`Controls are unlabelled or too small: ${JSON.stringify(controls)}`);
    }
  } finally {
    await page.close();
  }
}

/** Usage: `npm run screenshots -- [SCENE_NAME_PREFIX...] [--variant 390|320|large-text]...` */
async function main(): Promise<void> {
  const { values, positionals: prefixes } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string', multiple: true, default: ['390', '320'] } },
  });
  const unknownVariant = values.variant.find((variantName) => !(variantName in VARIANTS));
  if (unknownVariant)
    throw new Error(`--variant "${unknownVariant}" is not one of ${Object.keys(VARIANTS)}`);
  const scenes = loadScenes().filter(
    ({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
  );
  if (scenes.length === 0) throw new Error(`No scene name starts with ${prefixes.join(' or ')}`);

  const browser = await launchChromium();
  const server = await startPreviewServer();
  for (const scene of scenes) {
    const captures = values.variant.map((variantName) =>
      captureScene(browser, server.url, scene, variantName),
    );
    const failures = (await Promise.allSettled(captures)).filter(
      (result) => result.status === 'rejected',
    );
    console.log(scene.name, ...failures.map(({ reason }) => `\n  ${reason}`));
    if (failures.length > 0) process.exitCode = 1;
  }
  server.stop();
  await browser.close();
}

void main();
