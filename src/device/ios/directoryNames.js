// The roots that the Files app shows have internal names on disk.
import { formatLabel } from '../documentPicker';
import { getBaseName } from '../fileUris';

const ROOTS = [
  { pattern: /\/File Provider Storage$/, name: 'On this device' },
  { pattern: /\/com~apple~CloudDocs$/, name: 'iCloud Drive' },
  { pattern: /\.userfsd\/[\dA-F-]{36}$/, name: 'External drive' },
];

/** Captures the path below On My iPhone, iCloud Drive or an external drive. */
const RELATIVE_PATH_PATTERN =
  /\/(?:File Provider Storage|com~apple~CloudDocs|com\.apple\.filesystems\.userfsd\/[^/]+)\/(.+)$/;

export function getDirectoryName(path) {
  const root = ROOTS.find(({ pattern }) => pattern.test(path));
  return root?.name ?? getBaseName(path);
}

export function getDirectoryLabel(path) {
  const relativePath = RELATIVE_PATH_PATTERN.exec(path)?.[1];
  return relativePath ? formatLabel(relativePath) : getDirectoryName(path);
}
