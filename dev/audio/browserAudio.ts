import { WASM_FILE_NAME } from './wasmCore';

/** A touch grants permission to play when it ends; a mouse button or a key, when it is pressed. */
const USER_ACTIVATION_EVENTS = ['pointerdown', 'pointerup', 'keydown'];

function loadBrowserWasmModule(): Promise<WebAssembly.Module> {
  return WebAssembly.compileStreaming(fetch(`/${WASM_FILE_NAME}`));
}

/** Returns a context that the user's next gesture resumes, whenever the browser has suspended it. */
function createAudioContext(): AudioContext {
  const context = new AudioContext({ latencyHint: 'interactive' });
  function resumeContext(): void {
    if (context.state !== 'running') {
      void context.resume();
    }
  }
  for (const eventType of USER_ACTIVATION_EVENTS) {
    window.addEventListener(eventType, resumeContext, { capture: true });
  }
  return context;
}

/** Starts a processor that receives the compiled core, and connects it to the speakers. */
export async function startCoreWorklet(
  processorUrl: string,
  processorName: string,
): Promise<{ context: AudioContext; module: WebAssembly.Module; node: AudioWorkletNode }> {
  const context = createAudioContext();
  const [module] = await Promise.all([
    loadBrowserWasmModule(),
    context.audioWorklet.addModule(processorUrl),
  ]);
  const node = new AudioWorkletNode(context, processorName, {
    numberOfInputs: 0,
    outputChannelCount: [2],
    processorOptions: { module },
  });
  node.connect(context.destination);
  return { context, module, node };
}

export function getOutputLatencySeconds(context: AudioContext): number {
  return context.baseLatency + context.outputLatency;
}

/** Like `context.currentTime`, but it advances smoothly instead of one device buffer at a time. */
export function getSmoothContextSeconds(context: AudioContext): number {
  const { contextTime, performanceTime } = context.getOutputTimestamp();
  if (context.state !== 'running' || !contextTime || !performanceTime) {
    return context.currentTime;
  }
  const audibleSeconds = contextTime + (performance.now() - performanceTime) / 1000;
  return audibleSeconds + getOutputLatencySeconds(context);
}
