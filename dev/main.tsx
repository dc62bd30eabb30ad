import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createWorkletAudioEngine } from './audio/workletAudioEngine';
import { openBrowserSampleBank } from './bank/browserSampleBank';
import { createBrowserServices } from './browserServices';
import { MemoryFileService } from './memoryFileService';
import { StandInNotice } from './StandInNotice';

const files = new MemoryFileService();
const bank = await openBrowserSampleBank();
const audioEngine = await createWorkletAudioEngine(bank.readInstrumentFile, files);

createRoot(document.getElementById('root')!).render(
  <>
    {bank.isStandIn && <StandInNotice />}
    <App services={createBrowserServices(audioEngine, files)} />
  </>,
);
