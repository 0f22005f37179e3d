import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { setUpTemporaryDirectories } from './temporaryDirectory';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const SCRIPT_PATH = path.join(PROJECT_DIRECTORY, 'dev/list-files/run.js');
const ABC_SHA256 =
  'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

const createDirectory = setUpTemporaryDirectories();
const testOnLinux = process.platform === 'linux' ? test : test.skip;
let workingDirectory;

beforeEach(() => {
  workingDirectory = createDirectory({
    'input/file 10.txt': 'ten',
    'input/file 2.txt': 'abc',
    'input/nested/report.pdf': '%PDF-1.4',
  });
});

const resolvePath = relativePath => path.join(workingDirectory, relativePath);
const readOutput = name => fs.readFileSync(resolvePath(name));
const readRecords = (delimiter = ',') =>
  parse(readOutput('out.csv'), { bom: true, columns: true, delimiter });
const readPaths = () => readRecords().map(record => record.Path);

function runCommand(commandLine, nodeOptions = []) {
  return spawnSync(
    process.execPath,
    [...nodeOptions, SCRIPT_PATH, ...commandLine.split(' ')],
    { env: { ...process.env, INIT_CWD: workingDirectory }, encoding: 'utf8' },
  );
}

test('prints the row count, status and warning count', () => {
  expect(runCommand('input out.csv')).toMatchObject({
    status: 0,
    stdout: 'rows: 3\nstatus: ready\nwarnings: 0\n',
    stderr: '',
  });
});

test('resolves paths against the directory where npm runs', () => {
  execFileSync(
    'npm',
    [
      '--prefix',
      PROJECT_DIRECTORY,
      'run',
      '-s',
      'list-files',
      '--',
      'input',
      'out.csv',
    ],
    { cwd: workingDirectory },
  );
  expect(readRecords()).toHaveLength(3);
});

test('writes all 55 columns', () => {
  runCommand('input out.csv');
  expect(Object.keys(readRecords()[0])).toHaveLength(55);
});

test('--recursive lists every level in natural order', () => {
  runCommand('input out.csv --recursive');
  expect(readPaths()).toEqual([
    'file 2.txt',
    'file 10.txt',
    'nested',
    'nested/report.pdf',
  ]);
});

test('--kind keeps one kind', () => {
  runCommand('input out.csv --recursive --kind pdf');
  expect(readPaths()).toEqual(['nested/report.pdf']);
});

test.each([
  ['input out.csv', ''],
  ['input out.csv --hashes', ABC_SHA256],
])('"%s" gives the SHA-256 cell "%s"', (commandLine, expectedHash) => {
  runCommand(commandLine);
  expect(readRecords()[0]['SHA-256']).toBe(expectedHash);
});

test('--delimiter sets the separator', () => {
  runCommand('input out.csv --delimiter ;');
  expect(readRecords(';')[0].Name).toBe('file 2.txt');
});

test('a .sha256 output needs no --hashes', () => {
  runCommand('input out.sha256');
  expect(readOutput('out.sha256').toString().split('\n')[0]).toBe(
    `${ABC_SHA256}  file 2.txt`,
  );
});

test('--thumbnails embeds an upright image of that size', async () => {
  const create = { width: 400, height: 200, channels: 3, background: 'navy' };
  await sharp({ create })
    .withMetadata({ orientation: 6 })
    .toFile(resolvePath('input/photo.jpg'));
  runCommand('input out.xlsx --thumbnails 64');
  const [image] = Object.values(
    unzipSync(readOutput('out.xlsx'), {
      filter: ({ name }) => /^xl\/media\/./.test(name),
    }),
  );
  expect(await sharp(image).metadata()).toMatchObject({
    width: 32,
    height: 64,
  });
});

test('runs without a JIT', () => {
  const { stdout } = runCommand('input out.xlsx --recursive --hashes', [
    '--jitless',
  ]);
  expect(stdout).toBe('rows: 4\nstatus: ready\nwarnings: 0\n');
});

test('leaves only the output behind, and does not list its own files', () => {
  const { stdout } = runCommand('. out.csv');
  expect(stdout).toContain('rows: 1\n');
  expect(fs.readdirSync(workingDirectory).sort()).toEqual(['input', 'out.csv']);
});

test('lists a link to a parent without following it', () => {
  fs.symlinkSync('..', resolvePath('input/nested/loop'));
  expect(runCommand('input out.csv --recursive').stdout).toContain('rows: 5\n');
});

testOnLinux('reads a file whose name is not UTF-8', () => {
  const nameBytes = Buffer.from('/caf\xe9.txt', 'latin1');
  fs.writeFileSync(
    Buffer.concat([Buffer.from(resolvePath('input')), nameBytes]),
    'abc',
  );
  runCommand('input out.csv --hashes');
  expect(readRecords()[0]).toMatchObject({
    Name: 'caf\ufffd.txt',
    'SHA-256': ABC_SHA256,
  });
});

testOnLinux('counts a named pipe as a warning instead of blocking', () => {
  execFileSync('mkfifo', [resolvePath('input/pipe')]);
  expect(runCommand('input out.csv --hashes').stdout).toContain(
    'warnings: 1\n',
  );
});

test.each([
  ['input', 'expected input_directory and output_path'],
  ['missing out.csv', /input_directory .*missing is not a directory/],
  ['input missing/out.csv', 'the parent of output_path'],
  ['input out.txt', 'the extension of output_path is ".txt"'],
  ['input out.csv --kind music', '--kind is "music"'],
  ['input out.csv --delimiter |', '--delimiter is "|"'],
  ['input out.xlsx --thumbnails 100', '--thumbnails is "100"'],
  ['input out.csv --thumbnails 64', '--thumbnails needs a .xlsx output_path'],
  ['input out.csv --deep', "Unknown option '--deep'"],
])('rejects "%s" and writes nothing', (commandLine, expectedMessage) => {
  const { status, stderr } = runCommand(commandLine);
  expect(status).toBe(2);
  expect(stderr).toMatch(expectedMessage);
  expect(fs.readdirSync(workingDirectory)).toEqual(['input']);
});
