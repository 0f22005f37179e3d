import { getColumn } from '../../src/catalogue/columns';
import { createFormatter } from '../../src/catalogue/formatter';
import { parseCellInput } from '../../src/catalogue/parseCellInput';
import {
  DEFAULT_SORT,
  EMPTY_FILTER,
  queryEntries,
} from '../../src/catalogue/query';
import { createContent, getPaths, REGIONS } from '../catalogueFixtures';

const PREFERENCES = { dateFormat: 'DD.MM.YYYY', region: REGIONS.germany };

export default function runCatalogueLogic({ input }) {
  const { paths = [], searchText = '', typedTexts = {} } = input;
  const { formatInput } = createFormatter(PREFERENCES, PREFERENCES.region);
  const filter = { ...EMPTY_FILTER, searchText };
  return {
    paths: getPaths(queryEntries(createContent(paths), filter, DEFAULT_SORT)),
    editorTexts: Object.entries(typedTexts).map(([columnKey, text]) => {
      const column = getColumn(columnKey);
      return formatInput(
        parseCellInput(text, column, PREFERENCES).value,
        column,
      );
    }),
  };
}
