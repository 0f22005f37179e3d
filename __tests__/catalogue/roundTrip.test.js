import fc from 'fast-check';
import { COLUMNS, getColumn } from '../../src/catalogue/columns';
import { createFormatter, DATE_FORMATS } from '../../src/catalogue/formatter';
import { InputError } from '../../src/catalogue/inputErrors';
import { parseCellInput } from '../../src/catalogue/parseCellInput';
import { PROPERTY_OPTIONS, REGIONS } from '../../test/catalogueFixtures';

const preferencesArbitrary = fc.record({
  dateFormat: fc.constantFrom(...DATE_FORMATS),
  sizeUnit: fc.constantFrom('bytes', 'human'),
  region: fc.constantFrom(...Object.values(REGIONS)),
});

const createDecimalArbitrary = (min, max, scale) =>
  fc
    .integer({ min: min * scale, max: max * scale })
    .map(units => units / scale);
const timeArbitrary = fc.nat(2 ** 31 - 1).map(seconds => seconds * 2000);
const wallClockArbitrary = fc
  .tuple(timeArbitrary, fc.constantFrom('', '+00:00', '+05:45', '-11:00'))
  .map(([time, offset]) => new Date(time).toISOString().slice(0, 19) + offset);

const VALUE_ARBITRARIES = {
  title: fc.string({ unit: 'binary' }).filter(text => text.trim() !== ''),
  sizeBytes: fc.oneof(fc.nat(999999), fc.maxSafeNat()),
  pageCount: fc.nat(999999),
  releaseYear: fc.nat(9999),
  durationSeconds: createDecimalArbitrary(0, 400000, 1e3),
  focalLength: createDecimalArbitrary(0, 2000, 1e3),
  latitude: createDecimalArbitrary(-90, 90, 1e6),
  longitude: createDecimalArbitrary(-180, 180, 1e3),
  modifiedAt: timeArbitrary,
  capturedAt: wallClockArbitrary,
};

function assertRoundTrip(columnKey, formatName) {
  const column = getColumn(columnKey);
  fc.assert(
    fc.property(
      VALUE_ARBITRARIES[columnKey],
      preferencesArbitrary,
      (value, preferences) => {
        const formatter = createFormatter(preferences, preferences.region);
        const text = formatter[formatName](value, column);
        expect(parseCellInput(text, column, preferences)).toEqual({ value });
      },
    ),
    PROPERTY_OPTIONS,
  );
}

test.each(Object.keys(VALUE_ARBITRARIES))(
  'the editor text of %s parses back to its value in every region',
  columnKey => assertRoundTrip(columnKey, 'formatInput'),
);

test.each(['pageCount', 'focalLength', 'latitude'])(
  'the table text of %s parses back to its value in every region',
  columnKey => assertRoundTrip(columnKey, 'formatCell'),
);

test('any text gives a finite value, a valid date or a known error', () => {
  // prettier-ignore
  const tokenArbitrary = fc.constantFrom(
    '0', '1', '12', '234', '2026', '.', ',', ':', '-', '+', '/', ' ', "'", '°', 's', 'm',
    'h', 'n', 'MB', 'Sep', 'T', 'Z', 'pm',
  );
  const isValidResult = ({ value, errorCode }) =>
    errorCode === undefined
      ? value === null ||
        Number.isFinite(typeof value === 'string' ? Date.parse(value) : value)
      : Object.values(InputError).includes(errorCode);
  fc.assert(
    fc.property(
      fc.string({ unit: tokenArbitrary, maxLength: 8 }),
      fc.constantFrom(...COLUMNS.filter(column => column.type !== 'text')),
      preferencesArbitrary,
      (text, column, preferences) => {
        const result = parseCellInput(text, column, preferences);
        expect(isValidResult(result)).toBe(true);
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 20000 },
  );
});
