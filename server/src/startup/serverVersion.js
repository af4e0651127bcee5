import { readFileSync } from 'node:fs';

export const SERVER_VERSION = JSON.parse(
  readFileSync(new URL('../../package.json', import.meta.url)),
).version;
