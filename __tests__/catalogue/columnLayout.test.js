import {
  createPresetLayout,
  findMatchingPreset,
  getVisibleColumns,
  moveColumn,
  PRESETS,
  setColumnsVisible,
} from '../../src/catalogue/columnLayout';
import { COLUMN_KEYS } from '../../src/catalogue/columns';

const BASIC_LAYOUT = createPresetLayout('basic', 'all');
const BASIC_LABELS = 'Name, Size, Date modified, Kind, Path, Date created';

const getLabels = layout =>
  getVisibleColumns(layout)
    .map(column => column.label)
    .join(', ');

test.each([
  ['basic', 'all', BASIC_LABELS],
  ['basic', 'pdf', `${BASIC_LABELS}, Pages, Title, Authors/Artist`],
  ['basic', 'document', `${BASIC_LABELS}, Pages, Title, Authors/Artist`],
  ['checksums', 'all', 'Name, Path, Size, Date modified, MD5, SHA-256'],
  [
    'audio',
    'all',
    'Name, Title, Authors/Artist, Album, Track number, Genre, Year, Duration, ' +
      'Audio bit rate (kbps), Audio encoding application, Audio sample rate (Hz), ' +
      'Audio channels, Codecs, Size, Path',
  ],
  [
    'photo',
    'all',
    'Name, Date taken, Dimensions, Camera make, Description, Camera model, ' +
      'Owner name, Serial number, Copyright, Software, Lens make, Lens model, ' +
      'Lens serial number, ISO, F-number, Focal length (mm), Flash, Orientation, ' +
      'Latitude, Longitude, Maps link, Size, Path',
  ],
])(
  'preset %s for kind %s shows its columns',
  (preset, kind, expectedLabels) => {
    expect(getLabels(createPresetLayout(preset, kind))).toBe(expectedLabels);
  },
);

test.each(PRESETS)('preset %s orders every column once', preset => {
  const { columnOrder } = createPresetLayout(preset, 'all');
  expect([...columnOrder].sort()).toEqual([...COLUMN_KEYS].sort());
});

test.each(PRESETS)('the layout of preset %s is recognised', preset => {
  expect(findMatchingPreset(createPresetLayout(preset, 'pdf'), 'pdf')).toBe(
    preset,
  );
});

test('a reordered layout matches no preset', () => {
  expect(findMatchingPreset(moveColumn(BASIC_LAYOUT, 1, 2), 'all')).toBeNull();
});

test('a column that is shown keeps its position in the order', () => {
  const layout = setColumnsVisible(BASIC_LAYOUT, ['md5', 'title'], true);
  expect(getLabels(layout)).toBe(`${BASIC_LABELS}, Title, MD5`);
});

test('hiding a hidden column does not list it twice', () => {
  const layout = setColumnsVisible(BASIC_LAYOUT, ['title', 'kind'], false);
  expect(layout.hiddenColumns).toHaveLength(
    BASIC_LAYOUT.hiddenColumns.length + 1,
  );
});

test.each([
  [1, 3, 'Name, Date modified, Kind, Size, Path, Date created'],
  [4, 0, 'Path, Name, Size, Date modified, Kind, Date created'],
])(
  'moves a column from index %i to %i',
  (fromIndex, toIndex, expectedLabels) => {
    expect(getLabels(moveColumn(BASIC_LAYOUT, fromIndex, toIndex))).toBe(
      expectedLabels,
    );
  },
);
