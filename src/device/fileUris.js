const FILE_SCHEME = 'file://';

export const encodePath = path =>
  path.split('/').map(encodeURIComponent).join('/');

export const getFileUri = path => FILE_SCHEME + encodePath(path);

export const isFileUri = uri => uri.startsWith(FILE_SCHEME);

/** Returns the path of a `file:` URI, without a directory's trailing slash. */
export const getFilePath = uri =>
  decodeURIComponent(uri.slice(FILE_SCHEME.length)).replace(/\/$/, '');

export const getBaseName = path => path.slice(path.lastIndexOf('/') + 1);

export const getParentPath = path => path.slice(0, path.lastIndexOf('/'));
