import type { PluginStatus } from './pluginInstance';

/** Says what the instance does about the host's transport, in a line for the panel. */
export function describeSync(status: PluginStatus, isSyncEnabled: boolean): string {
  const { hostState, hostTempo, startBar } = status;
  if (hostState === 'noTransport') {
    return 'Host does not report transport';
  }
  if (!isSyncEnabled) {
    return 'Off: Preview and MIDI only';
  }
  if (hostState === 'following') {
    return `Playing with the host at ${Math.round(hostTempo)} BPM`;
  }
  if (startBar === 0) {
    return 'Ready: press Record in the host';
  }
  return hostState === 'beforeStart' ? `Waiting for bar ${startBar}` : `Starts at bar ${startBar}`;
}
