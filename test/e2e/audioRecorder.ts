import type { Page } from '@playwright/test';

export interface Recording {
  /** The mean of both channels. */
  readonly frames: Float32Array;
  readonly sampleRate: number;
}

/** Runs in the page: copies whatever is connected to an audio destination into `recordedBlocks`. */
export function installAudioRecorder() {
  const processorSource = `
    registerProcessor('recorder', class extends AudioWorkletProcessor {
      process([[left, right = left]]) {
        if (left) this.port.postMessage(left.map((value, index) => (value + right[index]) / 2));
        return true;
      }
    });`;
  const { connect } = AudioNode.prototype;

  async function attachRecorder(source) {
    const url = URL.createObjectURL(new Blob([processorSource], { type: 'text/javascript' }));
    await source.context.audioWorklet.addModule(url);
    const recorder = new AudioWorkletNode(source.context, 'recorder', { numberOfOutputs: 0 });
    recorder.port.onmessage = event => window.recordedBlocks?.push(event.data);
    window.recordedSampleRate = source.context.sampleRate;
    connect.call(source, recorder);
  }

  AudioNode.prototype.connect = function (destination, ...rest) {
    if (destination instanceof AudioDestinationNode) {
      attachRecorder(this);
    }
    return connect.call(this, destination, ...rest);
  };
}

/**
 * Records the app's live output from just before `action` until `seconds` of audio after it. The
 * page must have been tapped once by then, or its audio is still suspended.
 */
export async function recordAudio(
  page: Page,
  seconds: number,
  action: () => Promise<unknown> = async () => {},
): Promise<Recording> {
  await page.evaluate(() => (window.recordedBlocks = []));
  await action();
  const startBlockCount = await page.evaluate(() => window.recordedBlocks.length);
  await page.waitForFunction(
    ([blockCount, duration]) =>
      (window.recordedBlocks.length - blockCount) * 128 >= duration * window.recordedSampleRate,
    [startBlockCount, seconds],
  );

  const { base64, sampleRate } = await page.evaluate(async () => {
    const bytes = new Uint8Array(await new Blob(window.recordedBlocks).arrayBuffer());
    window.recordedBlocks = undefined;
    return { base64: bytes.toBase64(), sampleRate: window.recordedSampleRate };
  });
  const { buffer } = new Uint8Array(Buffer.from(base64, 'base64'));
  return { frames: new Float32Array(buffer), sampleRate };
}
