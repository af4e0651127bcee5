import { devices } from '@playwright/test';
import { expect, test } from './support/fixtures.js';
import { albumTile } from './support/offlineSteps.js';
import { button, heading, shownText, signIn } from './support/steps.js';

const { userAgent } = devices['iPhone 15'];
const saveData = page => page.getByRole('switch', { name: 'Save data' });

async function openAlbum(page, member) {
  const [{ title }] = (await member.get('/api/albums')).body.items;
  await albumTile(page, title).first().click();
}

test.describe('on an iPhone', () => {
  test.use({ userAgent, hasTouch: true });

  test('Save data lowers streams and holds downloads, and the first download advises the Home Screen', async ({
    page,
    member,
  }) => {
    await page.goto('/settings/sound');
    await saveData(page).click();
    await expect(shownText(page, 'On mobile data')).toHaveCount(0);

    await page.goto('/');
    const segment = page.waitForRequest(/\/segments\//);
    await openAlbum(page, member);
    expect((await segment).url()).toContain('quality=normal');

    await button(page, 'Download album').click();
    await expect(heading(page, /Home Screen$/)).toBeVisible();
    await button(page, 'Download in this tab').click();
    await expect(
      shownText(page, 'It will download when Save data is off'),
    ).toBeVisible();

    await page.goto('/downloads');
    await expect(shownText(page, /^Waiting while Save data/)).toBeVisible();
    await expect(shownText(page, 'Wi-Fi only')).toHaveCount(0);
    const download = page.waitForRequest(/purpose=download/);
    await saveData(page).click();
    await download;
  });

  test('a sheet’s field and button stay above the keyboard', async ({
    page,
    server,
  }) => {
    await signIn(page, server, await server.addUser());
    await page.goto('/library');
    await page.getByRole('tab', { name: 'Playlists' }).click();
    await button(page, 'New playlist').click();
    const inView = { height: 480, pageTop: 120 };
    await page.evaluate(fields => {
      for (const [name, value] of Object.entries(fields)) {
        Object.defineProperty(window.visualViewport, name, { value });
      }
      window.visualViewport.dispatchEvent(new Event('resize'));
    }, inView);

    const sheet = page.getByRole('dialog');
    await expect(async () => {
      const field = await sheet.getByRole('textbox').boundingBox();
      const create = await button(sheet, 'Create').boundingBox();
      expect(field.y).toBeGreaterThan(inView.pageTop);
      expect(create.y + create.height).toBeLessThan(
        inView.pageTop + inView.height,
      );
    }).toPass();
  });
});

test('a private window says why it keeps no downloads', async ({
  page,
  member,
}) => {
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...record) {
      if (this.name === 'folders') {
        throw new DOMException('Error preparing Blob', 'UnknownError');
      }
      return put.apply(this, record);
    };
  });
  await openAlbum(page, member);
  await button(page, 'Download album').click();
  await button(page, 'Back').click();
  await button(page, /did not download/).click();
  await expect(
    shownText(page, /A private window cannot keep downloads/).first(),
  ).toBeVisible();
});
