const DEFAULT_EXPORT_OPTIONS = {
  format: 'xlsx',
  includeThumbnails: false,
  thumbnailSize: 128,
  scope: 'shown',
};

export function createDefaultSettings(region) {
  return {
    dateFormat: 'D MMM YYYY',
    sizeUnit: 'human',
    // Spreadsheets in regions with a decimal comma expect the semicolon.
    csvDelimiter: region.decimalSeparator === ',' ? ';' : ',',
    exportOptions: DEFAULT_EXPORT_OPTIONS,
  };
}

/** `patch.exportOptions` may be partial too. */
export function mergeSettings(settings, patch) {
  return {
    ...settings,
    ...patch,
    exportOptions: { ...settings.exportOptions, ...patch.exportOptions },
  };
}
