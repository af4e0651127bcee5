import clamp from 'lodash/clamp.js';
import keyBy from 'lodash/keyBy.js';
import uniq from 'lodash/uniq.js';
import { lockUser } from '../../accounts/userQueries.js';
import { badRequest, orNotFound } from '../../errors.js';
import { recordEvents } from '../../listening/events.js';
import { missingParameter } from '../errors.js';
import { loadSongs } from '../items/songs.js';
import { inferEvents } from '../listens/inferEvents.js';
import { isUnderWay, positionAt } from '../listens/listen.js';
import {
  findLastListens,
  findListens,
  findPlayedTracks,
  saveListens,
} from '../listens/listenQueries.js';
import { markHeard } from '../wave/wavePlaylistQueries.js';

const STATES = ['starting', 'playing', 'paused', 'stopped'];
const RATE_MAX = 16;
// September 2001. A smaller `time` is in seconds, or is a place in the track.
const EARLIEST_TIME = 1e12;

function readReport(params) {
  const state = params.text('state');
  if (!STATES.includes(state)) {
    throw badRequest(
      `The parameter "state" must be one of ${STATES.join(', ')}`,
    );
  }
  return {
    state,
    positionMs: params.count('positionMs'),
    rate: clamp(params.number('playbackRate', 1), 0, RATE_MAX),
    countsPlay: !params.flag('ignoreScrobble', false),
  };
}

const playingFields = ({ appSecretId, appName, listen }, now) => ({
  // The protocol wants a 32-bit number.
  playerId: parseInt(appSecretId.slice(0, 7), 16),
  playerName: appName,
  minutesAgo: Math.floor(Math.max(0, now - listen.updatedAt) / 60_000),
  state: listen.state,
  positionMs: Math.min(
    listen.state === 'starting' ? listen.positionMs : positionAt(listen, now),
    listen.durationMs,
  ),
  playbackRate: listen.rate,
});

export function playbackEndpoints({ db }) {
  /** Runs `tell(app, tracksById)` on the app's recent listens, and stores what follows. */
  async function follow({ caller, params }, trackIds, tell) {
    const tracks = await findPlayedTracks(db, caller, trackIds);
    orNotFound(tracks.length, 'Track');
    await db.transaction(async tx => {
      await lockUser(tx, caller.userId);
      const app = inferEvents(await findListens(tx, caller), {
        client: params.text('c', ''),
        now: Date.now(),
      });
      tell(app, keyBy(tracks, 'id'));
      const { listens, events } = app.result();
      await saveListens(tx, caller, listens);
      if (
        events.length > 0 &&
        (await recordEvents(tx, caller, events)).accepted > 0
      ) {
        await markHeard(tx, caller, uniq(events.map(event => event.trackId)));
      }
    });
  }

  return {
    scrobble(request) {
      const { params } = request;
      const trackIds = params.ids('id', 'track');
      if (trackIds.length === 0) {
        throw missingParameter('id');
      }
      if (!params.flag('submission', true)) {
        const id = trackIds.at(-1);
        return follow(request, [id], (app, tracks) =>
          app.report(tracks[id], { state: 'playing' }),
        );
      }
      const times = params
        .numbers('time')
        .map(time => (time >= EARLIEST_TIME ? time : undefined));
      // An app sends its offline plays until they are taken, so an unknown track must not block the rest.
      return follow(request, trackIds, (app, tracks) =>
        trackIds.forEach(
          (id, place) => tracks[id] && app.scrobble(tracks[id], times[place]),
        ),
      );
    },

    reportPlayback(request) {
      const id = request.params.id('mediaId', 'track');
      const report = readReport(request.params);
      return follow(request, [id], (app, tracks) =>
        app.report(tracks[id], report),
      );
    },

    /** The caller's own apps only: what the rest of the household plays is theirs. */
    async getNowPlaying({ caller }) {
      const now = Date.now();
      const entry = [];
      for (const app of await findLastListens(db, caller)) {
        const trackIds = isUnderWay(app.listen, now)
          ? [app.listen.trackId]
          : [];
        for (const song of await loadSongs(db, caller, trackIds)) {
          entry.push({
            ...song,
            username: caller.username,
            ...playingFields(app, now),
          });
        }
      }
      return { nowPlaying: { entry } };
    },
  };
}
