import fs from 'node:fs/promises';
import path from 'node:path';
import {
  createNodeFileSystem,
  getFilePath,
  getFileUri,
} from './nodeFileSystem';
import { createNodeThumbnailGenerator } from './nodeThumbnailGenerator';

/** Returns the services that scanning and exporting need. `saveFile` moves the file to `outputPath`. */
export function createNodeServices(cacheDirectory, outputPath) {
  const fileSystem = createNodeFileSystem(path.join(cacheDirectory, 'output'));
  return {
    fileSystem,
    sourcePicker: {
      async restoreAccess(uri) {
        await fileSystem.statFile(uri);
      },
    },
    photoPermission: { isRequiredForMediaFiles: false },
    thumbnailGenerator: createNodeThumbnailGenerator(
      path.join(cacheDirectory, 'thumbnails'),
    ),
    exportDestination: {
      async saveFile({ uri }) {
        await fs.rename(getFilePath(uri), outputPath);
        return {
          uri: getFileUri(outputPath),
          fileName: path.basename(outputPath),
        };
      },
    },
    // Fixed separators make the output the same in every locale.
    region: {
      decimalSeparator: '.',
      groupingSeparator: ',',
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24HourClock: true,
    },
  };
}
