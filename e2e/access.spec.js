import axe from 'axe-core';
import { DAY_MS } from '../protocol/calendar.js';
import { expect, test } from './support/fixtures.js';
import { item, menuItem, row } from './support/librarySteps.js';
import { COMPUTER, button, field, heading, signIn } from './support/steps.js';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Follows an address as Back and Forward do, so that the music plays on. */
const follow = (page, address) =>
  page.evaluate(path => {
    history.pushState({}, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);

async function findFaults() {
  const { violations } = await window.axe.run(
    document.querySelector('[role=dialog]') ?? document,
    { resultTypes: ['violations'], selectors: false },
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Gives Home a mix, and an album to jump back into. */
async function fillHome(listener, { id: trackId, albumId }) {
  const at = new Date(Date.now() - 2 * DAY_MS);
  await listener.post('/api/events', {
    events: [...'abcde'].map(id => ({ id, kind: 'finish', trackId, at })),
  });
  await listener.post('/api/recent-queues', {
    kind: 'album',
    id: albumId,
    at,
    place: { trackId, positionMs: 5000 },
  });
}

test('axe finds nothing serious on any screen, or on the sheets that it opens', async ({
  page,
  server,
}) => {
  test.slow();
  async function check(name) {
    await expect(
      page.getByLabel('Loading').filter({ visible: true }),
    ).toHaveCount(0);
    expect.soft(await page.evaluate(findFaults), name).toEqual([]);
  }
  async function visit(address, landmark, ...sheetButtons) {
    await follow(page, address);
    await expect(landmark).toBeVisible();
    await check(address);
    for (const name of sheetButtons) {
      await button(page, name).first().click();
      await checkSheet();
      await closeSheet();
    }
  }
  const sheet = page.getByRole('dialog');
  async function checkSheet(title = /./) {
    await check(await heading(sheet, title).first().innerText());
  }
  async function closeSheet() {
    await page.keyboard.press('Escape');
    await sheet.waitFor({ state: 'detached' });
  }
  /** A sheet, and then the one titled `title` that its button `inner` leads to. */
  async function checkSheets(outer, inner, title) {
    await button(page, outer).first().click();
    await checkSheet();
    await button(sheet, inner).click();
    await checkSheet(title);
    await closeSheet();
  }
  const titled = name => heading(page, name).first();

  await page.addInitScript(axe.source);
  await page.goto('/');
  await button(page, 'Try the demo').waitFor();
  await check('Welcome');
  await visit('/connect', button(page, 'Connect'));
  await visit('/sign-in', button(page, 'Sign in'));
  await visit('/invite', field(page, 'Invite code'));
  await visit('/reset/CODE', titled('Link no longer valid'));
  await visit('/tv', page.getByLabel('QR code to sign this TV in'));

  const owner = await server.addUser('owner');
  const [track] = (await owner.get('/api/search?q=copper')).body.tracks;
  const { body: playlist } = await owner.post('/api/playlists', {
    name: 'Kitchen',
    trackIds: [track.id],
  });
  await owner.post('/api/events', {
    events: ['like', 'finish'].map(kind => ({
      id: kind,
      kind,
      trackId: track.id,
      at: new Date(),
    })),
  });
  await fillHome(owner, track);
  const friend = await server.addUser();
  await signIn(page, server, owner);
  await button(page, 'Start wave').click();
  await button(page, 'Pause').click();
  await visit('/', titled('Your mixes'), /Any mood/, 'Your devices');
  await visit('/library', item(page, 'Arcades'), /^Sort by/, 'Add filter');
  await item(page, 'Arcades').click({ button: 'right' });
  await checkSheet('Arcades');
  await closeSheet();
  await visit('/library?tab=tracks', button(page, /^A–Z/), /^A–Z/);
  await visit('/liked', button(page, 'Sort by: Recently liked'));
  await visit('/history', titled('Today'));
  await visit('/listening?period=week', titled('When you listen'));
  await visit('/listening/topTracks?period=all', button(page, 'Play all'));
  await visit('/search', field(page, 'Search'));
  await visit(`/albums/${track.albumId}`, button(page, 'Play album'));
  await checkSheets(
    `More for ${track.title}`,
    'Add to playlist',
    'Add to playlist',
  );
  await visit(`/artists/${track.artistId}`, button(page, 'Play all'));
  await visit('/genres', titled('Genres'));
  await visit('/folders', titled('Folders'));
  await visit(`/playlists/${playlist.id}`, titled('Kitchen'));
  await visit(
    `/playlists/${playlist.id}/edit`,
    titled('Edit playlist'),
    'Rename',
    'Delete playlist',
  );
  await visit('/settings/sound', titled('Sound'), /^Keyboard shortcuts/);
  await visit('/now-playing', button(page, 'Like'), /^Sleep/, 'Output');

  await page.emulateMedia({ colorScheme: 'dark' });
  await visit('/queue', titled('Queue'));
  await visit('/lyrics', page.getByText('Lyrics', { exact: true }));
  await visit('/how-it-was-picked', page.getByLabel(/^Taste map/));
  await visit('/downloads', titled('Downloads'));
  await visit('/devices', titled('Devices'), /^Rename/);
  await visit('/devices/tv', titled('Sign in a TV'));
  await visit('/party', titled('Join a party'));
  const { party } = (await friend.post('/api/party')).body;
  await friend.post('/api/party/queue', { trackId: track.id });
  await field(page, 'Party code').fill(party.joinCode);
  await button(page, 'Join').click();
  await button(page, /^Vote for/).waitFor();
  await check('A guest at a party');
  await visit('/party/add', button(page, `${track.title} is in the queue`));
  await visit('/settings/account', titled('Account'), /^Change password/);
  await visit('/settings/other-apps', titled('Other apps'), /^Add an app/);
  await visit('/settings/bring-your-history', titled('Bring your history'));
  await visit('/settings/members', titled('Members'));
  await checkSheets('Invite someone', 'Create invite', 'Your invite');
  await checkSheets(
    new RegExp(`^${friend.user.username}`),
    'Remove member',
    /^Remove/,
  );
  await visit('/settings/music', titled('Music on this server'));
  await visit('/settings/kept-out', titled('Kept out of my wave'));

  await page.setViewportSize(COMPUTER.viewport);
  await visit(
    '/library?tab=tracks',
    row(page, track.title),
    'Columns',
    `More for ${track.title}`,
  );
  await button(page, 'Queue').click();
  await row(page, track.title).click();
  await button(page, 'Clear selection').hover();
  await check('A selection beside the queue');
  await visit('/', titled('Jump back in'));
  await visit('/now-playing', button(page, 'Info'));
  await button(page, 'Lyrics').click();
  await check('Lyrics beside Now Playing');
  await button(page, 'Queue').click();
  await check('The queue beside Now Playing');
  await visit('/settings', titled('Settings'), /^Change the address/);
  await visit('/tv', button(page, 'Start a party'));
  await button(page, 'Start a party').click();
  await page.getByLabel('QR code to join the party').waitFor();
  await check('Party on the TV');
});

test('keys alone lead to music, with the focus following from screen to screen', async ({
  page,
  server,
}) => {
  await signIn(page, server, await server.addUser());
  await page.setViewportSize(COMPUTER.viewport);
  await page.goto('/settings/account');
  await expect(button(page, 'Settings')).toHaveAttribute(
    'aria-current',
    'page',
  );

  await button(page, 'Artists').press('Enter');
  await expect(page.getByRole('main')).toBeFocused();
  await item(page, 'Kiln').press('Enter');
  await item(page, 'Arcades').press('Enter');
  await button(page, 'Play album').waitFor();
  await expect(page.getByRole('main')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Back')).toBeFocused();

  await button(page, 'Play album').press('Enter');
  await expect(page).toHaveTitle('Copper Stairs · Kiln · Woodnote');
  await button(page, 'More for Arcades').press('Enter');
  await menuItem(page, 'Add to queue').press('Escape');
  await expect(button(page, 'More for Arcades')).toBeFocused();
  await button(page, 'Back').press('Enter');
  await expect(item(page, 'Arcades')).toBeFocused();
});
