import {
  createError,
  ErrorCode,
  isCancellation,
  throwIfAborted,
} from '../../src/runtime/errors';

test('an error carries its code and cause', () => {
  const cause = new Error('ENOSPC');
  const error = createError(ErrorCode.DISK_FULL, 'write failed', cause);
  expect(error).toBeInstanceOf(Error);
  expect(error).toMatchObject({ code: 'diskFull', cause });
});

test.each([
  [createError(ErrorCode.CANCELLED, 'aborted'), true],
  [createError(ErrorCode.IO_FAILED, 'failed'), false],
  [undefined, false],
])('isCancellation(%s) is %s', (error, expected) => {
  expect(isCancellation(error)).toBe(expected);
});

test('throwIfAborted throws only after an abort', () => {
  const controller = new AbortController();
  expect(() => throwIfAborted(controller.signal)).not.toThrow();
  controller.abort();
  expect(() => throwIfAborted(controller.signal)).toThrow('aborted');
});
