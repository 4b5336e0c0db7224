import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { PreviewServer } from '../preview/preview-server';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

function exportPreview(checkoutDirectory: string, outputDirectory: string): void {
  const expoCliPath = require.resolve('expo/bin/cli', { paths: [checkoutDirectory] });
  execFileSync(
    process.execPath,
    [expoCliPath, 'export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      cwd: path.join(checkoutDirectory, 'dev'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

/** Serves a production export of the preview in `checkoutDirectory` on a free loopback port. */
export async function startProductionPreview(checkoutDirectory: string): Promise<PreviewServer> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'cooee-preview-'));
  exportPreview(checkoutDirectory, outputDirectory);
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const filePath = path.join(outputDirectory, pathname === '/' ? 'index.html' : pathname);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    readFile(filePath).then(
      (body) => response.setHeader('Content-Type', contentType).end(body),
      (error) => response.writeHead(404).end(String(error)),
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.close();
      rmSync(outputDirectory, { recursive: true });
    },
  };
}
