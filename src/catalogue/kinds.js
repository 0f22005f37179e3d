import mime from 'mime';

/** The text of the Kind column for each `entry.kind`. */
export const KIND_LABELS = Object.freeze({
  directory: 'Folder',
  image: 'Images',
  video: 'Video',
  audio: 'Audio',
  pdf: 'PDF',
  document: 'Documents',
  other: 'Other',
});

export const FILE_KINDS = [
  'image',
  'video',
  'audio',
  'pdf',
  'document',
  'other',
];

/** Extensions that the `mime` table lacks, or gives to a rarer format. */
// prettier-ignore
const EXTENSIONS_BY_KIND = {
  image: [
    '3fr', 'ai', 'arw', 'cr2', 'cr3', 'crw', 'dcr', 'eps', 'erf', 'fff', 'gpr', 'hdr', 'hif',
    'icns', 'iiq', 'insp', 'j2k', 'k25', 'kdc', 'mef', 'mos', 'mpo', 'mrw', 'nef', 'nrw',
    'orf', 'pef', 'psb', 'raf', 'raw', 'rw2', 'rwl', 'sr2', 'srf', 'srw', 'x3f', 'xcf',
  ],
  video: [
    'braw', 'divx', 'dv', 'insv', 'lrv', 'mts', 'mxf', 'ogm', 'r3d', 'rm', 'rmvb', 'tod', 'ts',
    'wtv',
  ],
  audio: [
    '3ga', 'aa', 'aax', 'ac3', 'alac', 'ape', 'awb', 'bwf', 'dff', 'dsf', 'eac3', 'ec3', 'm4a',
    'm4b', 'm4p', 'm4r', 'mpc', 'tak', 'tta', 'w64', 'wv',
  ],
  document: [
    'adoc', 'azw3', 'djv', 'djvu', 'fb2', 'fodg', 'fodp', 'fods', 'fodt', 'hwp', 'hwpx', 'mpp',
    'rst', 'rtfd',
  ],
  // Playlists have audio MIME types but hold no sound.
  other: ['m3u', 'm3u8', 'pls'],
};

const KINDS_BY_EXTENSION = new Map(
  Object.entries(EXTENSIONS_BY_KIND).flatMap(([kind, extensions]) =>
    extensions.map(extension => [extension, kind]),
  ),
);

/** Prefixes of the `application/` subtypes of office documents and e-books. */
// prettier-ignore
const DOCUMENT_SUBTYPE_PREFIXES = [
  'epub+zip', 'msword', 'onenote', 'oxps', 'rtf', 'vnd.amazon.ebook', 'vnd.apple.keynote',
  'vnd.apple.numbers', 'vnd.apple.pages', 'vnd.comicbook', 'vnd.google-apps.document',
  'vnd.google-apps.presentation', 'vnd.google-apps.spreadsheet', 'vnd.ms-excel',
  'vnd.ms-htmlhelp', 'vnd.ms-outlook', 'vnd.ms-powerpoint', 'vnd.ms-project', 'vnd.ms-visio',
  'vnd.ms-word', 'vnd.ms-works', 'vnd.ms-xpsdocument', 'vnd.oasis.opendocument',
  'vnd.openxmlformats-officedocument', 'vnd.stardivision', 'vnd.sun.xml', 'vnd.visio',
  'vnd.wordperfect', 'x-abiword', 'x-cbr', 'x-iwork', 'x-latex', 'x-mobipocket-ebook',
  'x-mspublisher', 'x-tex', 'xhtml+xml',
];

function getMimeTypeKind(mimeType) {
  const [type, subtype = ''] = mimeType.toLowerCase().split(/[/; ]/);
  if (type === 'image' || type === 'video' || type === 'audio') {
    return type;
  }
  if (subtype === 'pdf' || subtype === 'x-pdf') {
    return 'pdf';
  }
  const isDocument =
    type === 'text' ||
    type === 'message' ||
    DOCUMENT_SUBTYPE_PREFIXES.some(prefix => subtype.startsWith(prefix));
  return isDocument ? 'document' : 'other';
}

/** A scan asks about the same few MIME types and extensions for every file. */
function memoize(computeKind) {
  const kindsByText = new Map();
  return text => {
    if (!kindsByText.has(text)) {
      kindsByText.set(text, computeKind(text));
    }
    return kindsByText.get(text);
  };
}

const getCachedMimeTypeKind = memoize(getMimeTypeKind);
const getCachedExtensionKind = memoize(extension =>
  getMimeTypeKind(mime.getType(extension) ?? ''),
);

/**
 * Returns one of FILE_KINDS. A `mimeType` that is null or names no kind, such
 * as application/octet-stream or application/zip, falls back to the extension.
 * Platforms derive `mimeType` from tables with the same faults as `mime`'s, so
 * EXTENSIONS_BY_KIND overrides both.
 */
export function getFileKind(name, mimeType) {
  const dotIndex = name.lastIndexOf('.');
  const extension =
    dotIndex === -1 ? '' : name.slice(dotIndex + 1).toLowerCase();
  if (KINDS_BY_EXTENSION.has(extension)) {
    return KINDS_BY_EXTENSION.get(extension);
  }
  const kind = getCachedMimeTypeKind(mimeType ?? '');
  return kind === 'other' ? getCachedExtensionKind(extension) : kind;
}

/** Returns the kind that typed text names, in any letter case, singular or plural, or null. */
export function findKindByLabel(text) {
  const toSingular = label => label.trim().toLowerCase().replace(/s$/, '');
  return (
    Object.keys(KIND_LABELS).find(
      kind => toSingular(KIND_LABELS[kind]) === toSingular(text),
    ) ?? null
  );
}
