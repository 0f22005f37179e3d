import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

const PERMISSION = PERMISSIONS.ANDROID.ACCESS_MEDIA_LOCATION;

/** Android's `check` cannot tell a refusal from a prompt not yet shown, so a refusal is stored. */
const REFUSAL_KEY = 'isPhotoAccessRefused';

// Before Android 10 the permission is unavailable and files are not redacted.
const isAllowed = result =>
  result === RESULTS.GRANTED || result === RESULTS.UNAVAILABLE;

export function createPhotoPermission(deviceStore) {
  async function getStatus() {
    if (isAllowed(await check(PERMISSION))) {
      deviceStore.removeKey(REFUSAL_KEY);
      return 'granted';
    }
    return deviceStore.getString(REFUSAL_KEY) ? 'refused' : 'undetermined';
  }

  return {
    isRequiredForMediaFiles: true,
    getStatus,
    async requestAccess() {
      if (!isAllowed(await request(PERMISSION))) {
        deviceStore.setString(REFUSAL_KEY, 'true');
      }
      return getStatus();
    },
    openSettings: () => openSettings(),
    // Android keeps the selection in the app's settings.
    editLimitedSelection: () => openSettings(),
  };
}
