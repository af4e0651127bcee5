import once from 'lodash/once.js';
import { audioSpan } from './audioSpan.js';

const ARTIST_FRAMES = { 'ID3v2.2': 'TP1', 'ID3v2.3': 'TPE1' };
const SLASHES = ['/', ' / ', '/ ', ' /'];
const ENCODINGS = ['latin1', 'utf16le', 'utf8'];

function bytesAroundSound(file, container) {
  const { start, end } = audioSpan(file, container);
  return Buffer.concat([file.bytesAt(0, start), file.bytesAt(end, Infinity)]);
}

function rejoin(tags, frame, tagBytes) {
  // The pieces come back trimmed, so only the file can say what stood between them.
  function slashAsWritten(before, after) {
    const isWritten = slash =>
      ENCODINGS.some(encoding =>
        tagBytes().includes(Buffer.from(before + slash + after, encoding)),
      );
    const hasOneFrame =
      tagBytes().indexOf(frame) === tagBytes().lastIndexOf(frame);
    return SLASHES.find(isWritten) ?? (hasOneFrame && '/');
  }

  // In this list a slash does part artists, unless the credit has it too.
  function slashAsCredited(before, after) {
    const credit = tags.flatMap(({ id, value }) => (id === frame ? value : []));
    return credit.join('/').includes(`${before}/${after}`) && '/';
  }

  function slashBetween(before, { id, value }) {
    if (before?.id !== id) {
      return false;
    }
    return id === frame
      ? slashAsWritten(before.value, value)
      : /^TXXX:ARTISTS$/i.test(id) && slashAsCredited(before.value, value);
  }

  const whole = [];
  tags.forEach((tag, index) => {
    const slash = slashBetween(tags[index - 1], tag);
    whole.push(
      slash ? { ...tag, value: whole.pop().value + slash + tag.value } : tag,
    );
  });
  return whole;
}

/**
 * The native tags with artist names made whole. music-metadata cuts those of
 * older ID3 tags at every slash, as the standard says, and so cuts "HI/LO" in two.
 */
export function rejoinSlashes({ native, quality }, file, container) {
  const tagBytes = once(() => bytesAroundSound(file, container));
  const whole = { ...native };
  for (const [type, frame] of Object.entries(ARTIST_FRAMES)) {
    const isRealList = ({ message }) =>
      message.includes(`${frame} uses non standard null-separator`);
    if (native[type] && !quality.warnings.some(isRealList)) {
      whole[type] = rejoin(native[type], frame, tagBytes);
    }
  }
  return whole;
}
