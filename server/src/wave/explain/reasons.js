import { activityMisfit, moodMisfit } from '../../../../protocol/waveFit.js';
import { DAY_MS, EXPLAIN } from '../parameters.js';
import { characterOf } from '../rank/filters.js';
import { isExploring } from '../rank/scorer.js';

const { minLift, minGenreFinishes, maxReasons } = EXPLAIN;
const WEEK_MS = 7 * DAY_MS;

/** The names of the settings that this track does not fit. */
function widenedFor(request, row) {
  const { index, settings } = request;
  const feel = index.feels.feelOf(row);
  const missed = {
    mood: moodMisfit(feel, settings.mood) > 0,
    activity: activityMisfit(feel, settings.activity) > 0,
    character: !characterOf(request).isInCharacter(row),
  };
  return Object.keys(missed).filter(name => missed[name]);
}

function fromSeed({ seed, seedRows }, { row, similarAmong }) {
  const kind = seedRows.includes(row)
    ? 'seed'
    : similarAmong(seedRows).length > 0 && 'nearSeed';
  return kind && { kind, seedKind: seed.kind };
}

const fromDrift = (request, { isDrift, relevanceLift }) =>
  isDrift && relevanceLift > minLift && { kind: 'drifting' };

function fromLikes({ model, now }, { intentLift, similarAmong }) {
  const { likedAt } = model.history;
  const similar = intentLift > minLift ? similarAmong([...likedAt.keys()]) : [];
  const lately = similar.filter(liked => now - likedAt.get(liked) < WEEK_MS);
  return lately.length > 0
    ? { kind: 'nearRecentLikes', count: lately.length }
    : { kind: 'nearLikes', count: similar.length };
}

function fromSession({ index, model, now }, { row, intentLift, similarAmong }) {
  const { albumId, artistId } = index.tracks;
  const plays = model.sessionAt(now).plays;
  const rowsOf = some => [...new Set(some.map(play => play.row))];
  const skipRun = plays.slice(
    plays.findLastIndex(play => play.kind === 'finish') + 1,
  );
  const finished = rowsOf(plays.filter(play => play.kind === 'finish'));
  const count = intentLift > minLift ? similarAmong(finished).length : 0;
  const skipped = rowsOf(skipRun);
  const isRelated = other =>
    artistId[other] === artistId[row] || albumId[other] === albumId[row];
  const isTurning =
    skipped.length >= 2 &&
    !skipped.some(isRelated) &&
    similarAmong(skipped).length === 0;
  return count === 0 && isTurning
    ? { kind: 'afterSkips', count: skipRun.length }
    : { kind: 'nearFinishes', count };
}

function fromFeel({ index: { feels }, settings }, { row, widened }) {
  const grounds = { basis: feels.basisOf(row), feel: feels.feelOf(row) };
  return ['mood', 'activity']
    .filter(
      setting => settings[setting] !== 'any' && !widened.includes(setting),
    )
    .map(setting => ({
      kind: 'fits',
      setting,
      value: settings[setting],
      ...grounds,
    }));
}

function fromHistory({ model, settings, now }, { row, position }) {
  const { history } = model;
  if (history.isNew(row)) {
    const isSought =
      settings.character === 'discover' || isExploring(settings, position);
    return isSought && { kind: 'unheard' };
  }
  const isLifted =
    settings.character === 'familiar' ||
    model.affinities.part('track', row, now) > minLift;
  // An imported count may have no date.
  const finishedAt = history.finishedAt(row);
  const lastAt = finishedAt ? new Date(finishedAt).toISOString() : undefined;
  return [
    history.likedAt.has(row) && { kind: 'liked' },
    isLifted && { kind: 'finished', count: history.finishesOf(row), lastAt },
  ];
}

const fromPopularity = ({ popularity }, { row }) =>
  popularity?.isTop(row) && { kind: 'popular' };

/** The narrowest of album, artist and genre that lifted the track. Its own finishes are left out. */
function fromRelated({ index, model, now }, { row, intentLift }) {
  const { history } = model;
  const { albumId, artistId } = index.tracks;
  const [genre] = index.genresOf(row);
  const others = (counter, key) => counter.of(key) - history.finishesOf(row);
  const ifLifted = (kind, count) =>
    count > 0 &&
    model.affinities.part(kind, row, now) > minLift && { kind, count };
  const genreCount =
    genre && intentLift > minLift ? others(history.genreFinishes, genre) : 0;
  return (
    ifLifted('album', others(history.albumFinishes, albumId[row])) ||
    ifLifted('artist', others(history.artistFinishes, artistId[row])) ||
    (genreCount >= minGenreFinishes && {
      kind: 'genre',
      count: genreCount,
      name: index.genres.names[genre],
    })
  );
}

const SOURCES = [
  fromSeed,
  fromDrift,
  fromLikes,
  fromSession,
  fromFeel,
  fromHistory,
  fromPopularity,
  fromRelated,
];

/** Why a pick was made, as `{ kind, … }`, weightiest first, and which settings it `widened`. */
export function explainPick(request, pick) {
  const { index, settings } = request;
  const { row } = pick;
  const widened = widenedFor(request, row);
  const similarAmong = rows =>
    rows.filter(
      other =>
        other !== row &&
        index.has(other) &&
        index.similarity.isSimilar(other, row),
    );
  // What a drift or the seed lifted is owed to no like or finish.
  const isSteered = pick.isDrift || fromSeed(request, { row, similarAmong });
  const intentLift = isSteered ? 0 : pick.relevanceLift;
  const lifts = SOURCES.flatMap(source =>
    source(request, { ...pick, intentLift, widened, similarAmong }),
  )
    .filter(reason => reason && reason.count !== 0)
    .slice(0, maxReasons);
  const isUnjudged = setting =>
    setting !== 'character' && index.feels.basisOf(row) === null;
  const notices = widened.map(setting => ({
    kind: isUnjudged(setting) ? 'unjudged' : 'widened',
    setting,
    value: settings[setting],
  }));
  const reasons = lifts.length > 0 ? lifts : [{ kind: 'exploring' }];
  return { widened, reasons: [...reasons, ...notices] };
}
