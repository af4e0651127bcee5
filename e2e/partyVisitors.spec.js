import { TEST_PASSWORD } from '../dev/testLogins.js';
import { expect } from './support/fixtures.js';
import { test } from './support/playerFixtures.js';
import { button, field, heading, shownText, signIn } from './support/steps.js';
import { TV, pressTo, signInTv } from './support/tvSteps.js';

const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };

const partyOf = async person => (await person.get('/api/party')).body.party;
const voteButtons = page => button(page, /^Vote for/);
const expectOrder = (page, titles) =>
  expect(async () => {
    const places = await Promise.all(
      titles.map(title =>
        button(page, new RegExp(`^Vote for ${title}`)).boundingBox(),
      ),
    );
    expect(places[0].y).toBeLessThan(places[1].y);
  }).toPass();

async function arrive(page, link, name) {
  await page.goto(link);
  await field(page, 'Your name').fill(name);
  await button(page, 'Join the party').click();
}

async function add(page, title) {
  await button(page, 'Add a track').click();
  await field(page, 'Search').fill(title);
  await button(page, `Add ${title}`).click();
  await button(page, `${title} is in the queue`).waitFor();
  await page.goBack();
}

test('a visitor scans, adds and votes, until the host removes them', async ({
  page: host,
  member,
  server,
  openDevice,
}) => {
  const [tv, sam] = [await openDevice(TV), await openDevice(PHONE)];
  await signInTv(tv, server, member);
  await button(tv, 'Start a party').click();
  await button(tv, 'Pause').click();
  await host.goto('/party');
  await add(host, 'Alder');
  await button(host, /^Visitors/).click();
  await host.getByRole('switch', { name: 'Let visitors in' }).click();
  await expect(shownText(tv, /No account needed/)).toBeVisible();
  const link = `${server.origin}/visit/${(await partyOf(member)).visitors.link}`;

  await signIn(sam, server, await server.addUser('guest'));
  await arrive(sam, link, 'Sam');
  await expect(shownText(sam, 'Paused on TV')).toBeVisible();
  await add(sam, 'Birch');
  await sam.reload();
  await expectOrder(sam, ['Alder', 'Birch']);

  const touch = await sam.context().newCDPSession(sam);
  const { x, y } = await voteButtons(sam).first().boundingBox();
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x - 60, y }],
  });
  await member.put(
    `/api/party/queue/${(await partyOf(member)).queue[1].id}/vote`,
  );
  await button(sam, 'Vote for Birch, 1 vote').waitFor();
  expect((await button(sam, 'Vote for Alder').boundingBox()).y).toBe(y);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await expectOrder(sam, ['Birch', 'Alder']);
  await button(sam, /^Vote for Birch/).tap();
  await expect(tv.getByLabel('2 votes')).toBeVisible();

  await button(host, 'Remove Sam').click();
  await button(host, 'Remove').click();
  await expect(heading(sam, 'The host removed you')).toBeVisible();
  await sam.goto(link);
  await expect(heading(sam, 'The host removed you')).toBeVisible();
  await button(sam, 'Back to your music').click();
  await expect(button(sam, 'Start wave')).toBeVisible();

  const ade = await openDevice(PHONE);
  await arrive(ade, link, 'Ade');
  await expect(heading(ade, 'Almost in')).toBeVisible();
  await button(host, 'Let Ade in').click();
  await heading(ade, 'Up next').waitFor();
  await host.goto(link);
  await expect(heading(host, 'Your party')).toBeVisible();
  await pressTo(tv, 'Enter', 'Pause');
  await expect(shownText(ade, 'Playing now')).toBeVisible();
  await tv.close();
  await expect(shownText(ade, /TV is not connected/)).toBeVisible();
  await member.delete('/api/party');
  await expect(heading(ade, 'This party has ended')).toBeVisible();
});

test("a party's link outlasts accepting an invite, and says when the party has ended", async ({
  page,
  server,
  openDevice,
}) => {
  const owner = await server.addUser('owner');
  const { party } = (await owner.post('/api/party')).body;
  const invite = (await owner.post('/api/invites', {})).body;
  const link = `${server.origin}/join/${party.joinCode}`;
  await page.goto(link);
  await button(page, /invite/).click();
  await field(page, 'Invite code').fill(invite.code);
  await field(page, 'Username').fill(`friend-${invite.code}`);
  await field(page, 'Password').fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');
  await button(page, 'Join').click();
  await expect(button(page, '2 people')).toBeVisible();

  await owner.delete('/api/party');
  for (const device of [page, await openDevice()]) {
    await device.goto(link);
    await expect(shownText(device, 'This party has ended')).toBeVisible();
  }
});
