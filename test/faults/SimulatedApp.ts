import { createNodeAudioEngine } from '../../dev/audio/nodeAudioEngine';
import { STAND_IN_BANK } from '../../dev/bank/standInTones';
import { createAppStore } from '../../src/context/store';
import type { Composition } from '../../src/modules/composition/composition';
import { Autosave } from '../../src/modules/library/autosave';
import { loadLibrary } from '../../src/modules/library/loadLibrary';
import { Transport } from '../../src/modules/playback/transport';
import { createFakeServices } from '../fakeServices';
import { FakeStorage } from '../fakeStorage';

/** The app without its views: the real store, storage code, transport and engine. */
export class SimulatedApp {
  readonly storage = new FakeStorage();
  /** What the user has been told is saved, by id. */
  readonly savedCompositions = new Map<string, Composition>();
  readonly deletedIds = new Set<string>();
  store;
  transport;
  autosave;
  private endListener = reason => reason;
  private disconnect = () => {};

  private constructor(readonly engine) {}

  static async launch() {
    const app = new SimulatedApp(await createNodeAudioEngine(STAND_IN_BANK.readInstrumentFile));
    await app.relaunch();
    return app;
  }

  /** Kills the app without a last autosave, and starts it on the same storage. */
  async relaunch() {
    this.close();
    const addPlaybackEndListener = listener => {
      this.endListener = listener;
      return this.engine.addPlaybackEndListener(listener);
    };
    const audioEngine = { ...this.engine, addPlaybackEndListener };
    this.store = createAppStore({ ...createFakeServices(this.storage), audioEngine });
    this.transport = new Transport(audioEngine, this.store);
    this.disconnect = this.transport.connect();
    this.autosave = new Autosave(this.store, await this.store.dispatch(loadLibrary()), () => {});
  }

  /** Does what the phone's audio module does when a call comes in. */
  interrupt() {
    this.engine.stopPlayback();
    this.endListener('interrupted');
  }

  close() {
    this.transport?.stop();
    this.disconnect();
  }
}
