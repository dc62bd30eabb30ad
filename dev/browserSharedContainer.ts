import type { SharedContainer } from '../src/modules/plugin/sharedContainer';

/** Cache Storage stands in for the container: the pages share it, and it replaces entries whole. */
function openCache(): Promise<Cache> {
  return caches.open('sharedContainer');
}

function getUrl(name: string): string {
  return `/${encodeURIComponent(name)}`;
}

export const browserSharedContainer: SharedContainer = {
  async writeFile(name, text) {
    await (await openCache()).put(getUrl(name), new Response(text));
  },
  async removeFile(name) {
    await (await openCache()).delete(getUrl(name));
  },
  async listFiles() {
    const requests = await (await openCache()).keys();
    return requests.map(request => decodeURIComponent(new URL(request.url).pathname.slice(1)));
  },
  async readFile(name) {
    const response = await (await openCache()).match(getUrl(name));
    if (!response) {
      throw new Error(`The shared container has no file named ${name}`);
    }
    return response.text();
  },
};
