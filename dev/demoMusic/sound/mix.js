import memoize from 'lodash/memoize.js';
import { frequencyHzOf } from '../score/harmony.js';
import { addRoom } from './room.js';
import { addInto, fadeOut, gainOf, samplesIn, silence } from './signal.js';

/** Sounds each pitch once, at its longest, and cuts every note from that. */
function createSampler({ sound, releaseSeconds }, notes) {
  const longestTake = memoize(pitch => {
    const lengths = notes
      .filter(note => note.pitch === pitch)
      .map(note => note.seconds);
    return sound(frequencyHzOf(pitch), Math.max(...lengths) + releaseSeconds);
  });
  return ({ pitch, seconds }) =>
    fadeOut(
      longestTake(pitch).slice(0, samplesIn(seconds + releaseSeconds)),
      releaseSeconds,
    );
}

/** Plays a score in a room, as [left, right]. Pans run from -1 to 1. */
export function mix({ parts, seconds }, roomSeconds) {
  const left = silence(seconds);
  const right = silence(seconds);
  const sentToRoom = silence(seconds);
  for (const { instrument, notes, gainDb, pan = 0, room = 0 } of parts) {
    const samplesOf = createSampler(instrument, notes);
    for (const note of notes) {
      const samples = samplesOf(note);
      const offset = samplesIn(note.startSeconds);
      const gain = gainOf(gainDb) * note.strength;
      const angle = ((pan + note.pan + 1) * Math.PI) / 4;
      addInto(left, samples, gain * Math.cos(angle), offset);
      addInto(right, samples, gain * Math.sin(angle), offset);
      addInto(sentToRoom, samples, gain * room, offset);
    }
  }
  addRoom([left, right], sentToRoom, roomSeconds);
  return [left, right];
}
