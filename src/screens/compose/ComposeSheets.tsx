import type { ReactElement } from 'react';
import { ExportSheet } from '../../components/export/ExportSheet';
import { PracticeSheet } from '../../components/practice/PracticeSheet';
import { useAppDispatch, useAppSelector } from '../../context/store';
import type { TransportControls } from '../../context/useTransport';
import { selectComposition } from '../../modules/composition/compositionSlice';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import { addInstrumentTrack } from '../../modules/editor/trackThunks';
import type { ComposeSheet } from './composeSheet';
import { CompositionMenu } from './CompositionMenu';
import { CycleSheet } from './CycleSheet';
import { GonganMenu } from './GonganMenu';
import { InstrumentSheet } from './InstrumentSheet';
import { TrackSheets } from './TrackSheets';

interface Props {
  sheet: ComposeSheet;
  transport: TransportControls;
  onSheetChange: (sheet: ComposeSheet | null) => void;
}

function OpenCompositionPracticeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const composition = useAppSelector(selectComposition);
  const shape = useAppSelector(selectCycleShape);
  return <PracticeSheet composition={composition} shape={shape} onClose={onClose} />;
}

/** Shows the open sheet. */
export function ComposeSheets({ sheet, transport, onSheetChange }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const closeSheet = (): void => onSheetChange(null);

  switch (sheet.kind) {
    case 'addTrack':
      return (
        <InstrumentSheet
          title="Add an instrument"
          onChoose={instrument => dispatch(addInstrumentTrack(instrument))}
          onClose={closeSheet}
        />
      );
    case 'cycle':
      return <CycleSheet transport={transport} onClose={closeSheet} />;
    case 'export':
      return <ExportSheet onClose={closeSheet} />;
    case 'practice':
      return <OpenCompositionPracticeSheet onClose={closeSheet} />;
    case 'compositionMenu':
      return <CompositionMenu onClose={closeSheet} />;
    case 'gonganMenu':
      return <GonganMenu gonganIndex={sheet.gonganIndex} onClose={closeSheet} />;
    default:
      return (
        <TrackSheets
          {...sheet}
          transport={transport}
          onOpenSheet={onSheetChange}
          onClose={closeSheet}
        />
      );
  }
}
