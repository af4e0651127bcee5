// Downloaders and recorders save plain sound under these too.
const VIDEO = 'mp4 m4v mov 3gp 3g2 webm mkv ogv ogx asf wmv avi flv mpg mpeg';

const EXTENSIONS = {
  audio: `mp3 mp2 mpa mpga flac m4a m4b m4p m4r 3ga aac ogg oga opus spx wav wave bwf rf64 aif aiff aifc wma wv ape mpc mka weba dsf dff tta tak shn caf w64 ac3 eac3 ec3 dts au amr ${VIDEO}`,
  unplayable: 'aa aax oma aa3 ra rm ofr la vqf mlp thd mid midi mod s3m xm sid',
  image: 'jpg jpeg jpe jfif png webp gif bmp tif tiff avif',
  lyrics: 'lrc txt',
  cueSheet: 'cue',
  playlist: 'm3u m3u8 pls xspf wpl zpl asx wax b4s nsp',
};

const KINDS = new Map(
  Object.entries(EXTENSIONS).flatMap(([kind, extensions]) =>
    extensions.split(' ').map(extension => [extension, kind]),
  ),
);

export const extensionOf = name =>
  name.slice(name.lastIndexOf('.') + 1 || name.length).toLowerCase();

export const withoutExtension = name => name.slice(0, name.lastIndexOf('.'));

/** A key of `EXTENSIONS`, or `biography`; undefined for any other file. */
export const kindOfFile = name =>
  KINDS.get(extensionOf(name)) ??
  (/(^|\/)artist\.nfo$/i.test(name) ? 'biography' : undefined);

const VIDEO_EXTENSIONS = new Set(VIDEO.split(' '));

export const mayBeVideo = name => VIDEO_EXTENSIONS.has(extensionOf(name));

export const isAboutArtist = name => /^artist\.\w+$/i.test(name);

export const MAX_BYTES = {
  lyrics: 128 * 1024,
  cueSheet: 256 * 1024,
  biography: 1024 * 1024,
  playlist: 4 * 1024 * 1024,
};
