import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { MenuSheet } from '../../components/MenuSheet';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { selectComposition } from '../../modules/composition/compositionSlice';
import {
  clearGongan,
  deleteGongan,
  duplicateGongan,
  getMaxGonganCount,
  moveGongan,
} from '../../modules/composition/editGongan';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import { editGongan } from '../../modules/editor/compositionThunks';
import { useUndoMessage } from './useUndoMessage';

interface Props {
  gonganIndex: number;
  onClose: () => void;
}

export function GonganMenu({ gonganIndex, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const showUndoMessage = useUndoMessage();
  const cycle = useAppSelector(selectCycleShape);
  const gonganCount = useAppSelector(state => selectComposition(state).gonganCount);
  const name = `Gongan ${gonganIndex + 1}`;

  const applyEdit = (label: string, edit: typeof clearGongan, shownIndex = gonganIndex): void =>
    dispatch(editGongan(label, composition => edit(composition, cycle, gonganIndex), shownIndex));
  const moveTo = (toIndex: number): void =>
    dispatch(
      editGongan(
        'Move gongan',
        composition => moveGongan(composition, cycle, gonganIndex, toIndex),
        toIndex,
      ),
    );

  return (
    <MenuSheet
      title={`${name} of ${gonganCount}`}
      subtitle="One cycle of every track, up to the gong"
      onClose={onClose}
      items={[
        {
          label: 'Duplicate',
          icon: Copy,
          disabled: gonganCount >= getMaxGonganCount(cycle),
          onPress: () => applyEdit('Duplicate gongan', duplicateGongan, gonganIndex + 1),
        },
        {
          label: 'Move earlier',
          icon: ArrowLeft,
          disabled: gonganIndex === 0,
          onPress: () => moveTo(gonganIndex - 1),
        },
        {
          label: 'Move later',
          icon: ArrowRight,
          disabled: gonganIndex === gonganCount - 1,
          onPress: () => moveTo(gonganIndex + 1),
        },
        {
          label: 'Clear notes',
          icon: Eraser,
          onPress: () => {
            applyEdit('Clear gongan', clearGongan);
            showUndoMessage(`${name} cleared`);
          },
        },
        {
          label: 'Delete',
          icon: Trash2,
          isDestructive: true,
          disabled: gonganCount === 1,
          onPress: () => {
            applyEdit('Delete gongan', deleteGongan);
            showUndoMessage(`${name} deleted`);
          },
        },
      ]}
    />
  );
}
