import { ErrorCode } from '../../src/runtime/errors';
import { createTimeSlicer } from '../../src/runtime/timeSlicer';

let currentTime;

beforeEach(() => {
  currentTime = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => currentTime);
});
afterEach(() => jest.restoreAllMocks());

test('a slice expires within 50 ms', () => {
  const timeSlicer = createTimeSlicer();
  expect(timeSlicer.isExpired()).toBe(false);
  currentTime = 49;
  expect(timeSlicer.isExpired()).toBe(true);
});

test('a slice expires when the system clock is set back', () => {
  const timeSlicer = createTimeSlicer();
  currentTime = -3600000;
  expect(timeSlicer.isExpired()).toBe(true);
});

test('yielding lets a timer run and starts a new slice', async () => {
  const timeSlicer = createTimeSlicer();
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);
  currentTime = 49;
  await timeSlicer.yieldControl();
  expect(onTimer).toHaveBeenCalled();
  expect(timeSlicer.isExpired()).toBe(false);
});

test('yielding rejects if the signal was aborted meanwhile', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  await expect(
    createTimeSlicer(controller.signal).yieldControl(),
  ).rejects.toMatchObject({ code: ErrorCode.CANCELLED });
});
