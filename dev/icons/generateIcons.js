// Writes the app icon and launch logo into both native projects:
//   node dev/icons/generateIcons.js
const fs = require('node:fs/promises');
const path = require('node:path');
const sharp = require('sharp');
const artwork = require('./artwork');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/FileTally/Images.xcassets';
const SCALES_BY_DENSITY = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const LAUNCH_LOGO_SIZE = 288;

const renderSvg = (svg, pixelSize) =>
  sharp(Buffer.from(svg), { density: 144 }).resize(pixelSize, pixelSize);

async function writePng(relativePath, image) {
  const outputPath = path.join(ROOT_DIRECTORY, relativePath);
  await fs.mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function writeAndroidImages() {
  const images = [
    ['mipmap', 'ic_launcher', artwork.roundedIcon, 48],
    ['mipmap', 'ic_launcher_foreground', artwork.foreground, 108],
    ['mipmap', 'ic_launcher_monochrome', artwork.monochrome, 108],
    ['drawable', 'launch_logo', artwork.foreground, LAUNCH_LOGO_SIZE],
  ];
  for (const [density, scale] of Object.entries(SCALES_BY_DENSITY)) {
    for (const [resourceType, name, svg, size] of images) {
      await writePng(
        `${ANDROID_RESOURCES}/${resourceType}-${density}/${name}.png`,
        renderSvg(svg, size * scale),
      );
    }
  }
}

async function writeIosImages() {
  // The App Store rejects an icon with an alpha channel.
  await writePng(
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    renderSvg(artwork.squareIcon, 1024).removeAlpha(),
  );
  for (const scale of [2, 3]) {
    await writePng(
      `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      renderSvg(artwork.foreground, LAUNCH_LOGO_SIZE * scale),
    );
  }
}

writeAndroidImages().then(writeIosImages);
