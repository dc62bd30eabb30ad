import { pick } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import type { DocumentPicker } from '../library/documentPicker';
import { getPickerResult } from './pickerResult';

export const phoneDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: mail and messaging apps often store a JSON file under a generic type.
    const documents = await getPickerResult(pick());
    if (!documents) {
      return null;
    }
    const [{ uri, name, size }] = documents;
    return {
      name: name ?? '',
      byteCount: size ?? (await FileSystem.stat(uri)).size,
      readText: () => FileSystem.readFile(uri, 'utf8'),
    };
  },
};
