import { existsSync, readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import path from 'node:path';
import dotenv from 'dotenv';
import untildify from 'untildify';
import { DEFAULT_PORT } from '../../../protocol/server.js';
import { decodeApart } from '../text/decodeApart.js';
import { StartupError } from './StartupError.js';

const EXAMPLE_DATABASE = 'postgres://user:password@localhost:5432/woodnote';
const ADDRESS_BITS = { 4: 32, 6: 128 };

function databaseUrl(value) {
  if (!/^postgres(ql)?:\/\//i.test(value ?? '')) {
    const fault = value ? 'is not a PostgreSQL address' : 'is not set';
    throw new StartupError(
      `DATABASE_URL ${fault}. Set it in the environment or in .env, like ${EXAMPLE_DATABASE}`,
    );
  }
  return value;
}

function wholeNumber(name, value, { min = 0, max }) {
  if (!/^\d+$/.test(value) || Number(value) < min || Number(value) > max) {
    throw new StartupError(
      `${name} must be a whole number from ${min} to ${max}, not "${value}".`,
    );
  }
  return Number(value);
}

function onOrOff(name, value) {
  if (/^(on|true|yes|1)$/i.test(value)) {
    return true;
  }
  if (/^(off|false|no|0)$/i.test(value)) {
    return false;
  }
  throw new StartupError(`${name} must be on or off, not "${value}".`);
}

/** "/music" for any spelling of it, and "" at the root. */
function basePath(value) {
  const parts = value.split('/').filter(Boolean);
  if (!parts.every(part => /^[\w~-][\w.~-]*$/.test(part))) {
    throw new StartupError(
      `BASE_PATH must be a plain path such as /music, not "${value}".`,
    );
  }
  return parts.map(part => `/${part}`).join('');
}

function isAddressOrRange(entry) {
  const [, address, bits = 1] = /^([^/]+)(?:\/(\d+))?$/.exec(entry) ?? [];
  return bits >= 1 && bits <= ADDRESS_BITS[isIP(address)];
}

function trustedProxies(value) {
  const entries = value.split(/[\s,;]+/).filter(Boolean);
  const wrong = entries.find(entry => !isAddressOrRange(entry));
  if (wrong) {
    throw new StartupError(
      `TRUSTED_PROXIES must list IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8, not "${wrong}".`,
    );
  }
  return entries;
}

const fullPath = value => value && path.resolve(untildify(value));

const folderList = value =>
  value
    .split(path.delimiter)
    .map(entry => fullPath(entry.trim()))
    .filter(Boolean);

/** Checks the server's variables. A blank one counts as not set. */
export function readSettings(environment) {
  const read = (name, fallback = null) => environment[name]?.trim() || fallback;
  const readNumber = (name, fallback, limits) =>
    wholeNumber(name, read(name, fallback), limits);
  return {
    databaseUrl: databaseUrl(read('DATABASE_URL')),
    serverName: read('SERVER_NAME', 'Woodnote'),
    musicDir: fullPath(read('MUSIC_DIR')),
    extraMusicDirs: folderList(read('EXTRA_MUSIC_DIRS', '')),
    demoMusicDir: fullPath(read('DEMO_MUSIC_DIR')),
    dataDir: fullPath(read('DATA_DIR', './data')),
    keyFile: fullPath(read('KEY_FILE', '~/.local/state/woodnote/key')),
    basePath: basePath(read('BASE_PATH', '/')),
    host: read('HOST', '0.0.0.0'),
    port: readNumber('PORT', DEFAULT_PORT, { max: 65535 }),
    trustedProxies: trustedProxies(read('TRUSTED_PROXIES', '')),
    discovery: onOrOff('DISCOVERY', read('DISCOVERY', 'on')),
    analysis: onOrOff('ANALYSIS', read('ANALYSIS', 'on')),
    scanEveryMs: readNumber('SCAN_EVERY_MINUTES', 15, { max: 9999 }) * 60_000,
    conversionCacheMb: readNumber('CONVERSION_CACHE_MB', 2048, {
      min: 1,
      max: 9_999_999,
    }),
    ffmpegPath: read('FFMPEG_PATH', 'ffmpeg'),
  };
}

/** The process's variables, over those in a `.env` file. */
export function readEnvironment(file = '.env') {
  const saved = existsSync(file)
    ? dotenv.parse(decodeApart(readFileSync(file)))
    : {};
  return { ...saved, ...process.env };
}
