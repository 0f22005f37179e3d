import { useCallback } from 'react';
import { parseCellInput } from '../../catalogue/parseCellInput';
import { useApp, useSettings } from '../AppContext';

/** Returns `parseInput(text, column)`, which gives `{ value }`, or `{ error }` in the user's words. */
export function useParseInput() {
  const { services, strings } = useApp();
  const { dateFormat } = useSettings();
  return useCallback(
    (text, column) => {
      const { value, errorCode } = parseCellInput(text, column, {
        dateFormat,
        region: services.region,
      });
      return errorCode
        ? { error: strings.getInputError(errorCode, column) }
        : { value };
    },
    [dateFormat, services, strings],
  );
}
