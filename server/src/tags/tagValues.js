import { REPLAY_GAIN_REFERENCE_LUFS } from '../../../protocol/loudness.js';

const TEXT_MAX_CHARS = 500;
const HIGHEST_NUMBER = 9999;
const R128_REFERENCE_LUFS = -23;

/** One line of composed text that PostgreSQL can store and index. */
export function cleanText(value) {
  const text = String(value).slice(0, TEXT_MAX_CHARS);
  const composed = /^[ -~]*$/.test(text)
    ? text
    : text.toWellFormed().normalize('NFC');
  // UTF-16 that a tagger ended with a single zero byte comes with U+FFFD for it.
  return composed.replace(/[ \u00a0\ufeff\p{Cc}]+|\ufffd$/gu, ' ').trim();
}

const within = (value, lowest, highest) =>
  value >= lowest && value <= highest ? value : undefined;

const decimal = text =>
  Number.parseFloat(
    text
      .replace(',', '.')
      .replace(/[−–]/, '-')
      .replace(/^([+-]) /, '$1'),
  );

/** "03", "3/12" and "3 of 12" are all 3. */
export const parseCount = text =>
  within(
    Number(/^(?:\p{L}{2,}\.? ?|#)?(\d+)/u.exec(text.normalize('NFKC'))?.[1]),
    1,
    HIGHEST_NUMBER,
  );

/** A track's `number`, with the `side` in "B2", the `disc` in "2-03" or the `letter` in "2B". */
export function parsePlace(text) {
  const vinyl =
    /^(?:side )?(([a-z])\2?)[ .-]*(?:(\d{1,2})[a-z.]?)?(\/\w+)?$/i.exec(text);
  if (vinyl) {
    return { side: vinyl[1].toUpperCase(), number: Number(vinyl[3] ?? 1) };
  }
  const onDisc = /^([1-9]\d?)[-.]0*([1-9]\d{0,2})$/.exec(text);
  if (onDisc) {
    return { disc: Number(onDisc[1]), number: Number(onDisc[2]) };
  }
  const number = parseCount(text);
  return number && { number, letter: /^\d\d?([A-H])$/.exec(text)?.[1] };
}

export const mbidsIn = text =>
  text.toLowerCase().match(/(?!0{8})[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g) ??
  [];

export const parseMbid = text => mbidsIn(text)[0];

/** The `name` and the `role` in "Ash (double bass)". */
export function parsePerformer(text) {
  const [, name = text, role = ''] = /^(.+?) \((.*)\)$/.exec(text) ?? [];
  return { name, role };
}

export const parseBpm = text => within(decimal(text), 20, 500);

const lufs = (reference, gainDb) => within(reference - gainDb, -70, 10);

export const lufsFromReplayGain = text =>
  lufs(REPLAY_GAIN_REFERENCE_LUFS, decimal(text));

/** RFC 7845, section 5.2.1: the gain is in 256ths of a decibel. */
export const lufsFromR128 = text =>
  lufs(R128_REFERENCE_LUFS, decimal(text) / 256);
