import { expect, test } from './support/fixtures.js';
import { expectPlaying } from './support/librarySteps.js';
import { button, COMPUTER, shownText } from './support/steps.js';

test.use({ ...COMPUTER, timezoneId: 'Pacific/Auckland' });

test('Your listening follows new plays, and keys lead from a chart to what played then', async ({
  page,
  member,
}) => {
  async function hear(title, at) {
    const [{ id }] = (await member.get(`/api/search?q=${title}`)).body.tracks;
    await member.post('/api/events', {
      events: [{ id: title, trackId: id, kind: 'finish', at }],
    });
  }
  await page.goto('/listening?from=2025-01-01&to=2025-12-31');
  await expect(shownText(page, 'Nothing heard yet')).toBeVisible();
  await hear('Samphire', '2024-12-31T12:30:00Z');
  await hear('Canopy', '2025-06-01T00:00:00Z');
  await expect(button(page, 'June 2025 · 1 minute · 1 play')).toBeVisible();

  await button(page, /^Sunday, 12\sAM/).focus();
  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowDown', 'ArrowRight']) {
    await page.keyboard.press(key);
  }
  await expect(
    button(page, /^Wednesday, 1\sAM – 2\sAM · 1 play/),
  ).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(shownText(page, 'Wednesday, January 1, 2025')).toBeVisible();
  await expect(page.getByRole('row', { name: /Canopy/ })).toHaveCount(0);
  await page.getByRole('gridcell', { name: /1:30\sAM/ }).dblclick();
  await expectPlaying(page, 'Samphire');
});

test('Select all in History takes the plays that are not loaded too', async ({
  page,
  member,
}) => {
  const [{ id: trackId }] = (await member.get('/api/tracks')).body.items;
  await member.post('/api/events', {
    events: Array.from({ length: 250 }, (_, hour) => ({
      id: `heard-${hour}`,
      trackId,
      kind: hour % 5 ? 'finish' : 'skip',
      at: new Date(Date.UTC(2025, 0, 1, hour)),
    })),
  });
  await page.goto('/history?skips=true');
  await page.getByRole('gridcell').first().waitFor();
  await page.keyboard.press('Control+a');
  await expect(shownText(page, '250 selected')).toBeVisible();
  await button(page, 'Play now').click();
  await button(page, 'Queue').click();
  await expect(shownText(page, '250 tracks')).toBeVisible();
});
