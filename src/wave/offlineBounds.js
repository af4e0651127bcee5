import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import pickBy from 'lodash/pickBy.js';
import { CHANGE_TOPICS } from '../../protocol/changes.js';
import {
  DEFAULT_KEEP_OUTS,
  kindsKeptOut,
  kindsNamedBy,
} from '../../protocol/defaultKeepOuts.js';
import { isLimited } from '../../protocol/rules/fields.js';
import { WITHIN_TRACKS_MAX } from '../../protocol/wave.js';
import { downloadedFilters } from '../library/downloadedFilters.js';
import { playingWave } from './playingWave.js';
import { fetchWithin, topicsOfRules } from './waveApi.js';
import { whenDownloadsSettle } from './whenDownloadsSettle.js';

// Days of music for each wave, in little of the device's storage.
const REMEMBERED_MAX = 2000;

const KNOWN = {
  version: 1,
  initial: { answers: {} },
  isValid: ({ answers }) =>
    Object.values(answers).every(
      ({ trackIds, asksFor }) => trackIds && asksFor,
    ),
};

const playingRules = state => playingWave(state)?.settings.rules;

function among(tracks, trackIds = []) {
  const wanted = new Set(trackIds);
  return tracks.filter(({ id }) => wanted.has(id));
}

/**
 * Keeps the offline wave to its rules, and spoken word and Christmas music out of it. Rules that need
 * more than a download carries are put to the server beforehand, for each wave that may come to play.
 */
export function createOfflineBounds({
  platform,
  api,
  storage,
  changes,
  marks,
  downloads,
  player,
  settings,
  saved,
  letIns,
  signal,
}) {
  const known = storage.store('wave-bounds', KNOWN);
  const filters = downloadedFilters(marks);

  const isWorthAsking = () =>
    !signal.aborted &&
    !downloads.fallback.get() &&
    downloads.playable.get().length > 0;

  const rulesInUse = () =>
    keyBy(
      [
        playingRules(player.state.get()),
        settings.get().rules,
        ...saved.list.get().map(wave => wave.settings.rules),
      ].filter(rules => rules && !filters.canApply(rules)),
      rules => JSON.stringify(rules),
    );

  /** Asks about the rules that have no answer yet, or one that a change to these `topics` outdates. */
  async function askAboutRules(topics) {
    await downloads.ready;
    for (const [key, rules] of Object.entries(rulesInUse())) {
      const isOutdated = topicsOfRules(rules).some(topic =>
        topics.includes(topic),
      );
      if (isWorthAsking() && (isOutdated || !known.get().answers[key])) {
        const { trackIds, asksFor } = await fetchWithin(api, {
          rules,
          trackIds: downloads.playable
            .get()
            .slice(0, WITHIN_TRACKS_MAX)
            .map(({ id }) => id),
        });
        const inUse = rulesInUse();
        const kept = pickBy(known.get().answers, (_, each) => each in inUse);
        const answer = { trackIds: trackIds.slice(0, REMEMBERED_MAX), asksFor };
        known.merge({ answers: { ...kept, [key]: answer } });
      }
    }
  }

  // What fails is asked again on reconnecting, when everything counts as changed.
  const askAboutNewRules = () => askAboutRules([]).catch(() => {});

  changes.on(CHANGE_TOPICS, askAboutRules);
  settings.subscribe(askAboutNewRules);
  saved.list.subscribe(askAboutNewRules);
  player.state.subscribe(
    (now, before) =>
      playingRules(now) !== playingRules(before) && askAboutNewRules(),
  );
  whenDownloadsSettle({ platform, downloads, signal }, () =>
    askAboutRules(CHANGE_TOPICS),
  );

  /** What the device can tell by itself. Rules that it cannot apply hold nothing, so the wave never leaves them. */
  function applyHere(rules, tracks) {
    const [ofPlaylists, others] = partition(rules.all ?? [rules], 'inPlaylist');
    if (isLimited(rules) || !filters.canApply({ all: others })) {
      return [];
    }
    return ofPlaylists.reduce(
      (left, { inPlaylist: playlist }) =>
        among(left, downloads.collectionOf({ playlist })?.trackIds),
      filters.apply({ all: others }, tracks),
    );
  }

  function heldBy(rules, tracks) {
    const answer = known.get().answers[JSON.stringify(rules)];
    if (answer) {
      return { held: among(tracks, answer.trackIds), asksFor: answer.asksFor };
    }
    return { held: applyHere(rules, tracks), asksFor: kindsNamedBy(rules) };
  }

  /** Those of the downloaded `tracks` that a wave with these settings may play. */
  return function within({ rules }, tracks) {
    const { held, asksFor } = rules
      ? heldBy(rules, tracks)
      : { held: tracks, asksFor: [] };
    const keptOut = kindsKeptOut(
      [...letIns.get(), ...asksFor],
      platform.clock.now(),
    );
    return held.filter(
      track => !keptOut.some(kind => DEFAULT_KEEP_OUTS[kind](track)),
    );
  };
}
