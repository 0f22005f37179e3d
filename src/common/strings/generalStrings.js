import moment from 'moment';
import { getErrorMessage, getWarningReason } from './errorMessages';

export function createGeneralStrings({
  formatCount,
  formatInteger,
  formatDate,
}) {
  return {
    appName: 'FileTally',
    getErrorMessage,
    getWarningReason,

    common: {
      all: 'All',
      apply: 'Apply',
      back: 'Back',
      backToLists: 'Back to your lists',
      cancel: 'Cancel',
      clear: 'Clear',
      close: 'Close',
      continue: 'Continue',
      delete: 'Delete',
      dismiss: 'Dismiss',
      done: 'Done',
      filesUntouched: 'Your files are not touched.',
      open: 'Open',
      privacyTitle: 'Nothing leaves this device',
      retry: 'Try again',
      save: 'Save',
      sheet: 'Options',
      stopping: 'Stopping…',
      formatAndMore: count => `and ${formatInteger(count)} more`,
      formatFileCount: count => formatCount(count, 'file'),
      formatRowCount: count => formatCount(count, 'row'),
    },

    unexpectedError: {
      title: 'Something went wrong',
      message:
        'This screen could not be shown. Your saved lists and edits are safe.',
    },

    progress: {
      foundSoFar: 'found so far',
      formatCount: (completedCount, totalCount) =>
        `${formatInteger(completedCount)} of ${formatInteger(totalCount)}`,
      formatPercent: fraction => `${Math.floor(fraction * 100)}%`,
      formatRemaining(seconds) {
        if (seconds === null) {
          return 'complete';
        }
        return seconds < 55
          ? `about ${Math.max(Math.ceil(seconds / 5), 1) * 5} s left`
          : `about ${formatInteger(Math.round(seconds / 60))} min left`;
      },
    },

    home: {
      empty: {
        title: 'No lists yet',
        message: 'Turn a folder, files or photos into an Excel or CSV list.',
      },
      pick: {
        directory: 'Pick folder',
        files: 'Pick files',
        photos: 'Pick photos',
      },
      statusLabels: { partial: 'Partial', error: 'Source lost' },
      yourLists: 'Your lists',
      formatMoreLabel: name => `More for ${name}`,
      formatUpdatedAt(time) {
        const updatedAt = moment(time);
        if (updatedAt.isSame(moment(), 'day')) {
          return moment().diff(updatedAt, 'minutes') < 1
            ? 'Just now'
            : updatedAt.fromNow();
        }
        return updatedAt.isSame(moment().subtract(1, 'day'), 'day')
          ? 'Yesterday'
          : formatDate(time);
      },
    },

    name: {
      label: 'Name',
      empty: 'Enter a name for the list.',
      formatTooLong: maxLength => `Use ${maxLength} characters or fewer.`,
    },

    catalogueActions: {
      add: { files: 'Add files', photos: 'Add photos' },
      delete: 'Delete list',
      deleted: 'List deleted',
      rename: 'Rename',
      renameTitle: 'Rename list',
      getDeletePrompt: name => ({
        title: `Delete “${name}”?`,
        message:
          'The list and your edits to it are deleted for good. Your files are not touched.',
        confirmLabel: 'Delete list',
        isDestructive: true,
      }),
    },

    settings: {
      title: 'Settings',
      about: 'About',
      csvDelimiter: 'CSV delimiter',
      csvDelimiters: { ',': 'Comma', ';': 'Semicolon' },
      dateFormat: 'Date format',
      licenses: 'Open-source licences',
      licensesIntroduction:
        'FileTally is built with these open-source projects.',
      privacyDetail:
        'FileTally has no account, no tracking and no internet connection. Your lists stay here until you export or share them.',
      sizeUnit: 'Sizes',
      sizeUnits: { human: 'KB, MB and GB', bytes: 'Bytes' },
      version: 'Version',
      formatCsvExample: (delimiter, sizeBytes) =>
        ['Photo.jpg', sizeBytes, 'Images'].join(delimiter),
    },
  };
}
