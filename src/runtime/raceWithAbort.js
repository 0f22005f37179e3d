import { createCancellationError } from './errors';

/**
 * Settles like `promise`, but rejects with CANCELLED as soon as `signal` is
 * aborted. A call into a cloud or network provider can block for minutes.
 */
export function raceWithAbort(promise, signal) {
  if (signal === undefined) {
    return promise;
  }
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = () => reject(createCancellationError());
    signal.addEventListener('abort', rejectAsCancelled);
    Promise.resolve(promise)
      .then(resolve, reject)
      .then(() => signal.removeEventListener('abort', rejectAsCancelled));
    if (signal.aborted) {
      rejectAsCancelled();
    }
  });
}
