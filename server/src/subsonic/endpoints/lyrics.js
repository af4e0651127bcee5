import { sortKey } from '../../../../protocol/textKeys.js';
import { getTrack } from '../../library/items.js';
import { readTrackLyrics } from '../../library/lyrics.js';
import { nameKey } from '../../scanner/names.js';
import { findTracksWithLyrics } from '../items/itemQueries.js';

const UNKNOWN_LANGUAGE = 'und';

const isBy = (track, artist) =>
  [track.artist, ...track.credited].map(nameKey).includes(nameKey(artist));

export function lyricsEndpoints({ db, log, disks, ffmpegPath }) {
  const linesOf = (caller, { id }) =>
    readTrackLyrics({ db, log, disks, ffmpegPath }, caller, id);

  return {
    async getLyricsBySongId({ caller, params }) {
      const track = await getTrack(db, caller, params.id('id', 'track'));
      const lines = await linesOf(caller, track);
      const lyrics = {
        lang: UNKNOWN_LANGUAGE,
        synced: lines.some(({ timeMs }) => timeMs !== null),
        displayArtist: track.artistName,
        displayTitle: track.title,
        line: lines.map(({ timeMs, text }) => ({ start: timeMs, value: text })),
      };
      return {
        lyricsList: { structuredLyrics: lines.length > 0 ? [lyrics] : [] },
      };
    },

    async getLyrics({ caller, params }) {
      const artist = params.text('artist', null);
      const titleKey = sortKey(params.text('title', ''));
      const track = (await findTracksWithLyrics(db, caller, titleKey)).find(
        each => !artist || isBy(each, artist),
      );
      const lines = track ? await linesOf(caller, track) : [];
      const value = lines.map(({ text }) => text).join('\n');
      return { lyrics: { artist: track?.artist, title: track?.title, value } };
    },
  };
}
