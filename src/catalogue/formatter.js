import moment from 'moment';

/** The moment patterns that Settings offers for the day. */
export const DATE_FORMATS = [
  'D MMM YYYY',
  'MMM D, YYYY',
  'DD/MM/YYYY',
  'MM/DD/YYYY',
  'DD.MM.YYYY',
  'YYYY-MM-DD',
];

const SIZE_UNITS = ['KB', 'MB', 'GB', 'TB', 'PB'];
const MAX_DECIMAL_COUNT = 6;
const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

const padToTwoDigits = number => String(number).padStart(2, '0');

/** Reads a camera's time as UTC, which has no daylight-saving gap to shift it. */
const toWallClockMoment = isoText =>
  moment.utc(isoText.slice(0, WALL_CLOCK_LENGTH));

const getRecordedOffset = isoText =>
  isoText.slice(WALL_CLOCK_LENGTH).replace(/^\.\d+/, '');

/** True in the second pass through a local hour that repeats when the clocks go back. */
function isRepeatedLocalTime(time) {
  return moment(time.toArray()).utcOffset() !== time.utcOffset();
}

function formatWholeSeconds(totalSeconds) {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padToTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Returns the functions that turn values into screen text for `settings` and the device's `region`. */
export function createFormatter({ dateFormat, sizeUnit }, region) {
  const timeFormat = region.uses24HourClock ? 'HH:mm' : 'h:mm A';
  const dateTimeFormat = `${dateFormat} ${timeFormat.replace('mm', 'mm:ss')}`;

  function formatNumber(
    value,
    { decimalCount = MAX_DECIMAL_COUNT, isGrouped = true } = {},
  ) {
    const [integerDigits, fractionDigits] = String(
      Number(value.toFixed(decimalCount)),
    ).split('.');
    const integerText = isGrouped
      ? integerDigits.replace(/\B(?=(\d{3})+$)/g, region.groupingSeparator)
      : integerDigits;
    return fractionDigits === undefined
      ? integerText
      : integerText + region.decimalSeparator + fractionDigits;
  }

  const formatInteger = value => formatNumber(value, { decimalCount: 0 });
  const formatDuration = seconds => formatWholeSeconds(Math.round(seconds));
  const formatDate = time => moment(time).format(dateFormat);
  const formatTime = time => moment(time).format(timeFormat);

  const formatByteCount = bytes =>
    `${formatInteger(bytes)} ${bytes === 1 ? 'byte' : 'bytes'}`;

  function formatSize(bytes) {
    if (sizeUnit === 'bytes' || bytes < 1000) {
      return formatByteCount(bytes);
    }
    let unitIndex = 0;
    let amount = bytes / 1000;
    while (Math.round(amount) >= 1000 && unitIndex < SIZE_UNITS.length - 1) {
      unitIndex += 1;
      amount /= 1000;
    }
    const decimalCount = amount < 100 ? 1 : 0;
    return `${formatNumber(amount, { decimalCount })} ${SIZE_UNITS[unitIndex]}`;
  }

  function formatExactDuration(seconds) {
    const milliseconds = Math.round(seconds * 1000);
    const fractionText = formatNumber((milliseconds % 1000) / 1000).slice(1);
    return formatWholeSeconds(Math.floor(milliseconds / 1000)) + fractionText;
  }

  function formatDateInput(value, column) {
    if (column.format === 'wallClock') {
      const text = toWallClockMoment(value).format(dateTimeFormat);
      return `${text} ${getRecordedOffset(value)}`.trimEnd();
    }
    const time = moment(value);
    return time.format(
      isRepeatedLocalTime(time) ? `${dateTimeFormat} Z` : dateTimeFormat,
    );
  }

  /** Returns the text of a table cell. */
  function formatCell(value, column) {
    if (value === null || column.type === 'text') {
      return value ?? '';
    }
    switch (column.format ?? column.type) {
      case 'wallClock':
        return toWallClockMoment(value).format(dateFormat);
      case 'date':
        return formatDate(value);
      case 'bytes':
        return formatSize(value);
      case 'duration':
        return formatDuration(value);
      default:
        return formatNumber(value, {
          isGrouped: column.format !== 'ungrouped',
        });
    }
  }

  /** Returns the text of a row editor field, which parseCellInput reads back. Times are exact to the second. */
  function formatInput(value, column) {
    if (value === null || column.type === 'text') {
      return value ?? '';
    }
    switch (column.format ?? column.type) {
      case 'wallClock':
      case 'date':
        return formatDateInput(value, column);
      case 'bytes':
        return formatByteCount(value);
      case 'duration':
        return formatExactDuration(value);
      default:
        return formatNumber(value, { isGrouped: column.isReadOnly });
    }
  }

  return {
    formatCell,
    formatInput,
    formatInteger,
    formatSize,
    formatDuration,
    formatDate,
    formatTime,
  };
}
