import { createTextStream } from './textStream';

const PATH_ESCAPES = { '\\': '\\\\', '\n': '\\n', '\r': '\\r' };

/** Returns the entries that a checksum file holds. */
export function getChecksumEntries(entries) {
  return entries.filter(entry => entry.sha256 !== null);
}

function formatChecksumLine({ sha256, relativePath }) {
  // sha256sum reads standard input for the path "-".
  const path = relativePath === '-' ? './-' : relativePath;
  const escapedPath = path.replace(/[\\\n\r]/g, match => PATH_ESCAPES[match]);
  const escapeMarker = escapedPath === path ? '' : '\\';
  return `${escapeMarker}${sha256}  ${escapedPath}\n`;
}

/** Writes the scanned hashes and paths of `entries` in the format of GNU `sha256sum`. */
export async function writeChecksums(output, entries) {
  const stream = createTextStream(output.writeBytes);
  await output.forEachRow(entries, entry =>
    stream.writeText(formatChecksumLine(entry)),
  );
  stream.end();
}
