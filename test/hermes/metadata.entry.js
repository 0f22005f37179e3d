import { readMetadata } from '../../src/metadata/readMetadata';

export default async function readFiles({ files }) {
  const fileSystem = {
    readRange: async (uri, offset, length) =>
      files[uri].slice(offset, offset + length),
  };
  const metadataByName = {};
  for (const [name, bytes] of Object.entries(files)) {
    metadataByName[name] = await readMetadata({
      fileSystem,
      uri: name,
      name,
      sizeBytes: bytes.length,
    });
  }
  return metadataByName;
}
