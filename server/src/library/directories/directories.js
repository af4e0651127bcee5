import countBy from 'lodash/countBy.js';
import find from 'lodash/find.js';
import { createFactCache } from '../factCache.js';
import { findTotals } from '../totalsQueries.js';
import {
  findContents,
  findMosaics,
  findMusicFolders,
} from './directoryQueries.js';

/** The library as it lies on disk. It is worked out from the tracks' paths, so no request touches a disk. */
export function createDirectories({ db }) {
  // Their own, since one large directory would push out what is known of the other lists.
  const facts = createFactCache();

  async function contentsOf(caller, { musicFolderId, path }) {
    const { revision } = await findTotals(db, caller);
    const rows = await facts.remember([revision, musicFolderId, path], () =>
      findContents(db, caller, { musicFolderId, path }),
    );
    const own = rows[0]?.name === '' ? rows[0] : null;
    return {
      musicFolderId,
      ownTrackCount: own?.trackCount ?? 0,
      directories: own ? rows.slice(1) : rows,
    };
  }

  /** The top is the caller's music folders, or what is in the only one. */
  async function open(caller, { musicFolderId, path = '' }) {
    const folders = await findMusicFolders(db, caller);
    if (!musicFolderId && folders.length !== 1) {
      return {
        musicFolderId: null,
        musicFolderName: null,
        ownTrackCount: 0,
        directories: folders,
      };
    }
    const place = musicFolderId ? { musicFolderId, path } : folders[0];
    const named = folders.length > 1 && find(folders, { musicFolderId });
    return {
      musicFolderName: named?.name ?? null,
      ...(await contentsOf(caller, place)),
    };
  }

  return {
    async page(caller, { offset, limit, ...place }) {
      const { directories, ...about } = await open(caller, place);
      const shown = directories.slice(offset, offset + limit);
      const mosaics = await findMosaics(db, caller, shown);
      return {
        ...about,
        items: shown.map((directory, at) => ({ ...directory, ...mosaics[at] })),
        total: directories.length,
      };
    },

    async index(caller, place) {
      const { directories } = await open(caller, place);
      return Object.entries(countBy(directories, 'initial')).map(
        ([label, count]) => ({
          label,
          count,
          offset: directories.findIndex(({ initial }) => initial === label),
        }),
      );
    },
  };
}
