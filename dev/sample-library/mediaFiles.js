// The audio and video files. generateMedia.js encodes them into media/.

const MP3 = {
  extension: 'mp3',
  codecArguments: ['-c:a', 'libmp3lame', '-b:a', '48k', '-ar', '32000'],
};
const AAC = {
  extension: 'm4a',
  codecArguments: ['-c:a', 'aac', '-b:a', '32k', '-ar', '24000'],
};

// A track is [title, duration in seconds, frequency of its root note in Hz].
const RECORDS = [
  {
    tags: {
      album: 'Harbour Sketches',
      artist: 'The Lantern Quartet',
      genre: 'Ambient',
      date: '2024',
    },
    format: MP3,
    modifiedAt: '2024-10-05T13:22:41Z',
    tracks: [
      ['Morning Ferry', 47, 262],
      ['Low Tide', 38, 196],
      ['Signal Lights', 52, 294],
    ],
  },
  {
    tags: {
      album: 'Music Box Études',
      artist: 'Clockwork Ensemble',
      genre: 'Classical',
      date: '2021',
    },
    format: AAC,
    modifiedAt: '2025-02-16T19:48:07Z',
    tracks: [
      ['Prelude', 41, 392],
      ['Slow Waltz', 64, 330],
    ],
  },
];

const TRACKS = RECORDS.flatMap(({ tags, format, modifiedAt, tracks }) =>
  tracks.map(([title, durationSeconds, rootFrequency], index) => ({
    path: `Music/${tags.album}/0${index + 1} ${title}.${format.extension}`,
    mediaName: `${title.toLowerCase().replaceAll(' ', '-')}.${format.extension}`,
    modifiedAt,
    tags: { ...tags, title, track: `${index + 1}/${tracks.length}` },
    codecArguments: format.codecArguments,
    durationSeconds,
    rootFrequency,
  })),
);

const VIDEO = {
  path: 'Pictures/Lisbon/VID_2060.mp4',
  mediaName: 'river.mp4',
  modifiedAt: '2026-09-11T18:51:32Z',
  tags: { title: 'Evening on the river' },
  durationSeconds: 12,
  rootFrequency: 220,
};

module.exports = { TRACKS, VIDEO };
