import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Returns `createDirectory(contentByPath)`, whose directories are removed after each test. */
export function setUpTemporaryDirectories() {
  const directories = [];

  afterEach(() => {
    for (const directory of directories.splice(0)) {
      fs.rmSync(directory, { recursive: true });
    }
  });

  return function createDirectory(contentByPath = {}) {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'filetally-'));
    directories.push(directory);
    for (const [relativePath, content] of Object.entries(contentByPath)) {
      const filePath = path.join(directory, relativePath);
      fs.mkdirSync(path.dirname(filePath), { recursive: true });
      fs.writeFileSync(filePath, content);
    }
    return directory;
  };
}
