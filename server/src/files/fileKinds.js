const EXTENSIONS = {
  audio:
    'mp3 mp2 flac m4a m4b m4p aac ogg oga opus spx wav aif aiff aifc wma wv ape mpc mka weba dsf dff tta tak shn caf w64 ac3',
  image: 'jpg jpeg jpe jfif png webp gif',
  lyrics: 'lrc txt',
  cueSheet: 'cue',
  playlist: 'm3u m3u8',
};

const KINDS = new Map(
  Object.entries(EXTENSIONS).flatMap(([kind, extensions]) =>
    extensions.split(' ').map(extension => [extension, kind]),
  ),
);

export const extensionOf = name =>
  name.slice(name.lastIndexOf('.') + 1 || name.length).toLowerCase();

export const withoutExtension = name => name.slice(0, name.lastIndexOf('.'));

/** `audio`, `image`, `lyrics`, `cueSheet`, `playlist` or `biography`; undefined for any other file. */
export const kindOfFile = name =>
  KINDS.get(extensionOf(name)) ??
  (/(^|\/)artist\.nfo$/i.test(name) ? 'biography' : undefined);

export const isAboutArtist = name => /^artist\.\w+$/i.test(name);

export const MAX_BYTES = {
  lyrics: 128 * 1024,
  cueSheet: 256 * 1024,
  biography: 1024 * 1024,
  playlist: 4 * 1024 * 1024,
};
