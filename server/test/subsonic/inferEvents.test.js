import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import uniqBy from 'lodash/uniqBy.js';
import { inferEvents } from '../../src/subsonic/listens/inferEvents.js';

const START = Date.parse('2027-01-01');
const timeAt = seconds => START + seconds * 1000;
const track = id => ({ id, durationMs: 200_000 });

const notice = id => app => app.report(track(id), { state: 'playing' });
const scrobble = (id, seconds) => app =>
  app.scrobble(track(id), seconds === undefined ? undefined : timeAt(seconds));
const report =
  state =>
  (id, seconds = 0, more = {}) =>
  app =>
    app.report(track(id), { state, positionMs: seconds * 1000, ...more });
const [starting, playing, paused, stopped] = [
  'starting',
  'playing',
  'paused',
  'stopped',
].map(report);
const COUNTING = { countsPlay: true };

/** `calls` maps a second to the calls that arrive in it. As in the database, an id counts once. */
function replay(calls, client = 'Any') {
  let listens = [];
  const events = [];
  for (const [seconds, together] of Object.entries(calls)) {
    for (const call of [together].flat()) {
      const app = inferEvents(listens, { client, now: timeAt(seconds) });
      call(app);
      listens = JSON.parse(JSON.stringify(app.result().listens));
      events.push(...app.result().events);
    }
  }
  return uniqBy(events, 'id');
}

const inWords = ({ kind, trackId, addsPlay = true }) =>
  `${kind === 'finish' && addsPlay ? 'play+finish' : kind} ${trackId}`;

const CASES = [
  [
    'a track resumed near its end is no skip',
    { 0: notice('a'), 1: scrobble('a'), 40: notice('b') },
    'play a',
  ],
  [
    'a track heard out is one play and a finish',
    { 0: notice('a'), 100: scrobble('a', 0), 201: notice('b') },
    'play a, finish a',
  ],
  [
    'a scrobble at the middle is no finish',
    { 0: notice('a'), 100: scrobble('a', 0), 130: notice('b') },
    'play a',
  ],
  [
    'the last track is finished by its scrobble',
    { 0: notice('a'), 200: scrobble('a') },
    'play a, finish a',
  ],
  [
    'a scrobble may follow the next start',
    { 0: notice('a'), 200: [notice('b'), scrobble('a')] },
    'finish a, play a',
  ],
  [
    'another start before the middle is a skip',
    { 0: notice('a'), 99: notice('b') },
    'skip a',
  ],
  [
    'a repeated notice changes nothing',
    { 0: notice('a'), 150: notice('a'), 190: notice('b') },
    'finish a',
  ],
  [
    'an app that went silent has taught nothing',
    { 0: notice('a'), 900: notice('b') },
    '',
  ],
  [
    'a counted track is finished though the next comes a day later',
    { 0: notice('a'), 100: scrobble('a'), 90000: notice('b') },
    'play a, finish a',
  ],
  [
    'offline plays are finishes, once for each time',
    { 9000: [scrobble('a', 0), scrobble('a', 0), scrobble('a', 200)] },
    'play+finish a, play+finish a',
  ],
  [
    'an offline play is not taken for the one under way',
    { 9000: [notice('a'), scrobble('a', 0)], 9010: notice('b') },
    'play+finish a, skip a',
  ],
  [
    'a scrobble without a time may be sent again',
    { 0: notice('a'), 100: scrobble('a'), 110: scrobble('a') },
    'play a',
  ],
  [
    'so may one without a listen, which counts again only when it could have played again',
    { 0: scrobble('a'), 9: [scrobble('b'), scrobble('a')], 200: scrobble('a') },
    'play+finish a, play+finish b, play+finish a',
  ],
  [
    'a scrobble alone leaves what is playing',
    { 0: notice('a'), 5: scrobble('b'), 9: notice('c') },
    'play+finish b, skip a',
  ],
  [
    'each round on repeat is a play',
    { 0: notice('a'), 200: [scrobble('a'), notice('a')], 400: scrobble('a') },
    'play a, finish a, play a',
  ],
  [
    'a stop past the middle is a play, however it is repeated',
    {
      0: starting('a'),
      120: [
        stopped('a', 120, COUNTING),
        stopped('a', 120, COUNTING),
        scrobble('a', 0),
      ],
    },
    'play a',
  ],
  [
    'a stop after a scrobble adds no play',
    { 0: starting('a'), 100: scrobble('a'), 200: stopped('a', 200, COUNTING) },
    'play a, finish a',
  ],
  [
    'positions teach even where they count no play',
    { 0: starting('a'), 1: stopped('a', 190) },
    'finish a',
  ],
  [
    'stopping early is no skip',
    { 0: starting('a'), 9: stopped('a', 9), 60: starting('b') },
    '',
  ],
  [
    'stopping early for another track is a skip',
    { 0: starting('a'), 9: [stopped('a', 9), starting('b')] },
    'skip a',
  ],
  [
    'a pause stops the clock',
    { 0: starting('a'), 9: paused('a', 9), 200: starting('b') },
    'skip a',
  ],
  [
    'a pause overnight is no skip',
    { 0: starting('a'), 9: paused('a', 9), 90000: starting('b') },
    '',
  ],
  [
    'the clock follows the speed',
    { 0: playing('a', 0, { rate: 2 }), 95: starting('b') },
    'finish a',
  ],
  [
    'late reports skip nothing',
    {
      0: [playing('a'), starting('a')],
      200: [starting('b'), playing('a', 199), stopped('a', 200)],
      400: starting('c'),
    },
    'finish a, finish b',
  ],
  [
    'a new start of a finished track is a new listen',
    { 0: starting('a'), 200: starting('a'), 400: stopped('a') },
    'finish a, finish a',
  ],
  [
    'a stop alone leaves what is playing',
    { 0: starting('a'), 9: stopped('b', 200, COUNTING), 200: starting('c') },
    'play b, finish b, finish a',
  ],
  [
    'Sublime Music only counts',
    { 5: scrobble('a') },
    'play a',
    'Sublime Music',
  ],
  [
    "bonob's clock says nothing",
    { 0: notice('a'), 3: notice('b'), 200: scrobble('b') },
    'play b',
    'bonob+audio/flac',
  ],
];

describe("what another app's calls say", () => {
  for (const [title, calls, expected, client] of CASES) {
    it(title, () =>
      assert.equal(replay(calls, client).map(inWords).join(', '), expected),
    );
  }

  it('gives only events that can be stored, whatever the order of calls', () => {
    const anyCall = fc
      .tuple(
        fc.constantFrom(notice, scrobble, starting, playing, paused, stopped),
        fc.constantFrom('a', 'b'),
        fc.oneof(fc.nat(250), fc.nat()),
      )
      .map(([call, id, seconds]) => call(id, seconds, COUNTING));
    const anyCalls = fc.dictionary(fc.nat(3000).map(String), fc.array(anyCall));
    const isStorable = ({ positionMs, at }) =>
      Number.isInteger(positionMs) &&
      positionMs >= 0 &&
      positionMs <= 200_000 &&
      at >= START &&
      at <= timeAt(3000);
    fc.assert(
      fc.property(anyCalls, calls => replay(calls).every(isStorable)),
      { seed: 1 },
    );
  });
});
