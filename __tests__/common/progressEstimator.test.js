import { createProgressEstimator } from '../../src/common/progressEstimator';

const createUpdate = (completedCount, phase = 'reading') => ({
  phase,
  completedCount,
  totalCount: 100,
});

test.each([
  [{ phase: 'listing', completedCount: 5, totalCount: 10 }, null],
  [{ phase: 'reading', completedCount: 1, totalCount: 4 }, 0.25],
  [{ phase: 'reading', completedCount: 0, totalCount: 0 }, 0],
  [{ ...createUpdate(1, 'hashing'), completedBytes: 9, totalBytes: 10 }, 0.9],
  [{ ...createUpdate(1, 'hashing'), completedBytes: 12, totalBytes: 10 }, 1],
  [{ ...createUpdate(50, 'hashing'), completedBytes: 0, totalBytes: 0 }, 0.5],
  [{ phase: 'saving' }, 1],
])('%j has fraction %p', (update, expectedFraction) => {
  expect(createProgressEstimator()(update, 0)).toEqual({
    ...update,
    fraction: expectedFraction,
    remainingSeconds: null,
  });
});

test('extrapolates from the progress made since the phase began', () => {
  const estimateProgress = createProgressEstimator();
  estimateProgress(createUpdate(50), 1000);

  expect(estimateProgress(createUpdate(60), 3000).remainingSeconds).toBeCloseTo(
    8,
  );
});

test.each([
  ['the sample is shorter than 1.5 s', createUpdate(50), 1499],
  ['nothing has progressed', createUpdate(0), 60000],
  ['a new phase begins', createUpdate(50, 'hashing'), 60000],
])('gives no estimate when %s', (_, update, now) => {
  const estimateProgress = createProgressEstimator();
  estimateProgress(createUpdate(0), 0);

  expect(estimateProgress(update, now).remainingSeconds).toBeNull();
});
