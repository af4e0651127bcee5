import { mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';

// Leaves the output file's path, if there is one, in $target.
const PREAMBLE = `#!/bin/sh
[ "$1" = -version ] && exit
for last; do :; done
case "$last" in file:*) target="\${last#file:}" ;; esac
`;

async function writeCommand(folder, name, script) {
  const command = path.join(folder, name);
  await writeFile(command, `${PREAMBLE}${script}\n`, { mode: 0o755 });
  return command;
}

/** An ffmpeg that begins its output, adds its process id to `pidFile` and does nothing more. */
export async function writeHangingFfmpeg(folder) {
  const command = await writeCommand(
    // A folder each, or a late process of an earlier test would add its id to this one's.
    await mkdtemp(path.join(folder, 'hanging-')),
    'hanging-ffmpeg',
    '[ "$target" ] && echo half > "$target"; echo $$ >> "$0.pids"; exec sleep 600',
  );
  const pidFile = `${command}.pids`;
  await writeFile(pidFile, '');
  return { command, pidFile };
}

/** The real ffmpeg, except that it cannot write a file. */
export const writeFfmpegWithFullDisk = folder =>
  writeCommand(
    folder,
    'full-disk-ffmpeg',
    '[ "$target" ] || exec ffmpeg "$@"; echo "No space left on device" >&2; exit 1',
  );
