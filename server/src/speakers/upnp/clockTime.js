const twoDigits = number => String(Math.floor(number)).padStart(2, '0');

/** As `H:MM:SS`. Many speakers refuse a fraction. */
export function writeClockTime(ms) {
  const seconds = ms / 1000;
  return `${Math.floor(seconds / 3600)}:${twoDigits((seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
}

/** Null for anything else, such as `NOT_IMPLEMENTED`. */
export function readClockTime(text) {
  const [, hours, minutes, seconds] =
    /^\+?(\d{1,3}):(\d\d?):(\d\d?)(?:\.|$)/.exec(text) ?? [];
  return hours ? (hours * 3600 + minutes * 60 + Number(seconds)) * 1000 : null;
}
