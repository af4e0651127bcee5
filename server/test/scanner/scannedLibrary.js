import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, afterEach, before } from 'node:test';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { rescan, scanned, writeInto, writeMusic } from '../support/music.js';
import { startTestServer } from '../support/testServer.js';

export const makeScratchDir = () =>
  mkdtemp(path.join(tmpdir(), 'woodnote-scan-'));

export const removeDir = dir => rm(dir, { recursive: true, force: true });

export const titlesOf = items => items.map(({ title }) => title);

/** Tracks for `writeMusic`, filed as artist/album/numbered title. */
export const albumOf = (artist, album, titles, more) =>
  titles.map((title, index) => ({
    path: `${artist}/${album}/0${index + 1} ${title}.wav`,
    title,
    artist,
    album,
    number: index + 1,
    ...more,
  }));

export const picture = background =>
  sharp({ create: { width: 16, height: 16, channels: 3, background } })
    .jpeg()
    .toBuffer();

const findPlaylists = db =>
  db.rows(sql`
    select id, name, owner_id as "ownerId", revision, unmatched_lines as "unmatchedLines",
      array(
        select title from playlist_entries e join tracks t on t.id = track_id
        where playlist_id = playlists.id and available order by e.position
      ) as "trackTitles"
    from playlists where not deleted_by_scan order by name`);

// Under the scan's own lock, since the watcher may have started one.
export const emptyLibrary = db =>
  db.run(sql`
    select pg_advisory_xact_lock(hashtext('woodnote scan'));
    delete from playlists; delete from tracks; delete from albums; delete from artworks;
    delete from artists; delete from artist_folders; delete from tag_totals; delete from wave_keep_outs;
    delete from merges; delete from folder_places; delete from scan_problems; delete from scanned_directories`);

/** One server for a test file, whose main, extra and demo folders are emptied after each test. */
export function setUpLibrary(variables) {
  const library = {
    file: storedPath => path.join(library.musicDir, storedPath),
    add: tracks => writeMusic(library.musicDir, tracks),
    write: (storedPath, content) =>
      writeInto(library.musicDir, storedPath, content),
    remove: storedPath => removeDir(library.file(storedPath)),
    async move(from, to) {
      await mkdir(path.dirname(library.file(to)), { recursive: true });
      await rename(library.file(from), library.file(to));
    },
    async scan(tracks = []) {
      await library.add(tracks);
      await rescan(library.server);
    },
    get: async route => (await library.owner.get(`/api/${route}`)).body,
    list: async route => (await library.get(route)).items,
    track: async title =>
      (await library.list('tracks')).find(track => track.title === title),
    /** Ids by title, of `tracks` or `albums`. */
    ids: async (kind = 'tracks') =>
      Object.fromEntries(
        (await library.list(kind)).map(({ title, id }) => [title, id]),
      ),
    albums: async () =>
      Promise.all(
        (await library.list('albums')).map(({ id }) =>
          library.get(`albums/${id}`),
        ),
      ),
    problems: async () =>
      Object.fromEntries(
        (await library.list('library/problems')).map(problem => [
          problem.path,
          problem.code,
        ]),
      ),
    playlists: () => findPlaylists(library.server.db),
    liked: () => library.list('tracks?liked=true'),
    send: (kind, trackId) =>
      library.owner.post('/api/events', {
        events: [
          { id: randomUUID(), trackId, kind, positionMs: 0, at: new Date() },
        ],
      }),
  };

  async function emptyFolders() {
    for (const name of ['music', 'extra', 'demo', 'outside']) {
      library[`${name}Dir`] = path.join(library.root, name);
      await removeDir(library[`${name}Dir`]);
      await mkdir(library[`${name}Dir`]);
    }
  }

  before(async () => {
    library.root = await makeScratchDir();
    await emptyFolders();
    library.server = await startTestServer({
      MUSIC_DIR: library.musicDir,
      EXTRA_MUSIC_DIRS: library.extraDir,
      DEMO_MUSIC_DIR: library.demoDir,
      ...variables,
    });
    library.owner = await library.server.addUser('owner', {
      folderIds: library.server.context.folders
        .filter(({ kind }) => kind !== 'demo')
        .map(({ id }) => id),
    });
    await scanned(library.server);
  });
  afterEach(async () => {
    await emptyFolders();
    await emptyLibrary(library.server.db);
  });
  after(async () => {
    await library.server.close();
    await removeDir(library.root);
  });
  return library;
}
