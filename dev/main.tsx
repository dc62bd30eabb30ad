import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../src/App';
import { createWorkletAudioEngine } from './audio/workletAudioEngine';
import { openBrowserSampleBank } from './bank/browserSampleBank';
import { createBrowserServices } from './browserServices';
import { MemoryFileService } from './memoryFileService';
import { StandInNotice } from './StandInNotice';

// Hides inactive tabs from focus, as the phone does by default.
enableScreens();

const files = new MemoryFileService();
const bank = await openBrowserSampleBank();
const audioEngine = await createWorkletAudioEngine(bank.readInstrumentFile, files);

createRoot(document.getElementById('root')!).render(
  <>
    {bank.isStandIn && <StandInNotice />}
    <App services={createBrowserServices(audioEngine, files)} />
  </>,
);
