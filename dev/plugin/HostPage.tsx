import { useState, type ReactElement } from 'react';
import { PluginApp } from '../../src/PluginApp';
import { browserSharedContainer } from '../browserSharedContainer';
import { HostBar } from './HostBar';
import type { StandInHost } from './standInHost';

const PANEL_SIZES = ['320x260', '390x360', '820x330', '820x480', '1024x700'];

interface Props {
  host: StandInHost;
  /** A reopened project starts with its panel closed, as in a real host. */
  isProjectReopened: boolean;
}

export function HostPage({ host, isProjectReopened }: Props): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(!isProjectReopened);
  const [size, setSize] = useState('');
  const [width, height] = size ? size.split('x').map(Number) : ['100%', '100%'];
  return (
    <>
      <HostBar
        host={host}
        hasSavedProject={isProjectReopened}
        isPanelOpen={isPanelOpen}
        onTogglePanel={() => setIsPanelOpen(!isPanelOpen)}
      >
        <select
          aria-label="Panel size"
          value={size}
          onChange={event => setSize(event.target.value)}
        >
          <option value="">Fill the window</option>
          {PANEL_SIZES.map(option => (
            <option key={option} value={option}>
              {option.replace('x', ' × ')}
            </option>
          ))}
        </select>
      </HostBar>
      <main>
        {isPanelOpen ? (
          <section aria-label="Laras panel" style={{ width, height }}>
            <PluginApp instance={host.instance} sharedContainer={browserSharedContainer} />
          </section>
        ) : (
          <p>The panel is closed. The instance still plays what the project holds.</p>
        )}
      </main>
    </>
  );
}
