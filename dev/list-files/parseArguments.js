import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { FILE_KINDS } from '../../src/catalogue/kinds';

export const USAGE =
  "Usage: npm run -s list-files -- <input_directory> <output_path> [--recursive] [--hashes] [--kind pdf] [--delimiter ';'] [--thumbnails 64|128]";

const OPTIONS = {
  recursive: { type: 'boolean' },
  hashes: { type: 'boolean' },
  kind: { type: 'string' },
  delimiter: { type: 'string' },
  thumbnails: { type: 'string' },
};

function assertOneOf(name, value, allowedValues) {
  if (value !== undefined && !allowedValues.includes(value)) {
    const allowedText = allowedValues.map(item => `"${item}"`).join(', ');
    throw new Error(`${name} is "${value}", expected one of ${allowedText}`);
  }
}

const isDirectory = directoryPath =>
  fs.existsSync(directoryPath) && fs.statSync(directoryPath).isDirectory();

function assertPaths(inputDirectory, outputPath) {
  if (!isDirectory(inputDirectory)) {
    throw new Error(`input_directory ${inputDirectory} is not a directory`);
  }
  if (!isDirectory(path.dirname(outputPath))) {
    throw new Error(
      `the parent of output_path ${outputPath} is not a directory`,
    );
  }
  if (isDirectory(outputPath)) {
    throw new Error(`output_path ${outputPath} is a directory`);
  }
}

/** Returns the options of `listFiles`. Relative paths resolve against `baseDirectory`. */
export function parseArguments(commandArguments, baseDirectory) {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    options: OPTIONS,
    allowPositionals: true,
  });
  if (positionals.length !== 2 || positionals.includes('')) {
    throw new Error(
      `expected input_directory and output_path, got ${JSON.stringify(positionals)}`,
    );
  }
  const [inputDirectory, outputPath] = positionals.map(positional =>
    path.resolve(baseDirectory, positional),
  );
  const extension = path.extname(outputPath).toLowerCase();
  const format = extension.slice(1);

  assertOneOf('the extension of output_path', extension, [
    '.csv',
    '.xlsx',
    '.sha256',
  ]);
  assertOneOf('--kind', values.kind, ['all', ...FILE_KINDS]);
  assertOneOf('--delimiter', values.delimiter, [',', ';']);
  assertOneOf('--thumbnails', values.thumbnails, ['64', '128']);
  if (values.thumbnails && format !== 'xlsx') {
    throw new Error(`--thumbnails needs a .xlsx output_path, got ${extension}`);
  }
  assertPaths(inputDirectory, outputPath);

  return {
    inputDirectory,
    outputPath,
    format,
    includeSubdirectories: values.recursive ?? false,
    includeHashes: values.hashes ?? format === 'sha256',
    kindFilter: values.kind ?? 'all',
    csvDelimiter: values.delimiter ?? ',',
    thumbnailSize: values.thumbnails ? Number(values.thumbnails) : null,
  };
}
