import { createError, ErrorCode } from '../../src/runtime/errors';
import { ChoiceSheet } from './sheets/ChoiceSheet';
import { showSheet } from './sheets/Sheet';

const TEXT_PREVIEW_SIZE = 4096;

function downloadBlob(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createBrowserExportDestination(conditionStore, disk) {
  /** Shows a sheet whose one choice downloads the file, and returns whether it was chosen. */
  async function offerDownload(blob, fileName, { label, ...sheetProps }) {
    const isChosen = await showSheet(ChoiceSheet, {
      ...sheetProps,
      message: fileName,
      choices: [{ value: true, label }],
    });
    if (isChosen) {
      downloadBlob(blob, fileName);
    }
    return isChosen;
  }

  return {
    async saveFile({ uri, fileName }) {
      const isSaved = await offerDownload(await disk.openBlob(uri), fileName, {
        title: 'Save as',
        label: 'Save to Downloads',
      });
      return isSaved ? { uri, fileName } : null;
    },
    async openFile({ uri, fileName, mimeType }) {
      if (conditionStore.getState().isViewerMissing) {
        throw createError(
          ErrorCode.NO_VIEWER,
          `openFile: isViewerMissing rejects mimeType ${mimeType}`,
        );
      }
      const blob = await disk.openBlob(uri);
      await offerDownload(blob, fileName, {
        title: 'Viewer',
        label: 'Download to open on this computer',
        text: mimeType.startsWith('text/')
          ? await blob.slice(0, TEXT_PREVIEW_SIZE).text()
          : undefined,
      });
    },
    async shareFile({ uri, fileName }) {
      await offerDownload(await disk.openBlob(uri), fileName, {
        title: 'Share',
        label: 'Send to this computer',
      });
    },
  };
}
