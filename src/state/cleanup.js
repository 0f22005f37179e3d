// Frees what deleted catalogues held. A deletion stays in the index as
// `{ id, uris }` until all of it is freed, so the next start finishes it.
import { getSourceUris } from '../scan/sourceAccess';

/** Releases those of `uris` that no catalogue uses. Rejects if that cannot be determined. */
async function releaseUnusedAccess({ services, repository }, uris) {
  if (uris.length === 0) {
    return;
  }
  repository.assertWritable();
  const usedUris = new Set(
    repository.store
      .getState()
      .catalogues.flatMap(({ id }) => getSourceUris(repository.getSource(id))),
  );
  const unusedUris = [...new Set(uris)].filter(uri => !usedUris.has(uri));
  if (unusedUris.length > 0) {
    await services.sourcePicker.releaseAccess(unusedUris);
  }
}

/** An unreleased grant has no effect: the system prunes the oldest ones. */
export function tryReleaseUnusedAccess(context, uris) {
  return releaseUnusedAccess(context, uris).catch(() => {});
}

/** Never rejects: a deletion that fails stays pending. */
export async function completeDeletion(context, { id, uris }) {
  const { services, repository } = context;
  try {
    repository.deleteStorage(id);
    await services.thumbnailGenerator.removeThumbnails(id);
    await releaseUnusedAccess(context, uris);
    repository.writeIndex(
      repository.store.getState().catalogues,
      repository.getPendingDeletions().filter(deletion => deletion.id !== id),
    );
    repository.trimIndex();
  } catch {
    // Retried at the next start.
  }
}

/** Never rejects: whatever remains is removed at the next start. */
export function cleanUpAfterStart(context) {
  return Promise.allSettled([
    context.services.fileSystem.clearOutputFiles(),
    ...context.repository
      .getPendingDeletions()
      .map(deletion => completeDeletion(context, deletion)),
  ]);
}
