import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { homedir, tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { readEnvironment, readSettings } from '../../src/startup/settings.js';

const read = variables =>
  readSettings({ DATABASE_URL: 'postgres://localhost/woodnote', ...variables });
const scratch = mkdtempSync(path.join(tmpdir(), 'woodnote-settings-'));
after(() => rmSync(scratch, { recursive: true }));

describe('settings', () => {
  it('reads every spelling of a base path alike', () => {
    for (const BASE_PATH of ['/music', 'music', '/music/', ' //music// ']) {
      assert.equal(read({ BASE_PATH }).basePath, '/music');
    }
    assert.equal(read({ BASE_PATH: '/' }).basePath, '');
  });

  it('reads switches as people write them', () => {
    for (const DISCOVERY of ['off', 'OFF', 'false', 'no', '0', ' Off ']) {
      assert.equal(read({ DISCOVERY }).discovery, false);
    }
    assert.equal(read({ DISCOVERY: '' }).discovery, true);
  });

  it('expands ~ and passes over blanks in a list of folders', () => {
    const EXTRA_MUSIC_DIRS = ['~/one', '', ' /two/ '].join(path.delimiter);
    assert.deepEqual(read({ EXTRA_MUSIC_DIRS }).extraMusicDirs, [
      path.join(homedir(), 'one'),
      path.resolve('/two'),
    ]);
  });

  it('names the variable that it cannot use', () => {
    const wrong = {
      DATABASE_URL: 'mysql://localhost',
      PORT: '80a',
      ANALYSIS: 'maybe',
      BASE_PATH: '/"><b>',
    };
    for (const [name, value] of Object.entries(wrong)) {
      assert.throws(() => read({ [name]: value }), {
        message: new RegExp(`^${name} `),
      });
    }
  });

  it('takes addresses and ranges as trusted proxies, and nothing else', () => {
    assert.deepEqual(
      read({ TRUSTED_PROXIES: '127.0.0.1, ::1 10.0.0.0/8,' }).trustedProxies,
      ['127.0.0.1', '::1', '10.0.0.0/8'],
    );
    for (const TRUSTED_PROXIES of [
      'true',
      '1',
      'nginx',
      '127.0.0.1:80',
      '10.0.0.0/33',
      '0.0.0.0/0',
      '::1/',
    ]) {
      assert.throws(() => read({ TRUSTED_PROXIES }), /TRUSTED_PROXIES must/);
    }
  });
});

describe('a .env file', () => {
  const text = '# Ours\nWOODNOTE_DIR=/srv/Música en casa\nWOODNOTE_PORT=4441\n';
  const savedAs = {
    'plain text': text,
    'Windows line ends': text.replaceAll('\n', '\r\n'),
    'a byte-order mark': `\ufeff${text}`,
    'UTF-16': Buffer.from(`\ufeff${text}`, 'utf16le'),
    'shell style':
      'export WOODNOTE_DIR="/srv/Música en casa"\nWOODNOTE_PORT = 4441 # spare',
  };
  for (const [name, content] of Object.entries(savedAs)) {
    it(`is read with ${name}`, () => {
      const file = path.join(scratch, '.env');
      writeFileSync(file, content);
      const { WOODNOTE_DIR, WOODNOTE_PORT } = readEnvironment(file);
      assert.deepEqual(
        [WOODNOTE_DIR, WOODNOTE_PORT],
        ['/srv/Música en casa', '4441'],
      );
    });
  }
});
