import { ErrorCode } from '../../runtime/errors';

const ERROR_MESSAGES = {
  [ErrorCode.NOT_FOUND]: 'The file or folder is no longer there.',
  [ErrorCode.ACCESS_DENIED]:
    'FileTally is not allowed to use that file or folder. Pick it again, or pick another.',
  [ErrorCode.NOT_DOWNLOADED]:
    'The file is in the cloud. Download it to this device, then try again.',
  [ErrorCode.IO_FAILED]: 'The storage could not be read or written. Try again.',
  [ErrorCode.DISK_FULL]:
    'This device is out of space. Free some up, then try again.',
  [ErrorCode.NO_VIEWER]:
    'No app on this device can open this file. You can share it instead.',
  [ErrorCode.LIMIT_EXCEEDED]:
    'That is more than one list can hold. Pick fewer files.',
  [ErrorCode.DATA_CORRUPT]:
    'The saved data is damaged. It has been left as it is, and your files are not affected.',
  [ErrorCode.UNSUPPORTED_VERSION]:
    'This was saved by a newer FileTally. Update the app to open it.',
};

const WARNING_REASONS = {
  [ErrorCode.NOT_FOUND]: 'It was gone when the scan reached it.',
  [ErrorCode.ACCESS_DENIED]: 'FileTally was not allowed to open it.',
  [ErrorCode.IO_FAILED]: 'The storage reported an error.',
  [ErrorCode.NOT_DOWNLOADED]: 'It is in the cloud, not on this device.',
};

export function getErrorMessage(errorCode) {
  return ERROR_MESSAGES[errorCode] ?? 'Something went wrong. Try again.';
}

export function getWarningReason({ errorCode, isDirectory }) {
  const summary = `This ${isDirectory ? 'folder' : 'file'} could not be read.`;
  return [summary, WARNING_REASONS[errorCode]].filter(Boolean).join(' ');
}
