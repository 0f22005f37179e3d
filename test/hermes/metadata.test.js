import { IMAGE_SAMPLES } from '../fixtures/image/samples';
import { MEDIA_SAMPLES } from '../fixtures/media/samples';
import { OFFICE_SAMPLES } from '../fixtures/office/documents';
import { PDF_SAMPLES } from '../fixtures/pdf/samples';
import { runOnHermes } from './runOnHermes';

const IMAGE_AND_OFFICE_SAMPLES = Object.entries({
  ...IMAGE_SAMPLES,
  ...OFFICE_SAMPLES,
});
const MEDIA_AND_PDF_SAMPLES = Object.entries({
  ...MEDIA_SAMPLES,
  ...PDF_SAMPLES,
});
let metadataByName;

beforeAll(async () => {
  const samples = [...IMAGE_AND_OFFICE_SAMPLES, ...MEDIA_AND_PDF_SAMPLES];
  metadataByName = await runOnHermes({
    entryPath: require.resolve('./metadata.entry'),
    files: Object.fromEntries(
      samples.map(([name, { bytes }]) => [name, bytes]),
    ),
    // Date taken must not depend on the device's zone.
    timeZone: 'America/Los_Angeles',
  });
});

test.each(IMAGE_AND_OFFICE_SAMPLES)(
  'reads every cell of %s',
  (name, { expected }) => {
    expect(metadataByName[name]).toEqual(expected);
  },
);

test.each(MEDIA_AND_PDF_SAMPLES)('reads %s', (name, { expected }) => {
  expect(metadataByName[name]).toMatchObject(expected);
});
