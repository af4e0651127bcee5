// Jest keys its cache by project and checkout, so it would compile React Native once for each.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import once from 'lodash/once.js';
import writeFileAtomic from 'write-file-atomic';
import { contentKey } from '../../dev/contentKey.js';

const require = createRequire(import.meta.url);
const babel = once(() => require('babel-jest').createTransformer());

const TOOLS_KEY = contentKey(
  ['babel.config.cjs', '__tests__/support/cachedBabel.js'],
  { packages: /babel|hermes|worklets|codegen/ },
);

const getCacheKey = (source, file, { config, instrument }) =>
  createHash('sha1')
    .update(
      [
        TOOLS_KEY,
        instrument,
        process.env.BABEL_ENV ?? process.env.NODE_ENV,
        path.relative(config.rootDir, file),
        source,
      ].join('\0'),
    )
    .digest('hex');

const PAUSE_MS = 10;
const MOST_PAUSES = 300;
const sleeper = new Int32Array(new SharedArrayBuffer(4));

/** Workers need the same files in the same order, so the first compiles and the others wait a little. */
function isCompiledElsewhere(saved) {
  const isFirst = mkdirSync(path.dirname(saved), { recursive: true });
  for (let pauses = 0; !isFirst && pauses < MOST_PAUSES; pauses++) {
    if (existsSync(saved)) {
      return true;
    }
    Atomics.wait(sleeper, 0, 0, PAUSE_MS);
  }
  return false;
}

export default {
  getCacheKey,
  process(source, file, options) {
    const { cache, cacheDirectory } = options.config;
    const key = getCacheKey(source, file, options);
    const saved = path.join(
      cacheDirectory,
      'woodnote-babel-output',
      key,
      'output.json',
    );
    if (isCompiledElsewhere(saved) && cache) {
      return JSON.parse(readFileSync(saved, 'utf8'));
    }
    // For coverage, Jest instruments the result itself.
    const compiled = babel().process(source, file, {
      ...options,
      instrument: false,
    });
    writeFileAtomic.sync(saved, JSON.stringify(compiled), { fsync: false });
    return compiled;
  },
};
