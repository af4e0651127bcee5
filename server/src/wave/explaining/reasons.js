import { activityMisfit, moodMisfit } from '../../../../protocol/waveFit.js';
import { characterTest, isPlaceForNew } from '../picking/shaping.js';
import { DAY_MS } from '../taste/leaning.js';

// A term has lifted a track when it added this much to its log-odds.
const LIFT = 0.15;
const WEEK_MS = 7 * DAY_MS;
const HABIT_FINISHES = 3;
const MOST_REASONS = 5;

/** The names of the settings that this track does not fit. */
function widenedFor(request, slot) {
  const { survey, settings } = request;
  const feel = survey.feels.feelOf(slot);
  const missed = {
    mood: moodMisfit(feel, settings.mood) > 0,
    activity: activityMisfit(feel, settings.activity) > 0,
    character: !characterTest(request)(slot),
  };
  return Object.keys(missed).filter(name => missed[name]);
}

function fromSeed({ seed, seedSlots }, { slot, similarAmong }) {
  if (seedSlots.includes(slot)) {
    return { kind: 'seed', seedKind: seed.kind };
  }
  return (
    similarAmong(seedSlots).length > 0 && {
      kind: 'nearSeed',
      seedKind: seed.kind,
    }
  );
}

const fromDrift = (request, { isDrift, aimLift }) =>
  isDrift && aimLift > LIFT && { kind: 'drifting' };

function fromLikes({ taste, now }, { intentLift, similarAmong }) {
  const { likedAt } = taste.history;
  const similar = intentLift > LIFT ? similarAmong([...likedAt.keys()]) : [];
  const lately = similar.filter(liked => now - likedAt.get(liked) < WEEK_MS);
  return lately.length > 0
    ? { kind: 'nearRecentLikes', count: lately.length }
    : { kind: 'nearLikes', count: similar.length };
}

function fromSitting(
  { survey, taste, now },
  { slot, intentLift, similarAmong },
) {
  const { albumId, artistId } = survey.catalogue.tracks;
  const plays = taste.sittingAt(now);
  const slotsOf = some => [...new Set(some.map(play => play.slot))];
  const skipRun = plays.slice(
    plays.findLastIndex(play => play.kind === 'finish') + 1,
  );
  const finished = slotsOf(plays.filter(play => play.kind === 'finish'));
  const count = intentLift > LIFT ? similarAmong(finished).length : 0;
  const skipped = slotsOf(skipRun);
  const isKin = other =>
    artistId[other] === artistId[slot] || albumId[other] === albumId[slot];
  const isTurning =
    skipped.length >= 2 &&
    !skipped.some(isKin) &&
    similarAmong(skipped).length === 0;
  return count === 0 && isTurning
    ? { kind: 'afterSkips', count: skipRun.length }
    : { kind: 'nearFinishes', count };
}

function fromFeel({ survey: { feels }, settings }, { slot, widened }) {
  const grounds = { basis: feels.basisOf(slot), feel: feels.feelOf(slot) };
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

function fromOwnRecord({ taste, settings, now }, { slot, place }) {
  const { history } = taste;
  if (history.isNew(slot)) {
    const isSought =
      settings.character === 'discover' || isPlaceForNew(settings, place);
    return isSought && { kind: 'unheard' };
  }
  const isLifted =
    settings.character === 'familiar' ||
    taste.leaningTo('track', slot, now) > LIFT;
  const lastAt = new Date(history.finishedAt(slot)).toISOString();
  return [
    history.likedAt.has(slot) && { kind: 'liked' },
    isLifted && { kind: 'finished', count: history.finishesOf(slot), lastAt },
  ];
}

const fromPopularity = ({ popularity }, { slot }) =>
  popularity?.isTop(slot) && { kind: 'popular' };

/** The narrowest of album, artist and genre that lifted the track. Its own finishes are left out. */
function fromKin({ survey: { catalogue }, taste, now }, { slot, intentLift }) {
  const { history } = taste;
  const { albumId, artistId } = catalogue.tracks;
  const [genre] = catalogue.genresOf(slot);
  const others = (counter, key) => counter.of(key) - history.finishesOf(slot);
  const ifLifted = (kind, count) =>
    count > 0 && taste.leaningTo(kind, slot, now) > LIFT && { kind, count };
  const genreCount =
    genre && intentLift > LIFT ? others(history.genreFinishes, genre) : 0;
  return (
    ifLifted('album', others(history.albumFinishes, albumId[slot])) ||
    ifLifted('artist', others(history.artistFinishes, artistId[slot])) ||
    (genreCount >= HABIT_FINISHES && {
      kind: 'genre',
      count: genreCount,
      name: catalogue.genres.names[genre],
    })
  );
}

const SOURCES = [
  fromSeed,
  fromDrift,
  fromLikes,
  fromSitting,
  fromFeel,
  fromOwnRecord,
  fromPopularity,
  fromKin,
];

/** Why a pick was made, as `{ kind, … }`, weightiest first, and which settings it `widened`. */
export function explainPick(request, pick) {
  const { survey, settings } = request;
  const { slot } = pick;
  const widened = widenedFor(request, slot);
  const similarAmong = slots =>
    slots.filter(
      other =>
        other !== slot &&
        survey.covers(other) &&
        survey.likeness.isSimilar(other, slot),
    );
  // What a drift or the seed lifted is owed to no like, finish or habit.
  const isLed = pick.isDrift || fromSeed(request, { slot, similarAmong });
  const intentLift = isLed ? 0 : pick.aimLift;
  const lifts = SOURCES.flatMap(source =>
    source(request, { ...pick, intentLift, widened, similarAmong }),
  )
    .filter(reason => reason && reason.count !== 0)
    .slice(0, MOST_REASONS);
  const isUnjudged = setting =>
    setting !== 'character' && survey.feels.basisOf(slot) === null;
  const notices = widened.map(setting => ({
    kind: isUnjudged(setting) ? 'unjudged' : 'widened',
    setting,
    value: settings[setting],
  }));
  return {
    widened,
    reasons: [
      ...(lifts.length > 0 ? lifts : [{ kind: 'exploring' }]),
      ...notices,
    ],
  };
}
