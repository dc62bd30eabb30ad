import path from 'node:path';
import { parseArgs } from 'node:util';
import { PROJECT_DIRECTORY } from './bank/paths';
import { prepareAssets } from './prepareAssets';

const MAXIMUM_PORT = 65535;

/** Returns the value of `--port`, or undefined to let Vite find a free port. */
function parsePortArgument(): number | undefined {
  const { port } = parseArgs({ options: { port: { type: 'string' } } }).values;
  if (port === undefined) {
    return undefined;
  }
  if (!/^\d+$/.test(port) || Number(port) > MAXIMUM_PORT) {
    throw new RangeError(`--port must be an integer up to ${MAXIMUM_PORT}, received "${port}"`);
  }
  return Number(port);
}

async function main(): Promise<void> {
  const port = parsePortArgument();
  await prepareAssets();

  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: path.join(PROJECT_DIRECTORY, 'vite.config.mts'),
    clearScreen: false,
    server: { port, strictPort: port !== undefined },
  });
  await server.listen();
  console.log(`\nLaras is running at ${server.resolvedUrls?.local[0]}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  // Vite's file watcher would keep the process alive.
  process.exit(1);
});
