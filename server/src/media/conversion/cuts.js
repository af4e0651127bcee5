import { fileKbps } from '../../../../protocol/media.js';
import {
  FIRST_SEGMENT_SECONDS,
  MIX_SAMPLE_RATE,
  TAIL_SECONDS,
} from '../../../../protocol/segments.js';
import { FfmpegFailure } from '../../ffmpeg/runFfmpeg.js';
import { seekTo } from '../../ffmpeg/trimToExcerpt.js';
import { decodeFrames } from './decodeFrames.js';
import { BARE_MP3_MUXER, SOUND_ONLY, asMp3 } from './ffmpegOptions.js';
import { readPacketList, writeAndListPackets } from './packetList.js';

// A cut is `{ bytes, sampleRate, startFrame, endFrame }`: encoded audio that
// decodes to those frames of the file, which reach past the wanted span.

// A decoder needs this long to settle after starting in mid-stream. At low bit
// rates, MP3's reservoir and HE-AAC's headers reach further back.
const PACKET_LEAD_SECONDS = { usual: 0.4, lowBitRate: 1.2 };
const LOW_KBPS = 80;
const ENCODED_LEAD_SECONDS = 0.1;

const PACKET_MUXERS = {
  'mp3 in mp3': BARE_MP3_MUXER,
  'aac in mp4': 'adts',
  'aac in adts': 'adts',
  'opus in ogg': 'ogg',
  'vorbis in ogg': 'ogg',
};
// These cannot mark a last packet as short, so it decodes in full.
const FIXED_LENGTH_MUXERS = [BARE_MP3_MUXER, 'adts'];
// RFC 9639, 8.2: the low 32 bits of the stream's total samples.
const FLAC_LENGTH_OFFSET = 22;

/** The cut in what ffmpeg wrote to `muxer`, having started at a `second` of the file. */
function readCut({ bytes, log }, muxer, second) {
  const { sampleRate, layout, packets } = readPacketList(log);
  const [first = { start: 0, length: 0 }] = packets;
  const last = packets.at(-1) ?? first;
  const { length } = FIXED_LENGTH_MUXERS.includes(muxer) ? first : last;
  const origin = Math.round(second * sampleRate);
  return {
    bytes,
    sampleRate,
    layout,
    startFrame: origin + first.start,
    endFrame: origin + last.start + length,
  };
}

/**
 * A file's first packets, with no wait for ffmpeg to start. Null for any other span, and
 * where they would not be what the rest of the track is sent as.
 */
export function cutOpening(converter, track, span, { copied, kbps }) {
  const isSentAsItIs =
    copied ||
    (!kbps &&
      !track.isJoined &&
      track.container === 'flac' &&
      track.sampleRate === MIX_SAMPLE_RATE);
  return isSentAsItIs && span.toSecond <= FIRST_SEGMENT_SECONDS
    ? converter.cutDirectly(track, span)
    : null;
}

/** The file's own packets, so nothing is lost or added. Null where they cannot be used. */
export async function cutPackets(converter, track, span, demand) {
  const muxer = PACKET_MUXERS[`${track.codec} in ${track.container}`];
  if (!muxer) {
    return null;
  }
  const rate = fileKbps(track) < LOW_KBPS ? 'lowBitRate' : 'usual';
  const earliest = Math.max(0, span.fromSecond - PACKET_LEAD_SECONDS[rate]);
  const second = Number(earliest.toFixed(1));
  const seconds = span.toSecond + TAIL_SECONDS - second;
  const output = [
    ...SOUND_ONLY,
    ...['-c', 'copy', '-t', seconds.toFixed(1)],
    ...(second > 0 ? ['-copypriorss', '0'] : []),
    ...writeAndListPackets(muxer),
  ];
  const input = [
    // Applied in full, an edit list that was rounded down can hide the last packet.
    ...(track.container === 'mp4' ? ['-advanced_editlist', '0'] : []),
    ...seekTo(second),
  ];
  try {
    const options = { file: track.file, input, output };
    const cut = readCut(await converter.run(options, demand), muxer, second);
    return ['mono', 'stereo'].includes(cut.layout) ? cut : null;
  } catch (error) {
    if (error instanceof FfmpegFailure && !error.hung) {
      return null;
    }
    throw error;
  }
}

/** The decoded sound, encoded afresh: as MP3 at `kbps`, or as FLAC without. */
export async function cutEncoded(converter, track, span, kbps, demand) {
  const second = Math.max(0, span.fromSecond - ENCODED_LEAD_SECONDS);
  const muxer = kbps ? BARE_MP3_MUXER : 'flac';
  const encoded = await decodeFrames(converter, track, demand, {
    from: Math.round(second * MIX_SAMPLE_RATE),
    to: Math.round((span.toSecond + TAIL_SECONDS) * MIX_SAMPLE_RATE),
    output: [
      ...(kbps ? asMp3(kbps) : ['-c:a', 'flac']),
      ...writeAndListPackets(muxer),
    ],
  });
  const cut = readCut(encoded, muxer, second);
  if (!kbps) {
    // Through a pipe, ffmpeg cannot go back to fill this in.
    cut.bytes.writeUInt32BE(cut.endFrame - cut.startFrame, FLAC_LENGTH_OFFSET);
  }
  return { ...cut, isUnpadded: !kbps };
}
