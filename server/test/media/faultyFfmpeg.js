import { mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';

// Leaves the output file's path, if there is one, in $target.
const PREAMBLE = `#!/bin/sh
case "$1" in -version | -decoders | -encoders) exit ;; esac
for last; do :; done
case "$last" in file:*) target="\${last#file:}" ;; esac
`;

async function writeCommand(folder, name, script, preamble = PREAMBLE) {
  const command = path.join(folder, name);
  await writeFile(command, `${preamble}${script}\n`, { mode: 0o755 });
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

export const writeFailingFfmpeg = folder =>
  writeCommand(folder, 'failing-ffmpeg', 'exit 1');

/** The real ffmpeg, except that it cannot write a file. */
export const writeFfmpegWithFullDisk = folder =>
  writeCommand(
    folder,
    'full-disk-ffmpeg',
    '[ "$target" ] || exec ffmpeg "$@"; echo "No space left on device" >&2; exit 1',
  );

/** The real ffmpeg, except that like version 8 with a tagged WAV it opens a file only past its tag. */
export const writeFfmpegThatMindsTags = folder =>
  writeCommand(
    folder,
    'tag-minding-ffmpeg',
    'case "$*" in *-skip_initial_bytes*) exec ffmpeg "$@" ;; esac; echo "Error opening input" >&2; exit 1',
  );

/** The real ffmpeg, except that it lists no AAC, and copies packets but decodes none. */
export const writeFfmpegWithoutAac = folder =>
  writeCommand(
    folder,
    'ffmpeg-without-aac',
    `case "$*" in
      -decoders) ffmpeg "$@" | grep -v aac ;;
      -version | -encoders | *" copy "*) exec ffmpeg "$@" ;;
      *) echo "Decoder (codec aac) not found" >&2; exit 1 ;;
    esac`,
    '#!/bin/sh\n',
  );
