import moment from 'moment';
import { InputError } from './inputErrors';

// The patterns match text from normalizeInput: lower case, with single spaces.

const YEAR_FIRST_PATTERN = /^(\d{4})([-/.: ]?)(\d\d?)\2(\d\d?)(?!\d)(.*)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)([-/. ]) ?(\d\d?)\2 ?(\d+)(.*)$/;
const MONTH_NAME_PATTERN =
  /^(\d\d?)(?:st|nd|rd|th|\.)?[-/ ]?(?:of )?([a-z]{3,})[.,]?[-/ ]?(\d+)(.*)$/;
/** The "sep 2, " of "sep 2, 2026", which is swapped to put the day first. */
const LEADING_MONTH_PATTERN =
  /^([a-z]{3,})\.?[-/ ]?(\d\d?)(?:st|nd|rd|th)?(?:, ?|[-/ ])/;
const TIME_PATTERN =
  /^(?:t|,? at |, ?| )(\d\d?)(?:[:.]?(\d\d)(?:[:.]?(\d\d)(?:[.,]\d+)?)?)? ?(?:([ap])\.?m\.?)? ?(?:(z|utc|gmt)|(?:utc|gmt)?([+-])(0\d|1[0-4]):?([0-5]\d)?)?$/;

const MIN_YEAR = 1000;
const INVALID_DATE = { errorCode: InputError.INVALID_DATE };
const AMBIGUOUS_DATE = { errorCode: InputError.AMBIGUOUS_DATE };
const START_OF_DAY = { hour: 0, minute: 0, second: 0, offset: '' };

/** Returns the month from 1 to 12 that `name` spells or abbreviates, or 0. */
function findMonth(name) {
  const isMatch = monthName => monthName.toLowerCase().startsWith(name);
  return moment.months().findIndex(isMatch) + 1;
}

/** Returns `{ day, month }`, or null when both orders give a date and `dateFormat` does not decide. */
function resolveDayAndMonth(first, separator, second, dateFormat) {
  if (dateFormat.startsWith('MM/') && separator !== '.') {
    return { day: second, month: first };
  }
  // Dates with points start with the day, but a month-first user may not know that.
  const isDayFirst =
    dateFormat.startsWith('DD') ||
    (separator === '.' && !dateFormat.startsWith('M'));
  if (isDayFirst || first > 12 || first === second) {
    return { day: first, month: second };
  }
  return second > 12 ? { day: second, month: first } : null;
}

/** Returns `{ yearText, month, day, timeText }` or `{ errorCode }`. */
function splitDate(text, dateFormat) {
  let match = YEAR_FIRST_PATTERN.exec(text);
  if (match) {
    const [, yearText, separator, month, day, timeText] = match;
    return separator === '' && (month + day).length < 4
      ? INVALID_DATE
      : { yearText, month: Number(month), day: Number(day), timeText };
  }
  match = YEAR_LAST_PATTERN.exec(text);
  if (match) {
    const [, first, separator, second, yearText, timeText] = match;
    const dayAndMonth = resolveDayAndMonth(
      Number(first),
      separator,
      Number(second),
      dateFormat,
    );
    return dayAndMonth
      ? { yearText, ...dayAndMonth, timeText }
      : AMBIGUOUS_DATE;
  }
  match = MONTH_NAME_PATTERN.exec(
    text.replace(LEADING_MONTH_PATTERN, '$2 $1 '),
  );
  if (!match) {
    return INVALID_DATE;
  }
  const [, day, monthName, yearText, timeText] = match;
  return { yearText, month: findMonth(monthName), day: Number(day), timeText };
}

/** Returns `{ hour, minute, second, offset }` or null. `offset` is '' or has the form "+01:00". */
function parseTimeOfDay(timeText) {
  const match = TIME_PATTERN.exec(timeText);
  if (!match) {
    return null;
  }
  const [, hourText, minute, second = 0, meridiem, utcName] = match;
  const [offsetSign, offsetHours, offsetMinutes = '00'] = match.slice(6);
  const hour = Number(hourText);
  const isHourValid = meridiem
    ? hour >= 1 && hour <= 12
    : hour <= 23 && minute !== undefined;
  if (!isHourValid) {
    return null;
  }
  const offset = offsetSign
    ? `${offsetSign}${offsetHours}:${offsetMinutes}`
    : '';
  return {
    hour: meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour,
    minute: Number(minute ?? 0),
    second: Number(second),
    offset: utcName ? '+00:00' : offset,
  };
}

/**
 * Parses a date with an optional time and offset. The value is an ISO 8601
 * string if `isWallClock`, and otherwise epoch milliseconds, where a time
 * without an offset is local.
 */
export function parseDate(text, { dateFormat, isWallClock }) {
  const date = splitDate(text, dateFormat);
  if (date.errorCode) {
    return date;
  }
  const { yearText, month, day, timeText } = date;
  const time = timeText === '' ? START_OF_DAY : parseTimeOfDay(timeText);
  if (time === null) {
    return INVALID_DATE;
  }
  if (yearText.length !== 4) {
    return yearText.length === 2 ? AMBIGUOUS_DATE : INVALID_DATE;
  }
  const { hour, minute, second, offset } = time;
  const year = Number(yearText);
  const wallClock = moment.utc([year, month - 1, day, hour, minute, second]);
  if (!wallClock.isValid()) {
    return INVALID_DATE;
  }
  if (year < MIN_YEAR) {
    return { errorCode: InputError.OUT_OF_RANGE };
  }

  const isoText = wallClock.format('YYYY-MM-DDTHH:mm:ss') + offset;
  if (isWallClock) {
    return { value: isoText };
  }
  const instant = moment(isoText);
  // moment moves a local time that the clocks skipped forward without failing.
  const comparedFormat = timeText === '' ? 'YYYYMMDD' : 'YYYYMMDDHHmm';
  const isSkippedTime =
    offset === '' &&
    instant.format(comparedFormat) !== wallClock.format(comparedFormat);
  return isSkippedTime ? INVALID_DATE : { value: instant.valueOf() };
}
