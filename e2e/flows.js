// Steps through the app's own screens, shared by the tests, screenshots and benchmarks.
const { acceptDownload, pickSampleDirectory } = require('./support');

const TASK_TIMEOUT_MS = 60000;

/** Screens lower in the stack stay in the document, hidden from the accessibility tree. */
function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: typeof name === 'string' });
}

const tapButton = (page, name) => getControl(page, 'button', name).tap();
const tapRadio = (page, name) => getControl(page, 'radio', name).tap();
const tapSwitch = (page, name) => getControl(page, 'switch', name).tap();
const fillField = (page, name, text) =>
  getControl(page, 'textbox', name).fill(text);
const searchRows = (page, text) =>
  getControl(page, 'searchbox', 'Search').fill(text);
const tapExport = page => tapButton(page, /^Export [\d,]+ rows?$/);
const goBack = page => tapButton(page, 'Back');

function waitForText(page, text) {
  return page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .waitFor({ timeout: TASK_TIMEOUT_MS });
}

function waitForCatalogue(page) {
  return getControl(page, 'button', 'Rescan').waitFor({
    timeout: TASK_TIMEOUT_MS,
  });
}

/** Fills in New list and taps Scan. */
async function startScan(
  page,
  { name, includeSubdirectories, kind, preset, includeHashes } = {},
) {
  if (name) {
    await fillField(page, 'Name', name);
  }
  if (includeSubdirectories) {
    await tapSwitch(page, 'Include subfolders');
  }
  if (kind) {
    await getControl(
      getControl(page, 'radiogroup', 'Kind of file'),
      'radio',
      kind,
    ).tap();
  }
  if (preset) {
    await getControl(
      getControl(page, 'radiogroup', 'Column presets'),
      'radio',
      preset,
    ).tap();
  }
  if (includeHashes) {
    await tapSwitch(page, 'Include hashes');
  }
  await tapButton(page, 'Scan');
}

async function pickDirectory(page, directoryPath) {
  await tapButton(page, 'Pick folder');
  await pickSampleDirectory(page, directoryPath);
}

/** From Home, lists a directory of the sample library and waits for its table. */
async function createCatalogue(page, directoryPath, options) {
  await pickDirectory(page, directoryPath);
  await startScan(page, options);
  await waitForCatalogue(page);
}

function createLisbonCatalogue(page, options) {
  return createCatalogue(page, 'Pictures/Lisbon', {
    name: 'Lisbon 2026',
    includeSubdirectories: true,
    ...options,
  });
}

/** A table row is wider than the screen, so this taps its name rather than its centre. */
function openRow(page, fileName) {
  return page
    .getByRole('button', { name: `${fileName},` })
    .first()
    .tap({ position: { x: 80, y: 20 } });
}

async function chooseAction(page, name) {
  await tapButton(page, 'More');
  await tapButton(page, name);
}

/** From the table, exports the shown rows and resolves to the downloaded `{ fileName, bytes }`. */
async function exportCatalogue(page, formatLabel, { includeThumbnails } = {}) {
  await tapButton(page, 'Export');
  await tapRadio(page, formatLabel);
  if (includeThumbnails) {
    await tapSwitch(page, 'Thumbnails');
  }
  await tapExport(page);
  return acceptDownload(page, { timeout: TASK_TIMEOUT_MS });
}

async function checkCopy(page, directoryPath) {
  await chooseAction(page, 'Check a copy');
  await tapButton(page, 'Pick the copy’s folder');
  await pickSampleDirectory(page, directoryPath);
  await waitForText(page, /identical by SHA-256/);
}

module.exports = {
  checkCopy,
  exportCatalogue,
  tapExport,
  chooseAction,
  createCatalogue,
  createLisbonCatalogue,
  fillField,
  getControl,
  goBack,
  openRow,
  pickDirectory,
  searchRows,
  startScan,
  tapButton,
  tapRadio,
  tapSwitch,
  waitForCatalogue,
  waitForText,
};
