import { execFileSync } from 'node:child_process';
import path from 'node:path';

const COMMAND = path.join(import.meta.dirname, 'decodeCommand.js');

/** Decodes a file in a process of its own, since the detector never gives back its 60 MB. */
export const readTextFile = file =>
  execFileSync(process.execPath, [COMMAND, file], { encoding: 'utf8' });
