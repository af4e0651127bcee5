import { execFileSync } from 'node:child_process';
import path from 'node:path';

const COMMAND = path.join(import.meta.dirname, 'decodeCommand.js');

/** `decodeText` in a process of its own, for the server: the detector never gives back its 60 MB. */
export const decodeApart = bytes =>
  execFileSync(process.execPath, [COMMAND], { input: bytes, encoding: 'utf8' });
