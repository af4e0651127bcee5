import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CHIPS, rulesOfChips } from '../../../protocol/rules/chips.js';
import {
  FIELDS,
  OPERATORS,
  WAVE_MOODS,
} from '../../../protocol/rules/fields.js';
import { moodMisfit } from '../../../protocol/waveFit.js';
import { createIndexes } from '../../src/wave/index/indexes.js';
import { read } from '../library/libraryServer.js';
import { startSharedServer } from '../support/sharedServer.js';
import { fits, plainTrack } from './plainFilter.js';
import { NAMES, addRandomLibrary, daysAgo } from './randomLibrary.js';

const server = await startSharedServer();
const library = await addRandomLibrary(server);
const { listener } = library;

const list = (route, rules, query) =>
  read(listener, route, {
    rules: JSON.stringify(rules),
    limit: 1000,
    ...query,
  });
const idsOf = ({ items }) => items.map(item => item.id);

async function plainTracks() {
  const indexFor = createIndexes(server.context);
  const { feels, rowOf } = await indexFor({
    folderIds: [listener.folderId],
  });
  const { items } = await list('/tracks', { all: [] });
  return library.tracks.map(row => {
    const feel = feels.feelOf(rowOf(row.id));
    return plainTrack(library, row, {
      bpm: items.find(({ id }) => id === `${row.id}`).bpm,
      intensity: feel.intensity && Math.round(100 * feel.intensity),
      waveMood: WAVE_MOODS.filter(mood => moodMisfit(feel, mood) === 0),
    });
  });
}
const tracks = await plainTracks();
const fitting = rules => tracks.filter(track => fits(track, rules));
const albumsOf = some => [...new Set(some.map(track => track.albumId))];

const name = fc
  .tuple(fc.constantFrom(...NAMES, 'ep', 'flac'), fc.boolean())
  .map(([one, upper]) => (upper ? one.toUpperCase() : one.toLowerCase()));
const part = fc
  .tuple(name, fc.boolean())
  .map(([one, front]) => (front ? one.slice(0, 2) : one.slice(-2)));
const oneOrTwo = one => fc.oneof(one, fc.tuple(one, one));
const VALUES = {
  text: oneOrTwo(name),
  folder: name,
  number: fc.constantFrom(0, 1, 2, 3, 4, 5, 40, 120, 1969, 1975),
  date: fc.oneof(
    fc.constantFrom('1969-01-01', '1975-08-01', '1975-08-17'),
    fc.nat(40).map(days => daysAgo(days).toLocaleDateString('sv')),
  ),
  boolean: fc.boolean(),
  choice: oneOrTwo(fc.constantFrom(...WAVE_MOODS)),
  id: oneOrTwo(fc.integer({ min: 1, max: 6 }).map(String)),
  playlist: fc.constant(library.playlist.id),
};

function valueFor(type, operator) {
  const special = [
    [/contains|with/i, part],
    [/Last/, fc.nat(45)],
    [/Missing|Present/, fc.boolean()],
    [/Range/, fc.tuple(VALUES[type], VALUES[type])],
  ].find(([pattern]) => pattern.test(operator));
  return special?.[1] ?? VALUES[type];
}

const conditions = Object.entries(FIELDS).flatMap(([field, { type }]) =>
  OPERATORS[type]
    // The gentlest track has an intensity of 0, which the plain filter takes for none.
    .filter(
      operator => field !== 'intensity' || !/Missing|Present/.test(operator),
    )
    .map(operator =>
      valueFor(type, operator).map(value => ({
        [operator]: { [field]: value },
      })),
    ),
);
const groupsOf = member =>
  fc
    .tuple(fc.constantFrom('all', 'any'), fc.array(member, { maxLength: 3 }))
    .map(([match, members]) => ({ [match]: members }));
const condition = fc.oneof(...conditions);
const randomRules = groupsOf(
  fc.oneof(condition, groupsOf(fc.oneof(condition, groupsOf(condition)))),
);

async function assertAgrees(rules, query) {
  const expected = fitting(rules);
  const page = await list('/tracks', rules, query);
  assert.deepEqual(
    [idsOf(page).sort(), page.total, page.durationMs],
    [
      expected.map(track => track.trackId).sort(),
      expected.length,
      expected.reduce(
        (ms, { duration }) => ms + Math.round(duration * 1000),
        0,
      ),
    ],
    JSON.stringify(rules),
  );
}

test('each operator of each field takes the tracks that plain filtering does', async () => {
  for (const [seed, one] of conditions.entries()) {
    await assertAgrees({
      all: fc.sample(one, { seed, numRuns: 1, unbiased: true }),
    });
  }
});

test('random rules take the tracks and albums that plain filtering does, in any order', () => {
  const sort = fc.constantFrom('title', 'artist', 'rating', 'shuffle', 'rules');
  return fc.assert(
    fc.asyncProperty(
      randomRules,
      fc.record({ sort, reverse: fc.boolean() }),
      async (rules, query) => {
        await assertAgrees(rules, query);
        assert.deepEqual(
          idsOf(await list('/albums', rules)).sort(),
          albumsOf(fitting(rules)).sort(),
        );
      },
    ),
    { seed: 19, numRuns: 150 },
  );
});

test('a chip counts what choosing it would leave', () =>
  fc.assert(
    fc.asyncProperty(
      randomRules,
      fc.constantFrom('tracks', 'albums'),
      async (rules, kind) => {
        const { chips } = await list(`/${kind}/chips`, rules);
        const leftBy = chip => {
          const left = fitting({ all: [rules, rulesOfChips(kind, [chip])] });
          return (kind === 'albums' ? albumsOf(left) : left).length;
        };
        assert.deepEqual(
          chips,
          chips.map(chip => ({ ...chip, count: leftBy(chip) })),
        );
        assert.equal(chips.length > 0, fitting(rules).length > 0);
      },
    ),
    { seed: 20, numRuns: 30 },
  ));

test('a whole library offers chips of every kind', async () => {
  for (const kind of Object.keys(CHIPS)) {
    const { chips } = await read(listener, `/${kind}/chips`);
    assert.deepEqual(
      [...new Set(chips.map(chip => chip.kind))],
      Object.keys(CHIPS[kind]),
    );
  }
});

test('a search offers the chips that its words name', async () => {
  const named = async q =>
    (await read(listener, '/search/chips', { q })).chips.map(
      ({ kind, value }) => `${kind} ${value}`,
    );
  assert.deepEqual(await named('70s jazz'), ['decade 1970', 'genre Jazz']);
  assert.deepEqual(await named("calm acid jazz from the 1960's"), [
    'mood calm',
    'genre Acid Jazz',
    'decade 1960',
  ]);
  assert.deepEqual(await named('80s polka ?'), []);
});

test('rules bring their own order, offset and limit', async () => {
  const all = [{ gt: { rating: 0 } }];
  const byLength = fitting({ all })
    .toSorted((a, b) => b.rating - a.rating || a.duration - b.duration)
    .map(track => track.trackId);
  const chosen = async more => idsOf(await list('/tracks', { all, ...more }));
  assert.deepEqual(
    await chosen({ sort: '-rating,+duration', offset: 2, limit: 5 }),
    byLength.slice(2, 7),
  );
  assert.deepEqual(
    await chosen({
      sort: 'rating, -duration',
      order: 'DESC',
      limitPercent: 50,
    }),
    byLength.slice(0, byLength.length / 2),
  );
  assert.deepEqual(
    await chosen({ sort: 'random' }),
    await chosen({ sort: 'random' }),
  );
  for (const [sort, { type }] of Object.entries(FIELDS)) {
    if (['text', 'number', 'date', 'boolean'].includes(type)) {
      assert.equal((await chosen({ sort })).length, byLength.length, sort);
    }
  }
});

test('a sort by marks runs on from the marked tracks to the others, either way round', async () => {
  const sorts = { liked: 'dateLoved', rating: 'rating', plays: 'playCount' };
  for (const [sort, field] of Object.entries(sorts)) {
    const expected = tracks
      .toSorted((a, b) => b[field] - a[field])
      .map(track => track.trackId);
    for (const reverse of [false, true]) {
      const page = more =>
        read(listener, '/tracks', { sort, reverse, limit: 25, ...more });
      const walked = [];
      for (let cursor = ''; cursor !== null;) {
        const next = await page({ cursor });
        assert.deepEqual(
          idsOf(await page({ offset: walked.length })),
          idsOf(next),
        );
        walked.push(...idsOf(next));
        cursor = next.nextCursor;
      }
      assert.deepEqual(reverse ? walked.toReversed() : walked, expected, sort);
    }
  }
});

test('names go in any case, and values as people write them', async () => {
  const plain = [
    { is: { loved: true } },
    { gt: { playCount: 1 } },
    { isMissing: { work: true } },
  ];
  const written = [
    { IS: { Loved: 'true' } },
    { Gt: { playcount: '1' } },
    { is: { work: '' } },
  ];
  const expected = await list('/tracks', { any: plain });
  assert.deepEqual(
    await list('/tracks', { name: 'Mine', Any: written }),
    expected,
  );
});

test('bad rules are refused, by name', async () => {
  const nested = depth => (depth ? { all: [nested(depth - 1)] } : { all: [] });
  const one = rule => ({ all: [rule] });
  for (const [rules, code, message] of [
    ['{"all":', 'bad_rules', /JSON/],
    [null, 'bad_rules', /reads like/],
    [{ all: [], any: [] }, 'bad_rules', /“all” and “any”/],
    [one({ is: { colour: 'blue' } }), 'unknown_field', /“colour”/],
    [one({ is: { constructor: 1 } }), 'unknown_field', /“constructor”/],
    [{ all: [], sort: 'colour' }, 'unknown_field', /“colour”/],
    [one({ near: { year: 1 } }), 'unknown_operator', /“near”/],
    [one({ contains: { year: 1 } }), 'bad_rules', /“year” takes is/],
    [one({ gt: { year: 'soon' } }), 'bad_rules', /a number/],
    [one({ is: { title: 'a\0' } }), 'bad_rules', /a text/],
    [one({ after: { dateAdded: '2023-02-30' } }), 'bad_rules', /a date/],
    [{ all: [], limit: -1 }, 'bad_rules', /“limit”/],
    [nested(500), 'rules_too_large', /6 deep/],
    [{ any: Array(101).fill({ all: [] }) }, 'rules_too_large', /100/],
  ]) {
    const text = typeof rules === 'string' ? rules : JSON.stringify(rules);
    const { status, body } = await listener.get(
      `/api/tracks?rules=${encodeURIComponent(text)}`,
    );
    assert.deepEqual([status, body.error.code], [400, code], text);
    assert.match(body.error.message, message);
  }
});

test('no value in a rule breaks the server', () =>
  fc.assert(
    fc.asyncProperty(
      condition,
      fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.double(), fc.date()),
      async (one, value) => {
        const [[operator, operand]] = Object.entries(one);
        const rules = JSON.stringify({
          [operator]: { [Object.keys(operand)[0]]: value },
        });
        const { status } = await listener.get(
          `/api/tracks?limit=1&rules=${encodeURIComponent(rules)}`,
        );
        assert.ok(status < 500, rules);
      },
    ),
    { seed: 21, numRuns: 300 },
  ));
