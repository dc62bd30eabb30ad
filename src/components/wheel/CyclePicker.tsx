import { useState, type ReactElement } from 'react';
import { CustomShapeSheet } from './CustomShapeSheet';
import { FormControl, type ShapeChoiceProps } from './FormControl';

/** Chooses one of the three forms, or one of the user's shapes from a sheet. */
export function CyclePicker(props: ShapeChoiceProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <FormControl {...props} onCustomPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <CustomShapeSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
