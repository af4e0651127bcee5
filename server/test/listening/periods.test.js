import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  dayOf,
  spanAround,
  splitSpan,
  unitOf,
} from '../../../protocol/calendar.js';
import { calendarIn } from '../../src/listening/history/periods.js';

const instants = fc.integer({ min: Date.UTC(2012, 0), max: Date.UTC(2035, 0) });
const units = fc.constantFrom('day', 'week', 'month', 'year');
const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const check = (...property) =>
  fc.assert(fc.property(...property), { seed: 1, numRuns: 200 });

test('in any zone, a period starts and ends where the date changes', () =>
  check(zones, instants, units, (timeZone, ms, unit) => {
    const { format } = new Intl.DateTimeFormat('sv', { timeZone });
    const { from, to, start, end } = calendarIn(timeZone).read(
      spanAround(unit, format(ms)),
    );
    assert.deepEqual([start - 1, start, end - 1, end].map(format), [
      addDays(from, -1),
      from,
      to,
      addDays(to, 1),
    ]);
  }));

test('every day of a year starts where the date changes, in zones that change their clocks', () => {
  for (const timeZone of [
    'Europe/Berlin',
    'America/Havana',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Africa/Casablanca',
  ]) {
    const { format } = new Intl.DateTimeFormat('sv', { timeZone });
    const calendar = calendarIn(timeZone);
    for (const day of splitSpan(spanAround('year', '2024-01-01'), 'day')) {
      const { from, start } = calendar.read(day);
      assert.deepEqual([start - 1, start].map(format), [
        addDays(from, -1),
        from,
      ]);
    }
  }
});

test('a span splits into whole units, with every day once', () =>
  check(instants, fc.nat(900), units, (ms, days, unit) => {
    const span = { from: dayOf(ms), to: addDays(dayOf(ms), days) };
    const parts = splitSpan(span, unit);
    assert.deepEqual(
      [...parts.map(({ from }) => from), addDays(span.to, 1)],
      [span.from, ...parts.map(({ to }) => addDays(to, 1))],
    );
    assert.ok(parts.slice(1, -1).every(part => unitOf(part) === unit));
  }));

test('a month under way is compared with as much of the one before', () => {
  const calendar = calendarIn('UTC');
  const march = calendar.read(spanAround('month', '2025-03-01'));
  const endAt = now => calendar.before(march, new Date(now))?.end.toISOString();
  assert.equal(endAt('2025-03-10T08:00Z'), '2025-02-10T08:00:00.000Z');
  assert.equal(endAt('2025-03-30T08:00Z'), '2025-03-01T00:00:00.000Z');
  assert.equal(endAt('2025-02-10T08:00Z'), undefined);
});
