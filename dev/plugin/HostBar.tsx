import { useState, useSyncExternalStore, type PropsWithChildren, type ReactElement } from 'react';
import type { HostReport } from './hostMessages';
import { restoreProject, saveProject } from './project';
import type { StandInHost } from './standInHost';
import {
  BEATS_PER_BAR,
  DEFAULT_HOST_SETTINGS,
  type HostKind,
  type HostSettings,
  type TransportMode,
} from './standInTransport';

const TEMPOS = [60, 80, 100, 120, 140, 160, 200];
const NOTE_ON_STATUS = 0x90;
const KEY_VELOCITY = 110;
const NOTES_BY_KEY_NAME = { D5: 74, E5: 76, G5: 79, A5: 81, B5: 83 };

const KIND_LABELS: Record<HostKind, string> = {
  movingFirst: 'Moves, then records',
  negativeBeats: 'Negative beats',
  unreported: 'Count-in not reported',
  noTransport: 'No transport',
};

const MODE_LABELS: Record<TransportMode, string> = {
  stopped: '■ Stop',
  playing: '▶ Play',
  recording: '● Record',
};

function describePosition({ beatPosition, isCountingIn }: HostReport): string {
  const bar = Math.floor(beatPosition / BEATS_PER_BAR);
  const beat = Math.floor(beatPosition) - bar * BEATS_PER_BAR + 1;
  return isCountingIn ? `Count ${beat}` : `Bar ${bar + 1}.${beat}`;
}

function TransportButtons({ host }: { host: StandInHost }): ReactElement {
  const { addReportListener, getReport } = host;
  const currentMode = useSyncExternalStore(addReportListener, () => getReport().mode);
  const position = useSyncExternalStore(addReportListener, () => describePosition(getReport()));
  return (
    <fieldset aria-label="Host transport">
      {(Object.keys(MODE_LABELS) as TransportMode[]).map(mode => (
        <button
          key={mode}
          className={mode}
          aria-pressed={mode === currentMode}
          onClick={() => host.sendCommand({ type: 'setMode', mode })}
        >
          {MODE_LABELS[mode]}
        </button>
      ))}
      <span role="timer">{position}</span>
    </fieldset>
  );
}

function SettingsFields({ host }: { host: StandInHost }): ReactElement {
  const [settings, setSettings] = useState(DEFAULT_HOST_SETTINGS);
  const changeSettings = (change: Partial<HostSettings>): void => {
    setSettings({ ...settings, ...change });
    host.sendCommand({ type: 'setSettings', settings: { ...settings, ...change } });
  };
  return (
    <fieldset aria-label="Host settings">
      <select
        aria-label="Host tempo"
        value={settings.tempo}
        onChange={event => changeSettings({ tempo: Number(event.target.value) })}
      >
        {TEMPOS.map(tempo => (
          <option key={tempo} value={tempo}>
            {tempo} BPM
          </option>
        ))}
      </select>
      <select
        aria-label="Kind of host"
        value={settings.kind}
        onChange={event => changeSettings({ kind: event.target.value as HostKind })}
      >
        {Object.entries(KIND_LABELS).map(([kind, label]) => (
          <option key={kind} value={kind}>
            {label}
          </option>
        ))}
      </select>
      <button
        aria-pressed={settings.hasCountIn}
        onClick={() => changeSettings({ hasCountIn: !settings.hasCountIn })}
      >
        1-bar count-in
      </button>
    </fieldset>
  );
}

function MidiKeys({ host }: { host: StandInHost }): ReactElement {
  const strikeKey = (note: number): void => {
    const message = Uint8Array.of(NOTE_ON_STATUS, note, KEY_VELOCITY);
    host.sendCommand({ type: 'addMidiMessage', message });
  };
  return (
    <fieldset aria-label="MIDI keys" className="keys">
      {Object.entries(NOTES_BY_KEY_NAME).map(([name, note]) => (
        <button key={name} onClick={() => strikeKey(note)}>
          {name}
        </button>
      ))}
    </fieldset>
  );
}

interface Props extends PropsWithChildren {
  host: StandInHost;
  hasSavedProject: boolean;
  isPanelOpen: boolean;
  onTogglePanel: () => void;
}

/** The stand-in host's own controls. They are plain HTML, so that they do not pass for Laras. */
export function HostBar({ host, isPanelOpen, onTogglePanel, ...props }: Props): ReactElement {
  const [hasSavedProject, setHasSavedProject] = useState(props.hasSavedProject);
  return (
    <header>
      <h1>Stand-in host</h1>
      <TransportButtons host={host} />
      <SettingsFields host={host} />
      <MidiKeys host={host} />
      <fieldset aria-label="Project">
        <button onClick={() => saveProject(host).then(() => setHasSavedProject(true))}>
          Save project
        </button>
        <button disabled={!hasSavedProject} onClick={() => location.reload()}>
          Reopen project
        </button>
        <button disabled={!hasSavedProject} onClick={() => restoreProject(host)}>
          Revert
        </button>
        <button onClick={onTogglePanel}>{isPanelOpen ? 'Close panel' : 'Open panel'}</button>
        {props.children}
      </fieldset>
    </header>
  );
}
