import { createChance } from '../chance.js';
import { scaleOf } from './harmony.js';

// Styles number their chords as musicians do, with 1 for the tonic.
const CLOSING_CHORDS = { cadence: [4, 5], home: [1] };
const FREE_BAR_SECONDS = [5.5, 8.5];

function layOutBars(piece, style, chance) {
  const themes = { ...CLOSING_CHORDS, ...style.progressions[piece.index] };
  const bars = [];
  let startSeconds = 0;
  for (const section of style.form) {
    const { theme, partNames, fromStrength, toStrength, slowing } = section;
    const swellPerBar = (toStrength - fromStrength) / section.bars;
    for (let index = 0; index < section.bars; index++) {
      const steadySeconds = piece.bpm
        ? (style.beatsPerBar * 60) / piece.bpm
        : chance.between(...FREE_BAR_SECONDS);
      const seconds = steadySeconds * (1 + slowing * (index + 1));
      bars.push({
        index,
        theme,
        startSeconds,
        seconds,
        seed: piece.title,
        scale: scaleOf(piece.key),
        beats: style.beatsPerBar,
        chord: themes[theme][index % themes[theme].length] - 1,
        turn: piece.index + (theme === 'chorus' ? 1 : 0),
        strength: fromStrength + swellPerBar * (index + 0.5),
        partNames,
        endsSection: index === section.bars - 1,
        isLast: theme === 'home',
      });
      startSeconds += seconds;
    }
  }
  return bars;
}

/** Every note of a piece, part by part, played with a human's unevenness. */
export function writeScore(piece, style) {
  const chance = createChance(piece.title);
  const bars = layOutBars(piece, style, chance);
  const barsWith = name => bars.filter(bar => bar.partNames.includes(name));

  const perform = (note, bar) => ({
    pitch: note.pitch,
    pan: note.pan ?? 0,
    startSeconds:
      bar.startSeconds +
      note.startBars * bar.seconds +
      chance.between(0, style.loosenessSeconds),
    seconds: note.lengthBars * bar.seconds,
    strength: note.strength * bar.strength * chance.between(0.9, 1),
  });

  const lastBar = bars.at(-1);
  return {
    seconds: lastBar.startSeconds + lastBar.seconds + style.roomSeconds,
    levelDb: style.levelDb + chance.between(-1.5, 1),
    lineSeconds: barsWith('tune')
      .filter(bar => bar.index % 2 === 0 && !bar.isLast)
      .map(bar => bar.startSeconds),
    parts: Object.entries(style.parts).map(([name, { play, ...part }]) => ({
      ...part,
      notes: barsWith(name).flatMap(bar =>
        play(bar).map(note => perform(note, bar)),
      ),
    })),
  };
}
