import { createThumbnailLoader } from '../../src/common/thumbnailLoader';
import { yieldToEventLoop } from '../../src/runtime/timeSlicer';

const CATALOGUE_ID = 'catalogue';

const createEntry = (key, patch) => ({
  key,
  uri: key,
  kind: 'image',
  sizeBytes: 1,
  modifiedAt: 0,
  ...patch,
});

/** Returns a loader whose generator settles each call only through `settleCall`. */
function createSubject() {
  const calls = [];
  const loader = createThumbnailLoader({
    thumbnailGenerator: {
      findThumbnail: async () => null,
      createThumbnail: ({ uri }) =>
        new Promise((resolve, reject) => calls.push({ uri, resolve, reject })),
    },
  });
  return {
    loader,
    request: (key, listener = () => {}) =>
      loader.requestThumbnail(CATALOGUE_ID, createEntry(key), listener),
    getCachedUri: (key, patch) =>
      loader.getCachedUri(CATALOGUE_ID, createEntry(key, patch)),
    async getStartedKeys() {
      await yieldToEventLoop();
      return calls.map(call => call.uri);
    },
    async settleCall(key, error) {
      await yieldToEventLoop();
      const { resolve, reject } = calls.findLast(call => call.uri === key);
      if (error) {
        reject(error);
      } else {
        resolve({ uri: `thumbnail:${key}` });
      }
      await yieldToEventLoop();
    },
  };
}

test('runs three requests at a time, in request order', async () => {
  const { request, getStartedKeys, settleCall } = createSubject();
  [...'abcde'].forEach(key => request(key));
  expect(await getStartedKeys()).toEqual([...'abc']);

  await settleCall('b');

  expect(await getStartedKeys()).toEqual([...'abcd']);
});

test('serves two requests for one entry with one call', async () => {
  const { request, getStartedKeys, settleCall } = createSubject();
  const listeners = [jest.fn(), jest.fn()];
  listeners.forEach(listener => request('a', listener));

  await settleCall('a');

  expect(await getStartedKeys()).toEqual(['a']);
  expect(listeners.map(listener => listener.mock.calls)).toEqual([
    [['thumbnail:a']],
    [['thumbnail:a']],
  ]);
});

test('never starts a request that is cancelled in the queue', async () => {
  const { request, getStartedKeys, settleCall } = createSubject();
  const cancelFunctions = [...'abcde'].map(key => request(key));
  cancelFunctions[3]();

  await settleCall('a');

  expect(await getStartedKeys()).toEqual([...'abce']);
});

test('keeps a queued request while another listener remains', async () => {
  const { request, getStartedKeys, settleCall } = createSubject();
  [...'abcd'].forEach(key => request(key));
  const cancelRequest = request('d');
  cancelRequest();

  await settleCall('a');

  expect(await getStartedKeys()).toContain('d');
});

test('caches the result of a cancelled call without notifying', async () => {
  const { request, getCachedUri, settleCall } = createSubject();
  const listener = jest.fn();
  const cancelRequest = request('a', listener);
  cancelRequest();

  await settleCall('a');

  expect(listener).not.toHaveBeenCalled();
  expect(getCachedUri('a')).toBe('thumbnail:a');
});

test('continues the queue after a failure, and caches nothing for it', async () => {
  const { request, getCachedUri, getStartedKeys, settleCall } = createSubject();
  [...'abcd'].forEach(key => request(key));

  await settleCall('a', new Error('decode failed'));

  expect(getCachedUri('a')).toBeNull();
  expect(await getStartedKeys()).toContain('d');
});

test('misses the cache for a modified file or another catalogue', async () => {
  const { loader, request, getCachedUri, settleCall } = createSubject();
  request('a');
  await settleCall('a');

  expect(getCachedUri('a', { modifiedAt: 1 })).toBeNull();
  expect(loader.getCachedUri('other', createEntry('a'))).toBeNull();
});

test('evictUri removes a cached URI', async () => {
  const { loader, request, getCachedUri, settleCall } = createSubject();
  request('a');
  await settleCall('a');

  loader.evictUri(CATALOGUE_ID, createEntry('a'));

  expect(getCachedUri('a')).toBeNull();
});

test('caches only the newest 500 URIs', async () => {
  const loader = createThumbnailLoader({
    thumbnailGenerator: { findThumbnail: async ({ name }) => name },
  });
  const entries = Array.from({ length: 502 }, (_, index) => createEntry(index));

  for (const entry of entries) {
    await new Promise(resolve =>
      loader.requestThumbnail(CATALOGUE_ID, entry, resolve),
    );
  }

  expect(
    entries.filter(entry => loader.getCachedUri(CATALOGUE_ID, entry) === null),
  ).toEqual(entries.slice(0, 2));
});
