import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sql from 'sql-template-tag';
import { writeInto, writeMusic } from '../../server/test/support/music.js';
import { test as base, expect } from './fixtures.js';
import { hostServer } from './hostedServer.js';
import { button, heading } from './steps.js';

const album = (title, seconds, trackTitles) =>
  trackTitles.map((trackTitle, index) => ({
    path: `${title}/${trackTitle}.wav`,
    title: trackTitle,
    artist: 'Tuning Fork',
    album: title,
    number: index + 1,
    seconds,
  }));

const TONES = [
  ...album('Trees', 120, ['Alder', 'Birch', 'Cedar', 'Damson', 'Elm']),
  ...album('Pair', 7, ['Steady', 'Free Time']),
  ...album(
    'Stairs',
    60,
    Array.from({ length: 22 }, (_, index) => `Step ${index + 1}`),
  ),
];
const MILES = album('Miles', 600, ['Mile 1']);
const ALDER_LYRICS =
  '[00:00.00]Roots in the river\n[01:40.00]Leaves in the rain\n';

/** Lengthens the album Miles in the database alone, which is far quicker than scanning files. */
const addMiles = (db, total) =>
  db.run(sql`
    insert into tracks
    select (jsonb_populate_record(t, jsonb_build_object(
      'id', 100000 + mile, 'path', 'Miles/' || mile, 'title', 'Mile ' || mile,
      'position', mile, 'track_number', mile))).*
    from tracks t, generate_series(2, ${total}::int) as mile
    where t.title = 'Mile 1'`);

const allowFolderOf = (db, user, albumTitle) =>
  db.run(sql`
    insert into folder_access
    select ${user.id}, folder_id from albums where title = ${albumTitle}
    on conflict do nothing`);

/** Tests on a server of steady tones, whose level and length are known. */
export const test = base.extend({
  server: [
    async ({}, use) => {
      const root = await mkdtemp(path.join(tmpdir(), 'woodnote-tones-'));
      const MUSIC_DIR = path.join(root, 'tones');
      // Miles lacks nearly all its files, so it lies where no wave picks from it unasked.
      const EXTRA_MUSIC_DIRS = path.join(root, 'miles');
      await writeMusic(MUSIC_DIR, TONES);
      await writeInto(MUSIC_DIR, 'Trees/Alder.lrc', ALDER_LYRICS);
      await writeMusic(EXTRA_MUSIC_DIRS, MILES);
      const server = await hostServer({ MUSIC_DIR, EXTRA_MUSIC_DIRS });
      await server.scanned();
      await addMiles(server.db, 5000);
      await use(server);
      await server.close();
      await rm(root, { recursive: true });
    },
    { scope: 'worker' },
  ],

  /** `playAlbum(title)`: starts it as the member, and opens Now Playing. */
  playAlbum: ({ page, server, member }, use) =>
    use(async title => {
      await allowFolderOf(server.db, member.user, title);
      const { body } = await member.get('/api/albums');
      await page.goto(
        `/albums/${body.items.find(each => each.title === title).id}`,
      );
      await button(page, 'Play album').click();
      await button(page, /^Now playing/).click();
    }),
});

export const slider = (page, name) =>
  page.getByRole('slider', { name, exact: true });

export const positionSec = async page =>
  Number(await slider(page, 'Position').getAttribute('aria-valuenow'));

export const expectPlaying = (page, title) =>
  expect(heading(page, title)).toBeVisible();

export const eventsOf = async member =>
  (await member.get('/api/events')).body.items.reverse();

/** Drags with the mouse from the middle of an element. `whileHeld` runs before it lets go. */
export async function dragBy(
  page,
  element,
  { right = 0, down = 0 },
  whileHeld,
) {
  await element.hover();
  const { x, y, width, height } = await element.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + right, y + height / 2 + down, {
    steps: 20,
  });
  await whileHeld?.();
  await page.mouse.up();
}
