import type { StandInHost } from './standInHost';

const STORAGE_KEY = 'standInHostProject';

/** A project is the instance's state, kept in sessionStorage as a JSON array of bytes. */
export async function saveProject(host: StandInHost): Promise<void> {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify([...(await host.getState())]));
}

/** Restores the saved project into the running instance. Returns false if none was saved. */
export function restoreProject(host: StandInHost): boolean {
  const json = sessionStorage.getItem(STORAGE_KEY);
  if (json !== null) {
    host.sendCommand({ type: 'setState', state: Uint8Array.from(JSON.parse(json)) });
  }
  return json !== null;
}
