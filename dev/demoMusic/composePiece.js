import { encodeFlac } from './encodeFlac.js';
import { writeScore } from './score/writeScore.js';
import { master } from './sound/master.js';
import { mix } from './sound/mix.js';
import { STYLE_OF_GENRE } from './styles/index.js';

/** mm:ss.xx */
const lrcTime = seconds => new Date(seconds * 1000).toISOString().slice(14, 22);

/** The contents of a piece's files. `lrc` is undefined without timed lyrics. */
export async function composePiece(piece) {
  const style = STYLE_OF_GENRE[piece.genre];
  const score = writeScore(piece, style);
  const samples = master(mix(score, style.roomSeconds), score.levelDb);
  return {
    flac: await encodeFlac(samples, piece),
    lrc: piece.timedLyrics
      ?.map((line, index) => `[${lrcTime(score.lineSeconds[index])}]${line}\n`)
      .join(''),
  };
}
