export const VERIFICATION_STATUSES = [
  'identical',
  'changed',
  'moved',
  'missing',
  'new',
  'unchecked',
];

/** Why a result is 'changed' or 'unchecked'. The reason of any other status is null. */
export const VerificationReason = Object.freeze({
  /** Changed: the sizes differ, so the copy was not hashed. */
  SIZE_DIFFERS: 'sizeDiffers',
  /** Changed: the SHA-256 hashes differ. */
  CONTENT_DIFFERS: 'contentDiffers',

  /** The file in the copy, or a directory around it, could not be read. */
  COPY_UNREADABLE: 'copyUnreadable',
  /** The catalogue has no hash and its original, or a directory around it, could not be read. */
  SOURCE_UNREADABLE: 'sourceUnreadable',
  /** The catalogue has no hash and its original has changed size or date since the scan. */
  SOURCE_CHANGED: 'sourceChanged',
  /** The catalogue has no hash and is being checked against its own source. */
  NO_STORED_HASH: 'noStoredHash',
  /** Without photo access, Android alters the bytes of a photo or video as they are read. */
  MEDIA_ACCESS_REFUSED: 'mediaAccessRefused',
  /** Links are never followed. */
  SYMBOLIC_LINK: 'symbolicLink',
  /** The file may have moved, but a possible match of the same size has no hash. */
  UNDECIDED: 'undecided',
  /** The file is only in the copy, but the catalogue is partial. */
  PARTIAL_LIST: 'partialList',
  /** The copy's listing stopped at the entry limit. */
  LIMIT_REACHED: 'limitReached',
  CANCELLED: 'cancelled',
});
