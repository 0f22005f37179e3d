import { ENTRY_LIMIT } from '../../scan/listEntries';

function formatRange(
  lowerBound,
  upperBound,
  formatBound,
  [lowerPrefix, upperPrefix],
) {
  if (lowerBound !== null && upperBound !== null) {
    return `${formatBound(lowerBound)} – ${formatBound(upperBound)}`;
  }
  if (lowerBound !== null) {
    return `${lowerPrefix} ${formatBound(lowerBound)}`;
  }
  return upperBound === null ? '' : `${upperPrefix} ${formatBound(upperBound)}`;
}

export function createCatalogueStrings({
  formatCount,
  formatInteger,
  formatSize,
  formatDate,
}) {
  return {
    catalogue: {
      more: 'More',
      noticesTitle: 'Needs attention',
      openFailedTitle: 'This list cannot be opened',
      opening: 'Opening…',
      rescan: 'Rescan',
      showTable: 'Show as table',
      showTiles: 'Show as tiles',
      pickAgainPrompt: {
        title: 'Pick the files again',
        message:
          'Access to these files was temporary. Pick them again to scan them. Files with the same name and size keep their edits.',
        confirmLabel: 'Pick files',
      },
      formatShown: (shownCount, totalCount) =>
        `${formatInteger(shownCount)} of ${formatInteger(totalCount)} shown`,
    },

    notices: {
      acceptHashes: 'Accept the new hashes',
      details: 'Details',
      hashConflictSheet: {
        title: 'These files may be damaged',
        message:
          'Their content changed although their size and date did not. The list keeps the earlier hashes until you accept the new ones.',
      },
      include: 'Include them',
      onlyDirectories: 'The files are all in subfolders.',
      limitReached: `The scan stopped at the limit of ${formatInteger(ENTRY_LIMIT)} rows.`,
      limitSheet: {
        title: 'Folders not finished',
        message:
          'These folders are not listed in full. List them, their subfolders or each kind of file separately.',
      },
      locationRedacted:
        'GPS and hashes of photos and videos are blank, because photo access is off. Allow it, then rescan.',
      partial: {
        cancelled: 'Partial list: the scan was cancelled.',
        interrupted: 'Partial list: the scan was interrupted.',
        sourceLost: 'Partial list: the source was lost during the scan.',
      },
      pickAgain: 'Pick again',
      review: 'Review',
      show: 'Show',
      showAll: 'Show all',
      sourceLost: 'Source no longer accessible; pick it again',
      formatHashConflicts: count =>
        `${formatCount(count, 'file')} may be damaged.`,
      formatWarnings: count =>
        `${formatCount(count, 'item')} could not be read.`,
    },

    noRows: {
      allRemoved: {
        title: 'Every row was removed',
        message: 'Your files are still where they were.',
      },
      clearFilters: 'Clear search and filters',
      emptySource: {
        title: 'Nothing here',
        message:
          'The source has no files. Add some and rescan, or pick another.',
      },
      listAllKinds: 'List all kinds',
      noFilesOfKind: {
        title: 'No files of this kind',
        message: 'Look further, or list every kind of file.',
      },
      noMatch: {
        title: 'No rows match',
        message: 'Try other words, or loosen the filters.',
      },
      notScanned: {
        title: 'No rows yet',
        message: 'The scan stopped before it listed anything.',
      },
      pickAnother: 'Pick another source',
    },

    filters: {
      anyDate: 'Any date',
      clearSearch: 'Clear search',
      dateModified: 'Date modified',
      datePresets: {
        today: 'Today',
        week: 'Last 7 days',
        month: 'Last 30 days',
        year: 'This year',
      },
      kind: 'Kind',
      maxSize: 'At most',
      maxSizePlaceholder: 'For example 20 MB',
      minSize: 'At least',
      minSizePlaceholder: 'For example 500 KB',
      modified: 'Modified',
      modifiedFrom: 'From',
      modifiedTo: 'To',
      reversedDates: '“From” must not be later than “To”.',
      reversedSizes: '“At most” must not be smaller than “At least”.',
      search: 'Search',
      searchPlaceholder: 'Search name, path, title, artist, tags',
      size: 'Size',
      formatDateRange: ({ modifiedFrom, modifiedTo }) =>
        formatRange(modifiedFrom, modifiedTo, formatDate, ['Since', 'Until']),
      formatSizeRange: ({ minSizeBytes, maxSizeBytes }) =>
        formatRange(minSizeBytes, maxSizeBytes, formatSize, ['From', 'Up to']),
    },

    sort: {
      title: 'Sort',
      ascending: 'Ascending',
      descending: 'Descending',
      direction: 'Direction',
      formatHeaderLabel: (label, sort) =>
        sort === null
          ? `Sort by ${label}`
          : `Sort by ${label}, now ${sort.isDescending ? 'descending' : 'ascending'}`,
    },

    deleteMode: {
      exit: 'Leave Delete mode',
      selectAll: 'Select all',
      selectNone: 'Select none',
      undo: 'Undo',
      formatRemove: count =>
        count === 0 ? 'Remove rows' : `Remove ${formatCount(count, 'row')}`,
      formatRemoved: count => `${formatCount(count, 'row')} removed`,
      formatRestore: count => `Restore ${formatCount(count, 'removed row')}`,
      formatRestored: count => `${formatCount(count, 'row')} restored`,
      formatSelected: count =>
        count === 0 ? 'Select rows' : `${formatInteger(count)} selected`,
    },

    duplicates: {
      title: 'Finding duplicates',
      cancelNote: 'Your files are not touched.',
      chip: 'Duplicates',
      comparing: 'Comparing files of the same size',
      failedTitle: 'The files could not be compared',
      stopPrompt: {
        title: 'Stop looking for duplicates?',
        message: 'You can start again at any time.',
        confirmLabel: 'Stop',
        cancelLabel: 'Keep looking',
      },
      formatGroupTitle: (count, sizeBytes) =>
        `${formatInteger(count)} identical files · ${formatSize(sizeBytes)} each`,
      formatResult({ groups, wastedBytes, uncheckedCount }) {
        const finding =
          groups.length === 0
            ? 'No duplicates found.'
            : `${formatCount(groups.length, 'set')} of duplicates. The extra copies take ${formatSize(wastedBytes)}.`;
        return uncheckedCount === 0
          ? finding
          : `${finding} ${formatCount(uncheckedCount, 'file')} could not be checked.`;
      },
    },

    summary: {
      title: 'Summary',
      chart: 'Chart',
      directories: 'Folders',
      duration: 'Playing time',
      earliest: 'Oldest change',
      empty: {
        title: 'No files to sum up',
        message: 'The summary covers the rows that are shown.',
      },
      kindHint: 'Shows only this kind in the list',
      largestDirectories: 'Largest subfolders',
      largestFiles: 'Largest files',
      latest: 'Newest change',
      measures: { sizeBytes: 'By size', count: 'By count' },
      pages: 'Pages',
      totals: 'Totals',
    },
  };
}
