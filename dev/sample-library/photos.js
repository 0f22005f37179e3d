import sharp from 'sharp';
import { createRandom } from '../../benchmarks/support/random';
import { ALBUMS } from './albums';
import { drawSailboats } from './scenes/landscapes';
import { HEIGHT, PALETTES, WIDTH } from './scenes/shapes';

const YEAR = 2026;
const ISO_SPEEDS = {
  dawn: 200,
  noon: 80,
  golden: 125,
  sunset: 320,
  mist: 160,
  night: 1600,
};
const FLASH_OFF = '16';
const POSITION_SPREAD_DEGREES = 0.015;

function createSceneRandom(seed) {
  const { nextInteger, nextItem } = createRandom(seed);
  return {
    between: (min, max) => min + ((max - min) * nextInteger(0, 10000)) / 10000,
    pick: nextItem,
  };
}

function formatCoordinate(degrees) {
  const centiseconds = Math.round(Math.abs(degrees) * 360000);
  return [
    `${Math.floor(centiseconds / 360000)}/1`,
    `${Math.floor(centiseconds / 6000) % 60}/1`,
    `${centiseconds % 6000}/100`,
  ].join(' ');
}

function createGpsTags(position, random) {
  const [latitude, longitude] = position.map(
    degrees => degrees + random.between(-1, 1) * POSITION_SPREAD_DEGREES,
  );
  return {
    GPSLatitudeRef: latitude < 0 ? 'S' : 'N',
    GPSLatitude: formatCoordinate(latitude),
    GPSLongitudeRef: longitude < 0 ? 'W' : 'E',
    GPSLongitude: formatCoordinate(longitude),
  };
}

function createXmp(title, keywords) {
  const keywordItems = keywords.map(keyword => `<rdf:li>${keyword}</rdf:li>`);
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description rdf:about="" xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:title><rdf:Alt><rdf:li xml:lang="x-default">${title}</rdf:li></rdf:Alt></dc:title>
<dc:subject><rdf:Bag>${keywordItems.join('')}</rdf:Bag></dc:subject>
</rdf:Description></rdf:RDF></x:xmpmeta>`;
}

function renderShapes(shapes, width, height) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${WIDTH} ${HEIGHT}" preserveAspectRatio="xMidYMid slice">${shapes}</svg>`;
  return sharp(Buffer.from(svg));
}

async function createPhoto({ directory, camera, utcOffset, position }, photo) {
  const [name, drawScene, paletteName, time, description, isPortrait] = photo;
  const localTime = `${YEAR}-${time}`;
  const modifiedAt = Date.parse(localTime + utcOffset);
  const random = createSceneRandom(modifiedAt / 1000);
  const [width, height] = isPortrait
    ? [camera.height, camera.width]
    : [camera.width, camera.height];
  const scene = { random, palette: PALETTES[paletteName] };

  const bytes = await renderShapes(drawScene(scene), width, height)
    .withExif({
      IFD0: { ...camera.imageTags, ImageDescription: description },
      IFD2: {
        ...camera.exposureTags,
        DateTimeOriginal: localTime.replaceAll('-', ':').replace('T', ' '),
        OffsetTimeOriginal: utcOffset,
        ISOSpeedRatings: String(ISO_SPEEDS[paletteName]),
        Flash: FLASH_OFF,
      },
      IFD3: position ? createGpsTags(position, random) : {},
    })
    .withXmp(createXmp(description, directory.split('/').slice(1)))
    .withIccProfile(camera.colorProfile)
    .jpeg({ quality: 92 })
    .toBuffer();
  return { path: `${directory}/${name}.jpg`, bytes, modifiedAt };
}

export function createPhotos() {
  return Promise.all(
    ALBUMS.flatMap(album =>
      album.photos.map(photo => createPhoto(album, photo)),
    ),
  );
}

/** Returns the PNG that the sample video pans across. */
export function createVideoBackdrop() {
  const scene = { random: createSceneRandom(YEAR), palette: PALETTES.sunset };
  return renderShapes(drawSailboats(scene), 1920, 1440).png().toBuffer();
}
