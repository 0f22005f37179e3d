import { drawBloom, drawMeadow } from './scenes/flowers';
import {
  drawBalloons,
  drawLake,
  drawLighthouse,
  drawMountains,
  drawSailboats,
  drawWoods,
} from './scenes/landscapes';
import {
  drawBridge,
  drawRooftops,
  drawTiles,
  drawTram,
} from './scenes/townscapes';

const PHONE_CAMERA = {
  width: 2016,
  height: 1512,
  colorProfile: 'p3',
  imageTags: { Make: 'Apple', Model: 'iPhone 15 Pro', Software: '26.0.1' },
  exposureTags: {
    LensMake: 'Apple',
    LensModel: 'iPhone 15 Pro back triple camera 6.765mm f/1.78',
    FNumber: '178/100',
    FocalLength: '6765/1000',
  },
};
const MIRRORLESS_CAMERA = {
  width: 2400,
  height: 1600,
  colorProfile: 'srgb',
  imageTags: {
    Make: 'FUJIFILM',
    Model: 'X-T5',
    Software: 'Digital Camera X-T5 Ver4.10',
    Copyright: '© 2026 Ridge Walking Club',
  },
  exposureTags: {
    CameraOwnerName: 'Ridge Walking Club',
    BodySerialNumber: '00418273',
    LensMake: 'FUJIFILM',
    LensModel: 'XF16-80mmF4 R OIS WR',
    LensSerialNumber: '07A52190',
    FNumber: '8/1',
    FocalLength: '23/1',
  },
};

// A photo is [name, drawScene, palette name, local time, description, isPortrait].
// `position` is [latitude, longitude].
export const ALBUMS = [
  {
    directory: 'Pictures/Lisbon',
    camera: PHONE_CAMERA,
    utcOffset: '+01:00',
    position: [38.7119, -9.1303],
    photos: [
      ['IMG_2041', drawRooftops, 'golden', '09-10T18:42:11', 'Alfama rooftops'],
      ['IMG_2044', drawTram, 'noon', '09-11T10:05:37', 'Tram 28'],
      ['IMG_2047', drawTiles, 'noon', '09-11T11:31:02', 'Tiled wall'],
      ['IMG_2052', drawSailboats, 'golden', '09-11T18:58:49', 'On the Tagus'],
      ['IMG_2058', drawBridge, 'sunset', '09-11T19:47:20', 'Bridge at sunset'],
      ['IMG_2063', drawRooftops, 'night', '09-11T22:14:55', 'City lights'],
      ['IMG_2071', drawBridge, 'dawn', '09-12T07:12:30', 'Early ferry'],
      ['IMG_2076', drawRooftops, 'noon', '09-12T14:03:09', 'Graça', true],
      ['IMG_2080', drawTiles, 'night', '09-12T15:26:44', 'Tile museum'],
      ['IMG_2085', drawSailboats, 'noon', '09-12T16:40:18', 'Belém marina'],
      ['IMG_2092', drawTram, 'night', '09-12T21:52:06', 'Last tram home'],
    ],
  },
  {
    directory: 'Pictures/Lisbon/Sintra',
    camera: PHONE_CAMERA,
    utcOffset: '+01:00',
    position: [38.7876, -9.4406],
    photos: [
      ['IMG_2101', drawWoods, 'mist', '09-13T09:20:41', 'Fog on the hills'],
      ['IMG_2107', drawBloom, 'mist', '09-13T11:48:13', 'Palace gardens'],
      ['IMG_2115', drawLighthouse, 'noon', '09-13T15:09:58', 'The cape', true],
      ['IMG_2122', drawLighthouse, 'sunset', '09-13T19:44:27', 'Last light'],
    ],
  },
  {
    directory: 'Pictures/Dolomites',
    camera: MIRRORLESS_CAMERA,
    utcOffset: '+02:00',
    position: [46.6187, 12.0853],
    photos: [
      ['DSCF0398', drawMountains, 'dawn', '07-04T05:41:15', 'First light'],
      ['DSCF0412', drawLake, 'noon', '07-04T11:17:52', 'Mountain lake'],
      ['DSCF0420', drawMeadow, 'noon', '07-04T14:33:08', 'Alpine meadow'],
      ['DSCF0431', drawMountains, 'sunset', '07-04T20:55:39', 'From the hut'],
      ['DSCF0436', drawLake, 'night', '07-04T23:28:04', 'Moonrise'],
      ['DSCF0447', drawBalloons, 'dawn', '07-05T06:02:46', 'Balloons'],
      ['DSCF0453', drawMountains, 'mist', '07-05T09:10:21', 'The pass', true],
      ['DSCF0468', drawWoods, 'golden', '07-05T19:36:57', 'Larch woods'],
      ['DSCF0475', drawBalloons, 'noon', '07-06T10:24:33', 'Over the valley'],
      ['DSCF0489', drawLake, 'sunset', '07-06T20:49:12', 'Paddling back'],
    ],
  },
  {
    directory: 'Pictures/Garden',
    camera: PHONE_CAMERA,
    utcOffset: '+01:00',
    position: null,
    photos: [
      ['IMG_1804', drawMeadow, 'dawn', '06-14T06:35:19', 'Wildflower bed'],
      ['IMG_1866', drawBloom, 'dawn', '08-02T08:12:43', 'Pink dahlia'],
      ['IMG_1871', drawBloom, 'noon', '08-02T12:50:07', 'Yellow dahlia', true],
      ['IMG_1902', drawBloom, 'golden', '08-16T18:21:36', 'Orange dahlia'],
      ['IMG_1915', drawMeadow, 'sunset', '08-23T20:04:50', 'Late summer'],
    ],
  },
];
