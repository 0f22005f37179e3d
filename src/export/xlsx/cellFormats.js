import { formatLocalTimestamp, getWallClockTime } from '../localTime';

// A cell format describes how one column's values appear in the sheet:
// - `numberFormats`: every Excel number format that the column uses.
// - `getNumberFormat(value)`: the one for this value.
// - `toCellValue(value)`: a number for a number cell, or a string for a text cell.
// - `measureWidth(value)`: the displayed width, in digit widths.

export const GENERAL_NUMBER_FORMAT = 'General';
const TEXT_NUMBER_FORMAT = '@';

const DAY_SECONDS = 24 * 60 * 60;
const UNIX_EPOCH_SERIAL = 25569;
// A day fraction is inexact, and readers that truncate would give the previous
// second. This margin, under a microsecond, is past Excel's 15 digits.
const SERIAL_ROUNDING_MARGIN = 1e-11;
// Excel counts 29 February 1900 as a day, so readers disagree on earlier serials.
const MIN_DATE_TIME = Date.UTC(1900, 2, 1);
const MAX_DATE_TIME = Date.UTC(9999, 11, 31, 23, 59, 59);
const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

// Each comma after the digits divides the displayed number by 1,000.
const SIZE_NUMBER_FORMATS = [
  '0 "B"',
  '0.0, "KB"',
  '0.0,, "MB"',
  '0.0,,, "GB"',
  '#,##0.0,,,, "TB"',
];
const SIZE_WIDTH = '1000.0 MB'.length;

const WIDE_CHARACTER_PATTERN = /[\u2e80-\ud7a3\uf900-\ufaff\uff00-\uff60]/g;

export function measureTextWidth(text) {
  return text.length + (text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
}

const measureNumberWidth = value => String(value).length;
const measureGroupedWidth = value => (measureNumberWidth(value) * 4) / 3;

function defineFormat(
  numberFormat,
  measureWidth,
  toCellValue = value => value,
) {
  return {
    numberFormats: [numberFormat],
    getNumberFormat: () => numberFormat,
    toCellValue,
    measureWidth,
  };
}

const TEXT_FORMAT = {
  numberFormats: [GENERAL_NUMBER_FORMAT, TEXT_NUMBER_FORMAT],
  // Digits, signs, "=" and "@" sort before "A". The Text format keeps such a
  // cell from becoming a number or a formula when someone edits it in Excel.
  getNumberFormat: text =>
    text < 'A' ? TEXT_NUMBER_FORMAT : GENERAL_NUMBER_FORMAT,
  toCellValue: text => text,
  measureWidth: measureTextWidth,
};
const NUMBER_FORMAT = defineFormat(GENERAL_NUMBER_FORMAT, measureNumberWidth);
const BYTE_COUNT_FORMAT = defineFormat('#,##0', measureGroupedWidth);
const DURATION_FORMAT = defineFormat(
  '[h]:mm:ss',
  seconds => measureNumberWidth(Math.round(seconds / 3600)) + ':mm:ss'.length,
  seconds => seconds / DAY_SECONDS,
);
const SIZE_FORMAT = {
  numberFormats: SIZE_NUMBER_FORMATS,
  getNumberFormat(sizeBytes) {
    const unitIndex = Math.floor((measureNumberWidth(sizeBytes) - 1) / 3);
    return SIZE_NUMBER_FORMATS[
      Math.min(unitIndex, SIZE_NUMBER_FORMATS.length - 1)
    ];
  },
  toCellValue: sizeBytes => sizeBytes,
  measureWidth: () => SIZE_WIDTH,
};

function toDateSerial(wallClockTime) {
  const seconds = Math.floor(wallClockTime / 1000);
  const serial = seconds / DAY_SECONDS + UNIX_EPOCH_SERIAL;
  return Number.isInteger(serial) ? serial : serial + SERIAL_ROUNDING_MARGIN;
}

function createDateFormat(column, dateFormat, uses24HourClock) {
  const isWallClock = column.format === 'wallClock';
  const timePattern = uses24HourClock ? 'hh:mm:ss' : 'h:mm:ss AM/PM';
  // Unescaped, Excel replaces "/" with the reader's own date separator.
  const dayPattern = dateFormat.toLowerCase().replace(/[^dmy]/g, '\\$&');
  // "D" may take two digits.
  const width = `${dateFormat} ${timePattern}`.length + 1;

  function toCellValue(value) {
    const wallClockTime = isWallClock
      ? Date.parse(`${value.slice(0, WALL_CLOCK_LENGTH)}Z`)
      : getWallClockTime(value);
    if (wallClockTime >= MIN_DATE_TIME && wallClockTime <= MAX_DATE_TIME) {
      return toDateSerial(wallClockTime);
    }
    return isWallClock ? value : formatLocalTimestamp(value);
  }

  return defineFormat(
    `${dayPattern}\\ ${timePattern}`,
    () => width,
    toCellValue,
  );
}

export function getCellFormat(column, settings, region) {
  switch (column.type) {
    case 'text':
      return TEXT_FORMAT;
    case 'date':
      return createDateFormat(
        column,
        settings.dateFormat,
        region.uses24HourClock,
      );
    case 'bytes':
      return settings.sizeUnit === 'human' ? SIZE_FORMAT : BYTE_COUNT_FORMAT;
    default:
      return column.format === 'duration' ? DURATION_FORMAT : NUMBER_FORMAT;
  }
}
