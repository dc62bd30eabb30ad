import { shallowEqual } from 'react-redux';
import { settingsChanged } from '../settings/settingsSlice';
import { parseDocument, serializeDocument, type PanelDocument } from './panelDocument';
import { recordOpened, type PanelStore } from './panelStore';
import type { PluginInstance, PluginStatus } from './pluginInstance';
import { selectPanelDocument, selectProgram } from './pluginSelectors';
import {
  contentChanged,
  DEFAULT_INSTANCE_SETTINGS,
  instanceSettingsChanged,
  selectPluginStatus,
  statusPolled,
} from './pluginSlice';
import { encodeProgram } from './program';

const POLL_INTERVAL_MS = 100;

/** Keeps a panel's store and its processor in step: edits go down, status and restores come up. */
export class InstanceLink {
  private restoreCount = 0;
  /** What the processor holds. null while the store has no composition to send. */
  private heldDocument: PanelDocument | null = null;
  private isRestoring = false;

  /** Reads the instance at once, so that the panel's first frame shows it. */
  constructor(
    private readonly instance: PluginInstance,
    private readonly store: PanelStore,
  ) {
    this.restoreDocument(instance.getStatus());
    this.pollStatus();
  }

  /** Returns the function that disconnects. The instance then plays on, except for Preview. */
  connect(): () => void {
    const unsubscribe = this.store.subscribe(() => this.sendChanges());
    const timer = setInterval(() => this.pollStatus(), POLL_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
      this.instance.stopPreview();
    };
  }

  pollStatus(): void {
    const status = this.instance.getStatus();
    if (status.restoreCount !== this.restoreCount) {
      this.restoreDocument(status);
    }
    // Any dispatch runs the selectors of every track.
    if (!shallowEqual(status, selectPluginStatus(this.store.getState()))) {
      this.store.dispatch(statusPolled(status));
    }
  }

  /** Also makes the processor load any instrument that it still lacks. */
  sendPatch(): void {
    const state = this.store.getState();
    this.heldDocument = selectPanelDocument(state);
    this.instance.setPatch(
      serializeDocument(this.heldDocument),
      encodeProgram(selectProgram(state)),
      this.restoreCount,
    );
  }

  private sendChanges(): void {
    const state = this.store.getState();
    const hasComposition = !this.isRestoring && state.plugin.content === 'composition';
    if (hasComposition && selectPanelDocument(state) !== this.heldDocument) {
      this.sendPatch();
    }
  }

  /** Sends nothing back: opening the panel must not change the host's project. */
  private restoreDocument({ restoreCount, isStateRefused }: PluginStatus): void {
    const { dispatch, getState } = this.store;
    const text = this.instance.getDocument();
    const restored = parseDocument(text);

    this.isRestoring = true;
    this.restoreCount = restoreCount;
    dispatch(instanceSettingsChanged(restored?.settings ?? DEFAULT_INSTANCE_SETTINGS));
    dispatch(settingsChanged({ syncToRecording: restored?.syncToRecording ?? false }));
    if (restored) {
      dispatch(recordOpened({ ...restored.record, isEdited: restored.isEdited }));
    } else {
      dispatch(contentChanged(isStateRefused || text !== '' ? 'unreadable' : 'empty'));
    }
    this.heldDocument = restored && selectPanelDocument(getState());
    this.isRestoring = false;
  }
}
