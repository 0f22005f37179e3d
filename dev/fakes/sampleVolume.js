import { CHANGES_BY_CONDITION } from './sampleChanges';
import { createVolume } from './volume';

const DEFAULT_ALLOWED_PHOTO_COUNT = 5;

export const getSampleFileUrl = path =>
  `/sample-library/${encodeURIComponent(path)}`;

async function fetchBlob(url) {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`url ${url} returned status ${response.status}`);
  }
  return response.blob();
}

function createSampleNode({ path, ...attributes }) {
  let blobPromise;
  return {
    ...attributes,
    loadBlob: () => (blobPromise ??= fetchBlob(getSampleFileUrl(path))),
  };
}

/** Loads the sample library's manifest. File contents are fetched when first read. */
export async function loadSampleLibrary(conditionStore) {
  const manifest = await (await fetch('/sample-library.json')).json();
  const nodesByPath = new Map(
    manifest.map(record => [record.path, createSampleNode(record)]),
  );
  const photoPaths = manifest
    .filter(({ path }) => /^Pictures\/.*\.jpg$/.test(path))
    .map(({ path }) => path);

  function buildVolume(conditions) {
    const newVolume = createVolume();
    nodesByPath.forEach((node, path) => newVolume.setNode(path, node));
    for (const [name, applyChange] of Object.entries(CHANGES_BY_CONDITION)) {
      if (conditions[name]) {
        applyChange(newVolume);
      }
    }
    return newVolume;
  }

  let volume = buildVolume(conditionStore.getState());
  conditionStore.subscribe((conditions, previousConditions) => {
    const isChanged = name => conditions[name] !== previousConditions[name];
    if (Object.keys(CHANGES_BY_CONDITION).some(isChanged)) {
      volume = buildVolume(conditions);
    }
  });

  const getPhotoPaths = () => photoPaths.filter(volume.getNode);
  const getLimitedPhotoPaths = () =>
    conditionStore.getState().allowedPhotoPaths ??
    photoPaths.slice(0, DEFAULT_ALLOWED_PHOTO_COUNT);

  return {
    getVolume: () => volume,
    getPhotoPaths,
    getLimitedPhotoPaths,
    isPhotoAllowed(path) {
      const { photoStatus } = conditionStore.getState();
      return (
        photoStatus === 'granted' ||
        (photoStatus === 'limited' && getLimitedPhotoPaths().includes(path))
      );
    },
  };
}
