import moment from 'moment';

const MINUTE_MS = 60 * 1000;

const offsetLabelsByMinutes = new Map();

function getOffsetMinutes(timestamp) {
  return -Math.round(new Date(timestamp).getTimezoneOffset());
}

function formatOffset(timestamp, offsetMinutes) {
  if (!offsetLabelsByMinutes.has(offsetMinutes)) {
    offsetLabelsByMinutes.set(offsetMinutes, moment(timestamp).format('Z'));
  }
  return offsetLabelsByMinutes.get(offsetMinutes);
}

/** Returns the timestamp whose UTC fields equal the local fields of `timestamp`. */
export function getWallClockTime(timestamp) {
  return timestamp + getOffsetMinutes(timestamp) * MINUTE_MS;
}

/** Formats `timestamp` as local ISO 8601, to the second: 2026-09-12T14:03:09+01:00. */
export function formatLocalTimestamp(timestamp) {
  const offsetMinutes = getOffsetMinutes(timestamp);
  const wallClockDate = new Date(timestamp + offsetMinutes * MINUTE_MS);
  return (
    wallClockDate.toISOString().slice(0, -'.000Z'.length) +
    formatOffset(timestamp, offsetMinutes)
  );
}
