import { getCellValue } from '../src/catalogue/cellValues';
import { yieldToEventLoop } from '../src/runtime/timeSlicer';
import { createAppState } from '../src/state/createAppState';
import { getPaths } from './catalogueFixtures';
import {
  createDirectorySource,
  createFakeServices,
  createFilesSource,
} from './fakes/fakeServices';

export const SOURCE_PATH = 'Source';
export const LATER_TIME = Date.UTC(2026, 11, 1);
export const ABC_MD5 = '900150983cd24fb0d6963f7d28e17f72';
export const ABC_SHA256 =
  'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

/** The frame header of a JPEG file of 3 × 2 pixels. */
export const JPEG_BYTES = Uint8Array.from(
  Buffer.from('ffd8ffc00011080002000303011100021101031101ffd9', 'hex'),
);

export const getSourcePath = relativePath => `${SOURCE_PATH}/${relativePath}`;
export const getSortedPaths = entries => getPaths(entries).sort();

export function createNumberedFiles(count, prefix = 'file') {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [
      `${prefix}-${index}.txt`,
      'abc',
    ]),
  );
}

/** Returns fake services whose source directory holds `contentByRelativePath`. */
export function createSourceFakes(contentByRelativePath = {}) {
  const fakes = createFakeServices();
  fakes.disk.createDirectory(SOURCE_PATH);
  for (const [path, content] of Object.entries(contentByRelativePath)) {
    fakes.disk.writeFile(getSourcePath(path), content);
  }
  return fakes;
}

/** Calls `hook(...arguments)` before each call of `service[operationName]`. Returns the spy. */
export function interceptCalls(service, operationName, hook) {
  const operation = service[operationName];
  return jest
    .spyOn(service, operationName)
    .mockImplementation(async (...parameters) => {
      await hook(...parameters);
      return operation(...parameters);
    });
}

/** Calls `hook` before call number `callNumber` of `service[operationName]`. */
export function interceptCall(service, operationName, callNumber, hook) {
  let callCount = 0;
  return interceptCalls(service, operationName, async () => {
    if (++callCount === callNumber) {
      // Lets the calls that are already pending complete.
      await yieldToEventLoop();
      hook();
    } else if (callCount > callNumber) {
      await yieldToEventLoop();
    }
  });
}

/** Starts the app over `fakes`, with shortcuts to the catalogue `id`. */
export function startApp(fakes, id) {
  const { store, actions } = createAppState(fakes.services);
  const getContent = () => store.getState().contentById[id];
  const getEntry = relativePath =>
    getContent().entries.find(entry => entry.relativePath === relativePath);
  return {
    ...fakes,
    fakes,
    id,
    store,
    actions,
    getContent,
    getEntry,
    getCatalogue: () =>
      store.getState().catalogues.find(catalogue => catalogue.id === id),
    getPaths: () => getSortedPaths(getContent().entries),
    getCell(relativePath, columnKey) {
      const entry = getEntry(relativePath);
      return getCellValue(entry, getContent().edits.get(entry.key), columnKey);
    },
    scan: options => actions.scanCatalogue(id, options),
    rescan: options =>
      actions.scanCatalogue(id, { mode: 'rescan', ...options }),
    getStoredValues: () => fakes.device.valuesByStoreId.get(`catalogue-${id}`),
  };
}

/** Starts the app again over the same device and opens the catalogue. */
export async function restartApp({ fakes, id }) {
  const app = startApp(fakes, id);
  await app.actions.openCatalogue(id);
  return app;
}

/** Returns the app with a new catalogue, by default of the source directory with subdirectories. */
export function createUnscannedApp(contentByRelativePath, options) {
  const fakes = createSourceFakes(contentByRelativePath);
  const { id } = createAppState(fakes.services).actions.createCatalogue({
    source: createDirectorySource(SOURCE_PATH),
    name: 'Holiday',
    includeSubdirectories: true,
    ...options,
  });
  return startApp(fakes, id);
}

export async function createScannedApp(contentByRelativePath, options) {
  const app = createUnscannedApp(contentByRelativePath, options);
  await app.scan();
  return app;
}

export function pickFiles(relativePaths, options) {
  return createFilesSource(relativePaths.map(getSourcePath), options);
}
