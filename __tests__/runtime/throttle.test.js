import { throttleProgress } from '../../src/runtime/throttle';

let currentTime;
let onProgress;
let reportProgress;

beforeEach(() => {
  currentTime = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => currentTime);
  onProgress = jest.fn();
  reportProgress = throttleProgress(onProgress);
  reportProgress({ count: 1 });
});
afterEach(() => jest.restoreAllMocks());

test('passes on one report per interval', () => {
  reportProgress({ count: 2 });
  currentTime = 100;
  reportProgress({ count: 3 });
  expect(onProgress.mock.calls).toEqual([[{ count: 1 }], [{ count: 3 }]]);
});

test('passes on a forced report at once', () => {
  reportProgress({ count: 2 }, true);
  expect(onProgress).toHaveBeenLastCalledWith({ count: 2 });
});
