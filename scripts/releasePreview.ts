import path from 'node:path';
import { PROJECT_DIRECTORY } from './bank/paths';
import { prepareAssets } from './prepareAssets';

export interface ReleasePreview {
  readonly url: string;
  close(): Promise<void>;
}

/** Builds and serves the preview with production React, as a release build of the app has. */
export async function serveReleasePreview(port?: number): Promise<ReleasePreview> {
  await prepareAssets();
  const { build, preview } = await import('vite');
  const config = {
    configFile: path.join(PROJECT_DIRECTORY, 'vite.config.mts'),
    logLevel: 'error' as const,
    build: { outDir: path.join(PROJECT_DIRECTORY, 'build/preview'), emptyOutDir: true },
  };
  await build(config);
  const server = await preview({ ...config, preview: { port, strictPort: port !== undefined } });
  return { url: server.resolvedUrls!.local[0], close: () => server.close() };
}
