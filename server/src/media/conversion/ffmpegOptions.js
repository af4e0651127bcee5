export const SOUND_ONLY = ['-map', '0:a:0', '-map_metadata', '-1'];
export const AS_FLAC = ['-c:a', 'flac', '-f', 'flac'];
export const BARE_MP3_MUXER = 'mp3:id3v2_version=0:write_xing=0';

// The others keep time in milliseconds, or decode differently after a seek.
const EXACT_CONTAINERS = 'mp3 mp4 adts flac ogg wav aiff wavpack ape'.split(
  ' ',
);

export const seeksExactly = ({ container, codec, isJoined }) =>
  !isJoined && (EXACT_CONTAINERS.includes(container) || codec === 'tta');

export const asMp3 = kbps => ['-c:a', 'libmp3lame', '-b:a', `${kbps}k`];
