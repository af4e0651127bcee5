import { crc32 } from 'node:zlib';
import { REASONS } from '../reasons.js';
import { askFfmpeg } from '../../tags/askFfmpeg.js';
import { describeFormat } from '../../tags/audioFormat.js';
import { measureSound } from '../../tags/measureSound.js';
import { parseTags } from '../../tags/parseTags.js';
import { picturesIn } from '../../tags/picturesIn.js';
import { rejoinSlashes } from '../../tags/rejoinSlashes.js';
import { tidyTags } from '../../tags/tidyTags.js';

/** Changes with the pictures; null where there are none. */
const pictureRevision = pictures =>
  pictures.length > 0
    ? pictures.reduce((sum, { data }) => crc32(data, sum), 0).toString(36)
    : null;

// The cases in which music-metadata is known to miss or garble tags.
const mayHideTags = ({ container }, native) =>
  container === 'matroska' ||
  (['mp4', 'dff'].includes(container) && !tidyTags(native).title) ||
  Object.keys(native).join() === 'AIFF';

/** What music-metadata found, with ffmpeg's word on whatever it left in doubt. */
async function establish(file, parsed, { path, ffmpegPath }) {
  const format = describeFormat(parsed.format);
  const native = rejoinSlashes(parsed, file, format.container);
  const { seconds, fingerprint } = measureSound(file, format);
  const isCertain = seconds > 0 && format.codec !== 'other';
  const needsFfmpeg = !isCertain || mayHideTags(format, native);
  if (!needsFfmpeg || !ffmpegPath) {
    format.seconds = seconds ?? format.seconds;
    const awaitsFfmpeg = needsFfmpeg || undefined;
    return { format, native, fingerprint, awaitsFfmpeg };
  }
  // Counting the frames of an MP3 is enough; any other doubtful file must prove that it decodes.
  const decode = !isCertain && format.container !== 'mp3';
  const answer = await askFfmpeg(ffmpegPath, path, { decode });
  const settled = isCertain ? format : describeFormat(answer.format);
  return {
    format: { ...settled, seconds: isCertain ? seconds : settled.seconds },
    native: { ...native, ...answer.native },
    fingerprint: measureSound(file, settled).fingerprint,
  };
}

/** A file's format, length, fingerprint and tidied tags, or a `problem`. */
export async function readAudioFile(file, options) {
  const parsed = await parseTags(
    { tokenizer: file, bytesAt: file.bytesAt.bind(file) },
    { skipCovers: options.skipCovers },
  );
  const { format, native, fingerprint, awaitsFfmpeg } = await establish(
    file,
    parsed,
    options,
  );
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
    durationMs,
    fingerprint,
    picture: options.skipCovers
      ? undefined
      : pictureRevision(picturesIn(parsed)),
    tags: tidyTags(native),
    awaitsFfmpeg,
  };
}
