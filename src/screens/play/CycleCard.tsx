import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { MeasuredArea, type Size } from '../../components/instruments/MeasuredArea';
import { spacing } from '../../components/theme';
import { CustomShapeSheet } from '../../components/wheel/CustomShapeSheet';
import { CycleWheel } from '../../components/wheel/CycleWheel';
import { FormControl } from '../../components/wheel/FormControl';
import { StrokeLegend } from '../../components/wheel/StrokeLegend';
import { advanceMarker } from '../../modules/cycle/editCycle';
import { getCycleCardLayout, SPLIT_PANEL_WIDTH, TRANSPORT_WIDTH } from './cycleCardLayout';
import { CycleEditorSheet } from './CycleEditorSheet';
import { CycleTransport } from './CycleTransport';
import { ShapeActions } from './ShapeActions';
import { ShapeSummary } from './ShapeSummary';
import { useCycleControls } from './useCycleControls';

/** The wheel with its form picker, transport and legend. */
export function CycleCard(): ReactElement {
  const controls = useCycleControls();
  const { shape, cycle, isEdited, position, transport } = controls;
  // The sheets are outside the arrangement, so that a rotation keeps them open.
  const [sheet, setSheet] = useState<'editor' | 'shapes' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const choiceProps = { shapeId: shape.id, onChange: controls.selectShape };

  // The actions replace the picker, so that a tap on a form cannot discard unsaved edits.
  const header = isEdited ? (
    <ShapeActions controls={controls} />
  ) : (
    <FormControl {...choiceProps} onCustomPress={() => setSheet('shapes')} />
  );
  const transportRow = (
    <View style={styles.transportRow}>
      <ShapeSummary shape={shape} isEdited={isEdited} isLarge />
      <CycleTransport transport={transport} isRow />
    </View>
  );
  const transportColumn = (
    <View style={styles.transportColumn}>
      <ShapeSummary shape={shape} isEdited={isEdited} isLarge={false} />
      <CycleTransport transport={transport} isRow={false} />
    </View>
  );

  const renderContent = (size: Size): ReactElement => {
    const { arrangement, wheelSize } = getCycleCardLayout(size);
    const wheel = (
      <CycleWheel
        cycle={cycle}
        size={wheelSize}
        position={position}
        onBeatPress={beat => controls.editCycle(advanceMarker(cycle, beat))}
        onCenterPress={() => setSheet('editor')}
      />
    );
    return arrangement === 'split' ? (
      <View style={styles.wheelRow}>
        {wheel}
        <View style={styles.splitPanel}>
          {header}
          {transportRow}
          <StrokeLegend />
        </View>
      </View>
    ) : (
      <>
        {header}
        <View style={styles.wheelRow}>
          {wheel}
          {arrangement === 'beside' && transportColumn}
        </View>
        <StrokeLegend />
        {arrangement === 'below' && <View style={styles.footer}>{transportRow}</View>}
      </>
    );
  };

  return (
    <Card style={styles.card}>
      <MeasuredArea>{renderContent}</MeasuredArea>
      {sheet === 'editor' && <CycleEditorSheet controls={controls} onClose={closeSheet} />}
      {sheet === 'shapes' && <CustomShapeSheet {...choiceProps} onClose={closeSheet} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 260 },
  wheelRow: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  transportColumn: { width: TRANSPORT_WIDTH, gap: spacing.sm },
  transportRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  splitPanel: { width: SPLIT_PANEL_WIDTH, gap: spacing.xl },
  footer: { paddingTop: spacing.md, paddingLeft: spacing.xs },
});
