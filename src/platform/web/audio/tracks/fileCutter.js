import { BlobSource } from 'mediabunny';
import { openPacketCutter } from '../../../../../protocol/packetCutter.js';
import { segmentOfCut } from '../../../../../protocol/segments.js';
import { soundEndSecond } from './fileEnding.js';
import { rateToDecodeAt } from './pieces.js';

// Several files are open at once, and each is read a few seconds at a time.
const READING = { maxCacheSize: 2 ** 20, useStreamReader: false };

/** Returns the function that cuts a span of a whole file into a segment, as the server would. */
export async function openCutter(file) {
  const cutter = await openPacketCutter(new BlobSource(file, READING));
  const stream = { ...cutter.decoderConfig, codec: cutter.codec };
  const rate = rateToDecodeAt(stream.codec, stream.sampleRate);
  const soundEndFrame = async ({ endFrame }) =>
    Math.round(rate * (await soundEndSecond(file, stream, endFrame / rate)));

  return async span => {
    const cut = await cutter.cut(span, rate);
    const lengthFrames = cut.endsFile ? await soundEndFrame(cut) : Infinity;
    return new Blob(segmentOfCut(cut, span, lengthFrames)).arrayBuffer();
  };
}
