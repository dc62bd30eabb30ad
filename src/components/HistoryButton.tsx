import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ComponentType, ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../context/store';
import { editRedone, editUndone } from '../modules/composition/compositionSlice';
import type { Icon } from './IconView';
import type { TouchableProps } from './Touchable';

const COMMANDS = {
  undo: { icon: Undo2, label: 'Undo', field: 'undoEntries', createAction: editUndone },
  redo: { icon: Redo2, label: 'Redo', field: 'redoEntries', createAction: editRedone },
} as const;

interface Props {
  command: keyof typeof COMMANDS;
  buttonComponent: ComponentType<TouchableProps & { icon: Icon }>;
}

/** Undo or Redo. It subscribes by itself, so that an edit does not render the bar around it. */
export function HistoryButton({ command, buttonComponent: Button }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { icon, label, field, createAction } = COMMANDS[command];
  const editLabel = useAppSelector(state => state.composition[field].at(-1)?.label);
  return (
    <Button
      icon={icon}
      label={label}
      accessibilityHint={editLabel}
      disabled={editLabel === undefined}
      onPress={() => dispatch(createAction())}
    />
  );
}
