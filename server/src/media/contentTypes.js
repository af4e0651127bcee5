const CONTENT_TYPES = {
  mp3: 'audio/mpeg',
  m4a: 'audio/mp4',
  aac: 'audio/aac',
  flac: 'audio/flac',
  ogg: 'audio/ogg',
  wav: 'audio/wav',
  aiff: 'audio/aiff',
  wma: 'audio/x-ms-wma',
  mka: 'audio/x-matroska',
  wv: 'audio/x-wavpack',
  ape: 'audio/x-ape',
  mpc: 'audio/x-musepack',
  dsf: 'audio/x-dsf',
  dff: 'audio/x-dff',
};

export const contentTypeOf = extension =>
  CONTENT_TYPES[extension] ?? 'application/octet-stream';
