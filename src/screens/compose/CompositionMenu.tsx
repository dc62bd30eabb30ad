import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Library from 'lucide-react-native/icons/library';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useLibraryActions } from '../../components/library/useLibraryActions';
import { MenuSheet } from '../../components/MenuSheet';
import { useAppSelector } from '../../context/store';
import { selectComposition } from '../../modules/composition/compositionSlice';
import { selectTuning } from '../../modules/settings/settingsSlice';

export function CompositionMenu({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const { createNewComposition, saveOpenComposition, shareComposition } = useLibraryActions();
  const composition = useAppSelector(selectComposition);
  const tuning = useAppSelector(selectTuning);

  return (
    <MenuSheet
      title={composition.name}
      onClose={onClose}
      items={[
        { label: 'New composition', icon: FilePlus, onPress: createNewComposition },
        { label: 'Save a copy', icon: Copy, onPress: () => saveOpenComposition({ asCopy: true }) },
        {
          label: 'Share file',
          description: 'A .laras file that another Laras can open and edit',
          icon: Send,
          onPress: () => shareComposition({ ...composition, tuning }),
        },
        {
          label: 'Paste notation',
          description: 'Turn a line of numbers into a piece',
          icon: ClipboardPaste,
          onPress: () =>
            navigation.navigate('Library', { screen: 'PasteNotation', initial: false }),
        },
        {
          label: 'Load a piece',
          description: 'Yours or a traditional one, from the Library',
          icon: Library,
          onPress: () => navigation.navigate('Library', { screen: 'LibraryHome', pop: true }),
        },
      ]}
    />
  );
}
