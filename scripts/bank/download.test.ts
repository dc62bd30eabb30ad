import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, startLoopbackServer } from '../../test/recordingFixtures';
import { downloadFile } from './download';

const CONTENTS = Buffer.from('hello world\n');
// From `git hash-object`.
const CONTENTS_SHA1 = '3b18e512dba79e4c8300dd08aeb37f8e728b8dad';

const sendContents = response => response.end(CONTENTS);
const sendWrongContents = response => response.end('hello w0rld\n');
const sendStatus = statusCode => response => response.writeHead(statusCode).end();
const sendHalfAndStall = response => response.write(CONTENTS.subarray(0, 6));
const sendHalfAndDisconnect = response =>
  response
    .writeHead(200, { 'Content-Length': CONTENTS.length })
    .write(CONTENTS.subarray(0, 6), () => response.destroy());

/** The server uses each of `responders` in turn, and then repeats the last. */
async function setUpDownload(...responders) {
  const { url, requestedPaths } = await startLoopbackServer((_, response) => {
    const respond = responders.length > 1 ? responders.shift() : responders[0];
    respond(response);
  });
  const cacheDirectory = createTemporaryDirectory();
  const cachePath = path.join(cacheDirectory, 'note.wav');
  const request = { url, cachePath, attemptCount: 2, gitBlobSha1: CONTENTS_SHA1 };
  return { request, requestedPaths, cacheDirectory };
}

test('returns a file whose checksum matches', async () => {
  const { request } = await setUpDownload(sendContents);

  expect(await downloadFile(request)).toEqual(CONTENTS);
});

test('reads the cache the second time', async () => {
  const { request, requestedPaths } = await setUpDownload(sendContents);
  await downloadFile(request);

  expect(await downloadFile(request)).toEqual(CONTENTS);
  expect(requestedPaths).toHaveLength(1);
});

test('allows concurrent downloads of one file', async () => {
  const { request } = await setUpDownload(sendContents);

  const downloads = Array.from({ length: 8 }, () => downloadFile(request));

  expect(await Promise.all(downloads)).toEqual(Array(8).fill(CONTENTS));
});

test('downloads again when the cached file is corrupt', async () => {
  const { request } = await setUpDownload(sendContents);
  writeFileSync(request.cachePath, 'hello');

  expect(await downloadFile(request)).toEqual(CONTENTS);
});

test('rejects a wrong checksum and caches nothing', async () => {
  const { request, cacheDirectory } = await setUpDownload(sendWrongContents);

  await expect(downloadFile(request)).rejects.toThrow(`checksum is not ${CONTENTS_SHA1}`);
  expect(readdirSync(cacheDirectory)).toEqual([]);
});

test('rejects an interrupted transfer and caches nothing, even with no checksum', async () => {
  const { request, cacheDirectory } = await setUpDownload(sendHalfAndDisconnect);

  const download = downloadFile({ ...request, gitBlobSha1: undefined });

  await expect(download).rejects.toThrow(`Cannot download ${request.url}`);
  expect(readdirSync(cacheDirectory)).toEqual([]);
});

test.each([
  ['an interrupted transfer', sendHalfAndDisconnect],
  ['a wrong checksum', sendWrongContents],
  ['a server error', sendStatus(503)],
])('retries after %s', async (_, sendFailure) => {
  const { request } = await setUpDownload(sendFailure, sendContents);

  expect(await downloadFile(request)).toEqual(CONTENTS);
});

test('times out when the transfer stalls', async () => {
  const { request } = await setUpDownload(sendHalfAndStall);

  await expect(downloadFile({ ...request, idleTimeoutMs: 50 })).rejects.toThrow(
    'no data for 50 ms',
  );
});

test('returns null for a file that the server does not have', async () => {
  const { request } = await setUpDownload(sendStatus(404));

  expect(await downloadFile(request)).toBeNull();
});
