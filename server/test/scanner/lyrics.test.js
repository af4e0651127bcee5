import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { lyricsInTags } from '../../src/tags/lyricsInTags.js';
import { parseLyrics } from '../../src/tags/parseLyrics.js';
import { decodeText } from '../../src/text/decodeText.js';

const brief = lines => lines.map(({ timeMs, text }) => `${timeMs} ${text}`);

const EXAMPLES = {
  'other ways to write a time': [
    '[0:1,5]a\n[00:02:50]b\n[ 01:00:00.0 ]d\n[00:03] [00:04]c',
    ['1500 a', '2500 b', '3000 c', '4000 c', '3600000 d'],
  ],
  'an offset anywhere, which stops at zero': [
    '[00:00.2]a\n[00:02]b\n[OFFSET: 500]',
    ['0 a', '1500 b'],
  ],
  'one empty line for a pause': [
    '[00:00]\n[00:01]a\n[00:02]\n[00:03]\n[00:04]b',
    ['1000 a', '2000 ', '4000 b'],
  ],
  'verses and section names, without headers': [
    '[ar:Ash]\n\n[Chorus: All]\na\n\n\nb\n\n',
    ['null [Chorus: All]', 'null a', 'null ', 'null b'],
  ],
  'plain words around one timed remark': [
    'a\nb\n[1:30] solo\nc',
    ['null a', 'null b', 'null [1:30] solo', 'null c'],
  ],
  'headers alone as no lyrics': ['[ti:Ebb]\n[length: 3:00]\n[total:1]\n', []],
};

describe('lyrics', () => {
  for (const [about, [content, expected]] of Object.entries(EXAMPLES)) {
    it(`reads ${about}`, () =>
      assert.deepEqual(brief(parseLyrics(content)), expected));
  }

  it('does not let a long line with many stamps swell the answer', () => {
    const lines = parseLyrics('[0:0]'.repeat(6000) + 'la'.repeat(50_000));
    assert.deepEqual([lines.length, lines[0].text.length], [5000, 500]);
  });

  it('joins the syllables of a karaoke frame that counts MPEG frames', () => {
    const syncText = ['Slow', ' boats', '\nho', 'me'].map((text, index) => ({
      text,
      timestamp: 100 * index,
    }));
    const tags = [
      { field: 'lyrics', value: 'Plain words lose' },
      { field: 'lyrics', value: { timeStampFormat: 1, syncText } },
    ];
    assert.deepEqual(brief(lyricsInTags(tags, 48_000)), [
      '0 Slow boats',
      '4800 home',
    ]);
  });

  it('reads the same lines in any order, line ending and Unicode encoding', () => {
    const line = fc.record({
      timeMs: fc.nat(3_000_000),
      text: fc.constantFrom(
        'We’ll go down to the water',
        'café',
        '窓の外',
        'a < b [sic]',
      ),
    });
    const property = fc.property(
      fc.array(line, { minLength: 1 }),
      fc.constantFrom('\n', '\r\n', '\r', '\r\r\n'),
      fc.constantFrom(
        ['utf8', false],
        ['utf8', true],
        ['utf16le', true],
        ['utf16be', true],
      ),
      (lines, ending, [encoding, addBOM]) => {
        const content = lines
          .map(
            ({ timeMs, text }) =>
              `[${new Date(timeMs).toISOString().slice(14, 23)}]${text}`,
          )
          .join(ending);
        const saved = iconv.encode(content, encoding, { addBOM });
        assert.deepEqual(
          brief(parseLyrics(decodeText(saved))),
          brief(lines.toSorted((one, other) => one.timeMs - other.timeMs)),
        );
      },
    );
    fc.assert(property, { seed: 9 });
  });
});
