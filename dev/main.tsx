import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createBrowserServices } from './browserServices';
import { FakeAudioEngine } from './fakeAudioEngine';
import { MemoryFileService } from './memoryFileService';

const files = new MemoryFileService();
const audioEngine = new FakeAudioEngine(files);
setInterval(() => audioEngine.advanceClock((audioEngine.schedule?.tempo ?? 0) / 3000), 20);

createRoot(document.getElementById('root')!).render(
  <App services={createBrowserServices(audioEngine, files)} />,
);
