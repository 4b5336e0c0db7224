import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { METRO_WORKER_ARGUMENTS } from '../metro-workers';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;

export interface PreviewServer {
  url: string;
  stop: () => void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitForHtml(url: string): Promise<string> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return response.text();
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The preview server at ${url} did not respond within ${STARTUP_TIMEOUT_MS} ms`);
}

/** Requests the bundle once, so that no page load waits for the first build. */
async function buildBundle(url: string): Promise<void> {
  const bundlePath = /<script src="([^"]+)"/.exec(await waitForHtml(url))?.[1];
  const response = await fetch(`${url}${bundlePath}`);
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling the preview failed: ${body}`);
}

/** Starts the browser preview on a free port, unless `PREVIEW_URL` names a running one. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: () => {} };
  const port = await findFreePort();
  const expoProcess = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      '--web',
      '--localhost',
      '--port',
      String(port),
      ...METRO_WORKER_ARGUMENTS,
    ],
    {
      env: {
        ...process.env,
        NODE_ENV: 'development',
        BROWSER: 'none',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const server = { url: `http://localhost:${port}`, stop: () => expoProcess.kill() };
  try {
    await buildBundle(server.url);
  } catch (error) {
    server.stop();
    throw error;
  }
  return server;
}
