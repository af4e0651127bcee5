import { readdirSync, readFileSync } from 'node:fs';
import difference from 'lodash/difference.js';
import { REASONS } from '../../server/src/scanner/reasons.js';
import { errors, scanProblems } from '../../src/i18n/en/index.js';
import { errorText } from '../../src/i18n/errorText.js';
import { i18n } from '../../src/i18n/index.js';

const REFUSAL_CODE =
  /\b(?:badRequest|conflict|failure|forbidden|Refusal)\([^;]*?'([a-z]+(?:_[a-z]+)+)'/g;
// Only another program's mistake leads to these.
const NOT_FOR_THE_APP = ['bad_cursor', 'bad_range', 'upgrade_needed'];

test('every refusal of the server has words in the app', () => {
  const codes = readdirSync('server/src', { recursive: true })
    .filter(file => file.endsWith('.js') && !file.startsWith('subsonic'))
    .flatMap(file => [
      ...readFileSync(`server/src/${file}`, 'utf8').matchAll(REFUSAL_CODE),
    ])
    .map(([, code]) => code);
  expect(codes).toContain('last_owner');
  expect(difference(codes, Object.keys(errors), NOT_FOR_THE_APP)).toEqual([]);
});

test('every problem of a scan has words in the app', () => {
  expect(Object.keys(scanProblems).sort()).toEqual(Object.keys(REASONS).sort());
});

test.each([
  [
    { code: 'too_large', values: { kind: 'files', max: 5000 } },
    'This is too large: one import takes at most 5,000 files',
  ],
  [
    { code: 'of_a_newer_server', message: 'In English' },
    'That did not work. Please try again.',
  ],
])('a refusal is worded from its code and values: %j', (error, words) => {
  expect(errorText(i18n.t, error)).toBe(words);
});
