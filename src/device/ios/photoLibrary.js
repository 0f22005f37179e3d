// The app sees a photo as `ph://<asset id>`, and reads the library's original file.
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { launchImageLibrary } from 'react-native-image-picker';
import { createError, ErrorCode } from '../../runtime/errors';
import { getFilePath } from '../fileUris';
import { convertTime } from '../nativeFiles';

const PHOTO_SCHEME = 'ph://';
const MAX_CACHED_ASSET_COUNT = 64;

export const isPhotoUri = uri => uri.startsWith(PHOTO_SCHEME);

function getAssetErrorCode(nativeCode, permissionStatus) {
  switch (nativeCode) {
    case 'No asset found':
      // Under limited access, a deselected photo looks the same as a deleted one.
      return permissionStatus === 'granted'
        ? ErrorCode.NOT_FOUND
        : ErrorCode.ACCESS_DENIED;
    case 'Error while getting file path':
      return ErrorCode.NOT_DOWNLOADED;
    default:
      return ErrorCode.IO_FAILED;
  }
}

export async function pickPhotos() {
  const { didCancel, errorCode, assets } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 0,
    includeExtra: true,
    identifiersOnly: true,
  });
  if (didCancel) {
    return null;
  }
  if (errorCode) {
    throw createError(
      errorCode === 'permission'
        ? ErrorCode.ACCESS_DENIED
        : ErrorCode.IO_FAILED,
      `launchImageLibrary failed with errorCode ${errorCode}`,
    );
  }
  const files = assets
    .filter(asset => asset.id)
    .map(asset => ({
      uri: PHOTO_SCHEME + asset.id,
      name: asset.fileName ?? asset.id,
      isAccessTemporary: false,
    }));
  return { type: 'photos', files, omittedCount: assets.length - files.length };
}

export function createPhotoLibrary(photoPermission) {
  const assetsByUri = new Map();

  async function loadAsset(uri) {
    // The library call would show the permission prompt by itself.
    const status = await photoPermission.getStatus();
    if (status !== 'granted' && status !== 'limited') {
      throw createError(ErrorCode.ACCESS_DENIED, `photo access is ${status}`);
    }
    try {
      const { node } = await CameraRoll.iosGetImageDataById(uri);
      return {
        path: getFilePath(node.image.filepath),
        name: node.image.filename,
        createdAt: convertTime(node.timestamp * 1000),
        modifiedAt: convertTime(node.modificationTimestamp * 1000),
      };
    } catch (error) {
      throw createError(
        getAssetErrorCode(error.code, status),
        `loading uri ${uri} failed: ${error.message}`,
        error,
      );
    }
  }

  return {
    /** Returns `{ path, name, createdAt, modifiedAt }`. Cached, since one file takes many reads. */
    async getAsset(uri) {
      const asset = assetsByUri.get(uri) ?? (await loadAsset(uri));
      assetsByUri.set(uri, asset);
      if (assetsByUri.size > MAX_CACHED_ASSET_COUNT) {
        assetsByUri.delete(assetsByUri.keys().next().value);
      }
      return asset;
    },

    invalidateAsset(uri) {
      assetsByUri.delete(uri);
    },
  };
}
