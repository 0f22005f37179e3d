import { saveDocuments } from '@react-native-documents/picker';
import { errorCodes, viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';
import { ErrorCode } from '../runtime/errors';
import { awaitDialog } from './documentPicker';
import { awaitNative, translateError } from './nativeErrors';

// Android reports this after a complete write, when it cannot query the new file's name.
const METADATA_ERROR_PREFIX = 'Could not read file metadata';

export const exportDestination = {
  async saveFile({ uri, fileName, mimeType }) {
    // Without `copy`, iOS moves the file that Open and Share still need.
    const results = await awaitDialog(
      saveDocuments({ sourceUris: [uri], fileName, mimeType, copy: true }),
    );
    if (results === null) {
      return null;
    }
    const [result] = results;
    if (result.error && !result.error.startsWith(METADATA_ERROR_PREFIX)) {
      throw translateError(new Error(result.error));
    }
    return { uri: result.uri, fileName: result.name ?? fileName };
  },

  async openFile({ uri, mimeType }) {
    try {
      await viewDocument({ uri, mimeType });
    } catch (error) {
      const hasNoViewer = error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE;
      throw translateError(
        error,
        hasNoViewer ? ErrorCode.NO_VIEWER : ErrorCode.IO_FAILED,
      );
    }
  },

  async shareFile({ uri, mimeType }) {
    await awaitNative(
      Share.open({ url: uri, type: mimeType, failOnCancel: false }),
    );
  },
};
