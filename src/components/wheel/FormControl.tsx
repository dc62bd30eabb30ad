import type { ReactElement } from 'react';
import type { CycleShape } from '../../modules/cycle/cycleShape';
import { BUILTIN_SHAPES } from '../../modules/cycle/forms';
import { SegmentedControl } from '../SegmentedControl';

type Choice = CycleShape | 'custom';

const OPTIONS: readonly { value: Choice; label: string }[] = [
  ...BUILTIN_SHAPES.map(shape => ({ value: shape, label: shape.name })),
  { value: 'custom', label: 'Mine' },
];

export interface ShapeChoiceProps {
  /** null selects nothing, for a cycle that is not saved. */
  shapeId: string | null;
  /** Also called when the selected shape is chosen again. */
  onChange: (shape: CycleShape) => void;
}

/** The three forms, and "Mine" for the user's shapes. */
export function FormControl(props: ShapeChoiceProps & { onCustomPress: () => void }): ReactElement {
  const { shapeId, onChange, onCustomPress } = props;
  const choice = BUILTIN_SHAPES.find(shape => shape.id === shapeId) ?? 'custom';
  return (
    <SegmentedControl<Choice>
      label="Form"
      options={OPTIONS}
      value={shapeId === null ? null : choice}
      onChange={next => (next === 'custom' ? onCustomPress() : onChange(next))}
    />
  );
}
