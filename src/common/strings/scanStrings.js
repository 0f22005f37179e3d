import { KIND_LABELS } from '../../catalogue/kinds';

const PHASE_VERBS = {
  listing: 'Looking through',
  reading: 'Reading',
  hashing: 'Computing hashes for',
  saving: 'Saving',
};

export function createScanStrings({ formatCount, formatInteger }) {
  return {
    photoAccess: {
      limited: 'FileTally can list only the photos you have allowed.',
      manage: 'Manage',
      rationalePrompt: {
        title: 'Allow access to photo locations?',
        message:
          'Without it, Android hides where photos and videos were taken, so their GPS columns and hashes stay blank. Nothing leaves this device.',
        confirmLabel: 'Continue',
        cancelLabel: 'Not now',
      },
      refusedPrompt: {
        title: 'Photo access is off',
        message:
          'To list your photos, allow FileTally to access them in Settings. You can still pick folders and files.',
        confirmLabel: 'Open Settings',
        cancelLabel: 'Not now',
      },
      formatOmitted: count =>
        `${formatCount(count, 'photo was', 'photos were')} left out, because FileTally can list only the photos you have allowed.`,
    },

    newCatalogue: {
      title: 'New list',
      change: 'Change',
      dropRefused: 'Go back to your lists, then drop the files again.',
      includeSubdirectories: 'Include subfolders',
      kindOfFile: 'Kind of file',
      scan: 'Scan',
      sourceLabels: {
        files: 'Picked files',
        photos: 'Picked photos',
        dropped: 'Dropped files',
      },
      temporaryAccess:
        'Access to these files is temporary. To rescan the list later, you will pick them again.',
      formatPickCount: (sourceType, count) =>
        formatCount(count, sourceType === 'photos' ? 'photo' : 'file'),
    },

    scanning: {
      title: 'Scanning',
      cancelNote: 'Rows read so far are kept.',
      failedTitle: 'The list could not be saved',
      found: 'found',
      read: 'read',
      unreadable: 'unreadable',
      stopPrompt: {
        title: 'Stop scanning?',
        message: 'Rows read so far are kept, and you can continue later.',
        confirmLabel: 'Stop',
        cancelLabel: 'Keep scanning',
      },
      formatPhase: (phase, name) => `${PHASE_VERBS[phase]} ${name}`,
      getDropPrompt: ({ missingCount, totalCount }, mode) => ({
        title: `${formatInteger(missingCount)} of ${formatCount(totalCount, 'row')} no longer found`,
        message:
          mode === 'reconnect'
            ? 'This may not be the same source. If you go on, those rows are dropped from the list.'
            : 'If the files were moved or a drive is unplugged, you may want to keep their rows.',
        confirmLabel: `Drop ${formatCount(missingCount, 'row')}`,
        cancelLabel:
          mode === 'reconnect' ? 'Leave the list as it is' : 'Keep the rows',
        isDestructive: true,
      }),
    },

    scanReport: {
      title: 'List updated',
      partialTitle: 'List partly updated',
      added: 'added',
      changed: 'changed',
      missing: 'no longer found',
      missingTitle: 'No longer found',
      notApplied: 'The list was left as it is.',
      unchanged: 'The list is up to date.',
      formatNoneAdded: kindFilter =>
        kindFilter === 'all'
          ? 'No rows added: the list already has them.'
          : `No rows added. This list takes only new files of the kind ${KIND_LABELS[kindFilter]}.`,
      formatAdded: count => `${formatCount(count, 'row')} added`,
    },
  };
}
