import { forEachConcurrently } from '../../src/runtime/concurrency';
import { ErrorCode } from '../../src/runtime/errors';
import { yieldToEventLoop } from '../../src/runtime/timeSlicer';

const ITEMS = ['a', 'b', 'c', 'd', 'e'];

test('passes each item with its index', async () => {
  const processItem = jest.fn();
  await forEachConcurrently(ITEMS, { concurrency: 2 }, processItem);
  expect(processItem.mock.calls).toEqual(
    ITEMS.map((item, index) => [item, index]),
  );
});

test('keeps exactly `concurrency` calls pending', async () => {
  let pendingCount = 0;
  let maxPendingCount = 0;
  await forEachConcurrently(ITEMS, { concurrency: 3 }, async () => {
    maxPendingCount = Math.max(maxPendingCount, ++pendingCount);
    await yieldToEventLoop();
    pendingCount -= 1;
  });
  expect(maxPendingCount).toBe(3);
});

test('after a rejection, completes the pending calls and starts no other', async () => {
  const completedItems = [];
  const result = forEachConcurrently(ITEMS, { concurrency: 2 }, async item => {
    if (item === 'a') {
      throw new Error('item a failed');
    }
    await yieldToEventLoop();
    completedItems.push(item);
  });
  await expect(result).rejects.toThrow('item a failed');
  expect(completedItems).toEqual(['b']);
});

test('starts no call after an abort', async () => {
  const controller = new AbortController();
  const processItem = jest.fn(() => controller.abort());
  const options = { concurrency: 1, signal: controller.signal };
  await expect(
    forEachConcurrently(ITEMS, options, processItem),
  ).rejects.toMatchObject({ code: ErrorCode.CANCELLED });
  expect(processItem).toHaveBeenCalledTimes(1);
});
