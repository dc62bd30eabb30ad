import { useIsFocused } from '@react-navigation/native';
import {
  startTransition,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { Screen } from '../../components/Screen';
import { useLayout } from '../../context/LayoutProvider';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { usePlaybackPosition } from '../../context/usePlaybackPosition';
import { useTransport } from '../../context/useTransport';
import { preparePlayback } from '../../modules/editor/compositionThunks';
import {
  EDITOR_SOURCE_ID,
  selectEditorSchedule,
  selectHasTracks,
} from '../../modules/editor/editorSelectors';
import type { ComposeSheet, OpenSheet } from './composeSheet';
import { ComposeSheets } from './ComposeSheets';
import { ComposeTrackList } from './ComposeTrackList';
import { CompositionHeader } from './CompositionHeader';
import { EmptyComposition } from './EmptyComposition';
import { KeypadDock } from './KeypadDock';
import { Toolbar } from './Toolbar';

/** Below this height the composition's header scrolls away with the tracks. */
const FIXED_HEADER_MIN_HEIGHT = 700;
const HEADER_TOOLBAR_MIN_WIDTH = 720;

export function ComposeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { width, height, isShort } = useLayout();
  const [sheet, setSheet] = useState<ComposeSheet | null>(null);
  const openSheet = useCallback<OpenSheet>(next => startTransition(() => setSheet(next)), []);
  const hasTracks = useAppSelector(selectHasTracks);
  const openCount = useAppSelector(state => state.editor.openCount);
  const transport = useTransport(EDITOR_SOURCE_ID, selectEditorSchedule);
  const position = usePlaybackPosition(EDITOR_SOURCE_ID, { isVisible: useIsFocused() });

  // Opening another composition stops the previous one.
  useEffect(() => transport.stop, [transport.stop, openCount]);
  useEffect(() => dispatch(preparePlayback()), [dispatch, openCount]);

  const isHeaderFixed = height >= FIXED_HEADER_MIN_HEIGHT || !hasTracks;
  const isToolbarInHeader = isShort && width >= HEADER_TOOLBAR_MIN_WIDTH;
  const header = useMemo(
    () => <CompositionHeader position={position} onOpenSheet={openSheet} />,
    [position, openSheet],
  );
  const toolbar = <Toolbar transport={transport} isInHeader={isToolbarInHeader} />;

  return (
    <Screen title="Compose" headerAccessory={isToolbarInHeader && toolbar}>
      {isHeaderFixed && header}
      {hasTracks ? (
        <ComposeTrackList
          key={openCount}
          header={isHeaderFixed ? null : header}
          position={position}
          onOpenSheet={openSheet}
        />
      ) : (
        <EmptyComposition onOpenSheet={openSheet} />
      )}
      <KeypadDock />
      {!isToolbarInHeader && toolbar}
      {sheet && <ComposeSheets sheet={sheet} transport={transport} onSheetChange={setSheet} />}
    </Screen>
  );
}
