import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { decodeText } from '../../src/text/decodeText.js';

const SAVED = [
  ['utf8', `${'And then the tide went out again. '.repeat(30)}We’ll wait`],
  ['utf8', 'BMX Choir/01 Café.mp3'],
  ['windows-1252', '[00:01.00]Grüße aus Köln'],
  ['windows-1252', 'Don’t'],
  ['windows-1250', 'Příliš tichá řeka teče přes město'],
  ['windows-1251', 'Тихая река\nБелый берег'],
  ['koi8-r', 'Тихая река\nБелый берег'],
  ['gbk', '月亮照在安静的河上'],
  ['big5', '月亮照在安靜的河上'],
  ['shift_jis', '窓の外\nしずかな夜'],
  ['euc-kr', '조용한 강\n바람'],
];

describe('decoding text', () => {
  for (const [encoding, text] of SAVED) {
    it(`reads ${JSON.stringify(text.slice(0, 25))} saved as ${encoding}`, () => {
      assert.equal(decodeText(iconv.encode(text, encoding)), text);
    });
  }

  it('makes some text of any bytes', () => {
    const property = fc.property(
      fc.uint8Array({ minLength: 4, size: 'medium' }),
      fc.constantFrom(0, 0x20, 0xa0),
      (bytes, bits) =>
        decodeText(Buffer.from(bytes.map(byte => byte | bits))).length > 0,
    );
    fc.assert(property, { seed: 4, numRuns: 300 });
  });
});
