import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PracticeSheet } from '../../components/practice/PracticeSheet';
import { Screen } from '../../components/Screen';
import { spacing } from '../../components/theme';
import { useLayout } from '../../context/LayoutProvider';
import { useAppSelector } from '../../context/store';
import type { CycleShape } from '../../modules/cycle/cycleShape';
import { selectCustomShapes } from '../../modules/cycle/cycleShapesSlice';
import { selectSummaries } from '../../modules/library/librarySlice';
import type { CompositionSummary, CompositionWithShape } from '../../modules/library/schemas';
import { AboutSheet } from './AboutSheet';
import { CompositionMenu, ShapeMenu } from './ItemMenus';
import { LibraryList } from './LibraryList';
import { Preview, type PreviewSource } from './Preview';
import { SearchField } from './SearchField';
import { useCompositionCommands } from './useCompositionCommands';
import { useShapeCommands } from './useShapeCommands';

const SEARCH_MIN_ITEM_COUNT = 8;

export function LibraryScreen(): ReactElement {
  const isLong = useAppSelector(
    state =>
      selectSummaries(state).length + selectCustomShapes(state).length >= SEARCH_MIN_ITEM_COUNT,
  );
  const { isWide } = useLayout();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [preview, setPreview] = useState<PreviewSource | null>(null);
  const [menuSummary, setMenuSummary] = useState<CompositionSummary | null>(null);
  const [menuShape, setMenuShape] = useState<CycleShape | null>(null);
  const [practiceRecord, setPracticeRecord] = useState<CompositionWithShape | null>(null);
  const [isAboutOpen, setIsAboutOpen] = useState(false);
  const compositionCommands = useCompositionCommands(setPreview, setPracticeRecord);
  const shapeCommands = useShapeCommands(setPreview);

  const cardActions = useMemo(() => {
    const stopPreview = (): void => setPreview(null);
    return {
      compositionActions: { ...compositionCommands, stopPreview, showMenu: setMenuSummary },
      shapeActions: { ...shapeCommands, stopPreview, showMenu: setMenuShape },
    };
  }, [compositionCommands, shapeCommands]);
  const showAbout = useCallback(() => setIsAboutOpen(true), []);

  const searchField = (isLong || query !== '') && (
    <SearchField
      query={query}
      onChange={setQuery}
      style={isWide ? styles.headerSearch : styles.search}
    />
  );

  return (
    <Screen title="Library" headerAccessory={isWide && searchField}>
      {!isWide && searchField}
      <LibraryList query={deferredQuery} onAboutPress={showAbout} {...cardActions} />

      {preview && <Preview source={preview} />}
      {menuSummary && (
        <CompositionMenu
          item={menuSummary}
          commands={compositionCommands}
          onClose={() => setMenuSummary(null)}
        />
      )}
      {menuShape && (
        <ShapeMenu item={menuShape} commands={shapeCommands} onClose={() => setMenuShape(null)} />
      )}
      {practiceRecord && (
        <PracticeSheet
          composition={practiceRecord.composition}
          shape={practiceRecord.cycleShape}
          onClose={() => setPracticeRecord(null)}
        />
      )}
      {isAboutOpen && <AboutSheet onClose={() => setIsAboutOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  headerSearch: { width: 280 },
});
