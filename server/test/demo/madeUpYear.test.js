import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_PIECES } from '../../../dev/demoMusic/catalogue.js';
import { makeUpYear } from '../../../dev/madeUpYear/makeUpYear.js';

const now = new Date(2026, 5, 10, 8);
const events = makeUpYear(
  DEMO_PIECES.map(piece => ({ ...piece, id: piece.title, durationMs: 65_000 })),
  now,
);
const daysAgo = ({ at }) => (now - at) / 86_400_000;
const ofKind = (kind, some = events) =>
  some.filter(event => event.kind === kind);

test('the made-up year runs in order until an hour ago, and has every piece', () => {
  assert.deepEqual(
    events,
    events.toSorted((one, other) => one.at - other.at),
  );
  assert.ok(daysAgo(events[0]) > 365);
  assert.equal(Math.round(24 * daysAgo(events.at(-1))), 1);
  assert.equal(
    new Set(ofKind('finish').map(({ trackId }) => trackId)).size,
    DEMO_PIECES.length,
  );
});

test('its wave gets better, and some of its favourites are forgotten', () => {
  function skipShare(isWithin) {
    const picks = events.filter(
      event => event.waveSessionId && isWithin(daysAgo(event)),
    );
    return ofKind('skip', picks).length / picks.length;
  }
  assert.ok(skipShare(days => days < 60) < skipShare(days => days > 300) / 2);

  const lastHeard = ({ trackId }) =>
    events.findLast(event => event.trackId === trackId);
  assert.ok(ofKind('like').some(like => daysAgo(lastHeard(like)) > 180));
});
