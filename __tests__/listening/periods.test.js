import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import { addDays, splitSpan } from '../../protocol/calendar.js';
import {
  asKind,
  hoursInParams,
  paramsOf,
  periodInParams,
  stepped,
} from '../../src/listening/periods.js';
import { stepRuns } from '../../src/screens/listening/charts/stepRuns.js';

const TODAY = '2026-01-01';
const THIS_MONTH = { kind: 'month', from: '2026-01-01', to: '2026-01-31' };

test('a week can lie in two years, and steps back by seven days', () => {
  const week = asKind('week', THIS_MONTH, TODAY);
  expect(week).toEqual({ kind: 'week', from: '2025-12-29', to: '2026-01-04' });
  expect(stepped(week, -1)).toMatchObject({
    from: '2025-12-22',
    to: '2025-12-28',
  });
});

test('every period comes back from its address', () => {
  const periods = [
    THIS_MONTH,
    stepped(THIS_MONTH, -23),
    asKind('custom', stepped(THIS_MONTH, -1), TODAY),
    { kind: 'all', to: TODAY },
  ];
  for (const period of periods) {
    expect(periodInParams(paramsOf(period, TODAY), TODAY)).toEqual(period);
  }
});

test.each([
  {},
  { period: 'decade' },
  { from: '2025-02-30', to: '2025-03-01' },
  { from: '2025-03-02', to: '2025-03-01' },
  { from: '2025', to: 'soon' },
  { weekHour: '168', hours: '1' },
  { weekHour: '23', hours: '2' },
  { weekHour: '1.5', hours: '1' },
])('an address with %j shows this month, whole', params => {
  expect(periodInParams(params, TODAY)).toEqual(THIS_MONTH);
  expect(hoursInParams(params)).toBeUndefined();
});

test('bars too narrow for a finger share targets of 44 points, which lose no play', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 18, max: 60 }),
      fc.integer({ min: 200, max: 350 }),
      (days, width) => {
        const steps = splitSpan(
          { from: TODAY, to: addDays(TODAY, days - 1) },
          'day',
        ).map(day => ({ ...day, plays: 1 }));
        const runs = stepRuns(steps, { width, hasMouse: false });
        expect(sumBy(runs, 'plays')).toBe(days);
        expect(
          Math.min(...runs.map(run => Math.round(run.width * width))),
        ).toBeGreaterThanOrEqual(44);
      },
    ),
    { seed: 1 },
  );
});
