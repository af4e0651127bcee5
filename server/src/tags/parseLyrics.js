const CLOCK = String.raw`(?:(\d{1,2}):(?=\d+:\d+[.,]))?(\d{1,3}):(\d{1,2})(?:[.,:](\d{1,6}))?`;
const LINE_STAMP = new RegExp(String.raw`\[ ?${CLOCK} ?\] ?`, 'gy');
const WORD_STAMP = new RegExp(String.raw`[<[]${CLOCK}[>\]]`, 'g');
// Named one by one, since "[Chorus: Both]" is part of the words.
const HEADER =
  /^\[ ?(ar|ti|al|au|lr|by|re|ve|id|la|lang|language|length|offset|tool|hash|sign|qq|total|kana|encoding|artist|title|album|#) ?:.*\]$/i;
const OFFSET = /\[ ?offset ?: ?([+-]?\d{1,7}) ?(?:ms)? ?\]/i;
const MAX_LINES = 5000;
// A line is sent once for each of its stamps.
const TIMED_LINE_MAX_CHARS = 500;

const tidy = text => text.replace(/[ \u00a0\ufeff\p{Cc}]+/gu, ' ').trim();

const stampMs = ([, hours = 0, minutes, seconds, fraction = 0]) =>
  Math.round(
    1000 * (hours * 3600 + minutes * 60 + Number(`${seconds}.${fraction}`)),
  );

function timedLines(line, offsetMs) {
  const stamps = [...line.matchAll(LINE_STAMP)];
  const text = tidy(line.replace(LINE_STAMP, '').replace(WORD_STAMP, '')).slice(
    0,
    TIMED_LINE_MAX_CHARS,
  );
  return stamps.map(stamp => ({
    timeMs: Math.max(0, stampMs(stamp) - offsetMs),
    text,
  }));
}

// An empty line marks a pause or a new verse, and one is enough.
function withoutSpareGaps(lines) {
  const last = lines.findLastIndex(({ text }) => text !== '');
  return lines.filter(
    ({ text, timeMs }, index) =>
      text !== '' ||
      (lines[index - 1]?.text && (timeMs !== null || index < last)),
  );
}

/** LRC or plain text as `[{ timeMs, text }]` in display order, `timeMs` null where untimed. */
export function parseLyrics(content) {
  const lines = content
    .split(/\r*\n|[\r\u0085\u2028\u2029]/, MAX_LINES)
    .map(tidy);
  const offsetMs = Number(OFFSET.exec(lines.join('\n'))?.[1] ?? 0);
  const timed = lines
    .flatMap(line => timedLines(line, offsetMs))
    .sort((one, other) => one.timeMs - other.timeMs);
  const plain = lines
    .filter(line => !HEADER.test(line))
    .map(text => ({ timeMs: null, text }));
  // One "[1:30] guitar solo" among plain words does not make them timed.
  const isTimed = timed.length * 4 > plain.filter(({ text }) => text).length;
  return withoutSpareGaps(isTimed ? timed : plain).slice(0, MAX_LINES);
}

/** The cues of an ID3 SYLT frame, which are lines, or syllables with a line break before each line. */
export function parseCues(cues) {
  const startsLine = (cue, index) =>
    /^[\r\n]/.test(cue.text) || /[\r\n]$/.test(cues[index - 1]?.text ?? '');
  const areSyllables = cues.some(startsLine);
  const lines = [];
  cues.forEach((cue, index) => {
    if (areSyllables && index > 0 && !startsLine(cue, index)) {
      lines.at(-1).text += cue.text;
    } else {
      lines.push({ ...cue });
    }
  });
  return withoutSpareGaps(
    lines
      .map(({ timeMs, text }) => ({ timeMs, text: tidy(text) }))
      .sort((one, other) => one.timeMs - other.timeMs),
  );
}

/** The first timed one of several versions, or else the first with any words. */
export const bestLyrics = versions =>
  versions.find(lines => lines.length > 0 && lines[0].timeMs !== null) ??
  versions.find(lines => lines.length > 0) ??
  [];
