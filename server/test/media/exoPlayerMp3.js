// How ExoPlayer 2.19 finds its place in a stereo 44.1 kHz MP3 that opens with an
// "Info" frame, by its Mp3Extractor, XingSeeker and ConstantBitrateSeekMap.

const KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const SAMPLE_RATE = 44_100;
const FRAME_SAMPLES = 1152;
const FRAME_MS = (1000 * FRAME_SAMPLES) / SAMPLE_RATE;
const TAG = { flags: 40, frames: 44, bytes: 48, table: 52, gapless: 177 };
const HAS_SIZE_AND_TABLE = 0x06;

function framesOf(mp3) {
  const frames = [];
  for (let at = 0; at < mp3.length; at += frames.at(-1).size) {
    if (mp3.readUInt16BE(at) !== 0xfffb) {
      throw new Error(`No frame starts at byte ${at}`);
    }
    const kbps = KBPS[mp3[at + 2] >> 4];
    const padding = (mp3[at + 2] >> 1) & 1;
    const size = Math.floor((kbps * FRAME_MS) / 8) + padding;
    frames.push({ at, kbps, size });
  }
  return frames;
}

function byTable(mp3) {
  const percentMs = (mp3.readUInt32BE(TAG.frames) * FRAME_MS) / 100;
  const stepBytes = mp3.readUInt32BE(TAG.bytes) / 256;
  const table = [...mp3.subarray(TAG.table, TAG.table + 100), 256];
  const rise = entry => table[entry + 1] - table[entry];
  return {
    byteAt(ms) {
      const entry = Math.floor(ms / percentMs);
      const share = ms / percentMs - entry;
      return Math.round((table[entry] + share * rise(entry)) * stepBytes);
    },
    msAt(byte) {
      const entry = table.findLastIndex(step => step <= byte / stepBytes);
      const share = (byte / stepBytes - table[entry]) / rise(entry);
      return (entry + share) * percentMs;
    },
  };
}

const byBitRate = ({ at, kbps, size }) => ({
  byteAt: ms => at + Math.floor((ms * kbps) / 8 / size) * size,
  msAt: byte => ((byte - at) * 8) / kbps,
});

export function openInExoPlayer(mp3) {
  const [, ...frames] = framesOf(mp3);
  const hasTable =
    (mp3.readUInt32BE(TAG.flags) & HAS_SIZE_AND_TABLE) === HAS_SIZE_AND_TABLE;
  const seeker = hasTable ? byTable(mp3) : byBitRate(frames[0]);
  const gapless = mp3.readUIntBE(TAG.gapless, 3);
  const [delay, padding] = [gapless >> 12, gapless & 0xfff];

  return {
    delay,
    samplesPlayed: frames.length * FRAME_SAMPLES - delay - padding,
    /** After a seek, how far the time that it reports is from the music that it plays. */
    errorMsAfterSeek(ms) {
      const byte = seeker.byteAt(ms);
      const index = frames.findIndex(({ at }) => at >= byte);
      return Math.abs(seeker.msAt(frames[index].at) - index * FRAME_MS);
    },
  };
}
