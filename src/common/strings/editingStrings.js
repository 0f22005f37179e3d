import { InputError } from '../../catalogue/inputErrors';
import { getErrorMessage } from './errorMessages';

const RANGE_MESSAGES = {
  latitude: 'Enter a latitude from -90 to 90.',
  longitude: 'Enter a longitude from -180 to 180.',
  releaseYear: 'Enter a year, such as 2024.',
};

export function createEditingStrings({
  formatCount,
  formatInteger,
  formatInput,
  formatDate,
}) {
  function getInputError(errorCode, column) {
    const exampleDate = formatDate(new Date(2026, 11, 31).getTime());
    const formatDecimal = value =>
      formatInput(value, { type: 'float', format: null });
    switch (errorCode) {
      case InputError.INVALID_INTEGER:
        return 'Enter a whole number, such as 4032.';
      case InputError.INVALID_NUMBER:
        return `Enter a number, such as ${formatDecimal(2.8)}.`;
      case InputError.INVALID_SIZE:
        return `Enter a size, such as ${formatDecimal(2.5)} MB.`;
      case InputError.INVALID_DURATION:
        return 'Enter minutes and seconds, such as 3:25.';
      case InputError.INVALID_DATE:
        return `Enter a date, such as ${exampleDate}.`;
      case InputError.AMBIGUOUS_NUMBER:
        return `This could mean two numbers. Write 1234 for thousands, or ${formatDecimal(1.25)} for decimals.`;
      case InputError.AMBIGUOUS_DATE:
        return `This could mean two dates. Write it like ${exampleDate}.`;
      default:
        return (
          RANGE_MESSAGES[column.key] ??
          (column.type === 'date'
            ? `Enter a date, such as ${exampleDate}.`
            : 'This number is negative or too large.')
        );
    }
  }

  return {
    getInputError,

    rowEditor: {
      title: 'Edit row',
      edited: 'Edited',
      groups: {
        file: 'File',
        image: 'Image',
        exif: 'Camera',
        audio: 'Audio',
        video: 'Video',
        hash: 'Hashes',
      },
      next: 'Next row',
      noValue: 'None',
      note: 'Edits change this list, never the file. They are saved as you type.',
      previous: 'Previous row',
      revert: 'Revert',
      unreadable: 'Could not be read',
      discardPrompt: {
        title: 'Discard what you typed?',
        message:
          'A field has a value that could not be saved. Your other edits are kept.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      },
      formatPlaceholder: label =>
        `Add ${/^[A-Z]{2}/.test(label) ? label : label.replace(/(^|\/)[A-Z]/g, initial => initial.toLowerCase())}`,
      formatPosition: (position, count, name) =>
        `${formatInteger(position)} of ${formatInteger(count)} · ${name}`,
      formatReadOnlyLabel: (label, text) =>
        `${label}, read only, ${text || 'none'}`,
      formatRevertLabel: label => `Revert ${label}`,
      formatSaveFailure: errorCode =>
        `Not saved. ${getErrorMessage(errorCode)}`,
    },

    columns: {
      title: 'Columns',
      compute: 'Compute',
      hashesDetail: 'MD5 and SHA-256. Slower to scan.',
      hideEmpty: 'Hide empty columns',
      includeHashes: 'Include hashes',
      moveDown: 'Move down',
      moveFirst: 'Move to the top',
      moveLast: 'Move to the bottom',
      moveUp: 'Move up',
      nameHidden: 'In the table, but not exported',
      noValues: 'No values in this list',
      notComputed: 'Not computed yet',
      presets: {
        basic: 'Basic',
        audio: 'Audio',
        photo: 'Photo + EXIF',
        checksums: 'Checksums',
        all: 'All',
      },
      presetsLabel: 'Column presets',
      reorderHint: 'Drag to reorder',
      formatMissingHashes: count =>
        `Hashes are not computed yet for ${formatCount(count, 'file')}.`,
      formatMoveLabel: label => `Move ${label}`,
      getComputePrompt: count => ({
        title: 'Compute hashes now?',
        message: `FileTally reads ${formatCount(count, 'file')} in full, which can take a while. You can stop at any time.`,
        confirmLabel: 'Compute now',
        cancelLabel: 'Later',
      }),
    },
  };
}
