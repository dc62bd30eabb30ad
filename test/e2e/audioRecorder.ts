import type { Page } from '@playwright/test';

export interface Recording {
  /** The mean of both channels. */
  readonly frames: Float32Array;
  readonly sampleRate: number;
}

/** Runs in the page: copies whatever is connected to an audio destination into `recordedChunks`. */
export function installAudioRecorder() {
  // Chunks of 32 blocks keep the messages from queueing up on a busy page.
  const processorSource = `
    registerProcessor('recorder', class extends AudioWorkletProcessor {
      frames = new Float32Array(4096);
      frameCount = 0;
      process([[left = new Float32Array(128), right = left]]) {
        left.forEach((value, index) => (this.frames[this.frameCount++] = (value + right[index]) / 2));
        if (this.frameCount === this.frames.length) {
          this.port.postMessage({ frames: this.frames, endFrame: currentFrame + 128 });
          this.frameCount = 0;
        }
        return true;
      }
    });`;
  const { connect } = AudioNode.prototype;

  async function attachRecorder(source) {
    const url = URL.createObjectURL(new Blob([processorSource], { type: 'text/javascript' }));
    await source.context.audioWorklet.addModule(url);
    const recorder = new AudioWorkletNode(source.context, 'recorder', { numberOfOutputs: 0 });
    recorder.port.onmessage = event => window.recordedChunks?.push(event.data);
    connect.call(source, recorder);
    window.recordedContext = source.context;
  }

  window.getCurrentFrame = () =>
    window.recordedContext.currentTime * window.recordedContext.sampleRate;
  AudioNode.prototype.connect = function (destination, ...rest) {
    if (destination instanceof AudioDestinationNode) {
      attachRecorder(this);
    }
    return connect.call(this, destination, ...rest);
  };
}

/**
 * Records the app's live output from just before `action` until `seconds` after it, by the audio
 * clock. The page must have been tapped once by then, or its audio is still suspended.
 */
export async function recordAudio(
  page: Page,
  seconds: number,
  action: () => Promise<unknown> = async () => {},
): Promise<Recording> {
  await page.waitForFunction(() => window.recordedContext);
  const [startFrame, sampleRate] = await page.evaluate(() => {
    window.recordedChunks = [];
    return [window.getCurrentFrame(), window.recordedContext.sampleRate];
  });
  await action();
  const endFrame = (await page.evaluate(() => window.getCurrentFrame())) + seconds * sampleRate;
  await page.waitForFunction(frame => window.recordedChunks.at(-1)?.endFrame >= frame, endFrame);

  const [base64, firstFrame] = await page.evaluate(async () => {
    const chunks = window.recordedChunks;
    window.recordedChunks = undefined;
    const buffer = await new Blob(chunks.map(chunk => chunk.frames)).arrayBuffer();
    return [new Uint8Array(buffer).toBase64(), chunks[0].endFrame - chunks[0].frames.length];
  });
  const frames = new Float32Array(new Uint8Array(Buffer.from(base64, 'base64')).buffer);
  return {
    frames: frames.subarray(Math.max(0, startFrame - firstFrame), endFrame - firstFrame),
    sampleRate,
  };
}
