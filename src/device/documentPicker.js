import {
  errorCodes,
  pick,
  pickDirectory,
} from '@react-native-documents/picker';
import { translateError } from './nativeErrors';

// A second tap while a dialog is opening is rejected as in progress.
const DISMISSAL_CODES = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

/** Returns the result of a system file dialog, or `null` if it was dismissed. */
export async function awaitDialog(promise) {
  try {
    return await promise;
  } catch (error) {
    if (DISMISSAL_CODES.includes(error.code)) {
      return null;
    }
    throw translateError(error);
  }
}

export const showDirectoryPicker = () =>
  awaitDialog(pickDirectory({ requestLongTermAccess: true }));

/** Without `mode: 'open'`, iOS returns copies and Android gives no lasting access. */
export const showFilePicker = options =>
  awaitDialog(
    pick({
      mode: 'open',
      allowMultiSelection: true,
      requestLongTermAccess: true,
      ...options,
    }),
  );

export const hasLastingAccess = pickedItem =>
  pickedItem.bookmarkStatus === 'success';

export const formatLabel = relativePath => relativePath.split('/').join(' / ');
