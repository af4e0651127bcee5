import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';
import { EXPLAIN } from '../parameters.js';
import { holding, missedSettings, similarAmong } from './claims.js';

const { minLift, maxReasons } = EXPLAIN;

const ofKinds = (...kinds) => kinds.filter(Boolean).map(kind => ({ kind }));

function fromSeed({ index, seed, seedRows }, { row }) {
  const kind = seedRows.includes(row)
    ? 'seed'
    : similarAmong(index, row, seedRows).length > 0 && 'nearSeed';
  return kind && { kind, seedKind: seed.kind };
}

const fromCourse = (request, { isRepeat, isDrift, relevanceLift }) =>
  ofKinds(
    isRepeat && 'rested',
    isDrift && relevanceLift > minLift && 'drifting',
  );

/** What was liked or just finished, or else a turn away from the last skips. */
function fromIntent(request, { row, isWanted }) {
  const { index, model, now } = request;
  const { albumId, artistId } = index.tracks;
  const near = isWanted
    ? holding(request, row, ofKinds('nearLikes', 'nearFinishes'))
    : [];
  const { plays } = model.sessionAt(now);
  const lastFinish = plays.findLastIndex(play => play.kind === 'finish');
  const skipped = uniq(plays.slice(lastFinish + 1).map(play => play.row));
  const isRelated = other =>
    artistId[other] === artistId[row] || albumId[other] === albumId[row];
  const isTurning =
    skipped.length >= 2 &&
    !near.some(({ kind }) => kind === 'nearFinishes') &&
    !skipped.some(isRelated) &&
    similarAmong(index, row, skipped).length === 0;
  return [...near, isTurning && { kind: 'afterSkips', count: skipped.length }];
}

const fromSettings = (request, { row }) =>
  holding(request, row, [
    { kind: 'fits', setting: 'mood' },
    { kind: 'fits', setting: 'activity' },
  ]);

function fromTrack(request, { row, wantsNew, isRepeat }) {
  const { model, settings, now } = request;
  const isSought = settings.character === 'discover' || wantsNew;
  const isLifted =
    settings.character === 'familiar' ||
    model.affinities.part('track', row, now) > minLift;
  const lifts = ofKinds(
    isSought && !isRepeat && model.history.isNew(row) && 'unheard',
    'liked',
    'rated',
    isLifted && 'finished',
    'popular',
  );
  return holding(request, row, lifts);
}

/** The narrowest of album, artist and genre that lifted the track. */
function fromRelated(request, { row, isWanted }) {
  const { model, now } = request;
  const ifLifted = kind =>
    model.affinities.part(kind, row, now) > minLift && kind;
  const lifts = ofKinds(
    'likedAlbum',
    ifLifted('album'),
    'likedArtist',
    ifLifted('artist'),
    isWanted && 'genre',
  );
  return holding(request, row, lifts).slice(0, 1);
}

const SOURCES = [
  fromCourse,
  fromSeed,
  fromIntent,
  fromSettings,
  fromTrack,
  fromRelated,
];

const withNotices = (lifts, notices, kindForNone) => [
  ...(lifts.length > 0 ? lifts : ofKinds(kindForNone)),
  ...notices,
];

/** Why a pick was made, as `{ kind, … }`, weightiest first, and which settings it `widened`. */
export function explainPick(request, pick) {
  const widened = missedSettings(request, pick.row);
  // What a drift or the seed lifted is owed to no like or finish.
  const isSteered = pick.isDrift || fromSeed(request, pick);
  const isWanted = !isSteered && pick.relevanceLift > minLift;
  const lifts = SOURCES.flatMap(source =>
    source(request, { ...pick, isWanted }),
  )
    .filter(Boolean)
    .slice(0, maxReasons);
  const missed = widened.map(setting => ({ kind: 'widened', setting }));
  const notices = holding(request, pick.row, missed);
  return { widened, reasons: withNotices(lifts, notices, 'exploring') };
}

/** The reasons `stored` with a pick, as far as they still hold. */
export function restate(request, row, stored) {
  const [notices, lifts] = partition(
    holding(request, row, stored),
    ({ kind }) => ['widened', 'unjudged'].includes(kind),
  );
  return withNotices(lifts, notices, 'outdated');
}
