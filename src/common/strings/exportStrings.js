import { getErrorMessage } from './errorMessages';

export function createExportStrings({ formatCount, formatInteger }) {
  return {
    export: {
      title: 'Export',
      cancelled: 'Nothing was saved.',
      checksumAdvice:
        'Run “sha256sum -c” on this file in the source folder. Folders have no checksum.',
      csvAdvice:
        'To open the list in Excel, the Excel format is safer: it keeps leading zeros and dates exact.',
      emptyList: 'This list has no rows to export.',
      format: 'Format',
      formats: {
        xlsx: { title: 'Excel', detail: '.xlsx workbook' },
        csv: { title: 'CSV', detail: '.csv plain text' },
        sha256: { title: 'Checksums', detail: '.sha256 file' },
      },
      noRows:
        'There are no rows to export. Choose All, or go back and clear the filters.',
      partialList: 'This list is partial, so the export will be too.',
      phases: {
        thumbnails: 'Making thumbnails…',
        writing: 'Writing rows…',
        saving: 'Choose where to save…',
      },
      pictures: 'Pictures',
      preview: 'Preview',
      repeatedPaths:
        'Some picked files share a name, so no single folder can match every checksum.',
      rows: 'Rows',
      share: 'Share',
      sourceUnreachable:
        'The source is no longer accessible, so some thumbnails may be missing.',
      thumbnailSize: 'Thumbnail size',
      thumbnails: 'Thumbnails',
      stopPrompt: {
        title: 'Stop exporting?',
        message: 'No file will be saved.',
        confirmLabel: 'Stop',
        cancelLabel: 'Keep exporting',
      },
      formatAction: count => `Export ${formatCount(count, 'row')}`,
      formatAllScope: count => `All (${formatInteger(count)})`,
      formatFailure: errorCode =>
        `The export failed. ${getErrorMessage(errorCode)}`,
      formatHashConflicts: count =>
        `${formatCount(count, 'file')} may be damaged. The export has the hashes from before the change.`,
      formatImageCount: count =>
        count === 0
          ? 'No images in these rows'
          : `${formatCount(count, 'image')} in the first column`,
      formatMissingHashes: count =>
        `Hashes are not computed for ${formatCount(count, 'file')}, and will be missing.`,
      formatPixels: size => `${size} px`,
      formatSaved: ({ savedFileName, failedThumbnailCount }) =>
        failedThumbnailCount === 0
          ? `Saved ${savedFileName}`
          : `Saved ${savedFileName}. ${formatCount(failedThumbnailCount, 'thumbnail')} could not be made.`,
      formatShownScope: count => `Shown (${formatInteger(count)})`,
      formatUnreadable: count =>
        `${formatCount(count, 'item')} could not be read, so some cells are blank.`,
      getImageLimitPrompt: (imageCount, maxCount) => ({
        title: `${formatInteger(imageCount)} images are too many`,
        message: `A workbook holds up to ${formatInteger(maxCount)} thumbnails. Continue without pictures for the last ${formatCount(imageCount - maxCount, 'image')}? Every row is still exported.`,
        confirmLabel: 'Continue',
      }),
    },
  };
}
