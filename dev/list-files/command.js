import { listFiles } from './listFiles';
import { parseArguments, USAGE } from './parseArguments';

const FAILURE_EXIT_CODE = 1;
const USAGE_EXIT_CODE = 2;

function reportFailure(message, exitCode) {
  console.error(`list-files: ${message}`);
  process.exitCode = exitCode;
}

function printResult({ rowCount, status, warningCount, failedThumbnailCount }) {
  console.log(`rows: ${rowCount}`);
  console.log(`status: ${status}`);
  console.log(`warnings: ${warningCount}`);
  if (failedThumbnailCount > 0) {
    console.log(`failed thumbnails: ${failedThumbnailCount}`);
  }
}

export async function runCommand(commandArguments, baseDirectory) {
  let options;
  try {
    options = parseArguments(commandArguments, baseDirectory);
  } catch (error) {
    reportFailure(`${error.message}\n${USAGE}`, USAGE_EXIT_CODE);
    return;
  }
  try {
    printResult(await listFiles(options));
  } catch (error) {
    reportFailure(error.message, FAILURE_EXIT_CODE);
  }
}
