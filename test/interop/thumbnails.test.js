import sharp from 'sharp';
import { readXlsxImages } from '../readExport';
import { createWorkDirectory } from './workDirectory';

const SCREEN_DPI = 96;
// In export order. `channel` indexes RGB, and `displayedSize` is the expected thumbnail.
const PHOTOS = [
  { background: 'red', channel: 0, size: [800, 400], displayedSize: [128, 64] },
  {
    background: 'lime',
    channel: 1,
    size: [300, 400],
    displayedSize: [96, 128],
  },
  {
    background: 'blue',
    channel: 2,
    size: [800, 400],
    orientation: 6,
    displayedSize: [64, 128],
  },
];

const { convertFile, readFile, runCommand, runListFiles, writeFile } =
  createWorkDirectory();

function createPhoto({ background, size: [width, height], orientation = 1 }) {
  return sharp({ create: { width, height, channels: 3, background } })
    .withMetadata({ orientation })
    .withExifMerge({ IFD0: { Make: 'Camera' } })
    .jpeg()
    .toBuffer();
}

/** Returns the bounding box of the pixels in which only `channel` is bright. */
function findColorBounds({ data, info }, channel) {
  const xValues = [];
  const yValues = [];
  for (let index = 0; index < info.width * info.height; index++) {
    const pixel = data.subarray(index * 3, index * 3 + 3);
    if (
      pixel.every((value, at) => (at === channel ? value > 200 : value < 80))
    ) {
      xValues.push(index % info.width);
      yValues.push(Math.floor(index / info.width));
    }
  }
  return {
    top: Math.min(...yValues),
    width: Math.max(...xValues) - Math.min(...xValues) + 1,
    height: Math.max(...yValues) - Math.min(...yValues) + 1,
  };
}

beforeAll(async () => {
  for (const [index, photo] of PHOTOS.entries()) {
    writeFile(`photos/${index}.jpg`, await createPhoto(photo));
  }
  runListFiles('photos', 'photos.xlsx', '--thumbnails', '128');
});

test('LibreOffice draws each thumbnail upright, undistorted and centred in its row', async () => {
  const pdfPath = convertFile('photos.xlsx', 'pdf');
  const flags = ['-png', '-singlefile', '-r', String(SCREEN_DPI)];
  runCommand('pdftoppm', [...flags, pdfPath, 'page']);
  const page = await sharp(readFile('page.png'))
    .raw()
    .toBuffer({ resolveWithObject: true });

  const bounds = PHOTOS.map(({ channel }) => findColorBounds(page, channel));
  const centres = bounds.map(({ top, height }) => top + height / 2);
  // Within 3 pixels.
  const matchNearby = pixels => expect.closeTo(pixels, -0.8);
  expect(bounds.map(({ width, height }) => [width, height])).toEqual(
    PHOTOS.map(photo => photo.displayedSize.map(matchNearby)),
  );
  expect([centres[1] - centres[0], centres[2] - centres[1]]).toEqual(
    [136, 136].map(matchNearby),
  );
});

test('the thumbnails carry no EXIF', async () => {
  const images = readXlsxImages(readFile('photos.xlsx'));
  const exifBlocks = await Promise.all(
    images.map(async ({ bytes }) => (await sharp(bytes).metadata()).exif),
  );
  expect(exifBlocks).toEqual([undefined, undefined, undefined]);
});

test('the workbook passes the checksums of unzip', () => {
  expect(runCommand('unzip', ['-tq', 'photos.xlsx'])).toContain('No errors');
});
