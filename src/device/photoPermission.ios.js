import {
  check,
  openPhotoPicker,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

const PERMISSION = PERMISSIONS.IOS.PHOTO_LIBRARY;

const STATUSES_BY_RESULT = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.LIMITED]: 'limited',
  // The library's DENIED means that the prompt has not been shown.
  [RESULTS.DENIED]: 'undetermined',
  [RESULTS.BLOCKED]: 'refused',
  [RESULTS.UNAVAILABLE]: 'refused',
};

export function createPhotoPermission() {
  return {
    isRequiredForMediaFiles: false,
    getStatus: async () => STATUSES_BY_RESULT[await check(PERMISSION)],
    requestAccess: async () => STATUSES_BY_RESULT[await request(PERMISSION)],
    openSettings: () => openSettings(),
    editLimitedSelection: () => openPhotoPicker(),
  };
}
