// Each function answers a fake system sheet that the app has opened or is about
// to open. Sample paths are relative to the sample library, with "/".
const fs = require('node:fs/promises');
const path = require('node:path');

const getSheet = page => page.locator('dialog.sheet');

function tapSheetButton(page, name) {
  return getSheet(page)
    .getByRole('button')
    .getByText(name, { exact: true })
    .tap();
}

function selectSheetItem(page, name) {
  return getSheet(page).getByRole('checkbox', { name, exact: true }).check();
}

const confirmSelection = page => tapSheetButton(page, /^Add/);
const cancelSheet = page => tapSheetButton(page, 'Cancel');

async function openDirectories(page, directoryNames) {
  for (const directoryName of directoryNames) {
    await tapSheetButton(page, directoryName);
  }
}

/** `directoryPath` '' picks the whole library. */
async function pickSampleDirectory(page, directoryPath) {
  await openDirectories(page, directoryPath.split('/').filter(Boolean));
  await tapSheetButton(page, 'Use folder');
}

async function pickSampleFiles(page, filePaths) {
  for (const filePath of filePaths) {
    const directoryNames = filePath.split('/');
    const fileName = directoryNames.pop();
    await openDirectories(page, directoryNames);
    await selectSheetItem(page, fileName);
    await openDirectories(
      page,
      directoryNames.map(() => 'Back'),
    );
  }
  await confirmSelection(page);
}

/** Without `fileNames`, picks every photo. */
async function pickSamplePhotos(page, fileNames) {
  if (fileNames) {
    for (const fileName of fileNames) {
      await selectSheetItem(page, fileName);
    }
  } else {
    await tapSheetButton(page, 'Select all');
  }
  await confirmSelection(page);
}

/** `input` is a directory path in the folder picker, and file paths in the others. */
function pickFromComputer(page, input) {
  return getSheet(page).locator('input[type=file]').setInputFiles(input);
}

/** `isoDate` is YYYY-MM-DD. */
async function pickDate(page, isoDate) {
  await getSheet(page).locator('input[type=date]').fill(isoDate);
  await tapSheetButton(page, 'Done');
}

/** Accepts the Save, Open or Share sheet and returns the downloaded file. */
async function acceptDownload(page, { timeout } = {}) {
  const downloadButton = getSheet(page).locator('button.action');
  await downloadButton.waitFor({ timeout });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    downloadButton.tap(),
  ]);
  return {
    fileName: download.suggestedFilename(),
    bytes: await fs.readFile(await download.path()),
  };
}

async function dropFiles(page, filePaths) {
  const cdpSession = await page.context().newCDPSession(page);
  const data = {
    items: [],
    files: filePaths.map(filePath => path.resolve(filePath)),
    dragOperationsMask: 1,
  };
  for (const type of ['dragEnter', 'dragOver', 'drop']) {
    await cdpSession.send('Input.dispatchDragEvent', {
      type,
      x: 100,
      y: 200,
      data,
    });
  }
  await cdpSession.detach();
}

module.exports = {
  acceptDownload,
  cancelSheet,
  dropFiles,
  getSheet,
  pickDate,
  pickFromComputer,
  pickSampleDirectory,
  pickSampleFiles,
  pickSamplePhotos,
  tapSheetButton,
};
