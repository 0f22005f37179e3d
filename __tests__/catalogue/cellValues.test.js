import { getCellValue, getEntryKind } from '../../src/catalogue/cellValues';
import { COLUMN_KEYS } from '../../src/catalogue/columns';
import { createUnreadableEntry } from '../../src/catalogue/entry';
import { createScannedEntry } from '../../test/catalogueFixtures';

const PHOTO = createScannedEntry('Trip/beach.jpg', {
  metadata: {
    title: 'Beach',
    pixelWidth: 4000,
    pixelHeight: 3000,
    latitude: -33.856784,
    longitude: 0,
  },
});

describe('getCellValue', () => {
  test.each([
    ['relativePath', 'Trip/beach.jpg'],
    ['kind', 'Images'],
    ['title', 'Beach'],
    ['album', null],
    ['longitude', 0],
    ['dimensions', '4000 × 3000'],
    ['totalPixels', 12000000],
    ['mapsUrl', 'https://www.openstreetmap.org/?mlat=-33.856784&mlon=0'],
  ])('reads %s', (columnKey, expectedValue) => {
    expect(getCellValue(PHOTO, undefined, columnKey)).toBe(expectedValue);
  });

  test('an edit replaces the scanned value', () => {
    expect(getCellValue(PHOTO, { title: 'Draft' }, 'title')).toBe('Draft');
  });

  test('an edit can blank a cell', () => {
    expect(getCellValue(PHOTO, { title: null }, 'title')).toBeNull();
  });

  test('dimensions and total pixels follow an edited width', () => {
    expect(getCellValue(PHOTO, { pixelWidth: 10 }, 'dimensions')).toBe(
      '10 × 3000',
    );
    expect(getCellValue(PHOTO, { pixelWidth: 10 }, 'totalPixels')).toBe(30000);
  });

  test('the maps link follows an edited coordinate', () => {
    expect(getCellValue(PHOTO, { longitude: 151.2 }, 'mapsUrl')).toBe(
      'https://www.openstreetmap.org/?mlat=-33.856784&mlon=151.2',
    );
  });

  test.each(['latitude', 'longitude'])(
    'a blank %s blanks the maps link',
    key => {
      expect(getCellValue(PHOTO, { [key]: null }, 'mapsUrl')).toBeNull();
    },
  );

  test('an unreadable file has only a name and a path', () => {
    const entry = createUnreadableEntry(PHOTO, 'accessDenied');
    expect(
      COLUMN_KEYS.filter(key => getCellValue(entry, undefined, key) !== null),
    ).toEqual(['name', 'relativePath']);
  });

  test('a directory has the kind Folder and no size', () => {
    const entry = createScannedEntry('Trip/');
    expect(getCellValue(entry, undefined, 'kind')).toBe('Folder');
    expect(getCellValue(entry, undefined, 'sizeBytes')).toBeNull();
  });
});

describe('getEntryKind', () => {
  test.each([
    [undefined, 'image'],
    [{ title: 'Draft' }, 'image'],
    [{ kind: 'Documents' }, 'document'],
    [{ kind: ' document ' }, 'document'],
    [{ kind: 'pdf' }, 'pdf'],
    [{ kind: 'Receipt' }, 'other'],
    [{ kind: null }, 'other'],
  ])('with edits %j an image is %s', (entryEdits, expectedKind) => {
    expect(getEntryKind(PHOTO, entryEdits)).toBe(expectedKind);
  });

  test('a directory with an unknown label stays a directory', () => {
    expect(getEntryKind(createScannedEntry('Trip/'), { kind: 'Album' })).toBe(
      'directory',
    );
  });
});
