import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** Resolves with the picker's result, or with null if the user dismissed it. */
export async function getPickerResult<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
