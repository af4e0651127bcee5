const CODEC_NAMES = {
  opus: 'Opus',
  vorbis: 'Vorbis',
  speex: 'Speex',
  wavpack: 'WavPack',
  musepack: 'Musepack',
};
export const codecName = codec => CODEC_NAMES[codec] ?? codec.toUpperCase();
