import { chmod, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sql from 'sql-template-tag';
import { scanned, writeMusic } from '../support/music.js';
import { startTestServer } from '../support/testServer.js';
import { waitFor } from '../support/waitFor.js';

export async function temporaryFolder(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'woodnote-analysis-'));
  t.after(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** The real ffmpeg behind a script that lists each file it is given, and can be made to wait. */
async function watchedFfmpeg(t) {
  const folder = await temporaryFolder(t);
  const [script, runs, hold] = ['ffmpeg', 'runs', 'hold'].map(name =>
    path.join(folder, name),
  );
  await writeFile(runs, '');
  await writeFile(
    script,
    `#!/bin/sh
for argument; do
  case "$argument" in file:*)
    basename "$argument" .wav >> '${runs}'
    while [ -e '${hold}' ]; do sleep 0.05; done
  esac
done
exec ffmpeg "$@"
`,
  );
  await chmod(script, 0o755);
  return {
    path: script,
    names: async () => (await readFile(runs, 'utf8')).split('\n').slice(0, -1),
    hold: on => (on ? writeFile(hold, '') : rm(hold)),
  };
}

/** Tracks titled A1, A2… of an album A, each a slightly different tone near 1 kHz. */
export const albumOf = (album, length) =>
  Array.from({ length }, (_, index) => ({
    path: `${album}/${album}${index + 1}.wav`,
    title: `${album}${index + 1}`,
    number: index + 1,
    album,
    artist: 'Marsh Lights',
    frequency: 990 + album.charCodeAt(0) / 10 + index,
  }));

/** A server that has scanned `tracks` and analyses nothing until `startAnalysis`. */
export async function startWithMusic(t, tracks, variables) {
  const musicDir = await temporaryFolder(t);
  const ffmpeg = await watchedFfmpeg(t);
  await writeMusic(musicDir, tracks);
  const server = await startTestServer({
    MUSIC_DIR: musicDir,
    FFMPEG_PATH: ffmpeg.path,
    ...variables,
  });
  t.after(() => server.close());
  await scanned(server);

  const status = () =>
    server.context.analysis.status(server.context.folders.map(({ id }) => id));
  return {
    server,
    musicDir,
    ffmpeg,
    startAnalysis: () => server.restart({ ANALYSIS: 'on' }),
    analysed: () => waitFor(async () => (await status()).state === 'idle'),
    rowOf: title =>
      server.db.row(sql`
        select an.* from track_analysis an join tracks t on t.id = track_id
        where t.title = ${title}`),
  };
}
