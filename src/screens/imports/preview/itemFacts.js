import { RATING_PER_STAR } from '../../../../protocol/marks.js';
import { joinFacts } from '../../../i18n/joinFacts.js';

export const itemTitle = (t, item) =>
  item.title ?? item.path ?? item.track?.title ?? t('items.unnamed');

export const historyFacts = (
  t,
  { artist, album, plays, liked, rating },
  verdict,
) =>
  joinFacts(
    artist,
    verdict !== 'matched' && album,
    plays > 0 && t('kinds.plays', { count: plays }),
    liked && t('items.liked'),
    rating && t('info:stars', { count: rating / RATING_PER_STAR }),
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
