import fs from 'node:fs';
import path from 'node:path';
import { getFileUri } from '../../dev/list-files/nodeFileSystem';
import { createNodeServices } from '../../dev/list-files/nodeServices';
import { describeFileSystemContract } from '../../test/contracts/fileSystemContract';
import { describeThumbnailGeneratorContract } from '../../test/contracts/thumbnailGeneratorContract';
import { setUpTemporaryDirectories } from './temporaryDirectory';

const createDirectory = setUpTemporaryDirectories();

function createSubject(bytesByPath) {
  const directory = createDirectory(bytesByPath);
  return {
    ...createNodeServices(createDirectory()),
    directoryUri: getFileUri(directory),
    removePath: relativePath =>
      fs.rmSync(path.join(directory, relativePath), { recursive: true }),
  };
}

describeFileSystemContract(createSubject);
describeThumbnailGeneratorContract(createSubject);
