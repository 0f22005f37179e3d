import { readBlock } from '../subReaders';
import { parseXmp } from '../xmp';
import {
  convertToDegrees,
  describeFlash,
  getCoordinates,
} from './cameraValues';
import { parseCaptureTime } from './captureTime';

/** Parses a decimal or a rational such as "28/10". */
function parseNumber(value) {
  const [numerator, denominator = 1] = String([].concat(value)[0]).split('/');
  return numerator / denominator;
}

/** Parses "34,36.222S" or "34,36,13S". */
function parseCoordinate(text) {
  const match = /^(-?[\d.,]+)([NSEW]?)$/.exec(text);
  return match
    ? convertToDegrees(match[1].split(',').map(Number), match[2])
    : NaN;
}

export async function readXmpValues(reader) {
  const xmp = parseXmp(await readBlock(reader));
  const flashFired = xmp['exif:Flash']?.Fired;
  return {
    title: xmp['dc:title'],
    authors: xmp['dc:creator'],
    tags: xmp['dc:subject'],
    imageDescription: xmp['dc:description'],
    copyright: xmp['dc:rights'],
    comments: xmp['exif:UserComment'],
    processingSoftware: xmp['tiff:Software'] ?? xmp['xmp:CreatorTool'],
    cameraMake: xmp['tiff:Make'],
    cameraModel: xmp['tiff:Model'],
    ownerName: xmp['exifEX:CameraOwnerName'] ?? xmp['aux:OwnerName'],
    serialNumber: xmp['exifEX:BodySerialNumber'] ?? xmp['aux:SerialNumber'],
    lensMake: xmp['exifEX:LensMake'],
    lensModel: xmp['exifEX:LensModel'] ?? xmp['aux:Lens'],
    lensSerialNumber:
      xmp['exifEX:LensSerialNumber'] ?? xmp['aux:LensSerialNumber'],
    capturedAt:
      parseCaptureTime(xmp['exif:DateTimeOriginal']) ??
      parseCaptureTime(xmp['photoshop:DateCreated']),
    isoSpeed: parseNumber(
      xmp['exifEX:PhotographicSensitivity'] ?? xmp['exif:ISOSpeedRatings'],
    ),
    fNumber: parseNumber(xmp['exif:FNumber']),
    focalLength: parseNumber(xmp['exif:FocalLength']),
    flashStatus: flashFired && describeFlash(/true/i.test(flashFired)),
    ...getCoordinates(
      parseCoordinate(xmp['exif:GPSLatitude']),
      parseCoordinate(xmp['exif:GPSLongitude']),
    ),
  };
}
