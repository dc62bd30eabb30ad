import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directories: string[] = [];
const servers: Server[] = [];

afterAll(() => {
  directories.forEach(directory => rmSync(directory, { recursive: true, force: true }));
  for (const server of servers) {
    server.close();
    server.closeAllConnections();
  }
});

/** Returns an empty directory that is removed after the test file. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'laras-'));
  directories.push(directory);
  return directory;
}

/** Starts an HTTP server on 127.0.0.1 that is closed after the test file. */
export async function startLoopbackServer(listener: RequestListener) {
  const requestedPaths: string[] = [];
  const server = createServer((request, response) => {
    requestedPaths.push(request.url!);
    listener(request, response);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requestedPaths };
}
