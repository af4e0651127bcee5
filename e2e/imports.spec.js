import { readFile } from 'node:fs/promises';
import { lastFmCsv } from '../server/test/imports/exports.js';
import { ABSENT, march } from '../server/test/imports/listener.js';
import { expect, test } from './support/fixtures.js';
import { button, shownText, signIn } from './support/steps.js';

async function chooseFiles(page, files) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  const chooser = await choosing;
  await chooser.setFiles(
    Object.entries(files).map(([name, text]) => ({
      name,
      mimeType: 'text/plain',
      buffer: Buffer.from(text),
    })),
  );
}

test('a history goes from its files through a preview to Undo, across a reload and on another device', async ({
  page,
  server,
  member,
  openDevice,
}) => {
  const [sure, unsure] = (await member.get('/api/tracks')).body.items.map(
    track => ({ ...track, artist: track.artistName, album: track.albumTitle }),
  );
  const playCounts = () =>
    Promise.all(
      [sure, unsure].map(
        async ({ id }) =>
          (await member.get(`/api/tracks/${id}`)).body.playCount,
      ),
    );
  const live = `${unsure.title} (Live)`;
  const other = await openDevice();
  await signIn(other, server, member);
  await expect(button(other, 'Bring your history')).toBeVisible();
  await button(page, 'Bring your history').click();
  await expect(button(other, 'Bring your history')).toBeHidden();

  await chooseFiles(page, { 'notes.txt': 'Buy strings' });
  await expect(page.getByText('This kind of file is unknown')).toBeVisible();
  await chooseFiles(page, {
    'first.csv': lastFmCsv([1, 2].map(day => ({ ...sure, at: march(day) }))),
    'second.csv': lastFmCsv([
      { ...unsure, title: live, at: march(3) },
      { ...ABSENT, at: march(4) },
    ]),
  });
  const yes = button(page, `Yes, ${live} is the same track`);
  await yes.click();
  await expect(page.getByText('notes.txt')).toBeHidden();
  await page.reload();
  await expect(yes).toHaveAttribute('aria-pressed', 'true');

  await page.getByRole('tab', { name: 'Not found' }).click();
  const saving = page.waitForEvent('download');
  await button(page, 'Save this list').click();
  expect(await readFile(await (await saving).path(), 'utf8')).toMatch(
    /^\ufeff.*Nowhere/s,
  );

  await button(other, 'Your history is ready to bring').click();
  await expect(shownText(other, 'Nothing has been written yet')).toBeVisible();
  await button(page, 'Bring this history').click();
  await expect(shownText(other, 'Your history is here')).toBeVisible();
  expect(await playCounts()).toEqual([2, 1]);

  await button(page, 'Done').click();
  await button(page, 'Undo Last.fm · first.csv and 1 more').click();
  await button(page, 'Take it back').click();
  await expect(other.getByText(/Undone$/)).toBeVisible();
  expect(await playCounts()).toEqual([0, 0]);
});
