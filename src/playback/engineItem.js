import { gainDb } from '../../protocol/loudness.js';
import { shownName } from '../i18n/index.js';
import { streamingQuality } from './sound/soundSettings.js';

const LOCK_SCREEN_ARTWORK_PX = 512;

/** Returns the function that turns a track into what an engine plays. */
export const createTrackDescriber =
  ({ network, api, server, soundSettings, likes, downloads, localCopies }) =>
  track => ({
    trackId: track.id,
    source: {
      url: (subPath, query) =>
        api.mediaUrl(`/tracks/${track.id}${subPath}`, query),
      format: {
        container: track.container,
        codec: track.codec,
        lossless: track.lossless,
        sampleRate: track.sampleRate,
        sizeBytes: track.sizeBytes,
        isExcerpt: track.isExcerpt,
        isJoined: track.isJoined,
      },
      quality: streamingQuality(soundSettings.get(), network.get()),
      serverConverts: Boolean(server.get().converts),
      localFiles: localCopies.filesOf(track.id),
      isOffline: downloads.fallback.get(),
    },
    durationMs: track.durationMs,
    gainDb: gainDb(track, soundSettings.get().normalization),
    isPeakKnown: Number.isFinite(track.trackPeakDb),
    title: shownName(track.title),
    artist: shownName(track.artistName),
    album: shownName(track.albumTitle),
    artwork:
      downloads.covers.urlOf(track.artworkUrl, LOCK_SCREEN_ARTWORK_PX) ??
      api.artworkUrl(track.artworkUrl, LOCK_SCREEN_ARTWORK_PX),
    liked: likes.isLiked(track),
  });
