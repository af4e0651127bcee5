import {
  ADTS,
  AdtsOutputFormat,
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
import { TAIL_SECONDS } from './segments.js';

// A decoder needs this long to settle after starting in mid-stream.
const LEAD_SECONDS = 1.2;
const FORMATS = [MP4, OGG, FLAC, WAVE, MP3, ADTS];
const MUXERS = {
  mp3: () => new Mp3OutputFormat({ xingHeader: false }),
  aac: () => new AdtsOutputFormat(),
  opus: () => new OggOutputFormat(),
  vorbis: () => new OggOutputFormat(),
  flac: () => new FlacOutputFormat(),
};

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
  return new Uint8Array(output.target.buffer);
}

/**
 * Opens a Mediabunny source. `cut(span, sampleRate)` gives the file's own packets for a span as
 * `{ bytes, sampleRate, startFrame, endFrame, endsFile }`, counted in frames of that rate.
 */
export async function openPacketCutter(source) {
  const input = new Input({ source, formats: FORMATS });
  const [track] = await input.getAudioTracks();
  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  const sink = new EncodedPacketSink(track);
  const opening = await sink.getFirstPacket();
  // An encoder's delay lies before zero, but a recorded broadcast can start at any time after.
  const origin = Math.max(0, opening.timestamp);

  async function readPackets({ fromSecond, toSecond }) {
    const from = origin + fromSecond - LEAD_SECONDS;
    const packets = [];
    let packet = (await sink.getPacket(from)) ?? opening;
    while (packet?.timestamp < origin + toSecond + TAIL_SECONDS) {
      packets.push(packet);
      packet = await sink.getNextPacket(packet);
    }
    return { packets, endsFile: !packet };
  }

  async function cut(span, sampleRate) {
    const frameAt = second => Math.round((second - origin) * sampleRate);
    const { packets, endsFile } = await readPackets(span);
    // MP4 can call its last packet short, yet it decodes in full.
    const { duration } = (codec === 'aac' && packets.at(-2)) || packets.at(-1);
    return {
      bytes: await mux(packets, codec, decoderConfig),
      sampleRate,
      startFrame: frameAt(packets[0].timestamp),
      endFrame: frameAt(packets.at(-1).timestamp + duration),
      endsFile,
    };
  }

  return { input, codec, decoderConfig, startSecond: opening.timestamp, cut };
}
