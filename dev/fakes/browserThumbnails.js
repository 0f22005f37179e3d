import { del, delMany, get, keys, set } from 'idb-keyval';
import { createError, ErrorCode } from '../../src/runtime/errors';
import { thumbnailDatabase } from './databases';

const JPEG_QUALITY = 0.85;

async function decodeVideoFrame(blob) {
  const video = document.createElement('video');
  video.src = URL.createObjectURL(blob);
  try {
    await new Promise((resolve, reject) => {
      // Seeking makes the browser decode a frame without playing the video.
      video.onloadedmetadata = () => (video.currentTime = 0.001);
      video.onseeked = resolve;
      video.onerror = () => reject(new Error(video.error.message));
    });
    return await createImageBitmap(video);
  } finally {
    URL.revokeObjectURL(video.src);
  }
}

async function decodeBitmap(blob, { uri, kind }) {
  try {
    return await (kind === 'video'
      ? decodeVideoFrame(blob)
      : createImageBitmap(blob));
  } catch (error) {
    throw createError(
      ErrorCode.DECODE_FAILED,
      `uri ${uri} is not a decodable ${kind}`,
      error,
    );
  }
}

function drawThumbnail(bitmap, maxSize) {
  const scale = Math.min(1, maxSize / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  return { uri: canvas.toDataURL('image/jpeg', JPEG_QUALITY), width, height };
}

const getDatabaseKey = ({ groupId, name }) => [groupId, name];

export function createBrowserThumbnailGenerator(disk) {
  return {
    async createThumbnail(request) {
      const blob = await disk.openBlob(request.uri);
      const bitmap = await decodeBitmap(blob, request);
      const thumbnail = drawThumbnail(bitmap, request.maxSize);
      bitmap.close();
      await set(getDatabaseKey(request), thumbnail.uri, thumbnailDatabase);
      return thumbnail;
    },
    findThumbnail: async request =>
      (await get(getDatabaseKey(request), thumbnailDatabase)) ?? null,
    removeThumbnail: request => del(getDatabaseKey(request), thumbnailDatabase),
    async removeThumbnails(groupId) {
      const databaseKeys = await keys(thumbnailDatabase);
      await delMany(
        databaseKeys.filter(([keyGroupId]) => keyGroupId === groupId),
        thumbnailDatabase,
      );
    },
  };
}
