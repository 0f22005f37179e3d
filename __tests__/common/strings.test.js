import { createFormatter } from '../../src/catalogue/formatter';
import { createStrings } from '../../src/common/strings';
import { createDefaultSettings } from '../../src/state/settings';
import { FAKE_REGION } from '../../test/fakes/fakeServices';

const createRegionStrings = region =>
  createStrings(createFormatter(createDefaultSettings(region), region));

const strings = createRegionStrings(FAKE_REGION);

const formatVerdictTitle = changedCount =>
  strings.verification.getVerdict({
    results: [],
    counts: { identical: 0, changed: changedCount, missing: 0, unchecked: 0 },
  }).title;

test.each([
  ['1 row', '2 rows', strings.common.formatRowCount],
  ['1 file', '2 files', strings.common.formatFileCount],
  ['Export 1 row', 'Export 2 rows', strings.export.formatAction],
  ['1 image in', '2 images in', strings.export.formatImageCount],
  ['1 item could', '2 items could', strings.notices.formatWarnings],
  ['1 removed row', '2 removed rows', strings.deleteMode.formatRestore],
  ['1 photo was', '2 photos were', strings.photoAccess.formatOmitted],
  ['1 file needs', '2 files need', formatVerdictTitle],
])('"%s" has the plural "%s"', (singular, plural, formatCount) => {
  expect(formatCount(1)).toMatch(new RegExp(`${singular}\\b`));
  expect(formatCount(2)).toMatch(new RegExp(`${plural}\\b`));
});

test('zero is plural', () => {
  expect(strings.common.formatRowCount(0)).toBe('0 rows');
});

test('counts use the grouping separator of the region', () => {
  const { common } = createRegionStrings({
    ...FAKE_REGION,
    decimalSeparator: ',',
    groupingSeparator: '.',
  });

  expect(common.formatRowCount(50000)).toBe('50.000 rows');
});

test.each([
  [0, 'about 5 s left'],
  [31, 'about 35 s left'],
  [55, 'about 1 min left'],
  [600, 'about 10 min left'],
])('%i remaining seconds read "%s"', (seconds, expectedText) => {
  expect(strings.progress.formatRemaining(seconds)).toBe(expectedText);
});

test('an unknown error code gets a general message', () => {
  expect(strings.getErrorMessage('EXDEV')).toBe(
    'Something went wrong. Try again.',
  );
});
