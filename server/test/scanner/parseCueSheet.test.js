import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { divideFile } from '../../src/scanner/cues/divideFile.js';
import { parseCueSheet } from '../../src/tags/parseCueSheet.js';
import { cleanText } from '../../src/tags/tagValues.js';
import { cueTime } from '../support/cueSheet.js';

const SEEDED = { seed: 75, numRuns: 300 };

const parse = lines => parseCueSheet(lines.map(cleanText));

describe('a cue sheet', () => {
  const entry = fc.record({
    title: fc.constantFrom(
      'Ebb',
      'The 12" Mix',
      'A "Live" Take',
      'TRACK 02 AUDIO',
      'Été',
      '対岸',
    ),
    frames: fc.integer({ min: 151, max: 300_000 }),
    hasGap: fc.boolean(),
    extra: fc.constantFrom(
      '',
      'FLAGS DCP',
      'REM',
      'PREGAP 00:02:00',
      'INDEX 02 999:00:00',
      '; note',
    ),
  });
  const style = fc.record({
    space: fc.constantFrom(' ', '\t', '   ', '\u00a0'),
    quote: fc.constantFrom('"', ''),
    spell: fc.constantFrom('toUpperCase', 'toLowerCase'),
  });

  it('says the same however it is typed', () =>
    fc.assert(
      fc.property(
        fc.array(entry, { minLength: 1 }),
        style,
        (entries, { space, quote, spell }) => {
          const line = (command, ...values) =>
            ['', command[spell](), ...values, ''].join(space);
          let frame = 0;
          const wanted = entries.map(each => ({
            ...each,
            start: (frame += each.frames),
          }));
          const sheet = parse([
            line('File', `${quote}Low Tide.wav${quote}`, 'Wave'[spell]()),
            ...wanted.flatMap(({ title, start, hasGap, extra }, at) => [
              line('Track', at + 1, 'Audio'[spell]()),
              line('Title', quote + title + quote),
              hasGap ? line('Index', '00', cueTime(start / 75 - 2)) : '',
              line('Index', '01', cueTime(start / 75)),
              extra,
            ]),
          ]);
          assert.deepEqual(
            sheet.entries.map(({ number, fileName, startSecond, tags }) => [
              number,
              fileName,
              Math.round(startSecond * 75),
              tags[0].value,
            ]),
            wanted.map(({ title, start }, at) => [
              at + 1,
              'Low Tide.wav',
              start,
              title,
            ]),
          );
        },
      ),
      SEEDED,
    ));

  it('is refused or gives parts that lie in the file and never overlap, whatever its lines are', () => {
    const index = fc
      .nat(9000)
      .map(frames => `INDEX 01 ${cueTime(frames / 75)}`);
    const noise = fc.oneof(
      index,
      fc.string(),
      fc.constantFrom('TRACK', 'INDEX 01 soon', 'constructor', 'TITLE "'),
    );
    const track = fc.tuple(
      fc.constantFrom('TRACK 1 AUDIO', 'TRACK 2 AUDIO', 'TRACK 3 MODE1/2352'),
      index,
      noise,
    );
    let divided = 0;
    fc.assert(
      fc.property(
        fc.array(track, { maxLength: 4 }),
        fc.boolean(),
        (tracks, opensDisc) => {
          const { entries = [] } = parse(tracks.flat()) ?? {};
          const parts =
            entries.some(({ isAudio }) => isAudio) &&
            divideFile({ durationMs: 100_000 }, entries, { opensDisc });
          let reached = 0;
          for (const { startSecond, endSecond = 100 } of parts || []) {
            assert.ok(
              reached <= startSecond &&
                startSecond < endSecond &&
                endSecond <= 100,
            );
            reached = endSecond;
            divided += 1;
          }
        },
      ),
      SEEDED,
    );
    assert.ok(divided > 30);
  });
});
