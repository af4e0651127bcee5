const FRAMES_PER_SECOND = 75;
const ENTRIES_MAX = 999;
const FILE_TYPE = / (wave?|mp3|aiff?|flac|ape|binary|motorola)$/i;

/** The tag that a command stands for, ahead of the first TRACK and within one. */
const TAG_IDS = {
  disc: { TITLE: 'ALBUM', PERFORMER: 'ALBUMARTIST', SONGWRITER: 'COMPOSER' },
  entry: { TITLE: 'TITLE', PERFORMER: 'ARTIST', SONGWRITER: 'COMPOSER' },
};

// Nothing escapes a quote, so a value runs to the last one.
const unquoted = text => /^"(.*?)"?$/.exec(text)?.[1] ?? text;

function splitCommand(line) {
  const [, word, rest] = /^([^ "]*) ?(.*)/.exec(line);
  return [word.toUpperCase(), rest];
}

/** "74:30:15" is minutes, seconds and frames. Sheets typed by hand also have "74:30" and "74:30.2". */
function secondsIn(time) {
  const [, minutes, seconds, frames = 0] =
    /^(\d+):(\d\d?(?:\.\d+)?)(?::(\d\d?))?$/.exec(time) ?? [];
  return minutes * 60 + Number(seconds) + frames / FRAMES_PER_SECOND;
}

function addTag(sheet, id, value) {
  (sheet.entries.at(-1) ?? sheet).tags.push({ id, value: unquoted(value) });
}

const COMMANDS = {
  FILE(sheet, rest) {
    sheet.fileName = /^"(.*)"/.exec(rest)?.[1] ?? rest.replace(FILE_TYPE, '');
  },
  TRACK({ entries }, rest) {
    const number = Number.parseInt(rest, 10);
    entries.push({
      number:
        number >= 0 && number <= ENTRIES_MAX ? number : entries.length + 1,
      isAudio: !/ (mode|cdi)/i.test(rest),
      tags: [],
    });
  },
  // Index 0 is the gap ahead of an entry, and may even lie in the file before it.
  INDEX({ entries, fileName }, rest) {
    const [index, time] = rest.split(' ');
    const entry = entries.at(-1) ?? {};
    if (Number(index) === 1 || entry.startSecond === undefined) {
      Object.assign(entry, { fileName, startSecond: secondsIn(time) });
    }
  },
  REM: (sheet, rest) => addTag(sheet, ...splitCommand(rest)),
};

const followsOn = (entry, before) =>
  entry.fileName === before?.fileName
    ? entry.startSecond > before?.startSecond
    : entry.startSecond >= 0;

/**
 * A cue sheet's `{ tags, entries }` from its lines, each cleaned by `cleanText`. An entry is
 * `{ number, isAudio, fileName, startSecond, tags }`. Null where its times are missing or out of order.
 */
export function parseCueSheet(lines) {
  const sheet = { fileName: '', tags: [], entries: [] };
  for (const [command, rest] of lines.map(splitCommand)) {
    const id = TAG_IDS[sheet.entries.length > 0 ? 'entry' : 'disc'][command];
    if (id) {
      addTag(sheet, id, rest);
    } else {
      COMMANDS[command]?.(sheet, rest);
    }
  }
  const { tags, entries } = sheet;
  const audio = entries.filter(({ isAudio }) => isAudio);
  const isSound =
    entries.length > 0 &&
    entries.length <= ENTRIES_MAX &&
    audio.every((entry, at) => followsOn(entry, audio[at - 1]));
  return isSound ? { tags, entries } : null;
}
