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

export function getFileKind(name, mimeType) {
  const type = mimeType ?? mime.getType(name) ?? '';
  const [topLevelType] = type.split('/');
  if (['image', 'video', 'audio'].includes(topLevelType)) {
    return topLevelType;
  }
  if (type === 'application/pdf') {
    return 'pdf';
  }
  return topLevelType === 'text' || type.includes('document')
    ? 'document'
    : 'other';
}
