import type { BounceRequest } from '../playback/audioEngine';
import { encodeSchedule } from '../playback/encodeSchedule';
import { createLoopSchedule } from '../playback/schedule';
import type { Spec } from './NativeAudioEngine';
import { createPhoneAudioEngine } from './phoneAudioEngine';

const SCHEDULE = createLoopSchedule([], 16, 120);
const REQUEST: BounceRequest = {
  schedule: SCHEDULE,
  frameCount: 1000,
  fadeFrameCount: 100,
  outputs: [{ trackIds: ['saron'], path: '/cache/Saron.wav' }],
};

function createEngine() {
  const workletFunctions = { playSample: jest.fn(), getClock: jest.fn() };
  const native: jest.Mocked<Spec> = {
    createWorkletFunctions: jest.fn().mockReturnValue(workletFunctions),
    loadInstruments: jest.fn().mockResolvedValue(undefined),
    startPlayback: jest.fn(),
    scheduleEvents: jest.fn(),
    stopPlayback: jest.fn(),
    setPlaybackEndListener: jest.fn(),
    bounceToFiles: jest.fn().mockResolvedValue(null),
    cancelBounce: jest.fn(),
  };
  const engine = createPhoneAudioEngine(native);
  const endListener = jest.fn();
  const removeEndListener = engine.addPlaybackEndListener(endListener);

  function endFirstPlayback(isInterrupted: boolean) {
    const [playbackId] = native.startPlayback.mock.calls[0];
    native.setPlaybackEndListener.mock.calls[0][0](playbackId, isInterrupted);
  }
  return { engine, native, workletFunctions, endListener, removeEndListener, endFirstPlayback };
}

test('exposes the host functions unwrapped, so that a worklet can call them', () => {
  const { engine, workletFunctions } = createEngine();

  expect(engine.playSample).toBe(workletFunctions.playSample);
  expect(engine.getClock).toBe(workletFunctions.getClock);
});

test('rejects when an instrument fails to load', async () => {
  const { engine, native } = createEngine();
  native.loadInstruments.mockRejectedValue(new Error('missing saron'));

  await expect(engine.loadSamples(['saron'])).rejects.toThrow('missing saron');
});

test('passes a schedule as an ArrayBuffer of exactly its encoding', () => {
  const { engine, native } = createEngine();

  engine.startPlayback(SCHEDULE);
  engine.scheduleEvents(SCHEDULE);

  const buffers = [native.startPlayback.mock.calls[0][1], native.scheduleEvents.mock.calls[0][0]];
  for (const buffer of buffers) {
    expect(Object.prototype.toString.call(buffer)).toBe('[object ArrayBuffer]');
    expect(new Uint8Array(buffer as ArrayBuffer)).toEqual(encodeSchedule(SCHEDULE));
  }
});

describe('playback end', () => {
  test.each([
    [true, 'interrupted'],
    [false, 'finished'],
  ])('reports isInterrupted %s as %s', (isInterrupted, expectedReason) => {
    const { engine, endListener, endFirstPlayback } = createEngine();
    engine.startPlayback(SCHEDULE);

    endFirstPlayback(isInterrupted);

    expect(endListener.mock.calls).toEqual([[expectedReason]]);
  });

  test('is ignored after a later start', () => {
    const { engine, endListener, endFirstPlayback } = createEngine();
    engine.startPlayback(SCHEDULE);
    engine.startPlayback(SCHEDULE);

    endFirstPlayback(false);

    expect(endListener).not.toHaveBeenCalled();
  });

  test('is ignored after a stop', () => {
    const { engine, endListener, endFirstPlayback } = createEngine();
    engine.startPlayback(SCHEDULE);
    engine.stopPlayback();

    endFirstPlayback(false);

    expect(endListener).not.toHaveBeenCalled();
  });

  test('is still reported after a later start was refused', () => {
    const { engine, native, endListener, endFirstPlayback } = createEngine();
    engine.startPlayback(SCHEDULE);
    native.startPlayback.mockImplementation(() => {
      throw new Error('malformed');
    });
    expect(() => engine.startPlayback(SCHEDULE)).toThrow('malformed');

    endFirstPlayback(true);

    expect(endListener).toHaveBeenCalledTimes(1);
  });

  test('does not reach a removed listener', () => {
    const { engine, endListener, removeEndListener, endFirstPlayback } = createEngine();
    engine.startPlayback(SCHEDULE);
    removeEndListener();

    endFirstPlayback(true);

    expect(endListener).not.toHaveBeenCalled();
  });
});

describe('bounceToFile', () => {
  test('passes the frame counts and outputs', async () => {
    const { engine, native } = createEngine();

    await engine.bounceToFile(REQUEST);

    expect(native.bounceToFiles.mock.calls[0].slice(2, 5)).toEqual([1000, 100, REQUEST.outputs]);
  });

  test('forwards progress', async () => {
    const { engine, native } = createEngine();
    const onProgress = jest.fn();

    const bounce = engine.bounceToFile(REQUEST, { onProgress });
    native.bounceToFiles.mock.calls[0][5](0.25);
    await bounce;

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  test.each(['NO_SPACE', 'FAILED', 'CANCELLED'] as const)('rejects with %s', async code => {
    const { engine, native } = createEngine();
    native.bounceToFiles.mockResolvedValue({ code, message: 'detail' });

    await expect(engine.bounceToFile(REQUEST)).rejects.toMatchObject({ name: 'BounceError', code });
  });

  test('rejects with FAILED when the native call throws', async () => {
    const { engine, native } = createEngine();
    native.bounceToFiles.mockImplementation(() => {
      throw new Error('malformed');
    });

    await expect(engine.bounceToFile(REQUEST)).rejects.toMatchObject({ code: 'FAILED' });
  });

  test('cancels only the bounce whose signal is aborted', async () => {
    const { engine, native } = createEngine();
    const controller = new AbortController();
    const bounces = [
      engine.bounceToFile(REQUEST),
      engine.bounceToFile(REQUEST, { signal: controller.signal }),
    ];

    controller.abort();
    await Promise.all(bounces);

    const [firstId, secondId] = native.bounceToFiles.mock.calls.map(([bounceId]) => bounceId);
    expect(secondId).not.toBe(firstId);
    expect(native.cancelBounce.mock.calls).toEqual([[secondId]]);
  });

  test('does not start with a signal that is already aborted', async () => {
    const { engine, native } = createEngine();

    await expect(
      engine.bounceToFile(REQUEST, { signal: AbortSignal.abort() }),
    ).rejects.toMatchObject({ code: 'CANCELLED' });
    expect(native.bounceToFiles).not.toHaveBeenCalled();
  });
});
