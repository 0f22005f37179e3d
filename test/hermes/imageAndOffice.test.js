import { IMAGE_SAMPLES } from '../fixtures/image/samples';
import { OFFICE_SAMPLES } from '../fixtures/office/documents';
import { runOnHermes } from './runOnHermes';

const SAMPLES = Object.entries({ ...IMAGE_SAMPLES, ...OFFICE_SAMPLES });
let metadataByName;

beforeAll(async () => {
  metadataByName = await runOnHermes({
    entryPath: require.resolve('./imageAndOffice.entry'),
    files: Object.fromEntries(
      SAMPLES.map(([name, { bytes }]) => [name, bytes]),
    ),
    // Date taken must not depend on the device's zone.
    timeZone: 'America/Los_Angeles',
  });
});

test.each(SAMPLES)('reads every cell of %s', (name, { expected }) => {
  expect(metadataByName[name]).toEqual(expected);
});
