import { createPhotoFakes, runExport } from '../exportFixtures';

/** Resolves to the bytes of one export per request. */
export default async function runExports({ input: requests }) {
  const files = [];
  for (const request of requests) {
    const fakes = createPhotoFakes(
      request.entries.filter(entry => entry.kind === 'image'),
    );
    const { job, bytes } = await runExport({ ...request, fakes });
    if (job.state !== 'done') {
      throw job.error;
    }
    files.push(bytes);
  }
  return files;
}
