import { RATING_PER_STAR } from '../../../../protocol/marks.js';
import { joinFacts } from '../../../i18n/joinFacts.js';

export const itemTitle = (t, item) =>
  item.title ?? item.path ?? item.track?.title ?? t('items.unnamed');

function mainFact(t, { plays, liked, rating }) {
  if (plays > 0) {
    return t('kinds.plays', { count: plays });
  }
  return liked
    ? t('items.liked')
    : rating && t('info:stars', { count: rating / RATING_PER_STAR });
}

export const historyFacts = (t, item, verdict) =>
  joinFacts(
    item.artist,
    verdict !== 'matched' && item.album,
    mainFact(t, item),
  );

function lengthInWords(t, { durationMs, sameLength, track }) {
  if (sameLength) {
    return t('items.sameLength');
  }
  const seconds = Math.round((track.durationMs - durationMs) / 1000);
  return (
    durationMs &&
    t(seconds > 0 ? 'items.longer' : 'items.shorter', {
      seconds: Math.abs(seconds),
    })
  );
}

/** About the library's track: for an unsure one, how it differs. */
export function trackFacts(t, item) {
  const { doubt, track } = item;
  return doubt
    ? joinFacts(
        doubt === 'artist' && t('items.by', { artist: track.artistName }),
        track.albumTitle,
        doubt === 'several' && t('items.several'),
        lengthInWords(t, item),
      )
    : joinFacts(track.artistName, track.albumTitle);
}
