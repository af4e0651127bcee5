import { isRefusedFile, runFfmpeg } from '../ffmpeg/runFfmpeg.js';

const COUNTED_RATE = 8000;

const outputFor = decode => [
  ...['-map', '0:a:0', ...(decode ? [] : ['-c', 'copy']), '-f', 'null', '-'],
  ...['-map_metadata', '0', '-map_metadata', '0:s:a:0', '-map_chapters', '-1'],
  ...['-f', 'ffmetadata', 'pipe:1'],
];

const tagsIn = ffmetadata =>
  [...ffmetadata.matchAll(/^([^=;\n]+)=((?:\\[^]|[^\\\n])*)/gm)].map(
    ([, id, value]) => ({ id, value: value.replace(/\\([^])/g, '$1') }),
  );

// A layout is a word, "5.1(side)" or "3 channels".
function channelsIn(layout) {
  const [, main, bass = 0] = /^(\d+)(?:\.(\d))?/.exec(layout) ?? [];
  return { mono: 1, stereo: 2, quad: 4 }[layout] ?? Number(main) + Number(bass);
}

function formatIn(log) {
  const stream = /^ +Stream #0:.*: Audio: (\w+).*?, (\d+) Hz, (.*)/m.exec(log);
  const [layout = '', samples = ''] = stream?.[3].split(', ') ?? [];
  const [, hours, minutes, seconds] =
    [...log.matchAll(/ time=(\d+):(\d+):([\d.]+)/g)].at(-1) ?? [];
  return {
    container: /^Input #0, (\S+), from/m.exec(log)?.[1],
    codec: stream?.[1],
    sampleRate: Number(stream?.[2]),
    numberOfChannels: channelsIn(layout),
    // As in "s16p" or "s32 (24 bit)".
    bitsPerSample: Number(samples.match(/\d+/g)?.at(-1)),
    hasVideo: /^ +Stream #0:.*: Video: (?!.*attached pic)/m.test(log),
    duration: hours * 3600 + minutes * 60 + Number(seconds),
  };
}

/**
 * Has ffmpeg go through a whole file, and answers in music-metadata's shape:
 * `{ format, native }`, both empty where it finds no audio.
 */
export async function askFfmpeg(ffmpegPath, file, { decode }) {
  try {
    const { bytes, log } = await runFfmpeg(ffmpegPath, {
      file,
      output: outputFor(decode),
      logLevel: 'info',
    });
    return { format: formatIn(log), native: { ffmpeg: tagsIn(`${bytes}`) } };
  } catch (error) {
    if (!isRefusedFile(error)) {
      throw error;
    }
    return { format: {}, native: {} };
  }
}

/** A joined file's length by a count of its sound, since even its timestamps cannot be believed. */
export async function decodedSeconds(ffmpegPath, file) {
  let count = 0;
  await runFfmpeg(ffmpegPath, {
    file,
    isJoined: true,
    output: ['-ac', 1, '-ar', COUNTED_RATE, '-f', 'u8', '-'],
    onOutput: ({ length }) => (count += length),
  });
  return count / COUNTED_RATE;
}
