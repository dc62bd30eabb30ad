import type { ReactElement } from 'react';
import { Notice } from '../src/components/Notice';

export function StandInNotice(): ReactElement {
  return (
    <Notice text="These are plain stand-in tones, not the gamelan. The terminal says how to get the recordings." />
  );
}
