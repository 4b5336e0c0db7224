import type { Browser, Page } from 'playwright-core';

import {
  createActionMeter,
  readComponentCount,
  waitUntilIdle,
  type ActionCost,
} from './action-meter';
import { LOCALITIES } from '../../dev/localities';
import { createPreviewPage, setSimulatorState, waitForDatasetWrite } from '../preview/preview-page';

/** Longer than the 10 s after which a fix is compared with the last one. */
const STATIONARY_DURATION_MS = 11_000;

export interface Measurement extends Partial<ActionCost> {
  name: string;
  maxComponentCount?: number;
  elapsedMs?: number;
}

/** Resolves to the time until the list is usable. */
async function launchApp(page: Page, url: string): Promise<number> {
  await page.goto(url);
  const listReady = await page.waitForFunction(() => window.renderProbe.listReadyMs, null, {
    polling: 100,
  });
  await waitForDatasetWrite(page);
  await waitUntilIdle(page);
  return Number(await listReady.jsonValue());
}

/** Finds the control first, so that Playwright's own work in the page is not measured. */
async function prepareTap(
  page: Page,
  role: 'button' | 'checkbox' | 'tab',
  name: RegExp,
): Promise<() => Promise<void>> {
  const box = await page.getByRole(role, { name }).first().boundingBox();
  if (box === null) throw new Error(`The ${role} named ${name} is not visible`);
  return () => page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
}

async function tapControl(...[page, role, name]: Parameters<typeof prepareTap>): Promise<void> {
  await page.getByRole(role, { name }).first().click();
  await waitUntilIdle(page);
}

/** Uses the app at `url` once, starting in Berwick with empty storage. */
export async function measureUserSession(browser: Browser, url: string): Promise<Measurement[]> {
  const page = await createPreviewPage(browser, {});
  const measureAction = await createActionMeter(page);
  const measurements: Measurement[] = [
    { name: 'First launch to a usable list', elapsedMs: await launchApp(page, url) },
    { name: 'Later launch to a usable list', elapsedMs: await launchApp(page, url) },
    {
      name: 'Launch, until idle',
      maxComponentCount: 1700,
      componentCount: await readComponentCount(page),
    },
  ];
  let position = LOCALITIES.Berwick;

  async function recordAction(
    name: string,
    maxComponentCount: number | undefined,
    action: () => Promise<unknown>,
  ): Promise<void> {
    measurements.push({ name, maxComponentCount, ...(await measureAction(action)) });
  }

  /** About 140 m, which changes the rows' distances and recomputes the recommendation. */
  function movePhone(): Promise<void> {
    position = { latitude: position.latitude + 0.001, longitude: position.longitude - 0.001 };
    return setSimulatorState(page, { position });
  }

  await recordAction('A GPS fix on Nearby', 500, movePhone);
  await recordAction('The FM chip', 1000, await prepareTap(page, 'checkbox', /^FM$/));
  await tapControl(page, 'checkbox', /^FM$/);

  await page.getByRole('searchbox').focus();
  for (const [name, key] of [
    ['The first keystroke, which builds the indexes', 'm'],
    ['A keystroke and its results', 'b'],
  ] as const) {
    await recordAction(name, 1200, () => page.keyboard.press(key));
    await page.keyboard.press('Backspace');
    await waitUntilIdle(page);
  }

  await recordAction('Opening Map', 1500, await prepareTap(page, 'tab', /Map/));
  for (const name of [/Explore/, /Favourites/, /Settings/]) await tapControl(page, 'tab', name);
  await recordAction('A GPS fix on Settings, all tabs visited', 0, movePhone);

  await tapControl(page, 'tab', /Nearby/);
  await recordAction('The same position again after 10 s', 0, () =>
    page.waitForTimeout(STATIONARY_DURATION_MS),
  );
  await recordAction('Opening Arrow', undefined, await prepareTap(page, 'button', /Best for TV/));
  await recordAction('A GPS fix on Arrow, all tabs visited', 400, movePhone);
  await recordAction('Turning 20° on Arrow', undefined, () =>
    setSimulatorState(page, { trueHeadingDeg: 290 }),
  );

  await page.close();
  return measurements;
}
