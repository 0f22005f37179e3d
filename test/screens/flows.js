// Sequences of steps that many tests share.
import { createError, ErrorCode } from '../../src/runtime/errors';
import { createAppState } from '../../src/state/createAppState';
import { createNumberedFiles } from '../appFixtures';
import { readCsvRecords } from '../readExport';
import { createPlatformFakes, renderApp } from './renderApp';
import {
  blockCalls,
  enterText,
  openRow,
  pressButton,
  selectRadio,
  toggleRow,
} from './steps';

export const LIST_NAME = 'Holiday';
export const THREE_FILES = { 'a.txt': 'abc', 'b.txt': 'bb', 'c.txt': 'c' };

/** Starts the app and opens New list for a directory of `contentByRelativePath`. */
export async function renderNewList(contentByRelativePath) {
  const fakes = await renderApp(createPlatformFakes(contentByRelativePath));
  await pressButton('Pick folder');
  return fakes;
}

/** Stores a scanned list without rendering. `options` go to `createCatalogue` and `scanCatalogue`. */
export async function storeList(fakes, options) {
  const { actions } = createAppState(fakes.services);
  const { id } = actions.createCatalogue({
    source: fakes.device.pickedSource,
    name: LIST_NAME,
    includeSubdirectories: true,
    ...options,
  });
  const scan = actions.scanCatalogue(id, { entryLimit: options?.entryLimit });
  await jest.runAllTimersAsync();
  await scan;
  return id;
}

/** Starts the app over `fakes` with one stored list, and opens that list. */
export async function renderStoredList(fakes, options) {
  await storeList(fakes, options);
  await renderApp(fakes);
  await openRow(LIST_NAME);
  return fakes;
}

export function renderList(contentByRelativePath = THREE_FILES, options) {
  return renderStoredList(createPlatformFakes(contentByRelativePath), options);
}

/** Starts a scan of 20 files that blocks part way through reading them. */
export async function renderBlockedScan() {
  const fakes = await renderNewList(createNumberedFiles(20));
  const unblock = blockCalls(fakes.services.fileSystem, 'readRange', 5);
  await pressButton('Scan');
  return { ...fakes, unblock };
}

export async function editCell(rowName, label, text) {
  await openRow(rowName);
  await enterText(label, text);
  await pressButton('Back');
}

export async function removeRow(name) {
  await pressButton('Delete');
  await toggleRow(name);
  await pressButton('Remove 1 row');
}

export async function runListAction(name) {
  await pressButton('More');
  await pressButton(name);
}

/** Presses the button of the Export screen, and returns the saved file. */
export async function saveExport({ device }) {
  await pressButton(/^Export [\d,]+ rows?$/);
  return device.savedFiles.at(-1);
}

/** Exports the open list, returns to it, and returns the saved file. */
export async function exportList(fakes, formatName) {
  await pressButton('Export');
  await selectRadio(formatName);
  const savedFile = await saveExport(fakes);
  await pressButton('Back');
  return savedFile;
}

export async function exportCsvRecords(fakes) {
  return readCsvRecords((await exportList(fakes, 'CSV')).bytes);
}

/** Returns fakes, and `setDiskFull(isFull)`, which makes every store write throw. */
export function createFillableFakes(contentByRelativePath = THREE_FILES) {
  const fakes = createPlatformFakes(contentByRelativePath);
  const { openStore } = fakes.services;
  let isDiskFull = false;
  fakes.services.openStore = storeId => {
    const store = openStore(storeId);
    return {
      ...store,
      setString(key, value) {
        if (isDiskFull) {
          throw createError(ErrorCode.DISK_FULL, `no space for key ${key}`);
        }
        store.setString(key, value);
      },
    };
  };
  return { ...fakes, setDiskFull: isFull => (isDiskFull = isFull) };
}
