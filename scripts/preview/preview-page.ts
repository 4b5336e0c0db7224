import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser, type Locator, type Page } from 'playwright-core';

import type { Preferences } from '@/domain/ports/preferences';

import type { PreviewOptions } from '../../dev/preview-options';
import type { SimulatorState } from '../../dev/simulator-store';

const ACTION_TIMEOUT_MS = 45_000;

export interface PhoneProfile {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
}

export const STANDARD_PHONE: PhoneProfile = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
};
export const SMALL_PHONE: PhoneProfile = {
  width: 320,
  height: 568,
  insets: { top: 20, bottom: 0 },
};

/** By default onboarding is complete and location is granted. */
export interface PageOptions extends PreviewOptions {
  route?: string;
  preferences?: Partial<Preferences>;
  phone?: PhoneProfile;
}

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) =>
        ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH');
  return executablePath;
}

export function launchChromium(extraArguments: readonly string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none', ...extraArguments],
  });
}

/** A blank page, with empty storage, in a browser context of its own. */
export async function createPreviewPage(
  browser: Browser,
  options: Omit<PageOptions, 'route'>,
): Promise<Page> {
  const { preferences, phone = STANDARD_PHONE, ...previewOptions } = options;
  const { width, height, insets } = phone;
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    hasTouch: true,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // Metro's sockets stay unconnected, so that saving a file does not reload the page mid-run.
  await page.routeWebSocket(/.*/, () => {});
  await page.addInitScript(
    (initialState) => {
      window.cooeePreviewOptions = initialState.previewOptions;
      localStorage.preferences ??= JSON.stringify(initialState.preferences);
    },
    {
      previewOptions: {
        ...previewOptions,
        simulatorState: { locationPermission: 'granted' as const, ...options.simulatorState },
      },
      preferences: { hasCompletedOnboarding: true, ...preferences },
    },
  );
  return page;
}

export function waitForDatasetWrite(page: Page): Promise<void> {
  return page.evaluate(() => window.cooeeDatasetWrite);
}

/** react-native-web calls `onLayout` from a timer, and Chromium runs input events ahead of timers. */
export async function waitForOnLayout(locator: Locator): Promise<void> {
  // A trial tap waits for the frame that queues that timer, and timers run in order.
  await locator.tap({ trial: true });
  await locator.evaluate(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

export async function openPreviewPage(
  browser: Browser,
  serverUrl: string,
  { route = '/', ...options }: PageOptions,
): Promise<Page> {
  const page = await createPreviewPage(browser, options);
  try {
    await page.goto(serverUrl + route);
    await page.getByTestId('screen').filter({ visible: true }).first().waitFor();
    await waitForDatasetWrite(page);
  } catch (error) {
    await page.close();
    throw error;
  }
  return page;
}

export function setSimulatorState(page: Page, state: Partial<SimulatorState>): Promise<void> {
  return page.evaluate((changes) => window.cooeeSimulator?.setState(changes), state);
}
