import { existsSync, readFileSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { createError, ErrorCode } from '../../src/runtime/errors';
import { getFileUri, readRegularFile, translateErrors } from './nodeFileSystem';

async function resizeImage(bytes, { uri, maxSize }) {
  // Loaded on demand, so that a run without thumbnails starts faster.
  const { default: sharp } = await import('sharp');
  try {
    return await sharp(bytes, { failOn: 'error' })
      .autoOrient()
      .resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer({ resolveWithObject: true });
  } catch (error) {
    throw createError(
      ErrorCode.DECODE_FAILED,
      `uri ${uri} is not a decodable image`,
      error,
    );
  }
}

/** Returns the `thumbnailGenerator` service, for the image formats that sharp decodes. */
export function createNodeThumbnailGenerator(thumbnailDirectory) {
  const getGroupPath = groupId => path.join(thumbnailDirectory, groupId);
  const getPath = ({ groupId, name }) => path.join(getGroupPath(groupId), name);

  async function createThumbnail(request) {
    const bytes = await readRegularFile(request.uri, readFileSync);
    const { data, info } = await resizeImage(bytes, request);
    await fs.mkdir(getGroupPath(request.groupId), { recursive: true });
    await fs.writeFile(getPath(request), data);
    const uri = getFileUri(getPath(request));
    return { uri, width: info.width, height: info.height };
  }

  return {
    createThumbnail: translateErrors(createThumbnail),
    findThumbnail: async request =>
      existsSync(getPath(request)) ? getFileUri(getPath(request)) : null,
    removeThumbnail: request => fs.rm(getPath(request), { force: true }),
    removeThumbnails: groupId =>
      fs.rm(getGroupPath(groupId), { recursive: true, force: true }),
  };
}
