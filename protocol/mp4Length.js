import { boxesAt, bytesOf, part, readIndex, textOf } from './mp4Boxes.js';

// Apple's gapless note: a zero, the priming, the padding and the true length.
const ITUNES_LENGTH = /iTunSMPB[^]{16} ?(?:[\dA-F]{8} ){3}([\dA-F]{16})/i;
const ITUNES_NOTE_BYTES = 80;
const FIRST_EDIT_AT = 8;

// Version 1 of a box has 64-bit times.
const isWide = box => box.getUint8(0) === 1;
const timescale = header => header.getUint32(isWide(header) ? 20 : 12);
const firstEdit = list =>
  isWide(list)
    ? [list.getBigUint64(FIRST_EDIT_AT), list.getBigInt64(16)].map(Number)
    : [list.getUint32(FIRST_EDIT_AT), list.getInt32(12)];

function packetsDuration(table) {
  let duration = 0;
  for (let at = 8; at < table.byteLength; at += 8) {
    duration += table.getUint32(at) * table.getUint32(at + 4);
  }
  return duration;
}

const isSound = track =>
  boxesAt(track, ['mdia', 'hdlr']).some(
    handler => textOf(part(handler, 8, 12)) === 'soun',
  );
const soundTrack = index => boxesAt(index, ['trak']).find(isSound);
const editList = track => boxesAt(track, ['edts', 'elst'])[0];

function editedLength(index) {
  const track = soundTrack(index);
  const edits = editList(track);
  const [movie] = boxesAt(index, ['mvhd']);
  const [media] = boxesAt(track, ['mdia', 'mdhd']);
  const [packets] = boxesAt(track, ['mdia', 'minf', 'stbl', 'stts']);
  if (!(movie && media && edits && packets)) {
    return null;
  }
  const [ticks, priming] = firstEdit(edits);
  const framesPerTick = timescale(media) / timescale(movie);
  // The edit is often in whole milliseconds. Where the packets agree with it, they are exact.
  const edited = Math.round(ticks * framesPerTick);
  const exact = packetsDuration(packets) - priming;
  return Math.abs(exact - edited) <= framesPerTick ? exact : edited;
}

function notedLength(index) {
  const bytes = bytesOf(index);
  const nextAt = from => bytes.indexOf('i'.charCodeAt(0), from);
  for (let at = nextAt(0); at !== -1; at = nextAt(at + 1)) {
    const text = textOf(part(index, at, at + ITUNES_NOTE_BYTES));
    const noted = ITUNES_LENGTH.exec(text);
    if (noted) {
      return parseInt(noted[1], 16);
    }
  }
  return null;
}

/** A file's frames without the encoder's padding; or null. `read(position, length)` gives its bytes. */
export async function readStatedFrameCount(fileBytes, read) {
  try {
    const index = await readIndex(fileBytes, read);
    return index && (notedLength(index) ?? editedLength(index));
  } catch (error) {
    // A box that is cut short says nothing.
    if (error instanceof RangeError) {
      return null;
    }
    throw error;
  }
}
