const { setConditions } = require('./appPage');
const { createRemoteService } = require('./remoteServices');
const sheets = require('./systemSheets');

const DIRECTORY_NAME = 'Documents';
const PERMISSION_LABELS = {
  granted: 'Allow full access',
  refused: 'Don’t allow',
};

/** Returns the subject that the suites in test/contracts/ expect, over the services of a new page. */
async function createContractSubject(openAppPage, bytesByPath = {}) {
  const getSamplePath = path => `${DIRECTORY_NAME}/${path}`;
  const page = await openAppPage({
    conditions: { photoStatus: 'undetermined' },
    sampleFiles: Object.fromEntries(
      Object.entries(bytesByPath).map(([path, bytes]) => [
        getSamplePath(path),
        bytes,
      ]),
    ),
  });
  const sourcePicker = createRemoteService(page, 'sourcePicker');
  const photoPermission = createRemoteService(page, 'photoPermission');
  const exportDestination = createRemoteService(page, 'exportDestination');
  const fileSystem = createRemoteService(page, 'fileSystem');
  let savedFile;
  let answerSheet = async () => {
    savedFile = await sheets.acceptDownload(page);
  };

  const answerSheetOf = operation => async parameter => {
    const [result] = await Promise.all([operation(parameter), answerSheet()]);
    return result;
  };

  // An output file's methods cannot leave the page, so they are called through a handle.
  async function createOutputFile(fileName) {
    const handle = await page.evaluateHandle(
      name => window.preview.services.fileSystem.createOutputFile(name),
      fileName,
    );
    return {
      uri: await handle.evaluate(file => file.uri),
      appendBytes: bytes =>
        handle.evaluate(
          (file, values) => file.appendBytes(Uint8Array.from(values)),
          [...bytes],
        ),
      close: () => handle.evaluate(file => file.close()),
    };
  }

  return {
    directoryUri: `sample://${DIRECTORY_NAME}`,
    fileSystem: {
      listDirectory: fileSystem.listDirectory,
      statFile: fileSystem.statFile,
      readRange: fileSystem.readRange,
      createOutputFile,
    },
    thumbnailGenerator: createRemoteService(page, 'thumbnailGenerator'),
    sourcePicker: {
      pickDirectory: answerSheetOf(sourcePicker.pickDirectory),
      pickFiles: answerSheetOf(sourcePicker.pickFiles),
      pickPhotos: answerSheetOf(sourcePicker.pickPhotos),
      restoreAccess: sourcePicker.restoreAccess,
    },
    photoPermission: {
      getStatus: photoPermission.getStatus,
      requestAccess: answerSheetOf(photoPermission.requestAccess),
    },
    exportDestination: { saveFile: answerSheetOf(exportDestination.saveFile) },
    selectDirectory() {
      answerSheet = () => sheets.pickSampleDirectory(page, DIRECTORY_NAME);
    },
    selectFiles(paths) {
      answerSheet = () =>
        sheets.pickSampleFiles(page, paths.map(getSamplePath));
    },
    dismissPicker() {
      answerSheet = () => sheets.cancelSheet(page);
    },
    setUserResponse(status) {
      answerSheet = () =>
        sheets.tapSheetButton(page, PERMISSION_LABELS[status]);
    },
    revokeAccess: () => setConditions(page, { isSourceLost: true }),
    getSavedBytes: () => savedFile.bytes,
  };
}

module.exports = { createContractSubject };
