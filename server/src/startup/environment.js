import { existsSync, readFileSync } from 'node:fs';
import dotenv from 'dotenv';
import { decodeText } from '../text/decodeText.js';

/** The process's variables, over those in a `.env` file. */
export function readEnvironment(file = '.env') {
  const saved = existsSync(file)
    ? dotenv.parse(decodeText(readFileSync(file)))
    : {};
  return { ...saved, ...process.env };
}
