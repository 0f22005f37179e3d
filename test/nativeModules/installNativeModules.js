// Registers the fake native modules. Import this before anything in src/device/,
// so that each library's own JavaScript runs over them.
import { NativeModules } from 'react-native';
import { blobUtilModule, fileAccessModule } from './fileModules';
import { cameraRollModule, imagePickerModule } from './iosPlatform';
import { isAndroid, platform } from './platform';
import {
  documentSaver,
  documentViewerModule,
  permissionsModule,
} from './systemModules';
import { createThumbnailModule, imageResizerModule } from './thumbnailModules';

// With this variable set, react-native-mmkv replaces itself with a mock.
delete process.env.JEST_WORKER_ID;
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: name =>
      require('./systemModules').hybridObjectsByName[name],
  },
}));

const createEventModule = () => ({ addListener() {}, removeListeners() {} });

const SHARED_MODULES = {
  CreateThumbnail: createThumbnailModule,
  FileAccess: fileAccessModule,
  ImageResizer: imageResizerModule,
  ReactNativeBlobUtil: blobUtilModule,
  ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  RNDocumentPicker: { ...platform.documentPicker, ...documentSaver },
  RNDocumentViewer: documentViewerModule,
  RNLocalize: {
    getNumberFormatSettings: () => ({
      decimalSeparator: ',',
      groupingSeparator: '.',
    }),
    getTimeZone: () => 'Europe/Lisbon',
    uses24HourClock: () => true,
  },
  RNPermissions: permissionsModule,
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    // The result of a dismissed share sheet.
    open: jest.fn(async () => ({ success: false, message: 'CANCELED' })),
  },
};

const ANDROID_MODULES = {
  RNCDatePicker: { open: jest.fn(), dismiss: jest.fn() },
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  SystemNavigationBar: { setBarColor: jest.fn(async () => {}) },
};

const IOS_MODULES = {
  FileDrop: createEventModule(),
  ImagePicker: imagePickerModule,
  RNCCameraRoll: cameraRollModule,
  RNCCameraRollPermission: createEventModule(),
};

Object.assign(
  NativeModules,
  SHARED_MODULES,
  isAndroid ? ANDROID_MODULES : IOS_MODULES,
);
