import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

/**
 * The waiting entries in playing order: one from each person, round after round. Whoever has
 * gone longest without a turn leads, and among those who have had none, whoever asked first.
 * `entries` are oldest first; `lastTurns` maps a user's id to the number of their latest turn.
 */
export function takeTurns(entries, lastTurns) {
  const lines = sortBy(
    Object.values(groupBy(entries, 'userId')),
    ([first]) => lastTurns[first.userId] ?? 0,
    ([first]) => entries.indexOf(first),
  );
  const inRounds = lines.flatMap(line =>
    line.map((entry, round) => ({ entry, round })),
  );
  return sortBy(inRounds, 'round').map(({ entry }) => entry);
}
