import type * as Picker from '@react-native-documents/picker';

/** Replaces @react-native-documents/picker, whose entry point needs its native module. */
export const documentPickerMock = {
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' } satisfies Partial<
    typeof Picker.errorCodes
  >,
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  pickDirectory: jest.fn(),
  saveDocuments: jest.fn(),
};

export function createPickerError(
  code: (typeof Picker.errorCodes)[keyof typeof Picker.errorCodes],
) {
  return Object.assign(new Error(code), { code });
}
