import { load } from 'exifreader';
import { createDataView } from '../bytes';
import { Tag } from './tiffTags';

const HEADER_BYTES = 8;
const FIELD_BYTES = 12;
const INLINE_VALUE_BYTES = 4;
const LONG_TYPE = 4;

const getDirectoryBytes = fieldCount => 2 + fieldCount * FIELD_BYTES + 4;

function buildTiff(fields, gpsFields, isLittleEndian) {
  const gpsOffset = HEADER_BYTES + getDirectoryBytes(fields.length + 1);
  let valueOffset = gpsOffset + getDirectoryBytes(gpsFields.length);
  const bytes = new Uint8Array(
    [...fields, ...gpsFields].reduce(
      (total, field) => total + field.bytes.length,
      valueOffset,
    ),
  );
  const view = createDataView(bytes);

  function writeDirectory(offset, directoryFields) {
    view.setUint16(offset, directoryFields.length, isLittleEndian);
    directoryFields.forEach((field, index) => {
      const position = offset + 2 + index * FIELD_BYTES;
      view.setUint16(position, field.tag, isLittleEndian);
      view.setUint16(position + 2, field.type, isLittleEndian);
      view.setUint32(position + 4, field.count, isLittleEndian);
      if (field.bytes.length <= INLINE_VALUE_BYTES) {
        bytes.set(field.bytes, position + 8);
      } else {
        view.setUint32(position + 8, valueOffset, isLittleEndian);
        bytes.set(field.bytes, valueOffset);
        valueOffset += field.bytes.length;
      }
    });
  }

  const gpsPointer = new Uint8Array(4);
  createDataView(gpsPointer).setUint32(0, gpsOffset, isLittleEndian);
  view.setUint16(0, isLittleEndian ? 0x4949 : 0x4d4d);
  view.setUint16(2, 42, isLittleEndian);
  view.setUint32(4, HEADER_BYTES, isLittleEndian);
  writeDirectory(HEADER_BYTES, [
    ...fields,
    { tag: Tag.GPS_IFD, type: LONG_TYPE, count: 1, bytes: gpsPointer },
  ]);
  writeDirectory(gpsOffset, gpsFields);
  return bytes;
}

/**
 * Decodes TIFF fields (`{ tag, type, count, bytes }`) into ExifReader's tag groups.
 * ExifReader takes one contiguous buffer, while fields lie anywhere in a file of
 * any size, so they are first packed into a small TIFF.
 */
export function decodeFields({ fields, gpsFields = [], isLittleEndian }) {
  const { buffer } = buildTiff(fields, gpsFields, isLittleEndian);
  return load(buffer, { expanded: true, computed: true });
}
