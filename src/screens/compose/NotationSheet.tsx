import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { KepatihanLegend } from '../../components/kepatihan/KepatihanLegend';
import { KepatihanView } from '../../components/kepatihan/KepatihanView';
import { Sheet } from '../../components/Sheet';
import { useAppSelector } from '../../context/store';
import { usePlaybackPosition } from '../../context/usePlaybackPosition';
import type { TransportControls } from '../../context/useTransport';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import { EDITOR_SOURCE_ID } from '../../modules/editor/editorSelectors';
import type { TrackSheetProps } from './composeSheet';
import { TransportFooter } from './TransportFooter';
import { useNotationSharing } from './useNotationSharing';

interface Props extends TrackSheetProps {
  transport: TransportControls;
}

export function NotationSheet({ track, name, transport, onClose }: Props): ReactElement {
  const cycle = useAppSelector(selectCycleShape);
  const position = usePlaybackPosition(EDITOR_SOURCE_ID);
  const shareNotation = useNotationSharing();
  return (
    <Sheet
      title={name}
      subtitle="In kepatihan, the Javanese number notation"
      onClose={onClose}
      footer={
        <TransportFooter transport={transport}>
          <Button icon={Send} label="Share as notation" onPress={() => shareNotation(track)} />
        </TransportFooter>
      }
    >
      <KepatihanView track={track} cycle={cycle} position={position} />
      <KepatihanLegend />
    </Sheet>
  );
}
