import type { CDPSession, Page } from 'playwright-core';

import { installRenderProbe } from './render-probe';

/** Longer than the search debounce and the interval between a list's render batches. */
const IDLE_DURATION_MS = 800;
const IDLE_POLL_INTERVAL_MS = 100;

export interface ActionCost {
  componentCount: number;
  mainThreadMs: number;
}

export type MeasureAction = (action: () => Promise<unknown>) => Promise<ActionCost>;

/** Resolves once React has committed nothing for `IDLE_DURATION_MS`. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.waitForTimeout(IDLE_DURATION_MS);
  await page.waitForFunction(
    (durationMs) => performance.now() - window.renderProbe.lastCommitMs > durationMs,
    IDLE_DURATION_MS,
    { polling: IDLE_POLL_INTERVAL_MS },
  );
}

export function readComponentCount(page: Page): Promise<number> {
  return page.evaluate(() => window.renderProbe.componentCount);
}

async function readTaskDurationMs(session: CDPSession): Promise<number> {
  const { metrics } = await session.send('Performance.getMetrics');
  return 1000 * (metrics.find(({ name }) => name === 'TaskDuration')?.value ?? NaN);
}

/** The main thread's CPU time and the elapsed time while `task` runs. */
async function measureTask(
  session: CDPSession,
  task: () => Promise<unknown>,
): Promise<{ cpuMs: number; elapsedMs: number }> {
  const startCpuMs = await readTaskDurationMs(session);
  const startMs = performance.now();
  await task();
  return {
    cpuMs: (await readTaskDurationMs(session)) - startCpuMs,
    elapsedMs: performance.now() - startMs,
  };
}

/**
 * Call before `page` navigates. A browser runs the compass's frame callback on the main thread,
 * whereas a phone runs it on the UI thread, so the idle load is subtracted from each action.
 */
export async function createActionMeter(page: Page): Promise<MeasureAction> {
  await page.addInitScript(installRenderProbe);
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable', { timeDomain: 'threadTicks' });

  return async (action) => {
    const startCount = await readComponentCount(page);
    const busy = await measureTask(session, () => action().then(() => waitUntilIdle(page)));
    const componentCount = (await readComponentCount(page)) - startCount;
    const idle = await measureTask(session, () => page.waitForTimeout(busy.elapsedMs));
    return { componentCount, mainThreadMs: Math.max(0, busy.cpuMs - idle.cpuMs) };
  };
}
