import {
  ADTS,
  AdtsOutputFormat,
  BlobSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  FLAC,
  FlacOutputFormat,
  Input,
  MP3,
  MP4,
  Mp3OutputFormat,
  OGG,
  OggOutputFormat,
  Output,
  WAVE,
  WavOutputFormat,
} from 'mediabunny';
import { segmentOfCut } from '../../../../../protocol/segments.js';
import { soundEndSecond } from './fileEnding.js';
import { rateToDecodeAt } from './pieces.js';

// A decoder needs the lead to settle, and the tail holds any padding of the encoder.
const MARGIN_SECONDS = { lead: 1.2, tail: 0.2 };
const FORMATS = [MP4, OGG, FLAC, WAVE, MP3, ADTS];
const MUXERS = {
  mp3: () => new Mp3OutputFormat({ xingHeader: false }),
  aac: () => new AdtsOutputFormat(),
  opus: () => new OggOutputFormat(),
  vorbis: () => new OggOutputFormat(),
  flac: () => new FlacOutputFormat(),
};
// Several files are open at once, and each is read a few seconds at a time.
const READING = { maxCacheSize: 2 ** 20, useStreamReader: false };

async function mux(packets, codec, decoderConfig) {
  const format = MUXERS[codec]?.() ?? new WavOutputFormat();
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  await output.start();
  for (const packet of packets) {
    const timestamp = packet.timestamp - packets[0].timestamp;
    await source.add(packet.clone({ timestamp }), { decoderConfig });
  }
  await output.finalize();
  return output.target.buffer;
}

/** Returns the function that cuts a span of a whole file into a segment, as the server would. */
export async function openCutter(file) {
  const source = new BlobSource(file, READING);
  const input = new Input({ source, formats: FORMATS });
  const track = await input.getPrimaryAudioTrack();
  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  const sampleRate = rateToDecodeAt(codec, decoderConfig.sampleRate);
  const sink = new EncodedPacketSink(track);
  const opening = await sink.getFirstPacket();
  // An encoder's delay lies before zero, but a recorded broadcast can start at any time after.
  const origin = Math.max(0, opening.timestamp);
  const frameAt = second => Math.round((second - origin) * sampleRate);

  async function readPackets({ fromSecond, toSecond }) {
    const from = origin + fromSecond - MARGIN_SECONDS.lead;
    const packets = [];
    let packet = (await sink.getPacket(from)) ?? opening;
    while (packet?.timestamp < origin + toSecond + MARGIN_SECONDS.tail) {
      packets.push(packet);
      packet = await sink.getNextPacket(packet);
    }
    return { packets, endsFile: !packet };
  }

  return async span => {
    const { packets, endsFile } = await readPackets(span);
    // MP4 can call its last packet short, yet it decodes in full.
    const { duration } = (codec === 'aac' && packets.at(-2)) || packets.at(-1);
    const end = packets.at(-1).timestamp + duration;
    const cut = {
      bytes: await mux(packets, codec, decoderConfig),
      sampleRate,
      startFrame: frameAt(packets[0].timestamp),
      endFrame: frameAt(end),
    };
    const lengthFrames = endsFile
      ? frameAt(await soundEndSecond(file, { ...decoderConfig, codec }, end))
      : Infinity;
    return new Blob(segmentOfCut(cut, span, lengthFrames)).arrayBuffer();
  };
}
