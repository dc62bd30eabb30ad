import Copy from 'lucide-react-native/icons/copy';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { MenuSheet } from '../../components/MenuSheet';
import type { CycleShape } from '../../modules/cycle/cycleShape';
import { describeShape, describeSummary } from '../../modules/library/descriptions';
import type { CompositionSummary } from '../../modules/library/schemas';
import type { CompositionCommands } from './useCompositionCommands';
import type { ShapeCommands } from './useShapeCommands';

interface Props<Item, Commands> {
  item: Item;
  commands: Commands;
  onClose: () => void;
}

export function CompositionMenu({
  item,
  commands,
  onClose,
}: Props<CompositionSummary, CompositionCommands>): ReactElement {
  return (
    <MenuSheet
      title={item.name}
      subtitle={describeSummary(item)}
      onClose={onClose}
      items={[
        { label: 'Open in Compose', icon: FolderOpen, onPress: () => commands.open(item) },
        {
          label: 'Practise',
          description: 'Play one part yourself, with the ensemble',
          icon: GraduationCap,
          onPress: () => commands.practise(item),
        },
        { label: 'Rename', icon: Pencil, onPress: () => commands.rename(item) },
        { label: 'Duplicate', icon: Copy, onPress: () => commands.duplicate(item) },
        {
          label: 'Share',
          description: 'A .laras file that others can import',
          icon: Share,
          onPress: () => commands.share(item),
        },
        { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => commands.delete(item) },
      ]}
    />
  );
}

export function ShapeMenu({
  item,
  commands,
  onClose,
}: Props<CycleShape, ShapeCommands>): ReactElement {
  return (
    <MenuSheet
      title={item.name}
      subtitle={describeShape(item)}
      onClose={onClose}
      items={[
        { label: 'Open in Play', icon: FolderOpen, onPress: () => commands.open(item) },
        { label: 'Rename', icon: Pencil, onPress: () => commands.rename(item) },
        { label: 'Duplicate', icon: Copy, onPress: () => commands.duplicate(item) },
        { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => commands.delete(item) },
      ]}
    />
  );
}
