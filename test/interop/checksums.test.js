import { createWorkDirectory } from './workDirectory';

const FILE_PATHS = [
  'plain.txt',
  'a,"b".txt',
  'back\\slash',
  'literal\\n',
  'line\nbreak',
  'Icon\r',
  'tab\tname',
  ' edge spaces ',
  '*star',
  '#hash',
  '-',
  '--check',
  '=1+1',
  '100%20.txt',
  'Cafe\u0301',
  'Caf\u00e9',
  '📷 שלום',
  'sub\ndirectory/nested\\/file',
];

const { runCommand, runListFiles, writeFile } = createWorkDirectory();

function exportChecksums(directoryName) {
  for (const filePath of FILE_PATHS) {
    writeFile(`${directoryName}/${filePath}`, filePath);
  }
  const outputPath = `${directoryName}.sha256`;
  runListFiles(directoryName, outputPath, '--recursive', '--hashes');
}

function verifyChecksums(directoryName) {
  const commandArguments = ['--strict', '-c', `../${directoryName}.sha256`];
  return runCommand('sha256sum', commandArguments, directoryName);
}

test('sha256sum verifies every file in a directory of special names', () => {
  exportChecksums('intact');
  expect(verifyChecksums('intact').match(/: OK$/gm)).toHaveLength(
    FILE_PATHS.length,
  );
});

test('sha256sum detects a file changed after the export', () => {
  exportChecksums('changed');
  writeFile('changed/line\nbreak', 'other content');
  expect(() => verifyChecksums('changed')).toThrow(
    '1 computed checksum did NOT match',
  );
});
