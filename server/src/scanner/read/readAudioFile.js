import { crc32 } from 'node:zlib';
import { mayBeVideo } from '../../files/fileKinds.js';
import { REASONS } from '../reasons.js';
import { askFfmpeg, decodedSeconds } from '../../tags/askFfmpeg.js';
import { describeFormat, hasMovingPicture } from '../../tags/audioFormat.js';
import { audioSpan } from '../../tags/audioSpan.js';
import { hasCertainLength } from '../../tags/certainLength.js';
import { fingerprintSound } from '../../tags/fingerprint.js';
import { isJoinedFile } from '../../tags/joinedFiles.js';
import { parseTags } from '../../tags/parseTags.js';
import { picturesIn } from '../../tags/picturesIn.js';
import { tidyTags } from '../../tags/tidyTags.js';

/** Changes with the pictures; null where there are none. */
const pictureRevision = pictures =>
  pictures.length > 0
    ? pictures.reduce((sum, { data }) => crc32(data, sum), 0).toString(36)
    : null;

const bitRateKbps = ({ bitrate }, { start, end }, durationMs) =>
  Math.round(
    bitrate / 1000 || Math.min((8 * (end - start)) / durationMs, 2 ** 30),
  );

// music-metadata misses Matroska's album tags, QuickTime's tags and the frames of ID3v2.2
// in an ID3v2.4 tag, and reads AIFF's own tags as ASCII.
const mayHideTags = ({ format, native, quality }) =>
  /^(EBML|qt)/.test(format.container) ||
  Object.keys(native).join() === 'AIFF' ||
  quality.warnings.some(({ message }) =>
    message.includes('ID3v2.4 frame-header-ID: T'),
  );

/** What music-metadata found, with ffmpeg's word on whatever it left in doubt. */
async function confirm(file, parsed, ffmpegPath) {
  const { native, content } = parsed;
  const withSpan = found => {
    const format = describeFormat(found);
    const span = audioSpan(file, format.container, content);
    format.isJoined = isJoinedFile(file, span, format) || undefined;
    return { format, span };
  };
  const { format, span } = withSpan(parsed.format);
  if ((format.isJoined || parsed.hasStrayBytes) && ffmpegPath) {
    const seconds = await decodedSeconds(ffmpegPath, file.fileInfo.path);
    return { format: { ...format, seconds, bitrate: undefined }, span, native };
  }
  const isCertain =
    !format.isJoined &&
    format.codec !== 'other' &&
    hasCertainLength(file, span, format);
  if (isCertain && !mayHideTags(parsed)) {
    return { format, span, native };
  }
  if (!ffmpegPath) {
    return { format, span, native, awaitsFfmpeg: true };
  }
  // Counting the frames of an MP3 is enough; any other doubtful file must prove that it decodes.
  const decode = !isCertain && format.container !== 'mp3';
  const answer = await askFfmpeg(ffmpegPath, file.fileInfo.path, { decode });
  return {
    ...(isCertain ? { format, span } : withSpan(answer.format)),
    native: { ...native, ...answer.native },
    hasVideo: !parsed.format.container && answer.format.hasVideo,
  };
}

/** The times in FLAC's cue sheet block. Chapters that come from tags have no `sampleOffset`. */
const cueStartsIn = ({ container, chapters }) =>
  /^(flac|ogg)/i.test(container) && chapters?.[1]?.sampleOffset
    ? chapters.map(({ start }) => start)
    : undefined;

/** A file's format, length, fingerprint and tidied tags, or a `problem`, or `isVideo`. */
export async function readAudioFile(
  file,
  { ffmpegPath, skipCovers, codePage },
) {
  file.setPosition(0);
  const parsed = await parseTags(
    { tokenizer: file, bytesAt: file.bytesAt.bind(file) },
    {
      skipCovers,
      duration: true,
      estimateCbrDuration: true,
      // In an MP4, that would mean reading its whole table of samples.
      includeChapters: file.textAt(4, 4) !== 'ftyp',
    },
  );
  const isVideo = found =>
    hasMovingPicture(found) && mayBeVideo(file.fileInfo.path);
  if (isVideo(parsed.format)) {
    return { isVideo: true };
  }
  const { format, span, native, awaitsFfmpeg, hasVideo } = await confirm(
    file,
    parsed,
    ffmpegPath,
  );
  if (isVideo({ hasVideo })) {
    return { isVideo: true };
  }
  const durationMs = Math.round(1000 * format.seconds);
  if (!(durationMs > 0 && durationMs < 2 ** 31)) {
    const problem = awaitsFfmpeg ? REASONS.needsFfmpeg : REASONS.noAudio;
    return { problem, awaitsFfmpeg };
  }
  return {
    container: format.container,
    codec: format.codec,
    lossless: format.lossless,
    sampleRate: format.sampleRate,
    bitDepth: format.bitDepth,
    channels: format.channels,
    bitRateKbps: bitRateKbps(format, span, durationMs),
    durationMs,
    fingerprint: fingerprintSound(file, span, format),
    picture: skipCovers ? undefined : pictureRevision(picturesIn(parsed)),
    tags: tidyTags(native, codePage),
    cueStarts: cueStartsIn(parsed.format),
    isJoined: format.isJoined,
    codePage,
    awaitsFfmpeg,
  };
}
