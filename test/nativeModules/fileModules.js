// The native sides of react-native-file-access and react-native-blob-util.
// Node's ENOENT errors pass through, since the native code has the same name.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { createNativeError, device, paths } from './device';
import { isAndroid, platform } from './platform';

export const fileAccessModule = {
  getConstants: () => ({}),

  stat: async nativePath =>
    platform.createStat(platform.resolvePath(nativePath), nativePath),

  async statDir(nativePath) {
    const directoryPath = platform.resolvePath(nativePath);
    return fs.readdirSync(directoryPath).map(name => {
      const childPath = path.join(directoryPath, name);
      return platform.createStat(
        childPath,
        platform.getChildNativePath(nativePath, childPath),
      );
    });
  },

  async readFileChunk(nativePath, offset, length, encoding) {
    const filePath = platform.resolvePath(nativePath);
    if (device.datalessPaths.has(filePath)) {
      throw createNativeError('EDATALESS');
    }
    const bytes = fs.readFileSync(filePath);
    return bytes.subarray(offset, offset + length).toString(encoding);
  },
};

const activeHashIds = new Set();

export const blobUtilModule = {
  getConstants: () => ({ CacheDir: paths.cache, DocumentDir: paths.documents }),
  addListener() {},
  removeListeners() {},
  // The library checks for these two on import.
  fetchBlob: jest.fn(),
  fetchBlobForm: jest.fn(),

  exists: (filePath, callback) => callback(fs.existsSync(filePath), false),

  async writeFile(filePath, encoding, data, shouldTransform, shouldAppend) {
    if (device.isDiskFull) {
      throw createNativeError(
        'EUNSPECIFIED',
        isAndroid
          ? 'write failed: ENOSPC (No space left on device)'
          : '*** -[NSConcreteFileHandle writeData:]: No space left on device',
      );
    }
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, data, {
      encoding,
      flag: shouldAppend ? 'a' : 'w',
    });
  },

  async mkdir(directoryPath) {
    if (fs.existsSync(directoryPath)) {
      throw createNativeError('EEXIST');
    }
    fs.mkdirSync(directoryPath, { recursive: true });
  },

  unlink(filePath, callback) {
    const hasFailed = isAndroid && !fs.existsSync(filePath);
    fs.rmSync(filePath, { recursive: true, force: true });
    callback(hasFailed ? `Failed to delete '${filePath}'` : null);
  },

  mv(sourcePath, targetPath, callback) {
    if (!isAndroid && fs.existsSync(targetPath)) {
      callback('An item with the same name already exists.');
      return;
    }
    fs.renameSync(sourcePath, targetPath);
    callback(null);
  },

  async hash(nativePath, algorithm, taskId) {
    activeHashIds.add(taskId);
    await device.onHashStart();
    if (!activeHashIds.delete(taskId)) {
      throw createNativeError('ECANCELED');
    }
    const bytes = fs.readFileSync(platform.resolvePath(nativePath));
    return createHash(algorithm).update(bytes).digest('hex');
  },

  cancelHash(taskId) {
    activeHashIds.delete(taskId);
  },
};
