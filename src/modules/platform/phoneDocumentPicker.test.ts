import { pick, type DocumentPickerResponse } from '@react-native-documents/picker';
import { FileSystem, type FileStat } from 'react-native-file-access';
import { createPickerError } from '../../../test/platform/documentPickerMock';
import { phoneDocumentPicker } from './phoneDocumentPicker';

jest.mock(
  '@react-native-documents/picker',
  () => require('../../../test/platform/documentPickerMock').documentPickerMock,
);
jest.mock('react-native-file-access', () => ({
  FileSystem: { readFile: jest.fn(), stat: jest.fn() },
}));

const PICKED_DOCUMENT: DocumentPickerResponse = {
  uri: 'content://downloads/document/7',
  name: 'Library.json',
  size: 120,
  type: 'application/json',
  nativeType: 'application/json',
  error: null,
  isVirtual: false,
  convertibleToMimeTypes: null,
  hasRequestedType: true,
};

beforeEach(() => jest.resetAllMocks());

test('describes the picked document without reading it', async () => {
  jest.mocked(pick).mockResolvedValue([PICKED_DOCUMENT]);

  const pickedDocument = await phoneDocumentPicker.pickDocument();

  expect(pickedDocument).toMatchObject({ name: 'Library.json', byteCount: 120 });
  expect(FileSystem.readFile).not.toHaveBeenCalled();
});

test('reads the picked URI as UTF-8', async () => {
  jest.mocked(pick).mockResolvedValue([PICKED_DOCUMENT]);
  jest.mocked(FileSystem.readFile).mockResolvedValue('Pélog');

  const pickedDocument = await phoneDocumentPicker.pickDocument();

  expect(await pickedDocument?.readText()).toBe('Pélog');
  expect(FileSystem.readFile).toHaveBeenCalledWith(PICKED_DOCUMENT.uri, 'utf8');
});

test('measures a document whose provider reports no size', async () => {
  jest.mocked(pick).mockResolvedValue([{ ...PICKED_DOCUMENT, size: null }]);
  jest.mocked(FileSystem.stat).mockResolvedValue({ size: 64 } as FileStat);

  expect(await phoneDocumentPicker.pickDocument()).toMatchObject({ byteCount: 64 });
});

test('resolves with null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue(createPickerError('OPERATION_CANCELED'));

  expect(await phoneDocumentPicker.pickDocument()).toBeNull();
});

test('rejects on any other picker error', async () => {
  jest.mocked(pick).mockRejectedValue(createPickerError('NULL_PRESENTER'));

  await expect(phoneDocumentPicker.pickDocument()).rejects.toThrow('NULL_PRESENTER');
});
