import { version as appVersion } from '../../package.json';
import { createBrowserDisk } from './browserDisk';
import { createBrowserDropSource } from './browserDropSource';
import { createBrowserExportDestination } from './browserExportDestination';
import { createBrowserFileSystem } from './browserFileSystem';
import { createBrowserPhotoPermission } from './browserPhotoPermission';
import { createBrowserSourcePicker } from './browserSourcePicker';
import { loadStoreFactory } from './browserStore';
import { createBrowserThumbnailGenerator } from './browserThumbnails';
import { loadSampleLibrary } from './sampleVolume';
import { DatePicker } from './sheets/DatePicker';

function getRegion() {
  const numberParts = new Intl.NumberFormat().formatToParts(1234567.5);
  const getSeparator = type =>
    numberParts.find(part => part.type === type).value;
  const { timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    decimalSeparator: getSeparator('decimal'),
    groupingSeparator: getSeparator('group'),
    timeZone,
    uses24HourClock: !hour12,
  };
}

const systemUi = {
  DatePicker,
  setNavigationBarColor(color, isDark) {
    document.documentElement.style.setProperty(
      '--home-indicator-color',
      isDark ? 'white' : 'black',
    );
  },
  setKeepAwake(isEnabled) {
    document.documentElement.dataset.keepAwake = isEnabled;
  },
};

/** Returns the `services` of docs/architecture.md, faked in the browser. */
export async function createBrowserServices(conditionStore) {
  const [openStore, sampleLibrary] = await Promise.all([
    loadStoreFactory(conditionStore),
    loadSampleLibrary(conditionStore),
  ]);
  const disk = createBrowserDisk(conditionStore, sampleLibrary);

  return {
    openStore,
    fileSystem: createBrowserFileSystem(conditionStore, disk),
    sourcePicker: createBrowserSourcePicker(disk, sampleLibrary),
    photoPermission: createBrowserPhotoPermission(
      conditionStore,
      sampleLibrary,
    ),
    thumbnailGenerator: createBrowserThumbnailGenerator(disk),
    exportDestination: createBrowserExportDestination(conditionStore, disk),
    dropSource: createBrowserDropSource(disk),
    systemUi,
    region: getRegion(),
    appVersion,
  };
}
