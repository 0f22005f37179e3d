import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const RUN_PATH = require.resolve('../../dev/list-files/run');

/** Creates a temporary directory for the calling test file, and the tools that run in it. */
export function createWorkDirectory() {
  const rootPath = fs.mkdtempSync(path.join(os.tmpdir(), 'filetally-interop-'));
  afterAll(() => fs.rmSync(rootPath, { recursive: true }));

  const getPath = relativePath => path.join(rootPath, relativePath);
  const readFile = relativePath => fs.readFileSync(getPath(relativePath));

  function writeFile(relativePath, content) {
    fs.mkdirSync(path.dirname(getPath(relativePath)), { recursive: true });
    fs.writeFileSync(getPath(relativePath), content);
  }

  /** Returns the standard output. Throws when the exit status is not 0. */
  function runCommand(command, commandArguments, relativePath = '.') {
    return execFileSync(command, commandArguments, {
      cwd: getPath(relativePath),
      encoding: 'utf8',
      env: { ...process.env, LC_ALL: 'C.UTF-8' },
      stdio: 'pipe',
    });
  }

  function runListFiles(inputDirectory, outputPath, ...flags) {
    const paths = [inputDirectory, outputPath].map(getPath);
    runCommand(process.execPath, [RUN_PATH, ...paths, ...flags]);
  }

  /** Opens `fileName` in LibreOffice and saves it with `filter`. Returns the relative path of the result. */
  function convertFile(fileName, filter, ...flags) {
    runCommand('soffice', [
      `-env:UserInstallation=${pathToFileURL(getPath('profile'))}`,
      '--headless',
      ...flags,
      ...['--convert-to', filter, '--outdir', 'converted', fileName],
    ]);
    const [extension] = filter.split(':');
    return `converted/${path.parse(fileName).name}.${extension}`;
  }

  return { convertFile, readFile, runCommand, runListFiles, writeFile };
}
