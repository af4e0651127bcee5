import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';

/** Who has had their turn in the round under way. A round ends when someone has a second. */
const servedIn = playedBy =>
  playedBy.reduce(
    (served, userId) => (served.has(userId) ? new Set() : served).add(userId),
    new Set(),
  );

/**
 * The waiting entries in playing order, each with its `round`. A round holds everyone's oldest entry, the most
 * voted first. In a tie whoever has gone longest without a turn leads, and then whoever asked first.
 * `entries` are oldest first, and `playedBy` has a user's id for each turn so far.
 */
export function takeTurns(entries, playedBy) {
  const lastTurns = new Map(playedBy.map((userId, turn) => [userId, turn]));
  const waiting = new Set(entries);
  const rounds = [];
  let served = servedIn(playedBy);
  let turn = playedBy.length;
  while (waiting.size > 0) {
    const due = uniqBy([...waiting], 'userId').filter(
      ({ userId }) => !served.has(userId),
    );
    const round = sortBy(
      due,
      ({ votes }) => -votes,
      ({ userId }) => lastTurns.get(userId) ?? -1,
    );
    for (const entry of round) {
      waiting.delete(entry);
      lastTurns.set(entry.userId, turn);
      turn += 1;
    }
    rounds.push(round);
    served = new Set();
  }
  return rounds
    .filter(round => round.length > 0)
    .flatMap((due, round) => due.map(entry => ({ ...entry, round })));
}
