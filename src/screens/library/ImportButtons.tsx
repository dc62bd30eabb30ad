import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useLibraryContext } from '../../components/library/LibraryContext';
import { spacing } from '../../components/theme';
import { useLayout } from '../../context/LayoutProvider';
import { useShowMessage } from '../../context/MessageProvider';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../context/store';
import { addComposition } from '../../modules/library/compositionActions';
import { pickLarasFile } from '../../modules/library/fileActions';
import { LarasFileError } from '../../modules/library/larasFile';

const READ_FAILURE_TEXT =
  'This file could not be read. Check that it is a .laras file, and that it has finished downloading.';

/** The two ways to bring in a composition from outside the app. */
export function ImportButtons(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showMessage = useShowMessage();
  const { documentPicker } = useServices();
  const { askChoice, attemptWrite } = useLibraryContext();
  const { isWide } = useLayout();

  async function importFile(): Promise<void> {
    try {
      const record = await pickLarasFile(documentPicker);
      if (record) {
        await attemptWrite('The imported composition could not be saved.', async () => {
          const composition = await dispatch(addComposition(record));
          showMessage(`Imported “${composition.name}”`);
        });
      }
    } catch (error) {
      const choice = await askChoice({
        title: 'Nothing was imported',
        message: error instanceof LarasFileError ? error.message : READ_FAILURE_TEXT,
        choices: [{ label: 'Choose another file', variant: 'primary' }],
      });
      if (choice) {
        await importFile();
      }
    }
  }

  const buttonStyle = !isWide && styles.fillingButton;
  return (
    <View style={styles.row}>
      <Button
        size="small"
        icon={ClipboardPaste}
        label="Paste notation"
        isSlow
        onPress={() => navigation.navigate('Library', { screen: 'PasteNotation' })}
        style={buttonStyle}
      />
      <Button
        size="small"
        icon={FileDown}
        label="Import file"
        onPress={importFile}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fillingButton: { flexGrow: 1, paddingHorizontal: spacing.md },
});
