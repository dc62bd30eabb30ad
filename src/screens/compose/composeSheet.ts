import type { Track } from '../../modules/composition/track';

export type TrackSheetKind =
  'trackOptions' | 'subdivision' | 'changeInstrument' | 'notation' | 'arrange';

/** The one sheet that is open over Compose. */
export type ComposeSheet =
  | { readonly kind: 'addTrack' | 'cycle' | 'compositionMenu' | 'export' | 'practice' }
  | { readonly kind: 'gonganMenu'; readonly gonganIndex: number }
  | { readonly kind: TrackSheetKind; readonly trackId: string };

export type OpenSheet = (sheet: ComposeSheet) => void;

export interface TrackSheetProps {
  track: Track;
  name: string;
  onClose: () => void;
}
