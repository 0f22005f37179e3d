const fs = require('node:fs');
const path = require('node:path');
const { DOMParser, onWarningStopParsing } = require('@xmldom/xmldom');
const plist = require('plist');
const sharp = require('sharp');
const xcode = require('xcode');
const { name: appName } = require('../../app.json');
const { version } = require('../../package.json');
const { findFiles, getPath, readText } = require('./project');

const APP_DIRECTORY = 'ios/FileTally';
const ASSET_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;

const info = plist.parse(readText(`${APP_DIRECTORY}/Info.plist`));
const project = xcode
  .project(getPath(`${APP_DIRECTORY}.xcodeproj/project.pbxproj`))
  .parseSync();
const fontPaths = findFiles('fonts', /\.ttf$/);

const removeQuotes = text => text.replace(/^"|"$/g, '');

/** Returns the repository paths of a build phase's files. */
function getBuildPhasePaths(buildPhase) {
  const { PBXBuildFile, PBXFileReference, PBXGroup } =
    project.hash.project.objects;
  return buildPhase.files.map(({ value }) => {
    const { fileRef } = PBXBuildFile[value];
    const group = Object.values(PBXGroup).find(({ children }) =>
      children?.some(child => child.value === fileRef),
    );
    return path.join(
      'ios',
      group.path ?? '',
      removeQuotes(PBXFileReference[fileRef].path),
    );
  });
}

describe('Xcode project', () => {
  test('compiles every source file of the app', () => {
    expect(
      getBuildPhasePaths(project.pbxSourcesBuildPhaseObj()).sort(),
    ).toEqual(findFiles(APP_DIRECTORY, /\.(swift|mm?)$/).sort());
  });

  test('bundles the fonts, images, launch screen and privacy manifest', () => {
    expect(
      getBuildPhasePaths(project.pbxResourcesBuildPhaseObj()).sort(),
    ).toEqual(
      [
        ...fontPaths,
        ASSET_DIRECTORY,
        `${APP_DIRECTORY}/LaunchScreen.storyboard`,
        `${APP_DIRECTORY}/PrivacyInfo.xcprivacy`,
      ].sort(),
    );
  });

  test('has every target that its scheme refers to', () => {
    const scheme = readText(
      `${APP_DIRECTORY}.xcodeproj/xcshareddata/xcschemes/${appName}.xcscheme`,
    );
    const targetIds = Array.from(
      scheme.matchAll(/BlueprintIdentifier = "(\w+)"/g),
      ([, targetId]) => targetId,
    );
    expect(new Set(targetIds)).toEqual(
      new Set([project.getFirstTarget().uuid]),
    );
  });

  test.each(['Debug', 'Release'])('%s has the id and version', buildName => {
    const getSetting = name =>
      removeQuotes(project.getBuildProperty(name, buildName, appName));
    expect(getSetting('PRODUCT_BUNDLE_IDENTIFIER')).toBe('app.filetally');
    expect(getSetting('MARKETING_VERSION')).toBe(version);
  });
});

describe('Info.plist', () => {
  test('registers the text fonts and the icon font', () => {
    const iconFontPaths = findFiles(
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
      /\.ttf$/,
    );
    expect([...info.UIAppFonts].sort()).toEqual(
      [...fontPaths, ...iconFontPaths]
        .map(fontPath => path.basename(fontPath))
        .sort(),
    );
  });

  // App Store validation requires one for each linked API, and image-picker links the camera's.
  test('has a usage description for the camera and the photo library', () => {
    expect(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  test('can request the photo library permission only', () => {
    expect(readText('ios/Podfile')).toContain(
      "setup_permissions(['PhotoLibrary'])",
    );
  });

  test('allows landscape on phones', () => {
    expect(info.UISupportedInterfaceOrientations).toContain(
      'UIInterfaceOrientationLandscapeLeft',
    );
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(
    plist.parse(readText(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`)),
  ).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the persistent thumbnail directory is excluded from backup', () => {
  const [, directoryName] = readText('src/device/thumbnailGenerator.js').match(
    /THUMBNAIL_DIRECTORY = '(.+)'/,
  );
  expect(readText(`${APP_DIRECTORY}/AppDelegate.swift`)).toContain(
    `dataDirectoryNames = ["mmkv", "${directoryName}"]`,
  );
});

describe('assets', () => {
  test('every listed image exists', () => {
    const listedPaths = findFiles(ASSET_DIRECTORY, /Contents\.json$/).flatMap(
      contentsPath =>
        (JSON.parse(readText(contentsPath)).images ?? []).map(image =>
          path.join(path.dirname(contentsPath), image.filename),
        ),
    );
    expect(listedPaths.sort()).toEqual(
      findFiles(ASSET_DIRECTORY, /\.png$/).sort(),
    );
  });

  test('the app icon is 1024 pixels and opaque', async () => {
    const iconPath = getPath(
      `${ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    );
    expect(await sharp(iconPath).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  test.each([
    ['image', 'imageset'],
    ['namedColor', 'colorset'],
  ])("the launch screen's %s is in the catalog", (tagName, extension) => {
    const storyboard = new DOMParser({
      onError: onWarningStopParsing,
    }).parseFromString(
      readText(`${APP_DIRECTORY}/LaunchScreen.storyboard`),
      'text/xml',
    );
    const name = storyboard
      .getElementsByTagName(tagName)[0]
      .getAttribute('name');
    expect(
      fs.existsSync(getPath(`${ASSET_DIRECTORY}/${name}.${extension}`)),
    ).toBe(true);
  });
});
