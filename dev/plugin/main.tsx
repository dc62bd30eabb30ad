import { createRoot } from 'react-dom/client';
import { openBrowserSampleBank } from '../bank/browserSampleBank';
import { StandInNotice } from '../StandInNotice';
import { HostPage } from './HostPage';
import { restoreProject } from './project';
import { createStandInHost } from './standInHost';

const bank = await openBrowserSampleBank();
const host = await createStandInHost(bank.readInstrumentFile);
const isProjectReopened = restoreProject(host);

createRoot(document.getElementById('root')!).render(
  <>
    {bank.isStandIn && <StandInNotice />}
    <HostPage host={host} isProjectReopened={isProjectReopened} />
  </>,
);
