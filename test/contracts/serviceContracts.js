import { describeDropSourceContract } from './dropSourceContract';
import { describeExportDestinationContract } from './exportDestinationContract';
import { describeFileSystemContract } from './fileSystemContract';
import { describePhotoPermissionContract } from './photoPermissionContract';
import { describeSourcePickerContract } from './sourcePickerContract';
import { describeStoreContract } from './storeContract';
import { describeThumbnailGeneratorContract } from './thumbnailGeneratorContract';

/** Runs every suite against a `createSubject` that meets the needs of all of them. */
export function describeServiceContracts(createSubject) {
  describeStoreContract(createSubject);
  describeFileSystemContract(createSubject);
  describeSourcePickerContract(createSubject);
  describePhotoPermissionContract(createSubject);
  describeThumbnailGeneratorContract(createSubject);
  describeExportDestinationContract(createSubject);
  describeDropSourceContract(createSubject);
}
