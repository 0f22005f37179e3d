import { createCatalogueStrings } from './catalogueStrings';
import { createEditingStrings } from './editingStrings';
import { createExportStrings } from './exportStrings';
import { createGeneralStrings } from './generalStrings';
import { createScanStrings } from './scanStrings';
import { createVerificationStrings } from './verificationStrings';

/** All text that users see, apart from the column and kind labels, which are also export data. */
export function createStrings(formatter) {
  const formatCount = (count, singular, plural = `${singular}s`) =>
    `${formatter.formatInteger(count)} ${count === 1 ? singular : plural}`;
  const format = { ...formatter, formatCount };
  return {
    ...createGeneralStrings(format),
    ...createScanStrings(format),
    ...createCatalogueStrings(format),
    ...createEditingStrings(format),
    ...createExportStrings(format),
    ...createVerificationStrings(format),
  };
}
