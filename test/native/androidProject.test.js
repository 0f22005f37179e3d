const fs = require('node:fs');
const path = require('node:path');
const { DOMParser, onWarningStopParsing } = require('@xmldom/xmldom');
const { name: appName } = require('../../app.json');
const {
  findFiles,
  getLinkedLibraries,
  loadAutolinkingConfig,
  readText,
} = require('./project');

const SOURCE_DIRECTORY = 'android/app/src';
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;

const getManifestPath = sourceSet =>
  `${SOURCE_DIRECTORY}/${sourceSet}/AndroidManifest.xml`;

function findElements(xmlPath, tagName) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const xmlDocument = parser.parseFromString(readText(xmlPath), 'text/xml');
  return Array.from(xmlDocument.getElementsByTagName(tagName));
}

/** Applies the manifest merger's rule to the libraries in node_modules. Their Maven dependencies are not seen. */
function getMergedPermissions(libraries, buildType) {
  const libraryManifestPaths = libraries
    .map(library =>
      path.join(
        library.platforms.android.sourceDir,
        'src/main/AndroidManifest.xml',
      ),
    )
    .filter(manifestPath => fs.existsSync(manifestPath));
  const permissions = new Set();
  for (const manifestPath of [
    ...libraryManifestPaths,
    getManifestPath('main'),
    getManifestPath(buildType),
  ]) {
    for (const element of findElements(manifestPath, 'uses-permission')) {
      const permission = element.getAttribute('android:name');
      if (element.getAttribute('tools:node') === 'remove') {
        permissions.delete(permission);
      } else {
        permissions.add(permission);
      }
    }
  }
  return [...permissions].sort();
}

function getResourceNames() {
  return findFiles(RESOURCE_DIRECTORY, /\.(xml|png)$/).flatMap(filePath => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    if (type !== 'values') {
      return `@${type}/${path.parse(filePath).name}`;
    }
    return findElements(filePath, '*').map(
      element => `@${element.tagName}/${element.getAttribute('name')}`,
    );
  });
}

describe('permissions', () => {
  const libraries = getLinkedLibraries(loadAutolinkingConfig(), 'android');

  test('the release has only the media location permission', () => {
    expect(getMergedPermissions(libraries, 'release')).toEqual([
      'android.permission.ACCESS_MEDIA_LOCATION',
    ]);
  });

  test('a debug build can reach Metro', () => {
    expect(getMergedPermissions(libraries, 'debug')).toContain(
      'android.permission.INTERNET',
    );
  });
});

test('backup is off', () => {
  const [application] = findElements(getManifestPath('main'), 'application');
  expect(application.getAttribute('android:allowBackup')).toBe('false');
  expect(application.getAttribute('android:dataExtractionRules')).toBe(
    '@xml/data_extraction_rules',
  );
});

test.each(['cloud-backup', 'device-transfer'])(
  "%s excludes the app's files",
  tagName => {
    const [rules] = findElements(
      `${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`,
      tagName,
    );
    const domains = Array.from(rules.getElementsByTagName('exclude'), element =>
      element.getAttribute('domain'),
    );
    expect(domains).toEqual(expect.arrayContaining(['root', 'file']));
  },
);

test('every XML file is well formed and refers to existing resources', () => {
  const references = findFiles(SOURCE_DIRECTORY, /\.xml$/)
    .flatMap(
      filePath =>
        findElements(filePath, '*')[0]
          .toString()
          .match(/@\w+\/\w+/g) ?? [],
    )
    // AppCompat defines these.
    .filter(reference => !reference.includes('/abc_'));
  expect(getResourceNames()).toEqual(expect.arrayContaining(references));
});

test('MainActivity starts the registered component', () => {
  expect(
    readText(`${SOURCE_DIRECTORY}/main/java/app/filetally/MainActivity.kt`),
  ).toContain(`getMainComponentName(): String = "${appName}"`);
});
