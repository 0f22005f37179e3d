const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { findFiles, readText, runReactNative } = require('./project');

const BLOB_UTIL = 'node_modules/react-native-blob-util';
const PICKER = 'node_modules/@react-native-documents/picker';

const outputDirectory = fs.mkdtempSync(
  path.join(os.tmpdir(), 'filetally-codegen-'),
);

const collapseSpaces = text => text.replace(/\s+/g, ' ');

function readGeneratedFile(fileName) {
  const [filePath] = findFiles(outputDirectory, new RegExp(`/${fileName}$`));
  return collapseSpaces(readText(filePath));
}

beforeAll(() => {
  runReactNative(
    'codegen',
    '--platform',
    'all',
    '--outputPath',
    outputDirectory,
  );
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('a patched method has the signature that codegen generates', () => {
  const BLOB_UTIL_JAVA = `${BLOB_UTIL}/android/src/newarch/java/com/ReactNativeBlobUtil/ReactNativeBlobUtil.java`;
  const BLOB_UTIL_OBJC = `${BLOB_UTIL}/ios/ReactNativeBlobUtil/ReactNativeBlobUtil.mm`;

  test.each([
    [
      'NativeBlobUtilsSpec.java',
      BLOB_UTIL_JAVA,
      'void hash(String path, String algorithm, String taskId, Promise promise)',
    ],
    [
      'NativeBlobUtilsSpec.java',
      BLOB_UTIL_JAVA,
      'void cancelHash(String taskId)',
    ],
    [
      'ReactNativeBlobUtilSpec.h',
      BLOB_UTIL_OBJC,
      'hash:(NSString *)path algorithm:(NSString *)algorithm taskId:(NSString *)taskId resolve:(RCTPromiseResolveBlock)resolve reject:(RCTPromiseRejectBlock)reject',
    ],
    [
      'ReactNativeBlobUtilSpec.h',
      BLOB_UTIL_OBJC,
      'cancelHash:(NSString *)taskId',
    ],
    [
      'rndocumentpickerCGen.h',
      `${PICKER}/ios/RNDocumentPicker.mm`,
      'resolveBookmark:(NSString *)bookmark resolve:(RCTPromiseResolveBlock)resolve reject:(RCTPromiseRejectBlock)reject',
    ],
  ])('%s, case %#', (generatedName, sourcePath, signature) => {
    expect(readGeneratedFile(generatedName)).toContain(signature);
    expect(collapseSpaces(readText(sourcePath))).toContain(signature);
  });

  test('NativeDocumentPickerSpec.java', () => {
    expect(readGeneratedFile('NativeDocumentPickerSpec.java')).toContain(
      'void resolveBookmark(String bookmark, Promise promise)',
    );
    expect(
      readText(
        `${PICKER}/android/src/main/java/com/reactnativedocumentpicker/RNDocumentPickerModule.kt`,
      ),
    ).toContain(
      'override fun resolveBookmark(bookmark: String, promise: Promise)',
    );
  });
});
