import { hkdfSync, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { appendFile, mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { decodeApart } from '../text/decodeApart.js';
import { StartupError } from './StartupError.js';

const KEY_BYTES = 32;
const SECRET_MIN_CHARS = 32;

const drawSecret = () => randomBytes(KEY_BYTES).toString('hex');

const firstWordIn = async file =>
  existsSync(file) && /\S+/.exec(decodeApart(await readFile(file)))?.[0];

// Processes that start together each add a line, and all take the first.
async function saveSecret(file) {
  await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  await appendFile(file, `${drawSecret()}\n`, { mode: 0o600, flush: true });
  return firstWordIn(file);
}

async function savedSecret(file, log) {
  try {
    return (await firstWordIn(file)) || (await saveSecret(file));
  } catch (error) {
    log.warn(
      `The server's key cannot be kept in ${file} (${error.code}), so it lasts only until the next start. Set KEY_FILE to a file that Woodnote may read and write.`,
    );
    return null;
  }
}

/**
 * The one secret that a backup of the database does not hold. `derive(purpose)` gives 32 bytes
 * for that use alone. Unless it `isSaved`, the next start has another: encrypt nothing with it.
 */
export async function openServerKey({ keyFile }, log) {
  const saved = await savedSecret(keyFile, log);
  const secret = saved ?? drawSecret();
  if (secret.length < SECRET_MIN_CHARS) {
    throw new StartupError(
      `KEY_FILE (${keyFile}) must begin with a key of at least ${SECRET_MIN_CHARS} characters. Restore it, or name a new file to have a key made.`,
    );
  }
  return {
    isSaved: secret === saved,
    derive: purpose =>
      Buffer.from(hkdfSync('sha256', secret, '', purpose, KEY_BYTES)),
  };
}
