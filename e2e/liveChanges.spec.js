import { rm } from 'node:fs/promises';
import { writeInto, writeMusic } from '../server/test/support/music.js';
import { expect, test } from './support/fixtures.js';
import {
  chooseAction,
  expectPlaying,
  expectTitles,
  item,
  tab,
} from './support/librarySteps.js';
import { downloadAlbum, storedFolders } from './support/offlineSteps.js';
import { button, shownText, signIn } from './support/steps.js';

test('a share, an edit, a lost folder and an unshare reach an open device', async ({
  page,
  server,
  member,
  openDevice,
}) => {
  const owner = await server.addUser('owner');
  const [first, second] = (await owner.get('/api/tracks')).body.items;
  const name = `For ${member.user.username}`;
  const { body: playlist } = await owner.post('/api/playlists', {
    name,
    trackIds: [first.id, second.id],
  });
  const share = shared =>
    owner.patch(`/api/playlists/${playlist.id}`, { shared });
  const laptop = await openDevice();
  await signIn(laptop, server, owner);
  await item(laptop, name).click();
  await button(page, 'Library').click();
  await tab(page, 'Playlists').click();

  await share(true);
  await item(page, name).click();
  const rows = page.locator('[data-row]');
  await expectTitles(rows).toEqual([first.title, second.title]);
  await chooseAction(laptop, first.title, 'Remove from playlist');
  await expectTitles(rows).toEqual([second.title]);
  await owner.patch(`/api/members/${member.user.id}`, { folderIds: [] });
  await expect(
    shownText(page, 'None of its tracks can be played'),
  ).toBeVisible();
  await share(false);
  await expect(shownText(page, 'This playlist is gone')).toBeVisible();
});

test('a withdrawn folder leaves the queue and the downloads, and a new role shows at once', async ({
  page,
  server,
  member,
}) => {
  const owner = await server.addUser('owner');
  const change = fields =>
    owner.patch(`/api/members/${member.user.id}`, fields);
  const { items } = (await member.get('/api/albums')).body;
  const { id } = items.find(({ title }) => title === 'Slack Water');
  const { body: album } = await member.get(`/api/albums/${id}`);
  await downloadAlbum(page, album.title);
  await button(page, 'Play album').click();
  await expectPlaying(page, album.tracks[0].title);

  await change({ folderIds: [] });
  await expect(shownText(page, 'This is not in your library')).toBeVisible();
  await expect(button(page, /^Now playing/)).toBeHidden();
  await expect.poll(() => storedFolders(page)).toBe(0);

  await button(page, 'Settings').click();
  await change({ role: 'owner' });
  await button(page, 'Members').click();
  await change({ role: 'member' });
  await expect(shownText(page, 'Owner only')).toBeVisible();
});

test('an open list follows a scan, and keeps its place', async ({
  page,
  startServer,
}, testInfo) => {
  const MUSIC_DIR = testInfo.outputPath('music');
  const addAlbum = (album, length, folder = album) =>
    writeMusic(
      MUSIC_DIR,
      Array.from({ length }, (_, index) => ({
        path: `${folder}/${index}.wav`,
        title: `${album} ${index + 1}`,
        album,
        seconds: 0.05,
      })),
    );
  await addAlbum('Cellar', 7);
  await addAlbum('Hall', 90);
  await addAlbum('Porch', 30);
  const server = await startServer({ MUSIC_DIR });
  await server.scanned();
  await signIn(page, server, await server.addUser('owner'));
  await button(page, 'Library').click();
  await tab(page, 'Tracks').click();
  await button(page, /Jump to a letter/).click();
  await button(page, 'P').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(item(page, 'Porch 1')).toBeInViewport();
  const heightOf = async title => (await item(page, title).boundingBox()).y;
  const place = await heightOf('Porch 1');
  const expectInPlace = (title, position) =>
    expect(async () => {
      await expect(page.locator(`[data-row="${position}"]`)).toContainText(
        title,
      );
      expect(await heightOf(title)).toBeCloseTo(place, -1);
    }).toPass();

  await addAlbum('Attic', 20);
  await expectInPlace('Porch 1', 117);
  await rm(`${MUSIC_DIR}/Cellar`, { recursive: true });
  await expectInPlace('Porch 1', 110);

  await tab(page, 'Albums').click();
  await item(page, 'Porch').waitFor();
  await addAlbum('Veranda', 30, 'Porch');
  await expect(item(page, 'Veranda')).toBeVisible();
  await expect(item(page, 'Porch')).toBeHidden();
  await tab(page, 'Playlists').click();
  await shownText(page, 'No playlists yet').waitFor();
  await writeInto(MUSIC_DIR, 'Rooms.m3u', 'Hall/0.wav');
  await expect(item(page, 'Rooms')).toBeVisible();
});

test('a pull on a list refreshes it', async ({ server, openDevice }) => {
  const member = await server.addUser();
  const phone = await openDevice({ hasTouch: true, isMobile: true });
  // A socket that says nothing after its welcome, so that only the pull can bring the change.
  await phone.routeWebSocket('**/api/socket', socket =>
    socket.onMessage(message => {
      if (JSON.parse(message).type === 'hello') {
        socket.send(JSON.stringify({ type: 'welcome' }));
      }
    }),
  );
  await signIn(phone, server, member);
  await button(phone, 'Library').click();
  await tab(phone, 'Playlists').click();
  const { y } = await button(phone, 'New playlist').boundingBox();
  await member.post('/api/playlists', { name: 'Ferry' });

  const input = await phone.context().newCDPSession(phone);
  const touch = (type, ...touchPoints) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: 200, y: y + 20 });
  for (const down of [50, 100, 200]) {
    await touch('touchMove', { x: 200, y: y + down });
  }
  await touch('touchEnd');
  await expect(item(phone, 'Ferry')).toBeVisible();
  await expect(phone.getByRole('dialog')).toBeHidden();
});
