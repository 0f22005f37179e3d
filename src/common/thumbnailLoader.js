import { getThumbnailName, loadThumbnail } from '../catalogue/thumbnails';

const MAX_PENDING_COUNT = 3;
const MAX_CACHED_COUNT = 500;

const getCacheKey = (catalogueId, entry) =>
  `${catalogueId}/${getThumbnailName(entry)}`;

/** A bounded queue and URI cache for the thumbnails of mounted rows. */
export function createThumbnailLoader(services) {
  const urisByCacheKey = new Map();
  const listenersByCacheKey = new Map();
  const queuedRequests = new Map();
  let pendingCount = 0;

  function cacheUri(cacheKey, uri) {
    urisByCacheKey.set(cacheKey, uri);
    if (urisByCacheKey.size > MAX_CACHED_COUNT) {
      urisByCacheKey.delete(urisByCacheKey.keys().next().value);
    }
  }

  async function processQueue() {
    if (pendingCount >= MAX_PENDING_COUNT || queuedRequests.size === 0) {
      return;
    }
    const [cacheKey, { catalogueId, entry }] = queuedRequests
      .entries()
      .next().value;
    queuedRequests.delete(cacheKey);
    pendingCount += 1;
    // A file without a thumbnail keeps its kind icon; the scan reports unreadable files.
    const uri = await loadThumbnail(services, catalogueId, entry).catch(
      () => null,
    );
    if (uri !== null) {
      cacheUri(cacheKey, uri);
      listenersByCacheKey.get(cacheKey).forEach(listener => listener(uri));
    }
    listenersByCacheKey.delete(cacheKey);
    pendingCount -= 1;
    processQueue();
  }

  return {
    getCachedUri: (catalogueId, entry) =>
      urisByCacheKey.get(getCacheKey(catalogueId, entry)) ?? null,

    /** For a cached URI whose file the system has since purged. */
    evictUri: (catalogueId, entry) =>
      urisByCacheKey.delete(getCacheKey(catalogueId, entry)),

    /** Calls `listener(uri)` once the thumbnail exists. Returns a function that cancels the request. */
    requestThumbnail(catalogueId, entry, listener) {
      const cacheKey = getCacheKey(catalogueId, entry);
      if (!listenersByCacheKey.has(cacheKey)) {
        listenersByCacheKey.set(cacheKey, new Set());
        queuedRequests.set(cacheKey, { catalogueId, entry });
      }
      const listeners = listenersByCacheKey.get(cacheKey).add(listener);
      processQueue();
      return () => {
        const isLastListener =
          listeners.delete(listener) && listeners.size === 0;
        const isCurrent = listenersByCacheKey.get(cacheKey) === listeners;
        if (isLastListener && isCurrent && queuedRequests.delete(cacheKey)) {
          listenersByCacheKey.delete(cacheKey);
        }
      };
    },
  };
}
