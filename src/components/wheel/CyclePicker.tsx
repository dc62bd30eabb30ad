import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { CycleShape } from '../../modules/cycle/cycleShape';
import { BUILTIN_SHAPES } from '../../modules/cycle/forms';
import { SegmentedControl } from '../SegmentedControl';
import { CustomShapeSheet } from './CustomShapeSheet';

type Choice = CycleShape | 'custom';

const OPTIONS: readonly { value: Choice; label: string }[] = [
  ...BUILTIN_SHAPES.map(shape => ({ value: shape, label: shape.name })),
  { value: 'custom', label: 'Mine' },
];

interface Props {
  /** null selects nothing, for a cycle that is not saved. */
  shapeId: string | null;
  /** Also called when the selected shape is chosen again. */
  onChange: (shape: CycleShape) => void;
  style?: StyleProp<ViewStyle>;
}

/** Chooses one of the three forms, or one of the user's shapes from a sheet. */
export function CyclePicker({ shapeId, onChange, style }: Props): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const choice = BUILTIN_SHAPES.find(shape => shape.id === shapeId) ?? 'custom';

  return (
    <>
      <SegmentedControl<Choice>
        label="Form"
        options={OPTIONS}
        value={shapeId === null ? null : choice}
        onChange={next => (next === 'custom' ? setIsSheetOpen(true) : onChange(next))}
        style={style}
      />
      {isSheetOpen && (
        <CustomShapeSheet
          selectedShapeId={shapeId}
          onSelect={shape => {
            setIsSheetOpen(false);
            onChange(shape);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
