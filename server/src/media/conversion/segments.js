import mapValues from 'lodash/mapValues.js';
import {
  TAIL_SECONDS,
  segmentEncoding,
  segmentOfCut,
} from '../../../../protocol/segments.js';
import { isRefusedFile } from '../../ffmpeg/runFfmpeg.js';
import { cutEncoded, cutOpening, cutPackets } from './cuts.js';
import { endInFile } from './trackLength.js';

// Packets stop up to one short of the tail. A cut that falls shorter has met the file's end.
const PACKET_MAX_SECONDS = 0.08;
// Many MP3 files stop in mid-frame. A browser would drop that frame, and so miscount from the end.
const MP3_FILLER = Buffer.alloc(1441);

/** The frame at which the file ends, or Infinity where the cut does not reach it. */
async function fileEndFrame(converter, track, span, cut, demand) {
  const fullSeconds = span.toSecond + TAIL_SECONDS - PACKET_MAX_SECONDS;
  if (cut.endFrame >= fullSeconds * cut.sampleRate) {
    return Infinity;
  }
  if (cut.isUnpadded || track.endSecond) {
    return cut.endFrame;
  }
  // An ffmpeg that lacks the decoder can still copy packets. Only the join is then less exact.
  const seconds = await endInFile(converter, track, demand).catch(error => {
    if (!isRefusedFile(error)) {
      throw error;
    }
    return track.startSecond + track.durationMs / 1000;
  });
  return Math.round(seconds * cut.sampleRate);
}

async function makeSegment(converter, track, span, encoding, demand) {
  const endSecond = track.endSecond ?? Infinity;
  const inFile = mapValues(span, second =>
    Math.min(track.startSecond + second, endSecond),
  );
  const cut =
    (await cutOpening(converter, track, inFile, encoding)) ||
    (encoding.copied && (await cutPackets(converter, track, inFile, demand))) ||
    (await cutEncoded(converter, track, inFile, encoding.kbps, demand));
  const fileEnd = await fileEndFrame(converter, track, inFile, cut, demand);
  const origin = Math.round(track.startSecond * cut.sampleRate);
  const end = Math.min(fileEnd, Math.round(endSecond * cut.sampleRate));
  const [header, audio] = segmentOfCut(
    {
      ...cut,
      startFrame: cut.startFrame - origin,
      endFrame: cut.endFrame - origin,
    },
    span,
    end - origin,
  );
  const filler =
    track.codec === 'mp3' && fileEnd < Infinity ? [MP3_FILLER] : [];
  return Buffer.concat(audio ? [header, audio, ...filler] : [header]);
}

/** A span of a track for the browser's engine, as `{ recipe, bytes }`; the layout is in protocol/segments.js. */
export async function segmentOf(converter, track, span, query, demand) {
  const encoding = segmentEncoding(track, query);
  const kind = encoding.copied ? 'packets' : (encoding.kbps ?? 'lossless');
  const recipe = `${span.fromSecond}-${span.toSecond}.${kind}`;
  const bytes = await converter.bytesOf(track, recipe, demand, job =>
    makeSegment(converter, track, span, encoding, job),
  );
  return { recipe, bytes };
}
