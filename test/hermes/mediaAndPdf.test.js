import { MEDIA_SAMPLES } from '../fixtures/media/samples';
import { PDF_SAMPLES } from '../fixtures/pdf/samples';
import { runOnHermes } from './runOnHermes';

const SAMPLES = Object.entries({ ...MEDIA_SAMPLES, ...PDF_SAMPLES });
let metadataByName;

beforeAll(async () => {
  metadataByName = await runOnHermes({
    entryPath: require.resolve('./imageAndOffice.entry'),
    files: Object.fromEntries(
      SAMPLES.map(([name, { bytes }]) => [name, bytes]),
    ),
  });
});

test.each(SAMPLES)('reads %s', (name, { expected }) => {
  expect(metadataByName[name]).toMatchObject(expected);
});
