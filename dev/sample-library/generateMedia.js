// Usage: node dev/sample-library/generateMedia.js
//
// Encodes media/, which is committed so that the preview does not need ffmpeg.
const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { loadModule } = require('../loadModule');
const { TRACKS, VIDEO } = require('./mediaFiles');

const FRAME_RATE = 25;

/** Returns the ffmpeg input of a decaying sine that steps through a harmonic series. */
function getMelodyInput({ rootFrequency, durationSeconds }) {
  const frequency = `${rootFrequency}*(4+mod(floor(2*t)*3+floor(t/4),5))/4`;
  const sample = `0.3*sin(2*PI*${frequency}*mod(t,0.5))*exp(-9*mod(t,0.5))`;
  return [
    '-f',
    'lavfi',
    '-i',
    `aevalsrc='${sample}':c=stereo:d=${durationSeconds}`,
  ];
}

function encodeFile({ mediaName, tags }, ffmpegArguments, input) {
  const tagArguments = Object.entries(tags).flatMap(([name, value]) => [
    '-metadata',
    `${name}=${value}`,
  ]);
  const outputPath = path.join(__dirname, 'media', mediaName);
  execFileSync(
    'ffmpeg',
    ['-v', 'error', '-y', ...ffmpegArguments, ...tagArguments, outputPath],
    { input },
  );
}

async function generateMedia() {
  for (const track of TRACKS) {
    encodeFile(track, [...getMelodyInput(track), ...track.codecArguments]);
  }

  const { createVideoBackdrop } = await loadModule(require.resolve('./photos'));
  const panFilter = 'loop=-1:1,crop=1280:720:x=2*n:y=520,format=yuv420p';
  encodeFile(
    VIDEO,
    [
      ...['-f', 'image2pipe', '-r', String(FRAME_RATE), '-i', '-'],
      ...getMelodyInput(VIDEO),
      ...['-vf', panFilter, '-t', String(VIDEO.durationSeconds)],
      ...['-c:v', 'libx264', '-crf', '24', '-c:a', 'aac', '-b:a', '48k'],
    ],
    await createVideoBackdrop(),
  );
}

generateMedia();
