import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Dataset } from '@/domain/dataset/dataset';

const LOOPBACK_HOST = '127.0.0.1';
const DATASET_PATH = '/dataset.json';

export interface DatasetServer {
  /** The full URL of the dataset. */
  url: string;
  close: () => Promise<void>;
}

/** A `port` of 0 selects a free port. */
export async function startLoopbackServer(
  port: number,
  handleRequest: RequestListener,
): Promise<DatasetServer> {
  const server = createServer(handleRequest).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  return {
    url: `http://${LOOPBACK_HOST}:${address.port}${DATASET_PATH}`,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Serves the rows of `dataset` under a greater version, so "Update data" installs them once. */
export function startDatasetServer(port: number, dataset: Dataset): Promise<DatasetServer> {
  const meta = { ...dataset.meta, version: `${dataset.meta.version}.1` };
  const body = JSON.stringify({ ...dataset, meta });

  return startLoopbackServer(port, (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', 'Cache-Control');
    if (request.url !== DATASET_PATH) response.writeHead(404).end();
    else if (request.method === 'OPTIONS') response.writeHead(204).end();
    else response.setHeader('Content-Type', 'application/json').end(body);
  });
}
