import { fitsQuality, lossyKbps } from '../../../../protocol/media.js';
import { segmentHeader } from '../../../../protocol/segments.js';
import { TAIL_SECONDS, cutEncoded, cutPackets } from './cuts.js';
import { trueSeconds } from './trackLength.js';

// Packets stop up to one short of the tail. A cut that falls shorter has met the track's end.
const PACKET_MAX_SECONDS = 0.08;
// Many MP3 files stop in mid-frame. A browser would drop that frame, and so miscount from the end.
const MP3_FILLER = Buffer.alloc(1441);

function chooseEncoding(track, { quality, packets }) {
  const fits = fitsQuality(track, quality);
  return {
    copied: fits && packets && !track.lossless,
    kbps: fits && track.lossless ? null : lossyKbps(track, quality),
  };
}

async function lengthFrames(converter, track, span, cut, demand) {
  const fullSeconds = span.toSecond + TAIL_SECONDS - PACKET_MAX_SECONDS;
  if (cut.endFrame >= fullSeconds * cut.sampleRate) {
    return Infinity;
  }
  return cut.isUnpadded
    ? cut.endFrame
    : Math.round(
        (await trueSeconds(converter, track, demand)) * cut.sampleRate,
      );
}

async function makeSegment(converter, track, span, { copied, kbps }, demand) {
  const cut =
    (copied && (await cutPackets(converter, track, span, demand))) ||
    (await cutEncoded(converter, track, span, kbps, demand));
  const { sampleRate } = cut;
  const length = await lengthFrames(converter, track, span, cut, demand);
  const from = span.fromSecond * sampleRate;
  const wantedTo = span.toSecond * sampleRate;
  const to = Math.min(wantedTo, length, cut.endFrame);
  const header = segmentHeader({
    sampleRate,
    leadFrames: Math.max(0, from - cut.startFrame),
    frameCount: Math.max(0, to - from),
    tailFrames: cut.endFrame - to,
    isLast: length <= wantedTo,
  });
  const filler = track.codec === 'mp3' && length < Infinity ? [MP3_FILLER] : [];
  return Buffer.concat(to > from ? [header, cut.bytes, ...filler] : [header]);
}

/**
 * A span of a track for the browser's engine, as `{ recipe, bytes }`; the layout
 * is in protocol/segments.js. A span past the end is empty, and marked as last.
 */
export async function segmentOf(converter, track, span, query, demand) {
  const encoding = chooseEncoding(track, query);
  const kind = encoding.copied ? 'packets' : (encoding.kbps ?? 'lossless');
  const recipe = `${span.fromSecond}-${span.toSecond}.${kind}`;
  const bytes = await converter.bytesOf(track, recipe, demand, job =>
    makeSegment(converter, track, span, encoding, job),
  );
  return { recipe, bytes };
}
