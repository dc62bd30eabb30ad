import { createPhonePluginInstance } from './phonePluginInstance';

const INSTANCE_ID = 7;

function setUpInstance() {
  const getClock = jest.fn();
  const nativePlugin = {
    getStatus: jest.fn(),
    getDocument: jest.fn(),
    setPatch: jest.fn(),
    startPreview: jest.fn(),
    stopPreview: jest.fn(),
    playSample: jest.fn(),
    createGetClockFunction: jest.fn(() => getClock),
    renameFile: jest.fn(),
  };
  return { getClock, nativePlugin, instance: createPhonePluginInstance(nativePlugin, INSTANCE_ID) };
}

test('names the host state', () => {
  const { nativePlugin, instance } = setUpInstance();
  nativePlugin.getStatus.mockReturnValue({ hostStateIndex: 1, hostTempo: 90 });

  expect(instance.getStatus()).toEqual({ hostState: 'noTransport', hostTempo: 90 });
});

test('sends a program as an ArrayBuffer', () => {
  const { nativePlugin, instance } = setUpInstance();
  const program = Uint8Array.of(1, 2);

  instance.setPatch('{}', program, 3);

  expect(nativePlugin.setPatch).toHaveBeenCalledWith(INSTANCE_ID, '{}', program.buffer, 3);
});

test.each(['getDocument', 'startPreview', 'stopPreview'] as const)(
  '%s addresses its own instance',
  methodName => {
    const { nativePlugin, instance } = setUpInstance();

    instance[methodName]();

    expect(nativePlugin[methodName]).toHaveBeenCalledWith(INSTANCE_ID);
  },
);

test('exposes getClock as the host function itself, for worklets', () => {
  const { getClock, instance } = setUpInstance();

  expect(instance.getClock).toBe(getClock);
});
