/** The reasons for which typed text is refused. Screens translate them. */
export const InputError = Object.freeze({
  INVALID_INTEGER: 'invalidInteger',
  INVALID_NUMBER: 'invalidNumber',
  INVALID_SIZE: 'invalidSize',
  INVALID_DURATION: 'invalidDuration',
  INVALID_DATE: 'invalidDate',
  AMBIGUOUS_NUMBER: 'ambiguousNumber',
  AMBIGUOUS_DATE: 'ambiguousDate',
  OUT_OF_RANGE: 'outOfRange',
});
