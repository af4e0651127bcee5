const twoDigits = count => String(Math.floor(count)).padStart(2, '0');

export function cueTime(second) {
  const frames = Math.round(second * 75);
  return [frames / 4500, (frames / 75) % 60, frames % 75]
    .map(twoDigits)
    .join(':');
}

/** A sheet's lines for one file. `starts` has the second at which each title begins. */
export const cueFile = (name, starts, firstNumber = 1) =>
  [
    `FILE "${name}" WAVE`,
    ...Object.entries(starts).flatMap(([title, second], at) => [
      `  TRACK ${twoDigits(firstNumber + at)} AUDIO`,
      `    TITLE "${title}"`,
      `    INDEX 01 ${cueTime(second)}`,
    ]),
    '',
  ].join('\r\n');
