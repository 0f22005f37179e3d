// The native sides of the image resizer and react-native-create-thumbnail.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { createNativeError, paths } from './device';
import { isAndroid, platform } from './platform';

const createCachePath = () => path.join(paths.cache, randomUUID());

export const imageResizerModule = {
  async createResizedImage(uri, maxWidth, maxHeight) {
    const nativePath = uri.startsWith('content://') ? uri : fileURLToPath(uri);
    const outputPath = createCachePath();
    try {
      const { width, height } = await sharp(platform.resolvePath(nativePath))
        .resize(maxWidth, maxHeight, { fit: 'inside' })
        .jpeg()
        .toFile(outputPath);
      return { path: outputPath, width, height };
    } catch {
      throw isAndroid
        ? createNativeError('EUNSPECIFIED', 'Unable to load source image')
        : createNativeError('ImageResizer', "Can't decode the image.");
    }
  },
};

/** Takes the file's content as the frame, so tests give a video the bytes of a JPEG. */
export const createThumbnailModule = {
  async create({ url }) {
    const posterPath = createCachePath();
    fs.copyFileSync(platform.resolvePath(url), posterPath);
    return { path: isAndroid ? `file://${posterPath}` : posterPath };
  },
};
