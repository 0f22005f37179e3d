import {
  getNumberFormatSettings,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import { version } from '../../package.json';
import { dropSource } from './dropSource';
import { exportDestination } from './exportDestination';
import { createFileSystem } from './fileSystem';
import { createPhotoPermission } from './photoPermission';
import { createSourceAccess } from './sourceAccess';
import { createStoreFactory } from './store';
import { systemUi } from './systemUi';
import { createThumbnailGenerator } from './thumbnailGenerator';

/** Holds the adapters' own state: bookmarks and the permission result. */
const DEVICE_STORE_ID = 'device';

/** Returns the phone's implementation of the services in docs/architecture.md. */
export function createDeviceServices() {
  const openStore = createStoreFactory();
  const deviceStore = openStore(DEVICE_STORE_ID);
  const photoPermission = createPhotoPermission(deviceStore);
  const { sourcePicker, sourceReader } = createSourceAccess({
    deviceStore,
    photoPermission,
  });

  return {
    openStore,
    fileSystem: createFileSystem(sourceReader),
    sourcePicker,
    photoPermission,
    thumbnailGenerator: createThumbnailGenerator(sourceReader),
    exportDestination,
    dropSource,
    systemUi,
    region: {
      ...getNumberFormatSettings(),
      timeZone: getTimeZone(),
      uses24HourClock: uses24HourClock(),
    },
    appVersion: version,
  };
}
