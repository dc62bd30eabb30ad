import Info from 'lucide-react-native/icons/info';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { PieceShelf } from '../../components/repertoire/PieceShelf';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../components/theme';
import { useAppSelector } from '../../context/store';
import type { CycleShape } from '../../modules/cycle/cycleShape';
import { selectCustomShapes } from '../../modules/cycle/cycleShapesSlice';
import { selectSummaries } from '../../modules/library/librarySlice';
import type { CompositionSummary } from '../../modules/library/schemas';
import { createRange } from '../../utils/arrays';
import { CompositionsHeader } from './CompositionsHeader';
import { EmptyCard } from './EmptyCard';
import { ImportButtons } from './ImportButtons';
import type { ItemActions } from './ItemCard';
import { CompositionCard, ShapeCard } from './LibraryCards';
import { createLibraryRows, type LibraryRow } from './libraryRows';
import { UnreadableNotice } from './UnreadableNotice';
import { useLibraryGrid } from './useLibraryGrid';

interface Props {
  query: string;
  compositionActions: ItemActions<CompositionSummary>;
  shapeActions: ItemActions<CycleShape>;
  onAboutPress: () => void;
}

export const LibraryList = memo(function LibraryListView(props: Props) {
  const { query, compositionActions, shapeActions, onAboutPress } = props;
  const summaries = useAppSelector(selectSummaries);
  const shapes = useAppSelector(selectCustomShapes);
  const [isExpanded, setIsExpanded] = useState(false);
  const { hasTiles, columnCount } = useLibraryGrid();
  const rows = useMemo(
    () => createLibraryRows({ summaries, shapes, query, isExpanded, columnCount }),
    [summaries, shapes, query, isExpanded, columnCount],
  );

  const renderColumns = (cards: readonly ReactElement[]): ReactElement => (
    <View style={styles.columns}>
      {createRange(columnCount).map(index => (
        <View key={index} style={styles.column}>
          {cards[index]}
        </View>
      ))}
    </View>
  );

  function renderRow(row: LibraryRow): ReactElement {
    switch (row.kind) {
      case 'compositionsHeader':
        return (
          <CompositionsHeader
            onCollapse={isExpanded && query === '' ? () => setIsExpanded(false) : null}
          />
        );
      case 'noCompositions':
        return (
          <EmptyCard
            title="No saved compositions"
            advice="Start a new one, or load a traditional piece and make it your own."
          />
        );
      case 'compositions':
        return renderColumns(
          row.items.map(item => (
            <CompositionCard key={item.id} item={item} actions={compositionActions} />
          )),
        );
      case 'expander':
        return (
          <Button
            variant="plain"
            size="small"
            label={`Show all ${summaries.length}`}
            onPress={() => setIsExpanded(true)}
          />
        );
      case 'importButtons':
        return <ImportButtons />;
      case 'shapesHeader':
        return (
          <View style={styles.section}>
            <SectionHeader title="My cycle shapes" />
          </View>
        );
      case 'noShapes':
        return (
          <EmptyCard title="No custom cycles" advice="Tap a beat on Play’s wheel to shape one." />
        );
      case 'shapes':
        return renderColumns(
          row.items.map(item => <ShapeCard key={item.id} item={item} actions={shapeActions} />),
        );
      case 'pieces':
        return (
          <View style={styles.section}>
            <PieceShelf />
          </View>
        );
      case 'about':
        return (
          <Button
            variant="plain"
            size="small"
            icon={Info}
            label="About Laras"
            onPress={onAboutPress}
          />
        );
      case 'noMatches':
        return (
          <View style={styles.section}>
            <EmptyCard
              title="Nothing found"
              advice="No composition or shape has that name. Try fewer letters."
            />
          </View>
        );
    }
  }

  return (
    <FlatList
      data={rows}
      renderItem={({ item }) => (
        <View style={item.kind !== 'compositionsHeader' && styles.row}>{renderRow(item)}</View>
      )}
      ListHeaderComponent={UnreadableNotice}
      initialNumToRender={hasTiles ? 8 : 12}
      windowSize={5}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  row: { paddingBottom: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  section: { paddingTop: spacing.md },
});
