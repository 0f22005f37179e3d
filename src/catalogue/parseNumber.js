import { InputError } from './inputErrors';

// The parsers take text from normalizeInput and return `{ value }` or `{ errorCode }`.

/** "1,234" is a thousand in one country and a fraction in the next. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
/** Groups of three, or of two before the last as in India, with one separator throughout. */
const GROUPED_DIGITS_PATTERN = /^[1-9]\d{0,2}([., '])(?:\d{2,3}\1)*\d{3}$/;
const QUANTITY_PATTERN = /^([+-]?) ?([\d.,' ]*[\d.,]) ?(.*)$/;

const CLOCK_DURATION_PATTERN = /^(?:(\d+):)?(\d+):([0-5]\d(?:[.,]\d+)?)$/;
const UNIT_DURATION_PATTERN =
  /^(?:([\d.,]+) ?h(?:(?:ou)?rs?)? ?)?(?:([\d.,]+) ?m(?:in(?:ute)?s?)? ?)?(?:([\d.,]+) ?s(?:ec(?:ond)?s?)?)?$/;
/** "3.25" is either seconds or a mistyped "3:25". */
const AMBIGUOUS_DURATION_PATTERN = /^[1-9]\d?[.,][0-5]\d$/;

const COORDINATE_PATTERN =
  /^([nsew+-]?) ?(\d+(?:[.,]\d*)?) ?(?:° ?(?:([0-5]?\d(?:[.,]\d+)?) ?' ?(?:([0-5]?\d(?:[.,]\d+)?) ?(?:"|'') ?)?)?)?([nsew]?)$/;

const parseUngroupedNumber = text => Number(text.replace(',', '.'));

/** Returns the value of `text` if `decimalMark` is its decimal mark, or null if it cannot be. */
function readWithDecimalMark(text, decimalMark) {
  const [integerText, fractionText = '', extraText] = text.split(decimalMark);
  const isValid =
    extraText === undefined &&
    /\d/.test(text) &&
    /^\d*$/.test(fractionText) &&
    (/^\d*$/.test(integerText) || GROUPED_DIGITS_PATTERN.test(integerText));
  return isValid
    ? Number(`${integerText.replace(/\D/g, '')}.${fractionText}`)
    : null;
}

/** Accepts either decimal mark where only one reading exists. Where two exist, only `region` may decide. */
function parseUnsignedNumber(text, { region, isInteger, invalidCode }) {
  const separator = AMBIGUOUS_NUMBER_PATTERN.exec(text)?.[1];
  if (separator === undefined) {
    const value =
      readWithDecimalMark(text, '.') ?? readWithDecimalMark(text, ',');
    return value === null ? { errorCode: invalidCode } : { value };
  }
  if (separator === region.groupingSeparator) {
    return { value: Number(text.replace(separator, '')) };
  }
  return separator === region.decimalSeparator && !isInteger
    ? { value: parseUngroupedNumber(text) }
    : { errorCode: InputError.AMBIGUOUS_NUMBER };
}

/** Parses a number with an optional unit. `unitFactors` maps each accepted unit to its multiplier. */
export function parseQuantity(
  text,
  { region, isInteger, unitFactors = {}, invalidCode },
) {
  const [, sign, digits, unit] = QUANTITY_PATTERN.exec(text) ?? [];
  const factor = unit === '' ? 1 : unitFactors[unit];
  if (typeof factor !== 'number') {
    return { errorCode: invalidCode };
  }
  const requiresWholeAmount = isInteger && factor === 1;
  const result = parseUnsignedNumber(digits, {
    region,
    isInteger: requiresWholeAmount,
    invalidCode,
  });
  if (result.errorCode) {
    return result;
  }
  if (requiresWholeAmount && result.value % 1 > 0) {
    return { errorCode: invalidCode };
  }
  return { value: (sign === '-' ? -1 : 1) * result.value * factor };
}

/** Parses "3:25", "1:02:03.5", "3 min 25 s" or a number of seconds. */
export function parseDuration(text, region) {
  const invalidCode = InputError.INVALID_DURATION;
  const clockMatch = CLOCK_DURATION_PATTERN.exec(text);
  if (clockMatch) {
    const [, hours, minutes, seconds] = clockMatch;
    const totalMinutes = Number(hours ?? 0) * 60 + Number(minutes);
    return hours !== undefined && Number(minutes) >= 60
      ? { errorCode: invalidCode }
      : { value: totalMinutes * 60 + parseUngroupedNumber(seconds) };
  }
  const unitMatch = UNIT_DURATION_PATTERN.exec(text);
  if (unitMatch) {
    const parts = unitMatch
      .slice(1)
      .map((digits = '0') =>
        parseUnsignedNumber(digits, { region, invalidCode }),
      );
    return (
      parts.find(part => part.errorCode) ?? {
        value: parts.reduce((total, part) => total * 60 + part.value, 0),
      }
    );
  }
  return AMBIGUOUS_DURATION_PATTERN.test(text)
    ? { errorCode: invalidCode }
    : parseQuantity(text, { region, invalidCode });
}

/**
 * Parses "-33.86", "33.86° S" or "33°51'36" S". `hemispheres` holds the letter
 * of the positive hemisphere, then that of the negative one.
 */
export function parseCoordinate(text, hemispheres) {
  const [, prefix, degrees, minutes = '0', seconds = '0', suffix] =
    COORDINATE_PATTERN.exec(text) ?? [];
  const direction = prefix + suffix;
  const isNegative = direction === '-' || direction === hemispheres[1];
  if (!isNegative && !['', '+', hemispheres[0]].includes(direction)) {
    return { errorCode: InputError.INVALID_NUMBER };
  }
  const value =
    parseUngroupedNumber(degrees) +
    parseUngroupedNumber(minutes) / 60 +
    parseUngroupedNumber(seconds) / 3600;
  return { value: isNegative ? -value : value };
}
