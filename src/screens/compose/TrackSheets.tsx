import type { ReactElement } from 'react';
import { ArrangeSheet } from '../../components/arrangement/ArrangeSheet';
import { useAppDispatch, useAppSelector } from '../../context/store';
import type { TransportControls } from '../../context/useTransport';
import { changeInstrument } from '../../modules/composition/editTrack';
import { getTrackName } from '../../modules/composition/track';
import { selectTracks } from '../../modules/editor/editorSelectors';
import { editTrack } from '../../modules/editor/trackThunks';
import type { OpenSheet, TrackSheetKind } from './composeSheet';
import { InstrumentSheet } from './InstrumentSheet';
import { NotationSheet } from './NotationSheet';
import { SubdivisionMenu } from './SubdivisionMenu';
import { TrackOptionsSheet } from './TrackOptionsSheet';

interface Props {
  kind: TrackSheetKind;
  trackId: string;
  transport: TransportControls;
  onOpenSheet: OpenSheet;
  onClose: () => void;
}

/** Shows the open sheet of one track. */
export function TrackSheets({
  kind,
  trackId,
  transport,
  onOpenSheet,
  onClose,
}: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const tracks = useAppSelector(selectTracks);
  const track = tracks.find(candidate => candidate.id === trackId);
  if (!track) {
    return null;
  }

  const props = { track, name: getTrackName(tracks, track), onClose };
  switch (kind) {
    case 'trackOptions':
      return <TrackOptionsSheet {...props} onOpenSheet={onOpenSheet} />;
    case 'subdivision':
      return <SubdivisionMenu {...props} />;
    case 'notation':
      return <NotationSheet {...props} transport={transport} />;
    case 'arrange':
      return <ArrangeSheet trackId={trackId} onClose={onClose} />;
    case 'changeInstrument':
      return (
        <InstrumentSheet
          title="Change instrument"
          currentInstrument={track.instrument}
          onChoose={instrument =>
            dispatch(
              editTrack('Change instrument', trackId, current =>
                changeInstrument(current, instrument),
              ),
            )
          }
          onClose={onClose}
        />
      );
  }
}
