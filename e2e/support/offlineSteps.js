import { expect } from '@playwright/test';
import { button, link, shownText } from './steps.js';

export const offlineBanner = page =>
  shownText(page, 'Offline — playing downloads');
export const albumTile = (page, title) => link(page, new RegExp(`^${title}`));
export const downloadedMarks = page =>
  page.getByRole('img', { name: 'Downloaded' });

/** From Home. Every demo album has four tracks. */
export async function downloadAlbum(page, title) {
  await albumTile(page, title).click();
  await button(page, 'Download album').click();
  await expect(downloadedMarks(page)).toHaveCount(4, { timeout: 100_000 });
}

/** How many tracks and covers the browser holds. */
export const storedFolders = page =>
  page.evaluate(async () => {
    const resultOf = request =>
      new Promise(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const database = await resultOf(indexedDB.open('woodnote-folders'));
    return resultOf(
      database.transaction('folders').objectStore('folders').count(),
    );
  });
