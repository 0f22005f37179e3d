import { getFileKind } from '../../src/catalogue/kinds';

const EXTENSIONS_BY_KIND = {
  image:
    'jpg jpeg png gif webp heic heif hif avif jxl bmp tif tiff svg psd ico dng cr2 cr3 nef arw raf orf rw2 pef srw',
  video:
    'mp4 m4v mov mkv webm avi wmv flv 3gp mpg ts mts m2ts vob mxf ogv rmvb',
  audio:
    'mp3 m4a m4b m4p m4r aac wav flac aif aiff ogg opus wma amr ape wv mka caf mid dsf',
  pdf: 'pdf',
  document:
    'txt md csv rtf html doc docx docm dotx xls xlsx xlsm xlsb ppt pptx pps odt ods odp odg fodt pages numbers key epub mobi azw3 djvu xps wpd pub vsdx eml',
  other: 'zip 7z apk exe iso dmg ttf db xmp m3u unknownextension',
};

test.each(Object.entries(EXTENSIONS_BY_KIND))(
  'the ordinary extensions of kind %s land in it, in any letter case',
  (kind, extensions) => {
    const names = `${extensions} ${extensions.toUpperCase()}`
      .split(' ')
      .map(extension => `file.${extension}`);
    expect(names.filter(name => getFileKind(name, null) !== kind)).toEqual([]);
  },
);

test.each([
  'application/octet-stream',
  'binary/octet-stream',
  'application/zip',
  'content/unknown',
  '*/*',
  '',
])('the generic MIME type "%s" falls back to the extension', mimeType => {
  expect(getFileKind('Report.DOCX', mimeType)).toBe('document');
});

test.each([
  ['scan', 'application/pdf', 'pdf'],
  ['download.bin', 'IMAGE/JPEG', 'image'],
  ['voice.webm', 'audio/webm; codecs=opus', 'audio'],
  ['Budget', 'application/vnd.google-apps.spreadsheet', 'document'],
])('%s with MIME type %s is %s', (name, mimeType, expectedKind) => {
  expect(getFileKind(name, mimeType)).toBe(expectedKind);
});

test.each([
  ['recording.ts', 'text/texmacs', 'video'],
  ['song.m4a', 'video/mp4', 'audio'],
  ['mix.m3u', 'audio/x-mpegurl', 'other'],
])(
  '%s overrides the misleading MIME type %s',
  (name, mimeType, expectedKind) => {
    expect(getFileKind(name, mimeType)).toBe(expectedKind);
  },
);

test.each(['pdf', 'README', 'photo.jpg.bak', 'name.', 'x.constructor'])(
  'the name "%s" has no known extension',
  name => {
    expect(getFileKind(name, null)).toBe('other');
  },
);
