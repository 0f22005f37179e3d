import fs from 'node:fs/promises';
import path from 'node:path';
import { createPresetLayout } from '../../src/catalogue/columnLayout';
import {
  DEFAULT_SORT,
  EMPTY_FILTER,
  queryEntries,
} from '../../src/catalogue/query';
import { exportCatalogue } from '../../src/export/exportCatalogue';
import { scanSource } from '../../src/scan/scanSource';
import { createDefaultSettings } from '../../src/state/settings';
import { getFileUri } from './nodeFileSystem';
import { createNodeServices } from './nodeServices';

async function scanDirectory(services, options) {
  const { inputDirectory, includeSubdirectories, kindFilter, includeHashes } =
    options;
  const uri = getFileUri(await fs.realpath(inputDirectory));
  const scan = await scanSource({
    services,
    source: { type: 'directory', uri },
    includeSubdirectories,
    kindFilter,
    includeHashes,
  });
  if (scan.status === 'error') {
    throw new Error(`input_directory ${inputDirectory} cannot be listed`);
  }
  const catalogue = {
    id: 'list-files',
    name: path.basename(inputDirectory) || inputDirectory,
    sourceType: 'directory',
    sourceUri: uri,
    sourceLabel: path.basename(inputDirectory),
    status: scan.status,
    scannedAt: Date.now(),
    ...createPresetLayout('all', kindFilter),
  };
  return { catalogue, entries: scan.entries, warningCount: scan.warningCount };
}

async function exportEntries(services, catalogue, entries, options) {
  const { format, csvDelimiter, thumbnailSize } = options;
  const content = { entries, edits: new Map(), removedKeys: new Set() };
  const job = await exportCatalogue({
    services,
    catalogue,
    entries: queryEntries(content, EMPTY_FILTER, DEFAULT_SORT),
    edits: content.edits,
    settings: { ...createDefaultSettings(services.region), csvDelimiter },
    options: {
      format,
      includeThumbnails: thumbnailSize !== null,
      thumbnailSize,
    },
  });
  if (job.state !== 'done') {
    throw new Error(
      `writing output_path ${options.outputPath} failed: ${job.error.message}`,
    );
  }
  return job;
}

/** Scans and exports with the app's own modules, all 55 columns and the default settings. */
export async function listFiles(options) {
  // Beside the output, so that saving is an atomic rename. It is created only
  // after the scan, and so is never listed.
  const cacheDirectory = path.join(
    path.dirname(options.outputPath),
    `.list-files-${process.pid}`,
  );
  const services = createNodeServices(cacheDirectory, options.outputPath);
  const { catalogue, entries, warningCount } = await scanDirectory(
    services,
    options,
  );
  try {
    const job = await exportEntries(services, catalogue, entries, options);
    return {
      rowCount: job.rowCount,
      status: catalogue.status,
      warningCount,
      failedThumbnailCount: job.failedThumbnailCount,
    };
  } finally {
    await fs.rm(cacheDirectory, { recursive: true, force: true });
  }
}
