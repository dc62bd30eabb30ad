import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { RecordingSourceError } from './recordings';

const DEFAULT_IDLE_TIMEOUT_MS = 5000;

export interface DownloadRequest {
  readonly url: string;
  readonly cachePath: string;
  readonly attemptCount: number;
  readonly gitBlobSha1?: string;
  /** An attempt fails when no data arrives for this long. */
  readonly idleTimeoutMs?: number;
}

export function computeGitBlobSha1(bytes: Uint8Array): string {
  return createHash('sha1').update(`blob ${bytes.length}\0`).update(bytes).digest('hex');
}

function hasExpectedChecksum(bytes: Uint8Array, { gitBlobSha1 }: DownloadRequest): boolean {
  return gitBlobSha1 === undefined || computeGitBlobSha1(bytes) === gitBlobSha1;
}

async function fetchVerifiedBytes(request: DownloadRequest): Promise<Uint8Array | null> {
  const { url, idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS } = request;
  const controller = new AbortController();
  const idleTimer = setTimeout(
    () => controller.abort(new Error(`no data for ${idleTimeoutMs} ms`)),
    idleTimeoutMs,
  );
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (response.status === 404) {
      return null;
    }
    if (!response.ok || !response.body) {
      throw new Error(`HTTP status ${response.status}`);
    }
    const chunks: Uint8Array[] = [];
    for await (const chunk of response.body as unknown as AsyncIterable<Uint8Array>) {
      chunks.push(chunk);
      idleTimer.refresh();
    }
    const bytes = Buffer.concat(chunks);
    if (!hasExpectedChecksum(bytes, request)) {
      throw new Error(`checksum is not ${request.gitBlobSha1}`);
    }
    return bytes;
  } finally {
    clearTimeout(idleTimer);
  }
}

async function fetchWithRetries(request: DownloadRequest): Promise<Uint8Array | null> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await fetchVerifiedBytes(request);
    } catch (error) {
      if (attempt >= request.attemptCount) {
        const reason = (error as Error).message;
        throw new RecordingSourceError(`Cannot download ${request.url}: ${reason}`);
      }
    }
  }
}

/** Returns a verified file from the cache or the server, or null if the server does not have it. */
export async function downloadFile(request: DownloadRequest): Promise<Uint8Array | null> {
  const { cachePath } = request;
  if (existsSync(cachePath)) {
    const cachedBytes = await readFile(cachePath);
    if (hasExpectedChecksum(cachedBytes, request)) {
      return cachedBytes;
    }
  }
  const bytes = await fetchWithRetries(request);
  if (bytes) {
    const temporaryPath = `${cachePath}.${randomUUID()}.partial`;
    await mkdir(path.dirname(cachePath), { recursive: true });
    await writeFile(temporaryPath, bytes);
    await rename(temporaryPath, cachePath);
  }
  return bytes;
}
