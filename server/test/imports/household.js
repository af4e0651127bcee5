import { formerHousehold } from '../../../dev/formerServers/formerHousehold.js';
import { CAFE, FERRY, PLUM } from './listener.js';

export const ATTIC = {
  title: 'Attic Light',
  artist: 'Rafters',
  album: 'Upstairs',
};
export const MUSIC = [FERRY, CAFE, PLUM, ATTIC];

export const household = formerHousehold(
  MUSIC.map(track => ({ ...track, durationMs: 200_000 })),
);

/** The first listener's playlists, as they arrive. */
export const PLAYLISTS = [
  ['Best', FERRY.title],
  ['Catalogued', CAFE.title],
  ['Long drive', PLUM.title, FERRY.title, PLUM.title],
];

/** Every row of every table, as text. */
export const allThatIsStored = async db =>
  (
    await db.row({
      text: "select schema_to_xml('public', false, false, '')::text as dump",
    })
  ).dump;
