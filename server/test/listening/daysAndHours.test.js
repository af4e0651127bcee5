import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { startSharedServer } from '../support/sharedServer.js';
import { addListenerWith, MARCH, noon } from './listeningCases.js';

const playsIn = ({ steps }) => steps.map(({ plays }) => plays);
const hoursIn = ({ playsByHour }) =>
  playsByHour.flatMap((hours, day) =>
    hours.flatMap((plays, hour) => (plays ? [[day, hour, plays]] : [])),
  );

const server = await startSharedServer();

describe('the days and hours of a listener', () => {
  // Each has a play just before its days, and one just after. `hours` are [weekday from Monday, hour, plays].
  const CASES = {
    'midnight in New York': {
      days: {
        from: '2025-06-02',
        to: '2025-06-03',
        timeZone: 'America/New_York',
      },
      times: [
        '2025-06-02T03:59:59.999Z',
        '2025-06-02T04:00Z',
        '2025-06-03T03:59:59.999Z',
        '2025-06-03T04:00Z',
        '2025-06-04T04:00Z',
      ],
      steps: [2, 1],
      hours: [
        [0, 0, 1],
        [0, 23, 1],
        [1, 0, 1],
      ],
    },
    'a day of 23 hours in Berlin': {
      days: { from: '2025-03-30', to: '2025-03-30', timeZone: 'Europe/Berlin' },
      times: [
        '2025-03-29T22:59Z',
        '2025-03-30T00:59Z',
        '2025-03-30T01:00Z',
        '2025-03-30T21:59Z',
        '2025-03-30T22:00Z',
      ],
      steps: [3],
      hours: [
        [6, 1, 1],
        [6, 3, 1],
        [6, 23, 1],
      ],
    },
    'a day of 25 hours in Berlin': {
      days: { from: '2025-10-26', to: '2025-10-26', timeZone: 'Europe/Berlin' },
      times: [
        '2025-10-25T21:59Z',
        '2025-10-26T00:30Z',
        '2025-10-26T01:30Z',
        '2025-10-26T22:59Z',
        '2025-10-26T23:00Z',
      ],
      steps: [3],
      hours: [
        [6, 2, 2],
        [6, 23, 1],
      ],
    },
    'a day with two midnights in Havana': {
      days: {
        from: '2025-11-02',
        to: '2025-11-02',
        timeZone: 'America/Havana',
      },
      times: [
        '2025-11-02T03:59Z',
        '2025-11-02T04:00Z',
        '2025-11-02T05:00Z',
        '2025-11-03T05:00Z',
      ],
      steps: [2],
      hours: [[6, 0, 2]],
    },
    'a day with no midnight in Santiago': {
      days: {
        from: '2025-09-07',
        to: '2025-09-07',
        timeZone: 'America/Santiago',
      },
      times: ['2025-09-07T03:59Z', '2025-09-07T04:00Z', '2025-09-08T03:00Z'],
      steps: [1],
      hours: [[6, 1, 1]],
    },
    'the ends of a leap year in Auckland': {
      days: {
        from: '2024-01-01',
        to: '2024-12-31',
        timeZone: 'Pacific/Auckland',
      },
      times: [
        '2023-12-31T10:59Z',
        '2023-12-31T11:00Z',
        '2024-02-29T10:59Z',
        '2024-12-31T10:59Z',
        '2024-12-31T11:00Z',
      ],
      steps: [1, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1],
      hours: [
        [0, 0, 1],
        [1, 23, 1],
        [3, 23, 1],
      ],
    },
    'a week across New Year, half an hour off UTC and by an old name': {
      days: { from: '2024-12-30', to: '2025-01-05', timeZone: 'Asia/Calcutta' },
      times: [
        '2024-12-29T18:29Z',
        '2024-12-31T18:29Z',
        '2024-12-31T18:30Z',
        '2025-01-05T18:30Z',
      ],
      steps: [0, 1, 1, 0, 0, 0, 0],
      hours: [
        [1, 23, 1],
        [2, 0, 1],
      ],
    },
  };

  for (const [name, { days, times, steps, hours }] of Object.entries(CASES)) {
    it(`add up for ${name}`, async () => {
      const user = await addListenerWith(server);
      const instants = times.map(time => new Date(time).toISOString());
      await user.play(user.tracks[0], ...instants);
      const inside = instants.slice(1, -1);

      const figures = await user.figures(days);
      assert.equal(figures.plays, inside.length);
      assert.equal(figures.durationMs, inside.length * 200_000);
      assert.equal(figures.topTracks[0].plays, inside.length);
      assert.deepEqual(playsIn(figures), steps);
      assert.deepEqual(hoursIn(figures), hours);

      const { tracks } = await user.history(days);
      assert.deepEqual(
        tracks.map(({ playedAt }) => playedAt),
        inside.reverse(),
      );
      for (const [day, hour, plays] of hours) {
        const cell = await user.history({ ...days, weekHour: 24 * day + hour });
        assert.deepEqual([cell.plays, cell.tracks.length], [plays, plays]);
      }
    });
  }

  it('run from the first play without dates, and compare a month with the one before', async () => {
    const user = await addListenerWith(server);
    assert.equal((await user.figures()).firstDay, null);
    await user.play(
      user.tracks[0],
      ...['01-31', '02-01', '02-28', '03-31'].map(noon),
    );

    const { from, plays } = await user.figures();
    assert.deepEqual([from, plays], ['2025-01-31', 4]);
    assert.deepEqual((await user.figures(MARCH)).earlier, {
      plays: 2,
      durationMs: 400_000,
    });
  });

  it('are refused where they make no sense', async () => {
    const user = await addListenerWith(server);
    const queries = [
      'from=2025-02-30',
      'from=2025-03-02&to=2025-03-01',
      'to=9999-01-01',
      'from=0000-01-01',
      'timeZone=Mars/Olympus',
    ];
    for (const query of queries) {
      for (const path of ['listening', 'history']) {
        assert.equal(
          (await user.get(`/api/${path}?${query}`)).status,
          400,
          query,
        );
      }
    }
  });
});
