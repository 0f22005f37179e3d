// Some providers replace an undownloaded file `name` with a stub `.name.icloud`.
import { createError, ErrorCode } from '../../runtime/errors';
import { hasPath } from '../appFiles';
import { getBaseName, getParentPath } from '../fileUris';

const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

/** Lists a stub as the file it stands for. The stub's size is not the file's. */
export function replacePlaceholder(stat) {
  const match = stat.type === 'file' && PLACEHOLDER_PATTERN.exec(stat.name);
  return match ? { ...stat, name: match[1], sizeBytes: null } : stat;
}

/** Calls `operation(path)`, and reports a missing file that has a stub as NOT_DOWNLOADED. */
export async function accessCloudPath(path, operation) {
  try {
    return await operation(path);
  } catch (error) {
    const stubPath = `${getParentPath(path)}/.${getBaseName(path)}.icloud`;
    if (error.code === ErrorCode.NOT_FOUND && (await hasPath(stubPath))) {
      throw createError(
        ErrorCode.NOT_DOWNLOADED,
        `path ${path} is not downloaded`,
        error,
      );
    }
    throw error;
  }
}
