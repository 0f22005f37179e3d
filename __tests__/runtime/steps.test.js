import { ErrorCode } from '../../src/runtime/errors';
import {
  groupInSteps,
  mapInSteps,
  runSteps,
  runStepsInTimeSlices,
} from '../../src/runtime/steps';

const NUMBERS = Array.from({ length: 1001 }, (_, index) => index);
const doubleNumber = number => number * 2;

beforeEach(() => {
  // Every time slice expires at once.
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 1000));
});
afterEach(() => jest.restoreAllMocks());

test('a run in time slices visits every item once', async () => {
  expect(await runStepsInTimeSlices(mapInSteps(NUMBERS, doubleNumber))).toEqual(
    NUMBERS.map(doubleNumber),
  );
});

test('a timer can abort a long run', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  await expect(
    runStepsInTimeSlices(mapInSteps(NUMBERS, doubleNumber), controller.signal),
  ).rejects.toMatchObject({ code: ErrorCode.CANCELLED });
});

test('grouping keeps the order and omits null keys', () => {
  const groups = runSteps(
    groupInSteps([3, 2, 0, 1], number => (number === 0 ? null : number % 2)),
  );
  expect([...groups]).toEqual([
    [1, [3, 1]],
    [0, [2]],
  ]);
});
